import { AccessibilityInfo, Platform } from 'react-native'

/** Has a running screen reader speak `message`. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, VoiceOver drops the message when it is reading a new screen or control.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
  } else {
    AccessibilityInfo.announceForAccessibility(message)
  }
}
