import { type ReactElement, useRef } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { DISABLED_OPACITY, useTheme } from '@/theme'

/** While a returned promise is pending, the control ignores further presses. */
export type PressHandler = () => unknown

export interface AppPressableProps extends Omit<PressableProps, 'onPress' | 'style' | 'disabled'> {
  onPress: PressHandler
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
  /** Defaults to a translucent fill. Pass null when a child draws the pressed state. */
  pressedStyle?: StyleProp<ViewStyle>
}

export function AppPressable({
  onPress,
  isDisabled = false,
  style,
  pressedStyle,
  ...pressableProps
}: AppPressableProps): ReactElement {
  const { colors } = useTheme()
  const isPendingRef = useRef(false)

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) return
    isPendingRef.current = true
    try {
      await onPress()
    } finally {
      isPendingRef.current = false
    }
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed &&
          (pressedStyle === undefined ? { backgroundColor: colors.pressed } : pressedStyle),
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  )
}
