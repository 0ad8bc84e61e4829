import { JSON_LIST, queryStrings } from '@/database/rows'
import type { SqlStatement } from '@/services/database'
import type { CacheStorage } from './cacheSpace'

/** For launch: a power loss may have damaged a file that was not flushed. */
export const DROP_UNFLUSHED_ENTRIES: SqlStatement = {
  sql: 'DELETE FROM cache_entries WHERE NOT is_flushed',
}

/** Makes the new entries last beyond this launch. One that cannot be flushed is rebuilt later. */
export async function flushCacheEntries({ database, fileSystem }: CacheStorage): Promise<void> {
  const paths = await queryStrings(
    database,
    'SELECT path AS value FROM cache_entries WHERE NOT is_flushed'
  )
  const results = await Promise.allSettled(
    paths.map((path) => fileSystem.flushFile(`${fileSystem.cacheDirectory}/${path}`))
  )
  const flushedPaths = paths.filter((_, index) => results[index]?.status === 'fulfilled')
  if (flushedPaths.length === 0) return
  await database.executeBatch([
    {
      sql: `UPDATE cache_entries SET is_flushed = 1 WHERE path IN ${JSON_LIST}`,
      parameters: [JSON.stringify(flushedPaths)],
    },
  ])
}
