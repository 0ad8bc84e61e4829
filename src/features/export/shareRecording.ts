import { createTemporaryDirectory } from '@/features/files/temporaryFiles'
import { readRecording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import { addProgressListener, type TaskOptions } from '@/services/task'
import { buildFileName } from './fileNames'
import { OUTPUT_PROFILES } from './outputProfiles'
import { writeEnhancedFile } from './writeEnhancedFile'

/** Exports M4A in the last output profile used, and opens the share sheet with it. */
export async function shareRecording(
  core: AppCore,
  recordingId: string,
  options: TaskOptions = {}
): Promise<void> {
  const { title } = await readRecording(core.database, recordingId)
  const outputProfile = OUTPUT_PROFILES[core.settings.state.getState().outputProfileId]
  const outputPath = `${await createTemporaryDirectory(core.fileSystem)}/${buildFileName(title, 'm4a')}`
  await core.backgroundWork.runInBackground('processing', (reportProgress) =>
    writeEnhancedFile(
      core,
      { recordingId, format: 'm4a', outputProfile, outputPath },
      addProgressListener(options, reportProgress)
    )
  )
  await core.shareSheet.shareFiles([{ path: outputPath, mimeType: 'audio/mp4' }])
}
