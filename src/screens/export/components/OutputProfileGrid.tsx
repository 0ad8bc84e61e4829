import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppPressable, AppText, Icon, type IconName } from '@/components'
import {
  OUTPUT_PROFILE_IDS,
  OUTPUT_PROFILES,
  type OutputProfileId,
} from '@/features/export/outputProfiles'
import { formatNumber } from '@/i18n/format'
import { createThemedStyles, radii, spacing, useIsNarrow } from '@/theme'

const TILES: Record<OutputProfileId, { icon: IconName; trait?: 'mono' | 'small' }> = {
  social: { icon: 'clapperboard' },
  voiceover: { icon: 'mic-vocal' },
  podcast: { icon: 'podcast', trait: 'mono' },
  message: { icon: 'message-circle', trait: 'small' },
}

interface OutputProfileGridProps {
  value: OutputProfileId
  isDisabled: boolean
  onChange: (id: OutputProfileId) => void
}

export function OutputProfileGrid({
  value,
  isDisabled,
  onChange,
}: OutputProfileGridProps): ReactElement {
  const { t } = useTranslation('export')
  const styles = useStyles()
  const isNarrow = useIsNarrow()

  function renderTile(id: OutputProfileId): ReactElement {
    const { icon, trait } = TILES[id]
    const isSelected = id === value
    const loudness = t('units.lufs', { value: formatNumber(OUTPUT_PROFILES[id].targetLufs) })
    return (
      <AppPressable
        key={id}
        role="radio"
        aria-checked={isSelected}
        isDisabled={isDisabled}
        onPress={() => onChange(id)}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        {!isNarrow && <Icon name={icon} color={isSelected ? 'accent' : 'textSecondary'} />}
        <View style={styles.text}>
          <AppText weight="medium">{t(`outputProfiles.${id}`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {trait ? t(`outputProfiles.${trait}`, { loudness }) : loudness}
          </AppText>
        </View>
      </AppPressable>
    )
  }

  return (
    <View role="radiogroup" aria-label={t('outputProfiles.label')} style={styles.grid}>
      {OUTPUT_PROFILE_IDS.map(renderTile)}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors, hasLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: hasLargeText ? '100%' : '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 11,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selectedTile: {
    borderColor: colors.accent,
    backgroundColor: colors.accentHighlight,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  text: { flex: 1 },
}))
