import type { UseQueryResult } from '@tanstack/react-query'
import { PAGE_SIZE } from '@/features/library/libraryItems'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { usePagedQuery, type PagedResult } from '@/features/runtime/usePagedQuery'
import { findBatch, listBatchPage, type Batch, type BatchItem } from './batch'

const BATCH_TABLES = ['batch_items', 'recordings', 'jobs', 'profiles']

/** The current batch, until the user dismisses it; null when there is none. */
export function useBatch(): UseQueryResult<Batch | null> {
  return useDatabaseQuery({
    queryKey: ['batch'],
    tables: BATCH_TABLES,
    queryFn: ({ database }) => findBatch(database),
  })
}

export function useBatchItems(): PagedResult<BatchItem> {
  return usePagedQuery({
    queryKey: ['batchItems'],
    tables: BATCH_TABLES,
    pageSize: PAGE_SIZE,
    queryPage: ({ database }, offset) => listBatchPage(database, offset),
  })
}
