import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { type ColorName, MAX_BAR_TEXT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '@/theme'
import { AppPressable, type AppPressableProps } from './AppPressable'
import { AppText } from './AppText'
import { ProBadge } from './Badge'
import { Icon, type IconName } from './Icon'

interface ToolbarButtonProps extends Omit<AppPressableProps, 'children'> {
  icon: IconName
  label: string
  color?: ColorName
  isLocked?: boolean
}

export function ToolbarButton({
  icon,
  label,
  color = 'text',
  isLocked = false,
  style,
  ...pressableProps
}: ToolbarButtonProps): ReactElement {
  return (
    <AppPressable {...pressableProps} style={[styles.button, style]}>
      <Icon name={icon} size={22} color={color} />
      <AppText
        variant="label"
        color={color}
        align="center"
        maxScale={MAX_BAR_TEXT_SCALE}
        numberOfLines={2}
      >
        {label}
      </AppText>
      {isLocked && <ProBadge style={styles.badge} />}
    </AppPressable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 52,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  badge: { position: 'absolute', top: -spacing.md, right: 0 },
})
