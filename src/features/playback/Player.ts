import { createStore, type StoreApi } from 'zustand/vanilla'
import type { TimeRange } from '@/features/timeline/timeRange'
import type { AudioOutput, OutputEvent } from '@/services/audioOutput'
import type { Unsubscribe } from '@/services/task'
import { clamp } from '@/utils/clamp'
import { logError } from '@/utils/logError'
import { claimAudioFocus, hasAudioFocus, releaseAudioFocus, type FocusOwner } from './audioFocus'
import type { PlayerSide, PlayerSource } from './playerSource'
import { SourceStream } from './SourceStream'

export const SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2]
/** The lock screen's skip interval on both phones. */
export const SKIP_MS = 15_000

/** Lets both tracks start on the same frame. */
const START_DELAY_MS = 20
/** The time to read the first blocks of a stream that takes over from a playing one. */
const HANDOVER_DELAY_MS = { file: 100, memory: 35 }

export interface PlayerState {
  hasSource: boolean
  hasEnhanced: boolean
  isPlaying: boolean
  durationMs: number
  /** Changes about ten times a second while playing. Use `usePlayhead` for smooth motion. */
  positionMs: number
  /** The side that the user chose. The original is audible while `hasEnhanced` is false. */
  side: PlayerSide
  speed: number
  /** Why playback stopped, for `describeError`. Playing again or a new source clears it. */
  error: unknown
}

/** Streams a source to the output. No method throws or rejects; failures go to `state.error`. */
export class Player {
  readonly state: StoreApi<PlayerState> = createStore<PlayerState>(() => ({
    hasSource: false,
    hasEnhanced: false,
    isPlaying: false,
    durationMs: 0,
    positionMs: 0,
    side: 'enhanced',
    speed: 1,
    error: null,
  }))

  private source: PlayerSource | null = null
  private rangeEndMs = Infinity
  private audibleStream: SourceStream | null = null
  /** Increases with each request, so that a superseded one does not start its stream. */
  private requestNumber = 0
  private unsubscribeFromEvents: Unsubscribe | null = null
  private readonly focusOwner: FocusOwner = { kind: 'player', onFocusLost: () => this.release() }

  constructor(private readonly output: AudioOutput) {}

  /** Keeps the position, and keeps playing without a gap. Null pauses. */
  setSource(source: PlayerSource | null): void {
    if (!source) this.pause()
    const durationMs = source?.durationMs ?? this.state.getState().durationMs
    this.source = source
    this.state.setState({
      error: null,
      hasSource: source !== null,
      hasEnhanced: Boolean(source?.enhanced),
      durationMs,
      positionMs: Math.min(this.getPositionMs(), source ? durationMs : Infinity),
    })
    this.applyChange()
  }

  /** Plays from the position, or from the start when the position is at the end. */
  play(): void {
    const { isPlaying, positionMs, durationMs } = this.state.getState()
    if (isPlaying) return
    this.playRange({ startMs: positionMs < durationMs ? positionMs : 0, endMs: Infinity })
  }

  /** Pauses at the end of `range`. */
  playRange({ startMs, endMs }: TimeRange): void {
    if (!this.source) return
    try {
      claimAudioFocus(this.output, this.focusOwner)
    } catch (error) {
      return this.state.setState({ error })
    }
    this.unsubscribeFromEvents ??= this.output.subscribeToEvents((event) => this.handleEvent(event))
    this.stopStream()
    this.rangeEndMs = endMs
    const positionMs = clamp(startMs, 0, this.source.durationMs)
    this.state.setState({ isPlaying: true, positionMs, error: null })
    this.applyChange()
  }

  pause(): void {
    if (this.state.getState().isPlaying) this.pauseAt(this.getPositionMs())
  }

  togglePlayback(): void {
    if (this.state.getState().isPlaying) this.pause()
    else this.play()
  }

  /** A position set before the first source is kept for it. */
  seek(positionMs: number): void {
    this.stopStream()
    this.rangeEndMs = Infinity
    this.state.setState({ positionMs: clamp(positionMs, 0, this.source?.durationMs ?? Infinity) })
    this.applyChange()
  }

  skip(offsetMs: number): void {
    this.seek(this.getPositionMs() + offsetMs)
  }

