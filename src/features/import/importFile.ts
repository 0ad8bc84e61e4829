import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import { retryAfterPurge } from '@/features/cache/retryAfterPurge'
import { cacheDecodedPcm, estimatePcmSizeBytes } from '@/features/enhancement/sourceAudio'
import { UserFacingError } from '@/features/errors/userFacingError'
import { SYNTHESIZED_COMMENT } from '@/features/export/audioTags'
import { createOriginalPath, storeOriginal } from '@/features/files/originalFiles'
import { runInTemporaryDirectory } from '@/features/files/temporaryFiles'
import { buildEnqueueStatement } from '@/features/jobs/job'
import { MAX_DURATION_MS, MAX_FILE_SIZE_BYTES } from '@/features/recordings/limits'
import { buildInsertRecordingStatements } from '@/features/recordings/newRecording'
import { findRecording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { AudioFileInfo } from '@/services/audioProcessor'
import { convertFramesToMs, type PcmSource } from '@/services/pcm'
import { ServiceError } from '@/services/serviceError'
import { scaleProgress, throwIfAborted, type TaskOptions } from '@/services/task'
import type { IncomingFile } from '@/services/userInterface'
import { createId } from '@/utils/createId'
import { collapseWhitespace } from '@/utils/text'

export interface ImportedFile extends IncomingFile {
  /** The id to give the recording. If it exists, the file is not imported again. */
  recordingId?: string
}

const COPY_PROGRESS_FRACTION = 0.15
/** Digits alone, as in "Episode 1.10", are part of the name. */
const EXTENSION_PATTERN = /\.(?!\d+$)[a-z0-9]{2,4}$/i

function buildTitle(fileName: string): string {
  const baseName = fileName.normalize('NFC').replace(EXTENSION_PATTERN, '')
  return collapseWhitespace(baseName) || i18n.t('import:untitled')
}

function checkFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_SIZE_BYTES) return
  throw new UserFacingError(
    `sizeBytes (${sizeBytes}) exceeds the limit (${MAX_FILE_SIZE_BYTES})`,
    i18n.t('import:tooLarge')
  )
}

function checkDuration(durationMs: number): void {
  if (durationMs <= MAX_DURATION_MS) return
  throw new ServiceError(
    'limit-exceeded',
    `durationMs (${durationMs}) exceeds the limit (${MAX_DURATION_MS})`
  )
}

/** Decoding proves that the file holds audio, and gives its exact duration. */
async function readPcm(
  core: AppCore,
  inputPath: string,
  fileInfo: AudioFileInfo,
  options: TaskOptions
): Promise<PcmSource> {
  if (fileInfo.pcm) return fileInfo.pcm
  await ensureFreeSpace(core, estimatePcmSizeBytes(fileInfo.declaredDurationMs ?? 0))
  const request = { inputPath, outputPath: `${inputPath}.pcm`, maxDurationMs: MAX_DURATION_MS }
  return core.audioProcessor.decodeFile(request, options)
}

async function storeFile(
  core: AppCore,
  id: string,
  file: IncomingFile,
  options: TaskOptions
): Promise<void> {
  await ensureFreeSpace(core, file.sizeBytes ?? 0)

  await runInTemporaryDirectory(core.fileSystem, async (directory) => {
    const temporaryPath = `${directory}/import`
    await core.documentPicker.copyDocument(file, temporaryPath)
    const originalSizeBytes = await core.fileSystem.getFileSize(temporaryPath)
    checkFileSize(originalSizeBytes)
    options.onProgress?.(COPY_PROGRESS_FRACTION)

    const fileInfo = await core.audioProcessor.probeFile(temporaryPath)
    checkDuration(fileInfo.declaredDurationMs ?? 0)
    const pcm = await readPcm(
      core,
      temporaryPath,
      fileInfo,
      scaleProgress(options, COPY_PROGRESS_FRACTION, 1)
    )
    const durationMs = convertFramesToMs(pcm.frameCount)
    checkDuration(durationMs)
    if (durationMs === 0) throw new ServiceError('unsupported-format', 'frameCount is 0')
    throwIfAborted(options.signal)

    const originalPath = createOriginalPath(fileInfo.extension)
    const statements = [
      ...buildInsertRecordingStatements({
        id,
        title: buildTitle(file.name),
        createdAt: core.clock.getTimeMs(),
        durationMs,
        originalPath,
        originalSizeBytes,
        sampleRate: fileInfo.sampleRate,
        bitDepth: fileInfo.bitDepth,
        codec: fileInfo.codec,
        isSynthesized: fileInfo.comment === SYNTHESIZED_COMMENT,
      }),
      buildEnqueueStatement('transcribe', id),
    ]
    await storeOriginal(core, { temporaryPath, originalPath, statements })
    if (fileInfo.pcm) return
    // The decoded file is already on the volume, so a duration of 0 reserves no further space.
    await cacheDecodedPcm(core, { id, durationMs: 0 }, pcm, (cachePath) =>
      core.fileSystem.moveFile(pcm.path, cachePath)
    )
  })
}

/**
 * Copies `file` unchanged into the library, queues its render and transcript, and returns the new
 * recording's id. A refused file leaves no row and no file.
 */
export async function importFile(
  core: AppCore,
  file: ImportedFile,
  options: TaskOptions = {}
): Promise<string> {
  const id = file.recordingId ?? createId()
  if (await findRecording(core.database, id)) return id
  checkFileSize(file.sizeBytes ?? 0)
  await retryAfterPurge(() => storeFile(core, id, file, options))
  return id
}
