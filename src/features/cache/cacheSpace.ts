import { z } from 'zod'
import { JSON_LIST, queryNumber, queryStrings, queryValidRows } from '@/database/rows'
import type { FileCollector } from '@/features/files/fileCollector'
import type { Database } from '@/services/database'
import type { FileSystem } from '@/services/fileSystem'
import { ServiceError } from '@/services/serviceError'

export interface CacheStorage {
  database: Database
  fileSystem: FileSystem
  fileCollector: FileCollector
}

export const CACHE_DIRECTORY_NAME = 'audio'
export const CACHE_LIMIT_BYTES = 2 * 1024 ** 3

/** Processing leaves this much free, so that the database can still be written. */
const RESERVED_SPACE_BYTES = 50 * 1000 ** 2

const entrySizeSchema = z.object({ path: z.string(), size_bytes: z.number() })

export function getCacheSizeBytes({ database }: CacheStorage): Promise<number> {
  return queryNumber(database, 'SELECT sum(size_bytes) FROM cache_entries')
}

/**
 * Deletes entries that are not in use, least recently used first, until `byteCount` is freed. The
 * entries of `keptRecordingId` stay.
 */
export async function evictCacheEntries(
  storage: CacheStorage,
  byteCount: number,
  keptRecordingId: string | null = null
): Promise<void> {
  if (byteCount <= 0) return
  const { database, fileSystem, fileCollector } = storage
  const entries = await queryValidRows(
    database,
    entrySizeSchema,
    `SELECT path, size_bytes FROM cache_entries WHERE recording_id IS NOT ?
     ORDER BY last_used_at, rowid`,
    [keptRecordingId]
  )

  const evictedPaths: string[] = []
  let evictedBytes = 0
  for (const entry of entries) {
    if (evictedBytes >= byteCount) break
    if (fileCollector.isFileLeased(`${fileSystem.cacheDirectory}/${entry.path}`)) continue
    evictedPaths.push(entry.path)
    evictedBytes += entry.size_bytes
  }
  await database.executeBatch([
    {
      sql: `DELETE FROM cache_entries WHERE path IN ${JSON_LIST}`,
      parameters: [JSON.stringify(evictedPaths)],
    },
  ])
  await fileCollector.deleteObsoleteFiles()
}

/** Deletes every entry that is not in use. */
export function clearCache(storage: CacheStorage): Promise<void> {
  return evictCacheEntries(storage, Infinity)
}

/** Evicts from the cache if needed, and rejects with `disk-full` unless `byteCount` then fits. */
export async function ensureFreeSpace(storage: CacheStorage, byteCount: number): Promise<void> {
  const requiredBytes = byteCount + RESERVED_SPACE_BYTES
  const missingBytes = requiredBytes - (await storage.fileSystem.getFreeSpaceBytes())
  if (missingBytes <= 0) return

  await evictCacheEntries(storage, missingBytes)
  const freeBytes = await storage.fileSystem.getFreeSpaceBytes()
  if (freeBytes < requiredBytes) {
    throw new ServiceError(
      'disk-full',
      `freeBytes (${freeBytes}) is less than requiredBytes (${requiredBytes})`
    )
  }
}

/** For launch: deletes the files of builds that a killed process did not finish. */
export async function deleteUnfinishedCacheFiles({
  database,
  fileSystem,
}: CacheStorage): Promise<void> {
  const files = await fileSystem.listDirectory(
    `${fileSystem.cacheDirectory}/${CACHE_DIRECTORY_NAME}`
  )
  const unfinishedPaths = await queryStrings(
    database,
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT path FROM cache_entries)',
    [JSON.stringify(files.map((file) => `${CACHE_DIRECTORY_NAME}/${file.name}`))]
  )
  for (const path of unfinishedPaths) {
    await fileSystem.deletePath(`${fileSystem.cacheDirectory}/${path}`)
  }
}
