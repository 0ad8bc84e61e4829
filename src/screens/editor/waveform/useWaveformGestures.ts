import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import {
  cancelAnimation,
  useFrameCallback,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { chooseDrag, type Drag } from '@/features/edits/drag'
import { convertXToTime, EDGE_MARGIN, getScrollLimits } from '@/features/edits/viewport'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { clamp } from '@/utils/clamp'
import { useEditor } from '../EditorContext'
import type { Cursors } from './useCursors'
import type { ViewportController } from './useViewport'

const LONG_PRESS_MS = 350
/** A long press selects this many points at once, so that both handles show beside the finger. */
const NEW_SELECTION_WIDTH = 32
/** While dragging, the session and the player receive the position no more often than this. */
const REPORT_INTERVAL_MS = 100
/** Points per millisecond, while a drag rests at an edge of the waveform. */
const EDGE_SCROLL_SPEED = 0.35

/**
 * A tap moves the playhead, a pinch zooms, and a long press starts a selection. A drag moves what
 * it starts on: a handle, the playhead (also anywhere on the ruler), or else the waveform.
 */
export function useWaveformGestures(
  { bounds, viewport, startMs, moveViewport }: ViewportController,
  { selection, playheadMs, scrubMs, isDragging }: Cursors,
  rulerHeight: number
): ReturnType<typeof useSimultaneousGestures> {
  const { haptics } = useRuntime()
  const { session, player } = useEditor()
  const drag = useSharedValue<Drag>({ kind: 'scroll', anchorMs: 0, offsetX: 0 })
  const dragX = useSharedValue(0)
  const lastReportTimeMs = useSharedValue(0)
  const pinchAnchorMs = useSharedValue(0)
  const { width, durationMs } = bounds

  const seekPlayer = (timeMs: number): void => player.seek(timeMs)
  const commitSelection: typeof session.setSelection = (range) => session.setSelection(range)

  function reportDrag(): void {
    'worklet'
    lastReportTimeMs.set(Date.now())
    const scrubbedMs = scrubMs.get()
    if (scrubbedMs === null) scheduleOnRN(commitSelection, selection.get())
    else scheduleOnRN(seekPlayer, scrubbedMs)
  }

  function moveDrag(x: number): void {
    'worklet'
    const { kind, anchorMs, offsetX } = drag.get()
    dragX.set(x)
    if (kind === 'scroll') return moveViewport(anchorMs, x, 1)
    const timeMs = clamp(convertXToTime(x + offsetX, viewport.get()), 0, durationMs)
    if (kind === 'playhead') scrubMs.set(timeMs)
    else selection.set({ startMs: Math.min(anchorMs, timeMs), endMs: Math.max(anchorMs, timeMs) })
    if (Date.now() - lastReportTimeMs.get() >= REPORT_INTERVAL_MS) reportDrag()
  }

  const edgeScrolling = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet'
    const x = dragX.get()
    const direction = Number(x > width - EDGE_MARGIN) - Number(x < EDGE_MARGIN)
    if (direction === 0 || !isDragging.get()) return
    moveViewport(startMs.get(), -direction * EDGE_SCROLL_SPEED * (timeSincePreviousFrame ?? 0), 1)
    moveDrag(x)
  }, false)

  function handleDragStart(): void {
    player.pause()
    haptics.playHaptic('selection')
    edgeScrolling.setActive(true)
  }

  function handleDragEnd(): void {
    edgeScrolling.setActive(false)
    scrubMs.set(null)
  }

  function startDrag(x: number): void {
    'worklet'
    if (drag.get().kind !== 'scroll') {
      isDragging.set(true)
      scheduleOnRN(handleDragStart)
    }
    moveDrag(x)
  }

  function endDrag(velocityX: number): void {
    'worklet'
    if (drag.get().kind === 'scroll') {
      const { msPerPoint } = viewport.get()
      const limits = getScrollLimits(msPerPoint, bounds)
      return startMs.set(withDecay({ velocity: -velocityX * msPerPoint, clamp: limits }))
    }
    isDragging.set(false)
    reportDrag()
    scheduleOnRN(handleDragEnd)
  }

  const dragGesture = usePanGesture({
    maxPointers: 1,
    // A vertical drag is left to the enclosing ScrollView.
    activeOffsetX: [-6, 6],
    failOffsetY: [-16, 16],
    onBegin: ({ x, y }) => {
      'worklet'
      cancelAnimation(startMs)
      const cursors = { selection: selection.get(), playheadMs: playheadMs.get() }
      drag.set(chooseDrag({ x, isOnRuler: y < rulerHeight }, cursors, viewport.get()))
    },
    onActivate: ({ x }) => {
      'worklet'
      startDrag(x)
    },
    onUpdate: ({ x }) => {
      'worklet'
      moveDrag(x)
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet'
      endDrag(canceled ? 0 : velocityX)
    },
  })

  const longPressGesture = usePanGesture({
    maxPointers: 1,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: ({ x }) => {
      'worklet'
      // A handle or the playhead that is held before it is dragged stays the target.
      if (drag.get().kind === 'scroll') {
        const anchorMs = clamp(drag.get().anchorMs, 0, durationMs)
        drag.set({ kind: 'selection', anchorMs, offsetX: NEW_SELECTION_WIDTH })
      }
      startDrag(x)
    },
    onUpdate: ({ x }) => {
      'worklet'
      moveDrag(x)
    },
    onDeactivate: () => {
      'worklet'
      endDrag(0)
    },
  })

  const tapGesture = useTapGesture({
    maxDistance: 10,
    onActivate: ({ x }) => {
      'worklet'
      scheduleOnRN(seekPlayer, Math.round(convertXToTime(x, viewport.get())))
    },
  })

  const pinchGesture = usePinchGesture({
    onActivate: ({ focalX }) => {
      'worklet'
      pinchAnchorMs.set(convertXToTime(focalX, viewport.get()))
    },
    onUpdate: ({ focalX, scaleChange, numberOfPointers }) => {
      'worklet'
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers > 1) moveViewport(pinchAnchorMs.get(), focalX, scaleChange)
    },
  })

  const oneFingerGesture = useCompetingGestures(dragGesture, longPressGesture, tapGesture)
  return useSimultaneousGestures(pinchGesture, oneFingerGesture)
}
