import { expect, it } from 'vitest'
import { findPeak, rateLevel } from './inputLevel'

const repeatPeak = (peak: number, durationMs: number) => Array(durationMs / 50).fill(peak)

it('finds a negative peak', () => {
  expect(findPeak(Float32Array.of(0.25, -0.5, 0))).toBe(0.5)
})

it.each([
  ['listening', 'a short silence', repeatPeak(0, 1000)],
  ['silent', '3 s of silence', repeatPeak(0, 3000)],
  ['listening', 'room noise', repeatPeak(0.001, 5000)],
  ['quiet', 'distant speech', repeatPeak(0.01, 1000)],
  ['good', 'a pause in speech', [0.2, ...repeatPeak(0.001, 2000)]],
  ['clipping', 'one recent full-scale block', [1, ...repeatPeak(0.2, 1000)]],
  ['good', 'clipping that has ended', [1, ...repeatPeak(0.2, 2000)]],
])('gives the rating %s to %s', (expectedRating, _name, peaks) => {
  expect(rateLevel(peaks)).toBe(expectedRating)
})
