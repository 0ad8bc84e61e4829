import { existsSync, readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'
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
