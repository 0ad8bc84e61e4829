import type { KeyStore } from '@/services/cryptography'
import type { FakeEnvironment } from './fakeEnvironment'

export class FakeKeyStore implements KeyStore {
  constructor(readonly environment: FakeEnvironment) {}

  async readKey(): Promise<string | null> {
    return null
  }
}
