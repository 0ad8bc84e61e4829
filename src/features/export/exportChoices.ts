import type { RecordingExportRequest } from './exportRecording'
import type { OutputProfileId } from './outputProfiles'
import { TEXT_FORMAT_IDS, TEXT_FORMATS, type TextFormatId } from './textFormats'

/** What the user has chosen on the Export sheet. Each source keeps its own audio choice. */
export interface ExportChoices {
  source: 'enhanced' | 'original'
  outputProfileId: OutputProfileId
  enhancedFormat: 'm4a' | 'wav' | 'none'
  originalFormat: 'original' | 'none'
  textFormats: TextFormatId[]
}

/**
 * Returns the choices that can be exported now. A locked choice is kept but has no effect, so it
 * applies as soon as the user returns from buying Pro.
 */
export function getAvailableChoices(
  choices: ExportChoices,
  { isPro, hasWords }: { isPro: boolean; hasWords: boolean }
): ExportChoices {
  return {
    ...choices,
    enhancedFormat: choices.enhancedFormat === 'wav' && !isPro ? 'm4a' : choices.enhancedFormat,
    textFormats: TEXT_FORMAT_IDS.filter(
      (id) =>
        hasWords && choices.textFormats.includes(id) && (isPro || !TEXT_FORMATS[id].requiresPro)
    ),
  }
}

export function buildExportRequest(
  recordingId: string,
  { source, outputProfileId, enhancedFormat, originalFormat, textFormats }: ExportChoices
): RecordingExportRequest {
  if (source === 'original') {
    const audioFormat = originalFormat === 'none' ? null : originalFormat
    return { recordingId, source, audioFormat, textFormats }
  }
  const audioFormat = enhancedFormat === 'none' ? null : enhancedFormat
  return { recordingId, source, audioFormat, outputProfileId, textFormats }
}
