import type { AudioOutput } from '@/services/audioOutput'
import type { FakeEnvironment } from './fakeEnvironment'

export class FakeAudioOutput implements AudioOutput {
  constructor(readonly environment: FakeEnvironment) {}

  stopPlayback(): void {}
}
