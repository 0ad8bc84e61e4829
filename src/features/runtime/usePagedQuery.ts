import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query'
import { useMemo } from 'react'
import type { AppRuntime } from './appRuntime'
import { useRuntime } from './RuntimeContext'

interface PagedQuery<Item> {
  queryKey: QueryKey
  /** A write to any of these tables refetches the loaded pages. */
  tables: string[]
  pageSize: number
  queryPage: (runtime: AppRuntime, offset: number) => Promise<Item[]>
}

export interface PagedResult<Item> {
  /** Undefined until the first page has loaded. While a new key loads, the previous key's items. */
  items: Item[] | undefined
  error: Error | null
  hasMoreItems: boolean
  loadMoreItems(): void
  refetch(): Promise<unknown>
}

export function usePagedQuery<Item extends { id: string }>(
  query: PagedQuery<Item>
): PagedResult<Item> {
  const runtime = useRuntime()
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- The caller's key covers its inputs.
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: query.queryKey,
    queryFn: ({ pageParam }) => query.queryPage(runtime, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < query.pageSize ? null : offset + page.length,
    meta: { tables: query.tables },
    placeholderData: keepPreviousData,
  })

  // A row that was inserted between two page reads repeats an item until the refetch.
  const items = useMemo(
    () => data && [...new Map(data.pages.flat().map((item) => [item.id, item])).values()],
    [data]
  )

  async function loadNextPage(): Promise<void> {
    // The first call joins a refetch in progress, if there is one, instead of loading a page.
    const pageCount = data?.pages.length
    const result = await fetchNextPage({ cancelRefetch: false })
    if (result.data?.pages.length === pageCount && result.hasNextPage)
      await fetchNextPage({ cancelRefetch: false })
  }

  return {
    items,
    error,
    hasMoreItems: hasNextPage,
    loadMoreItems: () => void (hasNextPage && loadNextPage()),
    refetch,
  }
}
