import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { type ColorName, MAX_BAR_TEXT_SCALE, radii, spacing, useTheme } from '@/theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

const tones = {
  accent: { content: 'accentText', fill: 'accentTonal' },
  neutral: { content: 'textSecondary', fill: 'inset' },
  warning: { content: 'warningText', fill: 'warningSurface' },
  red: { content: 'redText', fill: 'redTonal' },
} satisfies Record<string, { content: ColorName; fill: ColorName }>

interface BadgeProps {
  label: string
  icon?: IconName
  tone?: keyof typeof tones
  style?: StyleProp<ViewStyle>
}

export function Badge({ label, icon, tone = 'accent', style }: BadgeProps): ReactElement {
  const { colors } = useTheme()
  const { content, fill } = tones[tone]
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={12} color={content} />}
      <AppText
        variant="label"
        weight="semibold"
        color={content}
        maxScale={1.5}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  )
}

export function ProBadge({ style }: Pick<BadgeProps, 'style'>): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View style={[styles.proBadge, { backgroundColor: colors.inverse }, style]}>
      <AppText
        weight="bold"
        color="onInverse"
        maxScale={MAX_BAR_TEXT_SCALE}
        style={styles.proLabel}
      >
        {t('pro')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
  proBadge: { paddingHorizontal: 5, paddingVertical: 2, borderRadius: 5 },
  proLabel: { fontSize: 10, lineHeight: 12, letterSpacing: 0.4, textTransform: 'uppercase' },
})
