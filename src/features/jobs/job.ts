import type { SqlStatement } from '@/services/database'

export const JOB_KINDS = ['render', 'encode', 'transcribe', 'suggest'] as const
export type JobKind = (typeof JOB_KINDS)[number]

export interface Job {
  /** Changes when a newer request replaces the job. */
  id: number
  recordingId: string
}

/** Queues a job. It replaces, and so cancels, a job of the same kind for the same recording. */
export function buildEnqueueStatement(kind: JobKind, recordingId: string): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO jobs (kind, recording_id) SELECT ?, id FROM recordings WHERE id = ?',
    parameters: [kind, recordingId],
  }
}

/** Removes a queued job, or aborts a running one. */
export function buildCancelStatement(kind: JobKind, recordingId: string): SqlStatement {
  return {
    sql: 'DELETE FROM jobs WHERE kind = ? AND recording_id = ?',
    parameters: [kind, recordingId],
  }
}
