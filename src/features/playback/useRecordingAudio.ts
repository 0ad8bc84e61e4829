import { useEffect, useState } from 'react'
import { acquireEnhancedAudio } from '@/features/enhancement/enhancedAudio'
import { ensureRenderQueued, requestRender } from '@/features/enhancement/renderRequests'
import { acquireSourceAudio, acquireSourcePcm } from '@/features/enhancement/sourceAudio'
import { useProfileOrDefault } from '@/features/profiles/useProfiles'
import type { Recording } from '@/features/recordings/recording'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { Timeline } from '@/features/timeline/timeline'
import { logError } from '@/utils/logError'
import type { Player } from './Player'
import { createRecordingSource } from './recordingSource'
import { useLease } from './useLease'

export interface RecordingAudioState {
  /** Null until the waveform can be drawn. */
  analysisPath: string | null
  isAnalyzing: boolean
  /** Why nothing can be played. */
  originalError: unknown
  /** Why a render that had finished could not be rebuilt. */
  enhancedError: unknown
  /** Loads again whatever failed, and renders again. */
  retryLoading(): Promise<void>
}

/** Puts the open recording's render first, and queues it whenever it is stale. */
function usePrioritizedRender({ id, enhanceState, enhanceErrorCode }: Recording): void {
  const runtime = useRuntime()
  useEffect(() => {
    ensureRenderQueued(runtime, id).catch(logError)
    return runtime.jobQueue.prioritizeRecording(id)
  }, [runtime, id])

  const isStale = enhanceState === 'pending' && enhanceErrorCode === null
  useEffect(() => {
    if (isStale) ensureRenderQueued(runtime, id).catch(logError)
  }, [runtime, id, isStale])
}

/** Gives `player` the original at once, and the enhanced side only while its render is current. */
export function useRecordingAudio(
  recording: Recording,
  timeline: Timeline,
  player: Player
): RecordingAudioState {
  const runtime = useRuntime()
  const { id, title } = recording
  const { data: profile } = useProfileOrDefault(recording.profileId)
  const [attemptCount, setAttemptCount] = useState(0)
  usePrioritizedRender(recording)

  // The analysis is separate because it needs free space, which playback must not.
  const sourceKey = `${id} ${attemptCount}`
  const original = useLease(sourceKey, (options) => acquireSourcePcm(runtime, id, options))
  const source = useLease(sourceKey, (options) => acquireSourceAudio(runtime, id, options))
  const renderKey =
    recording.enhanceState === 'ready' && profile
      ? JSON.stringify([sourceKey, recording.edits, profile.settings])
      : null
  const enhanced = useLease(renderKey, (options) => acquireEnhancedAudio(runtime, id, options))

  const originalPcm = original.value
  const enhancedAudio = enhanced.value
  useEffect(() => {
    player.setSource(
      originalPcm &&
        createRecordingSource(runtime.audioProcessor, {
          title,
          timeline,
          originalPcm,
          enhancedAudio,
        })
    )
  }, [runtime, player, title, timeline, originalPcm, enhancedAudio])

  // A render needs the same files, so its success means that they can be loaded now.
  const [hasReloaded, setHasReloaded] = useState(false)
  if (source.error && enhancedAudio && !hasReloaded) {
    setHasReloaded(true)
    setAttemptCount(attemptCount + 1)
  }

  return {
    analysisPath: source.value?.analysis.path ?? null,
    isAnalyzing: !source.value && !source.error,
    originalError: original.error,
    enhancedError: enhanced.error,
    async retryLoading() {
      if (original.error || player.state.getState().error) setAttemptCount(attemptCount + 1)
      await requestRender(runtime, id)
    },
  }
}
