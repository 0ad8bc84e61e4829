import type { UseQueryResult } from '@tanstack/react-query'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { findTranscript, listChapters, type Chapter, type Transcript } from './transcript'
import { readTranscriptionStatus, type TranscriptionStatus } from './transcriptionStatus'

/** The data is null until a transcription has finished. */
export function useTranscript(recordingId: string): UseQueryResult<Transcript | null> {
  return useDatabaseQuery({
    queryKey: ['transcript', recordingId],
    tables: ['transcripts', 'transcript_segments'],
    queryFn: ({ database }) => findTranscript(database, recordingId),
  })
}

export function useChapters(recordingId: string): UseQueryResult<Chapter[]> {
  return useDatabaseQuery({
    queryKey: ['chapters', recordingId],
    tables: ['chapters'],
    queryFn: ({ database }) => listChapters(database, recordingId),
  })
}

export function useTranscriptionStatus(recordingId: string): UseQueryResult<TranscriptionStatus> {
  return useDatabaseQuery({
    queryKey: ['transcription-status', recordingId],
    tables: ['jobs', 'transcription_requests'],
    queryFn: ({ database }) => readTranscriptionStatus(database, recordingId),
  })
}
