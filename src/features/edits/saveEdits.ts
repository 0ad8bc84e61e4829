import { buildRenderStatements } from '@/features/enhancement/renderRequests'
import { readRecording, type Recording } from '@/features/recordings/recording'
import { buildEditPlan, buildTimeline } from '@/features/timeline/timeline'
import type { Database, SqlStatement, SqlValue } from '@/services/database'
import { areEditsEqual, type EditHistory } from './editHistory'

/** Writes only the columns that differ, because sync merges by column. */
export function buildSaveEditsStatements(
  recording: Pick<Recording, 'id' | 'durationMs'> & EditHistory,
  { edits, undoneEdits }: EditHistory
): SqlStatement[] {
  const timeline = buildTimeline(recording.durationMs, edits)
  const storedTimeline = buildTimeline(recording.durationMs, recording.edits)
  const columns: Record<string, SqlValue> = {
    ...(!areEditsEqual(edits, recording.edits) && {
      edits: JSON.stringify(edits),
      edited_duration_ms: timeline.durationMs,
    }),
    ...(!areEditsEqual(undoneEdits, recording.undoneEdits) && {
      undone_edits: JSON.stringify(undoneEdits),
    }),
  }
  const assignments = Object.keys(columns).map((name) => `${name} = ?`)
  if (assignments.length === 0) return []

  const changesAudio =
    JSON.stringify(buildEditPlan(timeline)) !== JSON.stringify(buildEditPlan(storedTimeline))
  return [
    {
      sql: `UPDATE recordings SET ${assignments.join(', ')} WHERE id = ?`,
      parameters: [...Object.values(columns), recording.id],
    },
    ...(changesAudio ? buildRenderStatements([recording.id]) : []),
  ]
}

/** Stores `history`, and queues a render in the same transaction when the audio changes. */
export async function saveEdits(
  database: Database,
  recordingId: string,
  history: EditHistory
): Promise<void> {
  const statements = buildSaveEditsStatements(await readRecording(database, recordingId), history)
  if (statements.length > 0) await database.executeBatch(statements)
}
