import { JSON_LIST, queryStrings } from '@/database/rows'
import type { Database, SqlStatement } from '@/services/database'
import type { Collection } from './collections'

const COLUMNS_BY_KIND = { project: 'project_id', folder: 'folder_id' }

type CollectionReference = Pick<Collection, 'id' | 'kind'>

function buildAssignStatement(
  { id, kind }: CollectionReference,
  recordingIdsJson: string
): SqlStatement {
  const sql =
    kind === 'tag'
      ? `INSERT INTO recording_tags (tag_id, recording_id)
         SELECT ?, id FROM recordings WHERE id IN ${JSON_LIST} ON CONFLICT DO NOTHING`
      : `UPDATE recordings SET ${COLUMNS_BY_KIND[kind]} = ? WHERE id IN ${JSON_LIST}`
  return { sql, parameters: [id, recordingIdsJson] }
}

function buildUnassignStatement(
  { id, kind }: CollectionReference,
  recordingIdsJson: string
): SqlStatement {
  const sql =
    kind === 'tag'
      ? `DELETE FROM recording_tags WHERE tag_id = ? AND recording_id IN ${JSON_LIST}`
      : `UPDATE recordings SET ${COLUMNS_BY_KIND[kind]} = NULL
         WHERE ${COLUMNS_BY_KIND[kind]} = ? AND id IN ${JSON_LIST}`
  return { sql, parameters: [id, recordingIdsJson] }
}

/** A recording has any number of tags, and at most one project and one folder. */
export function setAssignment(
  database: Database,
  recordingIds: string[],
  collection: CollectionReference,
  isAssigned: boolean
): Promise<void> {
  const buildStatement = isAssigned ? buildAssignStatement : buildUnassignStatement
  return database.executeBatch([buildStatement(collection, JSON.stringify(recordingIds))])
}

/** Returns the ids of the collections that hold every one of `recordingIds`. */
export function listSharedCollectionIds(
  database: Database,
  recordingIds: string[]
): Promise<string[]> {
  return queryStrings(
    database,
    `WITH selection AS (SELECT id, project_id, folder_id FROM recordings WHERE id IN ${JSON_LIST})
     SELECT id AS value FROM (
       SELECT project_id AS id FROM selection
       UNION ALL SELECT folder_id FROM selection
       UNION ALL SELECT tag_id FROM recording_tags WHERE recording_id IN (SELECT id FROM selection))
     WHERE id IS NOT NULL GROUP BY id HAVING count(*) = (SELECT count(*) FROM selection)`,
    [JSON.stringify(recordingIds)]
  )
}
