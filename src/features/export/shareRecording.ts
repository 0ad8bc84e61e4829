import type { AppCore } from '@/features/runtime/appCore'
import type { TaskOptions } from '@/services/task'
import { exportRecording } from './exportRecording'

/** Exports M4A in the last output profile used, and opens the share sheet with it. */
export async function shareRecording(
  core: AppCore,
  recordingId: string,
  options: TaskOptions = {}
): Promise<void> {
  const { files } = await exportRecording(
    core,
    { recordingId, source: 'enhanced', audioFormat: 'm4a', textFormats: [] },
    options
  )
  await core.shareSheet.shareFiles(files)
}
