import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  AppPressable,
  AppText,
  EmptyState,
  ErrorState,
  SkeletonRows,
  useBottomInset,
} from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { ItemSeparator } from '@/features/library/ItemSeparator'
import { itemRowStyle, ItemSummary } from '@/features/library/ItemSummary'
import type { LibraryItem } from '@/features/library/libraryItems'
import { useReferenceCandidates } from '@/features/profiles/useProfiles'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { formatDayAndTime } from '@/i18n/format'
import { SCREEN_MARGIN, spacing } from '@/theme'

interface ReferenceListProps {
  onSelect: (recording: LibraryItem) => unknown
}

export function ReferenceList({ onSelect }: ReferenceListProps): ReactElement {
  const { t } = useTranslation('profiles')
  const { clock } = useRuntime()
  const paddingBottom = useBottomInset()
  const { items: recordings, error, loadMoreItems, refetch } = useReferenceCandidates()

  function renderPlaceholder(): ReactElement {
    if (error) return <ErrorState message={describeError(error)} onRetry={refetch} />
    if (!recordings) return <SkeletonRows style={styles.inset} />
    return <EmptyState title={t('match.emptyTitle')} message={t('match.emptyMessage')} />
  }

  return (
    <FlashList
      data={recordings}
      keyExtractor={(recording) => recording.id}
      contentContainerStyle={{ paddingBottom }}
      onEndReached={loadMoreItems}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={
        <AppText variant="secondary" color="textSecondary" style={[styles.inset, styles.message]}>
          {t('match.message')}
        </AppText>
      }
      ListEmptyComponent={renderPlaceholder()}
      renderItem={({ item: recording }) => (
        <AppPressable onPress={() => onSelect(recording)} style={itemRowStyle}>
          <ItemSummary
            item={recording}
            detail={formatDayAndTime(recording.createdAt, clock.getTimeMs())}
          />
        </AppPressable>
      )}
    />
  )
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SCREEN_MARGIN },
  message: { paddingBottom: spacing.sm },
})
