import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'react-native-quick-crypto'
import { createAesCipher } from '@/services/createAesCipher'
import type { Cipher } from '@/services/cryptography'

export function createCipher(): Cipher {
  return createAesCipher<Buffer>({
    randomBytes: (byteCount) => randomBytes(byteCount),
    createHmac,
    createEncryptor: (key, nonce) => createCipheriv('aes-256-gcm', key, nonce),
    createDecryptor: (key, nonce) => createDecipheriv('aes-256-gcm', key, nonce),
    encodeText: (text, encoding) => Buffer.from(text, encoding),
    wrapBytes: (bytes) => Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length),
  })
}
