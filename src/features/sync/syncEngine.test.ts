import { describe, expect, it, vi } from 'vitest'
import {
  addStoredRecording,
  createSyncingPhone,
  createTestPhone,
  isChunkName,
  listCloudNames,
  readSyncState,
  turnSyncOn,
} from '@dev/testing/syncedPhones'
import { purgeRecording } from '@dev/testing/testRecordings'
import { setSyncEnabled } from './syncActions'

describe('sync states', () => {
  it('queues a recording offline, and syncs it by itself after reconnecting', async () => {
    const phone = await createTestPhone({ controls: { network: 'offline' } })
    const id = await addStoredRecording(phone)
    await turnSyncOn(phone)
    expect(await readSyncState(phone, id)).toBe('uploading')
    expect(phone.syncEngine.status.getState().problem).toBe('offline')

    phone.controls.setState({ network: 'online' })

    await vi.waitUntil(async () => (await readSyncState(phone, id)) === 'synced', 10_000)
  })

  it('uploads a change without being asked', async () => {
    const phone = await createSyncingPhone()

    const id = await addStoredRecording(phone)

    await vi.waitUntil(async () => (await readSyncState(phone, id)) === 'synced', 10_000)
    expect(listCloudNames(phone).filter(isChunkName)).toHaveLength(1)
  })

  it.each([
    ['full', 'cloud-full'],
    ['signed-out', 'cloud-signed-out'],
  ] as const)('reports an error while the account is %s', async (cloud, problem) => {
    const phone = await createSyncingPhone()
    phone.controls.setState({ cloud })
    const id = await addStoredRecording(phone)

    await phone.syncEngine.syncNow()

    expect(phone.syncEngine.status.getState().problem).toBe(problem)
    expect(await readSyncState(phone, id)).toBe('error')
  })

  it('deletes the audio of a purged recording even when the cloud is full', async () => {
    const phone = await createSyncingPhone()
    const id = await addStoredRecording(phone)
    await phone.syncEngine.syncNow()
    phone.controls.setState({ cloud: 'full' })

    await purgeRecording(phone, id)
    await phone.syncEngine.syncNow()

    expect(listCloudNames(phone).filter(isChunkName)).toEqual([])
  })

  it('returns every recording to local when sync is turned off', async () => {
    const phone = await createSyncingPhone()
    const id = await addStoredRecording(phone)
    await phone.syncEngine.syncNow()

    await setSyncEnabled(phone, false)
    await phone.syncEngine.syncNow()

    expect(await readSyncState(phone, id)).toBe('local')
  })

  it('never calls the cloud while sync is off', async () => {
    const phone = await createTestPhone()
    await addStoredRecording(phone)

    await phone.syncEngine.syncNow()

    expect(phone.storeCalls).toEqual([])
  })
})
