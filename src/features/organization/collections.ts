import { z } from 'zod'
import { queryValidRows } from '@/database/rows'
import { parseTypedName } from '@/features/errors/parseTypedName'
import { UserFacingError } from '@/features/errors/userFacingError'
import { i18n } from '@/i18n'
import type { Database } from '@/services/database'
import { createId } from '@/utils/createId'
import { createTaskQueue } from '@/utils/createTaskQueue'

export const COLLECTION_KINDS = ['project', 'folder', 'tag'] as const
export const MAX_COLLECTION_NAME_LENGTH = 40

export const COLLECTION_COLORS = {
  blue: '#3E5DE7',
  purple: '#B256C9',
  cyan: '#0B8FCB',
  green: '#1F9D6B',
  orange: '#D9730D',
  pink: '#D6417E',
  gray: '#626A80',
}

const collectionSchema = z.object({
  id: z.string(),
  kind: z.enum(COLLECTION_KINDS),
  name: z.string(),
  color: z
    .string()
    .regex(/^#[0-9A-F]{6}$/i)
    .catch(COLLECTION_COLORS.gray),
})

/** A project, a folder or a tag. */
export type Collection = z.infer<typeof collectionSchema>
export type CollectionKind = Collection['kind']

export async function listCollections(database: Database): Promise<Collection[]> {
  const collections = await queryValidRows(
    database,
    collectionSchema,
    'SELECT id, kind, name, color FROM collections'
  )
  const collator = new Intl.Collator(i18n.language, { numeric: true })
  return collections.sort((first, second) => collator.compare(first.name, second.name))
}

const recordingCountSchema = z.object({ id: z.string(), count: z.number() })

/** Returns the number of recordings in each collection that has any, without Recently Deleted. */
export async function countRecordingsByCollection(
  database: Database
): Promise<Map<string, number>> {
  const rows = await queryValidRows(
    database,
    recordingCountSchema,
    `SELECT id, count(*) AS count FROM (
       SELECT project_id AS id FROM recordings WHERE deleted_at IS NULL
       UNION ALL SELECT folder_id FROM recordings WHERE deleted_at IS NULL
       UNION ALL SELECT tag_id FROM recording_tags JOIN recordings ON id = recording_id WHERE deleted_at IS NULL)
     WHERE id IS NOT NULL GROUP BY id`
  )
  return new Map(rows.map((row) => [row.id, row.count]))
}

async function requireUniqueName(
  database: Database,
  collection: Omit<Collection, 'color'>
): Promise<void> {
  const isDuplicate = (await listCollections(database)).some(
    ({ id, kind, name }) =>
      id !== collection.id &&
      kind === collection.kind &&
      name.toLowerCase() === collection.name.toLowerCase()
  )
  if (isDuplicate) {
    throw new UserFacingError(
      `Another collection of kind (${collection.kind}) has this name`,
      i18n.t('organization:errors.duplicateName')
    )
  }
}

/** Saves run one at a time, so that the second of a double tap finds the name in use. */
const enqueueSave = createTaskQueue()

/** Creates a collection, or changes the one that has `id`. Returns its id. */
export async function saveCollection(
  database: Database,
  { id = createId(), kind, name: typedName, color }: Omit<Collection, 'id'> & { id?: string }
): Promise<string> {
  const name = parseTypedName(
    typedName,
    MAX_COLLECTION_NAME_LENGTH,
    i18n.t('organization:errors.nameLength', { limit: MAX_COLLECTION_NAME_LENGTH })
  )
  await enqueueSave(async () => {
    await requireUniqueName(database, { id, kind, name })
    await database.executeBatch([
      {
        sql: `INSERT INTO collections (id, kind, name, color) VALUES (?, ?, ?, ?)
              ON CONFLICT (id) DO UPDATE SET name = excluded.name, color = excluded.color`,
        parameters: [id, kind, name, color],
      },
    ])
  })
  return id
}

/** Its recordings stay in the library. */
export function deleteCollection(database: Database, collectionId: string): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM collections WHERE id = ?', parameters: [collectionId] },
  ])
}
