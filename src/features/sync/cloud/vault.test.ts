import { createDecipheriv, createHmac } from 'node:crypto'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { jsonMutationArbitrary } from '@dev/testing/jsonMutations'
import {
  addStoredRecording,
  createSyncingPhone,
  describeLibrary,
  joinNewPhone,
} from '@dev/testing/syncedPhones'
import { addEveryKindOfItem } from '@dev/testing/testLibrary'
import { findRecording } from '@/features/recordings/recording'
import type { RecordingItem } from '../items/libraryItem'
import { readLocalItem } from '../items/readLocalItem'
import { readRecoveryCode } from './syncKeys'
import { CHUNK_SIZE_BYTES, DamagedObjectError, openVault } from './vault'

async function createUploadedRecord() {
  const phone = await createSyncingPhone()
  const id = await addEveryKindOfItem(phone)
  await phone.syncEngine.syncNow()
  const code = (await readRecoveryCode(phone))!
  const vault = await openVault(phone, code)
  const { item } = (await readLocalItem(phone, id))!
  const name = await vault.buildRecordName(item)
  const key = createHmac('sha256', code).update('tonewell content key').digest()
  return { phone, vault, item, name, key, path: join(phone.cloudDirectory, name) }
}

function decryptObject(path: string, key: Buffer, associatedData: string) {
  const bytes = readFileSync(path)
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12))
  decipher.setAAD(Buffer.from(associatedData)).setAuthTag(bytes.subarray(-16))
  return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()])
}

it('stores a record in the documented format', async () => {
  const { item, name, key, path } = await createUploadedRecord()

  expect(JSON.parse(decryptObject(path, key, name).toString())).toEqual(item)
})

it('stores the chunks of an original in the documented format', async () => {
  const { phone, vault, key } = await createUploadedRecord()
  const id = await addStoredRecording(phone, { sizeBytes: CHUNK_SIZE_BYTES + 100_000 })
  await phone.syncEngine.syncNow()
  const { item, originalPath } = (await readLocalItem(phone, id))!

  const plaintexts = (await vault.listChunks(item as RecordingItem)).map(({ name }, index) =>
    decryptObject(join(phone.cloudDirectory, name), key, `${name} ${index}/2`)
  )

  expect(Buffer.concat(plaintexts).equals(readFileSync(originalPath!))).toBe(true)
})

it('keeps the chunks of concurrent transfers apart', async () => {
  const first = await createSyncingPhone()
  for (let index = 0; index < 6; index++) {
    await addStoredRecording(first, { sizeBytes: 2 * CHUNK_SIZE_BYTES + index })
  }

  const second = await joinNewPhone(first)

  expect(await describeLibrary(second)).toEqual(await describeLibrary(first))
})

it('uses a fresh nonce for each upload', async () => {
  const { vault, item, name, path } = await createUploadedRecord()
  const firstNonce = readFileSync(path).subarray(0, 12)

  await vault.putRecord(name, item)

  expect(readFileSync(path).subarray(0, 12)).not.toEqual(firstNonce)
})

it('rejects a record with any flipped bit or missing tail', async () => {
  const { vault, name, path } = await createUploadedRecord()
  const intactBytes = readFileSync(path)

  const property = fc.asyncProperty(
    fc.nat(intactBytes.length - 1),
    fc.option(fc.nat(7), { freq: 2 }),
    async (offset, bitIndex) => {
      const bytes = Buffer.from(intactBytes)
      if (bitIndex !== null) bytes[offset]! ^= 1 << bitIndex
      writeFileSync(path, bitIndex === null ? bytes.subarray(0, offset) : bytes)

      await expect(vault.getRecord(name)).rejects.toBeInstanceOf(DamagedObjectError)
    }
  )

  await fc.assert(property, { numRuns: 200 })
})

it('finishes a pass and keeps the library readable, whatever an authentic record holds', async () => {
  const { phone: first, item, name, key } = await createUploadedRecord()
  const second = await joinNewPhone(first)
  const recordingCount = (await describeLibrary(second)).recordings.length
  let objectCount = 0

  const property = fc.asyncProperty(jsonMutationArbitrary, async (mutate) => {
    const mutatedName = `${name}${objectCount++}`
    const parameters = { key: key.toString('hex'), associatedData: mutatedName }
    const bytes = await first.cipher.encrypt(mutate(JSON.stringify(item)), parameters)
    writeFileSync(join(first.cloudDirectory, mutatedName), bytes)

    await second.syncEngine.syncNow()
    await second.cloudStore.deleteObject(mutatedName)

    expect(second.syncEngine.status.getState()).toMatchObject({ problem: null, unreadableCount: 0 })
    expect(await findRecording(second.database, item.id)).not.toBeNull()
  })

  await fc.assert(property, { numRuns: 60, endOnFailure: true })
  expect((await describeLibrary(second)).recordings.length).toBeGreaterThanOrEqual(recordingCount)
})
