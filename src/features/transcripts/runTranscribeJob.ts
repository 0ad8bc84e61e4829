import type { Job } from '@/features/jobs/job'
import type { AppCore } from '@/features/runtime/appCore'
import type { TaskOptions } from '@/services/task'

export async function runTranscribeJob(
  core: AppCore,
  job: Job,
  options: TaskOptions
): Promise<void> {
  void [core, job, options]
}
