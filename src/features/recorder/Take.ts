import type { StoreApi } from 'zustand/vanilla'
import { resolveDataPath } from '@/features/files/originalFiles'
import { MIN_MARKER_INTERVAL_MS } from '@/features/playback/timelineMarkers'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { CaptureEvent, CaptureSession } from '@/services/audioCapture'
import { convertFramesToMs } from '@/services/pcm'
import { logError } from '@/utils/logError'
import { discardCapture, storeCaptureInput, storeCaptureMarker, type Capture } from './captures'
import { findPeak, rateLevel } from './inputLevel'
import { openMicrophone } from './openMicrophone'
import type { AutomaticStopReason, MeterState } from './recorderState'
import { isStorageExhausted } from './storageLimits'

/** Enough bars for the live waveform of a wide screen. */
const KEPT_PEAK_COUNT = 160
const STORAGE_CHECK_INTERVAL_MS = 5000
/** Audio keeps arriving while the microphone closes, and must still fit the limit. */
const STOP_MARGIN_MS = 2000

interface TakeOptions {
  maxDurationMs: number
  onEvent(event: CaptureEvent): void
  onLimitReached(reason: AutomaticStopReason): void
}

/** One capture, from opening the microphone to closing it. Its audio is its only clock. */
export class Take {
  private session: CaptureSession | null = null
  private frameCount = 0
  private nextStorageCheckMs = STORAGE_CHECK_INTERVAL_MS

  constructor(
    private readonly core: AppCore,
    readonly capture: Capture,
    private readonly meter: StoreApi<MeterState>,
    private readonly options: TakeOptions
  ) {}

  async open(): Promise<void> {
    try {
      this.session = await openMicrophone(this.core, {
        outputPath: resolveDataPath(this.core.fileSystem, this.capture.path),
        onSamples: (samples) => this.handleSamples(samples),
        onEvent: this.options.onEvent,
      })
    } catch (error) {
      await discardCapture(this.core, this.capture).catch(logError)
      throw error
    }
    await this.showNotification(false)
  }

  async pause(): Promise<void> {
    await this.session?.pause()
    await this.showNotification(true)
  }

  async resume(): Promise<void> {
    await this.session?.resume()
    await this.showNotification(false)
  }

  /** Never rejects: the audio on disk is usable even if the session does not close cleanly. */
  async close(): Promise<void> {
    const { session } = this
    this.session = null
    await session?.stop().catch(logError)
  }

  /** Stores the marker at once, for recovery. If that fails, it is still saved with the take. */
  async addMarker(label: string): Promise<void> {
    const { markers, id } = this.capture
    const marker = { atMs: convertFramesToMs(this.frameCount), label }
    const lastMarker = markers.at(-1)
    const isRepeated =
      lastMarker?.label === label && marker.atMs - lastMarker.atMs < MIN_MARKER_INTERVAL_MS
    if (isRepeated) return
    markers.push(marker)
    this.meter.setState({ markerTimesMs: markers.map(({ atMs }) => atMs) })
    await storeCaptureMarker(this.core.database, id, marker).catch(logError)
  }

  async setInputDevice(name: string): Promise<void> {
    this.capture.inputDevice = name
    await storeCaptureInput(this.core.database, this.capture).catch(logError)
  }

  private async showNotification(isPaused: boolean): Promise<void> {
    const notification = {
      title: i18n.t(isPaused ? 'recorder:status.paused' : 'recorder:status.recording'),
      message: i18n.t('recorder:notification.message'),
      isPaused,
      pauseLabel: i18n.t('common:pause'),
      resumeLabel: i18n.t('recorder:resume'),
      stopLabel: i18n.t('common:stop'),
    }
    await this.session?.showNotification(notification).catch(logError)
  }

  /** Also checks the limits, because Android stops JS timers in the background. */
  private handleSamples(samples: Float32Array): void {
    this.frameCount += samples.length
    const elapsedMs = convertFramesToMs(this.frameCount)
    const peaks = [...this.meter.getState().peaks.slice(1 - KEPT_PEAK_COUNT), findPeak(samples)]
    this.meter.setState({ elapsedMs, peaks, rating: rateLevel(peaks) })

    if (elapsedMs >= this.options.maxDurationMs - STOP_MARGIN_MS) {
      this.options.onLimitReached('duration')
    }
    if (elapsedMs < this.nextStorageCheckMs) return
    this.nextStorageCheckMs = elapsedMs + STORAGE_CHECK_INTERVAL_MS
    isStorageExhausted(this.core).then((isExhausted) => {
      if (isExhausted && this.session) this.options.onLimitReached('storage')
    }, logError)
  }
}
