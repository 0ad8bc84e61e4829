import { existsSync, readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { resolveDataPath } from '@/features/files/originalFiles'
import { readRecording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import type { FileSystem } from '@/services/fileSystem'

/** Returns the paths of all files under `directory`, relative to it. */
export function listFilesRecursively(directory: string): string[] {
  if (!existsSync(directory)) return []
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => statSync(join(directory, path)).isFile())
    .sort()
}

export function listOriginalFiles({ fileSystem }: { fileSystem: FileSystem }): string[] {
  return listFilesRecursively(join(fileSystem.dataDirectory, 'originals'))
}

export function listCacheFiles({ fileSystem }: { fileSystem: FileSystem }): string[] {
  return listFilesRecursively(fileSystem.cacheDirectory)
}

/** Returns the absolute path of the recording's original. */
export async function readOriginalPath(core: AppCore, recordingId: string): Promise<string> {
  const { originalPath } = await readRecording(core.database, recordingId)
  return resolveDataPath(core.fileSystem, originalPath)
}

export async function hashOriginal(core: AppCore, recordingId: string): Promise<string> {
  return core.fileSystem.hashFile(await readOriginalPath(core, recordingId))
}
