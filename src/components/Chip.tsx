import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createThemedStyles, createTint, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme'
import { AppPressable, type AppPressableProps } from './AppPressable'
import { AppText } from './AppText'
import { ProBadge } from './Badge'
import { Icon, type IconName } from './Icon'

interface ChipProps extends Omit<AppPressableProps, 'children' | 'pressedStyle'> {
  label: string
  icon?: IconName
  /** Shows only `icon`; `label` is then read by screen readers. */
  isIconOnly?: boolean
  /** A `#RRGGBB` color, such as a tag's. */
  dotColor?: string
  /** When defined, the chip is a checkbox, unless it has a chevron. */
  isSelected?: boolean
  /** Marks a chip that opens a list of options. */
  hasChevron?: boolean
  isLocked?: boolean
}

export function Chip({
  label,
  icon,
  isIconOnly = false,
  dotColor,
  isSelected,
  hasChevron = false,
  isLocked = false,
  style,
  ...pressableProps
}: ChipProps): ReactElement {
  const styles = useStyles()
  const { isDark } = useTheme()
  const color = isSelected ? 'accentText' : 'text'
  const isCheckbox = isSelected !== undefined && !hasChevron
  const leadingIcon = icon ?? (isSelected && isCheckbox ? 'check' : undefined)

  return (
    <AppPressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? isSelected : undefined}
      aria-label={isIconOnly ? label : undefined}
      {...pressableProps}
      style={[styles.target, style]}
      pressedStyle={null}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            isSelected && styles.selected,
            pressed && (isSelected ? styles.selectedPressed : styles.pressed),
          ]}
        >
          {leadingIcon && <Icon name={leadingIcon} size={15} color={color} />}
          {dotColor && !leadingIcon && (
            <View
              style={[styles.dot, { backgroundColor: createTint(dotColor, isDark).foreground }]}
            />
          )}
          {!isIconOnly && (
            <AppText
              variant="secondary"
              weight="medium"
              color={color}
              maxScale={1.5}
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </AppText>
          )}
          {isLocked && <ProBadge />}
          {hasChevron && <Icon name="chevron-down" size={15} color={color} />}
        </View>
      )}
    </AppPressable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 34,
    paddingHorizontal: spacing.md - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { borderColor: colors.accentTonal, backgroundColor: colors.accentTonal },
  selectedPressed: { backgroundColor: colors.accentTonalPressed },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  label: { flexShrink: 1 },
}))
