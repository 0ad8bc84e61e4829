import { Skia, type SkPath } from '@shopify/react-native-skia'

export const BAR_WIDTH = 3
export const BAR_GAP = 2
export const BAR_PITCH = BAR_WIDTH + BAR_GAP

export function getBarCount(width: number): number {
  'worklet'
  return Math.max(0, Math.floor((width + BAR_GAP) / BAR_PITCH))
}

export interface BarLayout {
  height: number
  /** The x coordinate of the first bar's left edge. */
  offsetX?: number
  /** Multiplies every peak. A bar is never taller than `height`. */
  gain?: number
  barWidth?: number
  barPitch?: number
}

/** Builds one rounded, vertically centered bar for each peak, which is from 0 to 1. */
export function buildBarsPath(peaks: ArrayLike<number>, layout: BarLayout): SkPath {
  'worklet'
  const { height, offsetX = 0, gain = 1 } = layout
  const barWidth = layout.barWidth ?? BAR_WIDTH
  const barPitch = layout.barPitch ?? BAR_PITCH
  const builder = Skia.PathBuilder.Make()
  for (let index = 0; index < peaks.length; index++) {
    const barHeight = Math.max(barWidth, Math.min((peaks[index] ?? 0) * gain, 1) * height)
    const x = offsetX + index * barPitch
    const rect = { x, y: (height - barHeight) / 2, width: barWidth, height: barHeight }
    builder.addRRect({ rect, rx: barWidth / 2, ry: barWidth / 2 })
  }
  return builder.detach()
}
