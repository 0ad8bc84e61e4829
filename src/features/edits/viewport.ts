import type { TimeRange } from '@/features/timeline/timeRange'
import { clamp } from '@/utils/clamp'

/** The part of the timeline that the waveform shows. `startMs` is the time at x = 0. */
export interface Viewport {
  startMs: number
  msPerPoint: number
}

export interface ViewportBounds {
  width: number
  durationMs: number
}

/** The margin beside both ends of the timeline, which keeps a handle there within reach. */
export const EDGE_MARGIN = 24
const MIN_MS_PER_POINT = 1

function getZoomLimits({ width, durationMs }: ViewportBounds): [number, number] {
  'worklet'
  const fittingMsPerPoint = durationMs / Math.max(width - 2 * EDGE_MARGIN, 1)
  return [Math.min(MIN_MS_PER_POINT, fittingMsPerPoint), fittingMsPerPoint]
}

export function getScrollLimits(msPerPoint: number, bounds: ViewportBounds): [number, number] {
  'worklet'
  const minStartMs = -EDGE_MARGIN * msPerPoint
  const maxStartMs = bounds.durationMs - (bounds.width - EDGE_MARGIN) * msPerPoint
  return [minStartMs, Math.max(minStartMs, maxStartMs)]
}

/** Returns the viewport that shows `timeMs` at `x`, as far as the limits allow. */
export function anchorViewport(
  anchor: { timeMs: number; x: number; msPerPoint: number },
  bounds: ViewportBounds
): Viewport {
  'worklet'
  const [minMsPerPoint, maxMsPerPoint] = getZoomLimits(bounds)
  const msPerPoint = clamp(anchor.msPerPoint, minMsPerPoint, maxMsPerPoint)
  const [minStartMs, maxStartMs] = getScrollLimits(msPerPoint, bounds)
  return {
    msPerPoint,
    startMs: clamp(anchor.timeMs - anchor.x * msPerPoint, minStartMs, maxStartMs),
  }
}

export function convertTimeToX(timeMs: number, viewport: Viewport): number {
  'worklet'
  return (timeMs - viewport.startMs) / viewport.msPerPoint
}

export function convertXToTime(x: number, viewport: Viewport): number {
  'worklet'
  return viewport.startMs + x * viewport.msPerPoint
}

/** The range that is loaded and rendered around the viewport. */
export interface RenderWindow extends TimeRange {
  /** At most that of the viewport, and less than half an octave below it. */
  msPerPoint: number
}

const PAGES_BEFORE = 1
const WINDOW_PAGE_COUNT = 6

/** The result changes once for each half screen of scrolling and each half octave of zoom. */
export function getRenderWindow(viewport: Viewport, width: number): RenderWindow {
  'worklet'
  const msPerPoint = 2 ** (Math.floor(2 * Math.log2(viewport.msPerPoint)) / 2)
  const pageMs = (msPerPoint * Math.max(width, 1)) / 2
  const startMs = Math.max(Math.floor(viewport.startMs / pageMs) - PAGES_BEFORE, 0) * pageMs
  return { msPerPoint, startMs, endMs: startMs + WINDOW_PAGE_COUNT * pageMs }
}

const TICK_INTERVALS_MS = [
  0.1, 0.2, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200,
].map((seconds) => seconds * 1000)
const MAX_TICK_INTERVAL_MS = 4 * 3_600_000

/** Returns the shortest round interval that spans at least `minDistance` points. */
export function getTickIntervalMs(msPerPoint: number, minDistance: number): number {
  const minIntervalMs = msPerPoint * minDistance
  return TICK_INTERVALS_MS.find((intervalMs) => intervalMs >= minIntervalMs) ?? MAX_TICK_INTERVAL_MS
}

export function listTickTimesMs({ startMs, endMs }: TimeRange, intervalMs: number): number[] {
  const firstIndex = Math.ceil(startMs / intervalMs)
  const length = Math.floor(endMs / intervalMs) - firstIndex + 1
  return Array.from({ length }, (_, index) => (firstIndex + index) * intervalMs)
}
