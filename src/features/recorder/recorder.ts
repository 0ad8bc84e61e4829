import { createStore, type StoreApi } from 'zustand/vanilla'
import { UserFacingError } from '@/features/errors/userFacingError'
import { MAX_DURATION_MS } from '@/features/recordings/limits'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { CaptureEvent } from '@/services/audioCapture'
import type { Unsubscribe } from '@/services/task'
import { createTaskQueue } from '@/utils/createTaskQueue'
import { logError } from '@/utils/logError'
import { createCapture, discardCapture } from './captures'
import { requireMicrophonePermission } from './openMicrophone'
import {
  INITIAL_METER_STATE,
  INITIAL_RECORDER_STATE,
  isMicrophoneOpen,
  type AutomaticStopReason,
  type MeterState,
  type RecorderState,
  type RecorderStatus,
} from './recorderState'
import { recoverCaptures, saveCapture } from './saveCapture'
import { confirmFreeSpace } from './storageLimits'
import { Take } from './Take'

/**
 * The recording state machine. Actions run one at a time, and one that does not fit the status does
 * nothing. None rejects; a failure goes to `state.error`.
 */
export class Recorder {
  readonly state: StoreApi<RecorderState> = createStore(() => INITIAL_RECORDER_STATE)
  readonly meter: StoreApi<MeterState> = createStore(() => INITIAL_METER_STATE)
  private readonly enqueueTask = createTaskQueue()
  private take: Take | null = null
  private unsubscribeFromInputs: Unsubscribe | null = null

  constructor(
    private readonly core: AppCore,
    private readonly maxDurationMs: number
  ) {}

  /** Called once at launch, and awaited before the first screen. */
  async start(): Promise<void> {
    const recordings = await recoverCaptures(this.core)
    if (recordings.length > 0) this.state.setState({ notice: { type: 'recovered', recordings } })
    this.unsubscribeFromInputs = this.core.audioCapture.subscribeToInputChanges(
      () => void this.refreshInputs()
    )
  }

  /** Closes the microphone at shutdown. The next launch recovers the take. */
  stop(): Promise<void> {
    this.unsubscribeFromInputs?.()
    return this.runAction(async () => {
      await this.take?.close()
      this.finishTake()
    })
  }

  async startRecording(): Promise<void> {
    if (this.status !== 'idle' && this.status !== 'unsaved') return
    this.finishTake({ status: 'starting', savedRecordingId: null })
    await this.runAction(async () => {
      try {
        await requireMicrophonePermission(this.core)
        if (await confirmFreeSpace(this.core)) await this.openTake()
      } finally {
        if (!this.take) this.finishTake()
      }
    })
  }

  pauseRecording(): Promise<void> {
    return this.runAction(() => this.pauseTake())
  }

  resumeRecording(): Promise<void> {
    return this.runAction(async () => {
      if (this.status !== 'paused') return
      await this.take?.resume().catch((error: unknown) => {
        throw new UserFacingError(String(error), i18n.t('recorder:microphoneUnavailable'))
      })
      this.state.setState({ status: 'recording', isInterrupted: false, error: null })
    })
  }

  async addMarker(): Promise<void> {
    if (!isMicrophoneOpen(this.status)) return
    this.core.haptics.playHaptic('light')
    await this.take?.addMarker('')
  }

  /** Returns the id of the recording that the latest take became, if any. */
  async stopRecording(reason?: AutomaticStopReason): Promise<string | null> {
    await this.runAction(() => this.saveTake(reason))
    return this.state.getState().savedRecordingId
  }

  /** Asks before deleting any audio, and returns false when the user keeps recording. */
  async discardRecording(): Promise<boolean> {
    const hasAudio = isMicrophoneOpen(this.status) && this.meter.getState().elapsedMs > 0
    if (hasAudio && !(await this.confirmDiscard())) return false
    await this.runAction(async () => {
      // The take may have stopped and been saved while the alert was open.
      const take = isMicrophoneOpen(this.status) ? this.take : null
      await take?.close()
      this.finishTake()
      if (take) await discardCapture(this.core, take.capture)
    })
    return true
  }

  selectInput(inputId: string): Promise<void> {
    return this.runAction(async () => {
      await this.core.audioCapture.selectInput(inputId).catch((error: unknown) => {
        throw new UserFacingError(String(error), i18n.t('recorder:input.unavailable'))
      })
      await this.readInputs()
    })
  }

  refreshInputs(): Promise<void> {
    return this.enqueueTask(() => this.readInputs()).catch(logError)
  }

