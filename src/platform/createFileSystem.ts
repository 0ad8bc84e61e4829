import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs'
import type { FileSystem } from '@/services/fileSystem'
import { rethrowAsServiceError } from '@/services/translateNativeError'
import { createEngineFileOperations } from './createAudioProcessor'

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path).catch(rethrowAsServiceError)
}

export function createFileSystem(): FileSystem {
  // react-native-fs passes bytes only as base64, cannot flush or replace a file, and counts the
  // blocks that Android reserves for the system as free.
  const engineOperations = createEngineFileOperations()

  return {
    ...engineOperations,
    dataDirectory: DocumentDirectoryPath,
    cacheDirectory: CachesDirectoryPath,
    getFreeSpaceBytes: () => engineOperations.getFreeSpaceBytes(DocumentDirectoryPath),
    hasFile: exists,
    getFileSize: async (path) => (await stat(path).catch(rethrowAsServiceError)).size,
    async listDirectory(path) {
      const entries = (await exists(path)) ? await readDir(path).catch(rethrowAsServiceError) : []
      return entries.map((entry) => ({
        name: entry.name,
        isDirectory: entry.isDirectory(),
        sizeBytes: entry.size,
      }))
    },
    createDirectory: (path) => mkdir(path).catch(rethrowAsServiceError),
    deletePath,
    async copyFile(sourcePath, destinationPath) {
      // iOS refuses to copy over an existing file.
      await deletePath(destinationPath)
      await copyFile(sourcePath, destinationPath).catch(rethrowAsServiceError)
    },
    hashFile: (path) => hash(path, 'sha256').catch(rethrowAsServiceError),
    readText: (path) => readFile(path, 'utf8').catch(rethrowAsServiceError),
    writeText: (path, text) => writeFile(path, text, 'utf8').catch(rethrowAsServiceError),
  }
}
