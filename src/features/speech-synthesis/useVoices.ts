import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { claimAudioFocus, releaseAudioFocus, type FocusOwner } from '@/features/playback/audioFocus'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useCancellableTask } from '@/features/runtime/useCancellableTask'
import { listVoices, type Voice } from './voices'

/** Lists the voices again when the app returns to the foreground, since the user may have added one. */
export function useVoices(languageTag: string): UseQueryResult<Voice[]> {
  const { appLifecycle, synthesizer } = useRuntime()
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- The service never changes.
  const query = useQuery({
    queryKey: ['voices', languageTag],
    queryFn: () => listVoices(synthesizer, languageTag),
    staleTime: 0,
  })
  const { refetch } = query
  useEffect(
    () => appLifecycle.subscribeToForeground((isInForeground) => isInForeground && refetch()),
    [appLifecycle, refetch]
  )
  return query
}

export interface VoicePreview {
  /** Null while no preview plays. */
  playingVoiceId: string | null
  playPreview(voiceId: string): void
  stopPreview(): void
}

/** Speaks `text` through the speaker, in one voice at a time and never over the player. */
export function useVoicePreview(text: string): VoicePreview {
  const { audioOutput, synthesizer } = useRuntime()
  const showError = useErrorToast()
  const { fraction, runTask, cancelTask } = useCancellableTask()
  const [lastVoiceId, setLastVoiceId] = useState<string | null>(null)

  function playPreview(voiceId: string): void {
    const focusOwner: FocusOwner = { kind: 'player', onFocusLost: cancelTask }
    setLastVoiceId(voiceId)
    // The focus is claimed first, because losing it cancels whichever preview is the latest.
    try {
      claimAudioFocus(audioOutput, focusOwner)
    } catch (error) {
      return showError(error)
    }
    runTask((options) => synthesizer.speakAloud({ text, voiceId }, options))
      .catch(showError)
      .finally(() => releaseAudioFocus(audioOutput, focusOwner))
  }

  const playingVoiceId = fraction === null ? null : lastVoiceId
  return { playingVoiceId, playPreview, stopPreview: cancelTask }
}
