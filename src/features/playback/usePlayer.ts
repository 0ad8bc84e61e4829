import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { Player, type PlayerState } from './Player'

/** Returns a player that stops when the component unmounts. */
export function usePlayer(): Player {
  const { audioOutput } = useRuntime()
  const [player] = useState(() => new Player(audioOutput))
  useEffect(() => () => player.release(), [player])
  return player
}

/** Renders only when the selected value changes, so select a rounded position, not `positionMs`. */
export function usePlayerState<Value>(
  player: Player,
  select: (state: PlayerState) => Value
): Value {
  return useStore(player.state, select)
}
