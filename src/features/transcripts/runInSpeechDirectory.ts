import { runInTemporaryDirectory } from '@/features/files/temporaryFiles'
import type { FileSystem } from '@/services/fileSystem'
import { ServiceError } from '@/services/serviceError'

/**
 * Like `runInTemporaryDirectory`, but any failure after a cache purge rejects with `file-not-found`,
 * for `retryAfterPurge`. The system's speech engines report a missing file as a general failure.
 */
export function runInSpeechDirectory<Result>(
  fileSystem: FileSystem,
  work: (directory: string) => Promise<Result>
): Promise<Result> {
  return runInTemporaryDirectory(fileSystem, async (directory) => {
    const markerPath = `${directory}/marker`
    await fileSystem.writeText(markerPath, '')
    try {
      return await work(directory)
    } catch (error) {
      if (await fileSystem.hasFile(markerPath)) throw error
      throw new ServiceError('file-not-found', `directory (${directory}) was purged`)
    }
  })
}
