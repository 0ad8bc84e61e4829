import { z } from 'zod'
import type { Database } from '@/services/database'
import { queryOneRow } from './rows'
import { batchesSchema } from './schema/batches'
import { capturesSchema } from './schema/captures'
import { processingSchema } from './schema/processing'
import { profilesSchema } from './schema/profiles'
import { recordingsSchema } from './schema/recordings'
import { searchSchema } from './schema/search'
import { syncSchema } from './schema/sync'
import { transcriptsSchema } from './schema/transcripts'

/** Migration N takes the database from `user_version` N to N + 1. Never edit a released one. */
const MIGRATIONS: string[][] = [
  [
    ...profilesSchema,
    ...recordingsSchema,
    ...capturesSchema,
    ...processingSchema,
    ...batchesSchema,
    ...transcriptsSchema,
    ...searchSchema,
    ...syncSchema,
  ],
]

export class NewerDatabaseError extends Error {}

/** Configures the connection and applies each missing migration in its own transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  await database.executeQuery('PRAGMA foreign_keys = ON')
  await database.executeQuery('PRAGMA journal_mode = WAL')
  // A commit must survive a power loss, because files are deleted on the strength of it.
  await database.executeQuery('PRAGMA synchronous = FULL')
  // Android gives SQLite no temporary directory.
  await database.executeQuery('PRAGMA temp_store = MEMORY')

  const versionSchema = z.object({ user_version: z.number() })
  const versionRow = await queryOneRow(database, versionSchema, 'PRAGMA user_version')
  const storedVersion = versionRow?.user_version ?? 0
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version (${storedVersion}) exceeds the supported version (${MIGRATIONS.length})`
    )
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue
    const statements = [...migration, `PRAGMA user_version = ${index + 1}`]
    await database.executeBatch(statements.map((sql) => ({ sql })))
  }
}
