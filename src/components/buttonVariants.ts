import type { ViewStyle } from 'react-native'
import type { ColorName, Colors } from '@/theme'

interface VariantColors {
  content: ColorName
  fill?: ColorName
  pressedFill: ColorName
  border?: ColorName
}

const variants = {
  primary: { content: 'onFill', fill: 'accentButton', pressedFill: 'accentButtonPressed' },
  tonal: { content: 'accentText', fill: 'accentTonal', pressedFill: 'accentTonalPressed' },
  red: { content: 'onFill', fill: 'redButton', pressedFill: 'redButtonPressed' },
  redTonal: { content: 'redText', fill: 'redTonal', pressedFill: 'redTonalPressed' },
  neutral: { content: 'text', fill: 'inset', pressedFill: 'insetPressed' },
  outlined: { content: 'accentText', pressedFill: 'accentHighlight', border: 'accent' },
  text: { content: 'accentText', pressedFill: 'pressed' },
  plain: { content: 'text', pressedFill: 'pressed' },
} satisfies Record<string, VariantColors>

export type ButtonVariant = keyof typeof variants

export function getContentColor(variant: ButtonVariant): ColorName {
  return variants[variant].content
}

export function getSurfaceStyle(
  variant: ButtonVariant,
  colors: Colors,
  isPressed: boolean
): ViewStyle {
  const { fill, pressedFill, border }: VariantColors = variants[variant]
  const currentFill = isPressed ? pressedFill : fill
  return {
    backgroundColor: currentFill && colors[currentFill],
    ...(border && { borderWidth: 1, borderColor: colors[border] }),
  }
}
