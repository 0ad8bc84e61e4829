import { allocateBytes } from '@/utils/allocateBytes'
import {
  NONCE_SIZE_BYTES,
  TAG_SIZE_BYTES,
  type Cipher,
  type CipherParameters,
} from './cryptography'

/**
 * Each call of `update` allocates its result, and Hermes keeps any buffer that is alive during a
 * minor collection until the next full one. Small slices bound that garbage.
 */
const SLICE_SIZE_BYTES = 32 * 1024

interface GcmStream<Bytes> {
  setAAD(associatedData: Bytes): unknown
  update(data: Bytes): Bytes
  final(): Bytes
}

/** The part of Node's crypto API that react-native-quick-crypto also provides. */
export interface NodeStyleCrypto<Bytes extends Uint8Array> {
  randomBytes(byteCount: number): Bytes
  createHmac(
    algorithm: 'sha256',
    key: string
  ): { update(message: string): { digest(encoding: 'hex'): string } }
  createEncryptor(key: Bytes, nonce: Bytes): GcmStream<Bytes> & { getAuthTag(): Bytes }
  createDecryptor(key: Bytes, nonce: Bytes): GcmStream<Bytes> & { setAuthTag(tag: Bytes): unknown }
  encodeText(text: string, encoding: 'utf8' | 'hex'): Bytes
  /** Returns a buffer over the same memory, whose `toString` decodes UTF-8. */
  wrapBytes(bytes: Uint8Array): Bytes
}

/** Holds the sealed format once, for the phones and for the host. */
export function createAesCipher<Bytes extends Uint8Array>(crypto: NodeStyleCrypto<Bytes>): Cipher {
  /** GCM is a stream mode: each call of `update` returns as many bytes as it takes. */
  function transformBytes(stream: GcmStream<Bytes>, input: Uint8Array, output: Uint8Array): void {
    for (let offset = 0; offset < input.length; offset += SLICE_SIZE_BYTES) {
      const slice = input.subarray(offset, offset + SLICE_SIZE_BYTES)
      output.set(stream.update(crypto.wrapBytes(slice)), offset)
    }
  }

  function decrypt(
    sealedBytes: Uint8Array,
    parameters: CipherParameters,
    buffer?: ArrayBuffer
  ): Bytes | null {
    const tagOffset = sealedBytes.length - TAG_SIZE_BYTES
    if (tagOffset < NONCE_SIZE_BYTES) return null
    // Copies, because a native binding may read a view's whole underlying buffer.
    const nonce = crypto.wrapBytes(Uint8Array.from(sealedBytes.subarray(0, NONCE_SIZE_BYTES)))
    const tag = crypto.wrapBytes(Uint8Array.from(sealedBytes.subarray(tagOffset)))

    const decryptor = crypto.createDecryptor(crypto.encodeText(parameters.key, 'hex'), nonce)
    decryptor.setAAD(crypto.encodeText(parameters.associatedData, 'utf8'))
    decryptor.setAuthTag(tag)
    const ciphertext = sealedBytes.subarray(NONCE_SIZE_BYTES, tagOffset)
    const plaintext = allocateBytes(ciphertext.length, buffer)
    transformBytes(decryptor, ciphertext, plaintext)
    try {
      decryptor.final()
      return crypto.wrapBytes(plaintext)
    } catch {
      return null
    }
  }

  return {
    generateRandomBytes: async (byteCount) => crypto.randomBytes(byteCount),
    computeHmac: async (key, message) =>
      crypto.createHmac('sha256', key).update(message).digest('hex'),
    async encrypt(plaintext, parameters, buffer) {
      const nonce = crypto.randomBytes(NONCE_SIZE_BYTES)
      const encryptor = crypto.createEncryptor(crypto.encodeText(parameters.key, 'hex'), nonce)
      encryptor.setAAD(crypto.encodeText(parameters.associatedData, 'utf8'))
      const bytes = typeof plaintext === 'string' ? crypto.encodeText(plaintext, 'utf8') : plaintext

      const tagOffset = NONCE_SIZE_BYTES + bytes.length
      const sealedBytes = allocateBytes(tagOffset + TAG_SIZE_BYTES, buffer)
      sealedBytes.set(nonce)
      transformBytes(encryptor, bytes, sealedBytes.subarray(NONCE_SIZE_BYTES))
      // Computes the tag, and returns no bytes.
      encryptor.final()
      sealedBytes.set(encryptor.getAuthTag(), tagOffset)
      return sealedBytes
    },
    decryptBytes: async (sealedBytes, parameters, buffer) =>
      decrypt(sealedBytes, parameters, buffer),
    decryptText: async (sealedBytes, parameters) =>
      decrypt(sealedBytes, parameters)?.toString() ?? null,
  }
}
