import { describe, expect, it } from 'vitest'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp } from '@dev/testing/createTestApp'
import { createProApp, listDefaultNames, listProfileNames } from '@dev/testing/proTestApp'
import { addTestProfile, buildTestDraft } from '@dev/testing/testProfiles'
import { addTestRecording } from '@dev/testing/testRecordings'
import { readRecording } from '@/features/recordings/recording'
import { assignProfile } from './assignProfile'
import { confirmAndDeleteProfile, deleteProfile } from './deleteProfile'
import {
  buildSetDefaultStatement,
  ensureDefaultProfile,
  listProfiles,
  NATURAL_PROFILE_ID,
  readProfile,
  readProfileOrDefault,
} from './profile'
import { buildInsertProfileStatement } from './profileRows'
import { listProfileSummaries } from './profileSummaries'
import { createProfile, duplicateProfile, saveProfile, setDefaultProfile } from './updateProfile'

function executeSql(app: HeadlessApp, sql: string) {
  return app.database.executeBatch([{ sql }])
}

describe('creating', () => {
  it('numbers a duplicate', async () => {
    const app = await createProApp()

    await duplicateProfile(app, NATURAL_PROFILE_ID)
    await duplicateProfile(app, NATURAL_PROFILE_ID)

    expect(await listProfileNames(app)).toEqual(['Natural', 'Natural 2', 'Natural 3'])
  })

  it('keeps a numbered name within 40 characters', async () => {
    const app = await createProApp()
    const profileId = await createProfile(app, { ...buildTestDraft('warm'), name: 'a'.repeat(40) })

    const duplicate = await readProfile(app.database, await duplicateProfile(app, profileId))

    expect(duplicate.name).toBe(`${'a'.repeat(38)} 2`)
  })

  it('adds one profile when the same draft is saved twice', async () => {
    const app = await createProApp()

    await createProfile(app, buildTestDraft('warm'), 'draft-id')
    await createProfile(app, buildTestDraft('warm'), 'draft-id')

    expect(await listProfileNames(app)).toEqual(['Natural', 'Warm'])
  })

  it.each(['  ', 'a'.repeat(41)])('refuses the name "%s"', async (name) => {
    const app = await createProApp()

    await expect(createProfile(app, { ...buildTestDraft('warm'), name })).rejects.toMatchObject({
      userMessage: 'A profile name needs 1 to 40 characters.',
    })
  })
})

describe('saving', () => {
  it('marks only the recordings of that profile as stale, and counts them', async () => {
    const app = await createProApp()
    const naturalRecordingId = await addTestRecording(app)
    await setDefaultProfile(app, await addTestProfile(app, 'warm'))
    const warmRecordingId = await addTestRecording(app)
    app.jobQueue.pauseJobs()

    const count = await saveProfile(app, NATURAL_PROFILE_ID, buildTestDraft('natural', { body: 9 }))

    expect(count).toBe(1)
    expect((await readRecording(app.database, naturalRecordingId)).enhanceState).toBe('pending')
    expect((await readRecording(app.database, warmRecordingId)).enhanceState).toBe('ready')
  })

  it('renders nothing after a rename', async () => {
    const app = await createTestApp()
    await addTestRecording(app)
    app.jobQueue.pauseJobs()

    const draft = { ...buildTestDraft('natural'), name: 'Mine' }
    const count = await saveProfile(app, NATURAL_PROFILE_ID, draft)

    expect(count).toBe(0)
    expect(await listProfileNames(app)).toEqual(['Mine'])
    expect(await app.database.executeQuery('SELECT 1 FROM jobs')).toEqual([])
  })
})

