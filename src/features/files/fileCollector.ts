import { z } from 'zod'
import { subscribeToTables, type ObservedDatabase } from '@/database/observeDatabase'
import { JSON_LIST, queryValidRows } from '@/database/rows'
import type { FileSystem } from '@/services/fileSystem'
import { createSerialRunner } from '@/utils/createSerialRunner'
import { logError } from '@/utils/logError'
import type { Lease } from './lease'

/** Deletes the files listed in `obsolete_files`, as soon as no lease holds them. */
export interface FileCollector {
  /** `path` is absolute. */
  leaseFile(path: string): Lease<string>
  isFileLeased(path: string): boolean
  deleteObsoleteFiles(): Promise<void>
  stop(): Promise<void>
}

const obsoleteFileSchema = z.object({ path: z.string(), directory: z.enum(['data', 'cache']) })

export function createFileCollector(
  database: ObservedDatabase,
  fileSystem: FileSystem
): FileCollector {
  const leasesByPath = new Map<string, Set<Lease<string>>>()
  const leasedObsoletePaths = new Set<string>()
  let isStopped = false

  const runner = createSerialRunner(async () => {
    if (isStopped) return
    const files = await queryValidRows(
      database,
      obsoleteFileSchema,
      'SELECT path, directory FROM obsolete_files WHERE NOT is_staged'
    )
    const deletedPaths: string[] = []
    for (const file of files) {
      const root = file.directory === 'data' ? fileSystem.dataDirectory : fileSystem.cacheDirectory
      const absolutePath = `${root}/${file.path}`
      if (leasesByPath.has(absolutePath)) {
        leasedObsoletePaths.add(absolutePath)
        continue
      }
      // A file that cannot be deleted stays listed for the next run, and does not hold up the rest.
      await fileSystem.deletePath(absolutePath).then(() => deletedPaths.push(file.path), logError)
    }
    if (deletedPaths.length === 0) return
    await database.executeBatch([
      {
        sql: `DELETE FROM obsolete_files WHERE path IN ${JSON_LIST}`,
        parameters: [JSON.stringify(deletedPaths)],
      },
    ])
  })
  const scheduleCollection = (): void => void runner.requestRun().catch(logError)
  const unsubscribe = subscribeToTables(
    database,
    ['recordings', 'cache_entries'],
    scheduleCollection
  )

  return {
    leaseFile(path) {
      const leases = leasesByPath.get(path) ?? new Set()
      const lease = {
        value: path,
        release() {
          if (!leases.delete(lease) || leases.size > 0) return
          leasesByPath.delete(path)
          if (leasedObsoletePaths.delete(path)) scheduleCollection()
        },
      }
      leasesByPath.set(path, leases.add(lease))
      return lease
    },
    isFileLeased: (path) => leasesByPath.has(path),
    deleteObsoleteFiles: runner.requestRun,
    async stop() {
      isStopped = true
      unsubscribe()
      await runner.waitUntilIdle()
    },
  }
}
