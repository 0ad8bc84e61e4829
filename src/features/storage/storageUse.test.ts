import { expect, it } from 'vitest'
import { addStoredRecording, describeLibrary } from '@dev/host/storedLibrary'
import { createTestApp } from '@dev/testing/createTestApp'
import { listCacheFiles } from '@dev/testing/storedFiles'
import { addTestRecording } from '@dev/testing/testRecordings'
import { exportArchive } from '@/features/archive/exportArchive'
import { deleteRecordings } from '@/features/recordings/recentlyDeleted'
import { freeCacheSpace, readStorageUse } from './storageUse'

it('counts Recently Deleted apart from the library', async () => {
  const app = await createTestApp()
  await addStoredRecording(app, { sizeBytes: 3000 })
  await deleteRecordings(app, [await addStoredRecording(app, { sizeBytes: 500 })])

  const { bytesByCategory } = await readStorageUse(app)

  expect(bytesByCategory).toMatchObject({ recordings: 3000, recentlyDeleted: 500, cache: 0 })
})

it('frees the whole cache and keeps the originals', async () => {
  const app = await createTestApp()
  await addTestRecording(app)
  const library = await describeLibrary(app)
  const cacheBytes = (await readStorageUse(app)).bytesByCategory.cache

  expect(await freeCacheSpace(app)).toBe(cacheBytes)
  expect(cacheBytes).toBeGreaterThan(0)
  expect(await describeLibrary(app)).toEqual(library)
})

it('counts an exported file as cache', async () => {
  const app = await createTestApp()

  const { path } = await exportArchive(app)

  expect((await readStorageUse(app)).bytesByCategory.cache).toBe(
    await app.fileSystem.getFileSize(path)
  )
})

it('deletes exported files with the cache', async () => {
  const app = await createTestApp()
  await exportArchive(app)

  await freeCacheSpace(app)

  expect(listCacheFiles(app)).toEqual([])
})
