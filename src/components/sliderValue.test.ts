import { expect, it } from 'vitest'
import { getSliderValue, type SliderRange } from './sliderValue'

const range: SliderRange = { minimum: -100, maximum: 100, step: 1, origin: 'center' }

it.each([
  [-0.2, -100],
  [1.2, 100],
])('clamps the fraction %d to the value %d', (fraction, expected) => {
  expect(getSliderValue(fraction, range)).toBe(expected)
})

it('rounds to a step', () => {
  expect(getSliderValue(0.67, { ...range, step: 5 })).toBe(35)
})

it('snaps to the center when it fills from the center', () => {
  expect(getSliderValue(0.51, range)).toBe(0)
})

it('does not snap when it fills from the start', () => {
  expect(getSliderValue(0.51, { ...range, origin: 'start' })).toBe(2)
})
