import { computeResponseDb } from './filters'
import type { SoundSettings } from './soundSettings'
import { buildHighPassFilters, buildToneFilters } from './toneFilters'

const LOWEST_FREQUENCY_HZ = 60
const HIGHEST_FREQUENCY_HZ = 14_000

/**
 * Returns the gain in dB of the high-pass and tone filters at `pointCount` (at least 2) log-spaced
 * frequencies from 60 Hz to 14 kHz. Tuning is left out, because it differs for each take.
 */
export function computeToneCurve(settings: SoundSettings, pointCount: number): number[] {
  const biquads = [...buildHighPassFilters(settings), ...buildToneFilters(settings)]
  const frequencyRatio = HIGHEST_FREQUENCY_HZ / LOWEST_FREQUENCY_HZ
  return Array.from({ length: pointCount }, (_, pointIndex) =>
    computeResponseDb(
      biquads,
      LOWEST_FREQUENCY_HZ * frequencyRatio ** (pointIndex / (pointCount - 1))
    )
  )
}
