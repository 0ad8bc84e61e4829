import type {
  AudioOutput,
  NowPlaying,
  OutputEvent,
  OutputStream,
  StreamRequest,
} from '@/services/audioOutput'
import { convertMsToFrames, FRAMES_PER_MS } from '@/services/pcm'
import type { Unsubscribe } from '@/services/task'
import type { FakeControls } from './fakeControls'
import type { FakeEnvironment } from './fakeEnvironment'

const STEP_MS = 10

class FakeStream implements OutputStream {
  private readonly queue: Float32Array[][] = []
  private gains: number[]
  private readOffset = 0
  private startFrame = Infinity
  private stopFrame = Infinity

  constructor(private readonly request: StreamRequest) {
    this.gains = request.gains
  }

  enqueueBlocks(blocks: Float32Array[]): void {
    this.queue.push(blocks)
  }

  start(timeMs: number): void {
    this.startFrame = convertMsToFrames(timeMs)
  }

  setGains(gains: number[]): void {
    this.gains = gains
  }

  stop(timeMs: number): void {
    this.stopFrame = convertMsToFrames(timeMs)
  }

  /** Other speeds skip or repeat samples, so they keep the tempo but not the pitch. */
  renderSample(clockFrame: number): number {
    const blocks = this.queue[0]
    if (!blocks || clockFrame < this.startFrame || clockFrame >= this.stopFrame) return 0
    const sample = blocks.reduce(
      (sum, block, index) =>
        sum + (block[Math.floor(this.readOffset)] ?? 0) * (this.gains[index] ?? 0),
      0
    )
    const frameCount = blocks[0]?.length ?? 0
    this.readOffset += this.request.speed
    if (this.readOffset >= frameCount) {
      this.readOffset -= frameCount
      this.queue.shift()
      if (this.stopFrame === Infinity) this.request.onBlockEnded()
    }
    return sample
  }
}

/** Reports a call, and an unplugged device, as the phone does. */
export function subscribeToPauseEvents(
  controls: FakeControls,
  listener: (event: OutputEvent) => void
): Unsubscribe {
  return controls.subscribe((values, previousValues) => {
    const hasCallBegun = values.phoneCall === 'active' && previousValues.phoneCall === 'none'
    const isUnplugged =
      values.externalInput === 'disconnected' && previousValues.externalInput === 'connected'
    if (hasCallBegun || isUnplugged) listener({ type: 'pause' })
  })
}

/** An output whose clock moves only in `advanceTime`. */
export class FakeAudioOutput implements AudioOutput {
  isActive = false
  nowPlaying: NowPlaying | null = null
  private clockFrame = 0
  private readonly streams: FakeStream[] = []
  private readonly listeners = new Set<(event: OutputEvent) => void>()

  constructor(readonly environment: FakeEnvironment) {
    subscribeToPauseEvents(environment.controls, (event) => this.emitEvent(event))
  }

  async activate(): Promise<void> {
    this.isActive = true
  }

  async suspend(): Promise<void> {
    this.streams.length = 0
  }

  async deactivate(): Promise<void> {
    this.isActive = false
  }

  getTimeMs(): number {
    return this.clockFrame / FRAMES_PER_MS
  }

  openStream(request: StreamRequest): OutputStream {
    const stream = new FakeStream(request)
    this.streams.push(stream)
    return stream
  }

  setNowPlaying(nowPlaying: NowPlaying | null): void {
    this.nowPlaying = nowPlaying
  }

  subscribeToEvents(listener: (event: OutputEvent) => void): Unsubscribe {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Acts as the lock-screen controls. */
  emitEvent(event: OutputEvent): void {
    this.listeners.forEach((listener) => listener(event))
  }

  /**
   * Plays `durationMs`, and returns the samples that reached the output. Reads that take real time,
   * such as those of a file, leave silence before the stream starts.
   */
  async advanceTime(durationMs: number): Promise<Float32Array> {
    const samples = new Float32Array(convertMsToFrames(durationMs))
    for (let frame = 0; frame < samples.length; frame++, this.clockFrame++) {
      if (frame % convertMsToFrames(STEP_MS) === 0) {
        await new Promise<void>((resolve) => setTimeout(resolve))
      }
      samples[frame] = this.streams.reduce(
        (sum, stream) => sum + stream.renderSample(this.clockFrame),
        0
      )
    }
    return samples
  }
}
