import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { announce, AppText, Icon } from '@/components'
import { useMeterState, useRecorderState } from '@/features/recorder/useRecorder'
import { formatDuration, formatSpokenDuration, formatTenths } from '@/i18n/format'
import { spacing } from '@/theme'

/** Keeps "7:59:59.9" on one line of the narrowest screen. */
const MAX_TIMER_SCALE = 1

function StatusLabel(): ReactElement {
  const { t } = useTranslation('recorder')
  const status = useRecorderState((state) => (state.isInterrupted ? 'interrupted' : state.status))
  const label = t(`status.${status}`)
  const isRecording = status === 'recording'

  useEffect(() => {
    if (status === 'recording' || status === 'paused') announce(label)
  }, [status, label])

  return (
    <View style={styles.status}>
      {isRecording && <Icon name="record" size={18} color="red" />}
      {(status === 'paused' || status === 'interrupted') && (
        <Icon name="pause-filled" size={14} color="textSecondary" />
      )}
      <AppText weight="medium" color={isRecording ? 'redText' : 'textSecondary'} align="center">
        {label}
      </AppText>
    </View>
  )
}

/** The only part of the screen that renders ten times a second. */
function Tenths(): ReactElement {
  const elapsedTenths = useMeterState((meter) => Math.floor(meter.elapsedMs / 100))
  return (
    <AppText
      weight="bold"
      color="textTertiary"
      isTabular
      maxScale={MAX_TIMER_SCALE}
      style={styles.tenths}
    >
      {formatTenths(elapsedTenths * 100)}
    </AppText>
  )
}

function ElapsedTime(): ReactElement {
  const { t } = useTranslation('recorder')
  const elapsedMs = useMeterState((meter) => Math.floor(meter.elapsedMs / 1000) * 1000)
  const isIdle = useRecorderState((state) => state.status === 'idle')
  return (
    <View
      accessible
      role="timer"
      aria-label={t('elapsedTime', { duration: formatSpokenDuration(elapsedMs) })}
      style={styles.time}
    >
      <AppText
        weight="bold"
        color={isIdle ? 'textTertiary' : 'text'}
        isTabular
        maxScale={MAX_TIMER_SCALE}
        style={styles.seconds}
      >
        {formatDuration(elapsedMs, { padsMinutes: true })}
      </AppText>
      <Tenths />
    </View>
  )
}

export function RecorderTimer(): ReactElement {
  return (
    <View style={styles.container}>
      <StatusLabel />
      <ElapsedTime />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flexDirection: 'row', alignItems: 'baseline' },
  seconds: { fontSize: 58, lineHeight: 70, letterSpacing: -1.5 },
  tenths: { fontSize: 28, lineHeight: 34, letterSpacing: -1 },
})
