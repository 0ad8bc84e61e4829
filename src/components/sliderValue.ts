export interface SliderRange {
  minimum: number
  maximum: number
  step: number
  origin: 'start' | 'center'
}

/** The distance from the center, as a fraction of the track, within which the thumb snaps to it. */
const CENTER_SNAP_FRACTION = 0.015

/** Returns the value at `fraction` of the track, clamped to the range and rounded to a step. */
export function getSliderValue(fraction: number, range: SliderRange): number {
  'worklet'
  const { minimum, maximum, step, origin } = range
  const snapsToCenter = origin === 'center' && Math.abs(fraction - 0.5) < CENTER_SNAP_FRACTION
  const offset = (snapsToCenter ? 0.5 : fraction) * (maximum - minimum)
  return Math.min(Math.max(minimum + Math.round(offset / step) * step, minimum), maximum)
}

export function getSliderFraction(value: number, { minimum, maximum }: SliderRange): number {
  'worklet'
  return (value - minimum) / (maximum - minimum)
}
