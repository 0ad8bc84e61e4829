import { findCommonSubsequence } from '@/utils/findCommonSubsequence'
import { interpolateWords, type TranscriptWord } from './words'

function buildComparisonKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')
}

/**
 * Gives each of `texts` a time from `timedWords`, which must not be empty. An unchanged word keeps
 * its time, a replacement takes the time of what it replaces, and an inserted word shares the time
 * of its neighbour. The cost grows with the product of the lengths, so pass one phrase at a time.
 */
export function alignWords(texts: string[], timedWords: TranscriptWord[]): TranscriptWord[] {
  const matches = findCommonSubsequence(
    texts.map(buildComparisonKey),
    timedWords.map((word) => buildComparisonKey(word.text))
  )
  const words: TranscriptWord[] = []
  let timedIndex = 0

  /** Times the texts before `textEndIndex` with the timed words before `timedEndIndex`. */
  function appendWords(textEndIndex: number, timedEndIndex: number): void {
    const sourceWords = timedWords.slice(timedIndex, timedEndIndex)
    timedIndex = timedEndIndex
    if (words.length === textEndIndex) return
    const firstWord = sourceWords[0] ?? words.pop()
    // Words inserted at the very start are left for the next call, with the first timed word.
    if (!firstWord) return
    const range = { startMs: firstWord.startMs, endMs: (sourceWords.at(-1) ?? firstWord).endMs }
    words.push(...interpolateWords(texts.slice(words.length, textEndIndex), range))
  }

  for (const { firstIndex, secondIndex } of matches) {
    appendWords(firstIndex, secondIndex)
    appendWords(firstIndex + 1, secondIndex + 1)
  }
  appendWords(texts.length, timedWords.length)
  return words
}
