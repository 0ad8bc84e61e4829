import type { Services } from '@/services/services'
import { createFakeAudioProcessor } from './createFakeAudioProcessor'
import { FakeAudioCapture } from './FakeAudioCapture'
import { FakeAudioOutput } from './FakeAudioOutput'
import { FakeBilling } from './FakeBilling'
import { FakeCloudStore } from './FakeCloudStore'
import type { FakeEnvironment } from './fakeEnvironment'
import { FakeKeyStore } from './FakeKeyStore'
import { FakeSummarizer } from './FakeSummarizer'
import { FakeSynthesizer } from './FakeSynthesizer'
import { FakeSystemRequests } from './FakeSystemRequests'
import { FakeTranscriber } from './FakeTranscriber'
import { overrideMethods } from './overrideMethods'

/** The services that show something to the user, which the preview and the tests each supply. */
export type PresentationServices = Pick<
  Services,
  'appLifecycle' | 'clipboard' | 'documentPicker' | 'links' | 'locale' | 'shareSheet' | 'splash'
>

export interface FakeServices extends Omit<Services, keyof PresentationServices> {
  audioCapture: FakeAudioCapture
  audioOutput: FakeAudioOutput
  billing: FakeBilling
  cloudStore: FakeCloudStore
  keyStore: FakeKeyStore
  summarizer: FakeSummarizer
  synthesizer: FakeSynthesizer
  systemRequests: FakeSystemRequests
  transcriber: FakeTranscriber
}

const FREE_SPACE_BYTES = { low: 150_000_000, critical: 40_000_000 }

/** Returns the host's services together with the fakes, all driven by `environment.controls`. */
export function createFakeServices(environment: FakeEnvironment): FakeServices {
  const { controls, fileSystem } = environment
  return {
    alerts: environment.alerts,
    audioCapture: new FakeAudioCapture(environment),
    audioOutput: new FakeAudioOutput(environment),
    audioProcessor: createFakeAudioProcessor(environment),
    backgroundWork: { runInBackground: (_kind, work) => work(() => undefined) },
    billing: new FakeBilling(environment),
    cipher: environment.cipher,
    clock: { getTimeMs: () => Date.now() },
    cloudStore: new FakeCloudStore(environment),
    database: environment.database,
    fileSystem: overrideMethods(fileSystem, {
      async getFreeSpaceBytes() {
        const { freeSpace } = controls.getState()
        return freeSpace === 'real' ? fileSystem.getFreeSpaceBytes() : FREE_SPACE_BYTES[freeSpace]
      },
    }),
    haptics: { playHaptic: () => undefined },
    keyStore: new FakeKeyStore(environment),
    networkStatus: {
      isOnline: async () => controls.getState().network === 'online',
      subscribeToConnectivity: (listener) =>
        controls.subscribe((values, previousValues) => {
          if (values.network !== previousValues.network) listener(values.network === 'online')
        }),
    },
    settingsStorage: environment.settingsStorage,
    summarizer: new FakeSummarizer(environment),
    synthesizer: new FakeSynthesizer(environment),
    systemRequests: new FakeSystemRequests(),
    transcriber: new FakeTranscriber(environment),
    zipArchiver: environment.zipArchiver,
  }
}
