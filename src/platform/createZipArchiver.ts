import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive'
import { throwIfAborted, type TaskOptions } from '@/services/task'
import { rethrowAsServiceError } from '@/services/translateNativeError'
import type { ZipArchiver } from '@/services/zipArchiver'

/** The library runs one operation at a time, so every progress event belongs to `operation`. */
async function runOperation(operation: () => Promise<string>, options: TaskOptions): Promise<void> {
  const subscription = subscribe(({ progress }) => options.onProgress?.(progress))
  try {
    await operation()
  } catch (error) {
    throwIfAborted(options.signal)
    rethrowAsServiceError(error)
  } finally {
    subscription.remove()
  }
}

export function createZipArchiver(): ZipArchiver {
  return {
    createArchive: (directory, archivePath, options = {}) =>
      runOperation(
        () =>
          zip(directory, archivePath, { compressionLevel: NO_COMPRESSION, signal: options.signal }),
        options
      ),
    async listEntries(archivePath) {
      const entries = await listContents(archivePath).catch(rethrowAsServiceError)
      return entries.map(({ path, size }) => ({ path, sizeBytes: size }))
    },
    extractArchive: (archivePath, directory, options = {}) =>
      runOperation(() => unzip(archivePath, directory, { signal: options.signal }), options),
  }
}
