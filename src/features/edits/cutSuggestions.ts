import { isWordRemoved, mapRangeToEditedTime, type Timeline } from '@/features/timeline/timeline'
import type { TimeRange } from '@/features/timeline/timeRange'
import type { Transcript } from '@/features/transcripts/transcript'
import { joinWords, type TranscriptWord } from '@/features/transcripts/words'
import { findFillerSpans } from './fillerWords'
import { findRepeatedTakes } from './repeatedTakes'
import { findWordSpan, getWordCutRange, type WordSpan } from './wordSelection'

/** Words that the user may want to cut, in source time. It does not depend on the edits. */
export interface CutCandidate {
  key: string
  kind: 'filler' | 'repeatedTake'
  words: TranscriptWord[]
  /** The take that stays; empty for a filler. */
  replacementWords: TranscriptWord[]
  /** The words that follow a filler. */
  followingText: string
}

export interface CutSuggestion extends CutCandidate {
  /** In edited time. */
  cutRange: TimeRange
}

const FOLLOWING_WORD_COUNT = 5

export function findCutCandidates({
  segments,
  languageTag,
}: Pick<Transcript, 'segments' | 'languageTag'>): CutCandidate[] {
  const words = segments.flatMap((segment) => segment.words)
  const tokens = words.map((word) => word.text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, ''))
  let wordCount = 0
  const lines = segments.map((segment): WordSpan => {
    wordCount += segment.words.length
    return { firstIndex: wordCount - segment.words.length, lastIndex: wordCount - 1 }
  })
  const getWords = (span: WordSpan): TranscriptWord[] =>
    words.slice(span.firstIndex, span.lastIndex + 1)

  const fillers = findFillerSpans(words, tokens, languageTag).map((span): CutCandidate => ({
    key: `filler ${span.firstIndex}`,
    kind: 'filler',
    words: getWords(span),
    replacementWords: [],
    followingText: joinWords(
      words.slice(span.lastIndex + 1, span.lastIndex + 1 + FOLLOWING_WORD_COUNT)
    ),
  }))
  const takes = findRepeatedTakes(tokens, lines).map((take): CutCandidate => ({
    key: `take ${take.span.firstIndex}`,
    kind: 'repeatedTake',
    words: getWords(take.span),
    replacementWords: getWords(take.replacementSpan),
    followingText: '',
  }))
  return [...fillers, ...takes]
}

/**
 * Returns the candidates that still apply to `timeline`, in order of time. A take is no longer
 * suggested once most of its replacement is cut. `keptWords` is in edited time.
 */
export function listCutSuggestions(
  candidates: CutCandidate[],
  timeline: Timeline,
  keptWords: TimeRange[]
): CutSuggestion[] {
  const suggestions = candidates.flatMap((candidate) => {
    const { words, replacementWords } = candidate
    const cutWordCount = replacementWords.filter((word) => isWordRemoved(timeline, word)).length
    if (cutWordCount > replacementWords.length / 2) return []
    const sourceRange = { startMs: words[0]?.startMs ?? 0, endMs: words.at(-1)?.endMs ?? 0 }
    const span = findWordSpan(keptWords, mapRangeToEditedTime(timeline, sourceRange))
    return span ? { ...candidate, cutRange: getWordCutRange(keptWords, span) } : []
  })
  return suggestions.sort((first, second) => first.cutRange.startMs - second.cutRange.startMs)
}
