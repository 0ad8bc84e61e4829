import { runInTemporaryDirectory } from '@/features/files/temporaryFiles'
import { ensureDefaultProfile } from '@/features/profiles/profile'
import type { AppCore } from '@/features/runtime/appCore'
import type { AppRuntime } from '@/features/runtime/appRuntime'
import { DamagedItemError } from '@/features/sync/items/libraryItem'
import { mergeIncomingItem } from '@/features/sync/items/mergeIncomingItem'
import {
  addProgressListener,
  scaleProgress,
  throwIfAborted,
  type TaskOptions,
} from '@/services/task'
import type { IncomingFile } from '@/services/userInterface'
import { repairOriginal } from './repairOriginal'
import { readItemFile, unpackArchive, type UnpackedItem } from './unpackArchive'

export interface RestoreOutcome {
  addedRecordingCount: number
  /** Recordings whose missing or damaged original was replaced. */
  repairedRecordingCount: number
  /** Items that could not merge, because this phone's own copy is corrupt. */
  skippedCount: number
}

const UNPACKING_PROGRESS_FRACTION = 0.7

async function mergeUnpackedItems(
  core: AppCore,
  unpackedItems: UnpackedItem[],
  options: TaskOptions
): Promise<RestoreOutcome> {
  const outcome = { addedRecordingCount: 0, repairedRecordingCount: 0, skippedCount: 0 }
  for (const [index, { itemPath, originalPath }] of unpackedItems.entries()) {
    throwIfAborted(options.signal)
    // Each item is read again, so that memory does not grow with the library.
    const item = await readItemFile(core.fileSystem, itemPath)
    // The repair comes first, because a merge can read the original.
    if (item.kind === 'recording' && (await repairOriginal(core, item, originalPath as string))) {
      outcome.repairedRecordingCount += 1
    }
    try {
      const { isAdded } = await mergeIncomingItem(core, item, {
        overridesTombstone: true,
        fetchOriginal: async () => originalPath as string,
      })
      if (isAdded && item.kind === 'recording') outcome.addedRecordingCount += 1
    } catch (error) {
      if (!(error instanceof DamagedItemError)) throw error
      outcome.skippedCount += 1
    }
    options.onProgress?.((index + 1) / unpackedItems.length)
  }
  return outcome
}

/**
 * Adds what the library lacks, and merges the rest as sync does, so newer changes stay. Nothing is
 * written until the whole archive is verified. After an interruption, restoring again finishes it.
 */
export function restoreArchive(
  runtime: AppRuntime,
  file: IncomingFile,
  options: TaskOptions = {}
): Promise<RestoreOutcome> {
  async function restoreInto(directory: string, taskOptions: TaskOptions): Promise<RestoreOutcome> {
    const unpackingOptions = scaleProgress(taskOptions, 0, UNPACKING_PROGRESS_FRACTION)
    const items = await unpackArchive(runtime, file, directory, unpackingOptions)
    const mergingOptions = scaleProgress(taskOptions, UNPACKING_PROGRESS_FRACTION, 1)
    return runtime.syncEngine.runPaused(() =>
      mergeUnpackedItems(runtime, items, mergingOptions).finally(() =>
        ensureDefaultProfile(runtime)
      )
    )
  }

  return runtime.backgroundWork.runInBackground('processing', (reportProgress) =>
    runInTemporaryDirectory(runtime.fileSystem, (directory) =>
      restoreInto(directory, addProgressListener(options, reportProgress))
    )
  )
}
