import { flushCacheEntries } from '@/features/cache/flushCacheEntries'
import { retryAfterPurge } from '@/features/cache/retryAfterPurge'
import type { Job } from '@/features/jobs/job'
import { enhanceErrorCodeSchema, type Recording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import { ServiceError } from '@/services/serviceError'
import type { TaskOptions } from '@/services/task'
import { acquireEnhancedAudio } from './enhancedAudio'

/** Writes nothing when a newer request has replaced `job`, because the outcome is then stale. */
function writeEnhanceState(
  { database }: AppCore,
  job: Job,
  state: Recording['enhanceState'],
  errorCode: Recording['enhanceErrorCode'] = null
): Promise<void> {
  return database.executeBatch([
    {
      sql: "UPDATE recordings SET enhance_state = 'pending' WHERE id = ? AND enhance_state = 'rendering'",
      parameters: [job.recordingId],
    },
    {
      sql: `UPDATE recordings SET enhance_state = ?, enhance_error_code = ?
            WHERE id = (SELECT recording_id FROM jobs WHERE id = ?)`,
      parameters: [state, errorCode, job.id],
    },
  ])
}

export async function runRenderJob(core: AppCore, job: Job, options: TaskOptions): Promise<void> {
  await writeEnhanceState(core, job, 'rendering')
  try {
    const enhancedAudio = await retryAfterPurge(() =>
      acquireEnhancedAudio(core, job.recordingId, options)
    )
    enhancedAudio.release()
  } catch (error) {
    if (options.signal?.aborted) {
      await writeEnhanceState(core, job, 'pending')
      throw error
    }
    const errorCode = enhanceErrorCodeSchema
      .catch('failed')
      .parse(error instanceof ServiceError && error.code)
    if (errorCode !== 'disk-full') return writeEnhanceState(core, job, 'failed', errorCode)
    await writeEnhanceState(core, job, 'pending', errorCode)
    throw error
  }
  await writeEnhanceState(core, job, 'ready')
  await flushCacheEntries(core)
}

export function abandonRenderJob(core: AppCore, job: Job): Promise<void> {
  return writeEnhanceState(core, job, 'failed', 'failed')
}
