export interface CipherParameters {
  /** 256 bits, as hexadecimal. */
  key: string
  /** Authenticated, but not stored: decryption fails unless it is given the same text. */
  associatedData: string
}

export const NONCE_SIZE_BYTES = 12
export const TAG_SIZE_BYTES = 16

/** AES-256-GCM and HMAC-SHA-256. Text is encoded as UTF-8. A result may be a view of `buffer`. */
export interface Cipher {
  generateRandomBytes(byteCount: number): Promise<Uint8Array>
  /** Returns the digest as lower-case hexadecimal. */
  computeHmac(key: string, message: string): Promise<string>
  /** Returns a random nonce, the ciphertext and the tag, in that order. */
  encrypt(
    plaintext: Uint8Array | string,
    parameters: CipherParameters,
    buffer?: ArrayBuffer
  ): Promise<Uint8Array>
  /** Resolves to null when `sealedBytes` fails authentication. */
  decryptBytes(
    sealedBytes: Uint8Array,
    parameters: CipherParameters,
    buffer?: ArrayBuffer
  ): Promise<Uint8Array | null>
  /** Resolves to null when `sealedBytes` fails authentication. */
  decryptText(sealedBytes: Uint8Array, parameters: CipherParameters): Promise<string | null>
}

/** The keychain. Each key has its own entry, so that a new key never replaces another. */
export interface KeyStore {
  readKey(keyId: string): Promise<string | null>
  writeKey(keyId: string, key: string): Promise<void>
  /** Accepts a missing entry. */
  deleteKey(keyId: string): Promise<void>
}
