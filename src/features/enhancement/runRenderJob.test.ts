import { rmSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { generateSyllables } from '@dev/fakes/generatedAudio'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { saveTestCut } from '@dev/samples/sampleRecording'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { hashOriginal, listCacheFiles } from '@dev/testing/storedFiles'
import { addTestRecording, importTestRecording, purgeRecording } from '@dev/testing/testRecordings'
import { clearCache } from '@/features/cache/cacheSpace'
import { runWithLease } from '@/features/files/lease'
import { NATURAL_PROFILE_ID, readProfile } from '@/features/profiles/profile'
import { saveProfile } from '@/features/profiles/updateProfile'
import { deleteRecordings, restoreRecordings } from '@/features/recordings/recentlyDeleted'
import { readRecording } from '@/features/recordings/recording'
import { renameRecording } from '@/features/recordings/updateRecording'
import { acquireEnhancedAudio } from './enhancedAudio'
import { ensureRenderQueued, requestRender } from './renderRequests'

async function readState(app: HeadlessApp, recordingId: string) {
  return (await readRecording(app.database, recordingId)).enhanceState
}

async function readSettledState(app: HeadlessApp, recordingId: string) {
  await app.jobQueue.waitUntilIdle()
  return readState(app, recordingId)
}

function hashRender(app: HeadlessApp, recordingId: string) {
  return runWithLease(acquireEnhancedAudio(app, recordingId), ({ pcm }) =>
    app.fileSystem.hashFile(pcm.path)
  )
}

async function changeWarmth(app: HeadlessApp) {
  const { name, settings } = await readProfile(app.database, NATURAL_PROFILE_ID)
  await saveProfile(app, NATURAL_PROFILE_ID, { name, settings: { ...settings, warmth: 80 } })
}

async function startStalledRender() {
  const app = await createTestApp({ controls: { audioProcessor: 'stalled' } })
  const recordingId = await importTestRecording(app)
  await expect.poll(() => app.jobQueue.progress.getState().render?.fraction).toBeGreaterThan(0.5)
  return { app, recordingId }
}

describe('a render', () => {
  it.each([
    ['silent', new Float32Array(48_000)],
    ['clipped', generateSyllables(1000).map((sample) => sample * 100)],
    ['0.1 s', generateSyllables(100)],
  ])('of a %s take becomes ready', async (_name, samples) => {
    const app = await createTestApp()

    expect(await readState(app, await addTestRecording(app, { samples }))).toBe('ready')
  })

  it('is rendering while it runs', async () => {
    const { app, recordingId } = await startStalledRender()

    expect(await readState(app, recordingId)).toBe('rendering')
  })

  it('keeps a title that is changed while it runs', async () => {
    const { app, recordingId } = await startStalledRender()

    await renameRecording(app.database, recordingId, 'New title')
    app.controls.setState({ audioProcessor: 'real' })
    await app.jobQueue.waitUntilIdle()

    expect(await readRecording(app.database, recordingId)).toMatchObject({
      title: 'New title',
      enhanceState: 'ready',
    })
  })

  it('follows a cut that is saved while it runs', async () => {
    const { app, recordingId } = await startStalledRender()

    await saveTestCut(app, recordingId, { startMs: 0, endMs: 500 })
    app.controls.setState({ audioProcessor: 'real' })
    await app.jobQueue.waitUntilIdle()

    // A failing engine can return only what the job has cached.
    app.controls.setState({ audioProcessor: 'failing' })
    const { value } = await acquireEnhancedAudio(app, recordingId)
    expect(value.pcm.frameCount).toBe(72_000)
  })

  it('runs when its recording is opened after its outcome could not be stored', async () => {
    const app = await createTestApp()
    const recordingId = await addTestRecording(app)
    await app.database.executeBatch([{ sql: "UPDATE recordings SET enhance_state = 'rendering'" }])

    await ensureRenderQueued(app, recordingId)

    expect(await readSettledState(app, recordingId)).toBe('ready')
  })

  it('starts again when the system purges the cache while it runs', async () => {
    const { app, recordingId } = await startStalledRender()

    rmSync(app.fileSystem.cacheDirectory, { recursive: true })
    app.controls.setState({ audioProcessor: 'real' })

    expect(await readSettledState(app, recordingId)).toBe('ready')
  })

  it('resumes at the next launch', async () => {
    const { app, recordingId } = await startStalledRender()

    expect(await readSettledState(await relaunchTestApp(app), recordingId)).toBe('ready')
  })

  it('stops when its recording is purged, and leaves no file', async () => {
    const { app, recordingId } = await startStalledRender()

    await purgeRecording(app, recordingId)
    await app.jobQueue.waitUntilIdle()
    await app.fileCollector.deleteObsoleteFiles()

    expect(listCacheFiles(app)).toEqual([])
  })

  it('resumes when its deleted recording is restored', async () => {
    const { app, recordingId } = await startStalledRender()
    await deleteRecordings(app, [recordingId])
    await app.jobQueue.waitUntilIdle()

    app.controls.setState({ audioProcessor: 'real' })
    await restoreRecordings(app, [recordingId])

    expect(await readSettledState(app, recordingId)).toBe('ready')
  })
})

describe('a failed render', () => {
  it('sets failed and keeps the original', async () => {
    const { app, recordingId } = await startStalledRender()
    const originalHash = await hashOriginal(app, recordingId)

    app.controls.setState({ audioProcessor: 'failing' })

    expect(await readSettledState(app, recordingId)).toBe('failed')
    expect(await hashOriginal(app, recordingId)).toBe(originalHash)
  })

  it('succeeds on Retry', async () => {
    const app = await createTestApp({ controls: { audioProcessor: 'failing' } })
    const recordingId = await addTestRecording(app)

    app.controls.setState({ audioProcessor: 'real' })
    await requestRender(app, recordingId)

    expect(await readSettledState(app, recordingId)).toBe('ready')
  })
})

describe('a render without free space', () => {
  async function startWaitingRender() {
    const app = await createTestApp()
    const resumeJobs = app.jobQueue.pauseJobs()
    const recordingId = await importTestRecording(app)
    app.controls.setState({ freeSpace: 'critical' })
    resumeJobs()
    await app.jobQueue.waitUntilIdle()
    return { app, recordingId }
  }

  it('stays pending and names the cause', async () => {
    const { app, recordingId } = await startWaitingRender()

    expect(await readRecording(app.database, recordingId)).toMatchObject({
      enhanceState: 'pending',
      enhanceErrorCode: 'disk-full',
    })
  })

  it('runs when the user returns with space', async () => {
    const { app, recordingId } = await startWaitingRender()

    app.controls.setState({ freeSpace: 'real' })
    app.user.setForeground(true)

    await expect.poll(() => readState(app, recordingId)).toBe('ready')
  })
})

describe('the cached render', () => {
  it('is never returned after its profile has changed', async () => {
    const app = await createTestApp()
    const recordingId = await addTestRecording(app)
    const previousHash = await hashRender(app, recordingId)
    app.jobQueue.pauseJobs()

    await changeWarmth(app)

    expect(await hashRender(app, recordingId)).not.toBe(previousHash)
  })

  it('is rebuilt after the system has purged the cache', async () => {
    const app = await createTestApp()
    const recordingId = await addTestRecording(app)
    const previousHash = await hashRender(app, recordingId)

    rmSync(app.fileSystem.cacheDirectory, { recursive: true })

    expect(await hashRender(app, recordingId)).toBe(previousHash)
  })

  it('is left stale by a profile change once evicted, until its recording is opened', async () => {
    const app = await createTestApp()
    const recordingId = await addTestRecording(app)
    await clearCache(app)

    await changeWarmth(app)
    expect(await readSettledState(app, recordingId)).toBe('pending')

    await ensureRenderQueued(app, recordingId)
    expect(await readSettledState(app, recordingId)).toBe('ready')
  })
})
