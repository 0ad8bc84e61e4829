import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import { retryAfterPurge } from '@/features/cache/retryAfterPurge'
import { acquireSourcePcm, estimatePcmSizeBytes } from '@/features/enhancement/sourceAudio'
import { buildAudioTags } from '@/features/export/audioTags'
import { runWithLease } from '@/features/files/lease'
import { createOriginalPath, storeOriginal } from '@/features/files/originalFiles'
import { runInTemporaryDirectory } from '@/features/files/temporaryFiles'
import { buildEnqueueStatement } from '@/features/jobs/job'
import { MAX_TITLE_LENGTH } from '@/features/recordings/limits'
import { buildInsertMarkerStatement, listMarkers } from '@/features/recordings/markers'
import { buildInsertRecordingStatements } from '@/features/recordings/newRecording'
import { readRecording, type Recording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import type { EditOperation } from '@/features/timeline/editOperation'
import {
  buildTimeline,
  convertToFrameRange,
  mapRangeToEditedTime,
  mapToSourceTime,
  type Timeline,
} from '@/features/timeline/timeline'
import type { TimeRange } from '@/features/timeline/timeRange'
import {
  applyTimeline,
  buildSaveTranscriptStatements,
  buildSegment,
  findTranscript,
} from '@/features/transcripts/transcript'
import { i18n } from '@/i18n'
import type { Database, SqlStatement } from '@/services/database'
import { SAMPLE_RATE } from '@/services/pcm'
import {
  addProgressListener,
  scaleProgress,
  throwIfAborted,
  type TaskOptions,
} from '@/services/task'
import { createId } from '@/utils/createId'
import { truncateText } from '@/utils/text'
import { findPartIndex } from './editTools'
import { buildSaveEditsStatements } from './saveEdits'

export interface PartRequest {
  recordingId: string
  /** They need not be saved. */
  edits: EditOperation[]
  /** In the edited time of `edits`. */
  range: TimeRange
  title: string
}

/** Leaves room for the suffix within the limit on titles. */
const MAX_SOURCE_TITLE_LENGTH = MAX_TITLE_LENGTH - 20

/** Numbers `range` when it is exactly one of the parts between the splits. */
export function buildPartTitle(sourceTitle: string, timeline: Timeline, range: TimeRange): string {
  const title = truncateText(sourceTitle, MAX_SOURCE_TITLE_LENGTH)
  const partIndex = findPartIndex(timeline, range)
  return partIndex < 0
    ? i18n.t('editor:part.excerptTitle', { title })
    : i18n.t('editor:part.numberedTitle', { title, number: partIndex + 1 })
}

/** Returns the timeline that keeps only the stretch of source audio that `range` spans. */
function buildExcerptTimeline(sourceDurationMs: number, request: PartRequest): Timeline {
  const timeline = buildTimeline(sourceDurationMs, request.edits)
  const startMs = mapToSourceTime(timeline, request.range.startMs)
  // The end itself could map past a cut that follows the part.
  const endMs = mapToSourceTime(timeline, request.range.endMs - 1) + 1
  const keptRanges = [{ startMs, endMs, editedStartMs: 0 }]
  return { sourceDurationMs, durationMs: endMs - startMs, keptRanges, fades: [], splitTimesMs: [] }
}

function mapEditsToExcerpt(edits: EditOperation[], excerpt: Timeline): EditOperation[] {
  return edits
    .map((edit) => ({ ...edit, ...mapRangeToEditedTime(excerpt, edit) }))
    .filter(({ type, startMs, endMs }) =>
      type === 'split' ? startMs > 0 && startMs < excerpt.durationMs : startMs < endMs
    )
}

async function buildContentStatements(
  database: Database,
  { id: recordingId, tagIds }: Recording,
  partId: string,
  excerpt: Timeline
): Promise<SqlStatement[]> {
  const startMs = mapToSourceTime(excerpt, 0)
  const markers = (await listMarkers(database, recordingId))
    .map(({ atMs, label }) => ({ atMs: atMs - startMs, label }))
    .filter(({ atMs }) => atMs >= 0 && atMs < excerpt.durationMs)
  const transcript = await findTranscript(database, recordingId)
  const segments = applyTimeline(transcript?.segments ?? [], excerpt).map(({ words, confidence }) =>
    buildSegment(words, confidence)
  )
  return [
    ...markers.map((marker) => buildInsertMarkerStatement(partId, marker)),
    ...tagIds.map((tagId) => ({
      sql: 'INSERT INTO recording_tags (recording_id, tag_id) SELECT ?, id FROM collections WHERE id = ?',
      parameters: [partId, tagId],
    })),
    ...(transcript
      ? buildSaveTranscriptStatements(partId, { ...transcript, segments })
      : [buildEnqueueStatement('transcribe', partId)]),
  ]
}

/** A synthesized part stays a WAV, because encoding would drop the tag that marks it. */
function getPartQuality({ isSynthesized, bitDepth }: Recording): Recording['pendingQuality'] {
  if (isSynthesized) return null
  return bitDepth > 0 ? 'lossless' : 'standard'
}

async function storePart(
  core: AppCore,
  request: PartRequest,
  options: TaskOptions
): Promise<string> {
  const recording = await readRecording(core.database, request.recordingId)
  const excerpt = buildExcerptTimeline(recording.durationMs, request)
  const { durationMs } = excerpt
  const part = { ...recording, id: createId(), title: request.title, durationMs }

  await runInTemporaryDirectory(core.fileSystem, async (directory) => {
    const outputPath = `${directory}/part.wav`
    const pendingSource = acquireSourcePcm(core, recording.id, scaleProgress(options, 0, 0.2))
    await runWithLease(pendingSource, async (source) => {
      await ensureFreeSpace(core, estimatePcmSizeBytes(durationMs))
      const clips = excerpt.keptRanges
        .map(convertToFrameRange)
        .map((sourceRange) => ({ source, sourceRange, outputStartFrame: 0 }))
      await core.audioProcessor.assembleClips(
        { clips, outputPath, tags: buildAudioTags(part) },
        scaleProgress(options, 0.2, 1)
      )
    })
    throwIfAborted(options.signal)

    const originalPath = createOriginalPath('wav')
    const statements = [
      ...buildInsertRecordingStatements({
        ...part,
        hasCustomTitle: true,
        createdAt: core.clock.getTimeMs(),
        originalPath,
        originalSizeBytes: await core.fileSystem.getFileSize(outputPath),
        pendingQuality: getPartQuality(recording),
        sampleRate: SAMPLE_RATE,
        bitDepth: 24,
        codec: 'pcm',
      }),
      ...buildSaveEditsStatements(
        { id: part.id, durationMs, edits: [], undoneEdits: [] },
        { edits: mapEditsToExcerpt(request.edits, excerpt), undoneEdits: [] }
      ),
      ...(await buildContentStatements(core.database, recording, part.id, excerpt)),
    ]
    await storeOriginal(core, { temporaryPath: outputPath, originalPath, statements })
  })
  return part.id
}

/**
 * Saves `range` as a new recording, and returns its id. The edits inside the range stay undoable
 * edits of the new recording. The source is unchanged.
 */
export function savePartAsRecording(
  core: AppCore,
  request: PartRequest,
  options: TaskOptions = {}
): Promise<string> {
  return core.backgroundWork.runInBackground('processing', (reportProgress) =>
    retryAfterPurge(() => storePart(core, request, addProgressListener(options, reportProgress)))
  )
}
