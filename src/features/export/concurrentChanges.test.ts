import { readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { buildTestSegment, saveTestCut } from '@dev/samples/sampleRecording'
import { createTestApp } from '@dev/testing/createTestApp'
import { grantPro, refundPro } from '@dev/testing/grantPro'
import { listCacheFiles } from '@dev/testing/storedFiles'
import { addTestRecording, purgeRecording } from '@dev/testing/testRecordings'
import { deleteAllData } from '@/features/data-deletion/deleteAllData'
import { describeError } from '@/features/errors/userFacingError'
import { exportRecording } from './exportRecording'

/** Exports a 2 s recording as WAV and SRT, and holds the audio until `finishExport` is called. */
async function startStalledExport() {
  const app = await createTestApp()
  await grantPro(app)
  app.fakes.transcriber.segments = [buildTestSegment('Good bread', 1000, 1800)]
  const recordingId = await addTestRecording(app)
  app.controls.setState({ audioProcessor: 'stalled' })
  let progressFraction = 0
  const pendingResult = exportRecording(
    app,
    { recordingId, source: 'enhanced', audioFormat: 'wav', textFormats: ['srt'] },
    { onProgress: (fraction) => (progressFraction = fraction) }
  )
  await expect.poll(() => progressFraction).toBe(0.5)

  function finishExport() {
    app.controls.setState({ audioProcessor: 'real' })
    return pendingResult
  }
  return { app, recordingId, finishExport }
}

describe('a running export', () => {
  it('keeps its audio and captions on one timeline when a cut is saved', async () => {
    const { app, recordingId, finishExport } = await startStalledExport()

    await saveTestCut(app, recordingId, { startMs: 0, endMs: 500 })
    const { files, measurement } = await finishExport()

    expect(measurement?.durationMs).toBe(2000)
    expect(readFileSync(files[1].path, 'utf8')).toContain('00:00:01,000 --> 00:00:01,800')
  })

  it('finishes when its recording is purged', async () => {
    const { app, recordingId, finishExport } = await startStalledExport()

    await purgeRecording(app, recordingId)

    expect((await finishExport()).measurement?.durationMs).toBe(2000)
  })

  it('finishes when Pro is refunded', async () => {
    const { app, finishExport } = await startStalledExport()

    await refundPro(app)

    expect((await finishExport()).files).toHaveLength(2)
  })

  it('names the cause and leaves no file when all data is deleted', async () => {
    const { app, finishExport } = await startStalledExport()

    await deleteAllData(app)

    expect(await finishExport().catch(describeError)).toBe('This recording no longer exists.')
    expect(listCacheFiles(app)).toEqual([])
  })
})
