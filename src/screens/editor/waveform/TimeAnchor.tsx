import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated'
import { convertTimeToX, type Viewport } from '@/features/edits/viewport'

interface TimeAnchorProps {
  viewport: DerivedValue<Viewport>
  timeMs: number
  width: number
  /** The distance from `timeMs` to the left edge. Defaults to centring. */
  offsetX?: number
  children: ReactNode
}

/** Keeps its children at `timeMs` while the waveform scrolls and zooms, without rendering. */
export function TimeAnchor({
  viewport,
  timeMs,
  width,
  offsetX = -width / 2,
  children,
}: TimeAnchorProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: convertTimeToX(timeMs, viewport.get()) + offsetX }],
  }))
  return <Animated.View style={[styles.anchor, { width }, positionStyle]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center' },
})
