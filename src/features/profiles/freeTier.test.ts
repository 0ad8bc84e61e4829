import { describe, expect, it } from 'vitest'
import { createTestApp } from '@dev/testing/createTestApp'
import { refundPro } from '@dev/testing/grantPro'
import { createProApp, listDefaultNames, listProfileNames } from '@dev/testing/proTestApp'
import { addTestProfile, buildTestDraft } from '@dev/testing/testProfiles'
import { addTestRecording } from '@dev/testing/testRecordings'
import { ProRequiredError } from '@/features/billing/entitlement'
import { readRecording } from '@/features/recordings/recording'
import { assignProfile } from './assignProfile'
import { deleteProfile } from './deleteProfile'
import { NATURAL_PROFILE_ID } from './profile'
import { duplicateProfile, saveProfile, setDefaultProfile } from './updateProfile'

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

    expect((await listProfileNames(app)).sort()).toEqual(['Natural', 'Podcast'])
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
