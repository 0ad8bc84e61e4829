import { queryNumber } from '@/database/rows'
import { acquireSourceAudio, acquireSourcePcm } from '@/features/enhancement/sourceAudio'
import { UserFacingError } from '@/features/errors/userFacingError'
import { runWithLease } from '@/features/files/lease'
import { findLatestRecordingId, readRecording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import {
  buildEditPlan,
  buildTimeline,
  convertToFrameRange,
  type Timeline,
} from '@/features/timeline/timeline'
import type { TimeRange } from '@/features/timeline/timeRange'
import { i18n } from '@/i18n'
import type { AudioAnalysis } from '@/services/audioProcessor'
import type { TaskOptions } from '@/services/task'

export const MAX_SAMPLE_DURATION_MS = 15_000

const BUCKET_DURATION_MS = 250
const MAX_SEARCH_DURATION_MS = 10 * 60_000
/** Speech peaks well above the take's integrated loudness, and room tone well below it. */
const SPEECH_PEAK_OFFSET_DB = -6
/** Fluent speech fills at least this share of its buckets. */
const FLUENT_SPEECH_FRACTION = 0.6

/** Returns the first window of fluent speech, or else the one with the most, without silent ends. */
function findSpeechWindow(hasSpeech: boolean[]): TimeRange {
  const windowLength = MAX_SAMPLE_DURATION_MS / BUCKET_DURATION_MS
  let best = { startIndex: 0, endIndex: windowLength, speechCount: 0 }
  for (
    let index = hasSpeech.indexOf(true);
    index >= 0;
    index = hasSpeech.indexOf(true, index + 1)
  ) {
    // One bucket on each side keeps the onset and the decay of the outer words.
    const startIndex = Math.max(0, index - 1)
    const buckets = hasSpeech.slice(startIndex, startIndex + windowLength)
    const speechCount = buckets.filter(Boolean).length
    const endIndex = startIndex + Math.min(windowLength, buckets.lastIndexOf(true) + 2)
    if (speechCount > best.speechCount) best = { startIndex, endIndex, speechCount }
    if (speechCount >= windowLength * FLUENT_SPEECH_FRACTION) break
  }
  return {
    startMs: best.startIndex * BUCKET_DURATION_MS,
    endMs: best.endIndex * BUCKET_DURATION_MS,
  }
}

async function findSpeechRange(
  { audioProcessor }: AppCore,
  analysis: AudioAnalysis,
  timeline: Timeline
): Promise<TimeRange> {
  const endMs = Math.min(timeline.durationMs, MAX_SEARCH_DURATION_MS)
  const peaks = await audioProcessor.readPeaks({
    analysisPath: analysis.path,
    edits: buildEditPlan(timeline),
    range: convertToFrameRange({ startMs: 0, endMs }),
    bucketCount: Math.ceil(endMs / BUCKET_DURATION_MS),
  })
  const threshold = 10 ** (((analysis.loudnessLufs ?? 0) + SPEECH_PEAK_OFFSET_DB) / 20)
  return findSpeechWindow(Array.from(peaks, (peak) => peak > threshold))
}

/** Analyzing writes a file, so a recording that has no analysis gives its first seconds. */
async function chooseSampleRange(
  core: AppCore,
  recordingId: string,
  timeline: Timeline,
  options: TaskOptions
): Promise<TimeRange> {
  const analysisCount = await queryNumber(
    core.database,
    "SELECT count(*) FROM cache_entries WHERE recording_id = ? AND kind = 'analysis'",
    [recordingId]
  )
  if (analysisCount === 0) return { startMs: 0, endMs: MAX_SAMPLE_DURATION_MS }
  return runWithLease(acquireSourceAudio(core, recordingId, options), ({ analysis }) =>
    findSpeechRange(core, analysis, timeline)
  )
}

/** Returns up to 15 s of unprocessed speech from the edited timeline of the latest recording. */
export async function readLatestSample(
  core: AppCore,
  options: TaskOptions = {}
): Promise<Float32Array> {
  const recordingId = await findLatestRecordingId(core.database)
  if (!recordingId) {
    throw new UserFacingError('The library is empty', i18n.t('profiles:audition.noRecording'))
  }
  const recording = await readRecording(core.database, recordingId)
  const timeline = buildTimeline(recording.durationMs, recording.edits)
  const { startMs, endMs } = await chooseSampleRange(core, recordingId, timeline, options)
  const range = convertToFrameRange({ startMs, endMs: Math.min(endMs, timeline.durationMs) })
  return runWithLease(acquireSourcePcm(core, recordingId, options), (source) =>
    core.audioProcessor.readSamples({ source, edits: buildEditPlan(timeline), range })
  )
}
