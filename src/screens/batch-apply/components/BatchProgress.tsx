import { FlashList } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, EmptyState, ErrorState, FloatingCard, Screen, SkeletonRows } from '@/components'
import { cancelBatch, dismissBatch, retryBatchFailures } from '@/features/batch/batch'
import { useBatch, useBatchItems } from '@/features/batch/useBatch'
import { useProGate } from '@/features/billing/useProGate'
import { describeError } from '@/features/errors/userFacingError'
import { ItemSeparator } from '@/features/library/ItemSeparator'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { spacing } from '@/theme'
import { logError } from '@/utils/logError'
import { BatchItemRow } from './BatchItemRow'
import { BatchSummary } from './BatchSummary'

interface BatchProgressProps {
  header: ReactElement
  onClose: () => void
}

export function BatchProgress({ header, onClose }: BatchProgressProps): ReactElement {
  const { t } = useTranslation(['batch', 'common'])
  const runtime = useRuntime()
  const { runAction } = useProGate()
  const { data: batch, error, isFetching, refetch } = useBatch()
  const { items, loadMoreItems } = useBatchItems()
  const isDismissedRef = useRef(false)

  // Dismissing waits for the unmount, so that the list stays while the screen slides away.
  useEffect(
    () => () => {
      if (isDismissedRef.current) dismissBatch(runtime).catch(logError)
    },
    [runtime]
  )

  function renderPlaceholder(): ReactElement {
    if (error) return <ErrorState message={describeError(error)} onRetry={refetch} />
    if (isFetching) return <SkeletonRows />
    return <EmptyState icon="layers" title={t('emptyTitle')} message={t('emptyMessage')} />
  }

  if (!batch) {
    return (
      <Screen isScrollable header={header}>
        {renderPlaceholder()}
      </Screen>
    )
  }

  function closeBatch(): void {
    if (isDismissedRef.current) return
    isDismissedRef.current = true
    onClose()
  }

  const canRetry = !batch.isRunning && batch.failedCount > 0

  return (
    <Screen
      header={header}
      footer={
        <FloatingCard direction="column">
          {canRetry && (
            <Button
              label={t('retry', { count: batch.failedCount })}
              icon="rotate-cw"
              onPress={() => runAction(() => retryBatchFailures(runtime))}
            />
          )}
          {batch.isRunning ? (
            <Button
              label={t('cancel')}
              variant="neutral"
              onPress={() => runAction(() => cancelBatch(runtime))}
            />
          ) : (
            <Button
              label={t('common:done')}
              variant={canRetry ? 'neutral' : 'primary'}
              onPress={closeBatch}
            />
          )}
        </FloatingCard>
      }
    >
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        contentContainerStyle={styles.list}
        onEndReached={loadMoreItems}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponent={<BatchSummary batch={batch} />}
        renderItem={({ item }) => <BatchItemRow item={item} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
})
