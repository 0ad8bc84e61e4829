import { describe, expect, it } from 'vitest'
import { createTestApp } from '@dev/testing/createTestApp'
import { insertRecordingRow } from '@dev/testing/insertRecordingRows'
import { setAssignment } from '@/features/organization/assignments'
import { saveCollection } from '@/features/organization/collections'
import { setFavorite } from '@/features/recordings/updateRecording'
import { groupItemsByDate } from './dateGroups'
import { EMPTY_FILTER, toggleFilterCollection } from './libraryFilter'
import { listLibraryPage } from './libraryItems'

describe('listLibraryPage', () => {
  it('lists only the recordings that meet every part of the filter', async () => {
    const { database } = await createTestApp()
    const ids = ['all', 'no-project', 'no-folder', 'no-first', 'no-second', 'no-favorite']
    for (const id of ids) {
      await insertRecordingRow(database, { id })
      await setFavorite(database, id, id !== 'no-favorite')
    }
    const collections = [
      { id: 'project', kind: 'project' },
      { id: 'folder', kind: 'folder' },
      { id: 'first', kind: 'tag' },
      { id: 'second', kind: 'tag' },
    ] as const
    for (const collection of collections) {
      await saveCollection(database, { ...collection, name: collection.id, color: '#3E5DE7' })
      await setAssignment(
        database,
        ids.filter((id) => id !== `no-${collection.id}`),
        collection,
        true
      )
    }

    const items = await listLibraryPage(
      database,
      { collections: [...collections], isFavoriteOnly: true },
      0
    )

    expect(items.map((item) => item.id)).toEqual(['all'])
  })

  it.each(["edits = '[{'", "edited_duration_ms = 'text'", "enhance_state = 'unknown'"])(
    'marks the row with %s as damaged and lists the others',
    async (assignment) => {
      const { database } = await createTestApp()
      await insertRecordingRow(database, { id: 'corrupt', createdAt: 2 })
      await insertRecordingRow(database, { id: 'valid', createdAt: 1 })
      await database.executeBatch([
        { sql: `UPDATE recordings SET ${assignment} WHERE id = 'corrupt'` },
      ])

      expect(await listLibraryPage(database, EMPTY_FILTER, 0)).toMatchObject([
        { id: 'corrupt', isDamaged: true },
        { id: 'valid', isDamaged: false },
      ])
    }
  )
})

describe('toggleFilterCollection', () => {
  it('replaces the project and keeps the folder', () => {
    const collections = [
      { id: 'first', kind: 'project' } as const,
      { id: 'drafts', kind: 'folder' } as const,
    ]

    const filter = toggleFilterCollection(
      { ...EMPTY_FILTER, collections },
      { id: 'second', kind: 'project' }
    )

    expect(filter.collections.map(({ id }) => id)).toEqual(['drafts', 'second'])
  })
})

describe('groupItemsByDate', () => {
  it('groups by day, then by week, then by month', async () => {
    const { database } = await createTestApp()
    const dates = ['01-10T00:00', '01-09T23:59', '01-08T12:00', '01-04T00:00', '01-03T23:59']
    for (const id of [...dates.map((date) => `2027-${date}`), '2026-12-31T12:00']) {
      await insertRecordingRow(database, { id, createdAt: new Date(id).getTime() })
    }

    const items = await listLibraryPage(database, EMPTY_FILTER, 0)
    const entries = groupItemsByDate(items, new Date('2027-01-10T09:00').getTime())

    expect(entries.map((entry) => entry.key)).toEqual([
      ...['Today', '2027-01-10T00:00'],
      ...['Yesterday', '2027-01-09T23:59'],
      ...['This week', '2027-01-08T12:00', '2027-01-04T00:00'],
      ...['January 2027', '2027-01-03T23:59'],
      ...['December 2026', '2026-12-31T12:00'],
    ])
  })
})
