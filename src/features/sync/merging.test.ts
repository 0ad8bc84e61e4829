import { renameSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { createTestDirectory } from '@dev/testing/createTestApp'
import { grantPro } from '@dev/testing/grantPro'
import {
  addStoredRecording,
  createSyncingPhone,
  describeLibrary,
  isChunkName,
  joinNewPhone,
  listCloudNames,
  syncPhones,
  type TestPhone,
} from '@dev/testing/syncedPhones'
import { addEveryKindOfItem, storeCut } from '@dev/testing/testLibrary'
import { addTestRecording, purgeRecording } from '@dev/testing/testRecordings'
import { deleteCollection } from '@/features/organization/collections'
import { createDefaultSettings } from '@/features/presets/soundSettings'
import { deleteProfile } from '@/features/profiles/deleteProfile'
import { listProfiles, NATURAL_PROFILE_ID, readProfile } from '@/features/profiles/profile'
import { createProfile, setDefaultProfile } from '@/features/profiles/updateProfile'
import { addMarker, listMarkers } from '@/features/recordings/markers'
import {
  deleteRecordings,
  purgeRecordings,
  restoreRecordings,
} from '@/features/recordings/recentlyDeleted'
import { findRecording, readRecording } from '@/features/recordings/recording'
import { renameRecording, setFavorite } from '@/features/recordings/updateRecording'

async function createPhonesWithRecording() {
  const first = await createSyncingPhone()
  const id = await addStoredRecording(first, { title: 'Take' })
  return { first, second: await joinNewPhone(first), id }
}

async function listEditedRecordings(phone: TestPhone) {
  const { recordings } = await describeLibrary(phone)
  return recordings.map((row) => `${row.title}: ${row.edited_duration_ms}`).sort()
}

function setNaturalWarmth({ database }: TestPhone, warmth: number) {
  const sql = 'UPDATE profiles SET warmth = ? WHERE id = ?'
  return database.executeBatch([{ sql, parameters: [warmth, NATURAL_PROFILE_ID] }])
}

async function addWarmProfile(phone: TestPhone, name: string) {
  await grantPro(phone)
  return createProfile(phone, { name, settings: createDefaultSettings('warm') })
}

describe('concurrent changes', () => {
  it('keeps changes to different fields', async () => {
    const { first, second, id } = await createPhonesWithRecording()

    await renameRecording(first.database, id, 'Renamed')
    await setFavorite(second.database, id, true)
    await syncPhones([first, second])

    expect(await readRecording(first.database, id)).toMatchObject({
      title: 'Renamed',
      isFavorite: true,
    })
  })

  it('keeps the markers that each phone adds', async () => {
    const { first, second, id } = await createPhonesWithRecording()

    await addMarker(first.database, id, { atMs: 1, label: 'First' })
    await addMarker(second.database, id, { atMs: 2, label: 'Second' })
    await syncPhones([first, second])

    expect(await listMarkers(first.database, id)).toMatchObject([
      { label: 'First' },
      { label: 'Second' },
    ])
  })

  it('lets a later change win over one from a phone whose clock is years ahead', async () => {
    const { first, second, id } = await createPhonesWithRecording()
    await renameRecording(first.database, id, 'From the future')
    await first.database.executeBatch([
      { sql: "UPDATE sync_items SET versions = json_replace(versions, '$.title', 4000000000000)" },
    ])
    await syncPhones([first, second], 1)

    await renameRecording(second.database, id, 'Renamed afterwards')
    await syncPhones([second, first], 1)

    expect((await readRecording(first.database, id)).title).toBe('Renamed afterwards')
  })
})

describe('edit lists', () => {
  it('keeps the older of two conflicting lists as one copy', async () => {
    const { first, second, id } = await createPhonesWithRecording()

    await storeCut(first, id, 1000)
    // Two saves put this list later even within one millisecond.
    await storeCut(second, id, 1500)
    await storeCut(second, id, 2000)
    await syncPhones([first, second])

    const expectedRecordings = ['Take (other edit): 59000', 'Take: 58000']
    expect(await listEditedRecordings(first)).toEqual(expectedRecordings)
    expect(await describeLibrary(second)).toEqual(await describeLibrary(first))
  })

  it('makes no copy when one list follows the other', async () => {
    const { first, second, id } = await createPhonesWithRecording()
    await storeCut(first, id, 1000)
    await syncPhones([first, second], 1)

    await storeCut(second, id, 1500)
    await storeCut(second, id, 2000)
    await syncPhones([second, first])

    expect(await listEditedRecordings(first)).toEqual(['Take: 58000'])
  })

  it('renders a recording again after incoming edits', async () => {
    const first = await createSyncingPhone()
    const id = await addTestRecording(first)
    const second = await joinNewPhone(first)
    first.jobQueue.pauseJobs()

    await storeCut(second, id, 500)
    await syncPhones([second, first], 1)

    expect((await readRecording(first.database, id)).enhanceState).toBe('pending')
  })
})

describe('deletion', () => {
  it('carries a purge to the other phone, and deletes the audio in the cloud', async () => {
    const { first, second, id } = await createPhonesWithRecording()

    await purgeRecording(first, id)
    await syncPhones([first, second])

    expect(await findRecording(second.database, id)).toBeNull()
    expect(listCloudNames(first).filter(isChunkName)).toEqual([])
  })

  it('keeps a recording that one phone restores while the other purges it', async () => {
    const { first, second, id } = await createPhonesWithRecording()
    await deleteRecordings(first, [id])
    await syncPhones([first, second], 1)

    await restoreRecordings(second, [id])
    await purgeRecordings(first, [id])
    await syncPhones([first, second])

    expect((await readRecording(first.database, id)).deletedAt).toBeNull()
  })

  it('does not revive a purged recording whose folder is deleted too', async () => {
    const first = await createSyncingPhone()
    const id = await addEveryKindOfItem(first)
    const second = await joinNewPhone(first)
    const { folderId } = await readRecording(first.database, id)

    await purgeRecording(first, id)
    await deleteCollection(second.database, folderId!)
    await syncPhones([first, second])

    expect(await findRecording(second.database, id)).toBeNull()
  })
})

describe('profiles', () => {
  it('keeps a customised Natural when a new phone joins', async () => {
    const first = await createSyncingPhone()
    await setNaturalWarmth(first, -40)

    const second = await joinNewPhone(first)
    await first.syncEngine.syncNow()

    expect((await readProfile(first.database, NATURAL_PROFILE_ID)).settings.warmth).toBe(-40)
    expect((await readProfile(second.database, NATURAL_PROFILE_ID)).settings.warmth).toBe(-40)
  })

  it('does not revive a deleted Natural when a new phone joins', async () => {
    const first = await createSyncingPhone()
    await addWarmProfile(first, 'Mine')
    await deleteProfile(first, NATURAL_PROFILE_ID)

    const second = await joinNewPhone(first)

    expect(await listProfiles(second.database)).toMatchObject([{ name: 'Mine', isDefault: true }])
  })

  it('resets Natural on the other phone when it is deleted and recreated', async () => {
    const first = await createSyncingPhone()
    await setNaturalWarmth(first, -40)
    const second = await joinNewPhone(first)

    await deleteProfile(first, NATURAL_PROFILE_ID)
    await syncPhones([first, second])

    expect(await listProfiles(second.database)).toMatchObject([{ settings: { warmth: 0 } }])
  })

  it('ends with one default when each phone chooses its own', async () => {
    const { first, second } = await createPhonesWithRecording()

    await setDefaultProfile(first, await addWarmProfile(first, 'First'))
    await setDefaultProfile(second, await addWarmProfile(second, 'Second'))
    await syncPhones([first, second])

    const { profiles } = await describeLibrary(first)
    expect(profiles.filter((row) => row.is_default)).toHaveLength(1)
    expect((await describeLibrary(second)).profiles).toEqual(profiles)
  })
})

describe('a late listing', () => {
  it.each([
    ['audio', 'a'],
    ['profiles and collections', 'p'],
  ])('loses nothing when the %s arrive after the records', async (_description, type) => {
    const first = await createSyncingPhone()
    const second = await joinNewPhone(first)
    await addEveryKindOfItem(first)
    await first.syncEngine.syncNow()
    const library = await describeLibrary(first)
    const lateNames = listCloudNames(first).filter((name) => name.split('.')[2] === type)
    const moveObjects = (source: string, destination: string) =>
      lateNames.forEach((name) => renameSync(join(source, name), join(destination, name)))
    const transitDirectory = createTestDirectory()

    moveObjects(first.cloudDirectory, transitDirectory)
    await second.syncEngine.syncNow()
    expect(second.syncEngine.status.getState().incompleteCount).toBeGreaterThan(0)
    moveObjects(transitDirectory, first.cloudDirectory)
    await syncPhones([second, first])

    expect(await describeLibrary(first)).toEqual(library)
    expect(await describeLibrary(second)).toEqual(library)
  })
})
