import { existsSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import type { HeadlessApp, HeadlessAppOptions } from '@dev/host/startHeadlessApp'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { purgeCacheOnce } from '@dev/testing/purgeCacheOnce'
import { hashOriginal, listOriginalFiles, readOriginalPath } from '@dev/testing/storedFiles'
import { startTestTake, stopTestTake } from '@dev/testing/testTakes'
import { acquireSourcePcm } from '@/features/enhancement/sourceAudio'
import type { Settings } from '@/features/settings/settingsStore'
import { ServiceError } from '@/services/serviceError'
import { readRecording } from './recording'

const WITHOUT_ENCODER: Partial<HeadlessAppOptions> = {
  overrideServices: ({ audioProcessor }) => ({
    audioProcessor: overrideMethods(audioProcessor, {
      encodeOriginal: () => Promise.reject(new ServiceError('codec-unavailable', 'No encoder')),
    }),
  }),
}

/** Saves a take of 1 s, and holds its jobs until `runJobs` is called. */
async function saveTake(app: HeadlessApp, quality: Settings['quality'] = 'standard') {
  await app.settings.updateSettings({ quality })
  const resumeJobs = app.jobQueue.pauseJobs()
  await startTestTake(app, 1000)
  const recordingId = await stopTestTake(app)

  async function runJobs() {
    resumeJobs()
    await app.jobQueue.waitUntilIdle()
    await app.fileCollector.deleteObsoleteFiles()
    return readRecording(app.database, recordingId)
  }
  return { recordingId, runJobs }
}

describe('encoding a capture', () => {
  it.each([
    ['compact', 'aac', 0],
    ['standard', 'aac', 0],
    ['lossless', 'alac', 24],
  ] as const)('at %s quality gives %s', async (quality, codec, bitDepth) => {
    const app = await createTestApp()
    const { recordingId, runJobs } = await saveTake(app, quality)

    const recording = await runJobs()

    const fileInfo = await app.audioProcessor.probeFile(await readOriginalPath(app, recordingId))
    expect(fileInfo).toMatchObject({ codec, bitDepth })
    expect(recording).toMatchObject({ codec, bitDepth, pendingQuality: null })
  })

  it('gives a smaller file at compact than at standard quality', async () => {
    const app = await createTestApp()

    const compact = await (await saveTake(app, 'compact')).runJobs()
    const standard = await (await saveTake(app, 'standard')).runJobs()

    expect(compact.originalSizeBytes).toBeLessThan(standard.originalSizeBytes)
  })

  it('keeps the capture until its lease is released', async () => {
    const app = await createTestApp()
    const { recordingId, runJobs } = await saveTake(app)
    const capture = await acquireSourcePcm(app, recordingId)

    await runJobs()
    expect(existsSync(capture.value.path)).toBe(true)

    capture.release()
    await expect.poll(() => listOriginalFiles(app)).toEqual([expect.stringMatching(/\.m4a$/)])
  })

  it('resumes at the next launch', async () => {
    const app = await createTestApp()
    const { recordingId } = await saveTake(app)

    const nextApp = await relaunchTestApp(app)
    await nextApp.jobQueue.waitUntilIdle()

    expect((await readRecording(nextApp.database, recordingId)).codec).toBe('aac')
  })

  it('starts again when the system purges the cache while it runs', async () => {
    const { runJobs } = await saveTake(await createTestApp(purgeCacheOnce('encodeOriginal')))

    expect((await runJobs()).codec).toBe('aac')
  })
})

describe('the capture becomes the original', () => {
  it.each([
    ['without an encoder', WITHOUT_ENCODER, 'real'],
    ['without free space', {}, 'critical'],
  ] as const)('%s', async (_name, appOptions, freeSpace) => {
    const app = await createTestApp(appOptions)
    const { recordingId, runJobs } = await saveTake(app)
    const captureHash = await hashOriginal(app, recordingId)
    app.controls.setState({ freeSpace })

    expect(await runJobs()).toMatchObject({ codec: 'pcm', pendingQuality: null })
    expect(await hashOriginal(app, recordingId)).toBe(captureHash)
  })
})
