import { buildCancelStatement } from '@/features/jobs/job'
import {
  buildInsertRecordingStatements,
  type NewRecording,
} from '@/features/recordings/newRecording'
import { buildSaveTranscriptStatements, buildSegment } from '@/features/transcripts/transcript'
import { interpolateWords, splitWords } from '@/features/transcripts/words'
import type { Database, SqlStatement } from '@/services/database'
import { createId } from '@/utils/createId'

export const LINE_DURATION_MS = 4000

export interface RecordingRow extends Partial<NewRecording> {
  /** The transcript. Line N starts at N × `LINE_DURATION_MS`. */
  lines?: string[]
}

export function buildRecordingRowStatements({
  id = createId(),
  lines,
  ...fields
}: RecordingRow): SqlStatement[] {
  const segments = lines?.map((line, index) => {
    const range = { startMs: index * LINE_DURATION_MS, endMs: (index + 1) * LINE_DURATION_MS }
    return buildSegment(interpolateWords(splitWords(line), range), 1)
  })
  return [
    ...buildInsertRecordingStatements({
      id,
      title: 'Test take',
      createdAt: Date.now(),
      durationMs: (lines?.length ?? 1) * LINE_DURATION_MS,
      originalPath: `originals/${id}.wav`,
      originalSizeBytes: 0,
      sampleRate: 48_000,
      bitDepth: 24,
      codec: 'pcm',
      ...fields,
    }),
    buildCancelStatement('render', id),
    ...(segments ? buildSaveTranscriptStatements(id, { languageTag: 'en-US', segments }) : []),
  ]
}

/** Adds a recording without audio or jobs, for tests of queries. Returns its id. */
export async function insertRecordingRow(
  database: Database,
  row: RecordingRow = {}
): Promise<string> {
  const id = row.id ?? createId()
  await database.executeBatch(buildRecordingRowStatements({ ...row, id }))
  return id
}
