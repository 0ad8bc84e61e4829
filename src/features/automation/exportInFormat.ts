import { requirePro } from '@/features/billing/entitlement'
import { UserFacingError } from '@/features/errors/userFacingError'
import { buildFileName } from '@/features/export/fileNames'
import { OUTPUT_PROFILES } from '@/features/export/outputProfiles'
import { writeEnhancedFile } from '@/features/export/writeEnhancedFile'
import { createTemporaryDirectory } from '@/features/files/temporaryFiles'
import { readRecording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { SharedFile } from '@/services/userInterface'

const EXPORT_FORMATS = ['m4a', 'wav'] as const

type ExportFormat = (typeof EXPORT_FORMATS)[number]

export function parseExportFormat(requestedFormat = 'm4a'): ExportFormat {
  const format = EXPORT_FORMATS.find((name) => name === requestedFormat.toLowerCase())
  if (format) return format
  throw new UserFacingError(
    `format (${requestedFormat}) is unknown`,
    i18n.t('automation:errors.unknownFormat', { formats: EXPORT_FORMATS.join(', ') })
  )
}

/** Writes one file, in the output profile that was last used. */
export async function exportInFormat(
  core: AppCore,
  recordingId: string,
  format: ExportFormat
): Promise<SharedFile> {
  if (format === 'wav') await requirePro(core.database, 'WAV export')
  const { title } = await readRecording(core.database, recordingId)
  const outputProfile = OUTPUT_PROFILES[core.settings.state.getState().outputProfileId]
  const path = `${await createTemporaryDirectory(core.fileSystem)}/${buildFileName(title, format)}`
  await core.backgroundWork.runInBackground('processing', (onProgress) =>
    writeEnhancedFile(
      core,
      { recordingId, format, outputProfile, outputPath: path },
      { onProgress }
    )
  )
  return { path, mimeType: format === 'wav' ? 'audio/wav' : 'audio/mp4' }
}
