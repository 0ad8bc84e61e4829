import { jsonColumn } from '@/database/rows'
import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import { UserFacingError } from '@/features/errors/userFacingError'
import type { AppCore } from '@/features/runtime/appCore'
import { libraryItemSchema, type LibraryItem } from '@/features/sync/items/libraryItem'
import { i18n } from '@/i18n'
import type { FileSystem } from '@/services/fileSystem'
import { hasErrorCode } from '@/services/serviceError'
import { scaleProgress, throwIfAborted, type TaskOptions } from '@/services/task'
import type { IncomingFile } from '@/services/userInterface'
import {
  ARCHIVE_VERSION,
  ITEMS_DIRECTORY,
  MANIFEST_FILE_NAME,
  manifestHeaderSchema,
  manifestSchema,
  ORIGINALS_DIRECTORY,
  type Manifest,
} from './archiveFormat'

/** The verified files of one item. */
export interface UnpackedItem {
  itemPath: string
  /** Null unless the item is a recording. */
  originalPath: string | null
}

/** Bounds the memory that parsing takes. The transcript of 8 hours is a fifth of it. */
const MAX_JSON_SIZE_BYTES = 32 * 1024 ** 2
/** An absolute path, a drive letter, or a `..` segment. */
const ESCAPING_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i

function createRefusal(reason: 'notArchive' | 'damaged' | 'newer', message: string): Error {
  return new UserFacingError(message, i18n.t(`archive:errors.${reason}`))
}

/** Any failure of the ZIP library or of decoding means bad input, unless its cause is local. */
function rethrowAsRefusal(reason: 'notArchive' | 'damaged'): (error: unknown) => never {
  return (error) => {
    if (hasErrorCode(error, 'disk-full') || hasErrorCode(error, 'cancelled')) throw error
    throw createRefusal(reason, `The archive cannot be read: ${String(error)}`)
  }
}

async function checkEntries(core: AppCore, archivePath: string): Promise<void> {
  const entries = await core.zipArchiver
    .listEntries(archivePath)
    .catch(rethrowAsRefusal('notArchive'))
  if (!entries.some(({ path }) => path === MANIFEST_FILE_NAME)) {
    throw createRefusal('notArchive', `The archive has no ${MANIFEST_FILE_NAME}`)
  }
  const unsafeEntry = entries.find(({ path }) => ESCAPING_PATH_PATTERN.test(path))
  if (unsafeEntry) {
    throw createRefusal('damaged', `path (${unsafeEntry.path}) leaves the archive's directory`)
  }
  await ensureFreeSpace(
    core,
    entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
  )
}

async function readJsonText(fileSystem: FileSystem, path: string): Promise<string> {
  const sizeBytes = await fileSystem.getFileSize(path).catch(rethrowAsRefusal('damaged'))
  if (sizeBytes > MAX_JSON_SIZE_BYTES) {
    throw createRefusal('damaged', `sizeBytes (${sizeBytes}) exceeds ${MAX_JSON_SIZE_BYTES}`)
  }
  return fileSystem.readText(path).catch(rethrowAsRefusal('damaged'))
}

async function readManifest(fileSystem: FileSystem, directory: string): Promise<Manifest> {
  const text = await readJsonText(fileSystem, `${directory}/${MANIFEST_FILE_NAME}`)
  const header = jsonColumn(manifestHeaderSchema).safeParse(text).data
  if (header && header.version > ARCHIVE_VERSION) {
    throw createRefusal('newer', `version (${header.version}) exceeds ${ARCHIVE_VERSION}`)
  }
  const result = jsonColumn(manifestSchema).safeParse(text)
  if (result.success) return result.data
  throw createRefusal('damaged', `The manifest is invalid: ${result.error.message}`)
}

const itemSchema = jsonColumn(libraryItemSchema)

/** An archive only adds and updates, so a tombstone is invalid in it. */
export async function readItemFile(fileSystem: FileSystem, path: string): Promise<LibraryItem> {
  const result = itemSchema.safeParse(await readJsonText(fileSystem, path))
  if (result.success && result.data.kind !== 'tombstone') return result.data
  throw createRefusal('damaged', `The item at path (${path}) is invalid`)
}

/** Returns a function that removes and returns the path of one file with the given checksum. */
async function indexByChecksum(
  fileSystem: FileSystem,
  directory: string,
  options: TaskOptions
): Promise<(sha256: string) => string> {
  const pathsByChecksum = new Map<string, string[]>()
  const entries = await fileSystem.listDirectory(directory).catch(rethrowAsRefusal('damaged'))
  for (const [index, entry] of entries.entries()) {
    throwIfAborted(options.signal)
    if (entry.isDirectory) continue
    const path = `${directory}/${entry.name}`
    const sha256 = await fileSystem.hashFile(path)
    const paths = pathsByChecksum.get(sha256) ?? []
    paths.push(path)
    pathsByChecksum.set(sha256, paths)
    options.onProgress?.((index + 1) / entries.length)
  }
  return (sha256) => {
    const path = pathsByChecksum.get(sha256)?.pop()
    if (path) return path
    throw createRefusal('damaged', `No file in directory (${directory}) has sha256 (${sha256})`)
  }
}

async function verifyItems(
  fileSystem: FileSystem,
  directory: string,
  options: TaskOptions
): Promise<UnpackedItem[]> {
  const manifest = await readManifest(fileSystem, directory)
  const takeItemPath = await indexByChecksum(
    fileSystem,
    `${directory}/${ITEMS_DIRECTORY}`,
    scaleProgress(options, 0, 0.2)
  )
  const takeOriginalPath = await indexByChecksum(
    fileSystem,
    `${directory}/${ORIGINALS_DIRECTORY}`,
    scaleProgress(options, 0.2, 1)
  )

  const items: UnpackedItem[] = []
  for (const checksum of manifest.item_checksums) {
    throwIfAborted(options.signal)
    const itemPath = takeItemPath(checksum)
    const item = await readItemFile(fileSystem, itemPath)
    const originalPath = item.kind === 'recording' ? takeOriginalPath(item.original.sha256) : null
    items.push({ itemPath, originalPath })
  }
  return items
}

/** Unpacks `file` inside `directory`, and rejects unless every item and original in it is intact. */
export async function unpackArchive(
  core: AppCore,
  file: IncomingFile,
  directory: string,
  options: TaskOptions
): Promise<UnpackedItem[]> {
  const archivePath = `${directory}/archive.zip`
  const contentDirectory = `${directory}/content`
  await ensureFreeSpace(core, file.sizeBytes ?? 0)
  await core.documentPicker.copyDocument(file, archivePath)
  await checkEntries(core, archivePath)
  await core.fileSystem.createDirectory(contentDirectory)
  await core.zipArchiver
    .extractArchive(archivePath, contentDirectory, scaleProgress(options, 0.1, 0.6))
    .catch(rethrowAsRefusal('damaged'))
  await core.fileSystem.deletePath(archivePath)
  return verifyItems(core.fileSystem, contentDirectory, scaleProgress(options, 0.6, 1))
}
