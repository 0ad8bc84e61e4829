import type { TimeRange } from '@/features/timeline/timeRange'

interface Line extends TimeRange {
  text: string
}

export interface Section {
  startMs: number
  text: string
}

/** Leaves about half of the model's 4,096 tokens for the instructions and the reply. */
export const MAX_INPUT_TOKEN_COUNT = 2000
/** The section count is the square root of the token count over this: 3 for 2 minutes, 16 for an hour. */
const SECTION_SCALE_TOKEN_COUNT = 65
/** How far a section may differ from its target size, to end at a longer pause. */
const SIZE_TOLERANCE = 0.25

/** An upper estimate: three ASCII characters, or one other character, for each token. */
export function estimateTokenCount(text: string): number {
  const otherCount = text.replace(/[ -~]+/g, '').length
  return Math.ceil((text.length + 1 - otherCount) / 3) + otherCount
}

/** Returns the index after the longest pause that leaves the section near `targetTokenCount`. */
function findSectionEndIndex(lines: Line[], startIndex: number, targetTokenCount: number): number {
  let best: { endIndex: number; pauseMs: number } | null = null
  let tokenCount = 0
  for (let index = startIndex; index < lines.length; index++) {
    const line = lines[index] as Line
    tokenCount += estimateTokenCount(line.text)
    if (index > startIndex && tokenCount > targetTokenCount * (1 + SIZE_TOLERANCE)) {
      return best?.endIndex ?? index
    }
    const pauseMs = (lines[index + 1]?.startMs ?? Infinity) - line.endMs
    const isLongEnough = tokenCount >= targetTokenCount * (1 - SIZE_TOLERANCE)
    if (isLongEnough && pauseMs >= (best?.pauseMs ?? 0)) best = { endIndex: index + 1, pauseMs }
  }
  return lines.length
}

/** Divides a transcript at its pauses into sections that fit the model. Each is one chapter. */
export function splitIntoSections(lines: Line[]): Section[] {
  let remainingTokenCount = lines.reduce((sum, line) => sum + estimateTokenCount(line.text), 0)
  const sectionCount = Math.round(Math.sqrt(remainingTokenCount / SECTION_SCALE_TOKEN_COUNT))
  const sections: Section[] = []
  let startIndex = 0
  while (startIndex < lines.length) {
    const targetTokenCount = Math.min(
      remainingTokenCount / Math.max(1, sectionCount - sections.length),
      MAX_INPUT_TOKEN_COUNT / (1 + SIZE_TOLERANCE)
    )
    const endIndex = findSectionEndIndex(lines, startIndex, targetTokenCount)
    const texts = lines.slice(startIndex, endIndex).map((line) => line.text)
    sections.push({ startMs: lines[startIndex]?.startMs ?? 0, text: texts.join(' ') })
    remainingTokenCount -= texts.reduce((sum, text) => sum + estimateTokenCount(text), 0)
    startIndex = endIndex
  }
  return sections
}

/** Joins consecutive `texts` into as few model inputs as fit. */
export function packTexts(texts: string[]): string[] {
  const inputs: string[] = []
  let tokenCount = Infinity
  for (const text of texts) {
    const addedTokenCount = estimateTokenCount(text)
    const fits = tokenCount + addedTokenCount <= MAX_INPUT_TOKEN_COUNT
    inputs.push(fits ? `${inputs.pop()} ${text}` : text)
    tokenCount = (fits ? tokenCount : 0) + addedTokenCount
  }
  return inputs
}
