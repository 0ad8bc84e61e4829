/** A half-open range. */
export interface TimeRange {
  startMs: number
  endMs: number
}

/** Returns what remains of 0 to `durationMs` without `removedRanges`, which can be in any order. */
export function subtractRanges(durationMs: number, removedRanges: TimeRange[]): TimeRange[] {
  const sortedRanges = removedRanges
    .filter((range) => range.startMs < Math.min(range.endMs, durationMs))
    .sort((first, second) => first.startMs - second.startMs)

  const remainingRanges: TimeRange[] = []
  let startMs = 0
  for (const removedRange of sortedRanges) {
    if (removedRange.startMs > startMs)
      remainingRanges.push({ startMs, endMs: removedRange.startMs })
    startMs = Math.max(startMs, removedRange.endMs)
  }
  if (startMs < durationMs) remainingRanges.push({ startMs, endMs: durationMs })
  return remainingRanges
}

/** Joins the ranges that overlap or touch, and drops empty ones. `ranges` must be sorted by `startMs`. */
export function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = []
  for (const { startMs, endMs } of ranges) {
    if (startMs >= endMs) continue
    const lastRange = mergedRanges.at(-1)
    if (lastRange && startMs <= lastRange.endMs) lastRange.endMs = Math.max(lastRange.endMs, endMs)
    else mergedRanges.push({ startMs, endMs })
  }
  return mergedRanges
}

export function getRangeDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs
}

export function getMidpointMs({ startMs, endMs }: TimeRange): number {
  return (startMs + endMs) / 2
}
