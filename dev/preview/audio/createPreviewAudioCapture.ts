import { BUILT_IN_INPUT, FakeAudioCapture, USB_INPUT } from '@dev/fakes/FakeAudioCapture'
import type { FakeEnvironment } from '@dev/fakes/fakeEnvironment'
import { CAPTURE_BLOCK_MS, type CaptureRequest, type CaptureSession } from '@/services/audioCapture'
import { convertMsToFrames, SAMPLE_RATE } from '@/services/pcm'
import { openComputerMicrophone } from './openComputerMicrophone'

const SPEECH_URL = new URL('../../samples/speech.wav', import.meta.url)

async function loadSpeechSample(): Promise<Float32Array> {
  const bytes = await (await fetch(SPEECH_URL)).arrayBuffer()
  const buffer = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(bytes)
  return buffer.getChannelData(0)
}

/** The external input plays the speech sample. The built-in one is the computer's microphone. */
export class PreviewAudioCapture extends FakeAudioCapture {
  /** Tests turn this off, so that a take holds exactly what they pass to `pushSpeech`. */
  isRealTime = true
  protected externalInput = { ...USB_INPUT, name: 'Speech sample' }
  private speechSample: Float32Array | null = null
  private speechFrame = 0
  /** Resolves to null when the browser gives no microphone, and the input is then silent. */
  private microphone: Promise<(() => void) | null> | null = null
  private hasMicrophone = false

  async startCapture(request: CaptureRequest): Promise<CaptureSession> {
    this.speechSample ??= await loadSpeechSample()
    this.speechFrame = 0
    const session = await super.startCapture(request)
    let deliveredUntilMs = performance.now()
    const timer = setInterval(() => {
      // Counting the elapsed time makes up for a late or throttled timer.
      for (
        ;
        deliveredUntilMs + CAPTURE_BLOCK_MS <= performance.now();
        deliveredUntilMs += CAPTURE_BLOCK_MS
      ) {
        if (this.isRealTime) this.deliverBlock()
      }
    }, CAPTURE_BLOCK_MS / 2)

    return {
      ...session,
      stop: () => {
        clearInterval(timer)
        this.closeMicrophone()
        return session.stop()
      },
    }
  }

  /** Delivers the next `durationMs` of the speech sample at once. The sample repeats. */
  async pushSpeech(durationMs: number, gainDb = 0): Promise<void> {
    const { speechSample, speechFrame } = this
    if (!speechSample || this.isPaused) return
    const gain = 10 ** (gainDb / 20)
    const samples = new Float32Array(convertMsToFrames(durationMs)).map(
      (_, frame) => gain * (speechSample[(speechFrame + frame) % speechSample.length] ?? 0)
    )
    this.speechFrame += samples.length
    await this.pushSamples(samples)
  }

  private deliverBlock(): void {
    if (this.getCurrentInputId() !== BUILT_IN_INPUT.id) {
      this.closeMicrophone()
      return void this.pushSpeech(CAPTURE_BLOCK_MS)
    }
    this.microphone ??= openComputerMicrophone((samples) => {
      this.hasMicrophone = true
      void this.pushSamples(samples)
    }).catch(() => null)
    if (!this.hasMicrophone)
      void this.pushSamples(new Float32Array(convertMsToFrames(CAPTURE_BLOCK_MS)))
  }

  private closeMicrophone(): void {
    void this.microphone?.then((close) => {
      close?.()
      this.hasMicrophone = false
    })
    this.microphone = null
  }
}

export function createPreviewAudioCapture(environment: FakeEnvironment): PreviewAudioCapture {
  return new PreviewAudioCapture(environment)
}
