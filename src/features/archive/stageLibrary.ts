import { z } from 'zod'
import { queryOneRow, queryStrings } from '@/database/rows'
import { buildFileName } from '@/features/export/fileNames'
import { formatPlainText } from '@/features/export/transcriptText'
import { getFileExtension, resolveDataPath } from '@/features/files/originalFiles'
import type { AppCore } from '@/features/runtime/appCore'
import { DamagedItemError } from '@/features/sync/items/libraryItem'
import { buildSaveChecksumStatement, readLocalItem } from '@/features/sync/items/readLocalItem'
import { hasErrorCode } from '@/services/serviceError'
import { throwIfAborted, type TaskOptions } from '@/services/task'
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  ITEMS_DIRECTORY,
  MANIFEST_FILE_NAME,
  ORIGINALS_DIRECTORY,
  TRANSCRIPTS_DIRECTORY,
  type Manifest,
} from './archiveFormat'

/** The directory that becomes the archive. */
interface Staging {
  directory: string
  buildBaseName(title: string): string
  fileCount: number
}

const originalRowSchema = z.object({ title: z.string().catch(''), path: z.string() })

/** Returns a function that gives each title a name that no file system takes for an earlier one. */
function createBaseNamer(): (title: string) => string {
  const useCounts = new Map<string, number>()
  const usedNames = new Set<string>()
  const foldName = (name: string): string => name.normalize('NFC').toLowerCase()

  return (title) => {
    const baseName = buildFileName(title, '').slice(0, -1)
    let count = useCounts.get(foldName(baseName)) ?? 0
    let name
    do {
      count += 1
      name = count === 1 ? baseName : `${baseName} (${count})`
    } while (usedNames.has(foldName(name)))
    useCounts.set(foldName(baseName), count)
    usedNames.add(foldName(name))
    return name
  }
}

/** Copies a recording's original under its title. Returns null for any other item. */
async function stageOriginal(
  core: AppCore,
  id: string,
  staging: Staging
): Promise<{ baseName: string; sha256: string } | null> {
  const sql = 'SELECT title, original_path AS path FROM recordings WHERE id = ?'
  const row = await queryOneRow(core.database, originalRowSchema, sql, [id])
  if (!row) return null
  const baseName = staging.buildBaseName(row.title)
  const path = `${staging.directory}/${ORIGINALS_DIRECTORY}/${baseName}.${getFileExtension(row.path)}`
  const lease = core.fileCollector.leaseFile(resolveDataPath(core.fileSystem, row.path))
  await core.fileSystem.copyFile(lease.value, path).finally(lease.release)
  staging.fileCount += 1
  const sha256 = await core.fileSystem.hashFile(path)
  // A later restore needs the checksum to tell a damaged original from an intact one.
  await core.database.executeBatch([buildSaveChecksumStatement(id, row.path, sha256)])
  return { baseName, sha256 }
}

/** Returns the absolute path of the new file. */
async function stageText(
  { fileSystem }: AppCore,
  staging: Staging,
  relativePath: string,
  text: string
): Promise<string> {
  const path = `${staging.directory}/${relativePath}`
  await fileSystem.writeText(path, text)
  staging.fileCount += 1
  return path
}

/** Writes one item's files, and returns the checksum of its JSON file; null if it was deleted. */
async function stageItem(core: AppCore, id: string, staging: Staging): Promise<string | null> {
  // The audio goes first, so that it is exported even when its row is corrupt.
  const original = await stageOriginal(core, id, staging)
  const item = (await readLocalItem(core, id, original?.sha256))?.item
  if (!item || item.kind === 'tombstone') return null

  const segments = item.kind === 'recording' ? item.values.transcript?.segments : undefined
  if (original && segments?.length) {
    const transcriptPath = `${TRANSCRIPTS_DIRECTORY}/${original.baseName}.txt`
    await stageText(core, staging, transcriptPath, formatPlainText(segments))
  }
  const itemPath = `${ITEMS_DIRECTORY}/${item.id}.json`
  return core.fileSystem.hashFile(await stageText(core, staging, itemPath, JSON.stringify(item)))
}

/** Writes the content of an archive into the empty `directory`. */
export async function stageLibrary(
  core: AppCore,
  directory: string,
  options: TaskOptions
): Promise<{ fileCount: number; damagedCount: number }> {
  const staging = { directory, buildBaseName: createBaseNamer(), fileCount: 0 }
  for (const name of [ORIGINALS_DIRECTORY, TRANSCRIPTS_DIRECTORY, ITEMS_DIRECTORY]) {
    await core.fileSystem.createDirectory(`${directory}/${name}`)
  }
  const ids = await queryStrings(
    core.database,
    `SELECT id AS value FROM sync_items LEFT JOIN recordings USING (id) WHERE NOT is_deleted
     ORDER BY kind = 'recording', kind = 'defaults', created_at`
  )
  const checksums: string[] = []
  let damagedCount = 0
  for (const [index, id] of ids.entries()) {
    throwIfAborted(options.signal)
    try {
      const checksum = await stageItem(core, id, staging)
      if (checksum) checksums.push(checksum)
    } catch (error) {
      if (!(error instanceof DamagedItemError || hasErrorCode(error, 'file-not-found'))) throw error
      damagedCount += 1
    }
    options.onProgress?.((index + 1) / ids.length)
  }

  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    exported_at: new Date(core.clock.getTimeMs()).toISOString(),
    item_checksums: checksums,
  }
  await stageText(core, staging, MANIFEST_FILE_NAME, JSON.stringify(manifest, null, 2))
  return { fileCount: staging.fileCount, damagedCount }
}
