import { Skia, type SkPath, type SkRect } from '@shopify/react-native-skia'
import { convertTimeToX, type Viewport } from '@/features/edits/viewport'
import type { TimelineFade } from '@/features/timeline/timeline'
import type { TimeRange } from '@/features/timeline/timeRange'

const KNOB_WIDTH = 12
const KNOB_HEIGHT = 40
const EDGE_WIDTH = 2
const PLAYHEAD_CAP_RADIUS = 5

/** The part of the canvas that the paths fill. */
export interface DrawingArea {
  viewport: Viewport
  top: number
  height: number
}

export function getRangeRect(range: TimeRange | null, area: DrawingArea): SkRect {
  'worklet'
  const x = range ? convertTimeToX(range.startMs, area.viewport) : 0
  const width = range ? convertTimeToX(range.endMs, area.viewport) - x : 0
  return { x, y: area.top, width, height: area.height }
}

export function buildLinesPath(timesMs: number[], area: DrawingArea): SkPath {
  'worklet'
  const builder = Skia.PathBuilder.Make()
  for (const timeMs of timesMs) {
    const x = convertTimeToX(timeMs, area.viewport)
    builder.moveTo(x, area.top).lineTo(x, area.top + area.height)
  }
  return builder.detach()
}

/** Each fade is a wedge whose tip is at its silent end. */
export function buildFadesPath(fades: TimelineFade[], area: DrawingArea): SkPath {
  'worklet'
  const { top, height, viewport } = area
  const builder = Skia.PathBuilder.Make()
  for (const { startMs, endMs, direction } of fades) {
    const silentX = convertTimeToX(direction === 'in' ? startMs : endMs, viewport)
    const loudX = convertTimeToX(direction === 'in' ? endMs : startMs, viewport)
    builder
      .moveTo(loudX, top)
      .lineTo(silentX, top + height / 2)
      .lineTo(loudX, top + height)
  }
  return builder.detach()
}

export function buildKnobsPath(selection: TimeRange | null, area: DrawingArea): SkPath {
  'worklet'
  const builder = Skia.PathBuilder.Make()
  const y = area.top + (area.height - KNOB_HEIGHT) / 2
  for (const timeMs of selection ? [selection.startMs, selection.endMs] : []) {
    const x = convertTimeToX(timeMs, area.viewport) - KNOB_WIDTH / 2
    const rect = { x, y, width: KNOB_WIDTH, height: KNOB_HEIGHT }
    builder.addRRect({ rect, rx: KNOB_WIDTH / 2, ry: KNOB_WIDTH / 2 })
  }
  return builder.detach()
}

export function buildPlayheadPath(timeMs: number, area: DrawingArea): SkPath {
  'worklet'
  const x = convertTimeToX(timeMs, area.viewport)
  return Skia.PathBuilder.Make()
    .addRect({
      x: x - EDGE_WIDTH / 2,
      y: area.top,
      width: EDGE_WIDTH,
      height: 2 * area.top + area.height,
    })
    .addCircle(x, area.top, PLAYHEAD_CAP_RADIUS)
    .detach()
}
