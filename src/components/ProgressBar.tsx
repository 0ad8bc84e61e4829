import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { createThemedStyles, radii } from '@/theme'
import { useAnimatedNumber } from './useAnimatedNumber'

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string
  /** From 0 to 1. */
  fraction: number
  height?: number
}

export function ProgressBar({ label, fraction, height = 6 }: ProgressBarProps): ReactElement {
  const styles = useStyles()
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100)
  const animatedPercent = useAnimatedNumber(percent)
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }))

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.accentTonal },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
}))
