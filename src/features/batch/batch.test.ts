import { describe, expect, it } from 'vitest'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { grantPro, refundPro } from '@dev/testing/grantPro'
import { addTestProfile } from '@dev/testing/testProfiles'
import { addTestRecording } from '@dev/testing/testRecordings'
import { ProRequiredError } from '@/features/billing/entitlement'
import { requestRender } from '@/features/enhancement/renderRequests'
import { assignProfile } from '@/features/profiles/assignProfile'
import { deleteProfile } from '@/features/profiles/deleteProfile'
import { NATURAL_PROFILE_ID } from '@/features/profiles/profile'
import { deleteRecordings } from '@/features/recordings/recentlyDeleted'
import { readRecording } from '@/features/recordings/recording'
import { cancelBatch, findBatch, listBatchPage, retryBatchFailures, startBatch } from './batch'

async function createLibrary() {
  const app = await createTestApp()
  await grantPro(app)
  const olderId = await addTestRecording(app, { durationMs: 500 })
  const newerId = await addTestRecording(app, { durationMs: 500 })
  const warmId = await addTestProfile(app, 'warm')
  return { app, olderId, newerId, recordingIds: [olderId, newerId], warmId }
}

/** Returns each item as "status profileName", newest first, once no job can run. */
async function describeItems(app: HeadlessApp) {
  await app.jobQueue.waitUntilIdle()
  return (await listBatchPage(app.database, 0)).map((item) => `${item.status} ${item.profileName}`)
}

describe('a batch', () => {
  it('renders every recording with the profile', async () => {
    const { app, recordingIds, warmId } = await createLibrary()

    await startBatch(app, recordingIds, warmId)

    expect(await describeItems(app)).toEqual(['done Warm', 'done Warm'])
    expect(await findBatch(app.database)).toMatchObject({ doneCount: 2, isRunning: false })
  })

  it('needs Pro', async () => {
    const app = await createTestApp()

    await expect(startBatch(app, ['id'], NATURAL_PROFILE_ID)).rejects.toThrow(ProRequiredError)
  })

  it('finishes when Pro is refunded midway', async () => {
    const { app, recordingIds, warmId } = await createLibrary()
    app.controls.setState({ audioProcessor: 'stalled' })
    await startBatch(app, recordingIds, warmId)

    await refundPro(app)
    app.controls.setState({ audioProcessor: 'real' })

    expect(await describeItems(app)).toEqual(['done Warm', 'done Warm'])
  })

  it('finishes with the default when its profile is deleted midway', async () => {
    const { app, recordingIds, warmId } = await createLibrary()
    app.controls.setState({ audioProcessor: 'stalled' })
    await startBatch(app, recordingIds, warmId)

    await deleteProfile(app, warmId)
    app.controls.setState({ audioProcessor: 'real' })

    expect(await describeItems(app)).toEqual(['done Natural', 'done Natural'])
  })

  it('resumes after a restart', async () => {
    const { app, recordingIds, warmId } = await createLibrary()
    app.controls.setState({ audioProcessor: 'stalled' })
    await startBatch(app, recordingIds, warmId)

    const relaunchedApp = await relaunchTestApp(app)

    expect(await describeItems(relaunchedApp)).toEqual(['done Warm', 'done Warm'])
  })

  it('retries its failures', async () => {
    const { app, recordingIds, warmId } = await createLibrary()
    app.controls.setState({ audioProcessor: 'failing' })
    await startBatch(app, recordingIds, warmId)
    expect(await describeItems(app)).toEqual(['failed Warm', 'failed Warm'])

    app.controls.setState({ audioProcessor: 'real' })
    await retryBatchFailures(app)

    expect(await describeItems(app)).toEqual(['done Warm', 'done Warm'])
  })

  it('reports a full disk as the cause of a failure', async () => {
    const { app, olderId, warmId } = await createLibrary()
    app.controls.setState({ freeSpace: 'critical' })

    await startBatch(app, [olderId], warmId)
    await app.jobQueue.waitUntilIdle()

    expect(await listBatchPage(app.database, 0)).toMatchObject([
      { status: 'failed', errorCode: 'disk-full' },
    ])
  })

  it('stays done when one of its recordings renders again', async () => {
    const { app, olderId, warmId } = await createLibrary()
    await startBatch(app, [olderId], warmId)
    await app.jobQueue.waitUntilIdle()
    app.jobQueue.pauseJobs()

    await requestRender(app, olderId)

    expect(await describeItems(app)).toEqual(['done Warm'])
  })

  it('drops a deleted recording', async () => {
    const { app, olderId, recordingIds, warmId } = await createLibrary()
    app.jobQueue.pauseJobs()
    await startBatch(app, recordingIds, warmId)

    await deleteRecordings(app, [olderId])

    expect(await describeItems(app)).toEqual(['waiting Warm'])
  })

  it('keeps the unfinished recordings of an earlier batch', async () => {
    const { app, olderId, newerId, warmId } = await createLibrary()
    app.jobQueue.pauseJobs()
    await startBatch(app, [olderId], warmId)

    await startBatch(app, [newerId], await addTestProfile(app, 'crisp'))

    expect(await describeItems(app)).toEqual(['waiting Crisp', 'waiting Warm'])
  })
})

describe('cancelling', () => {
  it('returns only the unfinished recordings to their previous profile', async () => {
    const { app, olderId, newerId, recordingIds, warmId } = await createLibrary()
    const unsubscribe = app.jobQueue.progress.subscribe(({ render }) => {
      if (render?.recordingId === olderId) app.controls.setState({ audioProcessor: 'stalled' })
    })
    await startBatch(app, recordingIds, warmId)
    await expect.poll(() => app.controls.getState().audioProcessor).toBe('stalled')
    unsubscribe()

    await cancelBatch(app)

    expect(await describeItems(app)).toEqual(['done Warm', 'cancelled Natural'])
    expect((await readRecording(app.database, newerId)).enhanceState).toBe('ready')
    expect((await readRecording(app.database, olderId)).enhanceState).toBe('ready')
  })

  it('returns to the first profile when the batch was started twice', async () => {
    const { app, olderId, warmId } = await createLibrary()
    app.jobQueue.pauseJobs()
    await startBatch(app, [olderId], warmId)
    await startBatch(app, [olderId], warmId)

    await cancelBatch(app)

    expect(await describeItems(app)).toEqual(['cancelled Natural'])
  })

  it('keeps a profile that the user chose in the meantime', async () => {
    const { app, olderId, warmId } = await createLibrary()
    app.jobQueue.pauseJobs()
    await startBatch(app, [olderId], warmId)
    await assignProfile(app, [olderId], await addTestProfile(app, 'crisp'))

    await cancelBatch(app)

    expect(await describeItems(app)).toEqual(['cancelled Crisp'])
  })
})
