import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { AppText, Button, Icon } from '@/components'
import type { Audition } from '@/features/audition/Audition'
import { MAX_SAMPLE_DURATION_MS } from '@/features/audition/latestSample'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { formatDuration } from '@/i18n/format'
import { createThemedStyles, MAX_BAR_TEXT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '@/theme'

const BAR_COUNT = 5
const MIN_BAR_HEIGHT = 4
const MAX_BAR_HEIGHT = 24

/** The audition card while the microphone records. */
export function SentenceRecorder({ audition }: { audition: Audition }): ReactElement {
  const { t } = useTranslation('profiles')
  const styles = useStyles()
  const { haptics } = useRuntime()
  const { recordedMs, recordedPeaks } = useStore(audition.state)

  // A spoken announcement would be recorded, so haptics mark the start and the stop.
  useEffect(() => {
    haptics.playHaptic('medium')
    return () => haptics.playHaptic('medium')
  }, [haptics])

  return (
    <>
      <View style={styles.row}>
        <Icon name="record" color="red" size={18} />
        <AppText
          variant="secondary"
          weight="medium"
          maxScale={MAX_BAR_TEXT_SCALE}
          style={styles.prompt}
        >
          {t('audition.speakNow')}
        </AppText>
        <View style={styles.bars}>
          {Array.from({ length: BAR_COUNT }, (_, index) => {
            const peak = recordedPeaks.at(index - BAR_COUNT) ?? 0
            const height = Math.max(MIN_BAR_HEIGHT, Math.sqrt(peak) * MAX_BAR_HEIGHT)
            return <View key={index} style={[styles.bar, { height }]} />
          })}
        </View>
        <AppText variant="secondary" color="textSecondary" maxScale={MAX_BAR_TEXT_SCALE} isTabular>
          {`${formatDuration(recordedMs)} / ${formatDuration(MAX_SAMPLE_DURATION_MS)}`}
        </AppText>
      </View>
      <Button
        label={t('audition.stopAndListen')}
        icon="stop-filled"
        variant="red"
        size="small"
        maxTextScale={MAX_BAR_TEXT_SCALE}
        onPress={() => audition.stopRecording()}
      />
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + 4,
    paddingHorizontal: 6,
  },
  prompt: { flex: 1 },
  bars: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { width: 3, borderRadius: radii.full, backgroundColor: colors.red },
}))
