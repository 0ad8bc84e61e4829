import { format } from 'date-fns'
import { z } from 'zod'
import { queryNumber, queryOneRow, queryStrings } from '@/database/rows'
import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import { buildFileName } from '@/features/export/fileNames'
import { formatPlainText } from '@/features/export/transcriptText'
import { getFileExtension, resolveDataPath } from '@/features/files/originalFiles'
import { createTemporaryDirectory, runInTemporaryDirectory } from '@/features/files/temporaryFiles'
import type { AppCore } from '@/features/runtime/appCore'
import { DamagedItemError } from '@/features/sync/items/libraryItem'
import { readLocalItem } from '@/features/sync/items/readLocalItem'
import type { FileSystem } from '@/services/fileSystem'
import { hasErrorCode } from '@/services/serviceError'
import {
  addProgressListener,
  scaleProgress,
  throwIfAborted,
  type TaskOptions,
} from '@/services/task'
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  ITEMS_DIRECTORY,
  MANIFEST_FILE_NAME,
  ORIGINALS_DIRECTORY,
  TRANSCRIPTS_DIRECTORY,
  type Manifest,
} from './archiveFormat'

export interface ExportedArchive {
  /** A temporary file, which lasts until the next export or launch. */
  path: string
  /** Items that a restore will lack. The audio of such a recording is included if it exists. */
  damagedCount: number
}

const STAGING_PROGRESS_FRACTION = 0.5

/** Another app can read an archive after the share sheet closes, so the next export deletes it. */
const previousOutputDirectories = new WeakMap<FileSystem, string>()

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
  directory: string,
  buildBaseName: (title: string) => string
): Promise<{ baseName: string; sha256: string } | null> {
  const sql = 'SELECT title, original_path AS path FROM recordings WHERE id = ?'
  const row = await queryOneRow(core.database, originalRowSchema, sql, [id])
  if (!row) return null
  const baseName = buildBaseName(row.title)
  const path = `${directory}/${ORIGINALS_DIRECTORY}/${baseName}.${getFileExtension(row.path)}`
  const lease = core.fileCollector.leaseFile(resolveDataPath(core.fileSystem, row.path))
  await core.fileSystem.copyFile(lease.value, path).finally(lease.release)
  return { baseName, sha256: await core.fileSystem.hashFile(path) }
}

/** Writes one item's files, and returns the checksum of its JSON file; null if it was deleted. */
async function stageItem(
  core: AppCore,
  id: string,
  directory: string,
  buildBaseName: (title: string) => string
): Promise<string | null> {
  const { fileSystem } = core
  // The audio goes first, so that it is exported even when its row is corrupt.
  const original = await stageOriginal(core, id, directory, buildBaseName)
  const item = (await readLocalItem(core, id, original?.sha256))?.item
  if (!item || item.kind === 'tombstone') return null

  const segments = item.kind === 'recording' ? item.values.transcript?.segments : undefined
  if (original && segments?.length) {
    const transcriptPath = `${directory}/${TRANSCRIPTS_DIRECTORY}/${original.baseName}.txt`
    await fileSystem.writeText(transcriptPath, formatPlainText(segments))
  }
  const itemPath = `${directory}/${ITEMS_DIRECTORY}/${item.id}.json`
  await fileSystem.writeText(itemPath, JSON.stringify(item))
  return fileSystem.hashFile(itemPath)
}

/** Returns the number of damaged items. */
async function stageLibrary(
  core: AppCore,
  directory: string,
  options: TaskOptions
): Promise<number> {
  for (const name of [ORIGINALS_DIRECTORY, TRANSCRIPTS_DIRECTORY, ITEMS_DIRECTORY]) {
    await core.fileSystem.createDirectory(`${directory}/${name}`)
  }
  const ids = await queryStrings(
    core.database,
    `SELECT id AS value FROM sync_items LEFT JOIN recordings USING (id) WHERE NOT is_deleted
     ORDER BY kind = 'recording', kind = 'defaults', created_at`
  )
  const buildBaseName = createBaseNamer()
  const checksums: string[] = []
  let damagedCount = 0
  for (const [index, id] of ids.entries()) {
    throwIfAborted(options.signal)
    try {
      const checksum = await stageItem(core, id, directory, buildBaseName)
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
  const manifestText = JSON.stringify(manifest, null, 2)
  await core.fileSystem.writeText(`${directory}/${MANIFEST_FILE_NAME}`, manifestText)
  return damagedCount
}

async function writeArchive(core: AppCore, options: TaskOptions): Promise<ExportedArchive> {
  const { fileSystem } = core
  const previousDirectory = previousOutputDirectories.get(fileSystem)
  if (previousDirectory) await fileSystem.deletePath(previousDirectory)
  // The ZIP library cannot rename entries, so it needs a named copy of each original beside the archive.
  const sql = 'SELECT sum(original_size_bytes) FROM recordings'
  await ensureFreeSpace(core, 2 * (await queryNumber(core.database, sql)))

  const outputDirectory = await createTemporaryDirectory(fileSystem)
  previousOutputDirectories.set(fileSystem, outputDirectory)
  const path = `${outputDirectory}/Tonewell ${format(core.clock.getTimeMs(), 'yyyy-MM-dd')}.zip`
  try {
    return await runInTemporaryDirectory(fileSystem, async (directory) => {
      const stagingOptions = scaleProgress(options, 0, STAGING_PROGRESS_FRACTION)
      const damagedCount = await stageLibrary(core, directory, stagingOptions)
      const zipOptions = scaleProgress(options, STAGING_PROGRESS_FRACTION, 1)
      await core.zipArchiver.createArchive(directory, path, zipOptions)
      return { path, damagedCount }
    })
  } catch (error) {
    await fileSystem.deletePath(outputDirectory)
    throw error
  }
}

/** Writes the whole library, Recently Deleted included, to one ZIP file. */
export async function exportArchive(
  core: AppCore,
  options: TaskOptions = {}
): Promise<ExportedArchive> {
  // An encoding would replace an original between its copy and its checksum.
  const resumeJobs = core.jobQueue.pauseJobs()
  try {
    await core.jobQueue.waitUntilIdle()
    return await core.backgroundWork.runInBackground('processing', (reportProgress) =>
      writeArchive(core, addProgressListener(options, reportProgress))
    )
  } finally {
    resumeJobs()
  }
}
