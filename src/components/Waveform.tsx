import { Canvas, Group, Path, Rect } from '@shopify/react-native-skia'
import { type ReactElement, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import { useTheme } from '@/theme'
import { BAR_GAP, BAR_PITCH, buildBarsPath } from './waveformBars'

const PLAYHEAD_WIDTH = 2
/** How far the playhead extends above and below the tallest bar. */
const PLAYHEAD_OVERHANG = 4

interface WaveformProps {
  /** One peak, from 0 to 1, for each bar: `getBarCount(width)` of them. */
  peaks: Float32Array
  width: number
  height: number
  gain?: number
  /** From 0 to 1. The position of the playhead. */
  playedFraction: SharedValue<number>
}

export function Waveform({
  peaks,
  width,
  height,
  gain,
  playedFraction,
}: WaveformProps): ReactElement {
  const { colors } = useTheme()

  const path = useMemo(() => {
    const offsetX = (width + BAR_GAP - peaks.length * BAR_PITCH) / 2
    return buildBarsPath(peaks, { height: height - 2 * PLAYHEAD_OVERHANG, offsetX, gain })
  }, [peaks, width, height, gain])

  const playheadX = useDerivedValue(() => playedFraction.get() * (width - PLAYHEAD_WIDTH))
  const playedClip = useDerivedValue(() => ({ x: 0, y: 0, width: playheadX.get(), height }))

  return (
    <View aria-hidden style={styles.container}>
      <Canvas style={{ width, height }}>
        <Group transform={[{ translateY: PLAYHEAD_OVERHANG }]}>
          <Path path={path} color={colors.waveformUnplayed} />
          <Group clip={playedClip}>
            <Path path={path} color={colors.accent} />
          </Group>
        </Group>

        <Rect x={playheadX} y={0} width={PLAYHEAD_WIDTH} height={height} color={colors.text} />
      </Canvas>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
})
