import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { getPreset } from '@/features/presets/presets'
import { createTint, radii, spacing, useTheme } from '@/theme'

const BAR_HEIGHTS_BY_PRESET = {
  natural: [32, 42, 64, 38, 12, 48],
  crisp: [22, 10, 34, 38, 42, 12],
  podcast: [24, 14, 5, 5, 5],
  soft: [42, 60, 52, 46, 40, 36],
  warm: [30, 26, 26, 22, 28],
}

/** A waveform in the colors of several presets. */
export function PresetBars(): ReactElement {
  const { isDark } = useTheme()
  return (
    <View aria-hidden style={styles.bars}>
      {Object.entries(BAR_HEIGHTS_BY_PRESET).flatMap(([presetId, heights]) => {
        const backgroundColor = createTint(getPreset(presetId).color, isDark).foreground
        return heights.map((height, index) => (
          <View key={`${presetId}-${index}`} style={[styles.bar, { height, backgroundColor }]} />
        ))
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginBottom: spacing.lg,
  },
  bar: { width: 5, borderRadius: radii.full },
})
