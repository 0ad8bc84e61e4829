import { useEffect } from 'react'
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import type { Player, PlayerState } from './Player'

/** Longer than the interval between positions, so that the playhead never waits for the next. */
const EXTRAPOLATION_MS = 200
/** A larger step forward is a seek. */
const MAX_STEP_MS = 600

/** Returns the position in milliseconds. It moves on the UI thread, without rendering. */
export function usePlayhead(player: Player): SharedValue<number> {
  const playheadMs = useSharedValue(player.state.getState().positionMs)

  useEffect(() => {
    function followPosition(state: PlayerState, previousState: PlayerState): void {
      const stepMs = state.positionMs - previousState.positionMs
      if (!state.isPlaying || stepMs < 0 || stepMs > MAX_STEP_MS) {
        playheadMs.set(state.positionMs)
      } else if (stepMs > 0) {
        const targetMs = state.positionMs + EXTRAPOLATION_MS * state.speed
        playheadMs.set(
          withTiming(Math.min(targetMs, state.durationMs), {
            duration: EXTRAPOLATION_MS,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
          })
        )
      }
    }
    playheadMs.set(player.state.getState().positionMs)
    return player.state.subscribe(followPosition)
  }, [player, playheadMs])

  return playheadMs
}
