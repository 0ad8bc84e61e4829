import { join } from 'node:path'
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices'
import {
  createFakeControls,
  type FakeControls,
  type FakeControlValues,
} from '@dev/fakes/fakeControls'
import { startRuntime, type AppRuntime } from '@/features/runtime/appRuntime'
import type { Services } from '@/services/services'
import { createHostServices } from './createHostServices'
import { ScriptedUser } from './ScriptedUser'

export interface HeadlessAppOptions {
  rootDirectory: string
  /** Defaults to a directory inside `rootDirectory`. */
  cloudDirectory?: string
  controls?: Partial<FakeControlValues>
  /** Returns the services to replace, for example to inject a failure or a clock. */
  overrideServices?: (services: Services) => Partial<Services>
}

/** The whole app under Node, without screens: for tests, benchmarks and commands. */
export interface HeadlessApp extends AppRuntime {
  rootDirectory: string
  controls: FakeControls
  fakes: FakeServices
  user: ScriptedUser
}

export async function startHeadlessApp(options: HeadlessAppOptions): Promise<HeadlessApp> {
  const { rootDirectory, cloudDirectory = join(rootDirectory, 'cloud') } = options
  const hostServices = createHostServices(rootDirectory)
  const controls = createFakeControls(options.controls)
  const user = new ScriptedUser()
  const fakes = createFakeServices({
    ...hostServices,
    controls,
    alerts: user.services.alerts,
    cloudDirectory,
  })
  const services = { ...fakes, ...user.services }
  const runtime = await startRuntime({ ...services, ...options.overrideServices?.(services) })

  let stopping: Promise<void> | undefined
  const stop = (): Promise<void> => (stopping ??= runtime.stop().then(hostServices.database.close))
  return { ...runtime, rootDirectory, controls, fakes, user, stop }
}
