import type { Unsubscribe } from './task'

/** A request as native code stored it. Nothing in it has been validated. */
export interface QueuedRequest {
  id: string
  payloadJson: string
  /** For a request that carries a file: a reference that `DocumentPicker.copyDocument` accepts. */
  attachmentUri: string
}

/** What a waiting App Intent passes on to the Shortcuts app. */
export interface RequestAnswer {
  /** Present when the request failed; text for the user. */
  errorMessage?: string
  recordingId?: string
  filePath?: string
}

/** Requests that native entry points queue: controls, shortcuts, intents and shared files. */
export interface SystemRequests {
  /** Returns the requests in any order. Each stays queued, also across launches, until completed. */
  listRequests(): Promise<QueuedRequest[]>
  /** Removes the request and its attachment. */
  completeRequest(requestId: string, answer: RequestAnswer): Promise<void>
  /** `listener` is called when the queue may have a new request. */
  subscribeToRequests(listener: () => void): Unsubscribe
}

export type BackgroundWorkKind = 'processing' | 'sync'

export interface BackgroundWork {
  /**
   * Asks the system to keep the app running until `work` settles. A refusal does not stop `work`.
   * Long work must call `reportProgress` with a fraction from 0 to 1: iOS suspends work whose
   * progress stalls. Calls may nest and overlap.
   */
  runInBackground<Result>(
    kind: BackgroundWorkKind,
    work: (reportProgress: (fraction: number) => void) => Promise<Result>
  ): Promise<Result>
}
