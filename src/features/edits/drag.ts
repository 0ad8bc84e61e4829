import type { TimeRange } from '@/features/timeline/timeRange'
import { convertTimeToX, convertXToTime, type Viewport } from './viewport'

export interface Drag {
  kind: 'scroll' | 'playhead' | 'selection'
  /** The time that stays under the finger while scrolling, or the edge of a selection that stays. */
  anchorMs: number
  /** The distance from the finger to what it moves, which therefore does not jump to the finger. */
  offsetX: number
}

const HANDLE_REACH = 24
const PLAYHEAD_REACH = 16

/** Returns the drag that a touch starts. A handle takes precedence, except on the ruler. */
export function chooseDrag(
  { x, isOnRuler }: { x: number; isOnRuler: boolean },
  { selection, playheadMs }: { selection: TimeRange | null; playheadMs: number },
  viewport: Viewport
): Drag {
  'worklet'
  if (isOnRuler) return { kind: 'playhead', anchorMs: 0, offsetX: 0 }
  if (selection) {
    const startOffsetX = convertTimeToX(selection.startMs, viewport) - x
    const endOffsetX = convertTimeToX(selection.endMs, viewport) - x
    const isStartNearer = Math.abs(startOffsetX) < Math.abs(endOffsetX)
    const offsetX = isStartNearer ? startOffsetX : endOffsetX
    const anchorMs = isStartNearer ? selection.endMs : selection.startMs
    if (Math.abs(offsetX) <= HANDLE_REACH) return { kind: 'selection', anchorMs, offsetX }
  }
  const offsetX = convertTimeToX(playheadMs, viewport) - x
  if (Math.abs(offsetX) <= PLAYHEAD_REACH) return { kind: 'playhead', anchorMs: 0, offsetX }
  return { kind: 'scroll', anchorMs: convertXToTime(x, viewport), offsetX: 0 }
}
