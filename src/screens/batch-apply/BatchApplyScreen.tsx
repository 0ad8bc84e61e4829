import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScreenHeader } from '@/components'
import type { ScreenProps } from '@/navigation/routes'
import { BatchProgress } from './components/BatchProgress'
import { BatchSetup } from './components/BatchSetup'

export function BatchApplyScreen({ navigation, route }: ScreenProps<'BatchApply'>): ReactElement {
  const { t } = useTranslation('batch')
  const [hasStarted, setHasStarted] = useState(false)
  const recordingIds = route.params?.recordingIds
  const header = <ScreenHeader title={t('title')} onBack={navigation.goBack} />

  return recordingIds && !hasStarted ? (
    <BatchSetup header={header} recordingIds={recordingIds} onStarted={() => setHasStarted(true)} />
  ) : (
    <BatchProgress header={header} onClose={navigation.goBack} />
  )
}
