import { queryNumber } from '@/database/rows'
import type { Database, SqlStatement } from '@/services/database'
import { RECORD_TYPES } from './cloud/objectNames'
import { findActiveKey, listCloudKeyIds, listRetiredKeyIds, type ActiveKey } from './cloud/syncKeys'

/** What the database knows about sync. */
export interface SyncSummary {
  activeKey: ActiveKey | null
  /** Items whose latest change the cloud lacks. */
  queuedCount: number
  /** Items of which another phone has not uploaded every part. */
  incompleteCount: number
  /** Items whose copy in the cloud fails authentication. */
  damagedCount: number
  /** Items whose row or original on this phone cannot be read. */
  unreadableCount: number
  /** True when the cloud also holds data under a key that is not the active one. */
  hasOtherKey: boolean
  isCloudDeletionQueued: boolean
}

export const EMPTY_SYNC_SUMMARY: SyncSummary = {
  activeKey: null,
  queuedCount: 0,
  incompleteCount: 0,
  damagedCount: 0,
  unreadableCount: 0,
  hasOtherKey: false,
  isCloudDeletionQueued: false,
}

/** A capture is not uploaded before it is encoded, because its original is still to be replaced. */
export const QUEUED_ITEMS = `
  FROM sync_items LEFT JOIN recordings USING (id)
  WHERE object_name IS NULL AND NOT has_error AND pending_quality IS NULL`

/** Reads one index entry, so it can follow every write to the library. */
export async function hasUnsyncedItems(database: Database): Promise<boolean> {
  const sql = 'SELECT EXISTS (SELECT 1 FROM sync_items WHERE object_name IS NULL AND has_error = 0)'
  return (await queryNumber(database, sql)) === 1
}

export async function readSyncSummary(database: Database): Promise<SyncSummary> {
  const activeKey = await findActiveKey(database)
  const countItems = (condition: string): Promise<number> =>
    queryNumber(
      database,
      `SELECT count(DISTINCT item_tag) FROM cloud_objects
       WHERE ${condition} AND key_id = ? AND type IN ${RECORD_TYPES}`,
      [activeKey?.keyId ?? null]
    )
  return {
    activeKey,
    queuedCount: await queryNumber(database, `SELECT count(*) ${QUEUED_ITEMS}`),
    incompleteCount: await countItems("state = 'listed'"),
    damagedCount: await countItems('damaged_name IS NOT NULL'),
    unreadableCount: await queryNumber(database, 'SELECT count(*) FROM sync_items WHERE has_error'),
    hasOtherKey: (await listCloudKeyIds(database)).some((keyId) => keyId !== activeKey?.keyId),
    isCloudDeletionQueued: (await listRetiredKeyIds(database)).length > 0,
  }
}

export function buildMarkSyncedStatement(itemId: string): SqlStatement {
  return {
    sql: `UPDATE recordings SET sync_state = 'synced'
          WHERE id = (SELECT id FROM sync_items WHERE id = ? AND object_name IS NOT NULL)`,
    parameters: [itemId],
  }
}

/**
 * Sets each recording's `sync_state`. `queuedState` is the state of one that the cloud lacks; `local`
 * applies to all. It writes only when a state changes, because each write refetches the screens.
 */
export async function updateSyncStates(
  database: Database,
  queuedState: 'local' | 'uploading' | 'error'
): Promise<void> {
  const stateSql = `iif(?1 = 'local', ?1, (
    SELECT CASE
      WHEN has_error OR item_tag IN (SELECT item_tag FROM cloud_objects WHERE state = 'damaged')
        THEN 'error'
      WHEN object_name IS NULL THEN ?1
      ELSE 'synced' END
    FROM sync_items WHERE id = recordings.id))`
  const condition = `WHERE sync_state <> ${stateSql}`
  const parameters = [queuedState]
  const sql = `SELECT EXISTS (SELECT 1 FROM recordings ${condition})`
  if (!(await queryNumber(database, sql, parameters))) return
  await database.executeBatch([
    { sql: `UPDATE recordings SET sync_state = ${stateSql} ${condition}`, parameters },
  ])
}
