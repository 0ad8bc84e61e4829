import { z } from 'zod'
import { idRowSchema, booleanColumn, jsonColumn, queryOneRow } from '@/database/rows'
import { UserFacingError } from '@/features/errors/userFacingError'
import { editOperationSchema } from '@/features/timeline/editOperation'
import { i18n } from '@/i18n'
import type { Database } from '@/services/database'

export const enhanceStateSchema = z.enum(['pending', 'rendering', 'ready', 'failed'])
export const enhanceErrorCodeSchema = z.enum([
  'disk-full',
  'file-not-found',
  'unsupported-format',
  'failed',
])
export const syncStateSchema = z.enum(['local', 'uploading', 'synced', 'error'])

const recordingSchema = z.object({
  id: z.string(),
  title: z.string(),
  hasCustomTitle: booleanColumn,
  createdAt: z.number(),
  deletedAt: z.number().nullable(),
  durationMs: z.number(),
  originalPath: z.string(),
  originalSizeBytes: z.number(),
  pendingQuality: z.enum(['compact', 'standard', 'lossless']).nullable(),
  sampleRate: z.number(),
  bitDepth: z.number(),
  codec: z.string(),
  inputDevice: z.string(),
  profileId: z.string().nullable(),
  enhanceState: enhanceStateSchema,
  enhanceErrorCode: enhanceErrorCodeSchema.nullable(),
  edits: jsonColumn(z.array(editOperationSchema)),
  undoneEdits: jsonColumn(z.array(editOperationSchema)),
  editedDurationMs: z.number(),
  isFavorite: booleanColumn,
  tagIds: jsonColumn(z.array(z.string())),
  folderId: z.string().nullable(),
  projectId: z.string().nullable(),
  isSynthesized: booleanColumn,
  sourceRecordingId: z.string().nullable(),
  summary: z.string().nullable(),
  keywords: jsonColumn(z.array(z.string())),
  syncState: syncStateSchema,
})

export type Recording = z.infer<typeof recordingSchema>

const SELECT_RECORDING = `
  SELECT id, title, has_custom_title AS hasCustomTitle, created_at AS createdAt,
    deleted_at AS deletedAt, duration_ms AS durationMs, original_path AS originalPath,
    original_size_bytes AS originalSizeBytes, pending_quality AS pendingQuality,
    sample_rate AS sampleRate, bit_depth AS bitDepth, codec, input_device AS inputDevice,
    profile_id AS profileId, enhance_state AS enhanceState, enhance_error_code AS enhanceErrorCode,
    edits, undone_edits AS undoneEdits, edited_duration_ms AS editedDurationMs,
    is_favorite AS isFavorite, folder_id AS folderId, project_id AS projectId,
    is_synthesized AS isSynthesized, source_recording_id AS sourceRecordingId, summary, keywords,
    sync_state AS syncState,
    (SELECT json_group_array(tag_id) FROM recording_tags WHERE recording_id = recordings.id) AS tagIds
  FROM recordings`

/** Returns null for an unknown id. A recording in Recently Deleted is returned, with `deletedAt`. */
export async function findRecording(
  database: Database,
  recordingId: string
): Promise<Recording | null> {
  const [row] = await database.executeQuery(`${SELECT_RECORDING} WHERE id = ?`, [recordingId])
  if (!row) return null
  const result = recordingSchema.safeParse(row)
  if (result.success) return result.data
  throw new UserFacingError(
    `The row of recordingId (${recordingId}) is corrupt: ${result.error.message}`,
    i18n.t('errors:recordingDamaged')
  )
}

/** Like `findRecording`, but rejects for an unknown id. */
export async function readRecording(database: Database, recordingId: string): Promise<Recording> {
  const recording = await findRecording(database, recordingId)
  if (recording) return recording
  throw new UserFacingError(
    `recordingId (${recordingId}) is unknown`,
    i18n.t('errors:recordingMissing')
  )
}

/** Ignores Recently Deleted. */
export async function findLatestRecordingId(database: Database): Promise<string | null> {
  const row = await queryOneRow(
    database,
    idRowSchema,
    'SELECT id FROM recordings WHERE deleted_at IS NULL ORDER BY created_at DESC LIMIT 1'
  )
  return row?.id ?? null
}
