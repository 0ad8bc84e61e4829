import { NONCE_SIZE_BYTES, TAG_SIZE_BYTES } from '@/services/cryptography'

interface ChunkBuffers {
  plaintext: ArrayBuffer
  sealed: ArrayBuffer
}

type RunWithBuffers = <Result>(work: (buffers: ChunkBuffers) => Promise<Result>) => Promise<Result>

/**
 * Returns a function that gives each running `work` its own buffers, and reuses them afterwards.
 * With new buffers for each chunk, Hermes accumulates garbage of several times its live heap.
 */
export function createChunkBufferPool(chunkSizeBytes: number): RunWithBuffers {
  const idleBuffers: ChunkBuffers[] = []

  return async (work) => {
    const buffers = idleBuffers.pop() ?? {
      plaintext: new ArrayBuffer(chunkSizeBytes),
      sealed: new ArrayBuffer(NONCE_SIZE_BYTES + chunkSizeBytes + TAG_SIZE_BYTES),
    }
    try {
      return await work(buffers)
    } finally {
      idleBuffers.push(buffers)
    }
  }
}
