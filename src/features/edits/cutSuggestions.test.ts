import { describe, expect, it } from 'vitest'
import { buildTestSegment } from '@dev/samples/sampleRecording'
import { buildTestEdit } from '@dev/testing/editArbitraries'
import type { EditOperation } from '@/features/timeline/editOperation'
import { buildTimeline } from '@/features/timeline/timeline'
import { applyTimeline, joinWords } from '@/features/transcripts/transcript'
import { findCutCandidates, listCutSuggestions } from './cutSuggestions'

/** Line N lasts from N × 4 s to N × 4 s + 3 s. */
function suggestCuts(lines: string[], languageTag = 'en-US', edits: EditOperation[] = []) {
  const segments = lines.map((text, index) =>
    buildTestSegment(text, index * 4000, index * 4000 + 3000)
  )
  const timeline = buildTimeline(lines.length * 4000, edits)
  const keptWords = applyTimeline(segments, timeline).flatMap((segment) => segment.words)
  const candidates = findCutCandidates({ segments, languageTag })
  return listCutSuggestions(candidates, timeline, keptWords).map(({ words }) => joinWords(words))
}

describe('filler words', () => {
  it.each([
    ['en-US', 'Um, the umbrella is uhh open.', ['Um,', 'uhh']],
    ['en-GB', 'It was, like, cold, you know, outside.', ['like,', 'you know,']],
    ['en-US', 'I like bread, and you know why.', []],
    ['fr-FR', 'Euh, il a eu faim, du coup, il mange.', ['Euh,', 'du coup,']],
    ['fr-CA', 'Ce genre de pain, il en fait souvent.', []],
    ['de-DE', 'Er kommt, ähm, um acht.', ['ähm,']],
    ['pt-BR', 'Um pão, por favor.', []],
  ])('%s: %s', (languageTag, line, expectedTexts) => {
    expect(suggestCuts([line], languageTag)).toEqual(expectedTexts)
  })

  it('leaves out a filler that is already cut', () => {
    expect(suggestCuts(['Um.', 'Uh.'], 'en-US', [buildTestEdit('cut', 0, 3000)])).toEqual(['Uh.'])
  })
})

describe('repeated takes', () => {
  const TAKES = [
    'Welcome back to the',
    'Welcome back to the show',
    'Welcome back to the show, friends.',
  ]

  it('suggests every take but the last', () => {
    expect(suggestCuts(TAKES)).toEqual(TAKES.slice(0, 2))
  })

  it('finds a take after an aside', () => {
    const lines = [
      'Bake it for twenty minutes today.',
      'Sorry.',
      'Bake it for thirty minutes today.',
    ]

    expect(suggestCuts(lines)).toEqual([lines[0]])
  })

  it('finds a restart inside a line', () => {
    expect(suggestCuts(['Now fold the dough, fold the dough gently.'])).toEqual(['fold the dough,'])
  })

  it('ignores lines that only begin alike', () => {
    expect(suggestCuts(['Then add the flour and mix.', 'Then add the water and wait.'])).toEqual([])
  })

  it('keeps a take whose repetition is already cut', () => {
    expect(suggestCuts(TAKES.slice(1), 'en-US', [buildTestEdit('cut', 4000, 7000)])).toEqual([])
  })
})
