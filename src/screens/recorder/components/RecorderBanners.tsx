import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Banner } from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { useMeterState, useRecorderState } from '@/features/recorder/useRecorder'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { spacing } from '@/theme'
import { logError } from '@/utils/logError'

/** Returns whether to show the advice, which one visit to the Recorder does, and its dismissal. */
function useBatteryAdvice(): [boolean, () => void] {
  const { audioCapture, settings } = useRuntime()
  const [isVisible, setIsVisible] = useState(
    audioCapture.hasBatteryOptimization && !settings.state.getState().hasSeenBatteryAdvice
  )
  useEffect(() => {
    if (isVisible) settings.updateSettings({ hasSeenBatteryAdvice: true }).catch(logError)
  }, [isVisible, settings])
  return [isVisible, () => setIsVisible(false)]
}

/** Shows only the most urgent message, to leave room for the timer. */
export function RecorderBanners(): ReactElement | null {
  const { t } = useTranslation(['recorder', 'common'])
  const { recorder, links } = useRuntime()
  const status = useRecorderState((state) => state.status)
  const error = useRecorderState((state) => state.error)
  const isInterrupted = useRecorderState((state) => state.isInterrupted)
  const isSilent = useMeterState((meter) => meter.rating === 'silent')
  const [showsBatteryAdvice, dismissBatteryAdvice] = useBatteryAdvice()

  if (status === 'unsaved') {
    const message = t('saveFailed', { cause: describeError(error) })
    return <Banner tone="error" message={message} style={styles.banner} />
  }
  if (error) {
    return (
      <Banner
        tone="error"
        message={describeError(error)}
        onDismiss={() => recorder.dismissError()}
        style={styles.banner}
      />
    )
  }
  if (isInterrupted) return <Banner icon="phone" message={t('callNotice')} style={styles.banner} />
  if (isSilent && status === 'recording') {
    return <Banner icon="mic-off" message={t('silenceWarning')} style={styles.banner} />
  }
  if (!showsBatteryAdvice) return null
  return (
    <Banner
      tone="information"
      icon="battery-medium"
      title={t('battery.title')}
      message={t('battery.message')}
      actionLabel={t('common:openSettings')}
      onAction={links.openAppSettings}
      onDismiss={dismissBatteryAdvice}
      style={styles.banner}
    />
  )
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm },
})
