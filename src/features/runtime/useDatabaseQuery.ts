import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query'
import type { AppRuntime } from './appRuntime'
import { useRuntime } from './RuntimeContext'

interface DatabaseQuery<Result> {
  queryKey: QueryKey
  /** A write to any of these tables refetches the query. */
  tables: string[]
  queryFn: (runtime: AppRuntime) => Promise<Result>
  enabled?: boolean
  /** Shows the result for the previous key while the new one loads. */
  keepsPreviousResult?: boolean
}

export function useDatabaseQuery<Result>(query: DatabaseQuery<Result>): UseQueryResult<Result> {
  const runtime = useRuntime()
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- The caller's key covers its inputs.
  return useQuery({
    queryKey: query.queryKey,
    queryFn: () => query.queryFn(runtime),
    meta: { tables: query.tables },
    enabled: query.enabled,
    placeholderData: query.keepsPreviousResult ? keepPreviousData : undefined,
  })
}
