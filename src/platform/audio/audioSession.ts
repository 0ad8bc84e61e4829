import { AudioContext, AudioManager, type SessionOptions } from 'react-native-audio-api'
import { SAMPLE_RATE } from '@/services/pcm'
import { createTaskQueue } from '@/utils/createTaskQueue'

const PLAYBACK_OPTIONS: SessionOptions = { iosCategory: 'playback', iosMode: 'spokenAudio' }

// `bluetoothHighQualityRecording` requires the default mode.
const CAPTURE_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['allowBluetoothHFP', 'bluetoothHighQualityRecording', 'defaultToSpeaker'],
  iosAllowHaptics: true,
}

// Playback and capture share the system's one audio session, and on iOS one AVAudioEngine.
const enqueueTask = createTaskQueue()
let playbackContext: AudioContext | null = null
let isPlaybackRunning = false

async function suspendContext(): Promise<void> {
  isPlaybackRunning = false
  await playbackContext?.suspend()
}

async function deactivateSession(): Promise<void> {
  AudioManager.observeAudioInterruptions(false)
  await AudioManager.setAudioSessionActivity(false)
}

export function activatePlayback(): Promise<AudioContext> {
  return enqueueTask(async () => {
    if (playbackContext && isPlaybackRunning) return playbackContext
    AudioManager.setAudioSessionOptions(PLAYBACK_OPTIONS)
    await AudioManager.setAudioSessionActivity(true)
    AudioManager.observeAudioInterruptions('gain')
    // Queued buffers are not resampled, so the context runs at their rate.
    playbackContext ??= new AudioContext({ sampleRate: SAMPLE_RATE })
    await playbackContext.resume()
    isPlaybackRunning = true
    return playbackContext
  })
}

export function suspendPlayback(): Promise<void> {
  return enqueueTask(suspendContext)
}

export function deactivatePlayback(): Promise<void> {
  return enqueueTask(() => suspendContext().then(deactivateSession))
}

/** Call it again after an interruption: the library does not reactivate the session. */
export function activateCapture(): Promise<void> {
  return enqueueTask(async () => {
    // An open context would keep the iOS engine running after the recorder stops.
    await playbackContext?.close()
    playbackContext = null
    AudioManager.setAudioSessionOptions(CAPTURE_OPTIONS)
    await AudioManager.setAudioSessionActivity(true)
    // On Android this focus also silences notification sounds.
    AudioManager.observeAudioInterruptions('gainTransientExclusive')
  })
}

export function deactivateCapture(): Promise<void> {
  return enqueueTask(deactivateSession)
}
