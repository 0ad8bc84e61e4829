export interface Cipher {
  generateRandomBytes(byteCount: number): Promise<Uint8Array>
}

export interface KeyStore {
  readKey(): Promise<string | null>
}
