import { convertMsToFrames, type EditPlan, type FrameRange } from '@/services/pcm'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import type { EditOperation } from './editOperation'
import { getMidpointMs, subtractRanges, type TimeRange } from './timeRange'

/** A range of source time that the edits keep. */
export interface KeptRange extends TimeRange {
  editedStartMs: number
}

export interface TimelineFade extends TimeRange {
  direction: 'in' | 'out'
}

/** The result of a recording's edits: the one mapping between source time and edited time. */
export interface Timeline {
  sourceDurationMs: number
  durationMs: number
  keptRanges: KeptRange[]
  /** In edited time. */
  fades: TimelineFade[]
  /** In edited time, ascending, and strictly inside the timeline. */
  splitTimesMs: number[]
}

type TimeMapping = Pick<Timeline, 'keptRanges'>

const REMOVING_TYPES = new Set(['cut', 'trimStart', 'trimEnd', 'pauseShorten'])

export function buildTimeline(sourceDurationMs: number, edits: EditOperation[]): Timeline {
  const removedRanges = edits.filter((edit) => REMOVING_TYPES.has(edit.type))
  const keptRanges: KeptRange[] = []
  let durationMs = 0
  for (const range of subtractRanges(sourceDurationMs, removedRanges)) {
    keptRanges.push({ ...range, editedStartMs: durationMs })
    durationMs += range.endMs - range.startMs
  }

  const fades = edits
    .filter((edit) => edit.type === 'fadeIn' || edit.type === 'fadeOut')
    .map((edit): TimelineFade => ({
      ...mapRangeToEditedTime({ keptRanges }, edit),
      direction: edit.type === 'fadeIn' ? 'in' : 'out',
    }))
    .filter((fade) => fade.startMs < fade.endMs)

  const splitTimesMs = edits
    .filter((edit) => edit.type === 'split')
    .map((edit) => mapToEditedTime({ keptRanges }, edit.startMs))
    .filter((timeMs) => timeMs > 0 && timeMs < durationMs)
    .sort((first, second) => first - second)

  return {
    sourceDurationMs,
    durationMs,
    keptRanges,
    fades,
    splitTimesMs: [...new Set(splitTimesMs)],
  }
}

function findRangeAtOrBefore(
  { keptRanges }: TimeMapping,
  sourceTimeMs: number
): KeptRange | undefined {
  return keptRanges[findLastIndexAtOrBefore(keptRanges, sourceTimeMs, (range) => range.startMs)]
}

/** A removed time maps to the join that replaced it. */
export function mapToEditedTime(timeline: TimeMapping, sourceTimeMs: number): number {
  const range = findRangeAtOrBefore(timeline, sourceTimeMs)
  return range ? range.editedStartMs + Math.min(sourceTimeMs, range.endMs) - range.startMs : 0
}

/** The result is empty when all of `sourceRange` is removed. */
export function mapRangeToEditedTime(timeline: TimeMapping, sourceRange: TimeRange): TimeRange {
  return {
    startMs: mapToEditedTime(timeline, sourceRange.startMs),
    endMs: mapToEditedTime(timeline, sourceRange.endMs),
  }
}

export function isTimeRemoved(timeline: TimeMapping, sourceTimeMs: number): boolean {
  const range = findRangeAtOrBefore(timeline, sourceTimeMs)
  return !range || sourceTimeMs >= range.endMs
}

/** A word counts as cut when its midpoint is, so that a cut near its edge does not drop it. */
export function isWordRemoved(timeline: TimeMapping, word: TimeRange): boolean {
  return isTimeRemoved(timeline, getMidpointMs(word))
}

/** A join maps to the start of the range that follows it. */
export function mapToSourceTime({ keptRanges }: TimeMapping, editedTimeMs: number): number {
  const index = findLastIndexAtOrBefore(keptRanges, editedTimeMs, (range) => range.editedStartMs)
  const range = keptRanges[index]
  if (!range) return keptRanges[0]?.startMs ?? 0
  return Math.min(range.startMs + editedTimeMs - range.editedStartMs, range.endMs)
}

export function convertToFrameRange({ startMs, endMs }: TimeRange): FrameRange {
  return { startFrame: convertMsToFrames(startMs), endFrame: convertMsToFrames(endMs) }
}

export function buildEditPlan(timeline: Timeline): EditPlan {
  return {
    ranges: timeline.keptRanges.map(convertToFrameRange),
    fades: timeline.fades.map((fade) => ({
      ...convertToFrameRange(fade),
      direction: fade.direction,
    })),
  }
}
