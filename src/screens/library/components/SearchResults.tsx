import { FlashList } from '@shopify/flash-list'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import {
  announce,
  EmptyState,
  ErrorState,
  SectionTitle,
  SkeletonRows,
  useBottomInset,
} from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { isFilterActive, type LibraryFilter } from '@/features/library/libraryFilter'
import { useNowMs } from '@/features/runtime/useNowMs'
import { usePagedQuery } from '@/features/runtime/usePagedQuery'
import { SEARCH_PAGE_SIZE, searchLibrary, type SearchResult } from '@/features/search/searchLibrary'
import { i18n } from '@/i18n'
import { SCREEN_MARGIN } from '@/theme'
import { SearchResultRow } from './SearchResultRow'

const ANNOUNCEMENT_DELAY_MS = 800

interface SearchResultsProps {
  searchText: string
  filter: LibraryFilter
  onClearFilter: () => void
}

function summarizeResults(results: SearchResult[], hasMoreResults: boolean): string {
  if (results.length === 0) return i18n.t('search:noResults.title')
  if (hasMoreResults) return i18n.t('search:manyRecordings', { count: results.length })
  const recordings = i18n.t('search:recordings', { count: results.length })
  const momentCount = results.reduce((sum, result) => sum + result.momentCount, 0)
  return momentCount > 0 ? i18n.t('search:moments', { count: momentCount, recordings }) : recordings
}

export function SearchResults({
  searchText,
  filter,
  onClearFilter,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation(['search', 'library'])
  const nowMs = useNowMs()
  const paddingBottom = useBottomInset()
  const { items, error, hasMoreItems, loadMoreItems, refetch } = usePagedQuery({
    queryKey: ['search', searchText, filter],
    tables: ['search_documents', 'recordings', 'recording_tags', 'collections', 'profiles'],
    pageSize: SEARCH_PAGE_SIZE,
    queryPage: ({ database }, offset) => searchLibrary(database, searchText, filter, offset),
  })
  const isBlank = searchText.trim() === ''
  const summary = items && !isBlank ? summarizeResults(items, hasMoreItems) : ''

  useEffect(() => {
    if (!summary) return
    const timeoutId = setTimeout(() => announce(summary), ANNOUNCEMENT_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [summary])

  function renderPlaceholder(): ReactElement {
    if (isBlank)
      return <EmptyState icon="search" title={t('hint.title')} message={t('hint.message')} />
    if (error) return <ErrorState message={describeError(error)} onRetry={refetch} />
    if (!items) return <SkeletonRows style={styles.skeleton} />
    const isFiltered = isFilterActive(filter)
    return (
      <EmptyState
        icon="search-x"
        title={summary}
        message={t(isFiltered ? 'noResults.filteredMessage' : 'noResults.message')}
        actionLabel={isFiltered ? t('library:clearFilters') : undefined}
        onAction={onClearFilter}
      />
    )
  }

  if (isBlank || error || !items?.length) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
        {renderPlaceholder()}
      </ScrollView>
    )
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => (
        <SearchResultRow result={item} searchText={searchText} nowMs={nowMs} />
      )}
      ListHeaderComponent={<SectionTitle title={summary} style={styles.heading} />}
      onEndReached={loadMoreItems}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  )
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  skeleton: { paddingHorizontal: SCREEN_MARGIN },
  heading: { paddingTop: 12, paddingBottom: 4, paddingHorizontal: SCREEN_MARGIN },
})
