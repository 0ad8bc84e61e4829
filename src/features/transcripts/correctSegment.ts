import { queryNumber } from '@/database/rows'
import { UserFacingError } from '@/features/errors/userFacingError'
import { i18n } from '@/i18n'
import type { Database } from '@/services/database'
import { countCharacters } from '@/utils/text'
import { alignWords } from './alignWords'
import { buildSegment, type TranscriptSegment } from './transcript'
import { joinWords, splitWords } from './words'

export const MAX_LINE_LENGTH = 1000

const SEGMENT_CONDITION = 'recording_id = ? AND start_ms = ? AND text = ?'

/** Replaces the text of `segment`, which is in source time. Unchanged words keep their times. */
export async function correctSegment(
  database: Database,
  recordingId: string,
  segment: TranscriptSegment,
  typedText: string
): Promise<void> {
  const lineLength = countCharacters(typedText)
  const texts = lineLength <= MAX_LINE_LENGTH ? splitWords(typedText) : []
  if (texts.length === 0) {
    throw new UserFacingError(
      `typedText is blank, or lineLength (${lineLength}) exceeds ${MAX_LINE_LENGTH}`,
      i18n.t('transcripts:correct.length', { limit: MAX_LINE_LENGTH })
    )
  }
  const corrected = buildSegment(alignWords(texts, segment.words), 1)
  if (corrected.text === joinWords(segment.words)) return

  const segmentKey = [recordingId, segment.startMs, segment.text]
  const countSql = `SELECT count(*) FROM transcript_segments WHERE ${SEGMENT_CONDITION}`
  if ((await queryNumber(database, countSql, segmentKey)) === 0) {
    throw new UserFacingError(
      `The segment at startMs (${segment.startMs}) has been replaced`,
      i18n.t('transcripts:correct.changed')
    )
  }
  await database.executeBatch([
    {
      sql: `UPDATE transcript_segments SET start_ms = ?, end_ms = ?, text = ?, confidence = ?, words = ?
            WHERE ${SEGMENT_CONDITION}`,
      parameters: [
        corrected.startMs,
        corrected.endMs,
        corrected.text,
        corrected.confidence,
        JSON.stringify(corrected.words),
        ...segmentKey,
      ],
    },
    {
      sql: 'UPDATE transcripts SET has_corrections = 1 WHERE recording_id = ?',
      parameters: [recordingId],
    },
  ])
}
