import { getMidpointMs, type TimeRange } from '@/features/timeline/timeRange'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'

// `words` are the words that the edits keep, in order and in edited time.

/** Both indexes are inclusive. */
export interface WordSpan {
  firstIndex: number
  lastIndex: number
}

/** Covers the error in a recogniser's word times. */
const WORD_MARGIN_MS = 40
/** A longer gap can hold sound that was not transcribed, so the rest of it stays. */
const MAX_REMOVED_GAP_MS = 1000

/** Returns the words whose midpoints lie in `range`, or null when there are none. */
export function findWordSpan(words: TimeRange[], range: TimeRange): WordSpan | null {
  // Word times are whole milliseconds, so the offset only makes the two bounds exclusive.
  const firstIndex = findLastIndexAtOrBefore(words, range.startMs - 0.1, getMidpointMs) + 1
  const lastIndex = findLastIndexAtOrBefore(words, range.endMs - 0.1, getMidpointMs)
  return firstIndex <= lastIndex ? { firstIndex, lastIndex } : null
}

/**
 * Returns the range that removes `span`. It includes the shorter of the two gaps beside the words,
 * so that one natural pause remains.
 */
export function getWordCutRange(words: TimeRange[], span: WordSpan): TimeRange {
  const startMs = words[span.firstIndex]?.startMs ?? 0
  const endMs = words[span.lastIndex]?.endMs ?? 0
  const gapBeforeMs = Math.max(startMs - (words[span.firstIndex - 1]?.endMs ?? -Infinity), 0)
  const gapAfterMs = Math.max((words[span.lastIndex + 1]?.startMs ?? Infinity) - endMs, 0)
  const getMarginMs = (gapMs: number): number => Math.min(gapMs / 2, WORD_MARGIN_MS)
  const getRemovedMs = (gapMs: number): number =>
    Math.min(gapMs - getMarginMs(gapMs), MAX_REMOVED_GAP_MS)

  const [beforeMs, afterMs] =
    gapBeforeMs < gapAfterMs
      ? [getRemovedMs(gapBeforeMs), getMarginMs(gapAfterMs)]
      : [getMarginMs(gapBeforeMs), getRemovedMs(gapAfterMs)]
  return { startMs: Math.max(startMs - beforeMs, 0), endMs: endMs + afterMs }
}

/**
 * Returns the selection after a tap on `tappedSpan`, which is one word or one line. A tap outside
 * `span` extends it, a tap on one of its ends drops that end, and a tap inside ends it there.
 */
export function toggleWords(span: WordSpan | null, tappedSpan: WordSpan): WordSpan | null {
  if (!span) return tappedSpan
  const firstIndex = Math.min(span.firstIndex, tappedSpan.firstIndex)
  const lastIndex = Math.max(span.lastIndex, tappedSpan.lastIndex)
  if (firstIndex < span.firstIndex || lastIndex > span.lastIndex) return { firstIndex, lastIndex }

  const isAtStart = tappedSpan.firstIndex === firstIndex
  const isAtEnd = tappedSpan.lastIndex === lastIndex
  if (isAtStart && isAtEnd) return null
  if (isAtStart) return { firstIndex: tappedSpan.lastIndex + 1, lastIndex }
  return { firstIndex, lastIndex: isAtEnd ? tappedSpan.firstIndex - 1 : tappedSpan.lastIndex }
}
