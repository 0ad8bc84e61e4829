import { interpolateWords, type TranscriptWord } from './words'

interface Match {
  textIndex: number
  timedIndex: number
}

function buildComparisonKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')
}

/** Returns the longest common subsequence of the two lists. */
function findMatches(textKeys: string[], timedKeys: string[]): Match[] {
  if (textKeys.join(' ') === timedKeys.join(' ')) {
    return textKeys.map((_, index) => ({ textIndex: index, timedIndex: index }))
  }
  const columnCount = timedKeys.length + 1
  const lengths = new Uint16Array((textKeys.length + 1) * columnCount)
  const getLength = (row: number, column: number): number =>
    lengths[row * columnCount + column] ?? 0
  for (let row = textKeys.length - 1; row >= 0; row--) {
    for (let column = timedKeys.length - 1; column >= 0; column--) {
      lengths[row * columnCount + column] =
        textKeys[row] === timedKeys[column]
          ? getLength(row + 1, column + 1) + 1
          : Math.max(getLength(row + 1, column), getLength(row, column + 1))
    }
  }

  const matches: Match[] = []
  let textIndex = 0
  let timedIndex = 0
  while (textIndex < textKeys.length && timedIndex < timedKeys.length) {
    if (textKeys[textIndex] === timedKeys[timedIndex]) {
      matches.push({ textIndex: textIndex++, timedIndex: timedIndex++ })
    } else if (getLength(textIndex + 1, timedIndex) >= getLength(textIndex, timedIndex + 1)) {
      textIndex++
    } else {
      timedIndex++
    }
  }
  return matches
}

/**
 * Gives each of `texts` a time from `timedWords`, which must not be empty. An unchanged word keeps
 * its time, a replacement takes the time of what it replaces, and an inserted word shares the time
 * of its neighbour. The cost grows with the product of the lengths, so pass one phrase at a time.
 */
export function alignWords(texts: string[], timedWords: TranscriptWord[]): TranscriptWord[] {
  const matches = findMatches(
    texts.map(buildComparisonKey),
    timedWords.map((word) => buildComparisonKey(word.text))
  )
  const words: TranscriptWord[] = []
  let timedIndex = 0

  /** Times the texts before `end.textIndex` with the timed words before `end.timedIndex`. */
  function appendWords(end: Match): void {
    const sourceWords = timedWords.slice(timedIndex, end.timedIndex)
    timedIndex = end.timedIndex
    if (words.length === end.textIndex) return
    const firstWord = sourceWords[0] ?? words.pop()
    // Words inserted at the very start are left for the next call, with the first timed word.
    if (!firstWord) return
    const range = { startMs: firstWord.startMs, endMs: (sourceWords.at(-1) ?? firstWord).endMs }
    words.push(...interpolateWords(texts.slice(words.length, end.textIndex), range))
  }

  for (const match of matches) {
    appendWords(match)
    appendWords({ textIndex: match.textIndex + 1, timedIndex: match.timedIndex + 1 })
  }
  appendWords({ textIndex: texts.length, timedIndex: timedWords.length })
  return words
}
