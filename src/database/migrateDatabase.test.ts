import { describe, expect, it } from 'vitest'
import { createHostDatabase } from '@dev/host/createHostDatabase'
import { insertRecordingRow } from '@dev/testing/insertRecordingRows'
import { migrateDatabase, NewerDatabaseError } from './migrateDatabase'
import { observeDatabase } from './observeDatabase'

async function createMigratedDatabase() {
  const database = observeDatabase(createHostDatabase(':memory:'))
  await migrateDatabase(database)
  return database
}

describe('migrateDatabase', () => {
  it('keeps the rows of a current database', async () => {
    const database = await createMigratedDatabase()
    await insertRecordingRow(database, { id: 'kept' })

    await migrateDatabase(database)

    expect(await database.executeQuery('SELECT id FROM recordings')).toEqual([{ id: 'kept' }])
  })

  it('refuses a database of a newer version', async () => {
    const database = await createMigratedDatabase()
    await database.executeQuery('PRAGMA user_version = 1000')

    await expect(migrateDatabase(database)).rejects.toThrow(NewerDatabaseError)
  })
})

describe('observeDatabase', () => {
  it.each([
    [
      "INSERT OR REPLACE INTO collections (id, kind, name, color) VALUES ('id', 'tag', '', '')",
      'collections',
    ],
    ["UPDATE OR IGNORE recordings SET title = ''", 'recordings'],
    ['WITH selection AS (SELECT id FROM recordings) DELETE FROM markers', 'markers'],
  ])('reports the target of %s', async (sql, expectedTable) => {
    const database = await createMigratedDatabase()
    const reportedTables: string[] = []
    database.subscribeToWrites((tables) => reportedTables.push(...tables))

    await database.executeBatch([{ sql }])

    expect(reportedTables).toEqual([expectedTable])
  })
})
