import type { AppCore } from '@/features/runtime/appCore'
import { convertFramesToMs, convertMsToFrames } from '@/services/pcm'
import { logError } from '@/utils/logError'
import { findPeak } from './inputLevel'
import { openMicrophone, requireMicrophonePermission } from './openMicrophone'

export interface MemoryCaptureOptions {
  maxDurationMs: number
  /** Called for each block. `peak` is the block's largest magnitude, from 0 to 1. */
  onProgress?(progress: { elapsedMs: number; peak: number }): void
}

export interface MemoryCapture {
  /** Resolves once the microphone is off: after `stop`, at `maxDurationMs`, or when a call begins. */
  samples: Promise<Float32Array>
  stop(): void
}

/** Records without writing a file. Rejects with `MicrophoneDeniedError` when permission is denied. */
export async function startMemoryCapture(
  core: AppCore,
  { maxDurationMs, onProgress }: MemoryCaptureOptions
): Promise<MemoryCapture> {
  await requireMicrophonePermission(core)
  const buffer = new Float32Array(convertMsToFrames(maxDurationMs))
  let frameCount = 0
  let stop = (): void => undefined
  const stopRequest = new Promise<void>((resolve) => (stop = resolve))

  const session = await openMicrophone(core, {
    outputPath: null,
    onSamples(block) {
      const keptSamples = block.subarray(0, buffer.length - frameCount)
      buffer.set(keptSamples, frameCount)
      frameCount += keptSamples.length
      onProgress?.({ elapsedMs: convertFramesToMs(frameCount), peak: findPeak(keptSamples) })
      if (frameCount === buffer.length) stop()
    },
    onEvent(event) {
      if (event === 'interrupted' || event === 'failed') stop()
    },
  })
  const samples = stopRequest
    .then(() => session.stop().catch(logError))
    .then(() => buffer.slice(0, frameCount))
  return { samples, stop }
}
