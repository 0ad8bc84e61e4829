import type { Cipher } from '@/services/cryptography'

/** Crockford's base 32, which omits the letters that are mistaken for digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
const CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{32}$/

/** 5 bits a character, so 160 bits. */
export const RECOVERY_CODE_LENGTH = 32

export async function generateRecoveryCode(cipher: Cipher): Promise<string> {
  const bytes = await cipher.generateRandomBytes(RECOVERY_CODE_LENGTH)
  // 256 is a multiple of the alphabet's length, so the remainder has no bias.
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('')
}

/** Accepts any case and separators, and the letters O, I and L for digits. Null when malformed. */
export function parseRecoveryCode(text: string): string | null {
  const code = text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
  return CODE_PATTERN.test(code) ? code : null
}

export function splitRecoveryCode(code: string): string[] {
  return code.match(/.{4}/g) ?? []
}
