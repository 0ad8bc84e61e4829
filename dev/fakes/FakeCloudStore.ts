import type { CloudStore } from '@/services/cloudStore'
import type { FakeEnvironment } from './fakeEnvironment'

export class FakeCloudStore implements CloudStore {
  constructor(readonly environment: FakeEnvironment) {}

  async listObjects(): Promise<string[]> {
    return []
  }
}
