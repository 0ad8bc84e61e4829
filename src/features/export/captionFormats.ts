import type { Cue } from './cues'

const WORD_JOINER = '\u2060'

/** Players that convert captions to ASS read a backslash and N as a line break. */
const VTT_ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\\': `\\${WORD_JOINER}`,
}

function padNumber(value: number, digitCount: number): string {
  return String(Math.floor(value)).padStart(digitCount, '0')
}

function formatTimestamp(timeMs: number, decimalSeparator: string): string {
  const clockParts = [timeMs / 3_600_000, (timeMs / 60_000) % 60, (timeMs / 1000) % 60]
  const clock = clockParts.map((part) => padNumber(part, 2)).join(':')
  return clock + decimalSeparator + padNumber(timeMs % 1000, 3)
}

function formatTiming({ startMs, endMs }: Cue, decimalSeparator: string): string {
  return [startMs, endMs].map((timeMs) => formatTimestamp(timeMs, decimalSeparator)).join(' --> ')
}

/**
 * SRT has no escapes, yet players interpret HTML tags and entities, ASS codes and timing arrows in
 * its text. An invisible character inside each of them leaves it as text.
 */
function escapeSrtText(text: string): string {
  return text.replace(/[<{\\]|&(?=#?\w+;)|--(?=>)/g, `$&${WORD_JOINER}`)
}

function escapeVttText(text: string): string {
  return text.replace(/[&<>\\]/g, (character) => VTT_ESCAPES[character] ?? character)
}

export function formatSrt(cues: Cue[]): string {
  return cues
    .map((cue, index) => [index + 1, formatTiming(cue, ','), ...cue.lines.map(escapeSrtText)])
    .map((lines) => `${lines.join('\n')}\n\n`)
    .join('')
}

/** `note` becomes a comment, and must not contain an arrow or a blank line. */
export function formatVtt(cues: Cue[], note?: string): string {
  const cueBlocks = cues.map((cue) =>
    [formatTiming(cue, '.'), ...cue.lines.map(escapeVttText)].join('\n')
  )
  return `${['WEBVTT', ...(note ? [`NOTE ${note}`] : []), ...cueBlocks].join('\n\n')}\n`
}
