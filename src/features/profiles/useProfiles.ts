import type { UseQueryResult } from '@tanstack/react-query'
import { PAGE_SIZE, type LibraryItem } from '@/features/library/libraryItems'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { usePagedQuery, type PagedResult } from '@/features/runtime/usePagedQuery'
import { listProfiles, readProfileOrDefault, type VoiceProfile } from './profile'
import { listProfileSummaries, type ProfileSummary } from './profileSummaries'
import { listReferencePage } from './referenceSpectrum'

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

export function useReferenceCandidates(): PagedResult<LibraryItem> {
  return usePagedQuery({
    queryKey: ['referenceCandidates'],
    tables: ['recordings', 'profiles'],
    pageSize: PAGE_SIZE,
    queryPage: ({ database }, offset) => listReferencePage(database, offset),
  })
}
