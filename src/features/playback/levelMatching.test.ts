import { expect, it } from 'vitest'
import { computeMatchingGainsDb } from './levelMatching'

const enhancedLevels = { loudnessLufs: -18, peakDb: -3 }

it('raises a quieter original', () => {
  const originalLevels = { loudnessLufs: -38, peakDb: -25 }

  expect(computeMatchingGainsDb([originalLevels, enhancedLevels])).toEqual([20, 0])
})

it('attenuates both sides equally when the raised one would clip', () => {
  const originalLevels = { loudnessLufs: -10, peakDb: -2 }

  expect(computeMatchingGainsDb([originalLevels, enhancedLevels])).toEqual([-6, 2])
})

it('does not raise silence', () => {
  const silentLevels = { loudnessLufs: null, peakDb: -200 }

  expect(computeMatchingGainsDb([silentLevels, silentLevels])).toEqual([0, 0])
})
