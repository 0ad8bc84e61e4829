import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { collapseWhitespace } from '@/utils/text'
import { interpolateWords, joinWords, splitWords } from './words'

describe('splitWords', () => {
  it('keeps punctuation with its word', () => {
    expect(splitWords('Wait, (really) now?')).toEqual(['Wait,', '(really)', 'now?'])
  })

  it('keeps spaced French punctuation with its word', () => {
    expect(splitWords('Il dit « bonjour » !')).toEqual(['Il', 'dit', '« bonjour » !'])
  })

  it('splits Japanese into characters', () => {
    expect(splitWords('生地を、iPhoneで。')).toEqual(['生', '地', 'を、', 'iPhone', 'で。'])
  })

  it('keeps a Thai mark with its consonant', () => {
    expect(splitWords('ดีมาก')).toEqual(['ดี', 'ม', 'า', 'ก'])
  })

  it('returns no words for blank text', () => {
    expect(splitWords(' \n')).toEqual([])
  })
})

it('joinWords restores any text that splitWords split', () => {
  const unit = fc.constantFrom(...'ab é生を。「ดี«!-(😀𠮷 ')
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const words = splitWords(text).map((word) => ({ text: word }))
      expect(joinWords(words)).toBe(collapseWhitespace(text))
    }),
    { numRuns: 1000 }
  )
})

it('interpolateWords divides a range by word length', () => {
  expect(interpolateWords(['a', 'bcd'], { startMs: 1000, endMs: 1400 })).toEqual([
    { text: 'a', startMs: 1000, endMs: 1100 },
    { text: 'bcd', startMs: 1100, endMs: 1400 },
  ])
})
