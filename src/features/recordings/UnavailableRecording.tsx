import { useNavigation } from '@react-navigation/native'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { EmptyState, ErrorState, Screen, ScreenHeader, Skeleton } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { describeError } from '@/features/errors/userFacingError'
import { restoreRecordings } from './recentlyDeleted'
import type { Recording } from './recording'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { radii, spacing } from '@/theme'

interface UnavailableRecordingProps {
  query: UseQueryResult<Recording | null>
}

/** The screen while its recording is loading, damaged, unknown or in Recently Deleted. */
export function UnavailableRecording({ query }: UnavailableRecordingProps): ReactElement {
  const { t } = useTranslation(['detail', 'common', 'errors', 'library'])
  const runtime = useRuntime()
  const navigation = useNavigation()
  const showError = useErrorToast()

  function renderState(): ReactElement {
    if (query.isPending) {
      return (
        <View
          accessible
          role="progressbar"
          aria-label={t('common:loading')}
          style={styles.skeletons}
        >
          <Skeleton width="70%" height={24} />
          <Skeleton width="45%" height={14} />
          <Skeleton width="100%" height={246} radius={radii.card} />
          <Skeleton width="100%" height={54} radius={radii.card} />
        </View>
      )
    }
    if (query.isError) {
      const message = describeError(query.error)
      return <ErrorState title={t('damagedTitle')} message={message} onRetry={query.refetch} />
    }
    const recording = query.data
    if (!recording) {
      return (
        <EmptyState
          icon="search-x"
          title={t('missing.title')}
          message={t('errors:recordingMissing')}
          actionLabel={t('missing.action')}
          onAction={() => navigation.navigate('Library', undefined, { pop: true })}
        />
      )
    }
    return (
      <EmptyState
        icon="history"
        title={t('deleted.title')}
        message={t('deleted.message', { title: recording.title })}
        actionLabel={t('library:recentlyDeleted.restore')}
        onAction={() => restoreRecordings(runtime, [recording.id]).catch(showError)}
      />
    )
  }

  return (
    <Screen header={<ScreenHeader onBack={() => navigation.goBack()} />} isScrollable>
      {renderState()}
    </Screen>
  )
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
})
