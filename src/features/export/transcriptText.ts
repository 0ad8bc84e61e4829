import type { Recording } from '@/features/recordings/recording'
import type { Chapter, TranscriptSegment } from '@/features/transcripts/transcript'
import { i18n } from '@/i18n'
import { formatDate, formatDuration } from '@/i18n/format'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import { collapseWhitespace } from '@/utils/text'

/** A transcript with the details of its recording. All times share one time base. */
export interface TranscriptDocument extends Pick<
  Recording,
  'title' | 'createdAt' | 'durationMs' | 'summary' | 'keywords' | 'isSynthesized'
> {
  segments: TranscriptSegment[]
  chapters: Chapter[]
}

const MIN_PARAGRAPH_PAUSE_MS = 2000

/** One line for each segment, and a blank line at each long pause. */
export function formatPlainText(segments: TranscriptSegment[]): string {
  return segments
    .map((segment, index) => {
      const pauseMs = (segments[index + 1]?.startMs ?? 0) - segment.endMs
      return segment.text + (pauseMs >= MIN_PARAGRAPH_PAUSE_MS ? '\n\n' : '\n')
    })
    .join('')
}

/** Escapes inline markup anywhere, and the list markers that only the start of a line can hold. */
function escapeMarkdown(text: string): string {
  return collapseWhitespace(text)
    .replace(/[\\`*_[\]<>&#|~$]/g, '\\$&')
    .replace(/^[-+]/, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2')
}

function formatTimedText(timeMs: number, text: string): string {
  return `**${formatDuration(timeMs)}** ${escapeMarkdown(text)}`
}

function buildSection(heading: string, blocks: string[]): string[] {
  const filledBlocks = blocks.filter(Boolean)
  return filledBlocks.length > 0 ? [`## ${heading}`, ...filledBlocks] : []
}

function buildTranscriptBlocks({ segments, chapters }: TranscriptDocument): string[] {
  let previousChapter: Chapter | undefined
  return segments.flatMap(({ startMs, text }) => {
    const chapter = chapters[findLastIndexAtOrBefore(chapters, startMs, (item) => item.startMs)]
    const headings =
      chapter && chapter !== previousChapter ? [`### ${escapeMarkdown(chapter.title)}`] : []
    previousChapter = chapter
    return [...headings, formatTimedText(startMs, text)]
  })
}

export function formatMarkdown(document: TranscriptDocument): string {
  const details = [formatDate(document.createdAt), formatDuration(document.durationMs)]
  if (document.isSynthesized) details.push(i18n.t('export:markdown.synthesized'))
  const chapterList = document.chapters
    .map((chapter) => `- ${formatTimedText(chapter.startMs, chapter.title)}`)
    .join('\n')

  const blocks = [
    `# ${escapeMarkdown(document.title)}`,
    details.join(' • '),
    ...buildSection(i18n.t('export:markdown.summary'), [escapeMarkdown(document.summary ?? '')]),
    ...buildSection(i18n.t('export:markdown.keywords'), [
      escapeMarkdown(document.keywords.join(', ')),
    ]),
    ...buildSection(i18n.t('export:markdown.chapters'), [chapterList]),
    ...buildSection(i18n.t('export:markdown.transcript'), buildTranscriptBlocks(document)),
  ]
  return `${blocks.join('\n\n')}\n`
}
