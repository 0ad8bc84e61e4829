import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { MAX_BAR_TEXT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@/theme'
import type { PressHandler } from './AppPressable'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

interface ScreenHeaderProps {
  /** A string, or an element such as a button that renames. */
  title?: string | ReactElement
  /** Shows a large title at the leading edge instead of a centered one. */
  isLarge?: boolean
  maxTitleLineCount?: number
  onBack?: PressHandler
  onClose?: PressHandler
  trailing?: ReactNode
}

export function ScreenHeader({
  title,
  isLarge = false,
  maxTitleLineCount = isLarge ? 1 : 2,
  onBack,
  onClose,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation()
  const [trailingWidth, setTrailingWidth] = useState(MIN_TOUCH_SIZE)

  return (
    <View style={styles.header}>
      {/* Both sides have one width, which centers the title. A long title shrinks this side first. */}
      <View style={[styles.side, !isLarge && [styles.leadingSide, { width: trailingWidth }]]}>
        {onBack && <IconButton icon="chevron-left" label={t('back')} onPress={onBack} />}
        {onClose && <IconButton icon="x" label={t('close')} onPress={onClose} />}
      </View>
      <View style={isLarge ? styles.largeTitle : styles.centeredTitle}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant={isLarge ? 'largeTitle' : 'header'}
            align={isLarge ? 'auto' : 'center'}
            maxScale={MAX_BAR_TEXT_SCALE}
            numberOfLines={maxTitleLineCount}
            style={styles.titleText}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View
        style={[styles.side, styles.trailingSide]}
        onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
      >
        {trailing}
      </View>
    </View>
  )
}

// Round buttons are 2 points smaller on each side than their touch targets.
const TARGET_OVERHANG = 2

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SCREEN_MARGIN - TARGET_OVERHANG,
  },
  side: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  leadingSide: { flexShrink: 1_000_000, minWidth: MIN_TOUCH_SIZE },
  trailingSide: { justifyContent: 'flex-end', minWidth: MIN_TOUCH_SIZE },
  centeredTitle: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  titleText: { maxWidth: '100%' },
  largeTitle: { flex: 1, paddingHorizontal: TARGET_OVERHANG },
})
