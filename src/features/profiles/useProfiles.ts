import type { UseQueryResult } from '@tanstack/react-query'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { listProfiles, readProfileOrDefault, type VoiceProfile } from './profile'
import { listProfileSummaries, type ProfileSummary } from './profileSummaries'
import { listReferenceCandidates, type ReferenceCandidate } from './referenceSpectrum'

export function useProfiles(): UseQueryResult<VoiceProfile[]> {
  return useDatabaseQuery({
    queryKey: ['profiles'],
    tables: ['profiles'],
    queryFn: ({ database }) => listProfiles(database),
  })
}

/** The profile that a recording with `profileId` is rendered with. */
export function useProfileOrDefault(profileId: string | null): UseQueryResult<VoiceProfile> {
  return useDatabaseQuery({
    queryKey: ['profileOrDefault', profileId],
    tables: ['profiles'],
    queryFn: ({ database }) => readProfileOrDefault(database, profileId),
    keepsPreviousResult: true,
  })
}

export function useDefaultProfile(): UseQueryResult<VoiceProfile> {
  return useProfileOrDefault(null)
}

export function useProfileSummaries(): UseQueryResult<ProfileSummary[]> {
  return useDatabaseQuery({
    queryKey: ['profileSummaries'],
    tables: ['profiles', 'recordings', 'entitlement'],
    queryFn: ({ database }) => listProfileSummaries(database),
  })
}

export function useReferenceCandidates(limit: number): UseQueryResult<ReferenceCandidate[]> {
  return useDatabaseQuery({
    queryKey: ['referenceCandidates', limit],
    tables: ['recordings'],
    queryFn: ({ database }) => listReferenceCandidates(database, limit),
    keepsPreviousResult: true,
  })
}
