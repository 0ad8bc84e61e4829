import { createRetainedDirectory } from '@/features/files/temporaryFiles'
import type { FileSystem } from '@/services/fileSystem'

/** Holds partial downloads from one pass to the next, so that a lost connection costs one chunk. */
export interface DownloadDirectory {
  preparePath(): Promise<string>
  deleteContent(): Promise<void>
}

export function createDownloadDirectory(fileSystem: FileSystem): DownloadDirectory {
  let path: string | null = null

  return {
    async preparePath() {
      const candidatePath = path ?? (await createRetainedDirectory(fileSystem))
      // A concurrent call may have created a directory meanwhile.
      path ??= candidatePath
      if (path !== candidatePath) await fileSystem.deletePath(candidatePath)
      // The system may have purged it.
      await fileSystem.createDirectory(path)
      return path
    },
    async deleteContent() {
      if (path) await fileSystem.deletePath(path)
    },
  }
}
