import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import type { SoundSettings } from '@/features/presets/soundSettings'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { Audition } from './Audition'

/** Returns an audition that follows `settings`. Its sample is discarded when the screen closes. */
export function useAudition(settings: SoundSettings): Audition {
  const runtime = useRuntime()
  const [audition] = useState(() => new Audition(runtime, settings))

  useEffect(() => void audition.setSettings(settings), [audition, settings])
  useEffect(() => () => audition.discardSample(), [audition])
  useFocusEffect(useCallback(() => () => audition.suspend(), [audition]))
  useEffect(
    () =>
      runtime.appLifecycle.subscribeToForeground((isInForeground) => {
        // Android reports its permission prompt as the background, and that must not cancel.
        const isStarting = audition.state.getState().phase === 'starting'
        if (!isInForeground && !isStarting) audition.suspend()
      }),
    [audition, runtime]
  )

  return audition
}
