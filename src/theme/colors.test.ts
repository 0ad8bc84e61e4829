import { describe, expect, it } from 'vitest'
import { type ColorName, darkColors, lightColors } from './colors'
import { createTint, parseHexColor } from './tint'

function getRelativeLuminance(color: string) {
  const [red, green, blue] = parseHexColor(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function combineColors(foregrounds: ColorName[], surfaces: ColorName[]) {
  return foregrounds.flatMap((foreground) => surfaces.map((surface) => [foreground, surface]))
}

const neutralSurfaces: ColorName[] = ['background', 'card', 'inset', 'floating', 'accentHighlight']

const textPairs = [
  ...combineColors(
    ['text', 'textSecondary', 'textTertiary', 'accentText', 'redText', 'warningText'],
    neutralSurfaces
  ),
  ...combineColors(['text'], ['raised', 'insetPressed', 'accentTonal']),
  ...combineColors(['onFill'], ['accentButton', 'accentButtonPressed']),
  ...combineColors(['onFill'], ['redButton', 'redButtonPressed']),
  ...combineColors(['accentText', 'textSecondary'], ['accentTonal']),
  ...combineColors(['redText'], ['redTonal']),
  ...combineColors(['warningText'], ['warningSurface']),
  ...combineColors(['onInverse', 'onInverseAccent'], ['inverse']),
]

const graphicPairs = combineColors(
  ['accent', 'red', 'good', 'control'],
  ['background', 'card', 'floating']
)

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  it.each(textPairs)('meets WCAG AA for %s text on %s', (foreground, surface) => {
    expect(getContrastRatio(colors[foreground], colors[surface])).toBeGreaterThanOrEqual(4.5)
  })

  it.each(graphicPairs)('meets WCAG AA for %s graphics on %s', (foreground, surface) => {
    expect(getContrastRatio(colors[foreground], colors[surface])).toBeGreaterThanOrEqual(3)
  })
})

describe('createTint', () => {
  it('keeps the color on a pale surface in the light theme', () => {
    expect(createTint('#3E5DE7', false)).toEqual({ foreground: '#3E5DE7', surface: '#e6eafc' })
  })

  it('lightens a dark color until it is visible in the dark theme', () => {
    const { foreground, surface } = createTint('#7A1F4B', true)

    expect(getContrastRatio(foreground, surface)).toBeGreaterThanOrEqual(3)
  })
})
