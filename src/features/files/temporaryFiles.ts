import type { FileSystem } from '@/services/fileSystem'
import { createId } from '@/utils/createId'

function getTemporaryRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/temporary`
}

function getRetainedRoot(fileSystem: FileSystem): string {
  return `${getTemporaryRoot(fileSystem)}/retained`
}

async function createUniqueDirectory(fileSystem: FileSystem, root: string): Promise<string> {
  const directory = `${root}/${createId()}`
  await fileSystem.createDirectory(directory)
  return directory
}

/**
 * Creates an empty directory that lasts until the next launch or until the user clears the cache,
 * for files that outlive their task, such as those that another app reads.
 */
export function createRetainedDirectory(fileSystem: FileSystem): Promise<string> {
  return createUniqueDirectory(fileSystem, getRetainedRoot(fileSystem))
}

export async function getRetainedSizeBytes(fileSystem: FileSystem): Promise<number> {
  const root = getRetainedRoot(fileSystem)
  const directories = await fileSystem.listDirectory(root)
  const files = await Promise.all(
    directories.map(({ name }) => fileSystem.listDirectory(`${root}/${name}`))
  )
  return files.flat().reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
}

export function deleteRetainedFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(getRetainedRoot(fileSystem))
}

/** Runs `work` with an empty directory, and deletes the directory when `work` settles. */
export async function runInTemporaryDirectory<Result>(
  fileSystem: FileSystem,
  work: (directory: string) => Promise<Result>
): Promise<Result> {
  const directory = await createUniqueDirectory(fileSystem, getTemporaryRoot(fileSystem))
  try {
    return await work(directory)
  } finally {
    await fileSystem.deletePath(directory)
  }
}

export async function deleteTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  await fileSystem.deletePath(getTemporaryRoot(fileSystem))
}
