import { createWriteStream } from 'node:fs'
import fs from 'node:fs/promises'
import { dirname, join, relative } from 'node:path'
import { pipeline } from 'node:stream/promises'
import yauzl from 'yauzl'
import yazl from 'yazl'
import { throwIfAborted, type TaskOptions } from '@/services/task'
import { rethrowAsServiceError } from '@/services/translateNativeError'
import type { ZipArchiver, ZipEntry } from '@/services/zipArchiver'

async function writeFile(
  content: NodeJS.ReadableStream,
  path: string,
  signal: AbortSignal | undefined
): Promise<void> {
  try {
    await pipeline(content, createWriteStream(path), { signal }).catch(rethrowAsServiceError)
  } finally {
    throwIfAborted(signal)
  }
}

async function createArchive(
  directory: string,
  archivePath: string,
  options: TaskOptions = {}
): Promise<void> {
  const zipFile = new yazl.ZipFile()
  const failure = new Promise<never>((_resolve, reject) => zipFile.on('error', reject))
  for (const entry of await fs.readdir(directory, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name)
    if (entry.isFile()) zipFile.addFile(path, relative(directory, path), { compress: false })
  }
  zipFile.end()
  await Promise.race([
    writeFile(zipFile.outputStream, archivePath, options.signal),
    failure.catch(rethrowAsServiceError),
  ])
}

async function listEntries(archivePath: string): Promise<ZipEntry[]> {
  // Undecoded names are not validated, so the caller sees them as a phone's library reports them.
  const zipFile = await yauzl.openPromise(archivePath, { decodeStrings: false })
  const entries: ZipEntry[] = []
  for await (const entry of zipFile.eachEntry()) {
    entries.push({ path: entry.fileNameRaw.toString(), sizeBytes: entry.uncompressedSize })
  }
  return entries
}

async function extractArchive(
  archivePath: string,
  directory: string,
  options: TaskOptions = {}
): Promise<void> {
  const zipFile = await yauzl.openPromise(archivePath)
  for await (const entry of zipFile.eachEntry()) {
    if (entry.fileName.endsWith('/')) continue
    const path = join(directory, entry.fileName)
    await fs.mkdir(dirname(path), { recursive: true }).catch(rethrowAsServiceError)
    await writeFile(await zipFile.openReadStreamPromise(entry), path, options.signal)
    options.onProgress?.(zipFile.entriesRead / zipFile.entryCount)
  }
}

export function createHostZipArchiver(): ZipArchiver {
  return { createArchive, listEntries, extractArchive }
}
