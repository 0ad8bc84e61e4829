import { SAMPLE_RATE } from '@/services/pcm'
import { createSampleTap } from './createSampleTap'

/** Delivers the computer's microphone until the returned function is called. */
export async function openComputerMicrophone(
  onSamples: (samples: Float32Array) => void
): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  })
  const context = new AudioContext({ sampleRate: SAMPLE_RATE })
  context.createMediaStreamSource(stream).connect(await createSampleTap(context, onSamples))
  return () => {
    stream.getTracks().forEach((track) => track.stop())
    void context.close()
  }
}
