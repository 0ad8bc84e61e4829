import { z } from 'zod'
import { booleanColumn, queryOneRow, queryStrings } from '@/database/rows'
import type { AppCore } from '@/features/runtime/appCore'
import type { Database, SqlStatement } from '@/services/database'
import { hasErrorCode } from '@/services/serviceError'
import type { TaskOptions } from '@/services/task'
import { deleteCloudObjects } from './cloudIndex'
import { buildResetMarkerName, OBJECT_TYPES } from './objectNames'
import { generateRecoveryCode } from './recoveryCode'
import { computeKeyId } from './vault'

const activeKeySchema = z.object({
  keyId: z.string(),
  isCodeSaved: booleanColumn,
  lastSyncedAt: z.number().nullable(),
})

export type ActiveKey = z.infer<typeof activeKeySchema>

const RESET_KEY_IDS = `
  SELECT key_id FROM cloud_objects WHERE type = '${OBJECT_TYPES.resetMarker}'
  UNION SELECT key_id FROM sync_keys WHERE is_retired`

/** Queues the deletion of the cloud copy, and forgets which objects held each item. */
export const RETIRE_ACTIVE_KEY: SqlStatement[] = [
  { sql: 'UPDATE sync_keys SET is_retired = 1' },
  { sql: 'UPDATE sync_items SET object_name = NULL, item_tag = NULL' },
]

export function findActiveKey(database: Database): Promise<ActiveKey | null> {
  return queryOneRow(
    database,
    activeKeySchema,
    `SELECT key_id AS keyId, is_code_saved AS isCodeSaved, last_synced_at AS lastSyncedAt
     FROM sync_keys WHERE NOT is_retired`
  )
}

/** Returns null before the first sync, and when the keychain lacks the key. */
export async function readRecoveryCode({ database, keyStore }: AppCore): Promise<string | null> {
  const activeKey = await findActiveKey(database)
  return activeKey && keyStore.readKey(activeKey.keyId)
}

/** Lists the keys that have data in the cloud, without those that were reset. */
export function listCloudKeyIds(database: Database): Promise<string[]> {
  return queryStrings(
    database,
    `SELECT DISTINCT key_id AS value FROM cloud_objects
     WHERE key_id NOT IN (${RESET_KEY_IDS}) ORDER BY key_id`
  )
}

/** Returns the code of cloud data besides the active key's, if iCloud Keychain has brought it. */
export async function findOtherRecoveryCode(core: AppCore): Promise<string | null> {
  const activeKey = await findActiveKey(core.database)
  for (const keyId of await listCloudKeyIds(core.database)) {
    const recoveryCode = keyId === activeKey?.keyId ? null : await core.keyStore.readKey(keyId)
    if (recoveryCode) return recoveryCode
  }
  return null
}

export function listRetiredKeyIds(database: Database): Promise<string[]> {
  return queryStrings(database, 'SELECT key_id AS value FROM sync_keys WHERE is_retired')
}

/** Makes `recoveryCode` the active key. Every item is then compared with its objects afresh. */
export async function activateKey(
  core: AppCore,
  recoveryCode: string,
  options: { isCodeSaved: boolean; retiresPreviousKey?: boolean }
): Promise<void> {
  const keyId = await computeKeyId(core.cipher, recoveryCode)
  await core.keyStore.writeKey(keyId, recoveryCode)
  await core.database.executeBatch([
    ...(options.retiresPreviousKey ? [] : [{ sql: 'DELETE FROM sync_keys WHERE NOT is_retired' }]),
    ...RETIRE_ACTIVE_KEY,
    { sql: "UPDATE cloud_objects SET state = 'listed', damaged_name = NULL" },
    {
      sql: 'INSERT OR REPLACE INTO sync_keys (key_id, is_code_saved) VALUES (?, ?)',
      parameters: [keyId, Number(options.isCodeSaved)],
    },
  ])
}

/**
 * Returns the recovery code to sync with, or null when the cloud holds data whose key this phone
 * lacks. A key is created only when the cloud holds no data. Needs a fresh cloud index.
 */
export async function selectRecoveryCode(core: AppCore): Promise<string | null> {
  const cloudKeyIds = await listCloudKeyIds(core.database)
  const activeKey = await findActiveKey(core.database)
  if (activeKey && (cloudKeyIds.length === 0 || cloudKeyIds.includes(activeKey.keyId))) {
    const recoveryCode = await core.keyStore.readKey(activeKey.keyId)
    if (recoveryCode) return recoveryCode
  }
  const otherCode = await findOtherRecoveryCode(core)
  if (otherCode) {
    await activateKey(core, otherCode, { isCodeSaved: true })
    return otherCode
  }
  if (cloudKeyIds.length > 0) return null

  const recoveryCode = await generateRecoveryCode(core.cipher)
  await activateKey(core, recoveryCode, { isCodeSaved: false })
  return recoveryCode
}

/** Tells whether another phone has deleted the cloud copy of the active key. */
export async function isActiveKeyReset(database: Database): Promise<boolean> {
  const sql = `SELECT key_id AS value FROM sync_keys WHERE NOT is_retired AND key_id IN (${RESET_KEY_IDS})`
  return (await queryStrings(database, sql)).length > 0
}

/**
 * Deletes the objects of every key that was reset, including those that were listed late. The
 * marker goes first, so that no other phone takes the cloud for emptied and uploads again.
 */
export async function deleteRetiredCopies(core: AppCore, options: TaskOptions): Promise<void> {
  const retiredKeyIds = await listRetiredKeyIds(core.database)
  async function putMarkers(): Promise<void> {
    for (const keyId of retiredKeyIds) {
      await core.cloudStore.putObject(buildResetMarkerName(keyId), Uint8Array.of(1), options.signal)
    }
  }

  let needsSpaceForMarkers = false
  await putMarkers().catch((error: unknown) => {
    if (!hasErrorCode(error, 'cloud-full')) throw error
    needsSpaceForMarkers = true
  })
  const names = await queryStrings(
    core.database,
    `SELECT name AS value FROM cloud_objects
     WHERE type <> '${OBJECT_TYPES.resetMarker}' AND key_id IN (${RESET_KEY_IDS})`
  )
  await deleteCloudObjects(core, names, options)
  if (needsSpaceForMarkers) await putMarkers()

  if (retiredKeyIds.length === 0) return
  for (const keyId of retiredKeyIds) await core.keyStore.deleteKey(keyId)
  await core.database.executeBatch([{ sql: 'DELETE FROM sync_keys WHERE is_retired' }])
}
