import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { findWordSpan, getWordCutRange, toggleWords } from './wordSelection'

const buildSpan = (firstIndex: number, lastIndex = firstIndex) => ({ firstIndex, lastIndex })

describe('getWordCutRange', () => {
  it('keeps the pause that ends a sentence when its last word is cut', () => {
    const words = [
      { startMs: 0, endMs: 300 },
      { startMs: 400, endMs: 700 },
      { startMs: 1700, endMs: 2000 },
    ]

    expect(getWordCutRange(words, buildSpan(1))).toEqual({ startMs: 340, endMs: 740 })
  })

  it('covers exactly the selected words, and no audio of their neighbours', () => {
    const timings = fc.array(fc.tuple(fc.nat(3000), fc.integer({ min: 1, max: 600 })), {
      minLength: 1,
    })
    fc.assert(
      fc.property(timings, fc.nat(), fc.nat(), (gapsAndLengths, first, second) => {
        let endMs = 0
        const words = gapsAndLengths.map(([gapMs, lengthMs]) => {
          endMs += gapMs + lengthMs
          return { startMs: endMs - lengthMs, endMs }
        })
        const indexes = [first % words.length, second % words.length]
        const selectedSpan = buildSpan(Math.min(...indexes), Math.max(...indexes))

        const range = getWordCutRange(words, selectedSpan)

        expect(findWordSpan(words, range)).toEqual(selectedSpan)
        expect(range.startMs).toBeGreaterThanOrEqual(words[selectedSpan.firstIndex - 1]?.endMs ?? 0)
        expect(range.endMs).toBeLessThanOrEqual(
          words[selectedSpan.lastIndex + 1]?.startMs ?? Infinity
        )
      })
    )
  })
})

describe('toggleWords', () => {
  it.each([
    ['selects the first tapped word', null, buildSpan(3), buildSpan(3)],
    ['extends forward', buildSpan(3), buildSpan(7), buildSpan(3, 7)],
    ['extends backward', buildSpan(3, 7), buildSpan(1), buildSpan(1, 7)],
    ['drops the first word', buildSpan(3, 7), buildSpan(3), buildSpan(4, 7)],
    ['drops the last word', buildSpan(3, 7), buildSpan(7), buildSpan(3, 6)],
    ['ends at an inner word', buildSpan(3, 7), buildSpan(5), buildSpan(3, 5)],
    ['clears a line that is tapped again', buildSpan(3, 7), buildSpan(3, 7), null],
  ])('%s', (_, currentSpan, tappedSpan, expectedSpan) => {
    expect(toggleWords(currentSpan, tappedSpan)).toEqual(expectedSpan)
  })
})
