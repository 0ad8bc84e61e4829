import { expect, it } from 'vitest'
import { createHostAudioProcessor } from '@dev/host/createHostAudioProcessor'
import {
  computeShapeDistanceDb,
  measureSpectralDistanceDb,
  sliceSeconds,
} from '@dev/sound/acoustics'
import {
  createSettings,
  filterWithFfmpeg,
  readSpeechSample,
  renderWithSettings,
} from '@dev/sound/rendering'
import { SPECTRUM_BAND_CENTERS_HZ } from '@/services/dspChain'
import { computeResponseDb } from './filters'
import { buildTuningFilters } from './tuningFilters'

const FLAT_LEVELS_DB = SPECTRUM_BAND_CENTERS_HZ.map(() => -20)

function createTilt(dbPerOctave) {
  return SPECTRUM_BAND_CENTERS_HZ.map((hz) => -20 + dbPerOctave * Math.log2(hz / 1000))
}

/** Returns the response in each band, without the makeup gain. */
function computeTuningDb(spectrumOverrides, settingsOverrides = {}) {
  const spectrum = {
    speechLevelsDb: FLAT_LEVELS_DB,
    noiseLevelsDb: FLAT_LEVELS_DB.map(() => -90),
    speechDurationMs: 60_000,
    ...spectrumOverrides,
  }
  const settings = createSettings({
    tuning: 100,
    referenceSpectrum: FLAT_LEVELS_DB,
    ...settingsOverrides,
  })
  const bells = buildTuningFilters(settings, spectrum).slice(0, -1)
  return SPECTRUM_BAND_CENTERS_HZ.map((frequencyHz) => computeResponseDb(bells, frequencyHz))
}

/** Returns the gain at 4 kHz minus the gain at 250 Hz, four octaves below. */
function getTiltDb(responseDb) {
  return responseDb[19] - responseDb[7]
}

it('undoes a tilt', () => {
  const responseDb = computeTuningDb({ speechLevelsDb: createTilt(2) })

  const expectedDb = createTilt(-2)
  expect(computeShapeDistanceDb(responseDb.slice(4, 24), expectedDb.slice(4, 24))).toBeLessThan(0.4)
})

it('corrects half as much at 50', () => {
  const responseDb = computeTuningDb({ speechLevelsDb: createTilt(2) }, { tuning: 50 })

  expect(getTiltDb(responseDb)).toBeCloseTo(-4, 0)
})

it('corrects by at most 12 dB', () => {
  const responseDb = computeTuningDb({ speechLevelsDb: createTilt(-8) })

  expect(Math.max(...responseDb.map(Math.abs))).toBeLessThanOrEqual(12.01)
})

it('does not boost bands that hold only noise', () => {
  const speechLevelsDb = SPECTRUM_BAND_CENTERS_HZ.map((hz) => (hz < 3500 ? -20 : -50))
  const noiseLevelsDb = FLAT_LEVELS_DB.map(() => -51)

  const responseDb = computeTuningDb({ speechLevelsDb, noiseLevelsDb })

  expect(Math.max(...responseDb.slice(20))).toBeLessThan(1)
})

it('corrects a small difference less in a short take', () => {
  const responseDb = computeTuningDb({ speechLevelsDb: createTilt(1), speechDurationMs: 10_000 })

  // The whole correction is −4 dB.
  expect(getTiltDb(responseDb)).toBeCloseTo(-1.6, 0)
})

it('still corrects most of a large difference in a short take', () => {
  const responseDb = computeTuningDb({ speechLevelsDb: createTilt(4.5), speechDurationMs: 10_000 })

  expect(getTiltDb(responseDb)).toBeLessThan(-10)
})

it('does not fill the bands below a high voice toward the neutral curve', () => {
  const speechLevelsDb = SPECTRUM_BAND_CENTERS_HZ.map((hz) => (hz < 190 ? -40 : -15))

  const responseDb = computeTuningDb({ speechLevelsDb }, { referenceSpectrum: null })

  expect(responseDb[4]).toBeLessThan(responseDb[7] + 1)
})

it('makes two microphones sound alike', async () => {
  const speech = await readSpeechSample()
  const reference = sliceSeconds(speech, 34, 50).slice()
  const spectrum = await createHostAudioProcessor().measureSampleSpectrum(reference)
  const settings = { tuning: 100, referenceSpectrum: spectrum.speechLevelsDb }
  const thinTake = await filterWithFfmpeg(sliceSeconds(speech, 0, 34), 'bass=g=-7:f=250,treble=g=4')
  const dullTake = await filterWithFfmpeg(sliceSeconds(speech, 0, 34), 'bass=g=5:f=250,treble=g=-7')

  const thin = await renderWithSettings(thinTake, settings)
  const dull = await renderWithSettings(dullTake, settings)

  expect(measureSpectralDistanceDb(thinTake, dullTake)).toBeGreaterThan(6)
  expect(measureSpectralDistanceDb(thin.samples, dull.samples)).toBeLessThan(1.5)
})
