import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Makes Android's back button run `action` instead of leaving the screen, unless it is null. */
export function useBackAction(action: (() => void) | null): void {
  const isFocused = useIsFocused()
  useEffect(() => {
    if (!action || !isFocused || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      action()
      return true
    })
    return () => subscription.remove()
  }, [action, isFocused])
}
