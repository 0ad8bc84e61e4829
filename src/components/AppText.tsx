import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'
import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  MAX_TEXT_SCALE,
  type TextVariant,
  typeScale,
  useTheme,
} from '@/theme'

export interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  weight?: FontWeight
  align?: TextStyle['textAlign']
  /** Gives all digits one width, for times and values. */
  isTabular?: boolean
  maxScale?: number
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  maxScale = MAX_TEXT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, fontScale } = useTheme()
  const { weight: defaultWeight, ...metrics } = typeScale[variant]
  const { fontSize = metrics.fontSize, lineHeight = metrics.lineHeight } =
    StyleSheet.flatten(style) ?? {}
  const scale = Math.min(fontScale, maxScale)

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={[
        {
          color: colors[color],
          fontFamily: fontFamilies[weight ?? defaultWeight],
          letterSpacing: metrics.letterSpacing,
          textAlign: align,
        },
        isTabular && styles.tabular,
        style,
        { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
      ]}
    />
  )
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
})
