import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorState, Screen } from '@/components'
import { NewerDatabaseError } from '@/database/migrateDatabase'
import { describeError } from '@/features/errors/userFacingError'
import { useServices } from '@/services/ServicesContext'

interface LaunchErrorScreenProps {
  error: unknown
  onRetry(): void
}

export function LaunchErrorScreen({ error, onRetry }: LaunchErrorScreenProps): ReactElement {
  const { t } = useTranslation('errors')
  const { splash } = useServices()
  useEffect(() => void splash.hideSplash(), [splash])

  const message = error instanceof NewerDatabaseError ? t('newerLibrary') : describeError(error)
  return (
    <Screen isScrollable>
      <ErrorState title={t('startupTitle')} message={message} onRetry={onRetry} />
    </Screen>
  )
}
