import { z } from 'zod'
import { SPECTRUM_BAND_CENTERS_HZ } from '@/services/dspChain'
import { PRESETS } from './presets'

/** Presets are voiced for this intensity, which leaves a range above it. */
export const DEFAULT_INTENSITY = 70

const amountSchema = z.int().min(0).max(100)
const offsetSchema = z.int().min(-100).max(100)

export const soundSettingsSchema = z.object({
  presetId: z.enum(PRESETS.map((preset) => preset.id)),
  intensity: amountSchema,
  warmth: offsetSchema,
  clarity: offsetSchema,
  presence: offsetSchema,
  body: offsetSchema,
  room: offsetSchema,
  noiseRemoval: amountSchema,
  tuning: amountSchema,
  deEssing: offsetSchema,
  compression: offsetSchema,
  lowCut: offsetSchema,
  /** The `speechLevelsDb` that tuning aims for. Null selects the neutral speech curve. */
  referenceSpectrum: z
    .array(z.number().min(-200).max(200))
    .length(SPECTRUM_BAND_CENTERS_HZ.length)
    .nullable(),
})

/** Everything in a Voice Profile that changes the sound. Offsets of 0 leave the preset as it is. */
export type SoundSettings = z.infer<typeof soundSettingsSchema>

export function createDefaultSettings(presetId: string): SoundSettings {
  return {
    presetId,
    intensity: DEFAULT_INTENSITY,
    warmth: 0,
    clarity: 0,
    presence: 0,
    body: 0,
    room: 0,
    noiseRemoval: 0,
    tuning: 0,
    deEssing: 0,
    compression: 0,
    lowCut: 0,
    referenceSpectrum: null,
  }
}
