import type { TimelineMarker } from '@/features/playback/timelineMarkers'
import type { Timeline } from '@/features/timeline/timeline'
import { clamp } from '@/utils/clamp'
import { EDGE_MARGIN, type RenderWindow } from './viewport'

export type LaneItem = { key: string; timeMs: number } & (
  { kind: 'marker'; name: string } | { kind: 'split' } | { kind: 'cut'; removedMs: number }
)

/** `offsetX` is the distance from the item's time to the left edge of its chip. */
export type PlacedLaneItem = LaneItem & { width: number; offsetX: number }

const CHIP_MARGIN = 4
const LINE_SPACING = 24

/** Returns the markers, then the splits, then each join with the duration that it replaces. */
export function listLaneItems(timeline: Timeline, markers: TimelineMarker[]): LaneItem[] {
  const { keptRanges, sourceDurationMs, durationMs } = timeline
  const cuts = [...keptRanges, { startMs: sourceDurationMs, editedStartMs: durationMs }]
    .map(({ startMs, editedStartMs }, index) => ({
      kind: 'cut' as const,
      key: `cut ${startMs}`,
      timeMs: editedStartMs,
      removedMs: startMs - (keptRanges[index - 1]?.endMs ?? 0),
    }))
    .filter((cut) => cut.removedMs > 0)
  return [
    ...markers.map(({ id, editedTimeMs, name }): LaneItem => ({
      kind: 'marker',
      key: id,
      timeMs: editedTimeMs,
      name,
    })),
    ...timeline.splitTimesMs.map((timeMs): LaneItem => ({
      kind: 'split',
      key: `split ${timeMs}`,
      timeMs,
    })),
    ...cuts,
  ]
}

/**
 * Returns the items in `window` whose chips do not overlap the chip of an earlier item, so their
 * number does not grow with the number of edits. A chip stays inside the scrollable width.
 */
export function placeLaneItems(
  items: LaneItem[],
  window: RenderWindow,
  layout: { durationMs: number; getChipWidth(item: LaneItem): number }
): PlacedLaneItem[] {
  const overhang = EDGE_MARGIN - CHIP_MARGIN
  const endX = layout.durationMs / window.msPerPoint + overhang
  const chips: { item: PlacedLaneItem; left: number; right: number }[] = []
  for (const item of items) {
    if (item.timeMs < window.startMs || item.timeMs > window.endMs) continue
    const width = layout.getChipWidth(item)
    const x = item.timeMs / window.msPerPoint
    const left = clamp(x - width / 2, -overhang, endX - width)
    // The viewport can be zoomed out by up to half an octave, which brings the chips closer.
    const clearance = ((Math.SQRT2 - 1) * width) / 2
    const extent = { left: left - clearance, right: left + width + clearance }
    if (chips.some((chip) => chip.left < extent.right && extent.left < chip.right)) continue
    chips.push({ ...extent, item: { ...item, width, offsetX: left - x } })
  }
  return chips.map((chip) => chip.item).sort((first, second) => first.timeMs - second.timeMs)
}

/** Returns the times at which the waveform marks an item: at most one in each `LINE_SPACING` points. */
export function listLineTimesMs(items: LaneItem[], window: RenderWindow): number[] {
  const timesByCell = new Map<number, number>()
  for (const { timeMs } of items) {
    if (timeMs < window.startMs || timeMs > window.endMs) continue
    const cellIndex = Math.floor(timeMs / window.msPerPoint / LINE_SPACING)
    if (!timesByCell.has(cellIndex)) timesByCell.set(cellIndex, timeMs)
  }
  return [...timesByCell.values()]
}
