import { UserFacingError } from '@/features/errors/userFacingError'
import { mapToSourceTime, type Timeline } from '@/features/timeline/timeline'
import type { TimeRange } from '@/features/timeline/timeRange'
import { i18n } from '@/i18n'
import type { NewEdit } from './editHistory'

// Each tool takes edited time, as the user sees it, and returns operations in source time.

const DEFAULT_FADE_MS = 1000

export function buildEdit(type: NewEdit['type'], timeline: Timeline, range: TimeRange): NewEdit {
  return {
    type,
    startMs: mapToSourceTime(timeline, Math.round(range.startMs)),
    endMs: mapToSourceTime(timeline, Math.round(range.endMs)),
  }
}

export function buildCutEdits(timeline: Timeline, selection: TimeRange): NewEdit[] {
  return [buildEdit('cut', timeline, selection)]
}

/** Keeps only `selection`. */
export function buildTrimEdits(timeline: Timeline, selection: TimeRange): NewEdit[] {
  const edits = [
    buildEdit('trimStart', timeline, { startMs: 0, endMs: selection.startMs }),
    buildEdit('trimEnd', timeline, { startMs: selection.endMs, endMs: timeline.durationMs }),
  ].filter((edit) => edit.startMs < edit.endMs)
  if (edits.length > 0) return edits
  throw new UserFacingError(
    `selection covers all of durationMs (${timeline.durationMs})`,
    i18n.t('editor:refusals.nothingOutside')
  )
}

export function buildSplitEdits(timeline: Timeline, editedTimeMs: number): NewEdit[] {
  const timeMs = Math.round(editedTimeMs)
  if (timeMs <= 0 || timeMs >= timeline.durationMs || timeline.splitTimesMs.includes(timeMs)) {
    throw new UserFacingError(
      `editedTimeMs (${timeMs}) is already the boundary of a part`,
      i18n.t('editor:refusals.splitAtBoundary')
    )
  }
  return [buildEdit('split', timeline, { startMs: timeMs, endMs: timeMs })]
}

/** Without `selection`, fades the start or the end of the recording. */
export function buildFadeEdits(
  timeline: Timeline,
  direction: 'in' | 'out',
  selection: TimeRange | null
): NewEdit[] {
  const { durationMs, fades } = timeline
  const fadeMs = Math.min(DEFAULT_FADE_MS, Math.floor(durationMs / 2))
  const defaultStartMs = direction === 'in' ? 0 : durationMs - fadeMs
  const { startMs, endMs } = selection ?? {
    startMs: defaultStartMs,
    endMs: defaultStartMs + fadeMs,
  }
  // Fades multiply, so a double tap would otherwise make the curve steeper.
  const isDuplicate = fades.some(
    (fade) => fade.direction === direction && fade.startMs === startMs && fade.endMs === endMs
  )
  if (isDuplicate) {
    throw new UserFacingError(
      `A fade from startMs (${startMs}) to endMs (${endMs}) exists`,
      i18n.t('editor:refusals.fadeExists')
    )
  }
  return [buildEdit(direction === 'in' ? 'fadeIn' : 'fadeOut', timeline, { startMs, endMs })]
}

/** Returns the ranges between the splits, in edited time. */
export function listParts({ splitTimesMs, durationMs }: Timeline): TimeRange[] {
  return [0, ...splitTimesMs].map((startMs, index) => ({
    startMs,
    endMs: splitTimesMs[index] ?? durationMs,
  }))
}

/** Returns the index of the part that equals `range`, or −1. A timeline without splits has no parts. */
export function findPartIndex(timeline: Timeline, { startMs, endMs }: TimeRange): number {
  if (timeline.splitTimesMs.length === 0) return -1
  return listParts(timeline).findIndex((part) => part.startMs === startMs && part.endMs === endMs)
}
