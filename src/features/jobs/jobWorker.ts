import { z } from 'zod'
import { queryOneRow } from '@/database/rows'
import type { Database, SqlStatement } from '@/services/database'
import { hasErrorCode } from '@/services/serviceError'
import type { BackgroundWork } from '@/services/systemIntegration'
import { throwIfAborted, type TaskOptions } from '@/services/task'
import { createSerialRunner } from '@/utils/createSerialRunner'
import { logError } from '@/utils/logError'
import type { Job, JobKind } from './job'

/**
 * A job is abandoned after the process has died during this many of its attempts. A native crash
 * cannot be told from a kill by the user or the system, so the limit leaves room for those.
 */
export const MAX_ATTEMPT_COUNT = 4

export interface JobHandler {
  /**
   * Does one job, and records its own outcome. The job stays queued if it was aborted, and waits
   * for free space if it rejects with `disk-full`. Otherwise it is removed.
   */
  runJob(job: Job, options: Required<TaskOptions>): Promise<void>
  /** Records the failure of a job that reached `MAX_ATTEMPT_COUNT`. It must not process audio. */
  abandonJob(job: Job): Promise<void>
}

export interface JobProgress {
  recordingId: string
  fraction: number
}

interface JobWorkerOptions {
  kind: JobKind
  handler: JobHandler
  database: Database
  backgroundWork: BackgroundWork
  isPaused(): boolean
  getOpenRecordingId(): string | null
  onProgress(progress: JobProgress | null): void
}

/** Runs the jobs of one kind, one at a time. */
export interface JobWorker {
  /** Aborts the running job if it should no longer run, and starts the next one. */
  reviewJobs(): void
  waitUntilIdle(): Promise<void>
}

const jobSchema = z.object({ id: z.number(), recordingId: z.string(), attemptCount: z.number() })

type QueuedJob = z.infer<typeof jobSchema>

const RUNNABLE_JOBS = `
  SELECT jobs.id, recording_id AS recordingId, attempt_count AS attemptCount
  FROM jobs CROSS JOIN recordings ON recordings.id = recording_id
  WHERE kind = ? AND NOT is_waiting_for_space AND deleted_at IS NULL`

function buildAttemptCountStatement(job: Job, attemptCount: number): SqlStatement {
  return {
    sql: 'UPDATE jobs SET attempt_count = ? WHERE id = ?',
    parameters: [attemptCount, job.id],
  }
}

export function createJobWorker(options: JobWorkerOptions): JobWorker {
  const { kind, handler, database } = options
  let runningJob: (Job & { controller: AbortController }) | null = null

  function findJob(recordingId: string | null): Promise<Job | null> {
    return queryOneRow(database, jobSchema, `${RUNNABLE_JOBS} AND recording_id = ?`, [
      kind,
      recordingId,
    ])
  }

  async function findNextJob(): Promise<QueuedJob | null> {
    const sql = `${RUNNABLE_JOBS} ORDER BY recording_id IS ? DESC, created_at DESC LIMIT 1`
    const job = await queryOneRow(database, jobSchema, sql, [kind, options.getOpenRecordingId()])
    return options.isPaused() ? null : job
  }

  async function attemptJob(job: QueuedJob, taskOptions: Required<TaskOptions>): Promise<void> {
    if (job.attemptCount >= MAX_ATTEMPT_COUNT) return handler.abandonJob(job)
    // The attempt is counted first, because no code runs after a crash.
    await database.executeBatch([buildAttemptCountStatement(job, job.attemptCount + 1)])
    throwIfAborted(taskOptions.signal)
    await handler.runJob(job, taskOptions)
  }

  async function executeJob(
    job: QueuedJob,
    reportProgress: (fraction: number) => void
  ): Promise<void> {
    const controller = new AbortController()
    const onProgress = (fraction: number): void => {
      reportProgress(fraction)
      options.onProgress({ recordingId: job.recordingId, fraction })
    }
    runningJob = { ...job, controller }
    // The job may have been replaced since it was selected.
    scheduleReview()
    onProgress(0)

    const parameters = [job.id]
    const restoreAttemptCount = buildAttemptCountStatement(job, job.attemptCount)
    let statements: SqlStatement[] = [{ sql: 'DELETE FROM jobs WHERE id = ?', parameters }]
    try {
      await attemptJob(job, { signal: controller.signal, onProgress })
    } catch (error) {
      if (controller.signal.aborted) {
        statements = [restoreAttemptCount]
      } else if (hasErrorCode(error, 'disk-full')) {
        const sql = 'UPDATE jobs SET is_waiting_for_space = 1 WHERE id = ?'
        statements = [restoreAttemptCount, { sql, parameters }]
      } else {
        logError(error)
      }
    } finally {
      runningJob = null
      options.onProgress(null)
    }
    await database.executeBatch(statements)
  }

  const executor = createSerialRunner(async () => {
    if (!(await findNextJob())) return
    await options.backgroundWork.runInBackground('processing', async (reportProgress) => {
      for (let job = await findNextJob(); job; job = await findNextJob()) {
        await executeJob(job, reportProgress)
      }
    })
  })

  async function shouldAbort(job: Job): Promise<boolean> {
    if (options.isPaused() || (await findJob(job.recordingId))?.id !== job.id) return true
    // Only a render keeps the user waiting, so only a render yields to the open recording.
    if (kind !== 'render' || job.recordingId === options.getOpenRecordingId()) return false
    return (await findJob(options.getOpenRecordingId())) !== null
  }

  const reviewer = createSerialRunner(async () => {
    const job = runningJob
    if (job && (await shouldAbort(job))) job.controller.abort()
  })

  function scheduleReview(): void {
    reviewer.requestRun().catch(logError)
  }

  return {
    reviewJobs() {
      scheduleReview()
      if (!options.isPaused()) executor.requestRun().catch(logError)
    },
    async waitUntilIdle() {
      await executor.waitUntilIdle()
      await reviewer.waitUntilIdle()
    },
  }
}
