import { rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { hashOriginal, readOriginalPath } from '@dev/testing/storedFiles'
import {
  createSyncingPhone,
  isChunkName,
  joinNewPhone,
  listCloudNames,
  syncPhones,
  type TestPhone,
} from '@dev/testing/syncedPhones'
import { addTestRecording } from '@dev/testing/testRecordings'
import { requestRender } from '@/features/enhancement/renderRequests'
import { reportMissingOriginal } from '@/features/files/originalFiles'
import { readRecording } from '@/features/recordings/recording'

async function syncRecording() {
  const phone = await createSyncingPhone()
  const id = await addTestRecording(phone, { durationMs: 500 })
  await phone.syncEngine.syncNow()
  return {
    phone,
    id,
    originalPath: await readOriginalPath(phone, id),
    expectedSha256: await hashOriginal(phone, id),
    chunkPath: join(phone.cloudDirectory, listCloudNames(phone).filter(isChunkName)[0]),
  }
}

async function renderWithoutCache(phone: TestPhone, id: string) {
  await phone.database.executeBatch([{ sql: 'DELETE FROM cache_entries' }])
  await requestRender(phone, id)
  await phone.jobQueue.waitUntilIdle()
}

describe('a missing original', () => {
  it('is downloaded and rendered once a render has found it missing', async () => {
    const { phone, id, originalPath, expectedSha256 } = await syncRecording()
    rmSync(originalPath)

    await renderWithoutCache(phone, id)

    const readState = async () => (await readRecording(phone.database, id)).enhanceState
    await expect.poll(readState, { timeout: 10_000 }).toBe('ready')
    expect(await hashOriginal(phone, id)).toBe(expectedSha256)
  })

  it('is downloaded from another phone once an upload has found it missing', async () => {
    const { phone, id, originalPath, expectedSha256, chunkPath } = await syncRecording()
    const secondPhone = await joinNewPhone(phone)
    rmSync(originalPath)
    rmSync(chunkPath)

    await syncPhones([phone, secondPhone])

    expect(await hashOriginal(phone, id)).toBe(expectedSha256)
    expect(phone.syncEngine.status.getState()).toMatchObject({ unreadableCount: 0, problem: null })
  })

  it('is shown as damaged when its chunk fails authentication', async () => {
    const { phone, id, originalPath, chunkPath } = await syncRecording()
    rmSync(originalPath)
    writeFileSync(chunkPath, new Uint8Array(100))

    await renderWithoutCache(phone, id)
    await phone.syncEngine.syncNow()

    expect(phone.syncEngine.status.getState()).toMatchObject({ damagedCount: 1, problem: null })
  })

  it('is not replaced when the file exists after all', async () => {
    const { phone, id, originalPath } = await syncRecording()

    await reportMissingOriginal(phone.database, id)
    await phone.syncEngine.syncNow()

    expect(await readOriginalPath(phone, id)).toBe(originalPath)
  })
})
