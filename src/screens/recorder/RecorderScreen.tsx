import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { announce, Button, EmptyState, Screen, ScreenHeader } from '@/components'
import { MicrophoneDeniedError } from '@/features/recorder/openMicrophone'
import { useRecorderState, useSharedMeter } from '@/features/recorder/useRecorder'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { ScreenProps } from '@/navigation/routes'
import { spacing } from '@/theme'
import { InputPicker } from './components/InputPicker'
import { LevelMeter } from './components/LevelMeter'
import { LiveWaveform } from './components/LiveWaveform'
import { RecorderBanners } from './components/RecorderBanners'
import { RecorderControls } from './components/RecorderControls'
import { RecorderTimer } from './components/RecorderTimer'
import { useRecorderNavigation } from './useRecorderNavigation'

export function RecorderScreen(props: ScreenProps<'Recorder'>): ReactElement {
  const { t } = useTranslation(['recorder', 'common'])
  const { recorder, links } = useRuntime()
  const meter = useSharedMeter()
  const isDenied = useRecorderState((state) => state.error instanceof MicrophoneDeniedError)
  useRecorderNavigation(props)

  useEffect(() => {
    if (isDenied) announce(t('permission.message'))
  }, [isDenied, t])

  const header = <ScreenHeader title={t('title')} onClose={() => props.navigation.goBack()} />
  if (isDenied) {
    return (
      <Screen header={header} isScrollable>
        <EmptyState
          icon="mic-off"
          title={t('permission.title')}
          message={t('permission.message')}
          actionLabel={t('common:openSettings')}
          onAction={links.openAppSettings}
        >
          <Button
            variant="text"
            label={t('common:retry')}
            onPress={() => recorder.startRecording()}
            style={styles.retry}
          />
        </EmptyState>
      </Screen>
    )
  }

  return (
    <Screen header={header} footer={<RecorderControls />} isScrollable>
      <InputPicker />
      <RecorderBanners />
      <View style={styles.stage}>
        <RecorderTimer />
        <LiveWaveform meter={meter} />
        <LevelMeter meter={meter} />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.sm },
  retry: { marginTop: spacing.sm },
})
