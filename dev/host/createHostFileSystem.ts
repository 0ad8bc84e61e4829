import { createHash } from 'node:crypto'
import { createReadStream, existsSync, mkdirSync } from 'node:fs'
import fs, { type FileHandle } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import type { DirectoryEntry, FileSystem } from '@/services/fileSystem'
import { ServiceError } from '@/services/serviceError'

/** Gives Node's errors the codes that features branch on. */
export async function translateFileErrors<Result>(operation: Promise<Result>): Promise<Result> {
  try {
    return await operation
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException
    if (code === 'ENOSPC') throw new ServiceError('disk-full', message)
    if (code === 'ENOENT') throw new ServiceError('file-not-found', message)
    throw error
  }
}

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
  const entries = await Promise.all(
    names.map(async (name) => {
      // An entry can be deleted while the directory is listed.
      const stats = await fs.stat(join(path, name)).catch(() => null)
      return stats ? [{ name, isDirectory: stats.isDirectory(), sizeBytes: stats.size }] : []
    })
  )
  return entries.flat()
}

async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256')
  await pipeline(createReadStream(path), hash)
  return hash.digest('hex')
}

function readBytes(path: string, offsetBytes: number, byteCount: number): Promise<Uint8Array> {
  return runWithFile(path, async (file) => {
    const { buffer, bytesRead } = await file.read(
      new Uint8Array(byteCount),
      0,
      byteCount,
      offsetBytes
    )
    return buffer.subarray(0, bytesRead)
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
    getFileSize: async (path) => (await translateFileErrors(fs.stat(path))).size,
    async getFreeSpaceBytes() {
      const { bavail, bsize } = await fs.statfs(dataDirectory)
      return bavail * bsize
    },
    listDirectory,
    createDirectory: async (path) =>
      void (await translateFileErrors(fs.mkdir(path, { recursive: true }))),
    deletePath: (path) => fs.rm(path, { recursive: true, force: true, maxRetries: 3 }),
    copyFile: (sourcePath, destinationPath) =>
      translateFileErrors(fs.copyFile(sourcePath, destinationPath)),
    moveFile: (sourcePath, destinationPath) =>
      translateFileErrors(fs.rename(sourcePath, destinationPath)),
    flushFile: (path) => translateFileErrors(runWithFile(path, (file) => file.sync())),
    hashFile: (path) => translateFileErrors(hashFile(path)),
    readText: (path) => translateFileErrors(fs.readFile(path, 'utf8')),
    writeText: (path, text) => translateFileErrors(fs.writeFile(path, text)),
    readBytes: (path, offsetBytes, byteCount) =>
      translateFileErrors(readBytes(path, offsetBytes, byteCount)),
    appendBytes: (path, bytes) => translateFileErrors(fs.appendFile(path, bytes)),
  }
}
