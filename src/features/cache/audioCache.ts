import { z } from 'zod'
import { jsonColumn, queryValidRows } from '@/database/rows'
import { combineLeases, type Lease } from '@/features/files/lease'
import type { Clock } from '@/services/environment'
import type { TaskOptions } from '@/services/task'
import { createId } from '@/utils/createId'
import {
  CACHE_DIRECTORY_NAME,
  CACHE_LIMIT_BYTES,
  ensureFreeSpace,
  evictCacheEntries,
  getCacheSizeBytes,
  type CacheStorage,
} from './cacheSpace'
import { createSharedTasks } from './sharedTasks'

export interface CacheRequest<Metadata> {
  recordingId: string
  kind: 'decoded' | 'analysis' | 'spectrum' | 'denoised' | 'enhanced'
  /** Everything besides the original that the content depends on. */
  inputs: string
  /** Parses the stored metadata. It also strips absolute paths from the result of `build`. */
  metadataSchema: z.ZodType<Metadata>
  estimatedSizeBytes: number
  build(outputPath: string, options: TaskOptions): Promise<Metadata>
}

export interface CacheEntry<Metadata> {
  path: string
  metadata: Metadata
}

/** Holds the files derived from originals: the latest one of each kind for each recording. */
export interface AudioCache {
  /** Returns the entry for `request`, and builds it first if it is missing. */
  acquireEntry<Metadata>(
    request: CacheRequest<Metadata>,
    options?: TaskOptions
  ): Promise<Lease<CacheEntry<Metadata>>>
}

const entryRowSchema = z.object({ path: z.string(), metadata: jsonColumn(z.unknown()) })

export function createAudioCache(storage: CacheStorage, clock: Clock): AudioCache {
  const { database, fileSystem, fileCollector } = storage
  const runSharedTask = createSharedTasks()

  async function findEntry<Metadata>(
    request: CacheRequest<Metadata>,
    leasePath: (relativePath: string) => string
  ): Promise<CacheEntry<Metadata> | null> {
    const [row] = await queryValidRows(
      database,
      entryRowSchema,
      'SELECT path, metadata FROM cache_entries WHERE recording_id = ? AND kind = ? AND inputs = ?',
      [request.recordingId, request.kind, request.inputs]
    )
    const metadata = request.metadataSchema.safeParse(row?.metadata)
    if (!row || !metadata.success) return null
    const path = leasePath(row.path)
    if (!(await fileSystem.hasFile(path))) return null

    // A full disk must not stop playback, and the order of eviction is only a heuristic.
    database
      .executeBatch([
        {
          sql: 'UPDATE cache_entries SET last_used_at = ? WHERE path = ?',
          parameters: [clock.getTimeMs(), row.path],
        },
      ])
      .catch(() => undefined)
    return { path, metadata: metadata.data }
  }

  async function buildEntry<Metadata>(
    request: CacheRequest<Metadata>,
    leasePath: (relativePath: string) => string,
    options: TaskOptions
  ): Promise<CacheEntry<Metadata>> {
    const expectedCacheSize = (await getCacheSizeBytes(storage)) + request.estimatedSizeBytes
    // The build is about to read the recording's other entries, and has not leased them yet.
    await evictCacheEntries(storage, expectedCacheSize - CACHE_LIMIT_BYTES, request.recordingId)
    await ensureFreeSpace(storage, request.estimatedSizeBytes)
    await fileSystem.createDirectory(`${fileSystem.cacheDirectory}/${CACHE_DIRECTORY_NAME}`)

    // The file is unreachable until its row is written, so it needs no temporary name.
    const relativePath = `${CACHE_DIRECTORY_NAME}/${createId()}.${request.kind}`
    const path = leasePath(relativePath)
    try {
      const metadata = request.metadataSchema.parse(await request.build(path, options))
      await database.executeBatch([
        {
          sql: 'DELETE FROM cache_entries WHERE recording_id = ? AND kind = ?',
          parameters: [request.recordingId, request.kind],
        },
        {
          sql: `INSERT INTO cache_entries
                  (path, recording_id, kind, size_bytes, last_used_at, inputs, metadata)
                VALUES (?, ?, ?, ?, ?, ?, ?)`,
          parameters: [
            relativePath,
            request.recordingId,
            request.kind,
            await fileSystem.getFileSize(path),
            clock.getTimeMs(),
            request.inputs,
            JSON.stringify(metadata),
          ],
        },
      ])
      return { path, metadata }
    } catch (error) {
      await fileSystem.deletePath(path)
      throw error
    }
  }

  return {
    acquireEntry: (request, options = {}) =>
      runSharedTask(
        `${request.recordingId} ${request.kind} ${request.inputs}`,
        (sharedOptions) =>
          combineLeases(async (hold) => {
            const leasePath = (relativePath: string): string =>
              hold(fileCollector.leaseFile(`${fileSystem.cacheDirectory}/${relativePath}`))
            return (
              (await findEntry(request, leasePath)) ?? buildEntry(request, leasePath, sharedOptions)
            )
          }),
        options
      ),
  }
}
