import { useStore } from 'zustand'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { JobKind } from './job'

/** Returns the job's progress from 0 to 1, in steps of 0.01, or null when it is not running. */
export function useJobProgress(kind: JobKind, recordingId: string): number | null {
  return useStore(useRuntime().jobQueue.progress, (progressByKind) => {
    const progress = progressByKind[kind]
    return progress?.recordingId === recordingId ? Math.round(progress.fraction * 100) / 100 : null
  })
}
