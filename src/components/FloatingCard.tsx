import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { createThemedStyles, radii, SCREEN_MARGIN, spacing } from '@/theme'
import { useBottomBarLayoutHandler } from './bottomBarHeights'
import { useBottomInset } from './useBottomInset'

interface BottomBarProps {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** A column of controls at the bottom of a screen or sheet, above the home indicator. */
export function BottomBar({ style, children }: BottomBarProps): ReactElement {
  const styles = useStyles()
  const paddingBottom = useBottomInset() + spacing.sm
  const handleLayout = useBottomBarLayoutHandler()
  return (
    <View onLayout={handleLayout} style={[styles.bar, { paddingBottom }, style]}>
      {children}
    </View>
  )
}

interface FloatingCardProps extends BottomBarProps {
  direction?: 'row' | 'column'
}

/** The card at the bottom of a screen that holds its main action. */
export function FloatingCard({
  direction = 'row',
  style,
  children,
}: FloatingCardProps): ReactElement {
  const styles = useStyles()
  const paddingBottom = useBottomInset()
  return (
    <BottomBar style={[styles.cardBar, { paddingBottom }]}>
      <View style={[styles.card, direction === 'row' && styles.row, style]}>{children}</View>
    </BottomBar>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: SCREEN_MARGIN },
  cardBar: { alignItems: 'center', paddingTop: 0, paddingHorizontal: spacing.md },
  card: {
    width: '100%',
    maxWidth: 500,
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.floating,
    backgroundColor: colors.floating,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
}))
