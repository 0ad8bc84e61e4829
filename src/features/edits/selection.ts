import type { TimeRange } from '@/features/timeline/timeRange'
import { clamp } from '@/utils/clamp'

export type SelectionEdge = 'start' | 'end'

const MIN_SELECTION_MS = 10

/** Rounds `range`, and fits it into the timeline with at least the minimum length. */
export function normalizeSelection(range: TimeRange, durationMs: number): TimeRange {
  const startMs = clamp(Math.round(range.startMs), 0, Math.max(durationMs - MIN_SELECTION_MS, 0))
  return { startMs, endMs: clamp(Math.round(range.endMs), startMs + MIN_SELECTION_MS, durationMs) }
}

/** Returns `lengthMs` from the playhead, or the last `lengthMs` when the playhead is near the end. */
export function createSelection(
  positionMs: number,
  lengthMs: number,
  durationMs: number
): TimeRange {
  const startMs = Math.max(Math.min(positionMs, durationMs - lengthMs), 0)
  return { startMs, endMs: startMs + lengthMs }
}

/** Stops at the other edge. */
export function nudgeSelectionEdge(
  { startMs, endMs }: TimeRange,
  edge: SelectionEdge,
  offsetMs: number
): TimeRange {
  return edge === 'start'
    ? { startMs: Math.min(startMs + offsetMs, endMs - MIN_SELECTION_MS), endMs }
    : { startMs, endMs: endMs + offsetMs }
}

/** When `timeMs` is past the other edge, the selection moves there and keeps its length. */
export function placeSelectionEdge(
  { startMs, endMs }: TimeRange,
  edge: SelectionEdge,
  timeMs: number
): TimeRange {
  const lengthMs = endMs - startMs
  return edge === 'start'
    ? { startMs: timeMs, endMs: timeMs < endMs ? endMs : timeMs + lengthMs }
    : { startMs: timeMs > startMs ? startMs : timeMs - lengthMs, endMs: timeMs }
}