describe('the default', () => {
  it('leaves an unassigned recording with the previous default', async () => {
    const app = await createProApp()
    const recordingId = await addTestRecording(app)
    await executeSql(app, 'UPDATE recordings SET profile_id = NULL')

    await setDefaultProfile(app, await addTestProfile(app, 'warm'))

    expect((await readRecording(app.database, recordingId)).profileId).toBe(NATURAL_PROFILE_ID)
  })

  it('passes to the most recently updated profile when it is deleted', async () => {
    const app = await createProApp()
    const warmId = await addTestProfile(app, 'warm')
    await addTestProfile(app, 'crisp')
    await saveProfile(app, warmId, buildTestDraft('warm', { room: 5 }))

    await deleteProfile(app, NATURAL_PROFILE_ID)

    expect(await listDefaultNames(app)).toEqual([{ name: 'Warm' }])
  })

  it('becomes a fresh Natural when the last profile is deleted', async () => {
    const app = await createTestApp()
    await saveProfile(app, NATURAL_PROFILE_ID, buildTestDraft('warm'))

    await deleteProfile(app, NATURAL_PROFILE_ID)

    expect(await listProfiles(app.database)).toMatchObject([
      { ...buildTestDraft('natural'), isDefault: true },
    ])
  })

  it('goes to a synced Pro profile rather than an unchanged Natural, also without Pro', async () => {
    const app = await createTestApp()
    await app.database.executeBatch([
      buildInsertProfileStatement('synced', buildTestDraft('podcast'), 1),
      { sql: 'UPDATE profiles SET is_default = 1' },
    ])

    await ensureDefaultProfile(app)
    await app.purchaseManager.refreshEntitlement()

    expect(await listDefaultNames(app)).toEqual([{ name: 'Podcast' }])
  })

  it.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('does not depend on the insertion order %s, %s', async (...profileIds) => {
    const app = await createTestApp()
    await app.database.executeBatch([
      ...profileIds.map((id) => buildInsertProfileStatement(id, buildTestDraft('warm'), 1)),
      buildSetDefaultStatement('none'),
    ])

    await ensureDefaultProfile(app)

    expect(await readProfileOrDefault(app.database, null)).toMatchObject({
      id: 'a',
      isDefault: true,
    })
  })
})

describe('deleting', () => {
  async function createAppWithWarmRecording() {
    const app = await createProApp()
    const recordingId = await addTestRecording(app)
    const profile = await readProfile(app.database, await addTestProfile(app, 'warm'))
    await assignProfile(app, [recordingId], profile.id)
    await app.jobQueue.waitUntilIdle()
    return { app, recordingId, profile }
  }

  it('moves the recordings to the default, as the confirmation says', async () => {
    const { app, recordingId, profile } = await createAppWithWarmRecording()
    app.jobQueue.pauseJobs()

    await confirmAndDeleteProfile(app, profile)

    expect(app.user.confirmationRequests[0]?.message).toContain('1 recording moves to “Natural”.')
    expect(await readRecording(app.database, recordingId)).toMatchObject({
      profileId: NATURAL_PROFILE_ID,
      enhanceState: 'pending',
    })
  })

  it('keeps the profile when the user cancels', async () => {
    const { app, profile } = await createAppWithWarmRecording()
    app.user.confirmsAlerts = false

    await confirmAndDeleteProfile(app, profile)

    expect(await listProfileNames(app)).toEqual(['Natural', 'Warm'])
  })
})

describe('a corrupt row', () => {
  async function createAppWithCorruptDefault() {
    const app = await createProApp()
    await addTestProfile(app, 'warm')
    await executeSql(app, "UPDATE profiles SET reference_spectrum = '[1,' WHERE is_default")
    return app
  }

  it('is listed without settings, beside the other profiles', async () => {
    const app = await createAppWithCorruptDefault()

    expect(await listProfileSummaries(app.database)).toMatchObject([
      { name: 'Natural', settings: null },
      buildTestDraft('warm'),
    ])
  })

  it('loses the default to a valid profile', async () => {
    const app = await createAppWithCorruptDefault()

    await ensureDefaultProfile(app)

    expect(await listDefaultNames(app)).toEqual([{ name: 'Warm' }])
  })

  it('does not stop a recording from rendering', async () => {
    const app = await createAppWithCorruptDefault()

    const recordingId = await addTestRecording(app)

    expect((await readRecording(app.database, recordingId)).enhanceState).toBe('ready')
  })
})
