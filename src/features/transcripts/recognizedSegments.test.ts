import { expect, it } from 'vitest'
import type { RecognizedToken } from '@/services/speech'
import { buildRecognizedSegments } from './recognizedSegments'

const chunk = { startMs: 10_000, endMs: 20_000, speechRange: { startMs: 11_000, endMs: 19_000 } }

function buildSegments(text: string, tokens: RecognizedToken[] = []) {
  return buildRecognizedSegments([{ text, tokens }], chunk)
}

it('makes one segment of each sentence', () => {
  const texts = buildSegments('Ask Dr. Lee. Is it ready? 焼けた。切ろう。').map(({ text }) => text)

  expect(texts).toEqual(['Ask Dr. Lee.', 'Is it ready?', '焼けた。', '切ろう。'])
})

it('splits unpunctuated speech at a long pause', () => {
  const tokens = [
    { text: 'mix', startMs: 11_000, endMs: 11_400 },
    { text: 'rest', startMs: 14_000, endMs: 14_400 },
  ]

  expect(buildSegments('mix rest', tokens).map(({ text }) => text)).toEqual(['mix', 'rest'])
})

it('limits the length of an unpunctuated segment', () => {
  const lengths = buildSegments('dough '.repeat(100)).map(({ text }) => text.length)

  expect(lengths).toEqual([239, 239, 119])
})

it('spreads words without timing over the speech range', () => {
  expect(buildSegments('fold this')[0]).toMatchObject({ startMs: 11_000, endMs: 19_000 })
})

it('ignores token times that are all the same', () => {
  const tokens = ['fold', 'this'].map((text) => ({ text, startMs: 10_000 }))

  expect(buildSegments('fold this', tokens)[0]).toMatchObject({ startMs: 11_000, endMs: 19_000 })
})

it('ends a word without an end time at the next word, or at an estimate before a pause', () => {
  const tokens = [
    { text: 'fold', startMs: 11_000 },
    { text: 'it', startMs: 11_300 },
  ]

  expect(buildSegments('Fold it.', tokens)[0]?.words).toEqual([
    { text: 'Fold', startMs: 11_000, endMs: 11_300 },
    { text: 'it.', startMs: 11_300, endMs: 11_690 },
  ])
})

it('keeps a word that runs past the chunk inside it', () => {
  const tokens = [{ text: 'rest', startMs: 19_800, endMs: 20_400 }]

  expect(buildSegments('rest', tokens)[0]?.endMs).toBe(20_000)
})

it('averages the confidence of the tokens', () => {
  const tokens = [
    { text: 'fold', startMs: 11_000, confidence: 0.5 },
    { text: 'it', startMs: 11_300, confidence: 1 },
  ]

  expect(buildSegments('fold it', tokens)[0]?.confidence).toBe(0.75)
})

it('drops a phrase that is only punctuation', () => {
  expect(buildSegments(' .')).toEqual([])
})
