import { describe, expect, it } from 'vitest'
import { decodeWithFfmpeg } from '@dev/engine/ffmpeg'
import {
  concatenateSignals,
  generateSine,
  measureRmsDb,
  subtractSignals,
} from '@dev/engine/signals'
import { BUILT_IN_INPUT } from '@dev/fakes/FakeAudioCapture'
import { createTestApp } from '@dev/testing/createTestApp'
import { listOriginalFiles } from '@dev/testing/storedFiles'
import { importTestRecording } from '@dev/testing/testRecordings'
import { startTestTake, stopTestTake } from '@dev/testing/testTakes'
import { describeError } from '@/features/errors/userFacingError'
import { resolveDataPath } from '@/features/files/originalFiles'
import { NATURAL_PROFILE_ID } from '@/features/profiles/profile'
import { listMarkers } from '@/features/recordings/markers'
import { findLatestRecordingId, readRecording } from '@/features/recordings/recording'
import { findTranscript } from '@/features/transcripts/transcript'
import { listCaptures } from './captures'
import { MicrophoneDeniedError } from './openMicrophone'

async function changeControls(app, values) {
  app.controls.setState(values)
  await app.recorder.waitUntilIdle()
}

describe('a take', () => {
  it('becomes a ready recording with the default profile and a transcript', async () => {
    const app = await createTestApp()
    await startTestTake(app, 10_000)

    const recordingId = await stopTestTake(app)
    await app.jobQueue.waitUntilIdle()

    expect(await readRecording(app.database, recordingId)).toMatchObject({
      title: 'Recording 1',
      durationMs: 10_000,
      enhanceState: 'ready',
      profileId: NATURAL_PROFILE_ID,
      inputDevice: 'USB microphone',
    })
    expect(await findTranscript(app.database, recordingId)).not.toBeNull()
  })

  it('is numbered after the earlier ones', async () => {
    const app = await createTestApp()
    await startTestTake(app, 100)
    await stopTestTake(app)
    await startTestTake(app, 100)

    const recording = await readRecording(app.database, await stopTestTake(app))

    expect(recording.title).toBe('Recording 2')
  })

  it('is not numbered after the date in the name of an imported file', async () => {
    const app = await createTestApp()
    await importTestRecording(app, { title: 'Recording 20260314', durationMs: 100 })
    await startTestTake(app, 100)

    const recording = await readRecording(app.database, await stopTestTake(app))

    expect(recording.title).toBe('Recording 1')
  })

  it('leaves out what is said during a pause', async () => {
    const app = await createTestApp()
    await startTestTake(app, 1000)
    await app.recorder.pauseRecording()
    await app.fakes.audioCapture.pushAudio(5000)
    await app.recorder.resumeRecording()
    await app.fakes.audioCapture.pushAudio(1000)

    const recording = await readRecording(app.database, await stopTestTake(app))

    expect(recording.durationMs).toBe(2000)
  })

  it('without audio leaves no recording and no file', async () => {
    const app = await createTestApp()
    await app.recorder.startRecording()

    expect(await app.recorder.stopRecording()).toBeNull()
    expect(describeError(app.recorder.state.getState().error)).toBe('Nothing was recorded.')
    expect(listOriginalFiles(app)).toEqual([])
  })

  it('holds other jobs until it stops', async () => {
    const app = await createTestApp()
    await startTestTake(app, 100)
    const importedId = await importTestRecording(app)
    await app.jobQueue.waitUntilIdle()
    expect((await readRecording(app.database, importedId)).enhanceState).toBe('pending')

    await stopTestTake(app)
    await app.jobQueue.waitUntilIdle()

    expect((await readRecording(app.database, importedId)).enhanceState).toBe('ready')
  })
})

describe('a double tap', () => {
  it('on Record starts one capture', async () => {
    const app = await createTestApp()

    await Promise.all([app.recorder.startRecording(), app.recorder.startRecording()])

    expect(app.recorder.state.getState()).toMatchObject({ status: 'recording', error: null })
    expect(await listCaptures(app.database)).toHaveLength(1)
  })

  it('on Stop saves one recording', async () => {
    const app = await createTestApp()
    await startTestTake(app, 100)

    await Promise.all([app.recorder.stopRecording(), app.recorder.stopRecording()])

    expect(app.recorder.state.getState().error).toBeNull()
    expect(await app.database.executeQuery('SELECT id FROM recordings')).toHaveLength(1)
  })

  it('on Marker adds one marker', async () => {
    const app = await createTestApp()
    await startTestTake(app, 1000)

    await Promise.all([app.recorder.addMarker(), app.recorder.addMarker()])

    expect(await listMarkers(app.database, await stopTestTake(app))).toMatchObject([{ atMs: 1000 }])
  })
})

