import { jsonColumn } from '@/database/rows'
import type { Cipher } from '@/services/cryptography'
import type { Services } from '@/services/services'
import {
  DamagedItemError,
  libraryItemSchema,
  type LibraryItem,
  type RecordingItem,
} from '../items/libraryItem'
import { createChunkBufferPool } from './chunkBuffers'
import { buildObjectName, KEY_ID_LENGTH, OBJECT_TYPES, TAG_LENGTH } from './objectNames'

export const CHUNK_SIZE_BYTES = 1024 ** 2

/** One encrypted part of an original. */
export interface Chunk {
  name: string
  offsetBytes: number
  sizeBytes: number
  associatedData: string
}

export class DamagedObjectError extends DamagedItemError {
  readonly objectName: string

  constructor(objectName: string) {
    super(`objectName (${objectName}) fails authentication or validation`)
    this.objectName = objectName
  }
}

/** The cloud store under one key: names its objects, encrypts them and authenticates them. */
export interface Vault {
  keyId: string
  computeItemTag(itemId: string): Promise<string>
  /** Equal items get equal names on every phone. */
  buildRecordName(item: LibraryItem): Promise<string>
  putRecord(name: string, item: LibraryItem): Promise<void>
  /** Resolves to null for a missing object, and rejects with a `DamagedObjectError`. */
  getRecord(name: string): Promise<LibraryItem | null>
  listChunks(item: RecordingItem): Promise<Chunk[]>
  /** Reads `chunk` from the original at `path`. Rejects with a `DamagedItemError` if that is too short. */
  uploadChunk(chunk: Chunk, path: string): Promise<void>
  /** Appends `chunk` to `path`. Resolves to false for a missing object, and rejects with a `DamagedObjectError`. */
  downloadChunk(chunk: Chunk, path: string): Promise<boolean>
}

const recordSchema = jsonColumn(libraryItemSchema)

export async function computeKeyId(cipher: Cipher, recoveryCode: string): Promise<string> {
  return (await cipher.computeHmac(recoveryCode, 'tonewell key id')).slice(0, KEY_ID_LENGTH)
}

export async function openVault(
  { cipher, cloudStore, fileSystem }: Pick<Services, 'cipher' | 'cloudStore' | 'fileSystem'>,
  recoveryCode: string,
  signal?: AbortSignal
): Promise<Vault> {
  const keyId = await computeKeyId(cipher, recoveryCode)
  const key = await cipher.computeHmac(recoveryCode, 'tonewell content key')
  const namingKey = await cipher.computeHmac(recoveryCode, 'tonewell naming key')
  const runWithBuffers = createChunkBufferPool(CHUNK_SIZE_BYTES)

  async function computeTag(message: string): Promise<string> {
    return (await cipher.computeHmac(namingKey, message)).slice(0, TAG_LENGTH)
  }
  const computeItemTag = (itemId: string): Promise<string> => computeTag(`item ${itemId}`)

  return {
    keyId,
    computeItemTag,
    async buildRecordName(item) {
      const isReferenced = item.kind === 'profile' || item.kind === 'collection'
      return buildObjectName({
        keyId,
        type: isReferenced ? OBJECT_TYPES.referencedRecord : OBJECT_TYPES.record,
        itemTag: await computeItemTag(item.id),
        suffix: await computeTag(`record ${JSON.stringify(item)}`),
      })
    },
    async putRecord(name, item) {
      const sealedBytes = await cipher.encrypt(JSON.stringify(item), { key, associatedData: name })
      await cloudStore.putObject(name, sealedBytes, signal)
    },
    async getRecord(name) {
      const sealedBytes = await cloudStore.getObject(name, signal)
      if (!sealedBytes) return null
      const text = await cipher.decryptText(sealedBytes, { key, associatedData: name })
      const result = recordSchema.safeParse(text)
      if (!result.success) throw new DamagedObjectError(name)
      return result.data
    },
    async listChunks({ id, original }) {
      const itemTag = await computeItemTag(id)
      const originalTag = await computeTag(`original ${id} ${original.sha256}`)
      const chunkCount = Math.ceil(original.size_bytes / CHUNK_SIZE_BYTES)
      return Array.from({ length: chunkCount }, (_, index) => {
        const suffix = `${originalTag}-${index}`
        const name = buildObjectName({ keyId, type: OBJECT_TYPES.chunk, itemTag, suffix })
        const offsetBytes = index * CHUNK_SIZE_BYTES
        const sizeBytes = Math.min(CHUNK_SIZE_BYTES, original.size_bytes - offsetBytes)
        return { name, offsetBytes, sizeBytes, associatedData: `${name} ${index}/${chunkCount}` }
      })
    },
    uploadChunk: ({ name, associatedData, offsetBytes, sizeBytes }, path) =>
      runWithBuffers(async (buffers) => {
        const bytes = await fileSystem.readBytes(path, offsetBytes, sizeBytes, buffers.plaintext)
        if (bytes.length !== sizeBytes) {
          throw new DamagedItemError(
            `The original at path (${path}) is shorter than its row states`
          )
        }
        const sealedBytes = await cipher.encrypt(bytes, { key, associatedData }, buffers.sealed)
        await cloudStore.putObject(name, sealedBytes, signal)
      }),
    downloadChunk: ({ name, associatedData, sizeBytes }, path) =>
      runWithBuffers(async (buffers) => {
        const sealedBytes = await cloudStore.getObject(name, signal, buffers.sealed)
        if (!sealedBytes) return false
        const bytes = await cipher.decryptBytes(
          sealedBytes,
          { key, associatedData },
          buffers.plaintext
        )
        if (bytes?.length !== sizeBytes) throw new DamagedObjectError(name)
        await fileSystem.appendBytes(path, bytes)
        return true
      }),
  }
}
