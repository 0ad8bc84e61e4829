import type { BiquadCoefficients } from '@/services/dspChain'
import { BUTTERWORTH_Q, designBiquad, type Filter } from './filters'
import { getPreset } from './presets'
import type { SoundSettings } from './soundSettings'

const MIN_HIGH_PASS_HZ = 10
const MAX_LOW_PASS_HZ = 20_000
/** What Low cut at 100 adds to the preset's high-pass frequency. */
const LOW_CUT_RANGE_HZ = 120
/** A fourth-order Butterworth, steep enough that a bass boost does not bring rumble back. */
const HIGH_PASS_SECTION_QS = [0.5412, 1.3066]

const TONE_SLIDERS = ['warmth', 'clarity', 'presence', 'body'] as const

/** The filters of each slider at 100. */
const SLIDER_FILTERS: Record<(typeof TONE_SLIDERS)[number], Filter[]> = {
  warmth: [
    { type: 'lowShelf', frequencyHz: 380, gainDb: 3.5, q: 0.6 },
    { type: 'highShelf', frequencyHz: 4500, gainDb: -2.5, q: 0.5 },
  ],
  clarity: [
    { type: 'peak', frequencyHz: 380, gainDb: -2.5, q: 1 },
    { type: 'highShelf', frequencyHz: 5500, gainDb: 4.5, q: 0.6 },
  ],
  presence: [{ type: 'peak', frequencyHz: 3000, gainDb: 5, q: 0.7 }],
  body: [{ type: 'peak', frequencyHz: 160, gainDb: 5, q: 0.8 }],
}

/** Scales a gain by `amount`, or moves a cutoff out of the audible range as `amount` nears 0. */
function scaleFilter(filter: Filter, amount: number): Filter {
  switch (filter.type) {
    case 'highPass':
      return { ...filter, frequencyHz: filter.frequencyHz * Math.sqrt(amount) }
    case 'lowPass':
      return { ...filter, frequencyHz: filter.frequencyHz / Math.sqrt(amount) }
    default:
      return { ...filter, gainDb: filter.gainDb * amount }
  }
}

function isAudible({ type, frequencyHz, gainDb }: Filter): boolean {
  switch (type) {
    case 'highPass':
      return frequencyHz >= MIN_HIGH_PASS_HZ
    case 'lowPass':
      return frequencyHz <= MAX_LOW_PASS_HZ
    default:
      return gainDb !== 0
  }
}

export function buildHighPassFilters(settings: SoundSettings): BiquadCoefficients[] {
  const { highPassHz } = getPreset(settings.presetId).dspChain
  const filter = scaleFilter(
    { type: 'highPass', frequencyHz: highPassHz, gainDb: 0, q: BUTTERWORTH_Q },
    settings.intensity / 100
  )
  const lowCut = settings.lowCut / 100
  const offsetHz = lowCut * (lowCut > 0 ? LOW_CUT_RANGE_HZ : filter.frequencyHz)
  return HIGH_PASS_SECTION_QS.map((q) => ({
    ...filter,
    frequencyHz: filter.frequencyHz + offsetHz,
    q,
  }))
    .filter(isAudible)
    .map(designBiquad)
}

export function buildToneFilters(settings: SoundSettings): BiquadCoefficients[] {
  const presetFilters = getPreset(settings.presetId).dspChain.toneFilters.map((filter) =>
    scaleFilter(filter, settings.intensity / 100)
  )
  const sliderFilters = TONE_SLIDERS.flatMap((slider) =>
    SLIDER_FILTERS[slider].map((filter) => scaleFilter(filter, settings[slider] / 100))
  )
  return [...presetFilters, ...sliderFilters].filter(isAudible).map(designBiquad)
}
