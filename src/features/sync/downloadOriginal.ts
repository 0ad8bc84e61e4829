import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import type { AppCore } from '@/features/runtime/appCore'
import { hasErrorCode, ServiceError } from '@/services/serviceError'
import { throwIfAborted, type TaskOptions } from '@/services/task'
import { listMissingObjects } from './cloud/cloudIndex'
import { CHUNK_SIZE_BYTES, DamagedObjectError, type Vault } from './cloud/vault'
import type { DownloadDirectory } from './downloadDirectory'
import type { RecordingItem } from './items/libraryItem'

/** Downloads start without the user, so they leave room to record. */
const RECORDING_RESERVE_BYTES = 200 * 1000 ** 2

export interface PullContext {
  core: AppCore
  vault: Vault
  downloadDirectory: DownloadDirectory
}

/** The phone that has the recording has not uploaded all of it, or the listing is late. */
export class MissingChunkError extends Error {}

/** Continues after the whole chunks that `path` already holds. */
async function downloadChunks(
  { core, vault }: PullContext,
  item: RecordingItem,
  path: string,
  options: TaskOptions
): Promise<void> {
  const { fileSystem } = core
  const chunks = await vault.listChunks(item)
  const names = chunks.map(({ name }) => name)
  if ((await listMissingObjects(core.database, names)).size > 0) throw new MissingChunkError()

  let offsetBytes = (await fileSystem.hasFile(path)) ? await fileSystem.getFileSize(path) : 0
  if (offsetBytes % CHUNK_SIZE_BYTES !== 0) {
    await fileSystem.deletePath(path)
    offsetBytes = 0
  }
  await ensureFreeSpace(core, item.original.size_bytes - offsetBytes + RECORDING_RESERVE_BYTES)
  for (const chunk of chunks.slice(offsetBytes / CHUNK_SIZE_BYTES)) {
    throwIfAborted(options.signal)
    if (!(await vault.downloadChunk(chunk, path))) throw new MissingChunkError()
    options.onProgress?.(chunk.offsetBytes / item.original.size_bytes)
  }

  const sizeBytes = await fileSystem.getFileSize(path)
  if (sizeBytes !== item.original.size_bytes) {
    await fileSystem.deletePath(path)
    throw new ServiceError('failed', `The system purged part of the download of id (${item.id})`)
  }
}

/** Returns the path of a verified temporary copy. A wrong checksum marks `recordName` as damaged. */
export async function downloadOriginal(
  context: PullContext,
  item: RecordingItem,
  recordName: string,
  options: TaskOptions
): Promise<string> {
  const { core, vault, downloadDirectory } = context
  const itemTag = await vault.computeItemTag(item.id)
  const path = `${await downloadDirectory.preparePath()}/${itemTag}-${item.original.sha256}`
  await downloadChunks(context, item, path, options).catch(async (error: unknown) => {
    if (hasErrorCode(error, 'disk-full')) await core.fileSystem.deletePath(path)
    throw error
  })
  if ((await core.fileSystem.hashFile(path)) === item.original.sha256) return path
  await core.fileSystem.deletePath(path)
  throw new DamagedObjectError(recordName)
}
