import { darkColors, lightColors } from './colors'

export interface Tint {
  /** For icons, dots and curves. */
  foreground: string
  /** The tile behind `foreground`. */
  surface: string
}

/** Returns the red, green and blue channels, from 0 to 255, of a `#RRGGBB` color. */
export function parseHexColor(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16))
}

/** Blends two `#RRGGBB` colors. `fraction` is the share of `color`, from 0 to 1. */
export function mixColors(color: string, baseColor: string, fraction: number): string {
  const baseChannels = parseHexColor(baseColor)
  const channels = parseHexColor(color).map((channel, index) =>
    Math.round(channel * fraction + (baseChannels[index] ?? 0) * (1 - fraction))
  )
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`
}

/** Adapts the `#RRGGBB` color of a preset, tag, folder or project to a theme. */
export function createTint(color: string, isDark: boolean): Tint {
  return isDark
    ? {
        foreground: mixColors(color, '#FFFFFF', 0.7),
        surface: mixColors(color, darkColors.background, 0.22),
      }
    : { foreground: color, surface: mixColors(color, lightColors.background, 0.13) }
}
