import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, IconTile } from '@/components'
import { PRESETS } from '@/features/presets/presets'
import { spacing } from '@/theme'

const FEATURES = [
  { key: 'noiseRemoval', icon: 'audio-waveform' },
  { key: 'tuning', icon: 'sliders-horizontal' },
  { key: 'presets', icon: 'layout-grid' },
  { key: 'synthesis', icon: 'speech' },
  { key: 'export', icon: 'captions' },
  { key: 'batch', icon: 'layers' },
] as const

export function ProFeatureList({ isUnlocked }: { isUnlocked: boolean }): ReactElement {
  const { t } = useTranslation('billing')
  return (
    <View style={styles.list}>
      {FEATURES.map(({ key, icon }) => (
        <View key={key} accessible style={styles.row}>
          <IconTile icon={icon} size={40} isSolid={isUnlocked} />
          <View style={styles.text}>
            <AppText weight="semibold">
              {t(`features.${key}.title`, { presetCount: PRESETS.length })}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t(`features.${key}.description`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
})
