import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import { retryAfterPurge } from '@/features/cache/retryAfterPurge'
import { cacheDecodedPcm, leaseOriginal } from '@/features/enhancement/sourceAudio'
import { runWithLease } from '@/features/files/lease'
import { createOriginalPath, storeOriginal } from '@/features/files/originalFiles'
import { runInTemporaryDirectory } from '@/features/files/temporaryFiles'
import type { Job } from '@/features/jobs/job'
import type { AppCore } from '@/features/runtime/appCore'
import { throwIfAborted, type TaskOptions } from '@/services/task'
import { readRecording, type Recording } from './recording'

/** The lossless bit rate is only an upper bound, for the check of free space. */
export const ENCODINGS = {
  compact: { codec: 'aac', bitRate: 64_000, bitDepth: 0 },
  standard: { codec: 'aac', bitRate: 160_000, bitDepth: 0 },
  lossless: { codec: 'alac', bitRate: 1_152_000, bitDepth: 24 },
} as const

type Encoding = (typeof ENCODINGS)[keyof typeof ENCODINGS]

async function replaceCapture(
  core: AppCore,
  recording: Recording,
  capturePath: string,
  { codec, bitRate, bitDepth }: Encoding,
  options: TaskOptions
): Promise<void> {
  const { fileSystem, audioProcessor } = core
  await ensureFreeSpace(core, (recording.durationMs / 1000) * (bitRate / 8))
  const source = await audioProcessor.repairWav(capturePath)

  await runInTemporaryDirectory(fileSystem, async (directory) => {
    const outputPath = `${directory}/original.m4a`
    await audioProcessor.encodeOriginal({ source, outputPath, codec, bitRate, tags: {} }, options)
    await cacheDecodedPcm(core, recording, source, (cachePath) =>
      fileSystem.copyFile(capturePath, cachePath)
    )
    const originalPath = createOriginalPath('m4a')
    const statement = {
      sql: `UPDATE recordings
            SET original_path = ?, original_size_bytes = ?, codec = ?, bit_depth = ?, pending_quality = NULL
            WHERE id = ?`,
      parameters: [
        originalPath,
        await fileSystem.getFileSize(outputPath),
        codec,
        bitDepth,
        recording.id,
      ],
    }
    await storeOriginal(core, { temporaryPath: outputPath, originalPath, statements: [statement] })
  })
}

/** Makes the capture the final original. */
export function abandonEncodeJob({ database }: AppCore, { recordingId }: Job): Promise<void> {
  return database.executeBatch([
    { sql: 'UPDATE recordings SET pending_quality = NULL WHERE id = ?', parameters: [recordingId] },
  ])
}

/**
 * Encodes a capture to its chosen quality. If that fails, for lack of an encoder or of space, the
 * capture becomes the final original.
 */
export async function runEncodeJob(core: AppCore, job: Job, options: TaskOptions): Promise<void> {
  const recording = await readRecording(core.database, job.recordingId)
  if (!recording.pendingQuality) return
  const encoding = ENCODINGS[recording.pendingQuality]
  try {
    await runWithLease(Promise.resolve(leaseOriginal(core, recording)), (capturePath) =>
      retryAfterPurge(() => replaceCapture(core, recording, capturePath, encoding, options))
    )
  } catch {
    throwIfAborted(options.signal)
    await abandonEncodeJob(core, job)
  }
}