describe('a call', () => {
  it('between two 10 s parts gives one 20 s recording with a marker', async () => {
    const app = await createTestApp()
    await startTestTake(app, 10_000)
    await changeControls(app, { phoneCall: 'active' })
    await changeControls(app, { phoneCall: 'none' })
    await app.recorder.resumeRecording()
    await app.fakes.audioCapture.pushAudio(10_000)

    const recordingId = await stopTestTake(app)

    expect((await readRecording(app.database, recordingId)).durationMs).toBe(20_000)
    expect(await listMarkers(app.database, recordingId)).toMatchObject([
      { atMs: 10_000, label: 'Interrupted' },
    ])
  })

  it('leaves the take paused when it ends', async () => {
    const app = await createTestApp()
    await startTestTake(app, 100)

    await changeControls(app, { phoneCall: 'active' })
    await changeControls(app, { phoneCall: 'none' })

    expect(app.recorder.state.getState()).toMatchObject({ status: 'paused', isInterrupted: false })
  })

  it('refuses Resume while it lasts', async () => {
    const app = await createTestApp()
    await startTestTake(app, 100)
    await changeControls(app, { phoneCall: 'active' })

    await app.recorder.resumeRecording()

    const { status, error } = app.recorder.state.getState()
    expect(status).toBe('paused')
    expect(describeError(error)).toContain('The microphone isn’t available')
  })

  it('refuses a new take, and leaves no capture', async () => {
    const app = await createTestApp({ controls: { phoneCall: 'active' } })

    await app.recorder.startRecording()

    expect(app.recorder.state.getState().status).toBe('idle')
    expect(await listCaptures(app.database)).toEqual([])
  })
})

describe('the input', () => {
  it('falls back to the built-in microphone when it disconnects, with a marker', async () => {
    const app = await createTestApp()
    await startTestTake(app, 2000)
    await changeControls(app, { externalInput: 'disconnected' })
    await app.fakes.audioCapture.pushAudio(3000)
    expect(app.recorder.state.getState().currentInput).toEqual(BUILT_IN_INPUT)

    const recordingId = await stopTestTake(app)

    expect((await readRecording(app.database, recordingId)).durationMs).toBe(5000)
    expect(await listMarkers(app.database, recordingId)).toMatchObject([
      { atMs: 2000, label: 'Input changed' },
    ])
  })

  // The phone's capture converts every input to 48 kHz; this covers the path from there on.
  it('keeps its pitch and duration across a change of device', async () => {
    const app = await createTestApp()
    const tone = generateSine({ seconds: 1, frequencyHz: 200, levelDb: -12 })
    await app.recorder.startRecording()
    await app.fakes.audioCapture.pushSamples(tone)
    await app.recorder.selectInput(BUILT_IN_INPUT.id)
    await app.fakes.audioCapture.pushSamples(tone)

    const recordingId = await stopTestTake(app)
    await app.jobQueue.waitUntilIdle()

    const { originalPath } = await readRecording(app.database, recordingId)
    const samples = await decodeWithFfmpeg(resolveDataPath(app.fileSystem, originalPath))
    const error = subtractSignals(samples.subarray(0, 96_000), concatenateSignals(tone, tone))
    expect(measureRmsDb(error)).toBeLessThan(-40)
  })

  it('adds no marker when another device disconnects', async () => {
    const app = await createTestApp()
    await app.recorder.selectInput(BUILT_IN_INPUT.id)
    await startTestTake(app, 1000)

    await changeControls(app, { externalInput: 'disconnected' })

    expect(await listMarkers(app.database, await stopTestTake(app))).toEqual([])
  })

  it('stays off when permission is denied', async () => {
    const app = await createTestApp({ controls: { microphonePermission: 'denied' } })

    await app.recorder.startRecording()

    expect(app.recorder.state.getState().error).toBeInstanceOf(MicrophoneDeniedError)
    expect(app.fakes.audioCapture.isCapturing).toBe(false)
  })
})

describe('the notification', () => {
  it('pauses the take, and then offers Resume', async () => {
    const app = await createTestApp()
    await startTestTake(app, 100)

    app.fakes.audioCapture.emitEvent('pause-requested')
    await app.recorder.waitUntilIdle()

    expect(app.fakes.audioCapture.notification).toMatchObject({ title: 'Paused', isPaused: true })
  })

  it('stops and saves the take', async () => {
    const app = await createTestApp()
    await startTestTake(app, 100)

    app.fakes.audioCapture.emitEvent('stop-requested')
    await app.recorder.waitUntilIdle()

    expect(await findLatestRecordingId(app.database)).not.toBeNull()
  })
})

describe('discarding', () => {
  it('deletes the audio once the user confirms', async () => {
    const app = await createTestApp()
    await startTestTake(app, 1000)

    expect(await app.recorder.discardRecording()).toBe(true)

    expect(listOriginalFiles(app)).toEqual([])
    expect(await listCaptures(app.database)).toEqual([])
  })

  it('keeps recording when the user declines', async () => {
    const app = await createTestApp()
    await startTestTake(app, 1000)
    app.user.confirmsAlerts = false

    expect(await app.recorder.discardRecording()).toBe(false)

    expect(app.recorder.state.getState().status).toBe('recording')
  })
})
