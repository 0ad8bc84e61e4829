import type { TranscriptWord } from './words'

const SENTENCE_END_PATTERN = /[.?!…。？！؟।][\s"'”’»)」』]*$/
const CLAUSE_END_PATTERN = /[,;:、，،]\s*$/
const ABBREVIATION_PATTERN = /^(Mr|Mrs|Ms|Dr|Prof|St|Mme|[A-HJ-Z])\.$/
const LOWER_CASE_START_PATTERN = /^\p{Ll}/u

/** These three bound a sentence that the recogniser did not punctuate. */
const MIN_BREAKING_PAUSE_MS = 1500
const CLAUSE_BREAK_LENGTH = 140
const MAX_SENTENCE_LENGTH = 240

function isSentenceBoundary(word: TranscriptWord, next: TranscriptWord, length: number): boolean {
  if (next.startMs - word.endMs >= MIN_BREAKING_PAUSE_MS) return true
  if (length + next.text.length > MAX_SENTENCE_LENGTH) return true
  if (length >= CLAUSE_BREAK_LENGTH && CLAUSE_END_PATTERN.test(word.text)) return true
  return (
    SENTENCE_END_PATTERN.test(word.text) &&
    !ABBREVIATION_PATTERN.test(word.text) &&
    !LOWER_CASE_START_PATTERN.test(next.text)
  )
}

export function groupIntoSentences(words: TranscriptWord[]): TranscriptWord[][] {
  const sentences: TranscriptWord[][] = []
  let startIndex = 0
  let length = 0
  words.forEach((word, index) => {
    const nextWord = words[index + 1]
    length += word.text.length + 1
    if (nextWord && !isSentenceBoundary(word, nextWord, length)) return
    sentences.push(words.slice(startIndex, index + 1))
    startIndex = index + 1
    length = 0
  })
  return sentences
}
