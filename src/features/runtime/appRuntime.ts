import { createPurchaseManager, type PurchaseManager } from '@/features/billing/purchaseManager'
import { deleteUnfinishedCacheFiles } from '@/features/cache/cacheSpace'
import { DROP_UNFLUSHED_ENTRIES, flushCacheEntries } from '@/features/cache/flushCacheEntries'
import { finishDataDeletion } from '@/features/data-deletion/deleteAllData'
import { RESET_INTERRUPTED_RENDERS } from '@/features/enhancement/renderRequests'
import { abandonRenderJob, runRenderJob } from '@/features/enhancement/runRenderJob'
import { RELEASE_STAGED_ORIGINALS } from '@/features/files/originalFiles'
import { deleteTemporaryFiles } from '@/features/files/temporaryFiles'
import { createImportQueue, type ImportQueue } from '@/features/import/importQueue'
import { ensureDefaultProfile } from '@/features/profiles/profile'
import { createRecorder, type Recorder } from '@/features/recorder/recorder'
import { purgeExpiredRecordings } from '@/features/recordings/recentlyDeleted'
import { abandonEncodeJob, runEncodeJob } from '@/features/recordings/runEncodeJob'
import { createSearchIndexer, type SearchIndexer } from '@/features/search/searchIndexer'
import { abandonSuggestJob, runSuggestJob } from '@/features/suggestions/runSuggestJob'
import { createSyncEngine, type SyncEngine } from '@/features/sync/syncEngine'
import { retrySpeechJobsOnForeground } from '@/features/transcripts/retryOnForeground'
import { abandonTranscribeJob, runTranscribeJob } from '@/features/transcripts/runTranscribeJob'
import type { Services } from '@/services/services'
import { logError } from '@/utils/logError'
import { createAppCore, type AppCore } from './appCore'

/** The running app without its screens: the core, and the controllers that outlive a screen. */
export interface AppRuntime extends AppCore {
  recorder: Recorder
  importQueue: ImportQueue
  purchaseManager: PurchaseManager
  searchIndexer: SearchIndexer
  syncEngine: SyncEngine
  /** Ends all background work. Queued jobs stay queued. */
  stop(): Promise<void>
}

/** Removes what a killed process left behind. Temporary files go first, to free a full disk. */
async function recoverStorage(core: AppCore): Promise<void> {
  await deleteTemporaryFiles(core.fileSystem)
  await deleteUnfinishedCacheFiles(core)
  await core.database.executeBatch([
    RELEASE_STAGED_ORIGINALS,
    RESET_INTERRUPTED_RENDERS,
    DROP_UNFLUSHED_ENTRIES,
  ])
  await ensureDefaultProfile(core)
  await finishDataDeletion(core).catch(logError)
}

export async function startRuntime(services: Services): Promise<AppRuntime> {
  const core = await createAppCore(services)
  await recoverStorage(core)
  await purgeExpiredRecordings(core)

  const recorder = createRecorder(core)
  const importQueue = createImportQueue(core)
  const purchaseManager = createPurchaseManager(core)
  const searchIndexer = createSearchIndexer(core.database)
  const syncEngine = createSyncEngine(core)
  await recorder.start()
  await purchaseManager.start()
  await syncEngine.start()
  core.jobQueue.start({
    render: {
      runJob: (job, options) => runRenderJob(core, job, options),
      abandonJob: (job) => abandonRenderJob(core, job),
    },
    encode: {
      runJob: (job, options) => runEncodeJob(core, job, options),
      abandonJob: (job) => abandonEncodeJob(core, job),
    },
    transcribe: {
      runJob: (job, options) => runTranscribeJob(core, job, options),
      abandonJob: (job) => abandonTranscribeJob(core, job),
    },
    suggest: {
      runJob: (job, options) => runSuggestJob(core, job, options),
      abandonJob: (job) => abandonSuggestJob(core, job),
    },
  })
  const stopSpeechRetries = retrySpeechJobsOnForeground(core)
  const stopMaintenance = core.appLifecycle.subscribeToForeground((isInForeground) => {
    // The user may have freed space while away. Purging also retries the jobs that wait for it.
    if (isInForeground) purgeExpiredRecordings(core).catch(logError)
    else flushCacheEntries(core).catch(logError)
  })

  async function stop(): Promise<void> {
    stopSpeechRetries()
    stopMaintenance()
    core.jobQueue.pauseJobs()
    await Promise.all([
      recorder.stop(),
      importQueue.stop(),
      purchaseManager.stop(),
      syncEngine.stop(),
    ])
    await core.jobQueue.waitUntilIdle()
    await searchIndexer.stop()
    await core.fileCollector.stop()
  }

  return { ...core, recorder, importQueue, purchaseManager, searchIndexer, syncEngine, stop }
}
