import type { TimeRange } from '@/features/timeline/timeRange'
import type { AudioProcessor } from '@/services/audioProcessor'
import { convertFramesToMs, convertMsToFrames } from '@/services/pcm'

/** Returns the ranges of source time, in order, that stay under `thresholdDb` for `minDurationMs`. */
export async function findQuietTimeRanges(
  audioProcessor: AudioProcessor,
  request: { analysisPath: string; thresholdDb: number; minDurationMs: number }
): Promise<TimeRange[]> {
  const { analysisPath, thresholdDb, minDurationMs } = request
  const minFrameCount = convertMsToFrames(minDurationMs)
  const ranges = await audioProcessor.findQuietRanges({ analysisPath, thresholdDb, minFrameCount })
  return ranges.map((range) => ({
    startMs: convertFramesToMs(range.startFrame),
    endMs: convertFramesToMs(range.endFrame),
  }))
}
