import { AccessibilityInfo } from 'react-native'

/** Has a running screen reader speak `message`. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message)
}
