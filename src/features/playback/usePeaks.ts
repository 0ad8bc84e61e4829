import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { buildEditPlan, convertToFrameRange, type Timeline } from '@/features/timeline/timeline'

/** Returns `bucketCount` peaks of the whole timeline, or the previous ones while they load. */
export function usePeaks(
  analysisPath: string | null,
  timeline: Timeline,
  bucketCount: number
): Float32Array | undefined {
  const { audioProcessor } = useRuntime()
  const request = {
    analysisPath: analysisPath ?? '',
    edits: buildEditPlan(timeline),
    range: convertToFrameRange({ startMs: 0, endMs: timeline.durationMs }),
    bucketCount,
  }
  return useQuery({
    queryKey: ['peaks', request],
    queryFn: () => audioProcessor.readPeaks(request),
    enabled: analysisPath !== null && bucketCount > 0,
    placeholderData: keepPreviousData,
  }).data
}
