import { useEffect, useMemo, useState } from 'react'
import {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'
import {
  anchorViewport,
  convertTimeToX,
  convertXToTime,
  EDGE_MARGIN,
  getRenderWindow,
  type RenderWindow,
  type Viewport,
  type ViewportBounds,
} from '@/features/edits/viewport'
import type { TimeRange } from '@/features/timeline/timeRange'

const INITIAL_VISIBLE_MS = 10_000
/** The fraction of the width at which a time appears when it is brought into view. */
const REVEAL_FRACTION = 0.2

/** Lives on the UI thread. The functions are worklets: call them there, or through `scheduleOnUI`. */
export interface ViewportController {
  bounds: ViewportBounds
  viewport: DerivedValue<Viewport>
  /** Separate from `viewport`, so that a fling can animate it. */
  startMs: SharedValue<number>
  /** Shows `timeMs` at `x`, with `zoomFactor` times the current magnification. */
  moveViewport(timeMs: number, x: number, zoomFactor: number): void
  /** Zooms around `timeMs` if that is visible, and otherwise around the centre. */
  zoomViewport(timeMs: number, zoomFactor: number): void
  /** Scrolls only if `timeMs` is out of view. */
  revealTime(timeMs: number): void
  /** Centres `range` unless both of its ends are in view. */
  revealRange(range: TimeRange): void
}

export function useViewport(
  { width, durationMs }: ViewportBounds,
  initialTimeMs: number
): [ViewportController, RenderWindow] {
  const [initialViewport] = useState(() =>
    anchorViewport(
      { timeMs: initialTimeMs, x: width * REVEAL_FRACTION, msPerPoint: INITIAL_VISIBLE_MS / width },
      { width, durationMs }
    )
  )
  const startMs = useSharedValue(initialViewport.startMs)
  const msPerPoint = useSharedValue(initialViewport.msPerPoint)
  const viewport = useDerivedValue(() => ({ startMs: startMs.get(), msPerPoint: msPerPoint.get() }))

  const controller = useMemo((): ViewportController => {
    const bounds = { width, durationMs }

    function moveViewport(timeMs: number, x: number, zoomFactor: number): void {
      'worklet'
      const next = anchorViewport({ timeMs, x, msPerPoint: msPerPoint.get() / zoomFactor }, bounds)
      msPerPoint.set(next.msPerPoint)
      startMs.set(next.startMs)
    }

    function zoomViewport(timeMs: number, zoomFactor: number): void {
      'worklet'
      const timeX = convertTimeToX(timeMs, viewport.get())
      const x = timeX >= 0 && timeX <= width ? timeX : width / 2
      moveViewport(convertXToTime(x, viewport.get()), x, zoomFactor)
    }

    function revealTime(timeMs: number): void {
      'worklet'
      const x = convertTimeToX(timeMs, viewport.get())
      if (x < 0 || x > width) moveViewport(timeMs, width * REVEAL_FRACTION, 1)
    }

    function revealRange(range: TimeRange): void {
      'worklet'
      const isVisible =
        convertTimeToX(range.startMs, viewport.get()) >= 0 &&
        convertTimeToX(range.endMs, viewport.get()) <= width - EDGE_MARGIN
      if (!isVisible) moveViewport((range.startMs + range.endMs) / 2, width / 2, 1)
    }

    return { bounds, viewport, startMs, moveViewport, zoomViewport, revealTime, revealRange }
  }, [width, durationMs, viewport, startMs, msPerPoint])

  // An edit or a rotation changes the limits.
  useEffect(() => {
    const { moveViewport } = controller
    scheduleOnUI(() => {
      'worklet'
      moveViewport(startMs.get(), 0, 1)
    })
  }, [controller, startMs])

  const [window, setWindow] = useState(() => getRenderWindow(initialViewport, width))
  useAnimatedReaction(
    () => getRenderWindow(viewport.get(), width),
    (next, previous) => {
      if (next.startMs !== previous?.startMs || next.endMs !== previous.endMs) {
        scheduleOnRN(setWindow, next)
      }
    }
  )

  return [controller, window]
}
