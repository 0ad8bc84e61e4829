import { format } from 'date-fns'
import { queryNumber } from '@/database/rows'
import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import { retryAfterPurge } from '@/features/cache/retryAfterPurge'
import { createRetainedDirectory, runInTemporaryDirectory } from '@/features/files/temporaryFiles'
import type { AppCore } from '@/features/runtime/appCore'
import type { FileSystem } from '@/services/fileSystem'
import { ServiceError } from '@/services/serviceError'
import { addProgressListener, scaleProgress, type TaskOptions } from '@/services/task'
import { stageLibrary } from './stageLibrary'

export interface ExportedArchive {
  /** A temporary file, which lasts until the next export, launch or clearing of the cache. */
  path: string
  /** Items that a restore will lack. The audio of such a recording is included if it exists. */
  damagedCount: number
}

const STAGING_PROGRESS_FRACTION = 0.5

/** Another app can read an archive after the share sheet closes, so the next export deletes it. */
const previousOutputDirectories = new WeakMap<FileSystem, string>()

/** The system can purge single files from the staging directory, and the ZIP library omits them. */
async function checkEntryCount(
  core: AppCore,
  archivePath: string,
  fileCount: number
): Promise<void> {
  const entries = await core.zipArchiver.listEntries(archivePath)
  const entryCount = entries.filter(({ path }) => !path.endsWith('/')).length
  if (entryCount >= fileCount) return
  throw new ServiceError(
    'file-not-found',
    `entryCount (${entryCount}) is less than fileCount (${fileCount})`
  )
}

async function writeArchive(core: AppCore, options: TaskOptions): Promise<ExportedArchive> {
  const { fileSystem } = core
  const previousDirectory = previousOutputDirectories.get(fileSystem)
  if (previousDirectory) await fileSystem.deletePath(previousDirectory)
  // The ZIP library cannot rename entries, so it needs a named copy of each original beside the archive.
  const sql = 'SELECT sum(original_size_bytes) FROM recordings'
  await ensureFreeSpace(core, 2 * (await queryNumber(core.database, sql)))

  const outputDirectory = await createRetainedDirectory(fileSystem)
  previousOutputDirectories.set(fileSystem, outputDirectory)
  const path = `${outputDirectory}/Tonewell ${format(core.clock.getTimeMs(), 'yyyy-MM-dd')}.zip`
  try {
    return await runInTemporaryDirectory(fileSystem, async (directory) => {
      const stagingOptions = scaleProgress(options, 0, STAGING_PROGRESS_FRACTION)
      const { fileCount, damagedCount } = await stageLibrary(core, directory, stagingOptions)
      const zipOptions = scaleProgress(options, STAGING_PROGRESS_FRACTION, 1)
      await core.zipArchiver.createArchive(directory, path, zipOptions)
      await checkEntryCount(core, path, fileCount)
      return { path, damagedCount }
    })
  } catch (error) {
    await fileSystem.deletePath(outputDirectory)
    throw error
  }
}

/** Writes the whole library, Recently Deleted included, to one ZIP file. */
export async function exportArchive(
  core: AppCore,
  options: TaskOptions = {}
): Promise<ExportedArchive> {
  // An encoding would replace an original between its copy and its checksum.
  const resumeJobs = core.jobQueue.pauseJobs()
  try {
    await core.jobQueue.waitUntilIdle()
    return await core.backgroundWork.runInBackground('processing', (reportProgress) =>
      retryAfterPurge(() => writeArchive(core, addProgressListener(options, reportProgress)))
    )
  } finally {
    resumeJobs()
  }
}
