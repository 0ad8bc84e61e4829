import type { AppCore } from '@/features/runtime/appCore'

export interface PurchaseManager {
  /** Called once at launch, and awaited before the first screen. */
  start(): Promise<void>
  stop(): Promise<void>
}

export function createPurchaseManager(core: AppCore): PurchaseManager {
  void core
  return { start: async () => undefined, stop: async () => undefined }
}
