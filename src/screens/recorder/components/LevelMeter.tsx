import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { announce, AppText } from '@/components'
import { findLoudestDb, METER_FLOOR_DB } from '@/features/recorder/inputLevel'
import type { MeterState } from '@/features/recorder/recorderState'
import { useMeterState, useRecorderState } from '@/features/recorder/useRecorder'
import { formatDecibels } from '@/i18n/format'
import { CAPTURE_BLOCK_MS } from '@/services/audioCapture'
import { spacing, useTheme, type ColorName } from '@/theme'
import { clamp } from '@/utils/clamp'

const SEGMENT_COUNT = 30
const SEGMENT_GAP = 3
/** The last segments, from −6 dB up, show that clipping is near. */
const HOT_SEGMENT_COUNT = 3
const HOLD_BLOCK_COUNT = 4
const READING_BLOCK_COUNT = 10

/** The loudest level of the last whole half second, so that the figure can be read. */
function selectReadingDb({ peaks, elapsedMs }: MeterState): number {
  const newerBlockCount = Math.floor(elapsedMs / CAPTURE_BLOCK_MS) % READING_BLOCK_COUNT
  const olderPeaks = peaks.slice(0, peaks.length - newerBlockCount)
  return Math.round(findLoudestDb(olderPeaks, READING_BLOCK_COUNT))
}

function Reading(): ReactElement {
  const levelDb = useMeterState(selectReadingDb)
  return (
    <AppText aria-hidden variant="caption" color="textSecondary" isTabular>
      {levelDb >= METER_FLOOR_DB ? formatDecibels(levelDb) : ''}
    </AppText>
  )
}

function Segments({ width, isLit }: { width: number; isLit: boolean }): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.segments, { width }]}>
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => {
        const litColor = index < SEGMENT_COUNT - HOT_SEGMENT_COUNT ? colors.good : colors.red
        const backgroundColor = isLit ? litColor : colors.inset
        return <View key={index} style={[styles.segment, { backgroundColor }]} />
      })}
    </View>
  )
}

export function LevelMeter({ meter }: { meter: SharedValue<MeterState> }): ReactElement {
  const { t } = useTranslation('recorder')
  const [width, setWidth] = useState(0)
  const isRecording = useRecorderState((state) => state.status === 'recording')
  const rating = useMeterState((state) => (isRecording ? state.rating : 'idle'))
  const label = t(`level.${rating}`)

  useEffect(() => {
    if (rating === 'clipping') announce(label)
  }, [rating, label])

  const litStyle = useAnimatedStyle(() => {
    const levelDb = findLoudestDb(meter.get().peaks, HOLD_BLOCK_COUNT)
    const fraction = isRecording ? clamp(1 - levelDb / METER_FLOOR_DB, 0, 1) : 0
    const litCount = Math.round(fraction * SEGMENT_COUNT)
    return { width: (litCount / SEGMENT_COUNT) * (width + SEGMENT_GAP) }
  })

  const warningColors: Partial<Record<typeof rating, ColorName>> = {
    clipping: 'redText',
    silent: 'warningText',
  }
  return (
    <View style={styles.container}>
      <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Segments width={width} isLit={false} />
        <Animated.View style={[styles.litLayer, litStyle]}>
          <Segments width={width} isLit />
        </Animated.View>
      </View>
      <View style={styles.labels}>
        <AppText
          variant="caption"
          weight={rating in warningColors ? 'semibold' : 'regular'}
          color={warningColors[rating] ?? 'textSecondary'}
          style={styles.rating}
        >
          {label}
        </AppText>
        {isRecording && <Reading />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginHorizontal: spacing.sm },
  segments: { flexDirection: 'row', gap: SEGMENT_GAP, height: 8 },
  segment: { flex: 1, borderRadius: 2 },
  litLayer: { position: 'absolute', overflow: 'hidden' },
  labels: { flexDirection: 'row', gap: spacing.sm },
  rating: { flex: 1 },
})
