import { queryNumber, queryStrings } from '@/database/rows'
import { CACHE_DIRECTORY_NAME } from '@/features/cache/cacheSpace'
import { ORIGINALS_DIRECTORY_NAME, resolveDataPath } from '@/features/files/originalFiles'
import { deleteTemporaryFiles } from '@/features/files/temporaryFiles'
import { ensureDefaultProfile } from '@/features/profiles/profile'
import type { AppCore } from '@/features/runtime/appCore'
import type { AppRuntime } from '@/features/runtime/appRuntime'
import { RETIRE_ACTIVE_KEY } from '@/features/sync/cloud/syncKeys'
import type { FileSystem } from '@/services/fileSystem'

/**
 * Every other table is emptied, including one added later. Sync's own go first, so that its
 * triggers find no item and leave no tombstone.
 */
const ERASED_TABLES = `
  SELECT name AS value FROM pragma_table_list
  WHERE schema = 'main' AND type = 'table' AND name NOT LIKE 'sqlite_%'
    AND name NOT IN ('entitlement', 'sync_keys', 'obsolete_files', 'pending_erasure')
  ORDER BY name <> 'sync_items'`

async function deleteCaches(fileSystem: FileSystem): Promise<void> {
  await deleteTemporaryFiles(fileSystem)
  await fileSystem.deletePath(`${fileSystem.cacheDirectory}/${CACHE_DIRECTORY_NAME}`)
  // Libraries keep copies of picked and shared files here too. iOS protects some of its own entries.
  for (const { name } of await fileSystem.listDirectory(fileSystem.cacheDirectory)) {
    await fileSystem.deletePath(`${fileSystem.cacheDirectory}/${name}`).catch(() => undefined)
  }
}

/** A request can hold audio that was shared with the app and not imported yet. */
async function discardSystemRequests({ systemRequests }: AppCore): Promise<void> {
  for (const { id } of await systemRequests.listRequests()) {
    await systemRequests.completeRequest(id, {})
  }
}

/** One transaction decides the deletion: before it nothing is lost, and after it nothing returns. */
async function commitDeletion({ database }: AppCore, originalPaths: string[]): Promise<void> {
  const tableNames = await queryStrings(database, ERASED_TABLES)
  await database.executeBatch([
    ...tableNames.map((name) => ({ sql: `DELETE FROM ${name}` })),
    { sql: "INSERT INTO search_index (search_index) VALUES ('delete-all')" },
    {
      sql: "INSERT OR REPLACE INTO obsolete_files (path, directory) SELECT value, 'data' FROM json_each(?)",
      parameters: [JSON.stringify(originalPaths)],
    },
    ...RETIRE_ACTIVE_KEY,
    { sql: 'INSERT OR IGNORE INTO pending_erasure (id) VALUES (1)' },
  ])
}

/**
 * Removes what a committed deletion leaves in files: originals, free pages and the write-ahead log.
 * Call it at launch too, for a deletion that was killed. It never touches newer recordings.
 */
export async function finishDataDeletion(core: AppCore): Promise<void> {
  const { database } = core
  if (!(await queryNumber(database, 'SELECT count(*) FROM pending_erasure'))) return
  await core.fileCollector.deleteObsoleteFiles()
  await database.executeQuery('VACUUM')
  await database.executeQuery('PRAGMA wal_checkpoint(TRUNCATE)')
  await database.executeBatch([{ sql: 'DELETE FROM pending_erasure' }])
}

async function eraseLibrary(runtime: AppRuntime): Promise<void> {
  const { fileSystem } = runtime
  await Promise.all([runtime.importQueue.stop(), runtime.jobQueue.waitUntilIdle()])
  // The caches go first, to free the space that the transaction needs on a full disk.
  await deleteCaches(fileSystem)
  await discardSystemRequests(runtime)
  await runtime.settings.resetSettings()

  const originalsDirectory = resolveDataPath(fileSystem, ORIGINALS_DIRECTORY_NAME)
  const originalPaths = (await fileSystem.listDirectory(originalsDirectory)).map(
    ({ name }) => `${ORIGINALS_DIRECTORY_NAME}/${name}`
  )
  await commitDeletion(runtime, originalPaths)
  await ensureDefaultProfile(runtime)
  // The file collector would wait for a player's lease.
  for (const path of originalPaths) await fileSystem.deletePath(resolveDataPath(fileSystem, path))
  await finishDataDeletion(runtime)
}

/**
 * Erases the library and the settings, turns sync off and queues the deletion of the cloud copy.
 * The purchase stays, and Natural is the default profile again.
 */
export async function deleteAllData(runtime: AppRuntime): Promise<void> {
  const resumeJobs = runtime.jobQueue.pauseJobs()
  await runtime.backgroundWork
    .runInBackground('processing', () => runtime.syncEngine.runPaused(() => eraseLibrary(runtime)))
    .finally(resumeJobs)
}
