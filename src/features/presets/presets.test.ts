import lucideGlyphs from '@react-native-vector-icons/lucide/glyphmaps/Lucide.json'
import { describe, expect, it } from 'vitest'
import {
  concatenateSignals,
  generateNoise,
  generateSilence,
  generateSyllables,
  measurePeakDb,
} from '@dev/engine/signals'
import { VOICE_BAND_CENTERS_HZ } from '@dev/sound/acoustics'
import { createSettings, renderWithSettings } from '@dev/sound/rendering'
import { SAMPLE_RATE } from '@/services/pcm'
import { computeResponseDb } from './filters'
import { getPreset, getPresetDescription, getPresetName, PRESETS } from './presets'
import { buildToneFilters } from './toneFilters'

const ESSENTIAL_IDS = ['natural', 'warm', 'crisp', 'soft']

describe('the asset', () => {
  it.each(['id', 'name', 'color', 'icon'])('has 22 different values of %s', (key) => {
    expect(new Set(PRESETS.map((preset) => preset[key])).size).toBe(22)
  })

  it('makes only the Essentials free', () => {
    const freePresets = PRESETS.filter((preset) => !preset.proOnly)

    expect(freePresets.map((preset) => preset.id)).toEqual(ESSENTIAL_IDS)
    expect(freePresets).toEqual(PRESETS.filter((preset) => preset.group === 'essentials'))
  })

  it('has a name and a description for each preset', () => {
    for (const { id, name } of PRESETS) {
      expect(getPresetName(id)).toBe(name)
      expect(getPresetDescription(id)).toMatch(/^[A-Z].* /)
    }
  })

  it('uses only Lucide icons', () => {
    expect(PRESETS.filter((preset) => !(preset.icon in lucideGlyphs))).toEqual([])
  })

  it('refuses an unknown id', () => {
    expect(() => getPreset('robot')).toThrow('No preset has the id "robot"')
  })
})

describe('the sound', () => {
  it.each(ESSENTIAL_IDS)('of %s keeps its tone EQ within 4 dB', (presetId) => {
    const filters = buildToneFilters(createSettings({ presetId, intensity: 100 }))

    const gainsDb = [50, 80, ...VOICE_BAND_CENTERS_HZ, 16_000].map((frequencyHz) =>
      Math.abs(computeResponseDb(filters, frequencyHz))
    )
    expect(Math.max(...gainsDb)).toBeLessThanOrEqual(4)
  })

  it.each(PRESETS)('of $id is at −18 LUFS', async ({ id }) => {
    const result = await renderWithSettings(generateSyllables({ seconds: 4 }), { presetId: id })

    expect(Math.abs(result.enhancedLevels.loudnessLufs + 18)).toBeLessThan(0.25)
  })

  it.each(PRESETS)('of $id keeps an onset at 1.000 s', async ({ id }) => {
    const take = concatenateSignals(generateSilence(1), generateNoise({ seconds: 1, levelDb: -20 }))

    const { samples } = await renderWithSettings(take, { presetId: id, intensity: 100 })

    const threshold = 10 ** ((measurePeakDb(samples) - 24) / 20)
    const onsetSeconds = samples.findIndex((sample) => Math.abs(sample) > threshold) / SAMPLE_RATE
    expect(onsetSeconds).toBeCloseTo(1, 3)
  })
})
