import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { createTint, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'

interface IconTileProps {
  icon: IconName
  /** A `#RRGGBB` color. Without it, the tile has the accent color. */
  color?: string
  size?: number
  /** Draws a white icon on the solid accent color. */
  isSolid?: boolean
}

export function IconTile({ icon, color, size = 44, isSolid = false }: IconTileProps): ReactElement {
  const { colors, isDark } = useTheme()
  const accentTint = isSolid
    ? { foreground: colors.onFill, surface: colors.accentButton }
    : { foreground: colors.accentText, surface: colors.accentTonal }
  const { foreground, surface } = color ? createTint(color, isDark) : accentTint

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.27, backgroundColor: surface },
      ]}
    >
      <Icon name={icon} size={Math.max(14, Math.round(size / 2))} customColor={foreground} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
})
