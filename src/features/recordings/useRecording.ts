import type { UseQueryResult } from '@tanstack/react-query'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { listMarkers, type Marker } from './markers'
import { findRecording, type Recording } from './recording'

export function useRecording(recordingId: string): UseQueryResult<Recording | null> {
  return useDatabaseQuery({
    queryKey: ['recording', recordingId],
    tables: ['recordings', 'recording_tags', 'collections', 'profiles'],
    queryFn: ({ database }) => findRecording(database, recordingId),
  })
}

export function useMarkers(recordingId: string): UseQueryResult<Marker[]> {
  return useDatabaseQuery({
    queryKey: ['markers', recordingId],
    tables: ['markers'],
    queryFn: ({ database }) => listMarkers(database, recordingId),
  })
}
