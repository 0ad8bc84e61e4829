import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  Button,
  EmptyState,
  ErrorState,
  FloatingCard,
  Introduction,
  MenuButton,
  Screen,
  ScreenHeader,
  SkeletonRows,
  useToast,
} from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { describeError } from '@/features/errors/userFacingError'
import { ItemSeparator } from '@/features/library/ItemSeparator'
import { itemRowStyle, ItemSummary } from '@/features/library/ItemSummary'
import { listDeletedPage, PAGE_SIZE, type LibraryItem } from '@/features/library/libraryItems'
import {
  countRemainingDays,
  purgeRecordings,
  purgeRecordingsDeletedBy,
  restoreRecordings,
  RETENTION_DAY_COUNT,
} from '@/features/recordings/recentlyDeleted'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useNowMs } from '@/features/runtime/useNowMs'
import { usePagedQuery } from '@/features/runtime/usePagedQuery'
import type { ScreenProps } from '@/navigation/routes'
import { SCREEN_MARGIN, spacing } from '@/theme'

export function RecentlyDeletedScreen({
  navigation,
}: ScreenProps<'RecentlyDeleted'>): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const runtime = useRuntime()
  const nowMs = useNowMs()
  const { showToast } = useToast()
  const showError = useErrorToast()
  const { items, error, loadMoreItems, refetch } = usePagedQuery({
    queryKey: ['recentlyDeleted'],
    tables: ['recordings', 'profiles'],
    pageSize: PAGE_SIZE,
    queryPage: ({ database }, offset) => listDeletedPage(database, offset),
  })
  const header = <ScreenHeader title={t('recentlyDeleted.title')} onBack={navigation.goBack} />
  const explanation = t('recentlyDeleted.explanation', { count: RETENTION_DAY_COUNT })

  async function confirmPurge(title: string, purge: () => Promise<void>): Promise<void> {
    const isConfirmed = await runtime.alerts.requestConfirmation({
      title,
      message: t('recentlyDeleted.purgeMessage'),
      confirmLabel: t('common:delete'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    })
    if (isConfirmed) await purge().catch(showError)
  }

  function renderRow(item: LibraryItem): ReactElement {
    const restoreItem = (): Promise<void> =>
      restoreRecordings(runtime, [item.id]).then(
        () => showToast({ message: t('recentlyDeleted.restored') }),
        showError
      )
    const purgeItem = (): Promise<void> =>
      confirmPurge(t('recentlyDeleted.purgeTitle', { title: item.title }), () =>
        purgeRecordings(runtime, [item.id])
      )
    return (
      <View style={itemRowStyle}>
        <ItemSummary
          item={item}
          detail={t('recentlyDeleted.remainingDays', {
            count: countRemainingDays(item.deletedAt ?? nowMs, nowMs),
          })}
          trailing={
            <MenuButton
              variant="plain"
              color="textSecondary"
              style={styles.menuButton}
              label={t('recentlyDeleted.actionsFor', { title: item.title })}
              items={[
                { label: t('recentlyDeleted.restore'), icon: 'undo-2', onPress: restoreItem },
                {
                  label: t('recentlyDeleted.purge'),
                  icon: 'trash-2',
                  isDestructive: true,
                  onPress: purgeItem,
                },
              ]}
            />
          }
        />
      </View>
    )
  }

  if (!items?.length) {
    return (
      <Screen isScrollable header={header}>
        {error && <ErrorState message={describeError(error)} onRetry={refetch} />}
        {!error && !items && <SkeletonRows />}
        {!error && items && (
          <EmptyState icon="history" title={t('recentlyDeleted.empty')} message={explanation} />
        )}
      </Screen>
    )
  }

  const purgeAll = (): Promise<void> =>
    confirmPurge(t('recentlyDeleted.purgeAllTitle'), () =>
      purgeRecordingsDeletedBy(runtime, Number.MAX_SAFE_INTEGER)
    )
  return (
    <Screen
      header={header}
      footer={
        <FloatingCard direction="column">
          <Button
            label={t('recentlyDeleted.purgeAll')}
            variant="redTonal"
            icon="trash-2"
            onPress={purgeAll}
          />
        </FloatingCard>
      }
    >
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponent={<Introduction style={styles.explanation}>{explanation}</Introduction>}
        onEndReached={loadMoreItems}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SCREEN_MARGIN },
  menuButton: { marginRight: -spacing.sm },
})
