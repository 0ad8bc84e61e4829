import { CAPTURE_BLOCK_MS } from '@/services/audioCapture'
import { convertMsToFrames } from '@/services/pcm'

const PROCESSOR_SOURCE = `
  registerProcessor('sample-tap', class extends AudioWorkletProcessor {
    block = new Float32Array(${convertMsToFrames(CAPTURE_BLOCK_MS)})
    frameCount = 0

    process([[samples = new Float32Array(128)]]) {
      for (const sample of samples) {
        this.block[this.frameCount++] = sample
        if (this.frameCount < this.block.length) continue
        this.port.postMessage(this.block)
        this.frameCount = 0
      }
      return true
    }
  })`
const PROCESSOR_URL = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }))

/** Returns a node that passes its input, mixed to mono, to `onSamples` in capture blocks. */
export async function createSampleTap(
  context: AudioContext,
  onSamples: (samples: Float32Array) => void
): Promise<AudioWorkletNode> {
  // A context evaluates a module once for each URL.
  await context.audioWorklet.addModule(PROCESSOR_URL)
  const node = new AudioWorkletNode(context, 'sample-tap', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  })
  node.port.onmessage = (event: MessageEvent<Float32Array>) => onSamples(event.data)
  return node
}
