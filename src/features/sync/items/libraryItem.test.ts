import { expect, it } from 'vitest'
import { createTestApp } from '@dev/testing/createTestApp'
import { queryStrings } from '@/database/rows'
import { COLUMN_SCHEMAS, TABLE_NAMES } from './libraryItem'

/** Columns that travel in another form, never change, or describe only this phone's copy. */
// prettier-ignore
const OTHER_COLUMNS = {
  collection: ['id'],
  profile: ['id', 'is_default'],
  recording: [
    'id', 'edits', 'undone_edits', 'edited_duration_ms', 'duration_ms', 'original_path',
    'original_size_bytes', 'sample_rate', 'bit_depth', 'codec', 'pending_quality', 'enhance_state',
    'enhance_error_code', 'sync_state',
  ],
}

const KINDS = ['collection', 'profile', 'recording'] as const

it.each(KINDS)('accounts for every column of a %s', async (kind) => {
  const { database } = await createTestApp()

  const columns = await queryStrings(database, 'SELECT name AS value FROM pragma_table_info(?)', [
    TABLE_NAMES[kind],
  ])

  const knownColumns = [...Object.keys(COLUMN_SCHEMAS[kind].shape), ...OTHER_COLUMNS[kind]]
  expect(columns.sort()).toEqual(knownColumns.sort())
})

it.each(KINDS)('has a trigger for every synced column of a %s', async (kind) => {
  const { database } = await createTestApp()

  const triggers = await queryStrings(
    database,
    "SELECT name AS value FROM sqlite_schema WHERE type = 'trigger'"
  )

  // A collection's kind never changes.
  const columns = Object.keys(COLUMN_SCHEMAS[kind].shape).filter((column) => column !== 'kind')
  const expectedTriggers = columns.map((column) => `track_${TABLE_NAMES[kind]}_${column}`)
  expect(triggers).toEqual(expect.arrayContaining(expectedTriggers))
})
