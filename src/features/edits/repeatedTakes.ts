import { findCommonSubsequence } from '@/utils/findCommonSubsequence'
import type { WordSpan } from './wordSelection'

/** An attempt at a passage, and the later attempt that replaces it. */
export interface RepeatedTake {
  span: WordSpan
  replacementSpan: WordSpan
}

const MIN_TAKE_WORD_COUNT = 3
const MAX_RESTART_WORD_COUNT = 20
/** How many lines after an attempt its repetition can start. */
const MAX_LINE_DISTANCE = 3
/** The fraction of an attempt's words that its repetition must hold, in the same order. */
const MIN_SHARED_FRACTION = 0.8

function isRepetition(attempt: string[], candidate: string[]): boolean {
  const minSharedCount = Math.max(MIN_SHARED_FRACTION * attempt.length, MIN_TAKE_WORD_COUNT)
  // Most pairs fail this linear test, which spares them the quadratic one.
  const candidateTokens = new Set(candidate)
  if (attempt.filter((token) => candidateTokens.has(token)).length < minSharedCount) return false
  // The limit keeps a short line from matching words that are scattered over a long one.
  return (
    findCommonSubsequence(attempt, candidate.slice(0, 2 * attempt.length)).length >= minSharedCount
  )
}

/** Finds the words in `line` that are said twice in a row, as in "Fold the dough, fold the dough in". */
function findRestarts(tokens: string[], line: WordSpan): RepeatedTake[] {
  const restarts: RepeatedTake[] = []
  for (let firstIndex = line.firstIndex; firstIndex < line.lastIndex; firstIndex++) {
    const maxCount = Math.min((line.lastIndex + 1 - firstIndex) >> 1, MAX_RESTART_WORD_COUNT)
    for (let count = MIN_TAKE_WORD_COUNT; count <= maxCount; count++) {
      const nextIndex = firstIndex + count
      if (tokens[firstIndex] !== tokens[nextIndex]) continue
      const attempt = tokens.slice(firstIndex, nextIndex)
      if (attempt.some((token, offset) => token !== tokens[nextIndex + offset])) continue
      restarts.push({
        span: { firstIndex, lastIndex: nextIndex - 1 },
        replacementSpan: { firstIndex: nextIndex, lastIndex: nextIndex + count - 1 },
      })
      firstIndex = nextIndex - 1
      break
    }
  }
  return restarts
}

/** Returns every attempt but the last at each passage. `lines` are spans of `tokens`, in order. */
export function findRepeatedTakes(tokens: string[], lines: WordSpan[]): RepeatedTake[] {
  const getTokens = (span: WordSpan): string[] => tokens.slice(span.firstIndex, span.lastIndex + 1)
  return lines.flatMap((span, lineIndex) => {
    const attempt = getTokens(span)
    const replacementSpan = lines
      .slice(lineIndex + 1, lineIndex + 1 + MAX_LINE_DISTANCE)
      .find((candidate) => isRepetition(attempt, getTokens(candidate)))
    return replacementSpan ? { span, replacementSpan } : findRestarts(tokens, span)
  })
}
