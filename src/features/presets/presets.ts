import { z } from 'zod'
import presetsAsset from '@/assets/presets.json'
import { i18n } from '@/i18n'
import type presetTexts from '@/i18n/locales/en/presets.json'
import { BUTTERWORTH_Q, FILTER_TYPES } from './filters'

export const NATURAL_PRESET_ID = 'natural'
export const PRESET_GROUPS = ['essentials', 'studio', 'storytelling'] as const

const fractionSchema = z.number().min(0).max(1)

const filterSchema = z.strictObject({
  type: z.enum(FILTER_TYPES),
  frequencyHz: z.number().min(20).max(20_000),
  gainDb: z.number().min(-12).max(12).default(0),
  q: z.number().min(0.3).max(4).default(BUTTERWORTH_Q),
})

/** The voicing at intensity 100. `DspChain` documents the parameters. */
const presetChainSchema = z.strictObject({
  highPassHz: z.number().min(20).max(500),
  expanderRangeDb: z.number().min(0).max(24),
  levelerAmount: fractionSchema,
  toneFilters: z.array(filterSchema).max(6),
  deEsserRangeDb: z.number().min(0).max(12),
  compressor: z.strictObject({
    thresholdDb: z.number().min(-20).max(10),
    ratio: z.number().min(1).max(10),
    attackMs: z.number().min(1).max(50),
    releaseMs: z.number().min(30).max(300),
  }),
  saturation: z.strictObject({ drive: fractionSchema, asymmetry: fractionSchema }),
  room: z.strictObject({
    wetGain: z.number().min(0).max(0.5),
    decayMs: z.number().min(200).max(2500),
    preDelayMs: z.number().min(0).max(80),
    dampingHz: z.number().min(1000).max(12_000),
  }),
})

const presetSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  /** The English name. Screens show `getPresetName(id)`. */
  name: z.string().min(1),
  group: z.enum(PRESET_GROUPS),
  proOnly: z.boolean(),
  color: z.string().regex(/^#[0-9A-F]{6}$/),
  /** A Lucide glyph name. */
  icon: z.string().min(1),
  dspChain: presetChainSchema,
})

export type Preset = z.infer<typeof presetSchema>
export type PresetGroup = Preset['group']
type PresetTextKey = keyof typeof presetTexts.names

export const PRESETS: Preset[] = z.array(presetSchema).parse(presetsAsset)

export function getPreset(id: string): Preset {
  const preset = PRESETS.find((candidate) => candidate.id === id)
  if (!preset) {
    throw new RangeError(`No preset has the id "${id}"`)
  }
  return preset
}

export function getPresetName(id: string): string {
  return i18n.t(`presets:names.${id as PresetTextKey}`)
}

export function getPresetDescription(id: string): string {
  return i18n.t(`presets:descriptions.${id as PresetTextKey}`)
}

export function getPresetGroupName(group: PresetGroup): string {
  return i18n.t(`presets:groups.${group}`)
}
