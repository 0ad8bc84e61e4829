import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  AppText,
  EmptyState,
  ErrorState,
  IconTile,
  ListRow,
  SkeletonRows,
  useBottomInset,
} from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import type { ReferenceCandidate } from '@/features/profiles/referenceSpectrum'
import { useReferenceCandidates } from '@/features/profiles/useProfiles'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { formatDayAndTime, formatDuration } from '@/i18n/format'
import { SCREEN_MARGIN, spacing } from '@/theme'

const PAGE_SIZE = 50

interface ReferenceListProps {
  onSelect: (recording: ReferenceCandidate) => unknown
}

export function ReferenceList({ onSelect }: ReferenceListProps): ReactElement {
  const { t } = useTranslation('profiles')
  const { clock } = useRuntime()
  const paddingBottom = useBottomInset()
  const [limit, setLimit] = useState(PAGE_SIZE)
  const { data: recordings, error, refetch } = useReferenceCandidates(limit)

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
      onEndReached={() => recordings?.length === limit && setLimit(limit + PAGE_SIZE)}
      ListHeaderComponent={
        <AppText variant="secondary" color="textSecondary" style={[styles.inset, styles.message]}>
          {t('match.message')}
        </AppText>
      }
      ListEmptyComponent={renderPlaceholder()}
      renderItem={({ item: recording }) => (
        <ListRow
          leading={<IconTile icon="mic" size={40} />}
          label={recording.title}
          description={formatDayAndTime(recording.createdAt, clock.getTimeMs())}
          value={formatDuration(recording.durationMs)}
          trailing={null}
          onPress={() => onSelect(recording)}
          style={styles.inset}
        />
      )}
    />
  )
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SCREEN_MARGIN },
  message: { paddingBottom: spacing.sm },
})
