import {
  CAPTURE_BLOCK_MS,
  type AudioCapture,
  type AudioInput,
  type AudioInputs,
  type CaptureEvent,
  type CaptureNotification,
  type CaptureRequest,
  type CaptureSession,
} from '@/services/audioCapture'
import { convertMsToFrames } from '@/services/pcm'
import { ServiceError } from '@/services/serviceError'
import type { Unsubscribe } from '@/services/task'
import type { FakeEnvironment } from './fakeEnvironment'
import { encodePcm24, encodeWavHeader, generateSyllables } from './generatedAudio'

const BLOCK_FRAME_COUNT = convertMsToFrames(CAPTURE_BLOCK_MS)
const CLIPPING_GAIN = 30

export const BUILT_IN_INPUT: AudioInput = { id: 'built-in', name: 'Microphone', kind: 'built-in' }
export const USB_INPUT: AudioInput = { id: 'usb', name: 'USB microphone', kind: 'usb' }

/**
 * A microphone that delivers only what is pushed. Like a killed recorder, it never writes the sizes
 * in its WAV header.
 */
export class FakeAudioCapture implements AudioCapture {
  hasBatteryOptimization = false
  isPaused = false
  notification: CaptureNotification | null = null
  /** Follows the `externalInput` control. */
  protected externalInput = USB_INPUT
  private selectedInputId = USB_INPUT.id
  private request: CaptureRequest | null = null
  private pendingWrites = Promise.resolve()

  constructor(readonly environment: FakeEnvironment) {
    environment.controls.subscribe((values, previousValues) => {
      if (values.phoneCall === previousValues.phoneCall) return
      this.emitEvent(values.phoneCall === 'active' ? 'interrupted' : 'interruption-ended')
    })
  }

  get isCapturing(): boolean {
    return this.request !== null
  }

  async requestPermission(): Promise<boolean> {
    const { controls, alerts } = this.environment
    if (controls.getState().microphonePermission === 'ask') {
      const isAllowed = await alerts.requestConfirmation({
        title: '“Tonewell” would like to access the microphone',
        message: 'Tonewell records your voice. Recordings stay on this phone.',
        confirmLabel: 'Allow',
        cancelLabel: 'Don’t Allow',
        isDestructive: false,
      })
      controls.setState({ microphonePermission: isAllowed ? 'granted' : 'denied' })
    }
    return controls.getState().microphonePermission === 'granted'
  }

  async listInputs(): Promise<AudioInputs> {
    const availableInputs = [BUILT_IN_INPUT, ...(this.isConnected() ? [this.externalInput] : [])]
    return { availableInputs, currentInputId: this.getCurrentInputId() }
  }

  async selectInput(inputId: string): Promise<void> {
    this.selectedInputId = inputId
  }

  subscribeToInputChanges(listener: () => void): Unsubscribe {
    return this.environment.controls.subscribe((values, previousValues) => {
      if (values.externalInput !== previousValues.externalInput) listener()
    })
  }

  async startCapture(request: CaptureRequest): Promise<CaptureSession> {
    this.throwIfInCall()
    if (this.request) throw new ServiceError('failed', 'A capture is already running')
    if (request.outputPath) {
      await this.environment.fileSystem.appendBytes(request.outputPath, encodeWavHeader(0))
    }
    this.request = request
    this.isPaused = false
    return {
      pause: async () => void (this.isPaused = true),
      resume: async () => {
        this.throwIfInCall()
        this.isPaused = false
      },
      showNotification: async (notification) => void (this.notification = notification),
      stop: async () => {
        this.request = null
        this.notification = null
        await this.pendingWrites
      },
    }
  }

  emitEvent(event: CaptureEvent): void {
    this.request?.onEvent(event)
  }

  /** Delivers `durationMs` of speech-like syllables at once. */
  pushAudio(durationMs: number): Promise<void> {
    return this.pushSamples(generateSyllables(durationMs))
  }

  /** Delivers `inputSamples`, as the `inputSignal` control changes them, and resolves once stored. */
  pushSamples(inputSamples: Float32Array): Promise<void> {
    const { request, environment } = this
    const { inputSignal, phoneCall } = environment.controls.getState()
    if (!request || this.isPaused || phoneCall === 'active') return this.pendingWrites

    const gain = { speech: 1, silence: 0, clipping: CLIPPING_GAIN }[inputSignal]
    const samples = inputSamples.map((sample) => Math.min(Math.max(sample * gain, -1), 1))
    const { outputPath } = request
    if (outputPath) {
      this.pendingWrites = this.pendingWrites
        .then(() => environment.fileSystem.appendBytes(outputPath, encodePcm24(samples)))
        .catch(() => request.onEvent('failed'))
    }
    for (let frame = 0; frame < samples.length; frame += BLOCK_FRAME_COUNT) {
      request.onSamples(samples.subarray(frame, frame + BLOCK_FRAME_COUNT))
    }
    return this.pendingWrites
  }

  protected getCurrentInputId(): string {
    return this.isConnected() ? this.selectedInputId : BUILT_IN_INPUT.id
  }

  private isConnected(): boolean {
    return this.environment.controls.getState().externalInput === 'connected'
  }

  private throwIfInCall(): void {
    if (this.environment.controls.getState().phoneCall === 'active') {
      throw new ServiceError('failed', 'The phoneCall control is active')
    }
  }
}
