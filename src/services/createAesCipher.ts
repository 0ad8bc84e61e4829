import type { Cipher, CipherParameters } from './cryptography'

const NONCE_SIZE_BYTES = 12
const TAG_SIZE_BYTES = 16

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
  function decrypt(sealedBytes: Uint8Array, parameters: CipherParameters): Bytes | null {
    const tagOffset = sealedBytes.length - TAG_SIZE_BYTES
    if (tagOffset < NONCE_SIZE_BYTES) return null
    // Copies, because a native binding may read a view's whole underlying buffer.
    const nonce = crypto.wrapBytes(Uint8Array.from(sealedBytes.subarray(0, NONCE_SIZE_BYTES)))
    const tag = crypto.wrapBytes(Uint8Array.from(sealedBytes.subarray(tagOffset)))

    const decryptor = crypto.createDecryptor(crypto.encodeText(parameters.key, 'hex'), nonce)
    decryptor.setAAD(crypto.encodeText(parameters.associatedData, 'utf8'))
    decryptor.setAuthTag(tag)
    const ciphertext = crypto.wrapBytes(sealedBytes.subarray(NONCE_SIZE_BYTES, tagOffset))
    const plaintext = decryptor.update(ciphertext)
    try {
      decryptor.final()
      return plaintext
    } catch {
      return null
    }
  }

  return {
    generateRandomBytes: async (byteCount) => crypto.randomBytes(byteCount),
    computeHmac: async (key, message) =>
      crypto.createHmac('sha256', key).update(message).digest('hex'),
    async encrypt(plaintext, parameters) {
      const nonce = crypto.randomBytes(NONCE_SIZE_BYTES)
      const encryptor = crypto.createEncryptor(crypto.encodeText(parameters.key, 'hex'), nonce)
      encryptor.setAAD(crypto.encodeText(parameters.associatedData, 'utf8'))
      const ciphertext = encryptor.update(
        typeof plaintext === 'string'
          ? crypto.encodeText(plaintext, 'utf8')
          : crypto.wrapBytes(plaintext)
      )
      // GCM is a stream mode: this call computes the tag and returns no bytes.
      encryptor.final()

      const sealedBytes = new Uint8Array(NONCE_SIZE_BYTES + ciphertext.length + TAG_SIZE_BYTES)
      sealedBytes.set(nonce)
      sealedBytes.set(ciphertext, NONCE_SIZE_BYTES)
      sealedBytes.set(encryptor.getAuthTag(), NONCE_SIZE_BYTES + ciphertext.length)
      return sealedBytes
    },
    decryptBytes: async (sealedBytes, parameters) => decrypt(sealedBytes, parameters),
    decryptText: async (sealedBytes, parameters) =>
      decrypt(sealedBytes, parameters)?.toString() ?? null,
  }
}
