import { z } from 'zod'
import { queryValidRows } from '@/database/rows'
import type { Database, SqlStatement } from '@/services/database'
import { createId } from '@/utils/createId'
import { collapseWhitespace, truncateText } from '@/utils/text'

export const MAX_MARKER_LABEL_LENGTH = 40

/** `atMs` is source time. An empty `label` is shown as "Marker" and its number. */
const markerSchema = z.object({ id: z.string(), atMs: z.number(), label: z.string() })

export type Marker = z.infer<typeof markerSchema>

function normalizeLabel(label: string): string {
  return truncateText(collapseWhitespace(label), MAX_MARKER_LABEL_LENGTH)
}

export function listMarkers(database: Database, recordingId: string): Promise<Marker[]> {
  return queryValidRows(
    database,
    markerSchema,
    'SELECT id, at_ms AS atMs, label FROM markers WHERE recording_id = ? ORDER BY at_ms, id',
    [recordingId]
  )
}

export function buildInsertMarkerStatement(
  recordingId: string,
  marker: Omit<Marker, 'id'>
): SqlStatement {
  return {
    sql: 'INSERT INTO markers (id, recording_id, at_ms, label) VALUES (?, ?, ?, ?)',
    parameters: [createId(), recordingId, Math.round(marker.atMs), normalizeLabel(marker.label)],
  }
}

export function addMarker(
  database: Database,
  recordingId: string,
  marker: Omit<Marker, 'id'>
): Promise<void> {
  return database.executeBatch([buildInsertMarkerStatement(recordingId, marker)])
}

export function renameMarker(database: Database, markerId: string, label: string): Promise<void> {
  return database.executeBatch([
    {
      sql: 'UPDATE markers SET label = ? WHERE id = ?',
      parameters: [normalizeLabel(label), markerId],
    },
  ])
}

export function deleteMarker(database: Database, markerId: string): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM markers WHERE id = ?', parameters: [markerId] },
  ])
}
