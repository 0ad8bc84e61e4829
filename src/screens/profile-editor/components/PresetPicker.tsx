import { memo, useEffect, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { AppPressable, AppText, Button, ProBadge } from '@/components'
import { useIsPro } from '@/features/billing/useIsPro'
import { getPresetDescription, getPresetName, PRESETS } from '@/features/presets/presets'
import { PresetSheet } from '@/features/profiles/PresetSheet'
import { ProfileTile } from '@/features/profiles/ProfileTile'
import { createThemedStyles, radii, SCREEN_MARGIN, spacing, useTheme } from '@/theme'

const MAX_LABEL_SCALE = 1.5

interface PresetPickerProps {
  presetId: string
  onChange: (presetId: string) => void
}

/** Memoized, so that dragging a slider does not render the tiles. */
export const PresetPicker = memo(function PresetPicker({
  presetId,
  onChange,
}: PresetPickerProps): ReactElement {
  const { t } = useTranslation('profiles')
  const styles = useStyles()
  const { motionDurationMs } = useTheme()
  const isPro = useIsPro()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const scrollRef = useRef<ScrollView>(null)
  const [stripWidth, setStripWidth] = useState(0)
  const [tileCenters, setTileCenters] = useState<Record<string, number>>({})
  const selectedCenter = tileCenters[presetId] ?? 0

  useEffect(() => {
    const x = Math.max(0, selectedCenter - stripWidth / 2)
    scrollRef.current?.scrollTo({ x, animated: motionDurationMs > 0 })
  }, [selectedCenter, stripWidth, motionDurationMs])

  return (
    <View>
      <View style={styles.heading}>
        <AppText role="heading" weight="semibold" style={styles.title}>
          {t('settings.presetId')}
        </AppText>
        <Button
          label={t('editor.seeAll', { presetCount: PRESETS.length })}
          variant="text"
          size="small"
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label={t('settings.presetId')}
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setStripWidth(event.nativeEvent.layout.width)}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {PRESETS.map(({ id, proOnly }) => (
          <AppPressable
            key={id}
            role="radio"
            aria-checked={id === presetId}
            accessibilityHint={getPresetDescription(id)}
            onPress={() => onChange(id)}
            onLayout={({ nativeEvent: { layout } }) =>
              setTileCenters((centers) => ({ ...centers, [id]: layout.x + layout.width / 2 }))
            }
            style={[styles.tile, id === presetId && styles.selectedTile]}
          >
            <ProfileTile presetId={id} size={40} />
            <AppText variant="section" weight="medium" maxScale={MAX_LABEL_SCALE}>
              {getPresetName(id)}
            </AppText>
            {proOnly && !isPro && <ProBadge style={styles.badge} />}
          </AppPressable>
        ))}
      </ScrollView>
      <PresetSheet
        title={t('editor.presets')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        selectedPresetId={presetId}
        onSelect={onChange}
      />
    </View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
  strip: { marginHorizontal: -SCREEN_MARGIN, marginTop: -6 },
  tiles: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 2 },
  tile: {
    alignItems: 'center',
    gap: 6,
    minWidth: 74,
    padding: 9,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  // The thicker border takes its width from the padding, so the tile keeps its size.
  selectedTile: { padding: 8, borderWidth: 2, borderColor: colors.accent },
  badge: { position: 'absolute', top: -8, left: 6 },
}))
