import { SYNTHESIZED_COMMENT } from './audioTags'
import { formatSrt, formatVtt } from './captionFormats'
import { buildCues } from './cues'
import { formatMarkdown, formatPlainText, type TranscriptDocument } from './transcriptText'

export const TEXT_FORMAT_IDS = ['txt', 'markdown', 'srt', 'vtt'] as const
export type TextFormatId = (typeof TEXT_FORMAT_IDS)[number]

interface TextFormat {
  extension: string
  requiresPro: boolean
  formatDocument(document: TranscriptDocument): string
}

export const TEXT_FORMATS: Record<TextFormatId, TextFormat> = {
  txt: {
    extension: 'txt',
    requiresPro: false,
    formatDocument: ({ segments }) => formatPlainText(segments),
  },
  markdown: { extension: 'md', requiresPro: false, formatDocument: formatMarkdown },
  srt: {
    extension: 'srt',
    requiresPro: true,
    formatDocument: ({ segments }) => formatSrt(buildCues(segments)),
  },
  vtt: {
    extension: 'vtt',
    requiresPro: true,
    formatDocument: ({ segments, isSynthesized }) =>
      formatVtt(buildCues(segments), isSynthesized ? SYNTHESIZED_COMMENT : undefined),
  },
}