  setSide(side: PlayerSide): void {
    this.state.setState({ side })
    this.audibleStream?.setSide(side)
  }

  setSpeed(speed: number): void {
    this.state.setState({ speed, positionMs: this.getPositionMs() })
    this.applyChange()
  }

  /** The exact position; `state.positionMs` can be one block behind. */
  getPositionMs(): number {
    const streamPositionMs = this.audibleStream?.getPositionMs(this.output.getTimeMs())
    return streamPositionMs ?? this.state.getState().positionMs
  }

  /** Pauses, and gives up the audio focus and the lock screen. The player can play again. */
  release(): void {
    this.pause()
    this.unsubscribeFromEvents?.()
    this.unsubscribeFromEvents = null
    if (!hasAudioFocus(this.output, this.focusOwner)) return
    releaseAudioFocus(this.output, this.focusOwner)
    this.output.setNowPlaying(null)
    this.output.deactivate().catch(logError)
  }

  private handleEvent(event: OutputEvent): void {
    if (event.type === 'skip') this.skip(event.offsetMs)
    else if (event.type === 'seek') this.seek(event.positionMs)
    else if (event.type === 'play') this.play()
    else this.pause()
  }

  private handleEnd(endMs: number): void {
    if (this.source?.isLooping && endMs >= 1) this.playRange({ startMs: 0, endMs: Infinity })
    else this.pauseAt(endMs)
  }

  private stopStream(): void {
    this.requestNumber += 1
    this.audibleStream?.stop(this.output.getTimeMs())
    this.audibleStream = null
  }

  private pauseAt(positionMs: number, error: unknown = null): void {
    this.stopStream()
    this.state.setState({ isPlaying: false, positionMs, error })
    this.applyChange()
    this.output.suspend().catch(logError)
  }

  /** Brings the lock screen and the stream in line with the state. */
  private applyChange(): void {
    const { isPlaying, positionMs, durationMs, speed } = this.state.getState()
    if (hasAudioFocus(this.output, this.focusOwner)) {
      const title = this.source?.title
      this.output.setNowPlaying(title ? { title, isPlaying, positionMs, durationMs, speed } : null)
    }
    if (!isPlaying || !this.source) return
    const requestNumber = ++this.requestNumber
    const isCurrent = (): boolean => requestNumber === this.requestNumber
    this.startStream(this.source, isCurrent).catch((error: unknown) => {
      if (isCurrent()) this.pauseAt(this.getPositionMs(), error)
    })
  }

  /** An audible stream plays on until the new one takes over, at the same position. */
  private async startStream(source: PlayerSource, isCurrent: () => boolean): Promise<void> {
    await this.output.activate()
    if (!isCurrent()) return
    const { positionMs, side, speed } = this.state.getState()
    const delayMs = HANDOVER_DELAY_MS[source.isInMemory ? 'memory' : 'file']
    const handoverTimeMs = this.output.getTimeMs() + (this.audibleStream ? delayMs : 0)
    const startMs = this.audibleStream?.getPositionMs(handoverTimeMs) ?? positionMs
    const endMs = Math.min(this.rangeEndMs, source.durationMs)
    if (endMs - startMs < 1) return this.handleEnd(endMs)

    const stream = new SourceStream(this.output, {
      source,
      range: { startMs, endMs },
      side,
      speed,
      onProgress: () => this.state.setState({ positionMs: this.getPositionMs() }),
      onEnded: () => this.handleEnd(endMs),
      onUnderrun: (playedMs) => this.playRange({ startMs: playedMs, endMs: this.rangeEndMs }),
      onError: (error) => {
        if (isCurrent()) this.pauseAt(this.getPositionMs(), error)
      },
    })
    try {
      await stream.enqueueNextBlocks()
      if (!isCurrent()) return
      const startTimeMs = Math.max(handoverTimeMs, this.output.getTimeMs() + START_DELAY_MS)
      this.audibleStream?.stop(startTimeMs)
      this.audibleStream = stream
      stream.setSide(this.state.getState().side)
      stream.start(startTimeMs)
    } finally {
      if (this.audibleStream !== stream) stream.stop(this.output.getTimeMs())
    }
  }
}
