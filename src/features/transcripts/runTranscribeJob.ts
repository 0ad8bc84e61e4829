import { queryNumber } from '@/database/rows'
import { retryAfterPurge } from '@/features/cache/retryAfterPurge'
import { acquireSourceAudio } from '@/features/enhancement/sourceAudio'
import { runWithLease } from '@/features/files/lease'
import { buildEnqueueStatement, type Job } from '@/features/jobs/job'
import type { AppCore } from '@/features/runtime/appCore'
import { hasErrorCode, ServiceError } from '@/services/serviceError'
import { scaleProgress, throwIfAborted, type TaskOptions } from '@/services/task'
import { findClosestLanguage, getDefaultLanguageTag } from './languages'
import { transcribeSource } from './transcribeSource'
import { buildSaveTranscriptStatements } from './transcript'
import {
  buildSetFailureStatement,
  readTranscriptionStatus,
  type TranscriptionFailure,
} from './transcriptionStatus'

const DECODING_FRACTION = 0.05

/** True when a first transcription finds that another phone's transcript has synced meanwhile. */
async function isSuperseded({ database }: AppCore, recordingId: string): Promise<boolean> {
  const sql = `SELECT count(*) FROM transcripts WHERE recording_id = ?
               AND recording_id NOT IN (SELECT recording_id FROM transcription_requests)`
  return (await queryNumber(database, sql, [recordingId])) > 0
}

/** Saves the transcript and returns null, or returns why this device cannot make one. */
async function transcribeRecording(
  core: AppCore,
  recordingId: string,
  options: TaskOptions
): Promise<TranscriptionFailure | null> {
  const languages = await core.transcriber.listLanguages()
  if (languages.length === 0) return 'unsupported-device'
  const status = await readTranscriptionStatus(core.database, recordingId)
  const language = findClosestLanguage(languages, status.languageTag ?? getDefaultLanguageTag(core))
  if (!language) return 'unsupported-language'
  if (!language.isInstalled) return 'model-missing'
  if (!(await core.transcriber.hasPermission())) return 'permission-denied'

  const { languageTag } = language
  const segments = await runWithLease(
    acquireSourceAudio(core, recordingId, scaleProgress(options, 0, DECODING_FRACTION)),
    (source) =>
      transcribeSource(core, source, languageTag, scaleProgress(options, DECODING_FRACTION, 1))
  )
  const saveStatements = (await isSuperseded(core, recordingId))
    ? []
    : buildSaveTranscriptStatements(recordingId, { languageTag, segments })
  throwIfAborted(options.signal)
  await core.database.executeBatch([
    ...saveStatements,
    { sql: 'DELETE FROM transcription_chunks WHERE recording_id = ?', parameters: [recordingId] },
    buildEnqueueStatement('suggest', recordingId),
  ])
  return null
}

export async function runTranscribeJob(
  core: AppCore,
  { recordingId }: Job,
  options: TaskOptions
): Promise<void> {
  const saveFailure = (failure: TranscriptionFailure | null): Promise<void> =>
    core.database.executeBatch([buildSetFailureStatement(recordingId, failure)])
  try {
    await saveFailure(await retryAfterPurge(() => transcribeRecording(core, recordingId, options)))
  } catch (error) {
    // The queue keeps an aborted job, and one that waits for free space.
    if (options.signal?.aborted || hasErrorCode(error, 'disk-full')) throw error
    await saveFailure('failed')
    if (!(error instanceof ServiceError)) throw error
  }
}

export function abandonTranscribeJob({ database }: AppCore, { recordingId }: Job): Promise<void> {
  return database.executeBatch([buildSetFailureStatement(recordingId, 'failed')])
}
