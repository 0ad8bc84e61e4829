import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { createThemedStyles, radii, spacing } from '@/theme'
import type { PressHandler } from './AppPressable'
import { AppText } from './AppText'
import { Button } from './Button'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'

const BAR_HEIGHTS = [40, 44, 72, 28, 52, 26, 14, 36, 44, 44, 20, 28, 8]
const ACCENT_BAR_INDEXES = [4, 5, 6, 7, 8]

function BarsIllustration(): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={index}
          style={[styles.bar, ACCENT_BAR_INDEXES.includes(index) && styles.accentBar, { height }]}
        />
      ))}
    </View>
  )
}

interface EmptyStateProps {
  title: string
  message?: string
  /** Shown on a tile instead of the illustration. */
  icon?: IconName
  actionLabel?: string
  onAction?: PressHandler
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** Grows to fill its parent. Put it in a scrollable parent, since large text can overflow. */
export function EmptyState({
  title,
  message,
  icon,
  actionLabel,
  onAction,
  style,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.container, style]}>
      {icon ? <IconTile icon={icon} size={56} /> : <BarsIllustration />}
      <AppText role="heading" variant="title" align="center" maxScale={1.6} style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {actionLabel && onAction ? (
        <Button label={actionLabel} variant="tonal" onPress={onAction} style={styles.action} />
      ) : null}
      {children}
    </View>
  )
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'message' | 'style' | 'children'> {
  title?: string
  onRetry?: PressHandler
}

export function ErrorState({ title, onRetry, ...stateProps }: ErrorStateProps): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      {...stateProps}
      icon="circle-alert"
      title={title ?? t('errorTitle')}
      actionLabel={t('retry')}
      onAction={onRetry}
    />
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  bars: { flexDirection: 'row', alignItems: 'center', gap: 5, marginBottom: spacing.sm },
  bar: { width: 6, borderRadius: radii.full, backgroundColor: colors.accentBorder },
  accentBar: { backgroundColor: colors.accent },
  title: { marginTop: 20 },
  message: { maxWidth: 320, marginTop: spacing.sm, lineHeight: 22 },
  action: { minWidth: 140, marginTop: 20 },
}))
