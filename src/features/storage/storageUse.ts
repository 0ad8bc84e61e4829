import { queryNumber } from '@/database/rows'
import { clearCache, getCacheSizeBytes } from '@/features/cache/cacheSpace'
import { deleteRetainedFiles, getRetainedSizeBytes } from '@/features/files/temporaryFiles'
import type { AppCore } from '@/features/runtime/appCore'

export const STORAGE_CATEGORIES = ['recordings', 'recentlyDeleted', 'cache', 'database'] as const

export type StorageCategory = (typeof STORAGE_CATEGORIES)[number]

export interface StorageUse {
  bytesByCategory: Record<StorageCategory, number>
  totalBytes: number
  freeBytes: number
}

/** The audio cache, and the exported files that other apps have been given. */
async function getClearableSizeBytes(core: AppCore): Promise<number> {
  return (await getCacheSizeBytes(core)) + (await getRetainedSizeBytes(core.fileSystem))
}

export async function readStorageUse(core: AppCore): Promise<StorageUse> {
  const sumOriginals = (condition: string): Promise<number> =>
    queryNumber(core.database, `SELECT sum(original_size_bytes) FROM recordings WHERE ${condition}`)
  const bytesByCategory = {
    recordings: await sumOriginals('deleted_at IS NULL'),
    recentlyDeleted: await sumOriginals('deleted_at IS NOT NULL'),
    cache: await getClearableSizeBytes(core),
    database: await queryNumber(
      core.database,
      'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size'
    ),
  }
  return {
    bytesByCategory,
    totalBytes: Object.values(bytesByCategory).reduce((sum, byteCount) => sum + byteCount),
    freeBytes: await core.fileSystem.getFreeSpaceBytes(),
  }
}

/** Clears the cache, retries the work that waits for space, and returns the bytes freed. */
export async function freeCacheSpace(core: AppCore): Promise<number> {
  const previousBytes = await getClearableSizeBytes(core)
  await deleteRetainedFiles(core.fileSystem)
  await clearCache(core)
  const freedBytes = previousBytes - (await getClearableSizeBytes(core))
  await core.jobQueue.retryWaitingJobs()
  return Math.max(0, freedBytes)
}
