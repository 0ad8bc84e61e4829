import { z } from 'zod'
import { JSON_LIST, queryRows, queryStrings, queryValidRows } from '@/database/rows'
import { requirePro } from '@/features/billing/entitlement'
import {
  buildRenderStatements,
  buildStaleRenderStatements,
} from '@/features/enhancement/renderRequests'
import { PAGE_SIZE } from '@/features/library/libraryItems'
import { buildAssignStatements } from '@/features/profiles/assignProfile'
import { readProfile } from '@/features/profiles/profile'
import { enhanceErrorCodeSchema } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import type { Database } from '@/services/database'

type BatchCore = Pick<AppCore, 'database'>

const itemStatusSchema = z.enum(['waiting', 'rendering', 'done', 'failed', 'cancelled'])

const batchItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  profileName: z.string().nullable(),
  presetId: z.string().nullable(),
  status: itemStatusSchema,
  errorCode: enhanceErrorCodeSchema.nullable(),
})

export type BatchItem = z.infer<typeof batchItemSchema>

export interface Batch {
  totalCount: number
  doneCount: number
  failedCount: number
  cancelledCount: number
  isRunning: boolean
}

/** The renders are ordinary jobs, so a batch resumes after a restart as they do. */
const BATCH_ITEMS = `
  SELECT recordings.id AS recordingId, title,
    recordings.created_at AS createdAt, recordings.profile_id AS profileId,
    enhance_error_code AS errorCode,
    CASE
      WHEN state <> 'unfinished' THEN state
      WHEN enhance_state = 'rendering' THEN 'rendering'
      WHEN enhance_state = 'failed' OR jobs.id IS NULL OR is_waiting_for_space THEN 'failed'
      ELSE 'waiting'
    END AS status
  FROM batch_items
  CROSS JOIN recordings ON recordings.id = batch_items.recording_id
  LEFT JOIN jobs ON jobs.recording_id = recordings.id AND jobs.kind = 'render'
  WHERE deleted_at IS NULL`

const RUNNING_STATUSES = "('waiting', 'rendering')"

const statusCountSchema = z.object({ status: itemStatusSchema, itemCount: z.number() })

/** Returns null when there is no batch. */
export async function findBatch(database: Database): Promise<Batch | null> {
  const rows = await queryRows(
    database,
    statusCountSchema,
    `SELECT status, count(*) AS itemCount FROM (${BATCH_ITEMS}) GROUP BY status`
  )
  if (rows.length === 0) return null
  const countItems = (status: BatchItem['status']): number =>
    rows.find((row) => row.status === status)?.itemCount ?? 0
  return {
    totalCount: rows.reduce((sum, row) => sum + row.itemCount, 0),
    doneCount: countItems('done'),
    failedCount: countItems('failed'),
    cancelledCount: countItems('cancelled'),
    isRunning: countItems('waiting') + countItems('rendering') > 0,
  }
}

/** Returns a page of items, newest first, which is the order in which they render. */
export function listBatchPage(database: Database, offset: number): Promise<BatchItem[]> {
  return queryValidRows(
    database,
    batchItemSchema,
    `SELECT recordingId AS id, title, status, errorCode, profiles.name AS profileName, preset_id AS presetId
     FROM (${BATCH_ITEMS}) LEFT JOIN profiles ON profiles.id = profileId
     ORDER BY createdAt DESC, recordingId LIMIT ? OFFSET ?`,
    [PAGE_SIZE, offset]
  )
}

/** Replaces a finished batch. The recordings that an earlier batch has yet to render stay in it. */
export async function startBatch(
  { database }: BatchCore,
  recordingIds: string[],
  profileId: string
): Promise<void> {
  await requirePro(database, 'batch apply')
  await readProfile(database, profileId)
  await database.executeBatch([
    {
      sql: `DELETE FROM batch_items WHERE recording_id NOT IN (
              SELECT recordingId FROM (${BATCH_ITEMS}) WHERE status IN ${RUNNING_STATUSES})`,
    },
    {
      sql: `INSERT INTO batch_items (recording_id, profile_id, previous_profile_id)
            SELECT id, ?, profile_id FROM recordings WHERE id IN ${JSON_LIST}
            ON CONFLICT (recording_id) DO UPDATE SET profile_id = excluded.profile_id`,
      parameters: [profileId, JSON.stringify(recordingIds)],
    },
    ...buildAssignStatements(recordingIds, profileId),
  ])
}

/** Leaves out a recording to which the user has given another profile since the batch began. */
const REVERTIBLE_ITEMS = `
  SELECT recording_id AS value FROM batch_items
  CROSS JOIN recordings ON recordings.id = recording_id
  WHERE state = 'unfinished' AND recordings.profile_id = batch_items.profile_id`

/** Returns each recording that is not done to its previous profile. */
export async function cancelBatch({ database }: BatchCore): Promise<void> {
  const recordingIds = await queryStrings(database, REVERTIBLE_ITEMS)
  await database.executeBatch([
    { sql: `DELETE FROM jobs WHERE kind = 'render' AND recording_id IN (${REVERTIBLE_ITEMS})` },
    {
      sql: `UPDATE recordings SET profile_id = (
              SELECT previous_profile_id FROM batch_items WHERE recording_id = recordings.id)
            WHERE id IN (${REVERTIBLE_ITEMS})`,
    },
    { sql: "UPDATE batch_items SET state = 'cancelled' WHERE state = 'unfinished'" },
    ...buildStaleRenderStatements({ recordingIds }),
  ])
}

export async function retryBatchFailures({ database }: BatchCore): Promise<void> {
  const sql = `SELECT recordingId AS value FROM (${BATCH_ITEMS}) WHERE status = 'failed'`
  await database.executeBatch(buildRenderStatements(await queryStrings(database, sql)))
}

/** Forgets the batch. Its recordings keep their profiles. */
export function dismissBatch({ database }: BatchCore): Promise<void> {
  return database.executeBatch([{ sql: 'DELETE FROM batch_items' }])
}
