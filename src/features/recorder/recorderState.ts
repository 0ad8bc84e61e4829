import type { AudioInput } from '@/services/audioCapture'
import type { LevelRating } from './inputLevel'
import type { SavedCapture } from './saveCapture'

/** `unsaved` means that the microphone is off and saving failed; Stop tries again. */
export type RecorderStatus = 'idle' | 'starting' | 'recording' | 'paused' | 'saving' | 'unsaved'

export type AutomaticStopReason = 'storage' | 'duration' | 'failure'

/** What the app has to tell the user, on whichever screen is open. */
export type RecorderNotice =
  | { type: 'recovered'; recordings: SavedCapture[] }
  | { type: 'stopped'; reason: AutomaticStopReason }

export interface RecorderState {
  status: RecorderStatus
  /** True while a call or another app holds the microphone. */
  isInterrupted: boolean
  availableInputs: AudioInput[]
  currentInput: AudioInput | null
  /** The recording that the latest take became. */
  savedRecordingId: string | null
  /** Why the latest action failed, for `describeError`. */
  error: unknown
  notice: RecorderNotice | null
}

/** Changes with each 50 ms block, so components select from it or use shared values. */
export interface MeterState {
  elapsedMs: number
  /** The peaks of the latest blocks, oldest first. */
  peaks: number[]
  rating: LevelRating
  markerTimesMs: number[]
}

export const INITIAL_RECORDER_STATE: RecorderState = {
  status: 'idle',
  isInterrupted: false,
  availableInputs: [],
  currentInput: null,
  savedRecordingId: null,
  error: null,
  notice: null,
}

export const INITIAL_METER_STATE: MeterState = {
  elapsedMs: 0,
  peaks: [],
  rating: 'listening',
  markerTimesMs: [],
}

export function isMicrophoneOpen(status: RecorderStatus): boolean {
  return status === 'recording' || status === 'paused'
}
