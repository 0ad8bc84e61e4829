import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { type ColorName, MIN_TOUCH_SIZE, spacing, useIsNarrow, useTheme } from '@/theme'
import { announce } from './announce'
import { AppPressable, type PressHandler } from './AppPressable'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'

const tones = {
  warning: {
    icon: 'triangle-alert',
    content: 'warningText',
    fill: 'warningSurface',
    border: 'warningBorder',
  },
  information: {
    icon: 'info',
    content: 'accentText',
    fill: 'accentHighlight',
    border: 'accentBorder',
  },
  error: { icon: 'circle-alert', content: 'redText', fill: 'redTonal', border: 'redTonalPressed' },
} satisfies Record<
  string,
  { icon: IconName; content: ColorName; fill: ColorName; border: ColorName }
>

interface BannerProps {
  message: string
  title?: string
  tone?: keyof typeof tones
  icon?: IconName
  actionLabel?: string
  onAction?: PressHandler
  onDismiss?: PressHandler
  style?: StyleProp<ViewStyle>
}

/** Warnings and errors are announced when they appear. */
export function Banner({
  message,
  title,
  tone = 'warning',
  icon = tones[tone].icon,
  actionLabel,
  onAction,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation()
  const { colors, hasLargeText, textScale } = useTheme()
  const isNarrow = useIsNarrow()
  const { content, fill, border } = tones[tone]

  useEffect(() => {
    if (tone !== 'information') announce(title ? `${title}. ${message}` : message)
  }, [tone, title, message])

  const action = actionLabel && onAction && (
    <AppPressable onPress={onAction} style={styles.action}>
      <AppText
        maxScale={MAX_BANNER_TEXT_SCALE}
        variant="secondary"
        weight="semibold"
        color={content}
      >
        {actionLabel}
      </AppText>
    </AppPressable>
  )
  const stacksAction =
    hasLargeText || isNarrow || (actionLabel?.length ?? 0) > MAX_INLINE_ACTION_LENGTH

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      <View style={styles.row}>
        <View style={[styles.icon, { height: 18 * Math.min(textScale, MAX_BANNER_TEXT_SCALE) }]}>
          <Icon name={icon} size={16} color={content} />
        </View>
        <View style={styles.text}>
          {title ? (
            <AppText maxScale={MAX_BANNER_TEXT_SCALE} variant="section" color={content}>
              {title}
            </AppText>
          ) : null}
          <AppText
            maxScale={MAX_BANNER_TEXT_SCALE}
            variant="section"
            weight={title ? 'regular' : 'medium'}
            color={content}
          >
            {message}
          </AppText>
        </View>
        {!stacksAction && action}
        {onDismiss && (
          <IconButton
            icon="x"
            label={t('dismiss')}
            variant="plain"
            color={content}
            iconSize={16}
            onPress={onDismiss}
          />
        )}
      </View>
      {stacksAction && action ? <View style={styles.stackedAction}>{action}</View> : null}
    </View>
  )
}

/** Banners also stand in pinned headers and footers, which do not scroll. */
const MAX_BANNER_TEXT_SCALE = 1.5
/** A longer action label goes under the message. */
const MAX_INLINE_ACTION_LENGTH = 10

const styles = StyleSheet.create({
  banner: { borderWidth: 1, borderRadius: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: 13,
    marginLeft: spacing.md,
  },
  text: { flex: 1, paddingVertical: 13, paddingLeft: spacing.sm, paddingRight: spacing.md },
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: 9,
  },
  stackedAction: { alignItems: 'flex-start', marginTop: -spacing.md, marginLeft: spacing.xl },
})
