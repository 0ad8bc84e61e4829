import { UserFacingError } from '@/features/errors/userFacingError'
import { exportRecording, type RecordingExportRequest } from '@/features/export/exportRecording'
import { TEXT_FORMAT_IDS } from '@/features/export/textFormats'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { SharedFile } from '@/services/userInterface'

/** `ExportFormat` in ExportIntent.swift has the same values. */
const EXPORT_FORMATS = ['m4a', 'wav', 'original', ...TEXT_FORMAT_IDS] as const

type ExportFormat = (typeof EXPORT_FORMATS)[number]

export function parseExportFormat(requestedFormat = 'm4a'): ExportFormat {
  const format = EXPORT_FORMATS.find((name) => name === requestedFormat.toLowerCase())
  if (format) return format
  throw new UserFacingError(
    `format (${requestedFormat}) is unknown`,
    i18n.t('automation:errors.unknownFormat', { formats: EXPORT_FORMATS.join(', ') })
  )
}

function buildExportRequest(recordingId: string, format: ExportFormat): RecordingExportRequest {
  switch (format) {
    case 'original':
      return { recordingId, source: 'original', audioFormat: format, textFormats: [] }
    case 'm4a':
    case 'wav':
      return { recordingId, source: 'enhanced', audioFormat: format, textFormats: [] }
    default:
      return { recordingId, source: 'enhanced', audioFormat: null, textFormats: [format] }
  }
}

/** Writes one file, in the output profile that was last used. `exportRecording` checks the tier. */
export async function exportInFormat(
  core: AppCore,
  recordingId: string,
  format: ExportFormat
): Promise<SharedFile> {
  const { files } = await exportRecording(core, buildExportRequest(recordingId, format))
  const [file] = files
  if (!file) throw new Error(`The export in format (${format}) wrote no file`)
  return file
}
