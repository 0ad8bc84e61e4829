import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppPressable, AppText, Badge, Icon } from '@/components'
import { ITEM_TEXT_INSET } from '@/features/library/ItemSummary'
import type { Moment } from '@/features/search/findMoments'
import { formatDuration } from '@/i18n/format'
import { createThemedStyles, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@/theme'

export function MomentRow({
  moment,
  onPress,
}: {
  moment: Moment
  onPress: () => void
}): ReactElement {
  const { t } = useTranslation('search')
  const styles = useStyles()
  const { before, match, after } = moment.snippet

  return (
    <AppPressable onPress={onPress} style={styles.row}>
      <View style={styles.time}>
        <Icon name="play-filled" size={10} color="accentText" />
        <AppText variant="section" color="accentText" isTabular>
          {formatDuration(moment.editedTimeMs)}
        </AppText>
      </View>
      <View style={styles.snippet}>
        <AppText variant="secondary" color="textSecondary">
          {before}
          <AppText variant="secondary" weight="medium" style={styles.match}>
            {match}
          </AppText>
          {after}
        </AppText>
        {moment.isRemoved && <Badge icon="scissors" tone="neutral" label={t('removed')} />}
      </View>
    </AppPressable>
  )
}

const useStyles = createThemedStyles(({ colors, hasLargeText, textScale }) => ({
  row: {
    flexDirection: hasLargeText ? 'column' : 'row',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 10,
    paddingBottom: spacing.xs,
    paddingLeft: ITEM_TEXT_INSET,
    paddingRight: SCREEN_MARGIN,
  },
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minWidth: 56,
    height: 20 * textScale,
  },
  snippet: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
  match: { borderRadius: 4, backgroundColor: colors.accentTonal },
}))
