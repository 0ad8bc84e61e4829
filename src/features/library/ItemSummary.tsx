import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { AppText, Badge, Icon } from '@/components'
import { ProfileTile } from '@/features/profiles/ProfileTile'
import { formatDuration } from '@/i18n/format'
import { SCREEN_MARGIN, spacing, useIsNarrow, useTheme } from '@/theme'
import type { LibraryItem } from './libraryItems'

/** The distance from the screen's edge to a row's text. */
export const ITEM_TEXT_INSET = SCREEN_MARGIN + 44 + spacing.md

export const itemRowStyle: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  minHeight: 66,
  paddingVertical: 10,
  paddingHorizontal: SCREEN_MARGIN,
}

interface ItemSummaryProps {
  item: LibraryItem
  /** The line under the title. */
  detail: ReactNode
  /** Replaces the duration. */
  trailing?: ReactNode
}

/** The content of a recording's row, for a parent with `itemRowStyle`. */
export function ItemSummary({ item, detail, trailing }: ItemSummaryProps): ReactElement {
  const { t } = useTranslation('library')
  const { hasLargeText } = useTheme()
  const isNarrow = useIsNarrow()
  const iconSize = hasLargeText ? 20 : 14
  const duration = (
    <AppText variant="secondary" color="textTertiary" isTabular>
      {formatDuration(item.durationMs)}
    </AppText>
  )
  const synthesizedBadge = item.isSynthesized && <Badge icon="bot" label={t('synthesized')} />
  const icons = (
    <>
      {item.isFavorite && <Icon name="star-filled" size={iconSize} color="star" />}
      {item.syncState === 'error' && (
        <Icon name="cloud-alert" size={iconSize} color="warningText" />
      )}
    </>
  )

  return (
    <>
      <ProfileTile presetId={item.presetId} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" numberOfLines={hasLargeText ? 2 : 1} style={styles.title}>
            {item.title}
          </AppText>
          {!hasLargeText && icons}
          {!hasLargeText && !isNarrow && synthesizedBadge}
        </View>
        {typeof detail === 'string' ? (
          <AppText variant="secondary" color="textSecondary" numberOfLines={hasLargeText ? 2 : 1}>
            {detail}
          </AppText>
        ) : (
          detail
        )}
        {(hasLargeText || isNarrow) && (
          <View style={styles.lastLine}>
            {hasLargeText && duration}
            {hasLargeText && icons}
            {synthesizedBadge}
          </View>
        )}
      </View>
      {trailing ?? (!hasLargeText && duration)}
    </>
  )
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  lastLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
})
