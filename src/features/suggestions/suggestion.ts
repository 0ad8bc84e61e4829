import { z } from 'zod'
import { jsonColumn, queryValidRows } from '@/database/rows'
import { buildEnqueueStatement } from '@/features/jobs/job'
import { buildSaveChaptersStatements, chapterSchema } from '@/features/transcripts/transcript'
import type { Database, SqlStatement } from '@/services/database'

const suggestionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('title'), value: jsonColumn(z.string().min(1)) }),
  z.object({ kind: z.literal('summary'), value: jsonColumn(z.string().min(1)) }),
  z.object({ kind: z.literal('keywords'), value: jsonColumn(z.array(z.string()).min(1)) }),
  z.object({ kind: z.literal('chapters'), value: jsonColumn(z.array(chapterSchema).min(1)) }),
])

export type Suggestion = z.infer<typeof suggestionSchema>
export type SuggestionKind = Suggestion['kind']

/** Leaves out empty suggestions, and the title of a recording that the user has named. */
export function listSuggestions(database: Database, recordingId: string): Promise<Suggestion[]> {
  return queryValidRows(
    database,
    suggestionSchema,
    `SELECT kind, value FROM suggestions JOIN recordings ON recordings.id = recording_id
     WHERE recording_id = ? AND NOT (kind = 'title' AND has_custom_title)
     ORDER BY suggestions.rowid`,
    [recordingId]
  )
}

/** Replaces the pending suggestions of a recording with one for each key of `values`. */
export function buildSaveSuggestionsStatements(
  recordingId: string,
  values: Partial<Record<SuggestionKind | 'failure', unknown>>
): SqlStatement[] {
  return [
    { sql: 'DELETE FROM suggestions WHERE recording_id = ?', parameters: [recordingId] },
    ...Object.entries(values).map(([kind, value]) => ({
      sql: 'INSERT INTO suggestions (recording_id, kind, value) SELECT id, ?, ? FROM recordings WHERE id = ?',
      parameters: [kind, JSON.stringify(value), recordingId],
    })),
  ]
}

function buildApplyStatements(recordingId: string, { kind, value }: Suggestion): SqlStatement[] {
  switch (kind) {
    case 'title':
      return [
        {
          sql: `UPDATE recordings SET title = ?, has_custom_title = 1
                WHERE id = ? AND NOT has_custom_title`,
          parameters: [value, recordingId],
        },
      ]
    case 'summary':
      return [
        {
          sql: 'UPDATE recordings SET summary = ? WHERE id = ?',
          parameters: [value || null, recordingId],
        },
      ]
    case 'keywords':
      return [
        {
          sql: 'UPDATE recordings SET keywords = ? WHERE id = ?',
          parameters: [JSON.stringify(value), recordingId],
        },
      ]
    case 'chapters':
      return buildSaveChaptersStatements(recordingId, value)
  }
}

function buildDeleteStatement(recordingId: string, kind: SuggestionKind | 'failure'): SqlStatement {
  return {
    sql: 'DELETE FROM suggestions WHERE recording_id = ? AND kind = ?',
    parameters: [recordingId, kind],
  }
}

export function acceptSuggestion(
  database: Database,
  recordingId: string,
  suggestion: Suggestion
): Promise<void> {
  return database.executeBatch([
    ...buildApplyStatements(recordingId, suggestion),
    buildDeleteStatement(recordingId, suggestion.kind),
  ])
}

export function dismissSuggestion(
  database: Database,
  recordingId: string,
  kind: SuggestionKind | 'failure'
): Promise<void> {
  return database.executeBatch([buildDeleteStatement(recordingId, kind)])
}

/** Clears an accepted value. Accepting the same suggestion again restores it. */
export function removeAcceptedSuggestion(
  database: Database,
  recordingId: string,
  kind: Exclude<SuggestionKind, 'title'>
): Promise<void> {
  const emptyValue: Suggestion = kind === 'summary' ? { kind, value: '' } : { kind, value: [] }
  return database.executeBatch(buildApplyStatements(recordingId, emptyValue))
}

export function requestSuggestions(database: Database, recordingId: string): Promise<void> {
  return database.executeBatch([
    buildDeleteStatement(recordingId, 'failure'),
    buildEnqueueStatement('suggest', recordingId),
  ])
}
