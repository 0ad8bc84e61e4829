import type { Unsubscribe } from './task'

export const CAPTURE_BLOCK_MS = 50

export interface AudioInput {
  id: string
  /** The name that the system gives the device. */
  name: string
  kind: 'built-in' | 'wired' | 'usb' | 'bluetooth' | 'other'
}

export interface AudioInputs {
  availableInputs: AudioInput[]
  /** The input that a capture uses now, or would use. Null when the system does not report it. */
  currentInputId: string | null
}

export type CaptureEvent =
  /** A call or another app took the microphone. */
  | 'interrupted'
  | 'interruption-ended'
  /** The user pressed an action of the notification. */
  | 'pause-requested'
  | 'resume-requested'
  | 'stop-requested'
  /** The stream or the file writer failed, and no more audio will be stored. */
  | 'failed'

export interface CaptureRequest {
  /**
   * The absolute path of a mono 48 kHz 24-bit WAV, in an existing directory of the data directory.
   * It needs `repairWav` if the process dies. Null writes no file.
   */
  outputPath: string | null
  /** Receives every mono 48 kHz sample, in blocks of `CAPTURE_BLOCK_MS`, also in the background. */
  onSamples(samples: Float32Array): void
  onEvent(event: CaptureEvent): void
}

export interface CaptureNotification {
  title: string
  message: string
  isPaused: boolean
  pauseLabel: string
  resumeLabel: string
  stopLabel: string
}

export interface CaptureSession {
  pause(): Promise<void>
  /** Rejects while a call still holds the microphone. */
  resume(): Promise<void>
  /** Shows or updates the notification that lets Android record in the background. */
  showNotification(notification: CaptureNotification): Promise<void>
  /** Closes the file, removes the notification and releases the microphone. */
  stop(): Promise<void>
}

/** The microphone. Features use it through the recorder or `startMemoryCapture`. */
export interface AudioCapture {
  /** True where the system's battery optimization can end a recording in the background. */
  readonly hasBatteryOptimization: boolean
  /** Prompts only if the user has not answered yet. */
  requestPermission(): Promise<boolean>
  listInputs(): Promise<AudioInputs>
  /** Applies to a running capture too. If the input disconnects, the system chooses another. */
  selectInput(inputId: string): Promise<void>
  subscribeToInputChanges(listener: () => void): Unsubscribe
  /** One capture runs at a time. */
  startCapture(request: CaptureRequest): Promise<CaptureSession>
}