  dismissNotice(): void {
    this.state.setState({ notice: null })
  }

  dismissError(): void {
    this.state.setState({ error: null })
  }

  /** Resolves when every action that has been requested has run. */
  waitUntilIdle(): Promise<void> {
    return this.enqueueTask(async () => undefined)
  }

  private get status(): RecorderStatus {
    return this.state.getState().status
  }

  private runAction(action: () => Promise<void>): Promise<void> {
    return this.enqueueTask(action).catch((error: unknown) => this.state.setState({ error }))
  }

  private async openTake(): Promise<void> {
    const take = new Take(this.core, await createCapture(this.core), this.meter, {
      maxDurationMs: this.maxDurationMs,
      onEvent: (event) => this.handleEvent(event),
      onLimitReached: (reason) => void this.stopRecording(reason),
    })
    this.core.haptics.playHaptic('medium')
    await take.open()
    this.take = take
    await this.readInputs().catch(logError)
    await take.setInputDevice(this.state.getState().currentInput?.name ?? '')
    this.state.setState({ status: 'recording' })
  }

  private async pauseTake(): Promise<void> {
    if (this.status !== 'recording') return
    await this.take?.pause()
    this.state.setState({ status: 'paused' })
  }

  private async saveTake(reason: AutomaticStopReason | undefined): Promise<void> {
    const { take } = this
    if (!take) return
    this.state.setState({ status: 'saving', error: null })
    // iOS suspends the app soon after its microphone closes in the background.
    const savedCapture = await this.core.backgroundWork
      .runInBackground('processing', async () => {
        await take.close()
        this.core.haptics.playHaptic('medium')
        return saveCapture(this.core, take.capture)
      })
      .catch((error: unknown) => {
        this.state.setState({ status: 'unsaved' })
        throw error
      })

    this.finishTake({ savedRecordingId: savedCapture?.recordingId ?? null })
    if (!savedCapture) {
      throw new UserFacingError('The capture has no frames', i18n.t('recorder:nothingRecorded'))
    }
    if (reason) this.state.setState({ notice: { type: 'stopped', reason } })
  }

  private finishTake(changes: Partial<RecorderState> = {}): void {
    this.take = null
    this.meter.setState(INITIAL_METER_STATE)
    this.state.setState({ status: 'idle', isInterrupted: false, error: null, ...changes })
  }

  private confirmDiscard(): Promise<boolean> {
    return this.core.alerts.requestConfirmation({
      title: i18n.t('recorder:discard.title'),
      message: i18n.t('recorder:discard.message'),
      confirmLabel: i18n.t('common:discard'),
      cancelLabel: i18n.t('recorder:discard.keep'),
      isDestructive: true,
    })
  }

  private async readInputs(): Promise<void> {
    const { availableInputs, currentInputId } = await this.core.audioCapture.listInputs()
    const previousInput = this.state.getState().currentInput
    const currentInput = availableInputs.find((input) => input.id === currentInputId) ?? null
    const isTakeOpen = isMicrophoneOpen(this.status)
    // iOS reports no input during a call, which is not a change of input.
    if (isTakeOpen && !currentInput) return
    this.state.setState({ availableInputs, currentInput })
    if (isTakeOpen && previousInput && previousInput.id !== currentInputId) {
      await this.take?.addMarker(i18n.t('recorder:markerLabels.inputChanged'))
    }
  }

  private async interruptTake(): Promise<void> {
    const wasRecording = this.status === 'recording'
    await this.pauseTake()
    if (this.status === 'paused') this.state.setState({ isInterrupted: true })
    if (wasRecording) await this.take?.addMarker(i18n.t('recorder:markerLabels.interruption'))
  }

  private handleEvent(event: CaptureEvent): void {
    const actions: Record<CaptureEvent, () => Promise<unknown>> = {
      interrupted: () => this.runAction(() => this.interruptTake()),
      // The take stays paused, so that nothing is recorded without the user's knowledge.
      'interruption-ended': () =>
        this.runAction(async () => this.state.setState({ isInterrupted: false, error: null })),
      'pause-requested': () => this.pauseRecording(),
      'resume-requested': () => this.resumeRecording(),
      'stop-requested': () => this.stopRecording(),
      failed: () => this.stopRecording('failure'),
    }
    void actions[event]()
  }
}

export function createRecorder(core: AppCore, maxDurationMs = MAX_DURATION_MS): Recorder {
  return new Recorder(core, maxDurationMs)
}
