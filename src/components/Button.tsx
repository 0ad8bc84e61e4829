import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { type ColorName, radii, spacing, useTheme } from '@/theme'
import { AppPressable, type AppPressableProps } from './AppPressable'
import { AppText } from './AppText'
import { ProBadge } from './Badge'
import { type ButtonVariant, getContentColor, getSurfaceStyle } from './buttonVariants'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'

const TEXT_VARIANTS = { regular: 'header', small: 'body', compact: 'secondary' } as const

export interface ButtonProps extends Omit<AppPressableProps, 'children' | 'pressedStyle'> {
  label: string
  variant?: ButtonVariant
  /** `compact` is as high as `small`, and narrower, for two long labels side by side. */
  size?: keyof typeof TEXT_VARIANTS
  icon?: IconName
  /** Overrides the variant's color for the label and the icon. */
  color?: ColorName
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
  /** Shows the Pro badge. The button stays pressable, so that it can open the paywall. */
  isLocked?: boolean
  maxTextScale?: number
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  color = getContentColor(variant),
  isLoading = false,
  isLocked = false,
  maxTextScale = 1.5,
  onPress,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const isSmall = size !== 'regular'
  const isText = variant === 'text'
  const isRecordIcon = icon === 'record'

  return (
    <AppPressable
      aria-busy={isLoading}
      {...pressableProps}
      onPress={() => (isLoading ? undefined : onPress())}
      style={[isSmall && styles.smallTarget, style]}
      pressedStyle={null}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.surface,
            isSmall && styles.smallSurface,
            (isText || size === 'compact') && styles.narrowSurface,
            getSurfaceStyle(variant, colors, pressed),
          ]}
        >
          {isLoading && <Spinner color={color} isDecorative />}
          {!isLoading && icon && (
            <Icon
              name={icon}
              size={(isSmall ? 16 : 20) + (isRecordIcon ? 4 : 0)}
              color={isRecordIcon && variant !== 'red' ? 'red' : color}
            />
          )}
          <AppText
            variant={TEXT_VARIANTS[size]}
            weight={isText ? 'medium' : 'semibold'}
            color={color}
            align="center"
            maxScale={maxTextScale}
            style={styles.label}
          >
            {label}
          </AppText>
          {isLocked && <ProBadge />}
        </View>
      )}
    </AppPressable>
  )
}

const styles = StyleSheet.create({
  surface: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  smallTarget: { paddingVertical: 2 },
  smallSurface: { minHeight: 40, minWidth: 44, gap: 6 },
  narrowSurface: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
})
