import type { Unsubscribe } from './task'

export interface StreamRequest {
  /** The linear gain of each track. Its length is the stream's track count. */
  gains: number[]
  /** Changes the tempo and keeps the pitch. */
  speed: number
  /** Called once for each enqueued block, when it has played, also in the background. */
  onBlockEnded(): void
}

/** Tracks of mono 48 kHz samples that play in step and are mixed. Times are on the output's clock. */
export interface OutputStream {
  /** Takes one block for each track, all of the same length. */
  enqueueBlocks(blocks: Float32Array[]): void
  start(timeMs: number): void
  /** Ramps to `gains` within a few milliseconds, so that the change does not click. */
  setGains(gains: number[]): void
  /** Ends the stream for good. `onBlockEnded` is not called afterwards. */
  stop(timeMs: number): void
}

export interface NowPlaying {
  title: string
  durationMs: number
  positionMs: number
  speed: number
  isPlaying: boolean
}

export type OutputEvent =
  /** `pause` also reports a call, and headphones that were unplugged. */
  | { type: 'play' | 'pause' }
  | { type: 'skip'; offsetMs: number }
  | { type: 'seek'; positionMs: number }

/** The speaker or headphones. Features use it through a `Player`. */
export interface AudioOutput {
  /** Takes the audio session, and starts the clock. */
  activate(): Promise<void>
  /** Stops the clock and all streams. The lock-screen controls keep working. */
  suspend(): Promise<void>
  /** Also gives up the audio session, so that other apps can play. */
  deactivate(): Promise<void>
  getTimeMs(): number
  openStream(request: StreamRequest): OutputStream
  /** Shows the lock-screen controls; null removes them. */
  setNowPlaying(nowPlaying: NowPlaying | null): void
  subscribeToEvents(listener: (event: OutputEvent) => void): Unsubscribe
}
