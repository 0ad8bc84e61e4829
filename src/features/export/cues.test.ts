import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { buildTestSegment } from '@dev/samples/sampleRecording'
import { buildTestEdit, generateEdits } from '@dev/testing/editArbitraries'
import { buildTimeline, isWordRemoved } from '@/features/timeline/timeline'
import { applyTimeline, buildSegment } from '@/features/transcripts/transcript'
import { countCharacters } from '@/utils/text'
import { buildCues } from './cues'

const DURATION_MS = 60_000

/** Every word is unique, and a word can start before the previous one ends. */
const transcripts = fc
  .array(
    fc.array(fc.tuple(fc.integer({ min: -100, max: 2000 }), fc.nat(500), fc.nat(60)), {
      minLength: 1,
      maxLength: 25,
      size: 'max',
    }),
    { maxLength: 4 }
  )
  .map((lines) => {
    let endMs = 0
    return lines.map((line, lineIndex) => {
      const words = line.map(([gapMs, lengthMs, letterCount], index) => {
        const startMs = Math.max(endMs + gapMs, 0)
        endMs = startMs + lengthMs
        return {
          text: `w${lineIndex}-${index}${'é'.repeat(letterCount % 7 ? letterCount % 9 : letterCount)}`,
          startMs,
          endMs,
        }
      })
      return buildSegment(words, 1)
    })
  })

const editedTranscripts = fc
  .tuple(transcripts, generateEdits(DURATION_MS))
  .map(([segments, edits]) => {
    const timeline = buildTimeline(DURATION_MS, edits)
    return { segments, timeline, cues: buildCues(applyTimeline(segments, timeline)) }
  })

describe('buildCues', () => {
  it('returns cues that are ordered and never overlap', () => {
    fc.assert(
      fc.property(editedTranscripts, ({ cues }) => {
        cues.forEach((cue, index) => {
          expect(cue.startMs).toBeGreaterThanOrEqual(cues[index - 1]?.endMs ?? 0)
          expect(cue.endMs).toBeGreaterThan(cue.startMs)
        })
      })
    )
  })

  it('fits every cue in 2 lines of 42 characters', () => {
    fc.assert(
      fc.property(editedTranscripts, ({ cues }) => {
        for (const { lines } of cues) {
          expect(lines.length).toBeLessThanOrEqual(2)
          expect(Math.max(...lines.map(countCharacters))).toBeLessThanOrEqual(42)
        }
      })
    )
  })

  it('holds every kept word, in order, and no cut word', () => {
    fc.assert(
      fc.property(editedTranscripts, ({ segments, timeline, cues }) => {
        const keptWords = segments
          .flatMap(({ words }) => words)
          .filter((word) => !isWordRemoved(timeline, word))
        const cueText = cues
          .flatMap(({ lines }) => lines)
          .join('')
          .replaceAll(' ', '')

        expect(cueText).toBe(keptWords.map(({ text }) => text).join(''))
      })
    )
  })

  it('clips a partly cut segment to its remaining words', () => {
    const timeline = buildTimeline(5000, [buildTestEdit('cut', 0, 2000)])
    const segments = applyTimeline([buildTestSegment('aaa bbb ccc ddd', 0, 4000)], timeline)

    expect(buildCues(segments)).toEqual([{ startMs: 0, endMs: 2000, lines: ['ccc ddd'] }])
  })

  it('balances the two lines of a cue', () => {
    const [cue] = buildCues([
      buildTestSegment('Wake your starter the night before you bake.', 0, 3000),
    ])

    expect(cue?.lines).toEqual(['Wake your starter the', 'night before you bake.'])
  })

  it('wraps Japanese without adding spaces', () => {
    const text = 'パンを焼く前の夜に種を起こします'.repeat(3)

    expect(buildCues([buildTestSegment(text, 0, 9000)]).flatMap(({ lines }) => lines)).toEqual([
      text.slice(0, 24),
      text.slice(24),
    ])
  })
})
