import { JSON_LIST } from '@/database/rows'
import type { AppCore } from '@/features/runtime/appCore'

export const RETENTION_DAY_COUNT = 30
const DAY_MS = 24 * 60 * 60 * 1000

/** Moves recordings to Recently Deleted. Their jobs stop, and resume if they are restored. */
export async function deleteRecordings(
  { database, clock }: AppCore,
  recordingIds: string[]
): Promise<void> {
  await database.executeBatch([
    {
      sql: `UPDATE recordings SET deleted_at = ? WHERE deleted_at IS NULL AND id IN ${JSON_LIST}`,
      parameters: [clock.getTimeMs(), JSON.stringify(recordingIds)],
    },
  ])
}

export async function restoreRecordings(
  { database }: AppCore,
  recordingIds: string[]
): Promise<void> {
  await database.executeBatch([
    {
      sql: `UPDATE recordings SET deleted_at = NULL WHERE id IN ${JSON_LIST}`,
      parameters: [JSON.stringify(recordingIds)],
    },
  ])
}

async function purgeDeletedRecordings(
  core: AppCore,
  condition: string,
  parameter: string | number
): Promise<void> {
  await core.database.executeBatch([
    {
      sql: `DELETE FROM recordings WHERE deleted_at IS NOT NULL AND ${condition}`,
      parameters: [parameter],
    },
  ])
  await core.fileCollector.deleteObsoleteFiles()
  await core.jobQueue.retryWaitingJobs()
}

/** Erases recordings with their files. An id that is not in Recently Deleted is ignored. */
export function purgeRecordings(core: AppCore, recordingIds: string[]): Promise<void> {
  return purgeDeletedRecordings(core, `id IN ${JSON_LIST}`, JSON.stringify(recordingIds))
}

/** Erases the recordings that were deleted at or before `timeMs`. */
export function purgeRecordingsDeletedBy(core: AppCore, timeMs: number): Promise<void> {
  return purgeDeletedRecordings(core, 'deleted_at <= ?', timeMs)
}

export function purgeExpiredRecordings(core: AppCore): Promise<void> {
  return purgeRecordingsDeletedBy(core, core.clock.getTimeMs() - RETENTION_DAY_COUNT * DAY_MS)
}

export function countRemainingDays(deletedAt: number, nowMs: number): number {
  return Math.max(1, RETENTION_DAY_COUNT - Math.max(0, Math.floor((nowMs - deletedAt) / DAY_MS)))
}
