import type { SpeechSpectrum } from '@/services/audioProcessor'
import { SPECTRUM_BAND_CENTERS_HZ } from '@/services/dspChain'
import { clamp } from '@/utils/clamp'

export const MAX_CORRECTION_DB = 12

/** Speech through a flat microphone, from 50 Hz to 16 kHz, relative to its overall level. */
const NEUTRAL_LEVELS_DB = [
  -15, -15, -15, -15, -15, -15, -15, -15, -15, -15, -15, -16, -18.5, -20.5, -22, -23, -24, -24.5,
  -25, -26.5, -28, -30, -31.5, -33, -36, -40,
]
/** A band holds only noise up to the first ratio, and speech from the second. */
const NOISE_ONLY_SNR_DB = 4
const SPEECH_SNR_DB = 10
/** A band below this level lies outside the recording's bandwidth. */
const EMPTY_BAND_LEVEL_DB = -70
const VOICE_RANGE_HZ = { min: 120, max: 10_500 }
const MAX_FUNDAMENTAL_HZ = 320
const FUNDAMENTAL_RANGE_DB = 6
/** From this much speech on, the spectrum describes the voice and not the words. */
const RELIABLE_SPEECH_MS = 30_000
/** The RMS difference that the words alone can cause in a short take. */
const PASSAGE_VARIATION_DB = 5
const MAX_SHORT_TAKE_CONFIDENCE = 0.8

function computeWeightedMean(values: number[], weights: number[]): number {
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0)
  const sum = values.reduce((total, value, index) => total + value * (weights[index] ?? 0), 0)
  return weightSum > 0 ? sum / weightSum : 0
}

/** Averages each third-octave band with its two neighbors, which spans an octave. */
export function smoothBands(values: number[]): number[] {
  return values.map(
    (value, index) => ((values[index - 1] ?? value) + 2 * value + (values[index + 1] ?? value)) / 4
  )
}

/** Returns, for each band, 0 when it holds only noise, up to 1 when it holds speech. */
function computeSpeechWeights({ speechLevelsDb, noiseLevelsDb }: SpeechSpectrum): number[] {
  return speechLevelsDb.map((levelDb, index) => {
    const snrDb = levelDb - Math.max(noiseLevelsDb[index] ?? 0, EMPTY_BAND_LEVEL_DB)
    return clamp((snrDb - NOISE_ONLY_SNR_DB) / (SPEECH_SNR_DB - NOISE_ONLY_SNR_DB), 0, 1)
  })
}

/**
 * The neutral curve fits any pitch, because it leaves the natural roll-off below the voice's
 * fundamental alone: those bands get the fundamental's own difference.
 */
function computeNeutralDifferences(speechLevelsDb: number[]): number[] {
  const lowLevelsDb = speechLevelsDb.filter(
    (_, index) => (SPECTRUM_BAND_CENTERS_HZ[index] ?? 0) <= MAX_FUNDAMENTAL_HZ
  )
  const thresholdDb = Math.max(...lowLevelsDb) - FUNDAMENTAL_RANGE_DB
  const fundamentalIndex = lowLevelsDb.findIndex((levelDb) => levelDb >= thresholdDb)
  return NEUTRAL_LEVELS_DB.map(
    (targetDb, index) => targetDb - (speechLevelsDb[Math.max(index, fundamentalIndex)] ?? 0)
  )
}

/** Returns the smallest shift that brings the voice's bands within the limit, or else centers them. */
function findShiftDb(shapeDb: number[], voiceWeights: number[]): number {
  const voiceShapeDb = shapeDb.filter((_, index) => voiceWeights[index] === 1)
  const excessBoostDb = Math.max(0, ...voiceShapeDb) - MAX_CORRECTION_DB
  const excessCutDb = -Math.min(0, ...voiceShapeDb) - MAX_CORRECTION_DB
  return excessBoostDb + excessCutDb > 0
    ? (excessCutDb - excessBoostDb) / 2
    : clamp(0, excessCutDb, -excessBoostDb)
}

/** A short take is corrected only as far as its difference exceeds what its words explain. */
function computeConfidence(speechDurationMs: number, rmsDifferenceDb: number): number {
  // An S-curve: 0.17 at 5 s, 0.41 at 10 s and 0.83 at 20 s.
  const position = Math.min(1, speechDurationMs / RELIABLE_SPEECH_MS) ** 0.75
  const durationConfidence = position * position * (3 - 2 * position)
  const unexplainedShare = Math.max(0, 1 - (PASSAGE_VARIATION_DB / rmsDifferenceDb) ** 2)
  return (
    durationConfidence + (1 - durationConfidence) * MAX_SHORT_TAKE_CONFIDENCE * unexplainedShare
  )
}

/**
 * Returns the gain for each band that moves `spectrum` toward `referenceLevelsDb`, or toward the
 * neutral curve when that is null.
 */
export function computeCorrectionDb(
  spectrum: SpeechSpectrum,
  referenceLevelsDb: number[] | null
): number[] {
  const { speechLevelsDb, speechDurationMs } = spectrum
  const speechWeights = computeSpeechWeights(spectrum)
  const voiceWeights = SPECTRUM_BAND_CENTERS_HZ.map((frequencyHz, index) =>
    frequencyHz > VOICE_RANGE_HZ.min && frequencyHz < VOICE_RANGE_HZ.max
      ? (speechWeights[index] ?? 0)
      : 0
  )
  const rawDifferencesDb = referenceLevelsDb
    ? referenceLevelsDb.map((targetDb, index) => targetDb - (speechLevelsDb[index] ?? 0))
    : computeNeutralDifferences(speechLevelsDb)
  // The limit keeps a band that is missing on one side from dragging its neighbors and the mean.
  const differencesDb = smoothBands(
    rawDifferencesDb.map((value) => clamp(value, -2 * MAX_CORRECTION_DB, 2 * MAX_CORRECTION_DB))
  )

  const meanDb = computeWeightedMean(differencesDb, voiceWeights)
  const shapeDb = differencesDb.map((value) => value - meanDb)
  const squares = shapeDb.map((value) => value * value)
  const rmsDifferenceDb = Math.sqrt(computeWeightedMean(squares, voiceWeights))
  const confidence = computeConfidence(speechDurationMs, rmsDifferenceDb)
  const shiftDb = findShiftDb(shapeDb, voiceWeights)
  return shapeDb.map((value, index) => {
    const maxBoostDb = MAX_CORRECTION_DB * (speechWeights[index] ?? 0)
    return confidence * clamp(value + shiftDb, -MAX_CORRECTION_DB, maxBoostDb)
  })
}
