/** PostScript names, which are also the file names, so that both platforms resolve them. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const

export type FontWeight = keyof typeof fontFamilies

interface TypeStyle {
  fontSize: number
  lineHeight: number
  weight: FontWeight
  letterSpacing?: number
}

const styles = {
  largeTitle: { fontSize: 28, lineHeight: 34, weight: 'bold', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 28, weight: 'bold', letterSpacing: -0.2 },
  header: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  rowTitle: { fontSize: 16, lineHeight: 22, weight: 'medium' },
  body: { fontSize: 15, lineHeight: 20, weight: 'regular' },
  secondary: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  section: { fontSize: 13, lineHeight: 18, weight: 'semibold' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  label: { fontSize: 11, lineHeight: 14, weight: 'medium' },
} satisfies Record<string, TypeStyle>

export type TextVariant = keyof typeof styles

export const typeScale: Record<TextVariant, TypeStyle> = styles

export const MAX_TEXT_SCALE = 2
/** The limit for text in bars and other controls that cannot scroll. */
export const MAX_BAR_TEXT_SCALE = 1.3
