import { queryNumber, queryStrings } from '@/database/rows'
import { reportMissingOriginal } from '@/features/files/originalFiles'
import type { AppCore } from '@/features/runtime/appCore'
import { hasErrorCode } from '@/services/serviceError'
import { throwIfAborted, type TaskOptions } from '@/services/task'
import {
  buildMergedObjectStatement,
  deleteCloudObjects,
  listMissingObjects,
} from './cloud/cloudIndex'
import { OBJECT_TYPES, RECORD_TYPES } from './cloud/objectNames'
import { CHUNK_SIZE_BYTES, type Vault } from './cloud/vault'
import { DamagedItemError, type RecordingItem } from './items/libraryItem'
import { readLocalItem, type LocalItem } from './items/readLocalItem'
import { runConcurrently } from './runConcurrently'
import { buildMarkSyncedStatement, QUEUED_ITEMS } from './syncSummary'

/** Queues each item whose record or audio is no longer in the cloud. Absence never deletes. */
export function queueMissingItems({ database }: AppCore): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE sync_items SET object_name = NULL
            WHERE object_name IS NOT NULL AND (
              object_name NOT IN (SELECT name FROM cloud_objects)
              OR (SELECT original_size_bytes FROM recordings WHERE id = sync_items.id) > (
                SELECT count(*) * ${CHUNK_SIZE_BYTES} FROM cloud_objects
                WHERE item_tag = sync_items.item_tag AND type = '${OBJECT_TYPES.chunk}'))`,
    },
  ])
}

async function isItemDeleted({ database }: AppCore, id: string): Promise<boolean> {
  return (await queryNumber(database, 'SELECT is_deleted FROM sync_items WHERE id = ?', [id])) === 1
}

/** Uploads the chunks that the cloud lacks, so an interrupted upload resumes. */
async function uploadOriginal(
  core: AppCore,
  vault: Vault,
  { item, path }: { item: RecordingItem; path: string },
  options: TaskOptions
): Promise<void> {
  const lease = core.fileCollector.leaseFile(path)
  try {
    const chunks = await vault.listChunks(item)
    const names = chunks.map(({ name }) => name)
    const missingNames = await listMissingObjects(core.database, names)
    for (const chunk of chunks.filter(({ name }) => missingNames.has(name))) {
      throwIfAborted(options.signal)
      if (await isItemDeleted(core, item.id)) return

      await vault.uploadChunk(chunk, path)
      await core.database.executeBatch([buildMergedObjectStatement(chunk.name)])
      options.onProgress?.(chunk.offsetBytes / item.original.size_bytes)
    }
  } finally {
    lease.release()
  }
}

async function uploadRecord(core: AppCore, vault: Vault, local: LocalItem): Promise<void> {
  const { item, changeCount } = local
  const name = await vault.buildRecordName(item)
  await vault.putRecord(name, item)
  await core.database.executeBatch([
    buildMergedObjectStatement(name),
    {
      // An item that changed during the upload stays queued.
      sql: 'UPDATE sync_items SET item_tag = ?, object_name = iif(change_count = ?, ?, NULL) WHERE id = ?',
      parameters: [await vault.computeItemTag(item.id), changeCount, name, item.id],
    },
    buildMarkSyncedStatement(item.id),
  ])
}

async function pushItem(
  core: AppCore,
  vault: Vault,
  id: string,
  options: TaskOptions
): Promise<void> {
  const local = await readLocalItem(core, id)
  if (!local) return
  const { item, originalPath: path } = local
  if (item.kind === 'recording' && path) {
    await uploadOriginal(core, vault, { item, path }, options)
    // A deletion cuts the audio short, and the next pass uploads the tombstone.
    if (await isItemDeleted(core, id)) return
  }
  await uploadRecord(core, vault, local)
}

/** Uploads the queued items. An item that cannot be read is marked, and does not stop the others. */
export async function pushItems(core: AppCore, vault: Vault, options: TaskOptions): Promise<void> {
  const ids = await queryStrings(
    core.database,
    `SELECT id AS value ${QUEUED_ITEMS}
     ORDER BY NOT is_deleted, kind = 'recording', kind = 'defaults', created_at DESC`
  )
  await runConcurrently(
    ids,
    async (id, onProgress) => {
      try {
        await pushItem(core, vault, id, { signal: options.signal, onProgress })
      } catch (error) {
        if (!(error instanceof DamagedItemError || hasErrorCode(error, 'file-not-found')))
          throw error
        await core.database.executeBatch([
          { sql: 'UPDATE sync_items SET has_error = 1 WHERE id = ?', parameters: [id] },
        ])
        if (hasErrorCode(error, 'file-not-found')) await reportMissingOriginal(core.database, id)
      }
    },
    options
  )
}

/**
 * Deletes each record that its item's current record includes, and the audio of deleted recordings.
 * The audio stays while the item has an unmerged record, which may undo the deletion.
 */
export async function deleteObsoleteObjects(core: AppCore, options: TaskOptions): Promise<void> {
  const recordNames = await queryStrings(
    core.database,
    `SELECT name AS value FROM cloud_objects JOIN sync_items USING (item_tag)
     WHERE type IN ${RECORD_TYPES} AND state = 'merged' AND name <> object_name`
  )
  await deleteCloudObjects(core, recordNames, options)

  const chunkNames = await queryStrings(
    core.database,
    `SELECT name AS value FROM sync_items JOIN cloud_objects USING (item_tag)
     WHERE is_deleted AND type = '${OBJECT_TYPES.chunk}' AND NOT EXISTS (
       SELECT 1 FROM cloud_objects AS records WHERE records.item_tag = sync_items.item_tag
         AND records.type IN ${RECORD_TYPES} AND records.state <> 'merged')`
  )
  await deleteCloudObjects(core, chunkNames, options)
}
