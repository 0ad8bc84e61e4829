import { createStore, type StoreApi } from 'zustand/vanilla'
import { UserFacingError } from '@/features/errors/userFacingError'
import { Player } from '@/features/playback/Player'
import { createMemoryTrack } from '@/features/playback/playerSource'
import type { SoundSettings } from '@/features/presets/soundSettings'
import { startMemoryCapture, type MemoryCapture } from '@/features/recorder/memoryCapture'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import { convertFramesToMs } from '@/services/pcm'
import { throwIfAborted } from '@/services/task'
import { createSerialRunner } from '@/utils/createSerialRunner'
import { MAX_SAMPLE_DURATION_MS, readLatestSample } from './latestSample'
import { createSampleRenderer, type SampleRenderer } from './sampleRenderer'

const MIN_SAMPLE_DURATION_MS = 500

export interface AuditionState {
  /** `starting` covers the permission prompt and opening the microphone. */
  phase: 'empty' | 'starting' | 'recording' | 'preparing' | 'ready'
  recordedMs: number
  /** The peak of each block of the sentence being recorded, from 0 to 1. */
  recordedPeaks: number[]
  /** For `describeError`. */
  error: unknown
}

const EMPTY_STATE: AuditionState = { phase: 'empty', recordedMs: 0, recordedPeaks: [], error: null }

function createNoSpeechError(message: string): UserFacingError {
  return new UserFacingError(message, i18n.t('profiles:audition.noSpeech'))
}

/**
 * Loops a sample with and without a profile's settings, and follows changes to them. The sample
 * lives only in memory. No method rejects; failures go to `state.error`.
 */
export class Audition {
  readonly state: StoreApi<AuditionState> = createStore(() => EMPTY_STATE)
  readonly player: Player

  /** Cancels everything that belongs to the current sample. */
  private controller = new AbortController()
  private capture: MemoryCapture | null = null
  private renderer: SampleRenderer | null = null
  /** Changes that arrive during a render share the next one, which takes the latest settings. */
  private readonly renders = createSerialRunner(() => this.renderLatestSettings())

  constructor(
    private readonly core: AppCore,
    private settings: SoundSettings
  ) {
    this.player = new Player(core.audioOutput)
  }

  /** Resolves once the player has `settings`, or later ones. */
  setSettings(settings: SoundSettings): Promise<void> {
    this.settings = settings
    return this.renders.requestRun()
  }

  /** Resolves when the sentence plays: after `stopRecording`, or at the limit of 15 s. */
  recordSentence(): Promise<void> {
    return this.loadSample('starting', async (signal) => {
      const capture = await startMemoryCapture(this.core, {
        maxDurationMs: MAX_SAMPLE_DURATION_MS,
        onProgress: ({ elapsedMs, peak }) => {
          if (signal.aborted) return
          this.state.setState(({ recordedPeaks }) => ({
            recordedMs: elapsedMs,
            recordedPeaks: [...recordedPeaks, peak],
          }))
        },
      })
      if (signal.aborted) {
        capture.stop()
      } else {
        this.capture = capture
        this.state.setState({ phase: 'recording' })
      }
      return capture.samples
    })
  }

  stopRecording(): void {
    this.capture?.stop()
  }

  loadLatestRecording(): Promise<void> {
    return this.loadSample('preparing', (signal) => readLatestSample(this.core, { signal }))
  }

  /** For when the editor leaves the screen: keeps a finished sample, and drops an unfinished one. */
  suspend(): void {
    if (this.state.getState().phase === 'ready') this.player.pause()
    else this.discardSample()
  }

  /** Stops the microphone and playback, and frees the sample. */
  discardSample(): void {
    this.controller.abort()
    this.controller = new AbortController()
    this.stopRecording()
    this.capture = null
    this.renderer = null
    this.player.setSource(null)
    this.player.release()
    this.state.setState(EMPTY_STATE)
  }

  private async loadSample(
    initialPhase: 'starting' | 'preparing',
    readSamples: (signal: AbortSignal) => Promise<Float32Array>
  ): Promise<void> {
    const { phase } = this.state.getState()
    if (phase !== 'empty' && phase !== 'ready') return
    this.discardSample()
    const { signal } = this.controller
    this.state.setState({ phase: initialPhase })
    try {
      const samples = await readSamples(signal)
      throwIfAborted(signal)
      const durationMs = convertFramesToMs(samples.length)
      if (durationMs < MIN_SAMPLE_DURATION_MS) {
        throw createNoSpeechError(`durationMs (${durationMs}) is under ${MIN_SAMPLE_DURATION_MS}`)
      }
      this.state.setState({ phase: 'preparing' })
      this.renderer = createSampleRenderer(this.core.audioProcessor, samples, signal)
      await this.renders.requestRun()
      throwIfAborted(signal)
      this.startPlayback()
    } catch (error) {
      this.reportFailure(error, signal)
    }
  }

  private startPlayback(): void {
    this.state.setState({ phase: 'ready' })
    this.player.setSide('enhanced')
    this.player.seek(0)
    this.player.play()
    void this.renderer?.prepareAllSettings()
  }

  private async renderLatestSettings(): Promise<void> {
    const { renderer } = this
    const { signal } = this.controller
    if (!renderer) return
    try {
      const { samples, originalLevels, enhancedLevels } = await renderer.renderSample(this.settings)
      throwIfAborted(signal)
      if (originalLevels.loudnessLufs === null) throw createNoSpeechError('The sample is silent')
      this.player.setSource({
        durationMs: convertFramesToMs(samples.length),
        original: createMemoryTrack(renderer.samples, originalLevels),
        enhanced: createMemoryTrack(samples, enhancedLevels),
        isLooping: true,
        isInMemory: true,
      })
    } catch (error) {
      this.reportFailure(error, signal)
    }
  }

  private reportFailure(error: unknown, signal: AbortSignal): void {
    if (signal.aborted) return
    this.discardSample()
    this.state.setState({ error })
  }
}
