import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { announce, AppText, Card, ProgressBar } from '@/components'
import type { Batch } from '@/features/batch/batch'
import { SCREEN_MARGIN, spacing } from '@/theme'

export function BatchSummary({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation('batch')
  const { doneCount, totalCount, failedCount, cancelledCount, isRunning } = batch

  function describeBatch(): string {
    if (isRunning) return t('summary.running')
    if (failedCount > 0) return t('summary.failed', { count: failedCount })
    if (cancelledCount > 0) return t('summary.cancelled', { count: cancelledCount })
    return t('summary.done')
  }

  const description = describeBatch()
  useEffect(() => announce(description), [description])

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="title" maxScale={1.5} isTabular>
        {t('progress', { doneCount, totalCount })}
      </AppText>
      <ProgressBar label={t('progressLabel')} fraction={doneCount / totalCount} height={8} />
      <AppText variant="secondary" color="textSecondary">
        {description}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    marginHorizontal: SCREEN_MARGIN,
    padding: spacing.lg,
  },
})
