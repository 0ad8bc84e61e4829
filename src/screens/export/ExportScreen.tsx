import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, ErrorState, SheetScreen } from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { useRecording } from '@/features/recordings/useRecording'
import type { ScreenProps } from '@/navigation/routes'
import { ExportSheet } from './components/ExportSheet'

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>): ReactElement | null {
  const { t } = useTranslation(['export', 'errors'])
  const { data: recording, error, isPending, refetch } = useRecording(route.params.recordingId)

  function closeSheet(): void {
    // A second tap must not close the screen under the sheet.
    if (navigation.isFocused()) navigation.goBack()
  }

  if (!error && recording && recording.deletedAt === null) {
    return <ExportSheet recording={recording} onClose={closeSheet} />
  }
  // Recording Detail has loaded this query, so the sheet never waits for it visibly.
  if (isPending) return null
  return (
    <SheetScreen title={t('title')} onClose={closeSheet}>
      {error ? (
        <ErrorState message={describeError(error)} onRetry={refetch} />
      ) : (
        <EmptyState icon="search-x" title={t('errors:recordingMissing')} />
      )}
    </SheetScreen>
  )
}
