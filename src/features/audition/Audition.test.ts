import { readdirSync } from 'node:fs'
import { describe, expect, it, onTestFinished } from 'vitest'
import { generateSyllables } from '@dev/fakes/generatedAudio'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp } from '@dev/testing/createTestApp'
import { addTestRecording } from '@dev/testing/testRecordings'
import { describeError } from '@/features/errors/userFacingError'
import { createDefaultSettings } from '@/features/presets/soundSettings'
import { MicrophoneDeniedError } from '@/features/recorder/openMicrophone'
import { convertFramesToMs, convertMsToFrames } from '@/services/pcm'
import { Audition } from './Audition'
import { readLatestSample } from './latestSample'

const settings = createDefaultSettings('natural')

function createAudition(app: HeadlessApp) {
  const audition = new Audition(app, settings)
  onTestFinished(() => audition.discardSample())
  return audition
}

async function startRecording(audition: Audition) {
  const loading = audition.recordSentence()
  await expect.poll(() => audition.state.getState().phase).toBe('recording')
  return { loading }
}

async function recordSentence(app: HeadlessApp, durationMs = 1000) {
  const audition = createAudition(app)
  const { loading } = await startRecording(audition)
  await app.fakes.audioCapture.pushAudio(durationMs)
  audition.stopRecording()
  await loading
  return audition
}

function listFiles({ fileSystem }: HeadlessApp) {
  return [fileSystem.dataDirectory, fileSystem.cacheDirectory].map((directory) =>
    readdirSync(directory, { recursive: true }).sort()
  )
}

function measureRmsDb(samples: Float32Array) {
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length)
}

async function playFromStart(app: HeadlessApp, audition: Audition) {
  audition.player.seek(0)
  return app.fakes.audioOutput.advanceTime(900)
}

/** Returns an app whose engine lists the name of each audition call. */
async function createAppWithCallLog() {
  const calls: string[] = []
  const app = await createTestApp({
    overrideServices: ({ audioProcessor }) => ({
      audioProcessor: overrideMethods(audioProcessor, {
        denoiseSamples(...parameters) {
          calls.push('denoise')
          return audioProcessor.denoiseSamples(...parameters)
        },
        measureSampleSpectrum(samples) {
          calls.push('spectrum')
          return audioProcessor.measureSampleSpectrum(samples)
        },
        renderSamples(request, options) {
          calls.push(`render ${request.chain.denoiseAmount > 0 ? 'denoised' : 'plain'}`)
          return audioProcessor.renderSamples(request, options)
        },
      }),
    }),
  })
  return { app, calls }
}

describe('a recorded sentence', () => {
  it('writes no file and no recording', async () => {
    const app = await createTestApp()
    const initialFiles = listFiles(app)

    const audition = await recordSentence(app)
    await audition.setSettings({ ...settings, noiseRemoval: 100, tuning: 100 })

    expect(audition.player.state.getState().isPlaying).toBe(true)
    expect(listFiles(app)).toEqual(initialFiles)
    expect(await app.database.executeQuery('SELECT 1 FROM recordings')).toEqual([])
  })

  it('ends at 15 s', async () => {
    const app = await createTestApp()
    const audition = createAudition(app)
    const { loading } = await startRecording(audition)

    await app.fakes.audioCapture.pushAudio(16_000)
    await loading

    expect(audition.player.state.getState().durationMs).toBe(15_000)
  })

  it('releases the microphone when it is discarded while recording', async () => {
    const app = await createTestApp()
    const audition = createAudition(app)
    const { loading } = await startRecording(audition)
    await app.fakes.audioCapture.pushAudio(1000)

    audition.discardSample()
    await loading

    expect(app.fakes.audioCapture.isCapturing).toBe(false)
    expect(audition.player.state.getState().hasSource).toBe(false)
  })

  it('releases the microphone when it is discarded during the permission prompt', async () => {
    const app = await createTestApp()
    const audition = createAudition(app)

    const loading = audition.recordSentence()
    audition.discardSample()
    await loading

    expect(app.fakes.audioCapture.isCapturing).toBe(false)
  })

  it('reports a denied permission', async () => {
    const app = await createTestApp({ controls: { microphonePermission: 'denied' } })
    const audition = createAudition(app)

    await audition.recordSentence()

    expect(audition.state.getState().error).toBeInstanceOf(MicrophoneDeniedError)
  })

  it('reports silence', async () => {
    const app = await createTestApp({ controls: { inputSignal: 'silence' } })

    const audition = await recordSentence(app)

    expect(describeError(audition.state.getState().error)).toContain('No speech was heard')
  })
})

