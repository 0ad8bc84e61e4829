import { Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '@/theme'

/** Returns the space to leave under the lowest control of a screen. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets()
  // Android's navigation bar fills its inset; the iOS home indicator leaves the top of it free.
  const inset = Platform.OS === 'android' ? bottom + spacing.sm : bottom - spacing.sm
  return Math.max(inset, spacing.md)
}
