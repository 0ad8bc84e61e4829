import { requirePro } from '@/features/billing/entitlement'
import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import { retryAfterPurge } from '@/features/cache/retryAfterPurge'
import { leaseOriginal } from '@/features/enhancement/sourceAudio'
import { UserFacingError } from '@/features/errors/userFacingError'
import { runWithLease } from '@/features/files/lease'
import { getFileExtension } from '@/features/files/originalFiles'
import { createRetainedDirectory } from '@/features/files/temporaryFiles'
import { readRecording, type Recording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import { buildTimeline } from '@/features/timeline/timeline'
import {
  applyTimeline,
  applyTimelineToChapters,
  listChapters,
  listSegments,
} from '@/features/transcripts/transcript'
import { i18n } from '@/i18n'
import type { LoudnessMeasurement } from '@/services/audioProcessor'
import { addProgressListener, throwIfAborted, type TaskOptions } from '@/services/task'
import type { SharedFile } from '@/services/userInterface'
import { buildFileName } from './fileNames'
import { getMimeType } from './mimeTypes'
import { OUTPUT_PROFILES, type OutputProfileId } from './outputProfiles'
import { TEXT_FORMATS, type TextFormatId } from './textFormats'
import { writeEnhancedFile } from './writeEnhancedFile'

interface EnhancedAudioChoice {
  source: 'enhanced'
  audioFormat: 'm4a' | 'wav' | null
  /** Defaults to the last one used. */
  outputProfileId?: OutputProfileId
}

/** The text that goes with the untouched original is in source time, and holds the cut words. */
interface OriginalAudioChoice {
  source: 'original'
  audioFormat: 'original' | null
}

export type RecordingExportRequest = (EnhancedAudioChoice | OriginalAudioChoice) & {
  recordingId: string
  textFormats: TextFormatId[]
}

export interface ExportedFile extends SharedFile {
  name: string
  sizeBytes: number
}

export interface ExportResult {
  /** The audio file comes first. The files last until the next launch or clearing of the cache. */
  files: ExportedFile[]
  /** Null without an audio file, and for an original that this device cannot decode. */
  measurement: LoudnessMeasurement | null
}

interface ExportJob {
  core: AppCore
  recording: Recording
  directory: string
  options: TaskOptions
}

async function writeExportedFile<Result>(
  { core, recording, directory }: ExportJob,
  extension: string,
  write: (path: string) => Promise<Result>
): Promise<[ExportedFile, Result]> {
  const name = buildFileName(recording.title, extension)
  const path = `${directory}/${name}`
  const result = await write(path)
  const sizeBytes = await core.fileSystem.getFileSize(path)
  return [{ name, path, sizeBytes, mimeType: getMimeType(extension) }, result]
}

async function writeTextFiles(
  job: ExportJob,
  { source, textFormats }: RecordingExportRequest
): Promise<ExportedFile[]> {
  if (textFormats.length === 0) return []
  const { core, recording } = job
  const timeline = buildTimeline(recording.durationMs, source === 'enhanced' ? recording.edits : [])
  const segments = applyTimeline(await listSegments(core.database, recording.id), timeline)
  if (segments.length === 0) {
    throw new UserFacingError(
      `recordingId (${recording.id}) has no transcribed words`,
      i18n.t('export:noWords')
    )
  }
  const chapters = applyTimelineToChapters(
    await listChapters(core.database, recording.id),
    timeline
  )
  const document = { ...recording, durationMs: timeline.durationMs, segments, chapters }

  const files: ExportedFile[] = []
  for (const { extension, formatDocument } of textFormats.map((id) => TEXT_FORMATS[id])) {
    const [file] = await writeExportedFile(job, extension, (path) =>
      core.fileSystem.writeText(path, formatDocument(document))
    )
    files.push(file)
  }
  return files
}

async function writeOriginalAudio(job: ExportJob): Promise<ExportResult> {
  const { core, options } = job
  // Encoding can have replaced the capture since the export began.
  const recording = await readRecording(core.database, job.recording.id)
  const pendingOriginal = Promise.resolve(leaseOriginal(core, recording))
  const [file] = await runWithLease(pendingOriginal, async (originalPath) => {
    await ensureFreeSpace(core, recording.originalSizeBytes)
    return writeExportedFile(job, getFileExtension(originalPath), (path) =>
      core.fileSystem.copyFile(originalPath, path)
    )
  })
  const measurement = await core.audioProcessor
    .measureLoudness(file.path, options)
    .catch(() => null)
  return { files: [file], measurement }
}

async function writeAudioFile(
  job: ExportJob,
  request: RecordingExportRequest
): Promise<ExportResult> {
  if (!request.audioFormat) return { files: [], measurement: null }
  const { core, recording } = job
  const { audioFormat: format } = request
  const outputProfileId =
    (request.source === 'enhanced' && request.outputProfileId) ||
    core.settings.state.getState().outputProfileId

  return core.backgroundWork.runInBackground('processing', async (reportProgress) => {
    const options = addProgressListener(job.options, reportProgress)
    if (format === 'original') return writeOriginalAudio({ ...job, options })
    const outputProfile = OUTPUT_PROFILES[outputProfileId]
    const [file, measurement] = await writeExportedFile(job, format, (outputPath) =>
      writeEnhancedFile(
        core,
        { recordingId: recording.id, format, outputProfile, outputPath },
        options
      )
    )
    await core.settings.updateSettings({ outputProfileId })
    return { files: [file], measurement }
  })
}

async function writeFiles(
  core: AppCore,
  request: RecordingExportRequest,
  options: TaskOptions
): Promise<ExportResult> {
  const recording = await readRecording(core.database, request.recordingId)
  const directory = await createRetainedDirectory(core.fileSystem)
  const job = { core, recording, directory, options }
  try {
    const textFiles = await writeTextFiles(job, request)
    const { files, measurement } = await writeAudioFile(job, request)
    throwIfAborted(options.signal)
    return { files: [...files, ...textFiles], measurement }
  } catch (error) {
    await core.fileSystem.deletePath(directory)
    throw error
  }
}

/**
 * Writes the requested files into a new temporary directory, for the share sheet. Rejects with a
 * `ProRequiredError` for a locked format. A failed or cancelled export leaves no file.
 */
export async function exportRecording(
  core: AppCore,
  request: RecordingExportRequest,
  options: TaskOptions = {}
): Promise<ExportResult> {
  const proFormat =
    request.audioFormat === 'wav'
      ? request.audioFormat
      : request.textFormats.find((id) => TEXT_FORMATS[id].requiresPro)
  if (proFormat) await requirePro(core.database, `${proFormat} export`)

  return retryAfterPurge(() => writeFiles(core, request, options))
}
