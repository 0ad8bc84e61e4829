import type { OutputStream, StreamRequest } from '@/services/audioOutput'

const RAMP_SECONDS = 0.01

/** A source of queued blocks behind a Web Audio gain node. Times are context times in seconds. */
export interface TrackQueue {
  gain: {
    value: number
    setValueAtTime(value: number, time: number): unknown
    linearRampToValueAtTime(value: number, time: number): unknown
  }
  enqueueBlock(samples: Float32Array): void
  start(time: number): void
  stop(time: number): void
  /** Called when the stream stops, also if it never started. */
  removeListener?(): void
}

/** Runs one queue for each track, and ramps every start, stop and change of gain. */
export function createOutputStream(
  context: { readonly currentTime: number },
  request: StreamRequest,
  createTrackQueue: (onBlockEnded: (() => void) | null) => TrackQueue
): OutputStream {
  const silentGains = request.gains.map(() => 0)
  let targetGains = request.gains
  let appliedGains = silentGains
  let rampEndTime: number | null = null
  let onBlockEnded: (() => void) | null = request.onBlockEnded

  // The queues run in step, so the first one reports for all.
  const queues = silentGains.map((_, index) =>
    createTrackQueue(index === 0 ? () => onBlockEnded?.() : null)
  )
  queues.forEach((queue) => (queue.gain.value = 0))

  /** Returns the time at which the ramp ends. */
  function rampGains(gains: number[], time: number): number {
    const startTime = Math.max(time, rampEndTime ?? 0)
    const endTime = startTime + RAMP_SECONDS
    queues.forEach(({ gain }, index) => {
      gain.setValueAtTime(appliedGains[index] ?? 0, startTime)
      gain.linearRampToValueAtTime(gains[index] ?? 0, endTime)
    })
    appliedGains = gains
    rampEndTime = endTime
    return endTime
  }

  return {
    enqueueBlocks: (blocks) => blocks.forEach((block, index) => queues[index]?.enqueueBlock(block)),
    start(timeMs) {
      rampGains(targetGains, timeMs / 1000)
      queues.forEach((queue) => queue.start(timeMs / 1000))
    },
    setGains(gains) {
      targetGains = gains
      if (rampEndTime !== null) rampGains(gains, context.currentTime)
    },
    stop(timeMs) {
      onBlockEnded = null
      queues.forEach((queue) => queue.removeListener?.())
      if (rampEndTime === null) return
      const silenceTime = rampGains(silentGains, timeMs / 1000)
      queues.forEach((queue) => queue.stop(silenceTime))
    },
  }
}
