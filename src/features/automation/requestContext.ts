import type { AppRuntime } from '@/features/runtime/appRuntime'

/** What the request handler shows to the user. */
export interface RequestPresenter {
  /** Opens the Recorder, which starts a take unless one is running. */
  startRecorder(): void
  openRecording(recordingId: string): void
  openLibrary(): void
  openProfiles(): void
  showMessage(message: string): void
  /** Opens the Paywall for a `ProRequiredError`, and shows any other error as a message. */
  reportError(error: unknown): void
}

export interface RequestContext {
  runtime: AppRuntime
  presenter: RequestPresenter
}

/** True from the start of a take until it is saved or discarded. */
export function isRecorderBusy({ recorder }: AppRuntime): boolean {
  return recorder.state.getState().status !== 'idle'
}
