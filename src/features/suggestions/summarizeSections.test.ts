import { expect, it } from 'vitest'
import { ServiceError } from '@/services/serviceError'
import type { TextSummary } from '@/services/speech'
import { estimateTokenCount, MAX_INPUT_TOKEN_COUNT, splitIntoSections } from './sections'
import { summarizeSections } from './summarizeSections'

function buildLines(text: string, lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => ({
    text,
    startMs: index * 4000,
    endMs: index * 4000 + 3500,
  }))
}

function summarizeWith(texts: string[], buildReply: (text: string) => Partial<TextSummary>) {
  const summarizer = {
    supportsLanguage: async () => true,
    summarizeText: async ({ text }: { text: string }) => ({
      title: 'Title',
      summary: 'Summary',
      keywords: [],
      ...buildReply(text),
    }),
  }
  const sections = texts.map((text, index) => ({ text, startMs: index * 1000 }))
  return summarizeSections(summarizer, sections, 'en-US', {})
}

it('keeps a short transcript in one section', () => {
  expect(splitIntoSections(buildLines('Fold the dough.', 3))).toHaveLength(1)
})

it('ends a section at the longest pause near its target size', () => {
  const lines = buildLines('Stretch the dough toward the window, and fold it.', 16)
  lines[6]!.endMs -= 2000

  expect(splitIntoSections(lines).map(({ startMs }) => startMs)).toEqual([0, 28_000])
})

it.each([
  ['English', 'Stretch the dough toward the window, and fold it back again.'],
  ['Japanese', '生地を窓のほうへゆっくり伸ばしてから、もう一度折りたたみます。'],
])('fits every request for 8 hours of %s into the context', async (_, text) => {
  const texts = splitIntoSections(buildLines(text, 7200)).map((section) => section.text)
  const tokenCounts: number[] = []

  await summarizeWith(texts, (input) => {
    tokenCounts.push(estimateTokenCount(input))
    return { summary: text.repeat(50) }
  })

  expect(texts.join(' ')).toHaveLength(7200 * (text.length + 1) - 1)
  expect(Math.max(...tokenCounts)).toBeLessThanOrEqual(MAX_INPUT_TOKEN_COUNT)
})

it('leaves out the chapter of a section that the model refuses', async () => {
  const { chapters } = await summarizeWith(['a', 'b', 'c'], (text) => {
    if (text === 'b') throw new ServiceError('failed', 'Guardrail violation')
    return { title: text }
  })

  expect(chapters.map(({ title }) => title)).toEqual(['a', 'c'])
})

it('drops blank and repeated keywords', async () => {
  const { keywords } = await summarizeWith(['a'], () => ({ keywords: ['Bread', ' ', 'bread\n'] }))

  expect(keywords).toEqual(['bread'])
})
