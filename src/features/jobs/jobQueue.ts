import { createStore, type StoreApi } from 'zustand/vanilla'
import { subscribeToTables, type ObservedDatabase } from '@/database/observeDatabase'
import type { BackgroundWork } from '@/services/systemIntegration'
import { JOB_KINDS, type JobKind } from './job'
import { createJobWorker, type JobHandler, type JobProgress, type JobWorker } from './jobWorker'

/**
 * Runs the rows of the `jobs` table: the open recording first, then newest first. Each kind has its
 * own worker, so a transcription never delays a render.
 */
export interface JobQueue {
  /** The progress of the running job of each kind. */
  progress: StoreApi<Partial<Record<JobKind, JobProgress | null>>>
  start(handlers: Record<JobKind, JobHandler>): void
  /** Puts this recording's jobs first, until the returned function is called. */
  prioritizeRecording(recordingId: string): () => void
  /** Aborts the running jobs and holds the queue, until the returned function is called. */
  pauseJobs(): () => void
  /** Retries the jobs that stopped for lack of free space. */
  retryWaitingJobs(): Promise<void>
  /** Resolves when no job is running or can start. */
  waitUntilIdle(): Promise<void>
}

export function createJobQueue(
  database: ObservedDatabase,
  backgroundWork: BackgroundWork
): JobQueue {
  const progress: JobQueue['progress'] = createStore(() => ({}))
  const pauseTokens = new Set<object>()
  let openRecordings: { recordingId: string }[] = []
  let workers: JobWorker[] = []
  let reviewCount = 0

  function reviewJobs(): void {
    reviewCount += 1
    workers.forEach((worker) => worker.reviewJobs())
  }

  return {
    progress,
    start(handlers) {
      workers = JOB_KINDS.map((kind) =>
        createJobWorker({
          kind,
          handler: handlers[kind],
          database,
          backgroundWork,
          isPaused: () => pauseTokens.size > 0,
          getOpenRecordingId: () => openRecordings.at(-1)?.recordingId ?? null,
          onProgress: (jobProgress) => progress.setState({ [kind]: jobProgress }),
        })
      )
      subscribeToTables(database, ['jobs', 'recordings'], reviewJobs)
      reviewJobs()
    },
    prioritizeRecording(recordingId) {
      const openRecording = { recordingId }
      openRecordings.push(openRecording)
      reviewJobs()
      return () => {
        openRecordings = openRecordings.filter((other) => other !== openRecording)
      }
    },
    pauseJobs() {
      const token = {}
      pauseTokens.add(token)
      reviewJobs()
      return () => {
        pauseTokens.delete(token)
        reviewJobs()
      }
    },
    retryWaitingJobs: () =>
      database.executeBatch([
        { sql: 'UPDATE jobs SET is_waiting_for_space = 0 WHERE is_waiting_for_space' },
      ]),
    async waitUntilIdle() {
      // A job can queue a job for a worker that was idle.
      let awaitedReviewCount
      while (awaitedReviewCount !== reviewCount) {
        awaitedReviewCount = reviewCount
        await Promise.all(workers.map((worker) => worker.waitUntilIdle()))
      }
    },
  }
}
