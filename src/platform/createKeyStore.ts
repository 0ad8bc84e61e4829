import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  type BaseOptions,
} from 'react-native-keychain'
import type { KeyStore } from '@/services/cryptography'
import { rethrowAsServiceError } from '@/services/translateNativeError'

/** `cloudSync` is part of an iOS entry's identity, so every call passes it. Android ignores it. */
function buildEntryOptions(keyId: string): BaseOptions {
  return { service: `app.tonewell.sync.${keyId}`, cloudSync: true }
}

export function createKeyStore(): KeyStore {
  return {
    async readKey(keyId) {
      const entry = await getGenericPassword(buildEntryOptions(keyId)).catch(rethrowAsServiceError)
      return entry ? entry.password : null
    },
    async writeKey(keyId, key) {
      // Sync can run while the screen is locked.
      const options = { ...buildEntryOptions(keyId), accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK }
      await setGenericPassword(keyId, key, options).catch(rethrowAsServiceError)
    },
    async deleteKey(keyId) {
      await resetGenericPassword(buildEntryOptions(keyId)).catch(rethrowAsServiceError)
    },
  }
}
