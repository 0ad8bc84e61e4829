import { createHash } from 'node:crypto'
import { createReadStream, existsSync, mkdirSync, statSync } from 'node:fs'
import fs, { type FileHandle } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import type { DirectoryEntry, FileSystem } from '@/services/fileSystem'
import { rethrowAsServiceError } from '@/services/translateNativeError'
import { allocateBytes } from '@/utils/allocateBytes'

async function runWithFile<Result>(
  path: string,
  work: (file: FileHandle) => Promise<Result>
): Promise<Result> {
  const file = await fs.open(path)
  try {
    return await work(file)
  } finally {
    await file.close()
  }
}

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const names = existsSync(path) ? await fs.readdir(path) : []
  return names.flatMap((name) => {
    // An entry can be deleted while the directory is listed.
    const stats = statSync(join(path, name), { throwIfNoEntry: false })
    return stats ? [{ name, isDirectory: stats.isDirectory(), sizeBytes: stats.size }] : []
  })
}

async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256')
  await pipeline(createReadStream(path), hash)
  return hash.digest('hex')
}

function readInto(path: string, offsetBytes: number, bytes: Uint8Array): Promise<Uint8Array> {
  return runWithFile(path, async (file) => {
    const { bytesRead } = await file.read(bytes, 0, bytes.length, offsetBytes)
    return bytes.subarray(0, bytesRead)
  })
}

export function createHostFileSystem(rootDirectory: string): FileSystem {
  const dataDirectory = join(rootDirectory, 'data')
  const cacheDirectory = join(rootDirectory, 'cache')
  mkdirSync(dataDirectory, { recursive: true })
  mkdirSync(cacheDirectory, { recursive: true })

  return {
    dataDirectory,
    cacheDirectory,
    hasFile: async (path) => existsSync(path),
    getFileSize: async (path) => (await fs.stat(path).catch(rethrowAsServiceError)).size,
    async getFreeSpaceBytes() {
      const { bavail, bsize } = await fs.statfs(dataDirectory)
      return bavail * bsize
    },
    listDirectory,
    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true }).catch(rethrowAsServiceError)
    },
    deletePath: (path) => fs.rm(path, { recursive: true, force: true, maxRetries: 3 }),
    copyFile: (sourcePath, destinationPath) =>
      fs.copyFile(sourcePath, destinationPath).catch(rethrowAsServiceError),
    moveFile: (sourcePath, destinationPath) =>
      fs.rename(sourcePath, destinationPath).catch(rethrowAsServiceError),
    flushFile: (path) => runWithFile(path, (file) => file.sync()).catch(rethrowAsServiceError),
    hashFile: (path) => hashFile(path).catch(rethrowAsServiceError),
    readText: (path) => fs.readFile(path, 'utf8').catch(rethrowAsServiceError),
    writeText: (path, text) => fs.writeFile(path, text).catch(rethrowAsServiceError),
    readBytes: (path, offsetBytes, byteCount, buffer) =>
      readInto(path, offsetBytes, allocateBytes(byteCount, buffer)).catch(rethrowAsServiceError),
    appendBytes: (path, bytes) => fs.appendFile(path, bytes).catch(rethrowAsServiceError),
  }
}
