import { describe, expect, it } from 'vitest'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp } from '@dev/testing/createTestApp'
import { grantPro, refundPro } from '@dev/testing/grantPro'
import { addTestProfile, buildTestDraft } from '@dev/testing/testProfiles'
import { addTestRecording } from '@dev/testing/testRecordings'
import { ProRequiredError } from '@/features/billing/entitlement'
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

/** The clock advances on each reading, so that no two writes share a time. */
async function createProApp() {
  let timeMs = 1000
  const app = await createTestApp({
    overrideServices: () => ({ clock: { getTimeMs: () => ++timeMs } }),
  })
  await grantPro(app)
  return app
}

async function listNames(app: HeadlessApp) {
  return (await listProfiles(app.database)).map((profile) => profile.name)
}

function listDefaultNames(app: HeadlessApp) {
  return app.database.executeQuery('SELECT name FROM profiles WHERE is_default')
}

function executeSql(app: HeadlessApp, sql: string) {
  return app.database.executeBatch([{ sql }])
}

describe('creating', () => {
  it('numbers a duplicate', async () => {
    const app = await createProApp()

    await duplicateProfile(app, NATURAL_PROFILE_ID)
    await duplicateProfile(app, NATURAL_PROFILE_ID)

    expect(await listNames(app)).toEqual(['Natural', 'Natural 2', 'Natural 3'])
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

    expect(await listNames(app)).toEqual(['Natural', 'Warm'])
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
    expect(await listNames(app)).toEqual(['Mine'])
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

    expect(await listNames(app)).toEqual(['Natural', 'Warm'])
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

describe('the free tier', () => {
  it('cannot add a profile', async () => {
    const app = await createTestApp()

    await expect(duplicateProfile(app, NATURAL_PROFILE_ID)).rejects.toThrow(ProRequiredError)
  })

  it.each([
    { presetId: 'podcast' },
    { noiseRemoval: 1 },
    { tuning: 1 },
    { deEssing: -1 },
    { compression: 1 },
    { lowCut: 1 },
  ])('cannot save %o', async (changes) => {
    const app = await createTestApp()

    const saving = saveProfile(app, NATURAL_PROFILE_ID, buildTestDraft('natural', changes))

    await expect(saving).rejects.toThrow(ProRequiredError)
  })

  it('cannot assign a profile to several recordings', async () => {
    const app = await createTestApp()

    await expect(assignProfile(app, ['a', 'b'], NATURAL_PROFILE_ID)).rejects.toThrow(
      ProRequiredError
    )
  })
})

describe('a refund', () => {
  async function createRefundedApp() {
    const app = await createProApp()
    const warmId = await addTestProfile(app, 'warm')
    const podcastId = await addTestProfile(app, 'podcast')
    await setDefaultProfile(app, podcastId)
    await refundPro(app)
    return { app, warmId, podcastId }
  }

  it('reverts the default to the first free-eligible profile', async () => {
    const { app } = await createRefundedApp()

    expect(await listDefaultNames(app)).toEqual([{ name: 'Natural' }])
  })

  it('recreates Natural beside a built-in profile that has Pro settings', async () => {
    const app = await createProApp()
    await saveProfile(app, NATURAL_PROFILE_ID, buildTestDraft('podcast'))

    await refundPro(app)

    expect((await listNames(app)).sort()).toEqual(['Natural', 'Podcast'])
    expect(await listDefaultNames(app)).toEqual([{ name: 'Natural' }])
  })

  it('keeps an extra profile usable for rendering', async () => {
    const { app, podcastId } = await createRefundedApp()
    const recordingId = await addTestRecording(app)

    await assignProfile(app, [recordingId], podcastId)
    await app.jobQueue.waitUntilIdle()

    expect(await readRecording(app.database, recordingId)).toMatchObject({
      profileId: podcastId,
      enhanceState: 'ready',
    })
  })

  it('locks an extra profile against editing, even one with free settings', async () => {
    const { app, warmId } = await createRefundedApp()

    await expect(saveProfile(app, warmId, buildTestDraft('soft'))).rejects.toThrow(ProRequiredError)
  })

  it('keeps an extra profile from becoming the default', async () => {
    const { app, podcastId } = await createRefundedApp()

    await expect(setDefaultProfile(app, podcastId)).rejects.toThrow(ProRequiredError)
  })

  it('promotes a free-eligible profile when the default is deleted', async () => {
    const { app } = await createRefundedApp()

    await deleteProfile(app, NATURAL_PROFILE_ID)

    expect(await listDefaultNames(app)).toEqual([{ name: 'Warm' }])
  })
})
