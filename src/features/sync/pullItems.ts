import { queryStrings } from '@/database/rows'
import { ensureDefaultProfile } from '@/features/profiles/profile'
import type { AppCore } from '@/features/runtime/appCore'
import { hasErrorCode } from '@/services/serviceError'
import { scaleProgress, type TaskOptions } from '@/services/task'
import { buildMergedObjectStatement } from './cloud/cloudIndex'
import { OBJECT_TYPES } from './cloud/objectNames'
import { DamagedObjectError } from './cloud/vault'
import { downloadOriginal, MissingChunkError, type PullContext } from './downloadOriginal'
import { DamagedItemError } from './items/libraryItem'
import { mergeIncomingItem } from './items/mergeIncomingItem'
import { listMissingOriginals, pullMissingOriginal } from './missingOriginals'
import { runConcurrently } from './runConcurrently'

async function pullRecord(context: PullContext, name: string, options: TaskOptions): Promise<void> {
  const { core, vault } = context
  const item = await vault.getRecord(name)
  if (!item) return
  const itemTag = await vault.computeItemTag(item.id)

  const { isComplete } = await mergeIncomingItem(core, item, {
    cloudObject: { name, itemTag },
    fetchOriginal: (recording) => downloadOriginal(context, recording, name, options),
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
 * Merges each record that this phone has not merged yet, and downloads the originals reported as
 * missing. One that is damaged, incomplete or too large for the disk does not stop the others; for
 * the last, it resolves to `disk-full`.
 */
export async function pullItems(
  context: PullContext,
  options: TaskOptions
): Promise<'disk-full' | null> {
  const { core, vault } = context
  let lacksDiskSpace = false
  let pulledItemCount = 0

  async function handleItemError(recordName: string, error: unknown): Promise<void> {
    if (error instanceof DamagedItemError) await markDamaged(core, recordName, error)
    else if (hasErrorCode(error, 'disk-full')) lacksDiskSpace = true
    else if (!(error instanceof MissingChunkError)) throw error
  }

  async function pullItem(
    joinedNames: string,
    onProgress: TaskOptions['onProgress']
  ): Promise<void> {
    pulledItemCount += 1
    for (const name of joinedNames.split(' ')) {
      await pullRecord(context, name, { signal: options.signal, onProgress }).catch(
        (error: unknown) => handleItemError(name, error)
      )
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
  for (const missingOriginal of await listMissingOriginals(core.database)) {
    await pullMissingOriginal(context, missingOriginal, { signal: options.signal }).catch(
      (error: unknown) => handleItemError(missingOriginal.recordName, error)
    )
  }
  await context.downloadDirectory.deleteContent()
  return lacksDiskSpace ? 'disk-full' : null
}
