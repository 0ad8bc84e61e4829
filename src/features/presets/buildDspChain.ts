import type { SpeechSpectrum } from '@/services/audioProcessor'
import type { DspChain } from '@/services/dspChain'
import { getPreset } from './presets'
import type { SoundSettings } from './soundSettings'
import { buildHighPassFilters, buildToneFilters } from './toneFilters'
import { buildTuningFilters } from './tuningFilters'

/** The level of the dry signal at noise removal 100. It masks the network's artifacts. */
const MIN_DRY_GAIN_DB = -24
/** What each control adds at 100. */
const DE_ESSING_RANGE_DB = 10
const COMPRESSION_THRESHOLD_RANGE_DB = 6
const WARMTH_DRIVE_RANGE = 0.25
const ROOM_WET_GAIN_RANGE = 0.3
const ROOM_DECAY_RANGE_DB = 12
/** The compressor's slope is `1 − 1 / ratio`, which is proportional to its gain reduction. */
const MAX_COMPRESSOR_SLOPE = 0.9
const COMPRESSION_SLOPE_RANGE = 0.7

/** A positive `offset` adds up to `range`; a negative one scales `value` down, to 0 at −100. */
function applyOffset(value: number, offset: number, range: number): number {
  return value + (offset / 100) * (offset > 0 ? range : value)
}

/** `spectrum` is the take's own, and is needed only when `settings.tuning` is above 0. */
export function buildDspChain(settings: SoundSettings, spectrum: SpeechSpectrum | null): DspChain {
  const preset = getPreset(settings.presetId).dspChain
  const intensity = settings.intensity / 100
  const presetSlope = intensity * (1 - 1 / preset.compressor.ratio)
  const slope = applyOffset(
    presetSlope,
    settings.compression,
    Math.min(COMPRESSION_SLOPE_RANGE, MAX_COMPRESSOR_SLOPE - presetSlope)
  )
  const drive = applyOffset(
    intensity * preset.saturation.drive,
    settings.warmth,
    WARMTH_DRIVE_RANGE
  )

  return {
    // The slider is linear in decibels of noise reduction.
    denoiseAmount: 1 - 10 ** (((settings.noiseRemoval / 100) * MIN_DRY_GAIN_DB) / 20),
    highPassFilters: buildHighPassFilters(settings),
    tuningFilters: spectrum ? buildTuningFilters(settings, spectrum) : [],
    expander: {
      rangeDb: intensity * preset.expanderRangeDb,
      decayRangeDb: Math.max(0, -settings.room / 100) * ROOM_DECAY_RANGE_DB,
    },
    leveler: { amount: intensity * preset.levelerAmount },
    toneFilters: buildToneFilters(settings),
    deEsser: {
      rangeDb: applyOffset(
        intensity * preset.deEsserRangeDb,
        settings.deEssing,
        DE_ESSING_RANGE_DB
      ),
    },
    compressor: {
      ...preset.compressor,
      thresholdDb:
        preset.compressor.thresholdDb -
        Math.max(0, settings.compression / 100) * COMPRESSION_THRESHOLD_RANGE_DB,
      ratio: 1 / (1 - slope),
    },
    saturation: { ...preset.saturation, drive: Math.min(1, drive) },
    room: {
      ...preset.room,
      wetGain: applyOffset(intensity * preset.room.wetGain, settings.room, ROOM_WET_GAIN_RANGE),
    },
  }
}
