import type { TimeRange } from '@/features/timeline/timeRange'
import { collapseWhitespace } from '@/utils/text'

export interface TranscriptWord extends TimeRange {
  /** Includes its punctuation. In a script without spaces, a word is one character. */
  text: string
}

/** Thai and Lao, Myanmar, Khmer, CJK punctuation and kana, Han, and full-width forms. */
const UNSPACED_RANGES =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3001-\\u30ff\\u3400-\\u9fff\\uff00-\\uffef\\u{20000}-\\u{3ffff}'
const UNSPACED_PATTERN = new RegExp(`[${UNSPACED_RANGES}]`, 'u')
const PIECE_PATTERN = new RegExp(`[${UNSPACED_RANGES}]|[^ ${UNSPACED_RANGES}]+`, 'gu')
const OPENING_PUNCTUATION_PATTERN = /^[([«“‘¿¡「『（]+$/

/** False for punctuation and symbols alone. */
export function hasSpokenText(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text)
}

/** Returns the text that stands between two consecutive words: a space, or nothing. */
export function getWordSeparator(previousText: string, nextText: string): string {
  return UNSPACED_PATTERN.test(previousText) || UNSPACED_PATTERN.test(nextText) ? '' : ' '
}

/** The inverse of `splitWords`. */
export function joinWords(words: readonly { text: string }[]): string {
  let text = ''
  words.forEach((word, index) => {
    const previousWord = words[index - 1]
    text += (previousWord ? getWordSeparator(previousWord.text, word.text) : '') + word.text
  })
  return text.trim()
}

function findWordOffsets(text: string): number[] {
  const offsets = [0]
  let hasLetter = false
  for (const { 0: piece, index } of text.matchAll(PIECE_PATTERN)) {
    const isSpoken = hasSpokenText(piece)
    if (hasLetter && (isSpoken || OPENING_PUNCTUATION_PATTERN.test(piece))) {
      offsets.push(index)
      hasLetter = false
    }
    hasLetter ||= isSpoken
  }
  return offsets
}

/**
 * Splits `rawText` into words, each with its punctuation. A word ends in a space only where
 * `getWordSeparator` would not restore that space.
 */
export function splitWords(rawText: string): string[] {
  const text = collapseWhitespace(rawText)
  if (!text) return []
  const words = findWordOffsets(text).map((offset, index, offsets) =>
    text.slice(offset, offsets[index + 1])
  )
  return words.map((word, index) =>
    getWordSeparator(word, words[index + 1] ?? '') ? word.trimEnd() : word
  )
}

/** Divides `range` among `texts` in proportion to their lengths. */
export function interpolateWords(texts: string[], range: TimeRange): TranscriptWord[] {
  const totalLength = texts.reduce((sum, text) => sum + text.length, 0)
  const msPerCharacter = (range.endMs - range.startMs) / totalLength
  let offset = 0
  return texts.map((text) => {
    const startMs = Math.round(range.startMs + offset * msPerCharacter)
    offset += text.length
    return { text, startMs, endMs: Math.round(range.startMs + offset * msPerCharacter) }
  })
}
