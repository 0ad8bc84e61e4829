import type { AppCore } from '@/features/runtime/appCore'

export interface Recorder {
  /** Called once at launch, and awaited before the first screen. */
  start(): Promise<void>
  stop(): Promise<void>
}

export function createRecorder(core: AppCore): Recorder {
  void core
  return { start: async () => undefined, stop: async () => undefined }
}
