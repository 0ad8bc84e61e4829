import { z } from 'zod'
import { runWithLease, type Lease } from '@/features/files/lease'
import type { AppCore } from '@/features/runtime/appCore'
import type { SpeechSpectrum } from '@/services/audioProcessor'
import { convertFramesToMs, type PcmSource } from '@/services/pcm'
import type { TaskOptions } from '@/services/task'
import { estimatePcmSizeBytes, pcmMetadataSchema, type SourceAudio } from './sourceAudio'

const spectrumSchema = z.object({
  speechLevelsDb: z.array(z.number()),
  noiseLevelsDb: z.array(z.number()),
  speechDurationMs: z.number(),
})

/** Measures the speech spectrum of the whole original, unless the cache holds it. */
export function readSpeechSpectrum(
  core: AppCore,
  source: SourceAudio,
  options?: TaskOptions
): Promise<SpeechSpectrum> {
  const pendingEntry = core.audioCache.acquireEntry(
    {
      recordingId: source.recordingId,
      kind: 'spectrum',
      inputs: '',
      metadataSchema: spectrumSchema,
      estimatedSizeBytes: 0,
      async build(outputPath, buildOptions) {
        // The spectrum is the entry's metadata; the entry's file stays empty.
        await core.fileSystem.writeText(outputPath, '')
        const request = { source: source.pcm, analysisPath: source.analysis.path }
        return core.audioProcessor.measureSpectrum(request, buildOptions)
      },
    },
    options
  )
  return runWithLease(pendingEntry, async (entry) => entry.metadata)
}

/** The fully denoised original. It does not depend on edits or sliders, so neither rebuilds it. */
export async function acquireDenoisedPcm(
  core: AppCore,
  source: SourceAudio,
  options?: TaskOptions
): Promise<Lease<PcmSource>> {
  const { value, release } = await core.audioCache.acquireEntry(
    {
      recordingId: source.recordingId,
      kind: 'denoised',
      inputs: '',
      metadataSchema: pcmMetadataSchema,
      estimatedSizeBytes: estimatePcmSizeBytes(convertFramesToMs(source.pcm.frameCount)),
      build: (outputPath, buildOptions) =>
        core.audioProcessor.denoiseSource(
          { source: source.pcm, analysisPath: source.analysis.path, outputPath },
          buildOptions
        ),
    },
    options
  )
  return { value: { ...value.metadata, path: value.path }, release }
}
