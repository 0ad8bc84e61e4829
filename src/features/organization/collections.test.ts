import { describe, expect, it } from 'vitest'
import { createTestApp } from '@dev/testing/createTestApp'
import { insertRecordingRow } from '@dev/testing/insertRecordingRows'
import { readRecording } from '@/features/recordings/recording'
import { listSharedCollectionIds, setAssignment } from './assignments'
import {
  COLLECTION_KINDS,
  deleteCollection,
  listCollections,
  saveCollection,
  type CollectionKind,
} from './collections'

function buildCollection(kind: CollectionKind, name: string) {
  return { id: name, kind, name, color: '#3E5DE7' }
}

describe('collections', () => {
  it.each(COLLECTION_KINDS)('keeps the recordings of a deleted %s', async (kind) => {
    const { database } = await createTestApp()
    const recordingId = await insertRecordingRow(database)
    const collection = buildCollection(kind, 'Drafts')
    await saveCollection(database, collection)
    await setAssignment(database, [recordingId], collection, true)

    await deleteCollection(database, collection.id)

    expect(await readRecording(database, recordingId)).toMatchObject({
      deletedAt: null,
      projectId: null,
      folderId: null,
      tagIds: [],
    })
  })

  it('accepts a name of 40 characters', async () => {
    const { database } = await createTestApp()

    await saveCollection(database, buildCollection('tag', '🎙'.repeat(40)))

    expect(await listCollections(database)).toHaveLength(1)
  })

  it.each([' ', 'a'.repeat(41)])('refuses the name "%s"', async (name) => {
    const { database } = await createTestApp()

    await expect(saveCollection(database, buildCollection('tag', name))).rejects.toThrow(
      'outside 1 to 40'
    )
  })

  it('refuses a name that differs from another only in case', async () => {
    const { database } = await createTestApp()
    await saveCollection(database, buildCollection('tag', 'Été'))

    await expect(saveCollection(database, buildCollection('tag', 'ÉTÉ'))).rejects.toThrow(
      'has this name'
    )
  })

  it('creates one collection for a double tap', async () => {
    const { database } = await createTestApp()
    const tag = { kind: 'tag', name: 'Drafts', color: '#3E5DE7' } as const

    await Promise.allSettled([saveCollection(database, tag), saveCollection(database, tag)])

    expect(await listCollections(database)).toHaveLength(1)
  })

  it('sorts numbers in names by value', async () => {
    const { database } = await createTestApp()
    await saveCollection(database, buildCollection('project', 'Season 10'))
    await saveCollection(database, buildCollection('project', 'Season 2'))

    expect((await listCollections(database)).map(({ name }) => name)).toEqual([
      'Season 2',
      'Season 10',
    ])
  })
})

describe('assignments', () => {
  it('reports only the collections that hold every selected recording', async () => {
    const { database } = await createTestApp()
    const recordingIds = [await insertRecordingRow(database), await insertRecordingRow(database)]
    const [sharedTag, partialTag] = [
      buildCollection('tag', 'Shared'),
      buildCollection('tag', 'Partial'),
    ]
    await saveCollection(database, sharedTag)
    await saveCollection(database, partialTag)
    await setAssignment(database, recordingIds, sharedTag, true)
    await setAssignment(database, recordingIds.slice(1), partialTag, true)

    expect(await listSharedCollectionIds(database, recordingIds)).toEqual(['Shared'])
  })

  it.each(COLLECTION_KINDS)('takes a recording out of a %s', async (kind) => {
    const { database } = await createTestApp()
    const recordingIds = [await insertRecordingRow(database)]
    const collection = buildCollection(kind, 'Drafts')
    await saveCollection(database, collection)
    await setAssignment(database, recordingIds, collection, true)

    await setAssignment(database, recordingIds, collection, false)

    expect(await listSharedCollectionIds(database, recordingIds)).toEqual([])
  })
})
