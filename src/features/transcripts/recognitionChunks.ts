import { findQuietTimeRanges } from '@/features/enhancement/quietRanges'
import type { SourceAudio } from '@/features/enhancement/sourceAudio'
import { getMidpointMs, type TimeRange } from '@/features/timeline/timeRange'
import type { AudioProcessor } from '@/services/audioProcessor'
import { convertFramesToMs } from '@/services/pcm'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'

/** A part of a recording that is recognised on its own. */
export interface RecognitionChunk extends TimeRange {
  /** The chunk without its leading and trailing pause. Words without timing are spread over it. */
  speechRange: TimeRange
}

interface ChunkingInput {
  durationMs: number
  preferredDurationMs: number
  /** Sorted. A chunk ends in the middle of one of these where it can. */
  pauses: TimeRange[]
  /** Sorted. Shorter and louder than pauses: the second choice, for a noisy room. */
  wordGaps: TimeRange[]
}

const PAUSE = { belowLoudnessDb: 18, minDurationMs: 400 }
const WORD_GAP = { belowLoudnessDb: 8, minDurationMs: 100 }
/** How far past its preferred duration a chunk may run to reach a pause. */
const MAX_EXTENSION_MS = 25_000

function findFirstMidpointAfter(ranges: TimeRange[], timeMs: number): number {
  const range = ranges[findLastIndexAtOrBefore(ranges, timeMs, getMidpointMs) + 1]
  return range ? Math.round(getMidpointMs(range)) : Infinity
}

function findChunkEndMs(input: ChunkingInput, startMs: number): number {
  const preferredEndMs = startMs + input.preferredDurationMs
  const latestEndMs = preferredEndMs + MAX_EXTENSION_MS
  const pauseMs = findFirstMidpointAfter(input.pauses, preferredEndMs)
  const wordGapMs = findFirstMidpointAfter(input.wordGaps, preferredEndMs)
  return [pauseMs, input.durationMs, wordGapMs].find((endMs) => endMs <= latestEndMs) ?? latestEndMs
}

function trimPauses(range: TimeRange, pauses: TimeRange[]): TimeRange {
  const findLastPause = (timeMs: number): TimeRange | undefined =>
    pauses[findLastIndexAtOrBefore(pauses, timeMs, (pause) => pause.startMs)]
  const startMs = Math.max(range.startMs, findLastPause(range.startMs)?.endMs ?? 0)
  const lastPause = findLastPause(range.endMs)
  const endMs = lastPause && lastPause.endMs >= range.endMs ? lastPause.startMs : range.endMs
  return startMs < endMs ? { startMs, endMs } : range
}

/** The chunks cover the whole recording, because a pause can hold a much quieter speaker. */
export function planChunks(input: ChunkingInput): RecognitionChunk[] {
  const pauses = input.pauses.filter((pause) => pause.endMs < input.durationMs)
  const chunks: RecognitionChunk[] = []
  let startMs = 0
  while (startMs < input.durationMs) {
    const range = { startMs, endMs: findChunkEndMs({ ...input, pauses }, startMs) }
    chunks.push({ ...range, speechRange: trimPauses(range, input.pauses) })
    startMs = range.endMs
  }
  return chunks
}

/** Returns no chunks for a silent recording. */
export async function findChunks(
  audioProcessor: AudioProcessor,
  { pcm, analysis }: SourceAudio,
  preferredDurationMs: number
): Promise<RecognitionChunk[]> {
  const { loudnessLufs } = analysis
  if (loudnessLufs === null) return []

  const findRanges = ({ belowLoudnessDb, minDurationMs }: typeof PAUSE): Promise<TimeRange[]> =>
    findQuietTimeRanges(audioProcessor, {
      analysisPath: analysis.path,
      thresholdDb: loudnessLufs - belowLoudnessDb,
      minDurationMs,
    })
  return planChunks({
    durationMs: convertFramesToMs(pcm.frameCount),
    preferredDurationMs,
    pauses: await findRanges(PAUSE),
    wordGaps: await findRanges(WORD_GAP),
  })
}
