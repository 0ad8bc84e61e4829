import { z } from 'zod'
import { queryOneRow } from '@/database/rows'
import { runWithLease } from '@/features/files/lease'
import { resolveDataPath } from '@/features/files/originalFiles'
import type { AppCore } from '@/features/runtime/appCore'
import type { RecordingItem } from '@/features/sync/items/libraryItem'
import { replaceOriginal } from '@/features/sync/items/replaceOriginal'

const storedOriginalSchema = z.object({ path: z.string(), sha256: z.string().nullable() })

/**
 * A file that exists gives way only to the one whose checksum this phone stored. The archive can
 * hold another: the capture before its encoding, or a copy that was already damaged.
 */
async function needsRepair(core: AppCore, { id, original }: RecordingItem): Promise<boolean> {
  const { database, fileSystem, fileCollector } = core
  const stored = await queryOneRow(
    database,
    storedOriginalSchema,
    `SELECT original_path AS path, original_sha256 AS sha256
     FROM recordings JOIN sync_items USING (id) WHERE id = ?`,
    [id]
  )
  if (!stored) return false
  const lease = fileCollector.leaseFile(resolveDataPath(fileSystem, stored.path))
  return runWithLease(Promise.resolve(lease), async (path) => {
    if (!(await fileSystem.hasFile(path))) return true
    return stored.sha256 === original.sha256 && (await fileSystem.hashFile(path)) !== stored.sha256
  })
}

/** Replaces a missing or damaged original with the file at `archivedPath`. Returns whether it did. */
export async function repairOriginal(
  core: AppCore,
  item: RecordingItem,
  archivedPath: string
): Promise<boolean> {
  if (!(await needsRepair(core, item))) return false
  await replaceOriginal(core, item, archivedPath)
  return true
}
