import { readFileSync, rmSync, writeFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { describeHostFile } from '@dev/host/ScriptedUser'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp } from '@dev/testing/createTestApp'
import { hashOriginal, readOriginalPath } from '@dev/testing/storedFiles'
import { addTestRecording } from '@dev/testing/testRecordings'
import { startTestTake, stopTestTake } from '@dev/testing/testTakes'
import { requestRender } from '@/features/enhancement/renderRequests'
import { readRecording } from '@/features/recordings/recording'
import { exportArchive } from './exportArchive'
import { restoreArchive } from './restoreArchive'

const exportFile = async (app: HeadlessApp) => describeHostFile((await exportArchive(app)).path)

function corruptHeader(path: string) {
  writeFileSync(path, readFileSync(path).fill(0, 0, 100))
}

async function archiveRecording() {
  const app = await createTestApp()
  const id = await addTestRecording(app, { durationMs: 500 })
  const archive = await exportFile(app)
  return { app, id, archive, originalPath: await readOriginalPath(app, id) }
}

/** Archives a take before its encoding, so that the archive holds the capture. */
async function archiveCapture() {
  const app = await createTestApp()
  const resumeJobs = app.jobQueue.pauseJobs()
  await startTestTake(app, 1000)
  const id = await stopTestTake(app)
  const archive = await exportFile(app)
  resumeJobs()
  await app.jobQueue.waitUntilIdle()
  return { app, id, archive, originalPath: await readOriginalPath(app, id) }
}

describe.each([
  { fault: 'missing', injectFault: (path: string) => rmSync(path) },
  { fault: 'damaged', injectFault: corruptHeader },
])('restoring over a $fault original', ({ injectFault }) => {
  it('replaces the file', async () => {
    const { app, id, archive, originalPath } = await archiveRecording()
    const expectedSha256 = await hashOriginal(app, id)
    injectFault(originalPath)

    const outcome = await restoreArchive(app, archive)

    expect(outcome).toEqual({ addedRecordingCount: 0, repairedRecordingCount: 1, skippedCount: 0 })
    expect(await hashOriginal(app, id)).toBe(expectedSha256)
  })

  it('renders the recording again', async () => {
    const { app, id, archive, originalPath } = await archiveRecording()
    injectFault(originalPath)
    await app.database.executeBatch([{ sql: 'DELETE FROM cache_entries' }])
    await requestRender(app, id)
    await app.jobQueue.waitUntilIdle()
    expect((await readRecording(app.database, id)).enhanceState).toBe('failed')

    await restoreArchive(app, archive)
    await app.jobQueue.waitUntilIdle()

    expect((await readRecording(app.database, id)).enhanceState).toBe('ready')
  })
})

describe('restoring another file than the original', () => {
  it('keeps an intact original when the archive holds a damaged copy', async () => {
    const { app, id, originalPath } = await archiveRecording()
    const intactBytes = readFileSync(originalPath)
    corruptHeader(originalPath)
    const archive = await exportFile(app)
    writeFileSync(originalPath, intactBytes)

    await restoreArchive(app, archive)

    expect(readFileSync(await readOriginalPath(app, id)).equals(intactBytes)).toBe(true)
  })

  it('keeps an encoded original when the archive holds its capture', async () => {
    const { app, id, archive, originalPath } = await archiveCapture()

    await restoreArchive(app, archive)

    expect(await readOriginalPath(app, id)).toBe(originalPath)
  })

  it('uses the capture when the encoded original is missing', async () => {
    const { app, id, archive, originalPath } = await archiveCapture()
    rmSync(originalPath)

    await restoreArchive(app, archive)
    await app.jobQueue.waitUntilIdle()

    const recording = await readRecording(app.database, id)
    expect(recording).toMatchObject({ codec: 'pcm', enhanceState: 'ready' })
  })
})
