import type { QueryClient } from '@tanstack/react-query'
import { applyLocale } from '@/i18n'
import type { Services } from '@/services/services'
import { startRuntime, type AppRuntime } from './appRuntime'
import { createQueryClient } from './queryClient'

export interface LaunchedApp {
  runtime: AppRuntime
  queryClient: QueryClient
}

const launchesByServices = new WeakMap<Services, Promise<LaunchedApp>>()

async function startApp(services: Services): Promise<LaunchedApp> {
  const runtime = await startRuntime(services)
  return { runtime, queryClient: createQueryClient(runtime.database) }
}

/**
 * Starts the runtime once for `services`. Android can destroy and recreate the screens while a
 * recording continues, so the runtime outlives them. A failed launch can be tried again.
 */
export async function launchApp(services: Services): Promise<LaunchedApp> {
  // Android also recreates the screens when the language changes.
  await applyLocale(services.locale)
  const launch =
    launchesByServices.get(services) ??
    startApp(services).catch((error: unknown) => {
      launchesByServices.delete(services)
      throw error
    })
  launchesByServices.set(services, launch)
  return launch
}
