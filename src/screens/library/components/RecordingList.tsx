import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo, type Dispatch, type ReactElement, type SetStateAction } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Button, EmptyState, ErrorState, SectionTitle, SkeletonRows } from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { groupItemsByDate, type LibraryEntry } from '@/features/library/dateGroups'
import { ItemSeparator } from '@/features/library/ItemSeparator'
import { isFilterActive, type LibraryFilter } from '@/features/library/libraryFilter'
import { listLibraryPage, PAGE_SIZE } from '@/features/library/libraryItems'
import { useNowMs } from '@/features/runtime/useNowMs'
import { usePagedQuery } from '@/features/runtime/usePagedQuery'
import { formatRelativeDay, formatTimeOfDay } from '@/i18n/format'
import { SCREEN_MARGIN, spacing } from '@/theme'
import { LibraryNotices } from './LibraryNotices'
import { RecordingRow } from './RecordingRow'

interface RecordingListProps {
  filter: LibraryFilter
  selectedIds: ReadonlySet<string> | null
  onSelectionChange: Dispatch<SetStateAction<ReadonlySet<string> | null>>
  onClearFilter: () => void
}

export function RecordingList({
  filter,
  selectedIds,
  onSelectionChange,
  onClearFilter,
}: RecordingListProps): ReactElement {
  const { t } = useTranslation('library')
  const nowMs = useNowMs()
  const { items, error, loadMoreItems, refetch } = usePagedQuery({
    queryKey: ['library', filter],
    tables: ['recordings', 'recording_tags', 'collections', 'profiles', 'jobs'],
    pageSize: PAGE_SIZE,
    queryPage: ({ database }, offset) => listLibraryPage(database, filter, offset),
  })
  const entries = useMemo(() => groupItemsByDate(items ?? [], nowMs), [items, nowMs])

  const toggleSelection = useCallback(
    (recordingId: string) =>
      onSelectionChange((currentIds) => {
        const nextIds = new Set(currentIds)
        if (!nextIds.delete(recordingId)) nextIds.add(recordingId)
        return nextIds
      }),
    [onSelectionChange]
  )

  function renderEntry(entry: LibraryEntry, index: number): ReactElement {
    if (entry.type === 'heading') {
      const selectButton = index === 0 && !selectedIds && (
        <Button
          label={t('selection.start')}
          variant="text"
          size="small"
          onPress={() => onSelectionChange(new Set())}
        />
      )
      return <SectionTitle title={entry.title} trailing={selectButton} style={styles.heading} />
    }
    const { item, isGroupOneDay, isFirstInGroup } = entry
    return (
      <>
        {!isFirstInGroup && <ItemSeparator />}
        <RecordingRow
          item={item}
          dateText={
            isGroupOneDay
              ? formatTimeOfDay(item.createdAt)
              : formatRelativeDay(item.createdAt, nowMs)
          }
          isSelected={selectedIds?.has(item.id)}
          onToggleSelection={toggleSelection}
        />
      </>
    )
  }

  function renderPlaceholder(): ReactElement {
    if (error) return <ErrorState message={describeError(error)} onRetry={refetch} />
    if (!items) return <SkeletonRows style={styles.skeleton} />
    if (!isFilterActive(filter))
      return <EmptyState title={t('empty.title')} message={t('empty.message')} />
    return (
      <EmptyState
        icon="list-filter"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        actionLabel={t('clearFilters')}
        onAction={onClearFilter}
      />
    )
  }

  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        <LibraryNotices />
        {renderPlaceholder()}
      </ScrollView>
    )
  }
  return (
    <FlashList
      // A new filter starts at the top.
      key={JSON.stringify(filter)}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item, index }) => renderEntry(item, index)}
      ListHeaderComponent={LibraryNotices}
      onEndReached={loadMoreItems}
      onEndReachedThreshold={2}
      // A new recording appears at the top, instead of being inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  )
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
  placeholder: { flexGrow: 1 },
  heading: { paddingLeft: SCREEN_MARGIN, paddingRight: spacing.sm },
  skeleton: { paddingHorizontal: SCREEN_MARGIN },
})
