import { useEffect } from 'react'
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated'
import { useTheme } from '@/theme'

/** Returns a shared value that animates from `initialValue` to each new `targetValue`. */
export function useAnimatedNumber(
  targetValue: number,
  initialValue = targetValue
): SharedValue<number> {
  const { motionDurationMs } = useTheme()
  const value = useSharedValue(motionDurationMs === 0 ? targetValue : initialValue)

  useEffect(() => {
    value.set(
      withTiming(targetValue, { duration: motionDurationMs, easing: Easing.out(Easing.cubic) })
    )
  }, [value, targetValue, motionDurationMs])

  return value
}
