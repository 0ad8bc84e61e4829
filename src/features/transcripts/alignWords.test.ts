import fc from 'fast-check'
import { expect, it } from 'vitest'
import { alignWords } from './alignWords'

function buildTimedWords(texts: string[]) {
  return texts.map((text, index) => ({ text, startMs: index * 1000, endMs: index * 1000 + 600 }))
}

function alignText(text: string, timedText: string) {
  const words = alignWords(text.split(' '), buildTimedWords(timedText.split(' ')))
  return words.map((word) => [word.text, word.startMs, word.endMs])
}

it('keeps the times of words that differ only in case and punctuation', () => {
  expect(alignText('Fold it.', 'fold it')).toEqual([
    ['Fold', 0, 600],
    ['it.', 1000, 1600],
  ])
})

it('gives a replacement the time of the words that it replaces', () => {
  expect(alignText('use sourdough now', 'use sour dough now')[1]).toEqual(['sourdough', 1000, 2600])
})

it('keeps the time of a word between two replacements', () => {
  expect(alignText('flour and salt', 'flower and sold')[1]).toEqual(['and', 1000, 1600])
})

it('shares the previous word’s time with an inserted word', () => {
  expect(alignText('mix the dough', 'mix dough').slice(0, 2)).toEqual([
    ['mix', 0, 300],
    ['the', 300, 600],
  ])
})

it('shares the first word’s time with a word inserted before it', () => {
  expect(alignText('now mix', 'mix')).toEqual([
    ['now', 0, 300],
    ['mix', 300, 600],
  ])
})

it('returns every text in order, with times that never overlap', () => {
  const texts = fc.array(fc.constantFrom('a', 'the', 'dough', 'rest', '…'), { minLength: 1 })
  fc.assert(
    fc.property(texts, texts, (newTexts, oldTexts) => {
      const words = alignWords(newTexts, buildTimedWords(oldTexts))
      const timesMs = words.flatMap((word) => [word.startMs, word.endMs])

      expect(words.map((word) => word.text)).toEqual(newTexts)
      expect(timesMs).toEqual(timesMs.toSorted((first, second) => first - second))
    })
  )
})
