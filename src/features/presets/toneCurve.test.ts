import { expect, it } from 'vitest'
import { generateNoise } from '@dev/engine/signals'
import { computeShapeDistanceDb, PowerSpectrum } from '@dev/sound/acoustics'
import { createSettings, renderWithSettings } from '@dev/sound/rendering'
import { computeToneCurve } from './toneCurve'

it('is flat at intensity 0', () => {
  const settings = createSettings({ presetId: 'phone-call', intensity: 0 })

  expect(computeToneCurve(settings, 4)).toEqual([0, 0, 0, 0])
})

it('is the response of the engine', async () => {
  const overrides = { presetId: 'crisp', warmth: 60, presence: -80, deEssing: -100 }
  const noise = generateNoise({ seconds: 4 })

  const curveDb = computeToneCurve(createSettings(overrides), 12)

  const input = new PowerSpectrum(noise)
  const output = new PowerSpectrum((await renderWithSettings(noise, overrides)).samples)
  const measuredDb = curveDb.map((_, pointIndex) => {
    const frequencyHz = 60 * (14_000 / 60) ** (pointIndex / 11)
    return output.getBandLevelDb(frequencyHz) - input.getBandLevelDb(frequencyHz)
  })
  expect(computeShapeDistanceDb(curveDb, measuredDb)).toBeLessThan(0.5)
})
