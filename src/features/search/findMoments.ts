import { z } from 'zod'
import { JSON_LIST, jsonColumn, queryValidRows } from '@/database/rows'
import { editOperationSchema } from '@/features/timeline/editOperation'
import { buildTimeline, isWordRemoved, mapToEditedTime } from '@/features/timeline/timeline'
import { segmentSchema } from '@/features/transcripts/transcript'
import type { TranscriptWord } from '@/features/transcripts/words'
import type { Database } from '@/services/database'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import { normalizeSearchText } from './searchTokens'
import { buildSnippet, type Snippet } from './snippet'

/** One occurrence of the search phrase in a transcript. */
export interface Moment {
  sourceTimeMs: number
  /** For a moment inside a cut, the time of the cut. */
  editedTimeMs: number
  isRemoved: boolean
  snippet: Snippet
}

export interface Moments {
  moments: Moment[]
  /** Includes the moments past the requested count. */
  momentCount: number
}

const documentSchema = z.object({
  transcript: z.string(),
  segmentOffsets: jsonColumn(z.array(z.number())),
  durationMs: z.number(),
  edits: jsonColumn(z.array(editOperationSchema)).catch([]),
})

const segmentWordsSchema = z.object({
  segment_index: z.number(),
  words: jsonColumn(segmentSchema.shape.words),
})

function findPhraseOffsets(transcript: string, phrase: string): number[] {
  const offsets: number[] = []
  let offset = transcript.indexOf(phrase)
  while (offset >= 0) {
    offsets.push(offset)
    offset = transcript.indexOf(phrase, offset + phrase.length)
  }
  return offsets
}

/** Returns the indexes of the segments that the normalized text from `offset` overlaps. */
function listSegmentIndexes(segmentOffsets: number[], offset: number, length: number): number[] {
  const firstIndex = findLastIndexAtOrBefore(segmentOffsets, offset, Number)
  const lastIndex = findLastIndexAtOrBefore(segmentOffsets, offset + length - 1, Number)
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => firstIndex + index)
}

async function readWordsBySegment(
  database: Database,
  recordingId: string,
  segmentIndexes: number[]
): Promise<Map<number, TranscriptWord[]>> {
  const rows = await queryValidRows(
    database,
    segmentWordsSchema,
    `SELECT segment_index, words FROM transcript_segments
     WHERE recording_id = ? AND segment_index IN ${JSON_LIST}`,
    [recordingId, JSON.stringify(segmentIndexes)]
  )
  return new Map(rows.map((row) => [row.segment_index, row.words]))
}

/** Returns the index of the word that holds `offset` of the words' normalized text, or −1. */
function findWordIndex(words: TranscriptWord[], offset: number): number {
  let endOffset = 0
  return words.findIndex((word) => (endOffset += normalizeSearchText(word.text).length) > offset)
}

/** Locates the first `maxCount` occurrences of `searchText`, which must hold a token. */
export async function findMoments(
  database: Database,
  recordingId: string,
  searchText: string,
  maxCount: number
): Promise<Moments> {
  const [document] = await queryValidRows(
    database,
    documentSchema,
    `SELECT transcript, segment_offsets AS segmentOffsets, duration_ms AS durationMs, edits
     FROM search_documents JOIN recordings ON recordings.id = recording_id WHERE recording_id = ?`,
    [recordingId]
  )
  if (!document) return { moments: [], momentCount: 0 }

  const phrase = normalizeSearchText(searchText)
  const offsets = findPhraseOffsets(document.transcript, phrase)
  const hits = offsets.slice(0, maxCount).map((offset) => ({
    offset,
    segmentIndexes: listSegmentIndexes(document.segmentOffsets, offset, phrase.length),
  }))
  const wordsBySegment = await readWordsBySegment(
    database,
    recordingId,
    hits.flatMap((hit) => hit.segmentIndexes)
  )
  const timeline = buildTimeline(document.durationMs, document.edits)

  const moments = hits.flatMap(({ offset, segmentIndexes }): Moment[] => {
    const words = segmentIndexes.flatMap((index) => wordsBySegment.get(index) ?? [])
    const localOffset = offset - (document.segmentOffsets[segmentIndexes[0] ?? 0] ?? 0)
    const firstIndex = findWordIndex(words, localOffset)
    const lastIndex = findWordIndex(words, localOffset + phrase.length - 1)
    const firstWord = words[firstIndex]
    // The index can be a moment behind a correction.
    if (!firstWord || lastIndex < 0) return []
    return [
      {
        sourceTimeMs: firstWord.startMs,
        editedTimeMs: mapToEditedTime(timeline, firstWord.startMs),
        isRemoved: isWordRemoved(timeline, firstWord),
        snippet: buildSnippet(words, firstIndex, lastIndex),
      },
    ]
  })
  return { moments, momentCount: offsets.length }
}
