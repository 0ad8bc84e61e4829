import type { UseQueryResult } from '@tanstack/react-query'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { findBatch, listBatchItems, type Batch, type BatchItem } from './batch'

const BATCH_TABLES = ['batch_items', 'recordings', 'jobs', 'profiles']

/** The current batch, until the user dismisses it; null when there is none. */
export function useBatch(): UseQueryResult<Batch | null> {
  return useDatabaseQuery({
    queryKey: ['batch'],
    tables: BATCH_TABLES,
    queryFn: ({ database }) => findBatch(database),
  })
}

export function useBatchItems(limit: number): UseQueryResult<BatchItem[]> {
  return useDatabaseQuery({
    queryKey: ['batchItems', limit],
    tables: BATCH_TABLES,
    queryFn: ({ database }) => listBatchItems(database, limit),
    keepsPreviousResult: true,
  })
}
