import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { runFfmpeg } from '@dev/engine/ffmpeg'
import { buildTestSegment } from '@dev/samples/sampleRecording'
import sampleSegments from '@dev/samples/speechTranscript.json'
import { createTestDirectory } from '@dev/testing/createTestApp'
import { formatSrt, formatVtt } from './captionFormats'
import { buildCues, type Cue } from './cues'

const MARKUP_LINES = [
  'a --> b',
  '00:00:01,000 --> 00:00:02,000',
  '<b>bold</b> and <font color="red">red',
  'salt & pepper &amp; &lt; oil',
  '# 1 C:\\New',
  '42',
  'NOTE this',
  'WEBVTT',
  'Café 🍞 日本語',
]

/** Decodes with FFmpeg to plain text, which drops whatever it takes for markup. */
async function parseWithFfmpeg(content: string, extension: string): Promise<Cue[]> {
  const path = join(createTestDirectory(), `captions.${extension}`)
  writeFileSync(path, content)
  const { stdout } = await runFfmpeg(['-i', path, '-c:s', 'text', '-f', 'srt', '-'])
  const parseTimeMs = (time: string) => Date.parse(`1970-01-01T${time.replace(',', '.')}Z`)
  const visibleText = stdout
    .toString()
    .replace(/[\r\u2060]/g, '')
    .trim()
  return visibleText.split('\n\n').map((block) => {
    const [, timing, ...lines] = block.split('\n')
    const [startMs, endMs] = timing!.split(' --> ').map(parseTimeMs)
    return { startMs: startMs!, endMs: endMs!, lines }
  })
}

describe.each([
  ['srt', formatSrt],
  ['vtt', (cues: Cue[]) => formatVtt(cues, 'A note')],
])('%s', (extension, formatCues) => {
  it('is parsed by FFmpeg to the same cues', async () => {
    const cues = buildCues([
      ...sampleSegments,
      buildTestSegment('Hours later.', 7_384_056, 7_385_999),
    ])

    expect(await parseWithFfmpeg(formatCues(cues), extension)).toEqual(cues)
  })

  it('keeps markup as text', async () => {
    const cues = MARKUP_LINES.map((line, index) => ({
      startMs: index * 1000,
      endMs: index * 1000 + 900,
      lines: [line],
    }))

    expect(await parseWithFfmpeg(formatCues(cues), extension)).toEqual(cues)
  })
})

it('keeps the style codes of SRT as text', async () => {
  const cues = [{ startMs: 0, endMs: 900, lines: ['{\\an8} and {y:i}'] }]

  expect(await parseWithFfmpeg(formatSrt(cues), 'srt')).toEqual(cues)
})
