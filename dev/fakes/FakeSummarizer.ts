import type { Summarizer } from '@/services/speech'
import type { FakeEnvironment } from './fakeEnvironment'

export class FakeSummarizer implements Summarizer {
  constructor(readonly environment: FakeEnvironment) {}

  async isSupported(): Promise<boolean> {
    return false
  }
}
