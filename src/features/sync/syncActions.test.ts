import { copyFileSync, readFileSync, truncateSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import {
  addStoredRecording,
  createSyncingPhone,
  createTestPhone,
  describeLibrary,
  isChunkName,
  joinNewPhone,
  listCloudNames,
  syncPhones,
  turnSyncOn,
  type TestPhone,
} from '@dev/testing/syncedPhones'
import { readRecording } from '@/features/recordings/recording'
import { renameRecording } from '@/features/recordings/updateRecording'
import { splitRecoveryCode } from './cloud/recoveryCode'
import { findActiveKey, readRecoveryCode } from './cloud/syncKeys'
import { CHUNK_SIZE_BYTES } from './cloud/vault'
import { eraseUnreadableCloudData, joinWithRecoveryCode, repairDamagedObjects } from './syncActions'

const getStatus = (phone: TestPhone) => phone.syncEngine.status.getState()

async function listTitles(phone: TestPhone) {
  return (await describeLibrary(phone)).recordings.map((row) => row.title).sort()
}

async function createLockedOutPhone() {
  const first = await createSyncingPhone()
  await addStoredRecording(first, { title: 'First' })
  await first.syncEngine.syncNow()
  const second = await createTestPhone({ cloudDirectory: first.cloudDirectory })
  await addStoredRecording(second, { title: 'Second' })
  return { first, second, code: (await readRecoveryCode(first))! }
}

function flipByte(path: string) {
  const bytes = readFileSync(path)
  bytes[20]! ^= 1
  writeFileSync(path, bytes)
}

describe('keys', () => {
  it('asks a second phone for the code, and leaves the cloud as it is', async () => {
    const { first, second } = await createLockedOutPhone()
    const names = listCloudNames(first)

    await turnSyncOn(second)

    expect(getStatus(second).problem).toBe('needs-code')
    expect(listCloudNames(first)).toEqual(names)
  })

  it.each([
    ['a wrong code', '0000-0000-0000-0000-0000-0000-0000-0000', /doesn’t open your library/],
    ['a short code', '0000-0000', /has 32 letters and digits/],
  ])('refuses %s with a clear message', async (_description, typedCode, message) => {
    const { second } = await createLockedOutPhone()

    await expect(joinWithRecoveryCode(second, typedCode)).rejects.toMatchObject({
      userMessage: expect.stringMatching(message),
    })
    expect(await findActiveKey(second.database)).toBeNull()
    expect(await listTitles(second)).toEqual(['Second'])
  })

  it('accepts the code in lower case, with spaces and look-alike letters', async () => {
    const { first, second, code } = await createLockedOutPhone()
    const typedCode = splitRecoveryCode(code).join(' ').replace(/0/g, 'O').replace(/1/g, 'L')

    await joinWithRecoveryCode(second, typedCode.toLowerCase())
    await syncPhones([second, first], 1)

    expect(await listTitles(first)).toEqual(['First', 'Second'])
  })

  it('joins without a code when the keychain already has the key', async () => {
    const { first, second, code } = await createLockedOutPhone()
    await second.keyStore.writeKey((await findActiveKey(first.database))!.keyId, code)

    await turnSyncOn(second)

    expect(await listTitles(second)).toEqual(['First', 'Second'])
  })

  it('brings two libraries together after a late listing made a second key', async () => {
    const { first, second, code } = await createLockedOutPhone()
    second.controls.setState({ cloud: 'late-listing' })
    await turnSyncOn(second)
    second.controls.setState({ cloud: 'normal' })
    await second.syncEngine.syncNow()
    expect(getStatus(second).hasOtherKey).toBe(true)

    await joinWithRecoveryCode(second, code)
    await syncPhones([second, first])

    expect(await listTitles(first)).toEqual(['First', 'Second'])
    expect(getStatus(first)).toMatchObject({ hasOtherKey: false, problem: null })
  })

  it('starts again with a new key when the user has lost the code', async () => {
    const { second } = await createLockedOutPhone()
    await turnSyncOn(second)

    await eraseUnreadableCloudData(second)

    expect(await listTitles(await joinNewPhone(second))).toEqual(['Second'])
  })

  it('erases nothing when the user declines', async () => {
    const { first, second } = await createLockedOutPhone()
    const names = listCloudNames(first)
    await turnSyncOn(second)
    second.user.confirmsAlerts = false

    await eraseUnreadableCloudData(second)
    await second.syncEngine.syncNow()

    expect(listCloudNames(first)).toEqual(names)
  })

  it('stops when the cloud holds a newer format', async () => {
    const phone = await createSyncingPhone()
    writeFileSync(join(phone.cloudDirectory, 'tw2.object'), 'x')

    await phone.syncEngine.syncNow()

    expect(getStatus(phone).problem).toBe('needs-update')
  })
})

describe('damaged data', () => {
  async function createDamagedCloud(damageChunk: (path: string, otherPath: string) => void) {
    const first = await createSyncingPhone()
    await addStoredRecording(first, { title: 'Damaged', sizeBytes: 2 * CHUNK_SIZE_BYTES })
    await first.syncEngine.syncNow()
    const [path, otherPath] = listCloudNames(first)
      .filter(isChunkName)
      .map((name) => join(first.cloudDirectory, name))
    damageChunk(path!, otherPath!)
    await addStoredRecording(first, { title: 'Intact' })
    return { first, second: await joinNewPhone(first) }
  }

  it.each([
    ['modified', flipByte],
    ['truncated', (path: string) => truncateSync(path, 1000)],
    ['swapped', (path: string, otherPath: string) => copyFileSync(otherPath, path)],
  ])('rejects a %s chunk, and opens the rest of the library', async (_description, damageChunk) => {
    const { first, second } = await createDamagedCloud(damageChunk)

    expect(await listTitles(second)).toEqual(['Intact'])
    expect(getStatus(second)).toMatchObject({ damagedCount: 1, problem: null })
    expect(await listTitles(first)).toEqual(['Damaged', 'Intact'])
  })

  it('repairs a damaged chunk from the phone that has the recording', async () => {
    const { first, second } = await createDamagedCloud(flipByte)

    await repairDamagedObjects(second)
    await syncPhones([first, second], 1)

    expect(await describeLibrary(second)).toEqual(await describeLibrary(first))
  })

  it('shows an error on the recording whose record is damaged, and keeps its local data', async () => {
    const first = await createSyncingPhone()
    const id = await addStoredRecording(first, { title: 'Take' })
    const second = await joinNewPhone(first)
    const previousNames = listCloudNames(first)
    await renameRecording(first.database, id, 'Renamed')
    await first.syncEngine.syncNow()
    const recordName = listCloudNames(first).find((name) => !previousNames.includes(name))!

    flipByte(join(first.cloudDirectory, recordName))
    await second.syncEngine.syncNow()

    expect(await readRecording(second.database, id)).toMatchObject({
      title: 'Take',
      syncState: 'error',
    })
  })

  it('syncs the rest of the library around a corrupt row', async () => {
    const first = await createSyncingPhone()
    await addStoredRecording(first, { title: 'Corrupt' })
    await first.database.executeBatch([{ sql: "UPDATE recordings SET edits = '{'" }])
    await addStoredRecording(first, { title: 'Intact' })

    const second = await joinNewPhone(first)

    expect(await listTitles(second)).toEqual(['Intact'])
    expect(getStatus(first)).toMatchObject({ unreadableCount: 1, problem: null })
  })
})
