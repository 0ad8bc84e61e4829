import type { SpeechSpectrum } from '@/services/audioProcessor'
import { type BiquadCoefficients, SPECTRUM_BAND_CENTERS_HZ } from '@/services/dspChain'
import { computeResponseDb, designBiquad } from './filters'
import type { SoundSettings } from './soundSettings'

export function buildTuningFilters(
  settings: SoundSettings,
  spectrum: SpeechSpectrum
): BiquadCoefficients[] {
  const target = settings.referenceSpectrum ?? spectrum.speechLevelsDb
  const biquads: BiquadCoefficients[] = []
  SPECTRUM_BAND_CENTERS_HZ.forEach((frequencyHz, bandIndex) => {
    const differenceDb = (target[bandIndex] ?? 0) - (spectrum.speechLevelsDb[bandIndex] ?? 0)
    const errorDb = (differenceDb * settings.tuning) / 100 - computeResponseDb(biquads, frequencyHz)
    const gainDb = Math.max(-6, Math.min(6, errorDb))
    if (bandIndex % 3 === 1) {
      biquads.push(designBiquad({ type: 'peak', frequencyHz, gainDb, q: 1.4 }))
    }
  })
  return biquads
}
