import type { Transcriber } from '@/services/speech'
import type { FakeEnvironment } from './fakeEnvironment'

export class FakeTranscriber implements Transcriber {
  constructor(readonly environment: FakeEnvironment) {}

  async listLanguages(): Promise<string[]> {
    return []
  }
}
