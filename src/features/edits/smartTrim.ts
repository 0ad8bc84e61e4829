import { findQuietTimeRanges } from '@/features/enhancement/quietRanges'
import { acquireSourceAudio } from '@/features/enhancement/sourceAudio'
import { UserFacingError } from '@/features/errors/userFacingError'
import { runWithLease } from '@/features/files/lease'
import { readRecording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import { buildTimeline, mapRangeToEditedTime, type Timeline } from '@/features/timeline/timeline'
import {
  getRangeDurationMs,
  mergeRanges,
  subtractRanges,
  type TimeRange,
} from '@/features/timeline/timeRange'
import type { TranscriptSegment } from '@/features/transcripts/transcript'
import { i18n } from '@/i18n'
import type { AudioAnalysis, AudioProcessor } from '@/services/audioProcessor'
import type { TaskOptions } from '@/services/task'
import { addEditStep, type NewEdit } from './editHistory'
import { buildEdit } from './editTools'
import { saveEdits } from './saveEdits'

const SILENCE_THRESHOLD_DB = -50
const MIN_THRESHOLD_DEPTH_DB = 15
const MAX_EDGE_SILENCE_MS = 300
const MAX_PAUSE_MS = 1200
const SHORTENED_PAUSE_MS = 600

/** Short silences count too, because a cut can join them into a long one. */
const MIN_SILENCE_MS = 100
/** A threshold this far under the loudness lies below soft consonants and the decay of a word. */
const SAFE_THRESHOLD_DEPTH_DB = 24
/** The silence that stays before the first word and after the last. At most `MAX_EDGE_SILENCE_MS`. */
const NARROW_MARGIN_MS = 100
const WIDE_MARGIN_MS = 280
/** A room is too loud when no more than this fraction of its pauses lies under the threshold. */
const MIN_SILENT_FRACTION = 0.25

export interface SmartTrimResult {
  /** Empty when there is nothing to remove. */
  edits: NewEdit[]
  isRoomTooLoud: boolean
}

/** `silentRanges` is in source time and sorted. The rules apply to the audio that `timeline` keeps. */
function buildSilenceEdits(
  timeline: Timeline,
  silentRanges: TimeRange[],
  marginMs: number
): NewEdit[] {
  const silences = mergeRanges(silentRanges.map((range) => mapRangeToEditedTime(timeline, range)))
  return silences.flatMap(({ startMs, endMs }) => {
    const isLeading = startMs === 0
    const isTrailing = endMs === timeline.durationMs
    if (isLeading && isTrailing) return []
    if (endMs - startMs <= (isLeading || isTrailing ? MAX_EDGE_SILENCE_MS : MAX_PAUSE_MS)) return []
    if (isLeading) return buildEdit('trimStart', timeline, { startMs, endMs: endMs - marginMs })
    if (isTrailing) return buildEdit('trimEnd', timeline, { startMs: startMs + marginMs, endMs })
    return buildEdit('pauseShorten', timeline, {
      startMs: startMs + SHORTENED_PAUSE_MS / 2,
      endMs: endMs - SHORTENED_PAUSE_MS / 2,
    })
  })
}

/** The nearer the threshold is to the loudness, the more of a word's soft edge lies under it. */
function getMarginMs(thresholdDepthDb: number): number {
  const shortfallDb = Math.max(SAFE_THRESHOLD_DEPTH_DB - thresholdDepthDb, 0)
  const fraction = shortfallDb / (SAFE_THRESHOLD_DEPTH_DB - MIN_THRESHOLD_DEPTH_DB)
  return Math.round(NARROW_MARGIN_MS + fraction * (WIDE_MARGIN_MS - NARROW_MARGIN_MS))
}

function sumDurationsMs(ranges: TimeRange[]): number {
  return ranges.reduce((sumMs, range) => sumMs + getRangeDurationMs(range), 0)
}

/** Throws a `UserFacingError` for a take that is silent throughout. */
export async function planSmartTrim(
  audioProcessor: AudioProcessor,
  { path: analysisPath, loudnessLufs }: AudioAnalysis,
  timeline: Timeline
): Promise<SmartTrimResult> {
  if (loudnessLufs === null) {
    throw new UserFacingError('loudnessLufs is null', i18n.t('editor:refusals.silentTake'))
  }
  const findRangesBelow = (thresholdDb: number): Promise<TimeRange[]> =>
    findQuietTimeRanges(audioProcessor, {
      analysisPath,
      thresholdDb,
      minDurationMs: MIN_SILENCE_MS,
    })

  const pauseThresholdDb = loudnessLufs - MIN_THRESHOLD_DEPTH_DB
  const thresholdDb = Math.min(SILENCE_THRESHOLD_DB, pauseThresholdDb)
  const [silentRanges, pauses] = await Promise.all([
    findRangesBelow(thresholdDb),
    findRangesBelow(pauseThresholdDb),
  ])
  return {
    edits: buildSilenceEdits(timeline, silentRanges, getMarginMs(loudnessLufs - thresholdDb)),
    isRoomTooLoud: sumDurationsMs(silentRanges) <= MIN_SILENT_FRACTION * sumDurationsMs(pauses),
  }
}

/** For a room that is too loud: treats the gaps between transcribed words as silence. */
export function buildWordGapEdits(segments: TranscriptSegment[], timeline: Timeline): NewEdit[] {
  const words = segments.flatMap((segment) => segment.words)
  const gaps = subtractRanges(timeline.sourceDurationMs, words)
  return buildSilenceEdits(timeline, gaps, WIDE_MARGIN_MS)
}

/** Runs Smart Trim on the saved edits, and saves the result as one undo step. */
export async function applySmartTrim(
  core: AppCore,
  recordingId: string,
  options?: TaskOptions
): Promise<SmartTrimResult> {
  return runWithLease(acquireSourceAudio(core, recordingId, options), async ({ analysis }) => {
    const recording = await readRecording(core.database, recordingId)
    const timeline = buildTimeline(recording.durationMs, recording.edits)
    const result = await planSmartTrim(core.audioProcessor, analysis, timeline)
    const history = addEditStep(recording, result.edits, recording.durationMs)
    await saveEdits(core.database, recordingId, history)
    return result
  })
}
