import { QueryClient, type Query } from '@tanstack/react-query'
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
  const waitingQueries = new Set<Query>()

  /** A fetch in progress finishes first, so that a stream of writes cannot starve the query. */
  async function refetchQuery(query: Query): Promise<void> {
    if (waitingQueries.has(query)) return
    if (query.state.fetchStatus === 'fetching') {
      waitingQueries.add(query)
      await query.promise?.catch(() => undefined)
      waitingQueries.delete(query)
    }
    await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true })
  }

  database.subscribeToWrites((writtenTables) => {
    for (const query of queryClient.getQueryCache().getAll()) {
      if (query.meta?.tables?.some((table) => writtenTables.has(table))) void refetchQuery(query)
    }
  })
  return queryClient
}
