import { Platform, type ViewProps } from 'react-native'

interface Adjustable {
  label: string
  minimum: number
  maximum: number
  value: number
  /** What a screen reader says instead of `value`. */
  valueText: string
  onAdjust: (direction: 1 | -1) => void
}

// iOS reports activation through `onAccessibilityTap`, and would list `activate` as a custom action.
const ACTION_NAMES = ['increment', 'decrement', ...(Platform.OS === 'android' ? ['activate'] : [])]

/** Returns the props that let a screen reader adjust a View by swiping up and down. */
export function getAdjustableProps(adjustable: Adjustable): ViewProps {
  return {
    accessible: true,
    // iOS derives the adjustable trait from this prop only: `role="slider"` does not set it.
    accessibilityRole: 'adjustable',
    'aria-label': adjustable.label,
    // The native props are integers.
    'aria-valuemin': Math.round(adjustable.minimum),
    'aria-valuemax': Math.round(adjustable.maximum),
    'aria-valuenow': Math.round(adjustable.value),
    'aria-valuetext': adjustable.valueText,
    // Unhandled, a screen reader's double tap becomes a touch that moves the value to the middle.
    onAccessibilityTap: () => {},
    accessibilityActions: ACTION_NAMES.map((name) => ({ name })),
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'increment') adjustable.onAdjust(1)
      if (nativeEvent.actionName === 'decrement') adjustable.onAdjust(-1)
    },
  }
}
