import { describe, expect, it, vi } from 'vitest'
import { measurePeakDb } from '@dev/engine/signals'
import { createTestApp } from '@dev/testing/createTestApp'
import { startTestTake, stopTestTake } from '@dev/testing/testTakes'
import { acquireEnhancedAudio } from '@/features/enhancement/enhancedAudio'
import { describeError } from '@/features/errors/userFacingError'
import { runWithLease } from '@/features/files/lease'
import { readRecording } from '@/features/recordings/recording'
import { convertMsToFrames } from '@/services/pcm'
import { createRecorder } from './recorder'

async function waitForAutomaticStop(app) {
  await vi.waitUntil(() => app.recorder.state.getState().notice, { timeout: 20_000 })
  return app.recorder.state.getState()
}

describe('free space', () => {
  it('under 200 MB gives a warning with the time that remains', async () => {
    const app = await createTestApp({
      controls: { freeSpace: 'low', microphonePermission: 'granted' },
    })

    await app.recorder.startRecording()

    expect(app.user.confirmationRequests).toMatchObject([
      { message: expect.stringContaining('about 11 minutes') },
    ])
    expect(app.recorder.state.getState().status).toBe('recording')
  })

  it('leaves the microphone off when the user cancels the warning', async () => {
    const app = await createTestApp({
      controls: { freeSpace: 'low', microphonePermission: 'granted' },
    })
    app.user.confirmsAlerts = false

    await app.recorder.startRecording()

    expect(app.recorder.state.getState()).toMatchObject({ status: 'idle', error: null })
  })

  it('under 50 MB refuses a new take', async () => {
    const app = await createTestApp({ controls: { freeSpace: 'critical' } })

    await app.recorder.startRecording()

    expect(describeError(app.recorder.state.getState().error)).toContain('enough space')
  })

  it('under 50 MB stops and saves a take, which stays pending', async () => {
    const app = await createTestApp()
    await startTestTake(app, 1000)
    app.controls.setState({ freeSpace: 'critical' })
    await app.fakes.audioCapture.pushAudio(5000)

    const { notice, savedRecordingId } = await waitForAutomaticStop(app)
    await app.jobQueue.waitUntilIdle()

    expect(notice).toEqual({ type: 'stopped', reason: 'storage' })
    expect(await readRecording(app.database, savedRecordingId)).toMatchObject({
      durationMs: 6000,
      enhanceState: 'pending',
    })
  })
})

it('stops and saves just before the duration limit', async () => {
  const app = await createTestApp()
  const limitedApp = { ...app, recorder: createRecorder(app, 10_000) }
  await startTestTake(limitedApp, 7950)
  expect(limitedApp.recorder.state.getState().status).toBe('recording')

  await app.fakes.audioCapture.pushAudio(50)
  const { notice, savedRecordingId } = await waitForAutomaticStop(limitedApp)

  expect(notice).toEqual({ type: 'stopped', reason: 'duration' })
  expect((await readRecording(app.database, savedRecordingId)).durationMs).toBe(8000)
})

it('saves the audio so far when the stream fails', async () => {
  const app = await createTestApp()
  await startTestTake(app, 1000)

  app.fakes.audioCapture.emitEvent('failed')
  const { notice, savedRecordingId } = await waitForAutomaticStop(app)

  expect(notice).toEqual({ type: 'stopped', reason: 'failure' })
  expect((await readRecording(app.database, savedRecordingId)).durationMs).toBe(1000)
})

describe('an input that delivers only zeros', () => {
  it('is rated silent after 3 s', async () => {
    const app = await createTestApp({ controls: { inputSignal: 'silence' } })

    await startTestTake(app, 3000)

    expect(app.recorder.meter.getState().rating).toBe('silent')
  })

  it('renders, and stays silent', async () => {
    const app = await createTestApp({ controls: { inputSignal: 'silence' } })
    await startTestTake(app, 3000)
    const recordingId = await stopTestTake(app)
    await app.jobQueue.waitUntilIdle()

    const range = { startFrame: 0, endFrame: convertMsToFrames(3000) }
    const samples = await runWithLease(acquireEnhancedAudio(app, recordingId), ({ pcm }) =>
      app.audioProcessor.readSamples({ source: pcm, edits: null, range })
    )

    expect((await readRecording(app.database, recordingId)).enhanceState).toBe('ready')
    expect(measurePeakDb(samples)).toBeLessThan(-120)
  })
})
