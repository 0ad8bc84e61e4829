import { describe, expect, it } from 'vitest'
import { probeWithFfmpeg } from '@dev/engine/ffmpeg'
import type { HeadlessApp, HeadlessAppOptions } from '@dev/host/startHeadlessApp'
import { buildTestSegment } from '@dev/samples/sampleRecording'
import { createTestApp } from '@dev/testing/createTestApp'
import { buildTestEdit } from '@dev/testing/editArbitraries'
import { grantPro } from '@dev/testing/grantPro'
import { purgeCacheOnce } from '@dev/testing/purgeCacheOnce'
import { listOriginalFiles } from '@dev/testing/storedFiles'
import { addTestProfile } from '@dev/testing/testProfiles'
import { addTestRecording } from '@dev/testing/testRecordings'
import { acquireSourcePcm } from '@/features/enhancement/sourceAudio'
import { SYNTHESIZED_COMMENT } from '@/features/export/audioTags'
import { runWithLease } from '@/features/files/lease'
import { resolveDataPath } from '@/features/files/originalFiles'
import { assignProfile } from '@/features/profiles/assignProfile'
import { addMarker, listMarkers } from '@/features/recordings/markers'
import { readRecording } from '@/features/recordings/recording'
import { convertToFrameRange } from '@/features/timeline/timeline'
import { listSegments } from '@/features/transcripts/transcript'
import { savePartAsRecording } from './savePart'

/** The part is source time 2000 to 4000, with a cut inside it and a cut right after it. */
const PART = {
  title: 'Part 2',
  edits: [
    buildTestEdit('cut', 0, 1000),
    buildTestEdit('cut', 2500, 3000),
    buildTestEdit('cut', 4000, 4500),
  ],
  range: { startMs: 1000, endMs: 2500 },
}

async function startWithSource(appOptions?: Partial<HeadlessAppOptions>) {
  const app = await createTestApp(appOptions)
  app.fakes.transcriber.segments = [
    buildTestSegment('Before.', 1000, 1900),
    buildTestSegment('Inside.', 3100, 3900),
    buildTestSegment('After.', 4100, 4900),
  ]
  const recordingId = await addTestRecording(app, { durationMs: 5000 })
  return { app, recordingId, savePart: () => savePartAsRecording(app, { ...PART, recordingId }) }
}

function readSourceSamples(app: HeadlessApp, recordingId: string, startMs: number, endMs: number) {
  return runWithLease(acquireSourcePcm(app, recordingId), (source) =>
    app.audioProcessor.readSamples({
      source,
      edits: null,
      range: convertToFrameRange({ startMs, endMs }),
    })
  )
}

describe('savePartAsRecording', () => {
  it('starts again when the system purges the cache while it runs', async () => {
    const { app, savePart } = await startWithSource(purgeCacheOnce('assembleClips'))

    expect((await readRecording(app.database, await savePart())).durationMs).toBe(2000)
  })

  it('copies the audio of the part', async () => {
    const { app, recordingId, savePart } = await startWithSource()

    const partId = await savePart()

    expect(await readSourceSamples(app, partId, 100, 200)).toEqual(
      await readSourceSamples(app, recordingId, 2100, 2200)
    )
  })

  it('keeps the cut inside the part as an edit', async () => {
    const { app, savePart } = await startWithSource()

    expect(await readRecording(app.database, await savePart())).toMatchObject({
      durationMs: 2000,
      editedDurationMs: 1500,
      edits: [{ type: 'cut', startMs: 500, endMs: 1000 }],
    })
  })

  it('takes the words inside the part', async () => {
    const { app, savePart } = await startWithSource()

    expect(await listSegments(app.database, await savePart())).toMatchObject([
      { text: 'Inside.', startMs: 1100 },
    ])
  })

  it('takes the markers inside the part', async () => {
    const { app, recordingId, savePart } = await startWithSource()
    for (const atMs of [1500, 3500, 4200])
      await addMarker(app.database, recordingId, { atMs, label: `At ${atMs}` })

    expect(await listMarkers(app.database, await savePart())).toMatchObject([
      { atMs: 1500, label: 'At 3500' },
    ])
  })

  it('renders with the profile of its source', async () => {
    const { app, recordingId, savePart } = await startWithSource()
    await grantPro(app)
    const profileId = await addTestProfile(app, 'warm')
    await assignProfile(app, [recordingId], profileId)

    const partId = await savePart()
    await app.jobQueue.waitUntilIdle()

    expect(await readRecording(app.database, partId)).toMatchObject({
      profileId,
      enhanceState: 'ready',
    })
  })

  it('marks the part of a synthesized recording, and its file', async () => {
    const { app, savePart } = await startWithSource()
    await app.database.executeBatch([{ sql: 'UPDATE recordings SET is_synthesized = 1' }])

    const partId = await savePart()
    await app.jobQueue.waitUntilIdle()

    const { isSynthesized, originalPath } = await readRecording(app.database, partId)
    const { tags } = await probeWithFfmpeg(resolveDataPath(app.fileSystem, originalPath))
    expect([isSynthesized, tags.comment]).toEqual([true, SYNTHESIZED_COMMENT])
  })

  it('stores nothing when it is cancelled', async () => {
    const { app, recordingId } = await startWithSource()

    const saving = savePartAsRecording(
      app,
      { ...PART, recordingId },
      { signal: AbortSignal.abort() }
    )

    await expect(saving).rejects.toMatchObject({ code: 'cancelled' })
    expect(listOriginalFiles(app)).toHaveLength(1)
  })
})
