import { Canvas, DashPathEffect, Group, Line, Path, Rect, Skia } from '@shopify/react-native-skia'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { BAR_PITCH, buildBarsPath } from '@/components'
import type { MeterState } from '@/features/recorder/recorderState'
import { useRecorderState } from '@/features/recorder/useRecorder'
import { CAPTURE_BLOCK_MS } from '@/services/audioCapture'
import { SCREEN_MARGIN, spacing, useTheme } from '@/theme'

const CURSOR_POSITION = 0.74
const CURSOR_WIDTH = 2
const MARKER_WIDTH = 11
const MARKER_HEIGHT = 14
/** Between linear, where normal speech is tiny, and decibels, where noise is tall. */
const HEIGHT_EXPONENT = 0.6

interface BarsProps {
  meter: SharedValue<MeterState>
  width: number
  height: number
}

function Bars({ meter, width, height }: BarsProps): ReactElement {
  const { colors } = useTheme()
  const isRecording = useRecorderState((state) => state.status === 'recording')
  const cursorX = Math.round(width * CURSOR_POSITION)

  const barsPath = useDerivedValue(() => {
    const peaks = meter.get().peaks.slice(-Math.ceil(cursorX / BAR_PITCH) - 1)
    const heights = peaks.map((peak) => peak ** HEIGHT_EXPONENT)
    return buildBarsPath(heights, { height, offsetX: cursorX - peaks.length * BAR_PITCH })
  })
  const markersPath = useDerivedValue(() => {
    const { markerTimesMs, elapsedMs } = meter.get()
    const builder = Skia.PathBuilder.Make()
    for (const timeMs of markerTimesMs) {
      const x = cursorX - ((elapsedMs - timeMs) / CAPTURE_BLOCK_MS) * BAR_PITCH - MARKER_WIDTH
      if (x < -MARKER_WIDTH) continue
      builder.moveTo(x, 0).lineTo(x + MARKER_WIDTH, 0)
      builder.lineTo(x + MARKER_WIDTH, MARKER_HEIGHT)
      builder.lineTo(x + MARKER_WIDTH / 2, MARKER_HEIGHT - 4)
      builder.lineTo(x, MARKER_HEIGHT).close()
    }
    return builder.detach()
  })

  // Each new bar slides in from under the cursor, so that the bars move on every frame.
  const slideX = useSharedValue(0)
  useAnimatedReaction(
    () => meter.get().elapsedMs,
    (elapsedMs, previousElapsedMs) => {
      if (elapsedMs === previousElapsedMs) return
      slideX.set(BAR_PITCH)
      slideX.set(withTiming(0, { duration: CAPTURE_BLOCK_MS, easing: Easing.linear }))
    }
  )
  const transform = useDerivedValue(() => [{ translateX: slideX.get() }])

  const color = isRecording ? colors.red : colors.waveformEditor
  return (
    <Canvas style={{ width, height }}>
      <Line
        p1={{ x: 0, y: height / 2 }}
        p2={{ x: width, y: height / 2 }}
        color={colors.border}
        strokeWidth={2}
      >
        <DashPathEffect intervals={[2, 3]} phase={-cursorX} />
      </Line>
      <Group clip={{ x: 0, y: 0, width: cursorX, height }}>
        <Group transform={transform}>
          <Path path={barsPath} color={color} />
          <Path path={markersPath} color={colors.accent} />
        </Group>
      </Group>
      <Rect x={cursorX} y={0} width={CURSOR_WIDTH} height={height} color={color} />
    </Canvas>
  )
}

export function LiveWaveform({ meter }: Pick<BarsProps, 'meter'>): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 })
  return (
    <View aria-hidden style={styles.container}>
      <View
        style={styles.canvas}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {size.width > 0 && <Bars meter={meter} {...size} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 88,
    maxHeight: 250,
    marginHorizontal: -SCREEN_MARGIN,
    marginBottom: spacing.md,
    pointerEvents: 'none',
  },
  // Absolute, so that the canvas follows the free space instead of claiming its own.
  canvas: { position: 'absolute', top: '17%', bottom: '6%', left: 0, right: 0 },
})
