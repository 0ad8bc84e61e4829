import type { TrackQueue } from '@/platform/audio/createOutputStream'
import { SAMPLE_RATE } from '@/services/pcm'
import { createTimeStretcher } from './createTimeStretcher'

/** The browser has no queue source, so this schedules one buffer source after another. */
export function createTrackQueue(
  mixer: GainNode,
  speed: number,
  onBlockEnded: (() => void) | null
): TrackQueue {
  const { context } = mixer
  const gainNode = new GainNode(context)
  gainNode.connect(mixer)
  const stretchBlock = speed === 1 ? null : createTimeStretcher(speed)
  const waitingBlocks: Float32Array[] = []
  const scheduledSources = new Set<AudioBufferSourceNode>()
  let nextFrame: number | null = null

  function scheduleWaitingBlocks(): void {
    if (nextFrame === null) return
    for (const samples of waitingBlocks.splice(0)) {
      const buffer = context.createBuffer(1, Math.max(1, samples.length), SAMPLE_RATE)
      buffer.getChannelData(0).set(samples)
      const source = new AudioBufferSourceNode(context, { buffer })
      source.onended = () => {
        scheduledSources.delete(source)
        onBlockEnded?.()
      }
      source.connect(gainNode)
      source.start(nextFrame / SAMPLE_RATE)
      scheduledSources.add(source)
      nextFrame += buffer.length
    }
  }

  return {
    gain: gainNode.gain,
    enqueueBlock(samples) {
      waitingBlocks.push(stretchBlock?.(samples) ?? samples)
      scheduleWaitingBlocks()
    },
    start(time) {
      nextFrame = Math.round(time * SAMPLE_RATE)
      scheduleWaitingBlocks()
    },
    stop: (time) => scheduledSources.forEach((source) => source.stop(time)),
  }
}