describe('playback', () => {
  it('plays both sides at the same level', async () => {
    const app = await createTestApp()
    const audition = await recordSentence(app)

    const enhancedDb = measureRmsDb(await playFromStart(app, audition))
    audition.player.setSide('original')
    const originalDb = measureRmsDb(await playFromStart(app, audition))

    expect(Math.abs(enhancedDb - originalDb)).toBeLessThan(1)
  })

  it('follows a slider', async () => {
    const app = await createTestApp()
    const audition = await recordSentence(app)
    const initialSamples = await playFromStart(app, audition)

    await audition.setSettings({ ...settings, warmth: 100 })
    const changedSamples = await playFromStart(app, audition)

    const difference = changedSamples.map((sample, index) => sample - initialSamples[index]!)
    expect(measureRmsDb(difference) - measureRmsDb(initialSamples)).toBeGreaterThan(-25)
  })

  it('loops', async () => {
    const app = await createTestApp()
    await recordSentence(app, 600)

    await app.fakes.audioOutput.advanceTime(700)

    expect(measureRmsDb(await app.fakes.audioOutput.advanceTime(300))).toBeGreaterThan(-40)
  })

  it('renders only the latest of several waiting changes', async () => {
    const { app, calls } = await createAppWithCallLog()
    const audition = await recordSentence(app)
    calls.length = 0

    void audition.setSettings({ ...settings, warmth: 10 })
    await audition.setSettings({ ...settings, noiseRemoval: 50 })

    expect(calls).toEqual(['render denoised'])
  })

  it('denoises and measures the sample once', async () => {
    const { app, calls } = await createAppWithCallLog()
    const audition = await recordSentence(app)

    await audition.setSettings({ ...settings, noiseRemoval: 50, tuning: 50 })
    await audition.setSettings({ ...settings, noiseRemoval: 90, tuning: 90 })

    expect(calls.filter((call) => !call.startsWith('render'))).toEqual(['spectrum', 'denoise'])
  })
})

describe('the latest recording', () => {
  it('gives 15 s of speech from after a long silence', async () => {
    const app = await createTestApp()
    const samples = new Float32Array(convertMsToFrames(36_000))
    samples.set(generateSyllables(18_000), convertMsToFrames(18_000))
    await addTestRecording(app, { samples })

    const sample = await readLatestSample(app)

    expect(convertFramesToMs(sample.length)).toBe(15_000)
    expect(measureRmsDb(sample.subarray(0, convertMsToFrames(1000)))).toBeGreaterThan(-40)
  })

  it('adds no file when it is analyzed', async () => {
    const app = await createTestApp()
    await addTestRecording(app)
    const initialFiles = listFiles(app)

    await readLatestSample(app)

    expect(listFiles(app)).toEqual(initialFiles)
  })

  it('adds no cache entry when it is read in place without an analysis', async () => {
    const app = await createTestApp()
    await addTestRecording(app, { durationMs: 2000 })
    await app.database.executeBatch([{ sql: 'DELETE FROM cache_entries' }])

    const sample = await readLatestSample(app)

    expect(convertFramesToMs(sample.length)).toBe(2000)
    expect(await app.database.executeQuery('SELECT 1 FROM cache_entries')).toEqual([])
  })

  it('is reported missing in an empty library', async () => {
    const audition = createAudition(await createTestApp())

    await audition.loadLatestRecording()

    expect(describeError(audition.state.getState().error)).toContain('no recordings yet')
  })
})
