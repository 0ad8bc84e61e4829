import type { TimeRange } from '@/features/timeline/timeRange'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'

/** Allows for a position that the player rounded down to a frame. */
const TOLERANCE_MS = 1

/** Returns the last line or word that has started at `positionMs`, or −1. */
export function findActiveIndex(ranges: readonly TimeRange[], positionMs: number): number {
  return findLastIndexAtOrBefore(ranges, positionMs + TOLERANCE_MS, (range) => range.startMs)
}
