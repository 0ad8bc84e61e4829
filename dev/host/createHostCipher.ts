import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto'
import { createAesCipher } from '@/services/createAesCipher'
import type { Cipher } from '@/services/cryptography'

export function createHostCipher(): Cipher {
  return createAesCipher<Buffer>({
    randomBytes,
    createHmac,
    createEncryptor: (key, nonce) => createCipheriv('aes-256-gcm', key, nonce),
    createDecryptor: (key, nonce) => createDecipheriv('aes-256-gcm', key, nonce),
    encodeText: (text, encoding) => Buffer.from(text, encoding),
    wrapBytes: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
  })
}
