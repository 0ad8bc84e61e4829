import type { SpeechSpectrum } from '@/services/audioProcessor'
import { type BiquadCoefficients, SPECTRUM_BAND_CENTERS_HZ } from '@/services/dspChain'
import { computeResponseDb, designBiquad } from './filters'
import type { SoundSettings } from './soundSettings'
import { computeCorrectionDb, MAX_CORRECTION_DB, smoothBands } from './tuningCorrection'

/** A bell on every second band from 80 Hz to 12.7 kHz: a graphic equalizer at 2/3 of an octave. */
const BELL_BAND_INDICES = Array.from({ length: 12 }, (_, bellIndex) => 2 + 2 * bellIndex)
const BELL_Q = 1.6
const FIT_ITERATION_COUNT = 10
/** Neighboring bells overlap, so a whole step would overshoot. */
const FIT_STEP_SIZE = 0.7

function designBells(gainsDb: number[]): BiquadCoefficients[] {
  return BELL_BAND_INDICES.map((bandIndex, bellIndex) =>
    designBiquad({
      type: 'peak',
      frequencyHz: SPECTRUM_BAND_CENTERS_HZ[bandIndex] ?? 0,
      gainDb: gainsDb[bellIndex] ?? 0,
      q: BELL_Q,
    })
  )
}

function computeBandResponseDb(biquads: BiquadCoefficients[]): number[] {
  return SPECTRUM_BAND_CENTERS_HZ.map((frequencyHz) => computeResponseDb(biquads, frequencyHz))
}

function fitBells(targetDb: number[]): BiquadCoefficients[] {
  let gainsDb = BELL_BAND_INDICES.map(() => 0)
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const errorsDb = smoothBands(
      computeBandResponseDb(designBells(gainsDb)).map(
        (responseDb, bandIndex) => (targetDb[bandIndex] ?? 0) - responseDb
      )
    )
    gainsDb = BELL_BAND_INDICES.map(
      (bandIndex, bellIndex) =>
        (gainsDb[bellIndex] ?? 0) + FIT_STEP_SIZE * (errorsDb[bandIndex] ?? 0)
    )
  }
  // The fit ripples around its target, which can pass the limit.
  const peakDb = Math.max(...computeBandResponseDb(designBells(gainsDb)).map(Math.abs))
  const scale = Math.min(1, MAX_CORRECTION_DB / peakDb)
  return designBells(gainsDb.map((gainDb) => gainDb * scale))
}

/** Returns the gain that keeps the speech level, on which the later stages' thresholds depend. */
function computeMakeupGain(speechLevelsDb: number[], bells: BiquadCoefficients[]): number {
  const responseDb = computeBandResponseDb(bells)
  let inputPower = 0
  let outputPower = 0
  speechLevelsDb.forEach((levelDb, bandIndex) => {
    inputPower += 10 ** (levelDb / 10)
    outputPower += 10 ** ((levelDb + (responseDb[bandIndex] ?? 0)) / 10)
  })
  return Math.sqrt(inputPower / outputPower)
}

export function buildTuningFilters(
  settings: SoundSettings,
  spectrum: SpeechSpectrum
): BiquadCoefficients[] {
  if (settings.tuning === 0 || spectrum.speechDurationMs === 0) return []

  const correctionDb = computeCorrectionDb(spectrum, settings.referenceSpectrum)
  const bells = fitBells(correctionDb.map((gainDb) => (gainDb * settings.tuning) / 100))
  const makeupGain = computeMakeupGain(spectrum.speechLevelsDb, bells)
  return [...bells, { b0: makeupGain, b1: 0, b2: 0, a1: 0, a2: 0 }]
}
