import { z } from 'zod'
import { combineLeases, type Lease } from '@/features/files/lease'
import { reportMissingOriginal, resolveDataPath } from '@/features/files/originalFiles'
import { MAX_DURATION_MS } from '@/features/recordings/limits'
import { readRecording, type Recording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import type { AudioAnalysis } from '@/services/audioProcessor'
import { FRAMES_PER_MS, type PcmSource } from '@/services/pcm'
import { hasErrorCode } from '@/services/serviceError'
import { scaleProgress, type TaskOptions } from '@/services/task'

/** A recording's original as PCM, without edits, and its analysis. */
export interface SourceAudio {
  recordingId: string
  pcm: PcmSource
  analysis: AudioAnalysis
}

export const pcmMetadataSchema = z.object({
  dataOffsetBytes: z.number(),
  frameCount: z.number(),
  sampleFormat: z.enum(['int16', 'int24', 'float32']),
})

export const levelsSchema = z.object({ loudnessLufs: z.number().nullable(), peakDb: z.number() })

const MAX_BYTES_PER_FRAME = 4

export function estimatePcmSizeBytes(durationMs: number): number {
  return durationMs * FRAMES_PER_MS * MAX_BYTES_PER_FRAME
}

/** Leases the original's absolute path. Call it in the tick that read `recording`. */
export function leaseOriginal(core: AppCore, recording: Recording): Lease<string> {
  return core.fileCollector.leaseFile(resolveDataPath(core.fileSystem, recording.originalPath))
}

/** Returns the `decoded` cache entry, which `buildPcm` writes when it is missing. */
async function acquireDecodedPcm(
  core: AppCore,
  recording: Pick<Recording, 'id' | 'durationMs'>,
  buildPcm: (outputPath: string, options: TaskOptions) => Promise<PcmSource>,
  options?: TaskOptions
): Promise<Lease<PcmSource>> {
  const { value, release } = await core.audioCache.acquireEntry(
    {
      recordingId: recording.id,
      kind: 'decoded',
      inputs: '',
      metadataSchema: pcmMetadataSchema,
      estimatedSizeBytes: estimatePcmSizeBytes(recording.durationMs),
      build: buildPcm,
    },
    options
  )
  return { value: { ...value.metadata, path: value.path }, release }
}

/**
 * Saves decoding an original whose PCM already exists: `writePcm` puts it into the cache. A failure
 * is ignored, because the original is then decoded when it is needed.
 */
export async function cacheDecodedPcm(
  core: AppCore,
  recording: Pick<Recording, 'id' | 'durationMs'>,
  pcm: PcmSource,
  writePcm: (outputPath: string) => Promise<void>
): Promise<void> {
  const lease = await acquireDecodedPcm(core, recording, (outputPath) =>
    writePcm(outputPath).then(() => pcm)
  ).catch(() => null)
  lease?.release()
}

/** Returns the original as PCM: in place when it is a mono 48 kHz WAV, otherwise decoded. */
export function acquireSourcePcm(
  core: AppCore,
  recordingId: string,
  options?: TaskOptions
): Promise<Lease<PcmSource>> {
  return combineLeases(async (hold) => {
    const recording = await readRecording(core.database, recordingId)
    const inputPath = hold(leaseOriginal(core, recording))
    const inPlacePcm =
      recording.codec === 'pcm' && (await core.audioProcessor.probeFile(inputPath)).pcm
    if (inPlacePcm) return inPlacePcm

    const decodeOriginal = (outputPath: string, buildOptions: TaskOptions): Promise<PcmSource> =>
      core.audioProcessor.decodeFile(
        { inputPath, outputPath, maxDurationMs: MAX_DURATION_MS },
        buildOptions
      )
    return hold(await acquireDecodedPcm(core, recording, decodeOriginal, options))
  }).catch(async (error: unknown) => {
    if (hasErrorCode(error, 'file-not-found'))
      await reportMissingOriginal(core.database, recordingId)
    throw error
  })
}

/** Decodes and analyses the original, unless the cache holds the results. */
export function acquireSourceAudio(
  core: AppCore,
  recordingId: string,
  options: TaskOptions = {}
): Promise<Lease<SourceAudio>> {
  return combineLeases(async (hold) => {
    const pcm = hold(await acquireSourcePcm(core, recordingId, scaleProgress(options, 0, 0.7)))
    const entry = hold(
      await core.audioCache.acquireEntry(
        {
          recordingId,
          kind: 'analysis',
          inputs: '',
          metadataSchema: levelsSchema,
          // The analysis holds a few numbers for each 10 ms.
          estimatedSizeBytes: Math.ceil(pcm.frameCount / 20),
          build: (outputPath, buildOptions) =>
            core.audioProcessor.analyzeSource({ source: pcm, outputPath }, buildOptions),
        },
        scaleProgress(options, 0.7, 1)
      )
    )
    return { recordingId, pcm, analysis: { ...entry.metadata, path: entry.path } }
  })
}
