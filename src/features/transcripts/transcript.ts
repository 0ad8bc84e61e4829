import { z } from 'zod'
import { booleanColumn, jsonColumn, queryValidRows } from '@/database/rows'
import { isWordRemoved, mapRangeToEditedTime, type Timeline } from '@/features/timeline/timeline'
import type { TimeRange } from '@/features/timeline/timeRange'
import type { Database, SqlStatement } from '@/services/database'
import { joinWords, type TranscriptWord } from './words'

export { joinWords, type TranscriptWord }

/** One line of a transcript, usually a sentence. Stored in source time, with at least one word. */
export interface TranscriptSegment extends TimeRange {
  text: string
  /** From 0 to 1. */
  confidence: number
  words: TranscriptWord[]
}

/** A segment in edited time, without its cut words. */
export interface EditedSegment extends TranscriptSegment {
  /** The segment in source time, with all its words. */
  source: TranscriptSegment
}

export interface Transcript {
  languageTag: string
  hasCorrections: boolean
  segments: TranscriptSegment[]
}

export interface Chapter {
  startMs: number
  title: string
}

export const segmentSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  text: z.string(),
  confidence: z.number(),
  words: z.array(z.object({ text: z.string(), startMs: z.number(), endMs: z.number() })).min(1),
})
const segmentRowSchema = segmentSchema.extend({ words: jsonColumn(segmentSchema.shape.words) })

const transcriptRowSchema = z.object({ languageTag: z.string(), hasCorrections: booleanColumn })

export const chapterSchema = z.object({ startMs: z.number(), title: z.string() })

export function listSegments(
  database: Database,
  recordingId: string
): Promise<TranscriptSegment[]> {
  return queryValidRows(
    database,
    segmentRowSchema,
    `SELECT start_ms AS startMs, end_ms AS endMs, text, confidence, words
     FROM transcript_segments WHERE recording_id = ? ORDER BY segment_index`,
    [recordingId]
  )
}

/** Returns null until a transcription has finished. */
export async function findTranscript(
  database: Database,
  recordingId: string
): Promise<Transcript | null> {
  const [row] = await queryValidRows(
    database,
    transcriptRowSchema,
    `SELECT language_tag AS languageTag, has_corrections AS hasCorrections
     FROM transcripts WHERE recording_id = ?`,
    [recordingId]
  )
  return row ? { ...row, segments: await listSegments(database, recordingId) } : null
}

/** Replaces the recording's transcript. */
export function buildSaveTranscriptStatements(
  recordingId: string,
  transcript: Omit<Transcript, 'hasCorrections'> & Partial<Transcript>
): SqlStatement[] {
  return [
    {
      sql: `INSERT INTO transcripts (recording_id, language_tag, has_corrections) VALUES (?, ?, ?)
            ON CONFLICT (recording_id) DO UPDATE
            SET language_tag = excluded.language_tag, has_corrections = excluded.has_corrections`,
      parameters: [recordingId, transcript.languageTag, Number(transcript.hasCorrections ?? false)],
    },
    { sql: 'DELETE FROM transcript_segments WHERE recording_id = ?', parameters: [recordingId] },
    {
      sql: `INSERT INTO transcript_segments
              (recording_id, segment_index, start_ms, end_ms, text, confidence, words)
            SELECT ?, key, value ->> 'startMs', value ->> 'endMs', value ->> 'text',
              value ->> 'confidence', value -> 'words'
            FROM json_each(?)`,
      parameters: [recordingId, JSON.stringify(transcript.segments)],
    },
  ]
}

/** Returns the chapters that the user accepted, in source time. */
export function listChapters(database: Database, recordingId: string): Promise<Chapter[]> {
  return queryValidRows(
    database,
    chapterSchema,
    'SELECT start_ms AS startMs, title FROM chapters WHERE recording_id = ? ORDER BY start_ms',
    [recordingId]
  )
}

/** Replaces the recording's chapters. */
export function buildSaveChaptersStatements(
  recordingId: string,
  chapters: Chapter[]
): SqlStatement[] {
  return [
    { sql: 'DELETE FROM chapters WHERE recording_id = ?', parameters: [recordingId] },
    ...chapters.map((chapter) => ({
      sql: 'INSERT INTO chapters (recording_id, start_ms, title) VALUES (?, ?, ?)',
      parameters: [recordingId, chapter.startMs, chapter.title],
    })),
  ]
}

/** Returns the segment that spans `words`, which must not be empty. */
export function buildSegment(words: TranscriptWord[], confidence: number): TranscriptSegment {
  const startMs = words[0]?.startMs ?? 0
  const endMs = words.at(-1)?.endMs ?? 0
  return { startMs, endMs, text: joinWords(words), confidence, words }
}

/** Maps `segments` to edited time. Cut words are dropped, and so is a segment that has none left. */
export function applyTimeline(segments: TranscriptSegment[], timeline: Timeline): EditedSegment[] {
  return segments.flatMap((source) => {
    const words = source.words
      .filter((word) => !isWordRemoved(timeline, word))
      .map((word) => ({ text: word.text, ...mapRangeToEditedTime(timeline, word) }))
    return words.length > 0 ? [{ ...buildSegment(words, source.confidence), source }] : []
  })
}

/** Maps `chapters` to edited time, and drops each chapter whose audio is entirely cut. */
export function applyTimelineToChapters(chapters: Chapter[], timeline: Timeline): Chapter[] {
  return chapters.flatMap(({ startMs, title }, index) => {
    const endMs = chapters[index + 1]?.startMs ?? timeline.sourceDurationMs
    const range = mapRangeToEditedTime(timeline, { startMs, endMs })
    return range.startMs < range.endMs ? [{ startMs: range.startMs, title }] : []
  })
}
