import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { type ColorName, MIN_TOUCH_SIZE, radii, useTheme } from '@/theme'
import { AppPressable, type AppPressableProps } from './AppPressable'
import { type ButtonVariant, getContentColor, getSurfaceStyle } from './buttonVariants'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'

export interface IconButtonProps extends Omit<AppPressableProps, 'children' | 'pressedStyle'> {
  icon: IconName
  /** Read by screen readers. */
  label: string
  variant?: ButtonVariant
  shape?: 'circle' | 'square'
  /** The visible size. The touch target is never under `MIN_TOUCH_SIZE`. */
  size?: number
  iconSize?: number
  color?: ColorName
  /** Shows a spinner instead of the icon. */
  isLoading?: boolean
}

export function IconButton({
  icon,
  label,
  variant = 'neutral',
  shape = 'circle',
  size = 40,
  iconSize = Math.max(20, Math.round(size * 0.42)),
  color = getContentColor(variant),
  isLoading = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme()
  const borderRadius = shape === 'circle' ? size / 2 : radii.control

  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      {...pressableProps}
      style={[styles.centered, styles.target, style]}
      pressedStyle={null}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.centered,
            { width: size, height: size, borderRadius },
            getSurfaceStyle(variant, colors, pressed),
          ]}
        >
          {isLoading ? (
            <Spinner color={color} isDecorative />
          ) : (
            <Icon name={icon} size={iconSize} color={color} />
          )}
        </View>
      )}
    </AppPressable>
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
})
