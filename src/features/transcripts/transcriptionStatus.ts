import { z } from 'zod'
import { booleanColumn, queryOneRow } from '@/database/rows'
import type { Database, SqlStatement } from '@/services/database'

const failureSchema = z.enum([
  'unsupported-device',
  'unsupported-language',
  'model-missing',
  'permission-denied',
  'failed',
])

export type TranscriptionFailure = z.infer<typeof failureSchema>

const statusSchema = z.object({
  isQueued: booleanColumn,
  isWaitingForSpace: booleanColumn,
  /** The language that the user chose for this recording; null follows Settings. */
  languageTag: z.string().nullable(),
  /** The outcome of the last attempt. An earlier transcript survives a failure. */
  failure: failureSchema.nullable().catch('failed'),
})

export type TranscriptionStatus = z.infer<typeof statusSchema>

export async function readTranscriptionStatus(
  database: Database,
  recordingId: string
): Promise<TranscriptionStatus> {
  const status = await queryOneRow(
    database,
    statusSchema,
    `SELECT jobs.id IS NOT NULL AS isQueued, is_waiting_for_space IS 1 AS isWaitingForSpace,
       language_tag AS languageTag, failure
     FROM recordings
     LEFT JOIN jobs ON jobs.recording_id = recordings.id AND kind = 'transcribe'
     LEFT JOIN transcription_requests AS requests ON requests.recording_id = recordings.id
     WHERE recordings.id = ?`,
    [recordingId]
  )
  return status ?? { isQueued: false, isWaitingForSpace: false, languageTag: null, failure: null }
}

export function buildSetFailureStatement(
  recordingId: string,
  failure: TranscriptionFailure | null
): SqlStatement {
  return {
    sql: `INSERT INTO transcription_requests (recording_id, failure)
          SELECT id, ? FROM recordings WHERE id = ?
          ON CONFLICT (recording_id) DO UPDATE SET failure = excluded.failure`,
    parameters: [failure, recordingId],
  }
}
