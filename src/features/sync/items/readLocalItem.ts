import { z } from 'zod'
import { jsonColumn, queryOneRow } from '@/database/rows'
import { getFileExtension, resolveDataPath } from '@/features/files/originalFiles'
import type { AppCore } from '@/features/runtime/appCore'
import type { SqlStatement } from '@/services/database'
import { hasErrorCode } from '@/services/serviceError'
import {
  COLUMN_SCHEMAS,
  DamagedItemError,
  libraryItemSchema,
  TABLE_NAMES,
  type LibraryItem,
} from './libraryItem'

/** An item as this phone holds it. */
export interface LocalItem {
  item: LibraryItem
  /** Pass it to a write, which then fails if the item has changed since. */
  changeCount: number
  /** The absolute path of a recording's original. */
  originalPath: string | null
}

const JSON_COLUMNS = ['keywords', 'reference_spectrum']

/** Malformed JSON becomes `false`, so that it fails the schema instead of the query. */
function selectJson(column: string): string {
  return `json(iif(${column} IS NULL OR json_valid(${column}), ${column}, 'false'))`
}

function selectColumns(kind: keyof typeof COLUMN_SCHEMAS): string {
  return Object.keys(COLUMN_SCHEMAS[kind].shape)
    .map((column) => {
      const source = `${TABLE_NAMES[kind]}.${column}`
      return `'${column}', ${JSON_COLUMNS.includes(column) ? selectJson(source) : source}`
    })
    .join(', ')
}

const SELECT_TRANSCRIPT = `
  SELECT json_object('language_tag', language_tag, 'has_corrections', has_corrections, 'segments', (
    SELECT json_group_array(json_object('startMs', start_ms, 'endMs', end_ms, 'text', text,
      'confidence', confidence, 'words', ${selectJson('words')}))
    FROM (SELECT * FROM transcript_segments WHERE recording_id = ?1 ORDER BY segment_index)))
  FROM transcripts WHERE recording_id = ?1`

const SELECT_RECORDING = `
  SELECT json_object(
    'values', json_object(${selectColumns('recording')},
      'edits', json_object('applied', ${selectJson('edits')}, 'undone', ${selectJson('undone_edits')},
        'history', ${selectJson('edit_history')}),
      'transcript', json((${SELECT_TRANSCRIPT})),
      'chapters', json((SELECT json_group_array(json_object('startMs', start_ms, 'title', title))
        FROM (SELECT * FROM chapters WHERE recording_id = ?1 ORDER BY start_ms)))),
    'original', json_object('size_bytes', original_size_bytes, 'duration_ms', duration_ms,
      'sample_rate', sample_rate, 'bit_depth', bit_depth, 'codec', codec),
    'tags', json((SELECT json_group_object(tag_id, json('true'))
      FROM recording_tags WHERE recording_id = ?1)),
    'markers', json((SELECT json_group_object(id, json_object('at_ms', at_ms, 'label', label))
      FROM markers WHERE recording_id = ?1)))
  FROM recordings WHERE id = ?1`

/** One statement, so that the values, versions and change count are from the same moment. */
const SELECT_ITEM = `
  SELECT iif(is_deleted, 'tombstone', kind) AS kind, revision, ${selectJson('versions')} AS versions,
    change_count AS changeCount, original_sha256 AS sha256,
    (SELECT original_path FROM recordings WHERE id = ?1) AS relativePath,
    coalesce(CASE kind
      WHEN 'recording' THEN (${SELECT_RECORDING})
      WHEN 'profile' THEN (SELECT json_object('values', json_object(${selectColumns('profile')}))
        FROM profiles WHERE id = ?1)
      WHEN 'collection' THEN (SELECT json_object('values', json_object(${selectColumns('collection')}))
        FROM collections WHERE id = ?1)
      ELSE json_object('values', json_object('profile_id', (SELECT id FROM profiles WHERE is_default)))
    END, '{}') AS content
  FROM sync_items WHERE id = ?1`

const rowSchema = z.object({
  kind: z.unknown(),
  revision: z.unknown(),
  versions: jsonColumn(z.unknown()),
  changeCount: z.number(),
  sha256: z.string().nullable(),
  relativePath: z.string().nullable(),
  content: jsonColumn(z.looseObject({ original: z.looseObject({}).optional() })),
})

/** Stores the first checksum of the original at `relativePath`. A later one may be of damage. */
export function buildSaveChecksumStatement(
  id: string,
  relativePath: string,
  sha256: string
): SqlStatement {
  return {
    sql: `UPDATE sync_items SET original_sha256 = coalesce(original_sha256, ?)
          WHERE id = (SELECT id FROM recordings WHERE id = ? AND original_path = ?)`,
    parameters: [sha256, id, relativePath],
  }
}

/** Hashes an original, and stores the result so that it is hashed only once. */
async function hashOriginal(core: AppCore, id: string, relativePath: string): Promise<string> {
  const lease = core.fileCollector.leaseFile(resolveDataPath(core.fileSystem, relativePath))
  try {
    const sha256 = await core.fileSystem.hashFile(lease.value)
    await core.database.executeBatch([buildSaveChecksumStatement(id, relativePath, sha256)])
    return sha256
  } catch (error) {
    if (!hasErrorCode(error, 'file-not-found')) throw error
    throw new DamagedItemError(`The original of id (${id}) is missing`)
  } finally {
    lease.release()
  }
}

/**
 * Returns null for an unknown id, and rejects with a `DamagedItemError` for a corrupt row. A caller
 * that has just hashed the original passes `knownSha256`.
 */
export async function readLocalItem(
  core: AppCore,
  id: string,
  knownSha256?: string
): Promise<LocalItem | null> {
  const row = await queryOneRow(core.database, rowSchema, SELECT_ITEM, [id])
  if (!row) return null
  const { kind, revision, versions, content, relativePath, changeCount } = row
  const original = relativePath && {
    ...content.original,
    extension: getFileExtension(relativePath),
    sha256: knownSha256 ?? row.sha256 ?? (await hashOriginal(core, id, relativePath)),
  }

  const result = libraryItemSchema.safeParse({ ...content, kind, id, revision, versions, original })
  if (!result.success) {
    throw new DamagedItemError(`The rows of id (${id}) are corrupt: ${result.error.message}`)
  }
  const originalPath = relativePath && resolveDataPath(core.fileSystem, relativePath)
  return { item: result.data, changeCount, originalPath }
}
