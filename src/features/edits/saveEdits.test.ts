import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { generateSine } from '@dev/engine/signals'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { buildTestEdit, generateEdits } from '@dev/testing/editArbitraries'
import { hashOriginal } from '@dev/testing/storedFiles'
import { addTestRecording } from '@dev/testing/testRecordings'
import { acquireEnhancedAudio } from '@/features/enhancement/enhancedAudio'
import { runWithLease } from '@/features/files/lease'
import { readRecording } from '@/features/recordings/recording'
import { buildTimeline } from '@/features/timeline/timeline'
import { redoEditStep, undoEditStep } from './editHistory'
import { buildSaveEditsStatements, saveEdits } from './saveEdits'

const CUT_HISTORY = { edits: [buildTestEdit('cut', 500, 1000)], undoneEdits: [] }

async function startWithRecording(samples?: Float32Array) {
  const app = await createTestApp()
  return { app, recordingId: await addTestRecording(app, { durationMs: 2000, samples }) }
}

function readRender(app: HeadlessApp, recordingId: string) {
  return runWithLease(acquireEnhancedAudio(app, recordingId), ({ pcm }) =>
    app.audioProcessor.readSamples({
      source: pcm,
      edits: null,
      range: { startFrame: 0, endFrame: pcm.frameCount },
    })
  )
}

function getLargestStep(samples: Float32Array) {
  return samples
    .subarray(1)
    .reduce((step, sample, index) => Math.max(step, Math.abs(sample - samples[index]!)), 0)
}

describe('saveEdits', () => {
  it('stores the edited duration and queues a render', async () => {
    const { app, recordingId } = await startWithRecording()
    app.jobQueue.pauseJobs()

    await saveEdits(app.database, recordingId, CUT_HISTORY)

    expect(await readRecording(app.database, recordingId)).toMatchObject({
      editedDurationMs: 1500,
      enhanceState: 'pending',
    })
  })

  it('keeps the render when only a split is added', async () => {
    const { app, recordingId } = await startWithRecording()
    app.jobQueue.pauseJobs()

    await saveEdits(app.database, recordingId, {
      edits: [buildTestEdit('split', 700)],
      undoneEdits: [],
    })

    expect((await readRecording(app.database, recordingId)).enhanceState).toBe('ready')
  })

  it('writes only the column that changed', () => {
    const recording = { id: 'take', durationMs: 2000, edits: [], undoneEdits: [] }

    const statements = buildSaveEditsStatements(recording, undoEditStep(CUT_HISTORY))

    expect(statements.map(({ sql }) => sql)).toEqual([
      'UPDATE recordings SET undone_edits = ? WHERE id = ?',
    ])
  })

  it('keeps an undone step for Redo after a relaunch', async () => {
    const { app, recordingId } = await startWithRecording()
    await saveEdits(app.database, recordingId, undoEditStep(CUT_HISTORY))

    const { database } = await relaunchTestApp(app)

    expect(redoEditStep(await readRecording(database, recordingId))).toEqual(CUT_HISTORY)
  })

  it('leaves the original unchanged', async () => {
    const { app, recordingId } = await startWithRecording()
    const expectedHash = await hashOriginal(app, recordingId)

    await saveEdits(app.database, recordingId, CUT_HISTORY)
    await app.jobQueue.waitUntilIdle()

    expect(await hashOriginal(app, recordingId)).toBe(expectedHash)
  })

  it('renders the duration of the timeline for any overlapping edits', async () => {
    const { app, recordingId } = await startWithRecording()
    app.jobQueue.pauseJobs()

    await fc.assert(
      fc.asyncProperty(generateEdits(2000), async (edits) => {
        const { durationMs } = buildTimeline(2000, edits)
        fc.pre(durationMs > 0)
        await saveEdits(app.database, recordingId, { edits, undoneEdits: [] })

        expect(await readRender(app, recordingId)).toHaveLength(durationMs * 48)
      }),
      { numRuns: 25 }
    )
  })

  it('renders a cut through a hum without a click', async () => {
    const hum = generateSine({ seconds: 2, frequencyHz: 125, levelDb: -30 })
    const { app, recordingId } = await startWithRecording(hum)
    const getMiddle = (samples: Float32Array) => samples.subarray(700 * 48, 900 * 48)
    const uncutStep = getLargestStep(getMiddle(await readRender(app, recordingId)))

    // The cut joins a crest of the hum to a trough.
    await saveEdits(app.database, recordingId, {
      edits: [buildTestEdit('cut', 802, 1206)],
      undoneEdits: [],
    })

    expect(getLargestStep(getMiddle(await readRender(app, recordingId)))).toBeLessThan(
      2 * uncutStep
    )
  })
})
