import { queryStrings } from '@/database/rows'
import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import { ensureDefaultProfile } from '@/features/profiles/profile'
import type { AppCore } from '@/features/runtime/appCore'
import { hasErrorCode, ServiceError } from '@/services/serviceError'
import { scaleProgress, throwIfAborted, type TaskOptions } from '@/services/task'
import { buildMergedObjectStatement, listMissingObjects } from './cloud/cloudIndex'
import { OBJECT_TYPES } from './cloud/objectNames'
import { CHUNK_SIZE_BYTES, DamagedObjectError, type Vault } from './cloud/vault'
import type { DownloadDirectory } from './downloadDirectory'
import { DamagedItemError, type RecordingItem } from './items/libraryItem'
import { mergeIncomingItem } from './items/mergeIncomingItem'
import { runConcurrently } from './runConcurrently'

/** Downloads start without the user, so they leave room to record. */
const RECORDING_RESERVE_BYTES = 200 * 1000 ** 2

interface PullContext {
  core: AppCore
  vault: Vault
  downloadDirectory: DownloadDirectory
}

/** The phone that has the recording has not uploaded all of it, or the listing is late. */
class MissingChunkError extends Error {}

/** Continues after the whole chunks that `path` already holds. */
async function downloadOriginal(
  { core, vault }: PullContext,
  item: RecordingItem,
  path: string,
  options: TaskOptions
): Promise<void> {
  const { fileSystem } = core
  const chunks = await vault.listChunks(item)
  const names = chunks.map(({ name }) => name)
  if ((await listMissingObjects(core.database, names)).size > 0) throw new MissingChunkError()

  let offsetBytes = (await fileSystem.hasFile(path)) ? await fileSystem.getFileSize(path) : 0
  if (offsetBytes % CHUNK_SIZE_BYTES !== 0) {
    await fileSystem.deletePath(path)
    offsetBytes = 0
  }
  await ensureFreeSpace(core, item.original.size_bytes - offsetBytes + RECORDING_RESERVE_BYTES)
  for (const chunk of chunks.slice(offsetBytes / CHUNK_SIZE_BYTES)) {
    throwIfAborted(options.signal)
    const bytes = await vault.getChunk(chunk)
    if (!bytes) throw new MissingChunkError()
    await fileSystem.appendBytes(path, bytes)
    options.onProgress?.(chunk.offsetBytes / item.original.size_bytes)
  }

  const sizeBytes = await fileSystem.getFileSize(path)
  if (sizeBytes !== item.original.size_bytes) {
    await fileSystem.deletePath(path)
    throw new ServiceError('failed', `The system purged part of the download of id (${item.id})`)
  }
}

async function pullRecord(context: PullContext, name: string, options: TaskOptions): Promise<void> {
  const { core, vault, downloadDirectory } = context
  const item = await vault.getRecord(name)
  if (!item) return
  const itemTag = await vault.computeItemTag(item.id)

  const { isComplete } = await mergeIncomingItem(core, item, {
    cloudObject: { name, itemTag },
    async fetchOriginal(recording) {
      const path = `${await downloadDirectory.preparePath()}/${itemTag}-${recording.original.sha256}`
      await downloadOriginal(context, recording, path, options).catch(async (error: unknown) => {
        if (hasErrorCode(error, 'disk-full')) await core.fileSystem.deletePath(path)
        throw error
      })
      if ((await core.fileSystem.hashFile(path)) === recording.original.sha256) return path
      await core.fileSystem.deletePath(path)
      throw new DamagedObjectError(name)
    },
  })
  if (isComplete) await core.database.executeBatch([buildMergedObjectStatement(name)])
}

function markDamaged({ database }: AppCore, name: string, error: DamagedItemError): Promise<void> {
  // Without a damaged object, the fault is in this phone's copy of the item.
  const damagedName = error instanceof DamagedObjectError ? error.objectName : null
  return database.executeBatch([
    {
      sql: "UPDATE cloud_objects SET state = 'damaged', damaged_name = ? WHERE name = ?",
      parameters: [damagedName, name],
    },
  ])
}

/**
 * Merges each record that this phone has not merged yet. One that is damaged, incomplete or too
 * large for the disk does not stop the others; for the last, it resolves to `disk-full`.
 */
export async function pullItems(
  context: PullContext,
  options: TaskOptions
): Promise<'disk-full' | null> {
  const { core, vault } = context
  let lacksDiskSpace = false
  let pulledItemCount = 0

  async function pullItem(
    joinedNames: string,
    onProgress: TaskOptions['onProgress']
  ): Promise<void> {
    pulledItemCount += 1
    for (const name of joinedNames.split(' ')) {
      try {
        await pullRecord(context, name, { signal: options.signal, onProgress })
      } catch (error) {
        if (error instanceof DamagedItemError) await markDamaged(core, name, error)
        else if (hasErrorCode(error, 'disk-full')) lacksDiskSpace = true
        else if (!(error instanceof MissingChunkError)) throw error
      }
    }
  }

  async function pullType(type: string, typeOptions: TaskOptions): Promise<void> {
    // The records of one item form one group, so that they never merge at the same time.
    const nameGroups = await queryStrings(
      core.database,
      `SELECT group_concat(name, ' ') AS value FROM cloud_objects
       WHERE state = 'listed' AND key_id = ? AND type = ? GROUP BY item_tag`,
      [vault.keyId, type]
    )
    await runConcurrently(nameGroups, pullItem, typeOptions)
  }

  try {
    await pullType(OBJECT_TYPES.referencedRecord, scaleProgress(options, 0, 0.02))
    await pullType(OBJECT_TYPES.record, scaleProgress(options, 0.02, 1))
  } finally {
    if (pulledItemCount > 0) await ensureDefaultProfile(core)
  }
  await context.downloadDirectory.deleteContent()
  return lacksDiskSpace ? 'disk-full' : null
}
