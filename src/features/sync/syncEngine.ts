import type { AppCore } from '@/features/runtime/appCore'

export interface SyncEngine {
  /** Called once at launch, and awaited before the first screen. */
  start(): Promise<void>
  stop(): Promise<void>
}

export function createSyncEngine(core: AppCore): SyncEngine {
  void core
  return { start: async () => undefined, stop: async () => undefined }
}
