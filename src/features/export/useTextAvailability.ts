import { queryNumber } from '@/database/rows'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { useTranscriptionStatus } from '@/features/transcripts/useTranscript'

export type TextAvailability = 'available' | 'transcribing' | 'unavailable'

/** Assumes that there is text until the query answers, which keeps the sheet's height stable. */
export function useTextAvailability(recordingId: string): TextAvailability {
  const { data: status } = useTranscriptionStatus(recordingId)
  const { data: segmentCount } = useDatabaseQuery({
    queryKey: ['segment-count', recordingId],
    tables: ['transcript_segments'],
    queryFn: ({ database }) =>
      queryNumber(database, 'SELECT count(*) FROM transcript_segments WHERE recording_id = ?', [
        recordingId,
      ]),
  })
  if (segmentCount !== 0) return 'available'
  return status?.isQueued ? 'transcribing' : 'unavailable'
}
