import { subscribeToPauseEvents } from '@dev/fakes/FakeAudioOutput'
import type { FakeEnvironment } from '@dev/fakes/fakeEnvironment'
import { createOutputStream } from '@/platform/audio/createOutputStream'
import type { AudioOutput } from '@/services/audioOutput'
import { SAMPLE_RATE } from '@/services/pcm'
import { createSampleTap } from './createSampleTap'
import { createTrackQueue } from './createTrackQueue'

export interface PreviewAudioOutput extends AudioOutput {
  /** Collects the samples that reach the output, until the returned function hands them over. */
  collectSamples(): Promise<() => Float32Array[]>
}

/** Plays through Web Audio. Its clock keeps running, so that a fade-out always completes. */
export function createPreviewAudioOutput({ controls }: FakeEnvironment): PreviewAudioOutput {
  let mixer: GainNode | null = null

  /** A browser lets a context run only if it is created after a user gesture. */
  function getMixer(): GainNode {
    if (!mixer) {
      mixer = new GainNode(new AudioContext({ sampleRate: SAMPLE_RATE }))
      mixer.connect(mixer.context.destination)
    }
    return mixer
  }

  return {
    activate: () => (getMixer().context as AudioContext).resume(),
    suspend: async () => undefined,
    deactivate: async () => undefined,
    getTimeMs: () => getMixer().context.currentTime * 1000,
    openStream: (request) =>
      createOutputStream(getMixer().context, request, (onBlockEnded) =>
        createTrackQueue(getMixer(), request.speed, onBlockEnded)
      ),
    setNowPlaying: () => undefined,
    subscribeToEvents: (listener) => subscribeToPauseEvents(controls, listener),
    async collectSamples() {
      const blocks: Float32Array[] = []
      const context = getMixer().context as AudioContext
      const tap = await createSampleTap(context, (samples) => blocks.push(samples))
      getMixer().connect(tap)
      return () => {
        getMixer().disconnect(tap)
        tap.port.close()
        return blocks
      }
    },
  }
}
