import { convertToFrameRange } from '@/features/timeline/timeline'
import type { TimeRange } from '@/features/timeline/timeRange'
import type { AudioProcessor } from '@/services/audioProcessor'
import type { EditPlan } from '@/services/pcm'
import type { RenderWindow, Viewport, ViewportBounds } from './viewport'

/** The peaks of equal parts of a range of edited time. A plain array, for use in worklets. */
export interface PeakTile extends TimeRange {
  peaks: number[]
}

export const EMPTY_TILE: PeakTile = { startMs: 0, endMs: 0, peaks: [] }

/** At least two buckets for each bar, so that a bar barely changes while the zoom does. */
const POINTS_PER_BUCKET = 2

export async function readPeakTile(
  audioProcessor: AudioProcessor,
  source: { analysisPath: string; edits: EditPlan },
  { startMs, endMs, msPerPoint }: RenderWindow
): Promise<PeakTile> {
  const peaks = await audioProcessor.readPeaks({
    ...source,
    range: convertToFrameRange({ startMs, endMs }),
    bucketCount: Math.round((endMs - startMs) / msPerPoint / POINTS_PER_BUCKET),
  })
  return { startMs, endMs, peaks: Array.from(peaks) }
}

function getTilePeak(tile: PeakTile, startMs: number, endMs: number): number {
  'worklet'
  const bucketsPerMs = tile.peaks.length / (tile.endMs - tile.startMs)
  const firstIndex = Math.floor((startMs - tile.startMs) * bucketsPerMs)
  const endIndex = Math.max(Math.floor((endMs - tile.startMs) * bucketsPerMs), firstIndex + 1)
  let peak = 0
  for (let index = firstIndex; index < endIndex; index++) {
    peak = Math.max(peak, tile.peaks[index] ?? 0)
  }
  return peak
}

/**
 * Returns the peak of each visible bar, from the first of `tiles` that covers it, and the x of the
 * first bar. Bars are fixed in time, so they keep their heights while the waveform scrolls.
 */
export function getVisibleBars(
  tiles: PeakTile[],
  viewport: Viewport,
  layout: ViewportBounds & { barPitch: number }
): { peaks: number[]; offsetX: number } {
  'worklet'
  const barMs = viewport.msPerPoint * layout.barPitch
  const visibleEndMs = viewport.startMs + layout.width * viewport.msPerPoint
  const firstIndex = Math.max(Math.floor(viewport.startMs / barMs), 0)
  const endIndex = Math.ceil(Math.min(visibleEndMs, layout.durationMs) / barMs)
  const peaks: number[] = []
  for (let index = firstIndex; index < endIndex; index++) {
    const startMs = index * barMs
    const tile = tiles.find((other) => startMs >= other.startMs && startMs < other.endMs)
    peaks.push(tile ? getTilePeak(tile, startMs, Math.min(startMs + barMs, tile.endMs)) : 0)
  }
  return { peaks, offsetX: (firstIndex * barMs - viewport.startMs) / viewport.msPerPoint }
}
