import { joinWords } from '@/features/transcripts/words'

/** A match with the words around it. The three parts concatenate to the text to show. */
export interface Snippet {
  before: string
  match: string
  after: string
}

const MIN_LEADING_CONTEXT_LENGTH = 12
const MIN_TRAILING_CONTEXT_LENGTH = 20
const TRAILING_PUNCTUATION_PATTERN = /[\s.,;:!?…。、]+$/

type Word = { text: string }

/** Returns how many of `words`, from the first, reach `minLength` characters. */
function countContextWords(words: Word[], minLength: number): number {
  let length = 0
  const index = words.findIndex((word) => (length += word.text.length) >= minLength)
  return index < 0 ? words.length : index + 1
}

/** The match is `words[firstIndex]` to `words[lastIndex]`. An ellipsis marks omitted words. */
export function buildSnippet(words: Word[], firstIndex: number, lastIndex: number): Snippet {
  const matchEndIndex = lastIndex + 1
  const startIndex =
    firstIndex - countContextWords(words.slice(0, firstIndex).reverse(), MIN_LEADING_CONTEXT_LENGTH)
  const endIndex =
    matchEndIndex + countContextWords(words.slice(matchEndIndex), MIN_TRAILING_CONTEXT_LENGTH)

  const text = joinWords(words.slice(startIndex, endIndex))
  const matchedText = joinWords(words.slice(firstIndex, matchEndIndex))
  const matchOffset = joinWords(words.slice(startIndex, matchEndIndex)).length - matchedText.length
  const match = matchedText.replace(TRAILING_PUNCTUATION_PATTERN, '')
  return {
    before: (startIndex > 0 ? '…' : '') + text.slice(0, matchOffset),
    match,
    after: text.slice(matchOffset + match.length) + (endIndex < words.length ? '…' : ''),
  }
}
