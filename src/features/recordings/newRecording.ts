import { buildEnqueueStatement } from '@/features/jobs/job'
import type { SqlStatement } from '@/services/database'
import { truncateText } from '@/utils/text'
import { MAX_TITLE_LENGTH } from './limits'
import type { Recording } from './recording'

export type NewRecording = Pick<
  Recording,
  | 'id'
  | 'title'
  | 'createdAt'
  | 'durationMs'
  | 'originalPath'
  | 'originalSizeBytes'
  | 'sampleRate'
  | 'bitDepth'
  | 'codec'
> &
  Partial<
    Pick<
      Recording,
      | 'hasCustomTitle'
      | 'pendingQuality'
      | 'inputDevice'
      | 'profileId'
      | 'folderId'
      | 'projectId'
      | 'isSynthesized'
      | 'sourceRecordingId'
    >
  >

/**
 * Inserts a recording, with the default profile unless it names one, and queues its render and any
 * pending encoding. The caller adds a transcript or the job that makes one.
 */
export function buildInsertRecordingStatements(recording: NewRecording): SqlStatement[] {
  return [
    {
      sql: `INSERT INTO recordings (
              id, title, has_custom_title, created_at, duration_ms, edited_duration_ms, original_path,
              original_size_bytes, pending_quality, sample_rate, bit_depth, codec, input_device,
              folder_id, project_id, is_synthesized, source_recording_id, profile_id)
            VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?,
              (SELECT id FROM collections WHERE id = ?), (SELECT id FROM collections WHERE id = ?), ?, ?,
              (SELECT id FROM profiles ORDER BY id IS ? DESC, is_default DESC LIMIT 1))`,
      parameters: [
        recording.id,
        truncateText(recording.title, MAX_TITLE_LENGTH),
        Number(recording.hasCustomTitle ?? false),
        recording.createdAt,
        recording.durationMs,
        recording.durationMs,
        recording.originalPath,
        recording.originalSizeBytes,
        recording.pendingQuality ?? null,
        recording.sampleRate,
        recording.bitDepth,
        recording.codec,
        recording.inputDevice ?? '',
        recording.folderId ?? null,
        recording.projectId ?? null,
        Number(recording.isSynthesized ?? false),
        recording.sourceRecordingId ?? null,
        recording.profileId ?? null,
      ],
    },
    buildEnqueueStatement('render', recording.id),
    ...(recording.pendingQuality ? [buildEnqueueStatement('encode', recording.id)] : []),
  ]
}
