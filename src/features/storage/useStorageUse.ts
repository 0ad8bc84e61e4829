import type { UseQueryResult } from '@tanstack/react-query'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { readStorageUse, type StorageUse } from './storageUse'

export function useStorageUse(): UseQueryResult<StorageUse> {
  return useDatabaseQuery({
    queryKey: ['storageUse'],
    tables: ['recordings', 'cache_entries', 'obsolete_files', 'pending_erasure'],
    queryFn: readStorageUse,
  })
}
