import { useEffect, useState } from 'react'
import { acquireEnhancedAudio } from '@/features/enhancement/enhancedAudio'
import { ensureRenderQueued, requestRender } from '@/features/enhancement/renderRequests'
import { acquireSourceAudio, acquireSourcePcm } from '@/features/enhancement/sourceAudio'
import { useProfileOrDefault } from '@/features/profiles/useProfiles'
import type { Recording } from '@/features/recordings/recording'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { Timeline } from '@/features/timeline/timeline'
import { hasErrorCode } from '@/services/serviceError'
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
  /** The progress of rebuilding a finished render that the system purged; otherwise null. */
  rebuildFraction: number | null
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
  const [reloadsAnalysis, setReloadsAnalysis] = useState(false)
  usePrioritizedRender(recording)

  // The analysis is separate because it needs free space, which playback must not.
  const sourceKey = `${id} ${attemptCount}`
  const original = useLease(sourceKey, (options) => acquireSourcePcm(runtime, id, options))
  const source = useLease(`${sourceKey} ${reloadsAnalysis}`, (options) =>
    acquireSourceAudio(runtime, id, options)
  )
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

  // A render needs the analysis too, so after one succeeds the waveform can load.
  if (source.error && enhancedAudio && !reloadsAnalysis) setReloadsAnalysis(true)

  // Sync replaces a missing original under a new path. Encoding changes the path too, so it is
  // not part of `sourceKey`: that would interrupt playback.
  const [lastOriginalPath, setLastOriginalPath] = useState(recording.originalPath)
  if (recording.originalPath !== lastOriginalPath) {
    setLastOriginalPath(recording.originalPath)
    if (original.error) setAttemptCount(attemptCount + 1)
  }

  // The system can purge a cache file while it is leased.
  useEffect(
    () =>
      player.state.subscribe(({ error }, previousState) => {
        if (error === previousState.error || !hasErrorCode(error, 'file-not-found')) return
        setAttemptCount((count) => count + 1)
      }),
    [player]
  )

  return {
    analysisPath: source.value?.analysis.path ?? null,
    isAnalyzing: !source.value && !source.error,
    originalError: original.error,
    enhancedError: enhanced.error,
    rebuildFraction: enhanced.fraction,
    async retryLoading() {
      if (original.error || player.state.getState().error) setAttemptCount(attemptCount + 1)
      await requestRender(runtime, id)
    },
  }
}
