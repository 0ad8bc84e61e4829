import { JSON_LIST, queryNumber, queryStrings } from '@/database/rows'
import type { AppCore } from '@/features/runtime/appCore'
import type { Database, SqlStatement } from '@/services/database'
import type { TaskOptions } from '@/services/task'
import { runConcurrently } from '../runConcurrently'
import { NAME_PREFIX } from './objectNames'

export class NewerCloudFormatError extends Error {}

/**
 * Copies the cloud's listing into `cloud_objects`, so that SQLite, and not the JS thread, compares
 * it with the library. Files that Tonewell did not write are ignored.
 */
export async function refreshCloudIndex({ database, cloudStore }: AppCore): Promise<void> {
  const parameters = [JSON.stringify(await cloudStore.listObjects())]
  const newerObjectCount = await queryNumber(
    database,
    `SELECT count(*) FROM json_each(?)
     WHERE value GLOB 'tw[0-9]*.*' AND value NOT GLOB '${NAME_PREFIX}*'`,
    parameters
  )
  if (newerObjectCount > 0) {
    throw new NewerCloudFormatError(`${newerObjectCount} objects have an unknown format version`)
  }
  await database.executeBatch([
    { sql: `DELETE FROM cloud_objects WHERE name NOT IN ${JSON_LIST}`, parameters },
    {
      sql: `INSERT OR IGNORE INTO cloud_objects (name)
            SELECT value FROM json_each(?) WHERE value GLOB '${NAME_PREFIX}????????????????.?.*'`,
      parameters,
    },
  ])
}

/** Records an object whose content this phone holds, because it uploaded or merged it. */
export function buildMergedObjectStatement(name: string): SqlStatement {
  return {
    sql: "INSERT OR REPLACE INTO cloud_objects (name, state) VALUES (?, 'merged')",
    parameters: [name],
  }
}

export async function listMissingObjects(
  database: Database,
  names: string[]
): Promise<Set<string>> {
  const sql = 'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT name FROM cloud_objects)'
  return new Set(await queryStrings(database, sql, [JSON.stringify(names)]))
}

export async function deleteCloudObjects(
  { database, cloudStore }: AppCore,
  names: string[],
  options: TaskOptions
): Promise<void> {
  if (names.length === 0) return
  await runConcurrently(names, (name) => cloudStore.deleteObject(name), options)
  await database.executeBatch([
    {
      sql: `DELETE FROM cloud_objects WHERE name IN ${JSON_LIST}`,
      parameters: [JSON.stringify(names)],
    },
  ])
}
