import type { AudioCapture } from '@/services/audioCapture'
import type { FakeEnvironment } from './fakeEnvironment'

export class FakeAudioCapture implements AudioCapture {
  constructor(readonly environment: FakeEnvironment) {}

  async requestPermission(): Promise<boolean> {
    return true
  }
}
