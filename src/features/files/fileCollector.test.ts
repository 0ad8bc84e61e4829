import { expect, it, onTestFinished, vi } from 'vitest'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import { addStoredRecording } from '@dev/host/storedLibrary'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { listOriginalFiles, readOriginalPath } from '@dev/testing/storedFiles'
import { deleteRecordings, purgeRecordings } from '@/features/recordings/recentlyDeleted'
import { ServiceError } from '@/services/serviceError'

/** Purges two recordings, of which the first has an original that cannot be deleted. */
async function purgeWithLockedFile() {
  const warning = vi.spyOn(console, 'warn').mockImplementation(() => undefined)
  onTestFinished(() => warning.mockRestore())
  let lockedPath = ''
  const app = await createTestApp({
    overrideServices: ({ fileSystem }) => ({
      fileSystem: overrideMethods(fileSystem, {
        async deletePath(path) {
          if (path === lockedPath) throw new ServiceError('failed', `path (${path}) is locked`)
          await fileSystem.deletePath(path)
        },
      }),
    }),
  })
  const recordingIds = [await addStoredRecording(app), await addStoredRecording(app)]
  lockedPath = await readOriginalPath(app, recordingIds[0])
  await deleteRecordings(app, recordingIds)
  await purgeRecordings(app, recordingIds)
  return app
}

it('deletes the other files when one cannot be deleted', async () => {
  expect(listOriginalFiles(await purgeWithLockedFile())).toHaveLength(1)
})

it('deletes a file at the next launch when it could not be deleted before', async () => {
  expect(listOriginalFiles(await relaunchTestApp(await purgeWithLockedFile()))).toEqual([])
})
