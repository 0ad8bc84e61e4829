import { queryNumber } from '@/database/rows'
import { UserFacingError } from '@/features/errors/userFacingError'
import { buildCancelStatement, buildEnqueueStatement } from '@/features/jobs/job'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { Database } from '@/services/database'
import type { TranscriptionLanguage } from '@/services/speech'
import { throwIfAborted, type TaskOptions } from '@/services/task'
import { buildSetFailureStatement, type TranscriptionFailure } from './transcriptionStatus'

async function confirmLossOfCorrections(core: AppCore, recordingId: string): Promise<boolean> {
  const sql = 'SELECT has_corrections FROM transcripts WHERE recording_id = ?'
  if (!(await queryNumber(core.database, sql, [recordingId]))) return true
  return core.alerts.requestConfirmation({
    title: i18n.t('transcripts:replace.title'),
    message: i18n.t('transcripts:replace.message'),
    confirmLabel: i18n.t('transcripts:replace.confirm'),
    cancelLabel: i18n.t('common:cancel'),
    isDestructive: true,
  })
}

/**
 * Queues a transcription, unless the user declines to lose their corrections. Without
 * `languageTag`, the recording keeps its language.
 */
export async function requestTranscription(
  core: AppCore,
  recordingId: string,
  languageTag?: string
): Promise<void> {
  if (!(await confirmLossOfCorrections(core, recordingId))) return
  await core.database.executeBatch([
    buildSetFailureStatement(recordingId, null),
    {
      sql: `UPDATE transcription_requests SET language_tag = coalesce(?, language_tag)
            WHERE recording_id = ?`,
      parameters: [languageTag ?? null, recordingId],
    },
    buildEnqueueStatement('transcribe', recordingId),
  ])
}

/** Stops a transcription, or forgets its failure. Any earlier transcript stays. */
export function cancelTranscription(database: Database, recordingId: string): Promise<void> {
  return database.executeBatch([
    buildCancelStatement('transcribe', recordingId),
    { sql: 'DELETE FROM transcription_requests WHERE recording_id = ?', parameters: [recordingId] },
  ])
}

/** Queues each recording that has no transcript because of `failure`. */
export function retryMissingTranscripts(
  database: Database,
  failure: TranscriptionFailure
): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT OR IGNORE INTO jobs (kind, recording_id)
            SELECT 'transcribe', recording_id FROM transcription_requests
            WHERE failure = ? AND recording_id NOT IN (SELECT recording_id FROM transcripts)`,
      parameters: [failure],
    },
  ])
}

/** Call it only on the user's request: this is the one network use of transcription. */
export async function downloadLanguage(
  core: AppCore,
  { languageTag, name }: TranscriptionLanguage,
  options: TaskOptions = {}
): Promise<void> {
  if (!(await core.networkStatus.isOnline())) {
    throw new UserFacingError(
      `languageTag (${languageTag}) cannot be downloaded offline`,
      i18n.t('transcripts:download.offline', { language: name })
    )
  }
  await core.transcriber.downloadLanguage(languageTag, options)
  throwIfAborted(options.signal)
  const languages = await core.transcriber.listLanguages()
  if (!languages.some((other) => other.languageTag === languageTag && other.isInstalled)) {
    throw new UserFacingError(
      `The download of languageTag (${languageTag}) is scheduled but not finished`,
      i18n.t('transcripts:download.scheduled', { language: name })
    )
  }
  await retryMissingTranscripts(core.database, 'model-missing')
}

/** Null follows the phone's language. */
export async function setDefaultLanguage(core: AppCore, languageTag: string | null): Promise<void> {
  await core.settings.updateSettings({ transcriptLanguageTag: languageTag })
  await retryMissingTranscripts(core.database, 'model-missing')
  await retryMissingTranscripts(core.database, 'unsupported-language')
}
