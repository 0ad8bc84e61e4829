import { migrateDatabase } from '@/database/migrateDatabase'
import { observeDatabase, type ObservedDatabase } from '@/database/observeDatabase'
import { createAudioCache, type AudioCache } from '@/features/cache/audioCache'
import { createFileCollector, type FileCollector } from '@/features/files/fileCollector'
import { createJobQueue, type JobQueue } from '@/features/jobs/jobQueue'
import { loadSettingsStore, type SettingsStore } from '@/features/settings/settingsStore'
import type { Services } from '@/services/services'

/** What feature logic runs on: the services, and the state that all features share. */
export interface AppCore extends Services {
  database: ObservedDatabase
  settings: SettingsStore
  fileCollector: FileCollector
  audioCache: AudioCache
  jobQueue: JobQueue
}

export async function createAppCore(services: Services): Promise<AppCore> {
  const { fileSystem, clock } = services
  await migrateDatabase(services.database)
  const settings = await loadSettingsStore(services.settingsStorage)
  const database = observeDatabase(services.database)
  const fileCollector = createFileCollector(database, fileSystem)
  const audioCache = createAudioCache({ database, fileSystem, fileCollector }, clock)
  const jobQueue = createJobQueue(database, services.backgroundWork)
  return { ...services, database, settings, fileCollector, audioCache, jobQueue }
}
