import { useStore } from 'zustand'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { SyncStatus } from './syncEngine'

/** Renders again only when the selected value changes, so `select` must not build a new object. */
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useRuntime().syncEngine.status, select)
}
