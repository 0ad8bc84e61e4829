import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'
import {
  AudioManager,
  AudioRecorder,
  FileDirectory,
  FileFormat,
  FilePreset,
  RecordingNotificationManager,
} from 'react-native-audio-api'
import {
  CAPTURE_BLOCK_MS,
  type AudioCapture,
  type AudioInput,
  type CaptureNotification,
  type CaptureRequest,
  type CaptureSession,
} from '@/services/audioCapture'
import { convertMsToFrames, SAMPLE_RATE } from '@/services/pcm'
import type { Unsubscribe } from '@/services/task'
import { translateNativeError } from '@/services/translateNativeError'
import { logError } from '@/utils/logError'
import { activateCapture, deactivateCapture } from './audio/audioSession'

const IS_ANDROID = Platform.OS === 'android'

/** The raw values of AVAudioSession.Port, then the category names of the patched Android module. */
const KINDS_BY_CATEGORY: Record<string, AudioInput['kind']> = {
  MicrophoneBuiltIn: 'built-in',
  MicrophoneWired: 'wired',
  USBAudio: 'usb',
  BluetoothHFP: 'bluetooth',
  BluetoothLE: 'bluetooth',
  'Built-in Mic': 'built-in',
  'Wired Headset': 'wired',
  USB: 'usb',
  'Bluetooth SCO': 'bluetooth',
  'Bluetooth LE': 'bluetooth',
}

function throwIfFailed(result: { status: 'success' } | { status: 'error'; message: string }): void {
  if (result.status === 'error') throw translateNativeError(result)
}

async function startRecorder(recorder: AudioRecorder, request: CaptureRequest): Promise<void> {
  const blockFormat = {
    sampleRate: SAMPLE_RATE,
    channelCount: 1,
    bufferLength: convertMsToFrames(CAPTURE_BLOCK_MS),
  }
  recorder.onError(() => request.onEvent('failed'))
  throwIfFailed(
    recorder.onAudioReady(blockFormat, ({ buffer, numFrames }) =>
      request.onSamples(buffer.getChannelData(0).subarray(0, numFrames))
    )
  )
  if (!request.outputPath) return throwIfFailed(await recorder.start())

  // The library builds the path as documents/subDirectory/fileNameOverride.wav.
  const relativePath = request.outputPath.slice(DocumentDirectoryPath.length + 1, -'.wav'.length)
  const separatorIndex = relativePath.lastIndexOf('/')
  throwIfFailed(
    recorder.enableFileOutput({
      directory: FileDirectory.Document,
      subDirectory: relativePath.slice(0, separatorIndex),
      format: FileFormat.Wav,
      channelCount: 1,
      // 48 kHz, 24-bit.
      preset: FilePreset.Lossless,
    })
  )
  throwIfFailed(await recorder.start({ fileNameOverride: relativePath.slice(separatorIndex + 1) }))
}

function subscribeToSessionEvents({ onEvent }: CaptureRequest): Unsubscribe {
  const notification = RecordingNotificationManager
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) =>
      onEvent(type === 'began' ? 'interrupted' : 'interruption-ended')
    ),
    notification.addEventListener('recordingNotificationPause', () => onEvent('pause-requested')),
    notification.addEventListener('recordingNotificationResume', () => onEvent('resume-requested')),
    notification.addEventListener('recordingNotificationStop', () => onEvent('stop-requested')),
  ]
  return () => subscriptions.forEach((subscription) => subscription.remove())
}

/** iOS needs only its audio background mode, and the library warns when it is called there. */
async function showNotification(notification: CaptureNotification): Promise<void> {
  if (!IS_ANDROID) return
  await RecordingNotificationManager.show({
    title: notification.title,
    contentText: notification.message,
    paused: notification.isPaused,
    pauseActionTitle: notification.pauseLabel,
    resumeActionTitle: notification.resumeLabel,
    stopActionTitle: notification.stopLabel,
    showStopAction: true,
    usesChronometer: true,
    smallIconResourceName: 'ic_tonewell',
    deepLinkUri: 'tonewell://record',
  })
}

async function requestPermission(): Promise<boolean> {
  if ((await AudioManager.checkRecordingPermissions()) === 'Granted') return true
  // Android reports a permanent denial as `Undetermined`, so only the request's result counts.
  if ((await AudioManager.requestRecordingPermissions()) !== 'Granted') return false
  // Asked once, with the microphone. The service runs even when its notification is hidden.
  if (IS_ANDROID) await AudioManager.requestNotificationPermissions()
  return true
}

export function createAudioCapture(): AudioCapture {
  let selectedInputId: string | null = null

  async function startCapture(request: CaptureRequest): Promise<CaptureSession> {
    const recorder = new AudioRecorder()
    const unsubscribe = subscribeToSessionEvents(request)
    async function releaseSession(): Promise<void> {
      unsubscribe()
      recorder.clearOnAudioReady()
      recorder.clearOnError()
      await RecordingNotificationManager.hide().catch(logError)
      // The file is closed by now, so a session that stays active must not fail the take.
      await deactivateCapture().catch(logError)
    }

    try {
      await activateCapture()
      // iOS forgets the preferred input between sessions. The call rejects if it is disconnected.
      if (selectedInputId) await AudioManager.setInputDevice(selectedInputId).catch(() => undefined)
      await startRecorder(recorder, request)
    } catch (error) {
      await releaseSession()
      throw error
    }

    return {
      pause: async () => recorder.pause(),
      async resume() {
        await activateCapture()
        recorder.resume()
        if (recorder.isPaused()) throw translateNativeError('The recorder did not resume')
      },
      showNotification,
      // The result is an error if the notification's Stop action has already closed the file.
      stop: () => recorder.stop().then(releaseSession, releaseSession),
    }
  }

  return {
    hasBatteryOptimization: IS_ANDROID,
    requestPermission,
    async listInputs() {
      const { availableInputs, currentInputs } = await AudioManager.getDevicesInfo()
      return {
        availableInputs: availableInputs.map(({ id, name, category }) => ({
          id,
          name,
          kind: KINDS_BY_CATEGORY[category] ?? 'other',
        })),
        currentInputId: currentInputs[0]?.id ?? null,
      }
    },
    async selectInput(inputId) {
      await AudioManager.setInputDevice(inputId)
      selectedInputId = inputId
    },
    subscribeToInputChanges(listener) {
      const subscription = AudioManager.addSystemEventListener('routeChange', listener)
      return () => subscription.remove()
    },
    startCapture,
  }
}
