import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  AppText,
  Button,
  ErrorState,
  FloatingCard,
  Screen,
  ScreenHeader,
  SkeletonRows,
  useToast,
} from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { describeError } from '@/features/errors/userFacingError'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { freeCacheSpace } from '@/features/storage/storageUse'
import { useStorageUse } from '@/features/storage/useStorageUse'
import { formatFileSize } from '@/i18n/format'
import type { ScreenProps } from '@/navigation/routes'
import { spacing } from '@/theme'
import { StorageBreakdown } from './components/StorageBreakdown'

export function StorageScreen({ navigation }: ScreenProps<'Storage'>): ReactElement {
  const { t } = useTranslation('settings')
  const runtime = useRuntime()
  const { showToast } = useToast()
  const showError = useErrorToast()
  const { data: storageUse, error, refetch } = useStorageUse()

  async function clearCache(): Promise<void> {
    const freedBytes = await freeCacheSpace(runtime)
    showToast({ message: t('storage.cleared', { size: formatFileSize(freedBytes) }) })
  }

  function renderContent(): ReactElement {
    if (error) return <ErrorState message={describeError(error)} onRetry={() => refetch()} />
    if (!storageUse) return <SkeletonRows rowCount={4} />
    return (
      <>
        <StorageBreakdown
          storageUse={storageUse}
          onOpenRecentlyDeleted={() => navigation.navigate('RecentlyDeleted')}
        />
        <AppText variant="secondary" color="textSecondary" style={styles.advice}>
          {t('storage.cacheAdvice')}
        </AppText>
      </>
    )
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('storage.title')} onBack={() => navigation.goBack()} />}
      footer={
        <FloatingCard direction="column">
          <Button
            variant="tonal"
            icon="brush-cleaning"
            label={t('storage.clearCache')}
            isDisabled={!storageUse?.bytesByCategory.cache}
            onPress={() => clearCache().catch(showError)}
          />
        </FloatingCard>
      }
    >
      {renderContent()}
    </Screen>
  )
}

const styles = StyleSheet.create({
  advice: { marginTop: spacing.md },
})
