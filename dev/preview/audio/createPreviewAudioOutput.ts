import type { FakeServices } from '@dev/fakes/createFakeServices'
import type { FakeEnvironment } from '@dev/fakes/fakeEnvironment'
import type { AudioOutput } from '@/services/audioOutput'

export function createPreviewAudioOutput(
  _environment: FakeEnvironment,
  fakes: FakeServices
): AudioOutput {
  return fakes.audioOutput
}
