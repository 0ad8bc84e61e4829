import type { TimeRange } from '@/features/timeline/timeRange'
import type { TranscriptSegment } from '@/features/transcripts/transcript'
import {
  getWordSeparator,
  interpolateWords,
  joinWords,
  type TranscriptWord,
} from '@/features/transcripts/words'
import { countCharacters } from '@/utils/text'

export const MAX_LINE_LENGTH = 42
const MAX_LINE_COUNT = 2

/** A cue ends before a longer pause, so that it does not show words that are not yet spoken. */
const MAX_PAUSE_MS = 1500
const LINE_CHUNK_PATTERN = new RegExp(`.{1,${MAX_LINE_LENGTH}}`, 'gsu')

export interface Cue extends TimeRange {
  lines: string[]
}

type Line = TranscriptWord[]

function splitOverlongWord(word: TranscriptWord): TranscriptWord[] {
  if (word.text.length <= MAX_LINE_LENGTH) return [word]
  return interpolateWords(word.text.match(LINE_CHUNK_PATTERN) ?? [], word)
}

function splitAtPauses(words: TranscriptWord[]): TranscriptWord[][] {
  const phrases: TranscriptWord[][] = []
  for (const word of words) {
    const phrase = phrases.at(-1)
    const previousWord = phrase?.at(-1)
    if (previousWord && word.startMs - previousWord.endMs <= MAX_PAUSE_MS) phrase?.push(word)
    else phrases.push([word])
  }
  return phrases
}

function wrapWords(words: TranscriptWord[], maxLength: number): Line[] {
  const lines: Line[] = []
  let length = 0
  for (const word of words) {
    const line = lines.at(-1)
    const wordLength = countCharacters(word.text)
    length += getWordSeparator(line?.at(-1)?.text ?? '', word.text).length + wordLength
    if (line && length <= maxLength) {
      line.push(word)
    } else {
      lines.push([word])
      length = wordLength
    }
  }
  return lines
}

/** Uses the fewest cues, with lines of similar length, so that no word is left on its own. */
function wrapEvenly(words: TranscriptWord[]): Line[] {
  const fullLines = wrapWords(words, MAX_LINE_LENGTH)
  if (fullLines.length === 1) return fullLines
  const lineCount = MAX_LINE_COUNT * Math.ceil(fullLines.length / MAX_LINE_COUNT)
  const meanLength = Math.floor(countCharacters(joinWords(words)) / lineCount)
  for (let maxLength = meanLength; maxLength < MAX_LINE_LENGTH; maxLength++) {
    const lines = wrapWords(words, maxLength)
    if (lines.length <= lineCount) return lines
  }
  return fullLines
}

/** Returns ordered cues that never overlap. They are in the same time base as `segments`. */
export function buildCues(segments: TranscriptSegment[]): Cue[] {
  const cues: Cue[] = []
  const phrases = segments.flatMap(({ words }) => splitAtPauses(words.flatMap(splitOverlongWord)))
  for (const lines of phrases.map(wrapEvenly)) {
    for (let index = 0; index < lines.length; index += MAX_LINE_COUNT) {
      const cueLines = lines.slice(index, index + MAX_LINE_COUNT)
      const words = cueLines.flat()
      const startMs = Math.max(Math.round(words[0]?.startMs ?? 0), cues.at(-1)?.endMs ?? 0)
      const endMs = Math.max(Math.round(words.at(-1)?.endMs ?? 0), startMs + 1)
      cues.push({ startMs, endMs, lines: cueLines.map(joinWords) })
    }
  }
  return cues
}
