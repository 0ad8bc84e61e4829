import type { Unsubscribe } from './task'

/** Requests that native entry points queue: controls, shortcuts, intents and shared files. */
export interface SystemRequests {
  subscribeToRequests(listener: () => void): Unsubscribe
}

export type BackgroundWorkKind = 'processing' | 'sync'

export interface BackgroundWork {
  /** Asks the system to keep the app running until `work` settles. A refusal does not stop `work`. */
  runInBackground<Result>(kind: BackgroundWorkKind, work: () => Promise<Result>): Promise<Result>
}
