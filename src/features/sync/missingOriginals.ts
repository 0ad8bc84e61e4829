import { z } from 'zod'
import { queryValidRows } from '@/database/rows'
import type { Database } from '@/services/database'
import type { TaskOptions } from '@/services/task'
import { OBJECT_TYPES } from './cloud/objectNames'
import { downloadOriginal, type PullContext } from './downloadOriginal'
import { readLocalItem } from './items/readLocalItem'
import { replaceOriginal } from './items/replaceOriginal'

const missingOriginalSchema = z.object({ recordingId: z.string(), recordName: z.string() })

type MissingOriginal = z.infer<typeof missingOriginalSchema>

/** Returns the reported recordings that have a record in the cloud, and no damaged one. */
export function listMissingOriginals(database: Database): Promise<MissingOriginal[]> {
  return queryValidRows(
    database,
    missingOriginalSchema,
    `SELECT recording_id AS recordingId, coalesce(object_name, min(name)) AS recordName
     FROM missing_originals CROSS JOIN sync_items ON id = recording_id
     CROSS JOIN cloud_objects USING (item_tag)
     WHERE type = '${OBJECT_TYPES.record}'
     GROUP BY recording_id HAVING NOT max(state = 'damaged')`
  )
}

/** Downloads the original and stores it, or drops the report if the file exists. */
export async function pullMissingOriginal(
  context: PullContext,
  { recordingId, recordName }: MissingOriginal,
  options: TaskOptions
): Promise<void> {
  const { core } = context
  const local = await readLocalItem(core, recordingId)
  if (local?.item.kind !== 'recording' || !local.originalPath) return
  if (await core.fileSystem.hasFile(local.originalPath)) {
    return core.database.executeBatch([
      { sql: 'DELETE FROM missing_originals WHERE recording_id = ?', parameters: [recordingId] },
    ])
  }
  const temporaryPath = await downloadOriginal(context, local.item, recordName, options)
  await replaceOriginal(core, local.item, temporaryPath)
}
