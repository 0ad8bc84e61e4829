import type { CloudStorage } from 'react-native-cloud-storage'
import { runInTemporaryDirectory } from '@/features/files/temporaryFiles'
import type { FileSystem } from '@/services/fileSystem'

// react-native-cloud-storage transfers binary data only between files.

export function uploadBytes(
  storage: CloudStorage,
  fileSystem: FileSystem,
  name: string,
  bytes: Uint8Array
): Promise<void> {
  return runInTemporaryDirectory(fileSystem, async (directory) => {
    const path = `${directory}/object`
    await fileSystem.appendBytes(path, bytes)
    await storage.uploadFile(`/${name}`, path, { mimeType: 'application/octet-stream' })
  })
}

export function downloadBytes(
  storage: CloudStorage,
  fileSystem: FileSystem,
  name: string,
  buffer?: ArrayBuffer
): Promise<Uint8Array> {
  return runInTemporaryDirectory(fileSystem, async (directory) => {
    const path = `${directory}/object`
    await storage.downloadFile(`/${name}`, path)
    return fileSystem.readBytes(path, 0, await fileSystem.getFileSize(path), buffer)
  })
}
