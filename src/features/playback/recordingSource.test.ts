import { describe, expect, it } from 'vitest'
import { saveTestCut } from '@dev/samples/sampleRecording'
import { createTestApp } from '@dev/testing/createTestApp'
import { listCacheFiles, listOriginalFiles } from '@dev/testing/storedFiles'
import { addTestRecording, purgeRecording } from '@dev/testing/testRecordings'
import { clearCache } from '@/features/cache/cacheSpace'
import { acquireEnhancedAudio } from '@/features/enhancement/enhancedAudio'
import { acquireSourcePcm } from '@/features/enhancement/sourceAudio'
import { combineLeases } from '@/features/files/lease'
import { listTracks } from './playerSource'
import { createRecordingSource } from './recordingSource'

/** Leases both sides of a 2 s recording, as Recording Detail does while it plays. */
async function openRecording() {
  const app = await createTestApp()
  const recordingId = await addTestRecording(app)
  const { value: source, release } = await combineLeases(async (hold) => {
    const originalPcm = hold(await acquireSourcePcm(app, recordingId))
    const enhancedAudio = hold(await acquireEnhancedAudio(app, recordingId))
    const { timeline } = enhancedAudio
    const audio = { title: 'Take', timeline, originalPcm, enhancedAudio }
    return createRecordingSource(app.audioProcessor, audio)
  })

  async function readLastBlocks() {
    await app.jobQueue.waitUntilIdle()
    await app.fileCollector.deleteObsoleteFiles()
    const range = { startFrame: 95_000, endFrame: 96_000 }
    return Promise.all(listTracks(source).map((track) => track.readSamples(range)))
  }
  return { app, recordingId, release, readLastBlocks }
}

describe('a playing recording', () => {
  it('keeps its audio when it is purged', async () => {
    const { app, recordingId, readLastBlocks } = await openRecording()
    const expectedBlocks = await readLastBlocks()

    await purgeRecording(app, recordingId)

    expect(await readLastBlocks()).toEqual(expectedBlocks)
  })

  it('keeps its audio when a cut renders it again', async () => {
    const { app, recordingId, readLastBlocks } = await openRecording()
    const expectedBlocks = await readLastBlocks()

    await saveTestCut(app, recordingId, { startMs: 0, endMs: 500 })

    expect(await readLastBlocks()).toEqual(expectedBlocks)
  })

  it('keeps its audio when the cache is cleared', async () => {
    const { app, readLastBlocks } = await openRecording()
    const expectedBlocks = await readLastBlocks()

    await clearCache(app)

    expect(await readLastBlocks()).toEqual(expectedBlocks)
  })

  it('leaves no file once it is purged and closed', async () => {
    const { app, recordingId, release } = await openRecording()
    await purgeRecording(app, recordingId)

    release()

    await expect.poll(() => [...listOriginalFiles(app), ...listCacheFiles(app)]).toEqual([])
  })
})
