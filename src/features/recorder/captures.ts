import { z } from 'zod'
import { jsonColumn, queryValidRows } from '@/database/rows'
import {
  createOriginalPath,
  ORIGINALS_DIRECTORY_NAME,
  resolveDataPath,
} from '@/features/files/originalFiles'
import type { AppCore } from '@/features/runtime/appCore'
import type { Database, SqlStatement } from '@/services/database'
import { createId } from '@/utils/createId'

const captureSchema = z.object({
  id: z.string(),
  path: z.string(),
  createdAt: z.number(),
  inputDevice: z.string(),
  markers: jsonColumn(z.array(z.object({ atMs: z.number(), label: z.string() }))),
})

/** A take that is not a recording yet. */
export type Capture = z.infer<typeof captureSchema>
export type CaptureMarker = Capture['markers'][number]

/** Stores the row before the file exists, so that no kill leaves audio that nothing refers to. */
export async function createCapture({ database, fileSystem, clock }: AppCore): Promise<Capture> {
  const capture = { id: createId(), path: createOriginalPath('wav'), createdAt: clock.getTimeMs() }
  await fileSystem.createDirectory(resolveDataPath(fileSystem, ORIGINALS_DIRECTORY_NAME))
  await database.executeBatch([
    {
      sql: 'INSERT INTO captures (id, path, created_at) VALUES (?, ?, ?)',
      parameters: [capture.id, capture.path, capture.createdAt],
    },
  ])
  return { ...capture, inputDevice: '', markers: [] }
}

export function listCaptures(database: Database): Promise<Capture[]> {
  return queryValidRows(
    database,
    captureSchema,
    `SELECT id, path, created_at AS createdAt, input_device AS inputDevice,
       (SELECT json_group_array(json_object('atMs', at_ms, 'label', label))
        FROM capture_markers WHERE capture_id = captures.id) AS markers
     FROM captures ORDER BY created_at`
  )
}

export function storeCaptureInput(database: Database, capture: Capture): Promise<void> {
  return database.executeBatch([
    {
      sql: 'UPDATE captures SET input_device = ? WHERE id = ?',
      parameters: [capture.inputDevice, capture.id],
    },
  ])
}

export function storeCaptureMarker(
  database: Database,
  captureId: string,
  marker: CaptureMarker
): Promise<void> {
  return database.executeBatch([
    {
      sql: 'INSERT INTO capture_markers (capture_id, at_ms, label) VALUES (?, ?, ?)',
      parameters: [captureId, marker.atMs, marker.label],
    },
  ])
}

export function buildDeleteCaptureStatement(captureId: string): SqlStatement {
  return { sql: 'DELETE FROM captures WHERE id = ?', parameters: [captureId] }
}

/** Deletes the file first: that works on a full disk, and recovery drops a row without a file. */
export async function discardCapture(core: AppCore, capture: Capture): Promise<void> {
  await core.fileSystem.deletePath(resolveDataPath(core.fileSystem, capture.path))
  await core.database.executeBatch([buildDeleteCaptureStatement(capture.id)])
}
