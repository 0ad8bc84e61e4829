import type { FakeServices } from '@dev/fakes/createFakeServices'
import type { FakeEnvironment } from '@dev/fakes/fakeEnvironment'
import type { AudioCapture } from '@/services/audioCapture'

export function createPreviewAudioCapture(
  _environment: FakeEnvironment,
  fakes: FakeServices
): AudioCapture {
  return fakes.audioCapture
}
