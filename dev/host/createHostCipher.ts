import { randomBytes } from 'node:crypto'
import type { Cipher } from '@/services/cryptography'

export function createHostCipher(): Cipher {
  return { generateRandomBytes: async (byteCount) => randomBytes(byteCount) }
}
