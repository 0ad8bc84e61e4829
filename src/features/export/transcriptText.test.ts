import { describe, expect, it } from 'vitest'
import { buildTestSegment } from '@dev/samples/sampleRecording'
import { formatMarkdown, formatPlainText, type TranscriptDocument } from './transcriptText'

const DOCUMENT: TranscriptDocument = {
  title: 'Bread',
  createdAt: new Date(2026, 2, 4).getTime(),
  durationMs: 75_000,
  summary: null,
  keywords: [],
  isSynthesized: false,
  chapters: [],
  segments: [
    buildTestSegment('Mix', 0, 1000),
    buildTestSegment('Fold', 1500, 2000),
    buildTestSegment('Bake', 65_000, 66_000),
  ],
}

describe('formatPlainText', () => {
  it('writes a line for each segment, and a paragraph after a long pause', () => {
    expect(formatPlainText(DOCUMENT.segments)).toBe('Mix\nFold\n\nBake\n')
  })
})

describe('formatMarkdown', () => {
  it('includes the summary and the chapters', () => {
    const chapters = [
      { startMs: 0, title: 'Dough' },
      { startMs: 60_000, title: 'Oven' },
    ]

    expect(
      formatMarkdown({ ...DOCUMENT, summary: 'A recipe', chapters })
        .trim()
        .split('\n\n')
    ).toEqual([
      '# Bread',
      'Mar 4, 2026 • 1:15',
      '## Summary',
      'A recipe',
      '## Chapters',
      '- **0:00** Dough\n- **1:00** Oven',
      '## Transcript',
      '### Dough',
      '**0:00** Mix',
      '**0:01** Fold',
      '### Oven',
      '**1:05** Bake',
    ])
  })

  it('escapes markup in the transcript', () => {
    const segments = [buildTestSegment('# a --> <b>b</b> & *c* [d](e)', 0, 1000)]

    expect(formatMarkdown({ ...DOCUMENT, segments })).toContain(
      String.raw`\# a --\> \<b\>b\</b\> \& \*c\* \[d\](e)`
    )
  })

  it('keeps a summary that starts like a list as text', () => {
    expect(formatMarkdown({ ...DOCUMENT, summary: '1. Mix\n\n# Bake' })).toContain(
      '\n1\\. Mix \\# Bake\n'
    )
  })
})
