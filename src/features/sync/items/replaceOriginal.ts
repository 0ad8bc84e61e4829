import { buildRenderStatements } from '@/features/enhancement/renderRequests'
import { createOriginalPath, storeOriginal } from '@/features/files/originalFiles'
import type { AppCore } from '@/features/runtime/appCore'
import type { RecordingItem } from './libraryItem'
import { buildSaveChecksumStatement } from './readLocalItem'

/**
 * Makes the verified file at `temporaryPath` the original of an existing recording, and queues its
 * render. The caller has found the current original missing or damaged.
 */
export function replaceOriginal(
  core: AppCore,
  { id, original }: RecordingItem,
  temporaryPath: string
): Promise<void> {
  const originalPath = createOriginalPath(original.extension)
  const statements = [
    {
      sql: `UPDATE recordings
            SET original_path = ?, original_size_bytes = ?, codec = ?, bit_depth = ?, pending_quality = NULL
            WHERE id = ?`,
      parameters: [originalPath, original.size_bytes, original.codec, original.bit_depth, id],
    },
    buildSaveChecksumStatement(id, originalPath, original.sha256),
    // The cache may hold audio that was derived from the damaged file.
    { sql: 'DELETE FROM cache_entries WHERE recording_id = ?', parameters: [id] },
    ...buildRenderStatements([id]),
  ]
  return storeOriginal(core, { temporaryPath, originalPath, statements })
}
