import { QueryClient, type QueryFilters } from '@tanstack/react-query'
import type { ObservedDatabase } from '@/database/observeDatabase'

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables?: string[] }
  }
}

/** Returns a client that refetches each query when a batch writes one of its `meta.tables`. */
export function createQueryClient(database: ObservedDatabase): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network, and changes only through a write.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  })

  database.subscribeToWrites((writtenTables) => {
    const filters: QueryFilters = {
      predicate: (query) => query.meta?.tables?.some((table) => writtenTables.has(table)) ?? false,
    }
    // Without the cancellation, a first fetch that began before the write would be kept.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters))
  })
  return queryClient
}
