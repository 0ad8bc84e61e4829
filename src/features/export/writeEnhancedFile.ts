import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import { acquireEnhancedAudio } from '@/features/enhancement/enhancedAudio'
import { runWithLease } from '@/features/files/lease'
import { readRecording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import type { LoudnessMeasurement } from '@/services/audioProcessor'
import { scaleProgress, type TaskOptions } from '@/services/task'
import { buildAudioTags } from './audioTags'
import type { OutputProfile } from './outputProfiles'

export interface EnhancedFileRequest {
  recordingId: string
  format: 'm4a' | 'wav'
  outputProfile: OutputProfile
  outputPath: string
}

const WAV_BYTES_PER_SAMPLE = 3

function estimateSizeBytes(
  { format, outputProfile }: EnhancedFileRequest,
  durationMs: number
): number {
  const { sampleRate, channelCount, bitRate } = outputProfile
  const bytesPerSecond =
    format === 'wav' ? sampleRate * channelCount * WAV_BYTES_PER_SAMPLE : bitRate / 8
  return (durationMs / 1000) * bytesPerSecond
}

/** Writes the current render as a file, and renders first if needed. The caller checks the tier. */
export async function writeEnhancedFile(
  core: AppCore,
  request: EnhancedFileRequest,
  options: TaskOptions = {}
): Promise<LoudnessMeasurement> {
  const recording = await readRecording(core.database, request.recordingId)
  const renderFraction = recording.enhanceState === 'ready' ? 0 : 0.5
  const pendingAudio = acquireEnhancedAudio(
    core,
    recording.id,
    scaleProgress(options, 0, renderFraction)
  )

  return runWithLease(pendingAudio, async ({ pcm, enhancedLevels, timeline }) => {
    await ensureFreeSpace(core, estimateSizeBytes(request, timeline.durationMs))
    return core.audioProcessor.exportAudio(
      {
        ...request.outputProfile,
        source: pcm,
        sourceLoudnessLufs: enhancedLevels.loudnessLufs,
        outputPath: request.outputPath,
        format: request.format,
        tags: buildAudioTags(recording),
      },
      scaleProgress(options, renderFraction, 1)
    )
  })
}
