import type { TimeRange } from '@/features/timeline/timeRange'
import type { RecognizedPhrase, RecognizedToken } from '@/services/speech'
import { clamp } from '@/utils/clamp'
import { alignWords } from './alignWords'
import type { RecognitionChunk } from './recognitionChunks'
import { groupIntoSentences } from './sentences'
import { buildSegment, type TranscriptSegment } from './transcript'
import { hasSpokenText, interpolateWords, splitWords, type TranscriptWord } from './words'

/** A generous estimate of how long a word lasts, for a recogniser that reports no end times. */
function estimateEndMs({ text, startMs }: RecognizedToken): number {
  return startMs + 250 + 70 * text.length
}

/** An Android recogniser that ignores the request for word timing gives every token the time 0. */
function hasIdenticalTimes(tokens: RecognizedToken[]): boolean {
  return tokens.length > 1 && tokens[0]?.startMs === tokens.at(-1)?.startMs
}

function buildPhraseWords(phrase: RecognizedPhrase, estimatedRange: TimeRange): TranscriptWord[] {
  const timedWords = phrase.tokens.flatMap((token, index) => {
    const nextStartMs = phrase.tokens[index + 1]?.startMs ?? Infinity
    const endMs = Math.min(token.endMs ?? estimateEndMs(token), nextStartMs)
    return interpolateWords(splitWords(token.text), { startMs: token.startMs, endMs })
  })
  const texts = splitWords(phrase.text)
  return timedWords.length > 0 && !hasIdenticalTimes(phrase.tokens)
    ? alignWords(texts, timedWords)
    : interpolateWords(texts, estimatedRange)
}

/** Returns 1 when the recogniser reports no confidence. Android uses −1 for that. */
function computeConfidence(phrase: RecognizedPhrase): number {
  const values = [phrase, ...phrase.tokens].flatMap(({ confidence = -1 }) =>
    confidence >= 0 ? [confidence] : []
  )
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : 1
}

/** Returns one segment for each sentence, with ordered word times that lie inside `chunk`. */
export function buildRecognizedSegments(
  recognizedPhrases: RecognizedPhrase[],
  chunk: RecognitionChunk
): TranscriptSegment[] {
  const phrases = recognizedPhrases.filter((phrase) => hasSpokenText(phrase.text))
  const estimatedRanges = interpolateWords(
    phrases.map((phrase) => phrase.text),
    chunk.speechRange
  )
  let previousEndMs = chunk.startMs
  return phrases.flatMap((phrase, index) => {
    const words = buildPhraseWords(phrase, estimatedRanges[index] ?? chunk).map((word) => {
      const startMs = clamp(word.startMs, previousEndMs, chunk.endMs)
      previousEndMs = clamp(word.endMs, startMs, chunk.endMs)
      return { text: word.text, startMs, endMs: previousEndMs }
    })
    const confidence = computeConfidence(phrase)
    return groupIntoSentences(words).map((sentence) => buildSegment(sentence, confidence))
  })
}
