import { buildStaleRenderStatements } from '@/features/enhancement/renderRequests'
import { buildTimeline } from '@/features/timeline/timeline'
import {
  buildSaveChaptersStatements,
  buildSaveTranscriptStatements,
} from '@/features/transcripts/transcript'
import type { SqlStatement, SqlValue } from '@/services/database'
import {
  areValuesEqual,
  COLUMN_SCHEMAS,
  TABLE_NAMES,
  type LibraryItem,
  type LiveItem,
  type RecordingItem,
} from './libraryItem'

type TableItem = Exclude<LiveItem, { kind: 'defaults' }>
type Row = Record<string, SqlValue>

const SILENT_PROFILE_COLUMNS = ['name', 'created_at', 'updated_at']

function buildRow(item: TableItem): Row {
  const values: Record<string, unknown> = item.values
  const entries = Object.keys(COLUMN_SCHEMAS[item.kind].shape).map((column) => {
    const value = values[column]
    return [column, Array.isArray(value) ? JSON.stringify(value) : value]
  })
  return Object.fromEntries(entries)
}

function selectChangedColumns(row: Row, previousRow: Row): Row {
  return Object.fromEntries(
    Object.entries(row).filter(([column, value]) => value !== previousRow[column])
  )
}

/** Column names come from the schemas in this directory, never from the input. */
function buildInsertStatement(table: string, row: Row): SqlStatement {
  const columns = Object.keys(row)
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
    parameters: Object.values(row),
  }
}

function buildUpdateStatements(table: string, id: string, changes: Row): SqlStatement[] {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`)
  if (assignments.length === 0) return []
  const sql = `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`
  return [{ sql, parameters: [...Object.values(changes), id] }]
}

function buildRecordingRow(item: RecordingItem, durationMs: number): Row {
  const { applied, undone } = item.values.edits
  return {
    ...buildRow(item),
    edits: JSON.stringify(applied),
    undone_edits: JSON.stringify(undone),
    edited_duration_ms: buildTimeline(durationMs, applied).durationMs,
  }
}

function buildTranscriptStatements({ id, values }: RecordingItem): SqlStatement[] {
  if (!values.transcript) {
    return ['transcripts', 'transcript_segments'].map((table) => ({
      sql: `DELETE FROM ${table} WHERE recording_id = ?`,
      parameters: [id],
    }))
  }
  const { language_tag: languageTag, has_corrections, segments } = values.transcript
  const hasCorrections = has_corrections === 1
  return buildSaveTranscriptStatements(id, { languageTag, hasCorrections, segments })
}

function buildTagStatements({ id, tags }: RecordingItem): SqlStatement[] {
  return [
    { sql: 'DELETE FROM recording_tags WHERE recording_id = ?', parameters: [id] },
    {
      sql: 'INSERT INTO recording_tags (recording_id, tag_id) SELECT ?, key FROM json_each(?)',
      parameters: [id, JSON.stringify(tags)],
    },
  ]
}

function buildMarkerStatements({ id, markers }: RecordingItem): SqlStatement[] {
  return [
    { sql: 'DELETE FROM markers WHERE recording_id = ?', parameters: [id] },
    {
      sql: `INSERT OR IGNORE INTO markers (id, recording_id, at_ms, label)
            SELECT key, ?, value ->> 'at_ms', value ->> 'label' FROM json_each(?)`,
      parameters: [id, JSON.stringify(markers)],
    },
  ]
}

function buildChildStatements(item: RecordingItem, previous?: RecordingItem): SqlStatement[] {
  const { transcript, chapters } = item.values
  const isTranscriptEqual = areValuesEqual(transcript, previous?.values.transcript ?? null)
  const areChaptersEqual = areValuesEqual(chapters, previous?.values.chapters ?? [])
  return [
    ...(isTranscriptEqual ? [] : buildTranscriptStatements(item)),
    ...(areChaptersEqual ? [] : buildSaveChaptersStatements(item.id, chapters)),
    ...(areValuesEqual(item.tags, previous?.tags ?? {}) ? [] : buildTagStatements(item)),
    ...(areValuesEqual(item.markers, previous?.markers ?? {}) ? [] : buildMarkerStatements(item)),
  ]
}

/** The recording stays `pending`, and renders when it is opened. */
export function buildAddRecordingStatements(
  item: RecordingItem,
  originalPath: string
): SqlStatement[] {
  const { sha256, size_bytes, duration_ms, sample_rate, bit_depth, codec } = item.original
  return [
    buildInsertStatement('recordings', {
      id: item.id,
      ...buildRecordingRow(item, duration_ms),
      original_path: originalPath,
      original_size_bytes: size_bytes,
      duration_ms,
      sample_rate,
      bit_depth,
      codec,
    }),
    ...buildUpdateStatements('sync_items', item.id, { original_sha256: sha256 }),
    ...buildChildStatements(item),
  ]
}

function buildChangeRecordingStatements(
  item: RecordingItem,
  previous: RecordingItem
): SqlStatement[] {
  const durationMs = previous.original.duration_ms
  const changes = selectChangedColumns(
    buildRecordingRow(item, durationMs),
    buildRecordingRow(previous, durationMs)
  )
  const isRenderStale = 'edits' in changes || 'profile_id' in changes
  return [
    ...buildUpdateStatements('recordings', item.id, changes),
    ...buildChildStatements(item, previous),
    ...(isRenderStale ? buildStaleRenderStatements({ recordingIds: [item.id] }) : []),
  ]
}

function buildDeleteStatements({ kind, id }: TableItem): SqlStatement[] {
  return [
    ...(kind === 'profile' ? buildStaleRenderStatements({ profileId: id }) : []),
    { sql: `DELETE FROM ${TABLE_NAMES[kind]} WHERE id = ?`, parameters: [id] },
  ]
}

function buildDefaultProfileStatements(profileId: string): SqlStatement[] {
  return [
    { sql: 'UPDATE profiles SET is_default = 0 WHERE is_default' },
    { sql: 'UPDATE profiles SET is_default = 1 WHERE id = ?', parameters: [profileId] },
    ...buildStaleRenderStatements({ profileId }),
  ]
}

/** Takes the tables from `previous` to `item`. A new recording needs `buildAddRecordingStatements`. */
export function buildChangeStatements(item: LibraryItem, previous?: LiveItem): SqlStatement[] {
  if (item.kind === 'defaults' || previous?.kind === 'defaults') {
    const profileId = item.kind === 'defaults' ? item.values.profile_id : null
    const isChanged = profileId && !areValuesEqual({ profile_id: profileId }, previous?.values)
    return isChanged ? buildDefaultProfileStatements(profileId) : []
  }
  if (item.kind === 'tombstone') return previous ? buildDeleteStatements(previous) : []
  const table = TABLE_NAMES[item.kind]
  if (!previous) return [buildInsertStatement(table, { id: item.id, ...buildRow(item) })]
  if (item.kind === 'recording' && previous.kind === 'recording') {
    return buildChangeRecordingStatements(item, previous)
  }

  const changes = selectChangedColumns(buildRow(item), buildRow(previous))
  const isSoundChanged =
    item.kind === 'profile' &&
    Object.keys(changes).some((column) => !SILENT_PROFILE_COLUMNS.includes(column))
  return [
    ...buildUpdateStatements(table, item.id, changes),
    ...(isSoundChanged ? buildStaleRenderStatements({ profileId: item.id }) : []),
  ]
}
