/** Returns the largest magnitude in a capture block. The built-in functions loop in native code. */
export function findPeak(samples: Float32Array): number {
  const values = samples as unknown as number[]
  return Math.max(0, Math.max.apply(null, values), -Math.min.apply(null, values))
}

export type LevelRating = 'silent' | 'listening' | 'quiet' | 'good' | 'clipping'

export const METER_FLOOR_DB = -60
/** Counts of 50 ms blocks. A rating outlasts the gaps between words. */
const RATING_BLOCK_COUNT = 60
const CLIPPING_BLOCK_COUNT = 40

/** Under the noise of any working microphone. */
const SILENCE_DB = -85
const SPEECH_DB = -45
const GOOD_DB = -30
const CLIPPING_DB = -0.1

/** Returns the loudest of the last `blockCount` peaks, in dBFS. */
export function findLoudestDb(peaks: number[], blockCount: number): number {
  'worklet'
  return 20 * Math.log10(Math.max(0, ...peaks.slice(-blockCount)))
}

/** Rates the input from the peaks of its latest blocks, oldest first. */
export function rateLevel(peaks: number[]): LevelRating {
  if (findLoudestDb(peaks, CLIPPING_BLOCK_COUNT) >= CLIPPING_DB) return 'clipping'
  const loudestDb = findLoudestDb(peaks, RATING_BLOCK_COUNT)
  if (loudestDb >= GOOD_DB) return 'good'
  if (loudestDb >= SPEECH_DB) return 'quiet'
  return loudestDb < SILENCE_DB && peaks.length >= RATING_BLOCK_COUNT ? 'silent' : 'listening'
}
