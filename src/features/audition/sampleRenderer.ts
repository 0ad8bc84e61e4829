import { buildDspChain } from '@/features/presets/buildDspChain'
import type { SoundSettings } from '@/features/presets/soundSettings'
import type { AudioProcessor, SampleRenderResult, SpeechSpectrum } from '@/services/audioProcessor'

/** Renders one sample in memory. It denoises the sample and measures its spectrum only once. */
export interface SampleRenderer {
  samples: Float32Array
  renderSample(settings: SoundSettings): Promise<SampleRenderResult>
  /** Does the slow work ahead of the first settings that need it. */
  prepareAllSettings(): Promise<unknown>
}

/** `signal` cancels all of the renderer's work. */
export function createSampleRenderer(
  audioProcessor: AudioProcessor,
  samples: Float32Array,
  signal: AbortSignal
): SampleRenderer {
  let pendingSpectrum: Promise<SpeechSpectrum> | undefined
  let pendingDenoisedSamples: Promise<Float32Array> | undefined
  const getSpectrum = (): Promise<SpeechSpectrum> =>
    (pendingSpectrum ??= audioProcessor.measureSampleSpectrum(samples))
  const getDenoisedSamples = (): Promise<Float32Array> =>
    (pendingDenoisedSamples ??= audioProcessor.denoiseSamples(samples, { signal }))

  return {
    samples,
    async renderSample(settings) {
      const chain = buildDspChain(settings, settings.tuning > 0 ? await getSpectrum() : null)
      const denoisedSamples = chain.denoiseAmount > 0 ? await getDenoisedSamples() : null
      return audioProcessor.renderSamples({ samples, denoisedSamples, chain }, { signal })
    },
    prepareAllSettings: () => Promise.allSettled([getSpectrum(), getDenoisedSamples()]),
  }
}
