import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  concatenateSignals,
  generateNoise,
  generateSilence,
  generateSine,
  generateSyllables,
  measurePeakDb,
} from '@dev/engine/signals'
import { measureRangeDb, PowerSpectrum } from '@dev/sound/acoustics'
import { renderWithSettings } from '@dev/sound/rendering'
import { SAMPLE_RATE } from '@/services/pcm'
import { PRESETS } from './presets'

/** Returns what `measure` gives at `value` minus what it gives at 0. */
async function measureChange(take, slider, value, measure, settings = {}) {
  const changed = await renderWithSettings(take, { ...settings, [slider]: value })
  const unchanged = await renderWithSettings(take, settings)
  return measure(changed.samples) - measure(unchanged.samples)
}

describe.each([100, -100])('at %i', (value) => {
  const sign = Math.sign(value)

  it.each([
    { slider: 'warmth', raisedHz: 200, comparedHz: 8000 },
    { slider: 'clarity', raisedHz: 8000, comparedHz: 400 },
    { slider: 'presence', raisedHz: 3000, comparedHz: 400 },
    { slider: 'body', raisedHz: 160, comparedHz: 2000 },
    { slider: 'lowCut', raisedHz: 1000, comparedHz: 60 },
  ])('$slider moves $raisedHz Hz against $comparedHz Hz', async (testCase) => {
    const measureTiltDb = (samples) => {
      const spectrum = new PowerSpectrum(samples)
      return (
        spectrum.getBandLevelDb(testCase.raisedHz) - spectrum.getBandLevelDb(testCase.comparedHz)
      )
    }
    const noise = generateNoise({ seconds: 2 })

    const changeDb = await measureChange(noise, testCase.slider, value, measureTiltDb)

    expect(sign * changeDb).toBeGreaterThan(4)
  })

  it('room changes the decay of a take that was recorded in a room', async () => {
    const decayingBurst = generateNoise({ seconds: 2, levelDb: -20 }).map(
      (sample, frame) => sample * 10 ** (-4 * Math.max(0, frame / SAMPLE_RATE - 0.5))
    )
    const take = sign > 0 ? decayingBurst.fill(0, SAMPLE_RATE * 0.55) : decayingBurst
    const measureTailDb = (samples) =>
      measureRangeDb(samples, 0.7, 0.85) - measureRangeDb(samples, 0, 0.5)

    const changeDb = await measureChange(take, 'room', value, measureTailDb)

    expect(sign * changeDb).toBeGreaterThan(4)
  })

  it('compression changes the distance between a loud and a soft sound', async () => {
    const take = concatenateSignals(
      generateSilence(1),
      generateSine({ seconds: 0.5, levelDb: -30 }),
      generateSine({ seconds: 0.5, levelDb: -20 })
    )
    const measureStepDb = (samples) =>
      measureRangeDb(samples, 1.3, 1.45) - measureRangeDb(samples, 1.8, 1.95)

    const changeDb = await measureChange(take, 'compression', value, measureStepDb, {
      presetId: 'podcast',
    })

    expect(sign * changeDb).toBeGreaterThan(1.5)
  })

  it('deEssing changes the level of a sibilant', async () => {
    const take = concatenateSignals(
      generateSine({ seconds: 1, frequencyHz: 400 }),
      generateSine({ seconds: 0.2, frequencyHz: 7000 })
    )
    const measureCutDb = (samples) =>
      measureRangeDb(samples, 0.5, 0.9) - measureRangeDb(samples, 1.05, 1.15)

    const changeDb = await measureChange(take, 'deEssing', value, measureCutDb)

    expect(sign * changeDb).toBeGreaterThan(1.5)
  })
})

it('warmth adds harmonics', async () => {
  const tone = generateSine({ seconds: 2, frequencyHz: 300 })
  const measureHarmonicDb = (samples) => new PowerSpectrum(samples).getToneLevelDb(900)

  expect(await measureChange(tone, 'warmth', 100, measureHarmonicDb)).toBeGreaterThan(20)
})

it('room at −100 removes the reverberation of a preset', async () => {
  const take = concatenateSignals(generateNoise({ seconds: 0.5 }), generateSilence(1))

  const { samples } = await renderWithSettings(take, { presetId: 'stage', room: -100 })

  expect(measureRangeDb(samples, 0.7, 1)).toBeLessThan(-120)
})

it('keeps the loudness, and neither clips nor gives NaN, for any extremes', async () => {
  const take = generateSyllables({ seconds: 2, peakDb: 0 })
  const amount = fc.constantFrom(0, 100)
  const offset = fc.constantFrom(-100, 100)
  const extremeSettings = fc.record({
    presetId: fc.constantFrom(...PRESETS.map((preset) => preset.id)),
    ...{ intensity: amount, noiseRemoval: amount, tuning: amount },
    ...{ warmth: offset, clarity: offset, presence: offset, body: offset, room: offset },
    ...{ deEssing: offset, compression: offset, lowCut: offset },
    referenceSpectrum: fc.option(
      fc.array(fc.constantFrom(-200, 200), { minLength: 26, maxLength: 26 })
    ),
  })

  await fc.assert(
    fc.asyncProperty(extremeSettings, async (settings) => {
      const { samples, enhancedLevels } = await renderWithSettings(take, settings)

      expect(measurePeakDb(samples)).toBeLessThan(-0.99)
      expect(enhancedLevels.loudnessLufs).toBeCloseTo(-18, 0)
    }),
    { numRuns: 60 }
  )
})
