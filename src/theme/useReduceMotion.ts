import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Unlike Reanimated's `useReducedMotion`, follows changes while the app runs. */
export function useReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false)

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled)
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled)
    return () => subscription.remove()
  }, [])

  return isEnabled
}
