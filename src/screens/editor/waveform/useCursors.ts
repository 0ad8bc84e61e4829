import { useEffect } from 'react'
import {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'
import { convertTimeToX } from '@/features/edits/viewport'
import { usePlayhead } from '@/features/playback/usePlayhead'
import type { TimeRange } from '@/features/timeline/timeRange'
import { useEditor } from '../EditorContext'
import type { ViewportController } from './useViewport'

/** The playhead and the selection on the UI thread. During a drag they are ahead of the session. */
export interface Cursors {
  playheadMs: DerivedValue<number>
  /** Overrides the player's position while the user scrubs. */
  scrubMs: SharedValue<number | null>
  selection: SharedValue<TimeRange | null>
  isDragging: SharedValue<boolean>
}

/** Also keeps the playhead in view, unless the user has scrolled away from it during playback. */
export function useCursors({ viewport, bounds, revealTime }: ViewportController): Cursors {
  const { session, player } = useEditor()
  const playerPositionMs = usePlayhead(player)
  const scrubMs = useSharedValue<number | null>(null)
  const playheadMs = useDerivedValue(() => scrubMs.get() ?? playerPositionMs.get())
  const selection = useSharedValue(session.state.getState().selection)
  const isDragging = useSharedValue(false)

  useEffect(() => {
    function showSelection(range: TimeRange | null): void {
      'worklet'
      if (!isDragging.get()) selection.set(range)
    }
    return session.state.subscribe((state) => scheduleOnUI(showSelection, state.selection))
  }, [session, selection, isDragging])

  useEffect(
    () =>
      player.state.subscribe((state, previousState) => {
        const hasMoved = state.positionMs !== previousState.positionMs
        const isPlayingOn = state.isPlaying && previousState.isPlaying
        if ((hasMoved || state.isPlaying) && !isPlayingOn && !isDragging.get()) {
          scheduleOnUI(revealTime, state.positionMs)
        }
      }),
    [player, revealTime, isDragging]
  )

  useAnimatedReaction(
    () => playerPositionMs.get(),
    (positionMs, previousMs) => {
      if (previousMs === null || positionMs === previousMs || isDragging.get()) return
      const previousX = convertTimeToX(previousMs, viewport.get())
      if (previousX >= 0 && previousX <= bounds.width) revealTime(positionMs)
    }
  )

  return { playheadMs, scrubMs, selection, isDragging }
}
