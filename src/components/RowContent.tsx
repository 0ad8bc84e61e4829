import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { spacing, useTheme } from '@/theme'
import { AppText } from './AppText'
import { ProBadge } from './Badge'
import { Icon, type IconName } from './Icon'

export interface RowContentProps {
  label: string
  description?: string
  value?: string
  icon?: IconName
  /** Shown instead of `icon`, such as an `IconTile`. Not a control: the row is one target. */
  leading?: ReactNode
  isDestructive?: boolean
  isLocked?: boolean
}

/** The part that list rows, option rows and switch rows share. */
export function RowContent({
  label,
  description,
  value,
  icon,
  leading,
  isDestructive = false,
  isLocked = false,
}: RowContentProps): ReactElement {
  const { hasLargeText } = useTheme()
  const color = isDestructive ? 'redText' : 'text'
  const valueText = value !== undefined && (
    <AppText variant="secondary" color="textSecondary" style={!hasLargeText && styles.sideValue}>
      {value}
    </AppText>
  )

  return (
    <>
      {leading ?? (icon && <Icon name={icon} size={18} color={color} />)}
      <View style={styles.text}>
        <AppText color={color} weight={description ? 'medium' : 'regular'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="section" weight="regular" color="textSecondary">
            {description}
          </AppText>
        ) : null}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {isLocked && <ProBadge />}
    </>
  )
}

export const rowStyle: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  minHeight: 50,
  paddingHorizontal: spacing.md,
  paddingVertical: 10,
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 1 },
  sideValue: { maxWidth: '45%', textAlign: 'right' },
})
