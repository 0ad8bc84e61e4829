import { useEffect, useState } from 'react'
import { acquireSourceAudio } from '@/features/enhancement/sourceAudio'
import { createRecordingSource } from '@/features/playback/recordingSource'
import { useLease } from '@/features/playback/useLease'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { AudioAnalysis } from '@/services/audioProcessor'
import { logError } from '@/utils/logError'
import { useEditor } from './EditorContext'

interface EditorAudio {
  /** Null while the original is being analysed, and after a failure. */
  analysis: AudioAnalysis | null
  fraction: number
  error: unknown
  retryLoading(): void
}

/** Leases the original and its analysis, and lets the session play its edits on the original. */
export function useEditorAudio(): EditorAudio {
  const runtime = useRuntime()
  const { recording, session } = useEditor()
  const { id, title } = recording
  const [attemptCount, setAttemptCount] = useState(0)
  const [fraction, setFraction] = useState(0)
  const { value: source, error } = useLease(`${id} ${attemptCount}`, ({ signal }) =>
    acquireSourceAudio(runtime, id, {
      signal,
      onProgress: (value) => setFraction(Math.round(value * 100) / 100),
    })
  )

  useEffect(() => {
    if (!source) return
    const audio = { title, originalPcm: source.pcm, enhancedAudio: null }
    session.setSourceFactory((timeline) =>
      createRecordingSource(runtime.audioProcessor, { ...audio, timeline })
    )
    return () => session.setSourceFactory(null)
  }, [runtime, session, source, title])

  // The system can purge the cache directory while the app is suspended.
  useEffect(() => {
    if (!source) return
    const paths = [source.pcm.path, source.analysis.path]
    async function reloadPurgedFiles(): Promise<void> {
      const arePresent = await Promise.all(paths.map((path) => runtime.fileSystem.hasFile(path)))
      if (arePresent.includes(false)) setAttemptCount((count) => count + 1)
    }
    return runtime.appLifecycle.subscribeToForeground((isInForeground) => {
      if (isInForeground) reloadPurgedFiles().catch(logError)
    })
  }, [runtime, source])

  return {
    analysis: source?.analysis ?? null,
    fraction,
    error,
    retryLoading: () => setAttemptCount(attemptCount + 1),
  }
}
