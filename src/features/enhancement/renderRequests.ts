import { JSON_LIST } from '@/database/rows'
import type { AppCore } from '@/features/runtime/appCore'
import type { SqlStatement } from '@/services/database'

const MARK_PENDING = "UPDATE recordings SET enhance_state = 'pending', enhance_error_code = NULL"
const ENQUEUE_RENDERS =
  "INSERT OR REPLACE INTO jobs (kind, recording_id) SELECT 'render', id FROM recordings"

/** Queues renders. Commit these with the change of edits or profile that needs them. */
export function buildRenderStatements(recordingIds: string[]): SqlStatement[] {
  const parameters = [JSON.stringify(recordingIds)]
  return [
    { sql: `${MARK_PENDING} WHERE id IN ${JSON_LIST}`, parameters },
    { sql: `${ENQUEUE_RENDERS} WHERE id IN ${JSON_LIST}`, parameters },
  ]
}

/**
 * Marks renders as stale after a change that can affect many recordings. Those that the cache holds
 * or that were already queued render again, newest first; the rest render when they are opened.
 */
export function buildStaleRenderStatements(
  scope: { profileId: string } | { recordingIds: string[] }
): SqlStatement[] {
  const [condition, parameters] =
    'profileId' in scope
      ? ['coalesce(profile_id, (SELECT id FROM profiles WHERE is_default)) = ?', [scope.profileId]]
      : [`id IN ${JSON_LIST}`, [JSON.stringify(scope.recordingIds)]]
  return [
    { sql: `${MARK_PENDING} WHERE ${condition}`, parameters },
    {
      sql: `${ENQUEUE_RENDERS} WHERE ${condition} AND id IN (
              SELECT recording_id FROM cache_entries WHERE kind = 'enhanced'
              UNION SELECT recording_id FROM jobs WHERE kind = 'render')`,
      parameters,
    },
  ]
}

/** Renders again, for example after a failure. */
export function requestRender({ database }: AppCore, recordingId: string): Promise<void> {
  return database.executeBatch(buildRenderStatements([recordingId]))
}

/**
 * For a recording that the user opens: queues its render if it is stale, evicted or waiting for
 * space. A render that is running continues, and a failed one waits for Retry.
 */
export function ensureRenderQueued({ database }: AppCore, recordingId: string): Promise<void> {
  const parameters = [recordingId]
  return database.executeBatch([
    {
      sql: `${MARK_PENDING} WHERE id = ? AND enhance_state = 'ready' AND NOT EXISTS (
              SELECT 1 FROM cache_entries WHERE recording_id = recordings.id AND kind = 'enhanced')`,
      parameters,
    },
    {
      sql: `${ENQUEUE_RENDERS} WHERE id = ? AND enhance_state IN ('pending', 'rendering')
            AND NOT EXISTS (
              SELECT 1 FROM jobs
              WHERE recording_id = recordings.id AND kind = 'render' AND NOT is_waiting_for_space)`,
      parameters,
    },
  ])
}

/** For launch: no render survives its process. */
export const RESET_INTERRUPTED_RENDERS: SqlStatement = {
  sql: `${MARK_PENDING} WHERE enhance_state = 'rendering'`,
}
