import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import { useTheme } from '@/theme'

interface BackdropProps {
  /** Dims the screen by this fraction. Without it, the backdrop is transparent. */
  progress?: SharedValue<number>
  onPress?: () => void
}

/** Hidden from screen readers, which close a modal with its button or the escape gesture. */
export function Backdrop({ progress, onPress }: BackdropProps): ReactElement {
  const { colors } = useTheme()
  const dimStyle = useAnimatedStyle(() => ({ opacity: progress?.get() ?? 0 }))
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, dimStyle]}
      />
    </Pressable>
  )
}
