import type { Synthesizer } from '@/services/speech'
import type { FakeEnvironment } from './fakeEnvironment'

export class FakeSynthesizer implements Synthesizer {
  constructor(readonly environment: FakeEnvironment) {}

  async listVoices(): Promise<unknown[]> {
    return []
  }
}
