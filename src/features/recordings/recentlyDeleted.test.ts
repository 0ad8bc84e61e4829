import { existsSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { listCacheFiles, listOriginalFiles } from '@dev/testing/storedFiles'
import { addTestRecording } from '@dev/testing/testRecordings'
import { acquireSourceAudio } from '@/features/enhancement/sourceAudio'
import { deleteRecordings, purgeRecordings, restoreRecordings } from './recentlyDeleted'
import { findRecording } from './recording'

const DAY_MS = 86_400_000

async function createAppWithDeletedRecording() {
  const app = await createTestApp()
  const recordingId = await addTestRecording(app)
  await deleteRecordings(app, [recordingId])
  return { app, recordingId }
}

describe('Recently Deleted', () => {
  it('restores a recording', async () => {
    const { app, recordingId } = await createAppWithDeletedRecording()

    await restoreRecordings(app, [recordingId])

    expect(await findRecording(app.database, recordingId)).toMatchObject({ deletedAt: null })
  })

  it.each([
    [29.9, 1],
    [30.1, 0],
  ])('after %d days holds %d originals', async (dayCount, expectedCount) => {
    const { app } = await createAppWithDeletedRecording()
    const clock = { getTimeMs: () => Date.now() + dayCount * DAY_MS }

    const laterApp = await relaunchTestApp(app, { overrideServices: () => ({ clock }) })

    expect(listOriginalFiles(laterApp)).toHaveLength(expectedCount)
  })

  it('erases the original and the cache of a purged recording', async () => {
    const { app, recordingId } = await createAppWithDeletedRecording()

    await purgeRecordings(app, [recordingId])

    expect([...listOriginalFiles(app), ...listCacheFiles(app)]).toEqual([])
  })

  it('does not purge a recording that is in the library', async () => {
    const app = await createTestApp()
    const recordingId = await addTestRecording(app)

    await purgeRecordings(app, [recordingId])

    expect(await findRecording(app.database, recordingId)).not.toBeNull()
  })

  it('keeps a purged original until its lease is released', async () => {
    const { app, recordingId } = await createAppWithDeletedRecording()
    const source = await acquireSourceAudio(app, recordingId)

    await purgeRecordings(app, [recordingId])
    expect(existsSync(source.value.pcm.path)).toBe(true)

    source.release()
    await expect.poll(() => existsSync(source.value.pcm.path)).toBe(false)
  })
})
