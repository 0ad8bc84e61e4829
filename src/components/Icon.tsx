import { Lucide, type LucideIconName } from '@react-native-vector-icons/lucide/static'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { type ColorName, useTheme } from '@/theme'

/** Outlines on a 24-unit grid. A round stroke softens their corners to match the icon font. */
const filledPaths = {
  'star-filled': 'M12 3l2.8 5.8 6.4.9-4.6 4.5 1.1 6.3-5.7-3-5.7 3 1.1-6.3-4.6-4.5 6.4-.9z',
  'play-filled': 'M7.5 5l12 7-12 7z',
  'pause-filled': 'M6.5 5h3v14h-3zM14.5 5h3v14h-3z',
  'stop-filled': 'M6 6h12v12H6z',
  'bookmark-filled': 'M6.5 4h11v16L12 16.5 6.5 20z',
}

type FilledIconName = keyof typeof filledPaths
export type IconName = LucideIconName | FilledIconName | 'record'

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
  /** A color outside the theme, such as a preset's. Overrides `color`. */
  customColor?: string
}

function isFilledIcon(name: IconName): name is FilledIconName {
  return name in filledPaths
}

function renderGlyph(name: IconName, size: number, color: string): ReactElement {
  if (name !== 'record' && !isFilledIcon(name)) {
    return <Lucide name={name} size={size} color={color} style={{ lineHeight: size }} />
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill={color}>
      {name === 'record' ? (
        <>
          <Circle cx={12} cy={12} r={12} opacity={0.25} />
          <Circle cx={12} cy={12} r={8} />
        </>
      ) : (
        <Path d={filledPaths[name]} stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
      )}
    </Svg>
  )
}

/** Decorative: the control that holds an icon carries the label. */
export function Icon({ name, size = 20, color = 'text', customColor }: IconProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={[styles.icon, { width: size, height: size }]}>
      {renderGlyph(name, size, customColor ?? colors[color])}
    </View>
  )
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
})
