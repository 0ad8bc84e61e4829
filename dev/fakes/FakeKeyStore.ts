import type { KeyStore } from '@/services/cryptography'
import type { FakeEnvironment } from './fakeEnvironment'

/** Keeps keys beside the settings, so that they survive a relaunch. Phones do not share them. */
export class FakeKeyStore implements KeyStore {
  constructor(readonly environment: FakeEnvironment) {}

  readKey(keyId: string): Promise<string | null> {
    return this.environment.settingsStorage.getItem(`keychain-${keyId}`)
  }

  writeKey(keyId: string, key: string): Promise<void> {
    return this.environment.settingsStorage.setItem(`keychain-${keyId}`, key)
  }

  deleteKey(keyId: string): Promise<void> {
    return this.environment.settingsStorage.removeItem(`keychain-${keyId}`)
  }
}
