import type { TimeRange } from '@/features/timeline/timeRange'
import type { AudioOutput, OutputStream } from '@/services/audioOutput'
import { convertMsToFrames, FRAMES_PER_MS } from '@/services/pcm'
import { clamp } from '@/utils/clamp'
import { computeTrackGains } from './levelMatching'
import { listTracks, type PlayerSide, type PlayerSource } from './playerSource'

/** The end of each block reports the position, so this is also the position's resolution. */
const BLOCK_FRAME_COUNT = convertMsToFrames(100)
const READ_BLOCK_COUNT = 15
/** The queue is refilled below this length, which outlasts a busy JS thread. */
const MIN_QUEUED_BLOCK_COUNT = 25

export interface SourceStreamOptions {
  source: PlayerSource
  range: TimeRange
  side: PlayerSide
  speed: number
  onProgress(): void
  onEnded(): void
  /** Reading fell behind, and everything up to `positionMs` has played. */
  onUnderrun(positionMs: number): void
  onError(error: unknown): void
}

function padBlock(samples: Float32Array, frameCount: number): Float32Array {
  if (samples.length === frameCount) return samples
  const block = new Float32Array(frameCount)
  block.set(samples)
  return block
}

/** Feeds one range of a source to the output, at one speed, in memory that does not grow with it. */
export class SourceStream {
  private readonly stream: OutputStream
  private readonly endFrame: number
  private nextFrame: number
  private queuedBlockCount = 0
  private startTimeMs: number | null = null
  private isReading = false
  private isStopped = false

  constructor(
    output: AudioOutput,
    private readonly options: SourceStreamOptions
  ) {
    this.nextFrame = convertMsToFrames(options.range.startMs)
    this.endFrame = convertMsToFrames(options.range.endMs)
    this.stream = output.openStream({
      gains: computeTrackGains(options.source, options.side),
      speed: options.speed,
      onBlockEnded: () => this.handleBlockEnded(),
    })
  }

  /** Await it once before `start`. */
  async enqueueNextBlocks(): Promise<void> {
    const startFrame = this.nextFrame
    const endFrame = Math.min(startFrame + READ_BLOCK_COUNT * BLOCK_FRAME_COUNT, this.endFrame)
    const trackSamples = await Promise.all(
      listTracks(this.options.source).map((track) => track.readSamples({ startFrame, endFrame }))
    )
    if (this.isStopped) return
    for (let frame = startFrame; frame < endFrame; frame += BLOCK_FRAME_COUNT) {
      const offset = frame - startFrame
      const frameCount = Math.min(BLOCK_FRAME_COUNT, endFrame - frame)
      this.stream.enqueueBlocks(
        trackSamples.map((samples) =>
          padBlock(samples.subarray(offset, offset + frameCount), frameCount)
        )
      )
      this.queuedBlockCount += 1
    }
    this.nextFrame = endFrame
  }

  start(timeMs: number): void {
    this.startTimeMs = timeMs
    this.stream.start(timeMs)
    this.refillQueue()
  }

  /** Returns the position that is audible at `timeMs` on the output's clock. */
  getPositionMs(timeMs: number): number {
    const { range, speed } = this.options
    const elapsedMs = timeMs - (this.startTimeMs ?? timeMs)
    return clamp(range.startMs + elapsedMs * speed, range.startMs, range.endMs)
  }

  setSide(side: PlayerSide): void {
    this.stream.setGains(computeTrackGains(this.options.source, side))
  }

  stop(timeMs: number): void {
    if (this.isStopped) return
    this.isStopped = true
    this.stream.stop(timeMs)
  }

  private refillQueue(): void {
    const needsBlocks = this.queuedBlockCount < MIN_QUEUED_BLOCK_COUNT
    if (this.isReading || !needsBlocks || this.nextFrame >= this.endFrame) return
    this.isReading = true
    this.enqueueNextBlocks().then(
      () => {
        this.isReading = false
      },
      (error: unknown) => {
        if (!this.isStopped) this.options.onError(error)
      }
    )
  }

  private handleBlockEnded(): void {
    this.queuedBlockCount -= 1
    if (this.queuedBlockCount > 0) {
      this.refillQueue()
      this.options.onProgress()
    } else if (this.nextFrame >= this.endFrame) {
      this.options.onEnded()
    } else {
      this.options.onUnderrun(this.nextFrame / FRAMES_PER_MS)
    }
  }
}
