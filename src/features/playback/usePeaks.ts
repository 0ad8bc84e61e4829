import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { buildEditPlan, convertToFrameRange, type Timeline } from '@/features/timeline/timeline'

/** Returns `bucketCount` peaks of the whole timeline, or the previous ones while they load. */
export function usePeaks(
  analysisPath: string | null,
  timeline: Timeline,
  bucketCount: number
): Float32Array | undefined {
  const request = {
    analysisPath: analysisPath ?? '',
    edits: buildEditPlan(timeline),
    range: convertToFrameRange({ startMs: 0, endMs: timeline.durationMs }),
    bucketCount,
  }
  return useDatabaseQuery({
    queryKey: ['peaks', request],
    tables: [],
    queryFn: ({ audioProcessor }) => audioProcessor.readPeaks(request),
    enabled: analysisPath !== null && bucketCount > 0,
    keepsPreviousResult: true,
  }).data
}
