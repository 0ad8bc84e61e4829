import type { HostServices } from '@dev/host/hostServices'
import type { Alerts } from '@/services/userInterface'
import type { FakeControls } from './fakeControls'

/** What a fake is built from. Fakes use no Node or DOM API, so they run on every platform. */
export interface FakeEnvironment extends HostServices {
  controls: FakeControls
  alerts: Alerts
  /** Where the fake cloud keeps its objects. Two apps that share it act as two phones. */
  cloudDirectory: string
}
