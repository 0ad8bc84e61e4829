import { createStore, type StoreApi } from 'zustand/vanilla'
import { subscribeToTables } from '@/database/observeDatabase'
import type { AppCore } from '@/features/runtime/appCore'
import type { SqlStatement } from '@/services/database'
import type { Unsubscribe } from '@/services/task'
import { createSerialRunner } from '@/utils/createSerialRunner'
import { createTaskQueue } from '@/utils/createTaskQueue'
import { logError } from '@/utils/logError'
import { createDownloadDirectory } from './downloadDirectory'
import { runSyncPass, type SyncProblem } from './runSyncPass'
import {
  EMPTY_SYNC_SUMMARY,
  hasUnsyncedItems,
  readSyncSummary,
  updateSyncStates,
  type SyncSummary,
} from './syncSummary'

export interface SyncStatus extends SyncSummary {
  /** From 0 to 1, in steps of 0.01, while a pass runs. */
  progressFraction: number | null
  /** The outcome of the last pass. It stays during a retry. */
  problem: SyncProblem | null
}

/** Decides when a sync pass runs, and holds its status. */
export interface SyncEngine {
  status: StoreApi<SyncStatus>
  /** Called once at launch. It never waits for the network. */
  start(): Promise<void>
  stop(): Promise<void>
  /** Runs a pass that also retries damaged items. Its outcome is in `status`. */
  syncNow(): Promise<void>
  /** Aborts the running pass, runs `work` with no pass beside it, and then starts a new one. */
  runPaused<Result>(work: () => Promise<Result>): Promise<Result>
}

/** Gathers a burst of changes into one pass. */
const CHANGE_DELAY_MS = 1500
const FIRST_RETRY_DELAY_MS = 10_000
const POLL_INTERVAL_MS = 5 * 60_000

// prettier-ignore
const WATCHED_TABLES = [
  'recordings', 'recording_tags', 'markers', 'transcripts', 'transcript_segments', 'chapters',
  'profiles', 'collections',
]

const CLEAR_ERRORS: SqlStatement[] = [
  { sql: 'UPDATE sync_items SET has_error = 0 WHERE has_error' },
  { sql: "UPDATE cloud_objects SET state = 'listed', damaged_name = NULL WHERE state = 'damaged'" },
]

export function createSyncEngine(core: AppCore): SyncEngine {
  const { database, settings } = core
  const status = createStore<SyncStatus>(() => ({
    ...EMPTY_SYNC_SUMMARY,
    progressFraction: null,
    problem: null,
  }))
  const downloadDirectory = createDownloadDirectory(core.fileSystem)
  const enqueuePausedWork = createTaskQueue()
  const isEnabled = (): boolean => settings.state.getState().isSyncEnabled
  let subscriptions: Unsubscribe[] = []
  let passController: AbortController | null = null
  let timer: ReturnType<typeof setTimeout> | undefined
  let pauseCount = 0
  let retryCount = 0
  let shouldClearErrors = true
  let isInForeground = true

  async function refreshStatus(): Promise<void> {
    const { problem } = status.getState()
    const queuedState = problem === null || problem === 'offline' ? 'uploading' : 'error'
    await updateSyncStates(database, isEnabled() ? queuedState : 'local')
    status.setState(await readSyncSummary(database))
  }

  function schedulePass(delayMs: number): void {
    clearTimeout(timer)
    if (pauseCount === 0) timer = setTimeout(requestPass, delayMs)
  }

  function scheduleNextPass(): void {
    const { problem, queuedCount, incompleteCount } = status.getState()
    if (!problem && isEnabled() && queuedCount > 0) return schedulePass(CHANGE_DELAY_MS)
    const needsRetry = problem !== null || incompleteCount > 0
    const retryDelayMs = needsRetry ? FIRST_RETRY_DELAY_MS * 2 ** retryCount : Infinity
    retryCount = needsRetry ? retryCount + 1 : 0
    if (isInForeground) schedulePass(Math.min(retryDelayMs, POLL_INTERVAL_MS))
  }

  async function executePass({ signal }: AbortController): Promise<void> {
    await refreshStatus()
    if (!isEnabled() && !status.getState().isCloudDeletionQueued) return
    status.setState({ progressFraction: 0 })
    // A full disk can refuse this write, and the pass then reports it.
    if (shouldClearErrors) await database.executeBatch(CLEAR_ERRORS).catch(() => undefined)
    shouldClearErrors = false

    const problem = await core.backgroundWork.runInBackground('sync', (reportProgress) =>
      runSyncPass(core, {
        signal,
        downloadDirectory,
        onKeySelected: refreshStatus,
        onProgress(fraction) {
          reportProgress(fraction)
          status.setState({ progressFraction: Math.floor(fraction * 100) / 100 })
        },
      })
    )
    if (signal.aborted) return
    status.setState({ problem })
    await refreshStatus().finally(scheduleNextPass)
  }

  const passRunner = createSerialRunner(async () => {
    if (pauseCount > 0) return
    clearTimeout(timer)
    passController = new AbortController()
    await executePass(passController).catch(logError)
    passController = null
    status.setState({ progressFraction: null })
  })

  function requestPass(): void {
    void passRunner.requestRun()
  }

  // A running pass writes these tables itself, and looks at the queue when it ends.
  const changeObserver = createSerialRunner(async () => {
    if (pauseCount > 0 || passController || !isEnabled()) return
    if (!(await hasUnsyncedItems(database))) return
    const previousCount = status.getState().queuedCount
    await refreshStatus()
    const { queuedCount, problem } = status.getState()
    if (queuedCount > (problem ? previousCount : 0)) schedulePass(CHANGE_DELAY_MS)
  })

  async function pausePasses(): Promise<void> {
    pauseCount += 1
    clearTimeout(timer)
    passController?.abort()
    await Promise.all([passRunner.waitUntilIdle(), changeObserver.waitUntilIdle()])
  }

  return {
    status,
    async start() {
      subscriptions = [
        subscribeToTables(database, WATCHED_TABLES, () => {
          changeObserver.requestRun().catch(logError)
        }),
        subscribeToTables(database, ['missing_originals'], () => {
          if (isEnabled()) requestPass()
        }),
        settings.state.subscribe((values, previousValues) => {
          if (values.isSyncEnabled === previousValues.isSyncEnabled) return
          status.setState({ problem: null })
          requestPass()
        }),
        core.networkStatus.subscribeToConnectivity((isOnline) => {
          // A transfer can wait for minutes before it fails by itself.
          if (!isOnline) passController?.abort()
          requestPass()
        }),
        core.appLifecycle.subscribeToForeground((isActive) => {
          isInForeground = isActive
          // Android stops timers in the background, so queued changes leave now.
          if (isActive || status.getState().queuedCount > 0) requestPass()
        }),
      ]
      requestPass()
    },
    async stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe())
      await pausePasses()
    },
    async syncNow() {
      await enqueuePausedWork(async () => undefined)
      shouldClearErrors = true
      retryCount = 0
      await passRunner.requestRun()
    },
    runPaused(work) {
      const pause = pausePasses()
      return enqueuePausedWork(() =>
        pause.then(work).finally(() => {
          pauseCount -= 1
          requestPass()
        })
      )
    },
  }
}
