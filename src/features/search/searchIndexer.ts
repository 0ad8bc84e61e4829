import { z } from 'zod'
import { subscribeToTables, type ObservedDatabase } from '@/database/observeDatabase'
import { queryRows } from '@/database/rows'
import type { Database, SqlStatement } from '@/services/database'
import { createSerialRunner } from '@/utils/createSerialRunner'
import { logError } from '@/utils/logError'
import { normalizeSearchText } from './searchTokens'

/** Keeps the search index in step with titles, tags and transcripts, in the background. */
export interface SearchIndexer {
  waitUntilIdle(): Promise<void>
  stop(): Promise<void>
}

/** Small enough that one batch does not hold up the JS thread. */
const BATCH_SIZE = 5

/**
 * The recording's creation time in seconds, made unique by its rowid. FTS5 returns matches in the
 * order of this id, so a search can stop after the newest page.
 */
const DOCUMENT_ID = '(created_at / 1000) << 20 | (rowid & 0xfffff)'

const staleDocumentSchema = z.object({
  id: z.string(),
  revision: z.number(),
  title: z.string().catch(''),
  tags: z.string().catch(''),
})

const segmentTextSchema = z.object({ text: z.string().catch('') })

/** Returns each segment's words, separated by spaces, so that every token belongs to one word. */
async function readSegmentTexts(database: Database, recordingId: string): Promise<string[]> {
  const rows = await queryRows(
    database,
    segmentTextSchema,
    `SELECT (SELECT group_concat(atom, ' ') FROM json_tree(iif(json_valid(words), words, '[]')) WHERE key = 'text') AS text
     FROM transcript_segments WHERE recording_id = ? ORDER BY segment_index`,
    [recordingId]
  )
  return rows.map((row) => row.text)
}

async function buildIndexStatements(
  database: Database,
  { id, revision, title, tags }: z.infer<typeof staleDocumentSchema>
): Promise<SqlStatement[]> {
  const segmentOffsets: number[] = []
  let transcript = ''
  for (const text of await readSegmentTexts(database, id)) {
    segmentOffsets.push(transcript.length)
    transcript += normalizeSearchText(text)
  }
  return [
    { sql: 'DELETE FROM search_documents WHERE recording_id = ?', parameters: [id] },
    {
      sql: `INSERT INTO search_documents (title, tags, transcript, segment_offsets, recording_id, id)
            SELECT ?, ?, ?, ?, id, ${DOCUMENT_ID} FROM recordings WHERE id = ?`,
      parameters: [
        normalizeSearchText(title),
        normalizeSearchText(tags),
        transcript,
        JSON.stringify(segmentOffsets),
        id,
      ],
    },
    {
      sql: 'DELETE FROM stale_search_documents WHERE recording_id = ? AND revision = ?',
      parameters: [id, revision],
    },
  ]
}

/** Returns false when nothing was stale. */
async function indexNextBatch(database: Database): Promise<boolean> {
  const documents = await queryRows(
    database,
    staleDocumentSchema,
    `SELECT recordings.id, revision, title,
       (SELECT group_concat(name, ' ') FROM recording_tags JOIN collections ON collections.id = tag_id
        WHERE recording_id = recordings.id) AS tags
     FROM stale_search_documents CROSS JOIN recordings ON recordings.id = recording_id LIMIT ?`,
    [BATCH_SIZE]
  )
  const statements = await Promise.all(
    documents.map((document) => buildIndexStatements(database, document))
  )
  await database.executeBatch(statements.flat())
  return documents.length > 0
}

export function createSearchIndexer(database: ObservedDatabase): SearchIndexer {
  let isStopped = false
  const runner = createSerialRunner(async () => {
    let hasStaleDocuments = true
    while (hasStaleDocuments && !isStopped) hasStaleDocuments = await indexNextBatch(database)
  })
  const scheduleIndexing = (): void => void runner.requestRun().catch(logError)
  const sourceTables = [
    'recordings',
    'recording_tags',
    'collections',
    'transcripts',
    'transcript_segments',
  ]
  const unsubscribe = subscribeToTables(database, sourceTables, scheduleIndexing)
  scheduleIndexing()

  return {
    waitUntilIdle: runner.waitUntilIdle,
    async stop() {
      isStopped = true
      unsubscribe()
      await runner.waitUntilIdle()
    },
  }
}
