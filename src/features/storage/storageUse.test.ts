import { expect, it } from 'vitest'
import { addStoredRecording, describeLibrary } from '@dev/host/storedLibrary'
import { createTestApp } from '@dev/testing/createTestApp'
import { addTestRecording } from '@dev/testing/testRecordings'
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
