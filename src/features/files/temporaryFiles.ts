import type { FileSystem } from '@/services/fileSystem'
import { createId } from '@/utils/createId'

function getTemporaryRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/temporary`
}

/** Creates an empty directory that lasts until the next launch, for files that another app reads. */
export async function createTemporaryDirectory(fileSystem: FileSystem): Promise<string> {
  const directory = `${getTemporaryRoot(fileSystem)}/${createId()}`
  await fileSystem.createDirectory(directory)
  return directory
}

/** Runs `work` with an empty directory, and deletes the directory when `work` settles. */
export async function runInTemporaryDirectory<Result>(
  fileSystem: FileSystem,
  work: (directory: string) => Promise<Result>
): Promise<Result> {
  const directory = await createTemporaryDirectory(fileSystem)
  try {
    return await work(directory)
  } finally {
    await fileSystem.deletePath(directory)
  }
}

export async function deleteTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  await fileSystem.deletePath(getTemporaryRoot(fileSystem))
}
