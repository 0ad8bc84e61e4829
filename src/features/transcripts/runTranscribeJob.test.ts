import { rmSync } from 'node:fs'
import { describe, expect, it, vi } from 'vitest'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import {
  addSampleRecording,
  buildTestSegment,
  importSampleRecording,
} from '@dev/samples/sampleRecording'
import sampleSegments from '@dev/samples/speechTranscript.json'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { listCacheFiles, listOriginalFiles } from '@dev/testing/storedFiles'
import { addTestRecording, importTestRecording, purgeRecording } from '@dev/testing/testRecordings'
import { readRecording } from '@/features/recordings/recording'
import { correctSegment } from './correctSegment'
import {
  cancelTranscription,
  downloadLanguage,
  requestTranscription,
  setDefaultLanguage,
} from './requestTranscription'
import { buildSaveTranscriptStatements, findTranscript, listSegments } from './transcript'
import { readTranscriptionStatus } from './transcriptionStatus'

const english = { languageTag: 'en-US', name: 'English', isInstalled: false }

async function readFailure(app: HeadlessApp, recordingId: string) {
  return (await readTranscriptionStatus(app.database, recordingId)).failure
}

async function transcribeAgain(app: HeadlessApp, recordingId: string, languageTag?: string) {
  await requestTranscription(app, recordingId, languageTag)
  await app.jobQueue.waitUntilIdle()
  return findTranscript(app.database, recordingId)
}

describe('a new recording', () => {
  it('gets the recognised words with their times', async () => {
    const app = await createTestApp()

    const recordingId = await addSampleRecording(app)

    expect(await listSegments(app.database, recordingId)).toEqual(sampleSegments)
  })

  it('gets line times from its pauses when the recogniser gives no word timing', async () => {
    const app = await createTestApp()
    app.fakes.transcriber.hasWordTiming = false
    app.fakes.transcriber.preferredChunkDurationMs = 3000

    const segments = await listSegments(app.database, await addSampleRecording(app))

    expect(segments.map(({ text }) => text)).toEqual(sampleSegments.map(({ text }) => text))
    const errorsMs = segments.map(({ startMs }, index) => startMs - sampleSegments[index]!.startMs)
    expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThan(150)
  })

  it('gets an empty transcript when it is silent', async () => {
    const app = await createTestApp()

    const recordingId = await addTestRecording(app, { samples: new Float32Array(96_000) })

    expect(await findTranscript(app.database, recordingId)).toMatchObject({ segments: [] })
  })

  it('keeps a transcript that syncs from another phone while its own is running', async () => {
    const app = await createTestApp({ controls: { transcriber: 'stalled' } })
    const recordingId = await importTestRecording(app)
    await expect.poll(() => app.fakes.transcriber.requests).toHaveLength(1)
    const segments = [buildTestSegment('Corrected elsewhere', 0, 1000)]

    await app.database.executeBatch(
      buildSaveTranscriptStatements(recordingId, { languageTag: 'en-US', segments })
    )
    app.controls.setState({ transcriber: 'ready' })
    await app.jobQueue.waitUntilIdle()

    expect(await listSegments(app.database, recordingId)).toEqual(segments)
  })

  it('is enhanced while its transcription is still running', async () => {
    const app = await createTestApp({ controls: { transcriber: 'stalled' } })

    const recordingId = await importTestRecording(app)

    await vi.waitUntil(
      async () => (await readRecording(app.database, recordingId)).enhanceState === 'ready',
      10_000
    )
    expect(await readTranscriptionStatus(app.database, recordingId)).toMatchObject({
      isQueued: true,
    })
  })

  it('is transcribed in the language from Settings', async () => {
    const app = await createTestApp()
    await setDefaultLanguage(app, 'fr-FR')

    const recordingId = await addTestRecording(app)

    expect(await findTranscript(app.database, recordingId)).toMatchObject({ languageTag: 'fr-FR' })
  })
})

describe('an unavailable transcript', () => {
  it.each([
    ['unsupported', 'unsupported-device'],
    ['needs-model', 'model-missing'],
    ['failing', 'failed'],
  ] as const)('reports a transcriber that is %s as %s', async (transcriber, expectedFailure) => {
    const app = await createTestApp({ controls: { transcriber } })

    expect(await readFailure(app, await addTestRecording(app))).toBe(expectedFailure)
  })

  it('reports an unsupported language', async () => {
    const app = await createTestApp()
    await setDefaultLanguage(app, 'cy-GB')

    expect(await readFailure(app, await addTestRecording(app))).toBe('unsupported-language')
  })

  it('reports a missing permission', async () => {
    const app = await createTestApp()
    app.fakes.transcriber.isPermitted = false

    expect(await readFailure(app, await addTestRecording(app))).toBe('permission-denied')
  })

  it('is made by a retry', async () => {
    const app = await createTestApp({ controls: { transcriber: 'failing' } })
    const recordingId = await addTestRecording(app)
    app.controls.setState({ transcriber: 'ready' })

    const transcript = await transcribeAgain(app, recordingId)

    expect(transcript?.segments).toHaveLength(1)
    expect(await readFailure(app, recordingId)).toBeNull()
  })

  it('is made for every waiting recording once the model is downloaded', async () => {
    const app = await createTestApp({ controls: { transcriber: 'needs-model' } })
    const recordingIds = [await addTestRecording(app), await addTestRecording(app)]

    await downloadLanguage(app, english)
    await app.jobQueue.waitUntilIdle()

    for (const id of recordingIds) expect(await listSegments(app.database, id)).toHaveLength(1)
  })

  it('says that a download needs a connection', async () => {
    const app = await createTestApp({
      controls: { transcriber: 'needs-model', network: 'offline' },
    })

    await expect(downloadLanguage(app, english)).rejects.toMatchObject({
      userMessage: 'Connect to the internet to download English.',
    })
  })
})

describe('transcribing again', () => {
  async function addCorrectedRecording(app: HeadlessApp) {
    const recordingId = await addTestRecording(app)
    const [segment] = await listSegments(app.database, recordingId)
    await correctSegment(app.database, recordingId, segment!, 'Great bread')
    return recordingId
  }

  it('uses the language chosen for the recording, without a question', async () => {
    const app = await createTestApp()

    const transcript = await transcribeAgain(app, await addTestRecording(app), 'fr-FR')

    expect(transcript?.languageTag).toBe('fr-FR')
    expect(app.user.confirmationRequests).toEqual([])
  })

  it('keeps corrections when the user declines', async () => {
    const app = await createTestApp()
    app.user.confirmsAlerts = false

    const transcript = await transcribeAgain(app, await addCorrectedRecording(app))

    expect(transcript?.segments[0]?.text).toBe('Great bread')
  })

  it('replaces corrections when the user confirms', async () => {
    const app = await createTestApp()

    const transcript = await transcribeAgain(app, await addCorrectedRecording(app))

    expect(transcript?.segments[0]?.text).toMatch(/^Good bread/)
    expect(transcript?.hasCorrections).toBe(false)
  })

  it('keeps the earlier transcript when it fails', async () => {
    const app = await createTestApp()
    const recordingId = await addCorrectedRecording(app)
    app.controls.setState({ transcriber: 'failing' })

    expect((await transcribeAgain(app, recordingId))?.segments[0]?.text).toBe('Great bread')
  })

  it('keeps the earlier transcript when it is cancelled', async () => {
    const app = await createTestApp()
    const recordingId = await addCorrectedRecording(app)
    app.controls.setState({ transcriber: 'stalled' })
    await requestTranscription(app, recordingId)

    await cancelTranscription(app.database, recordingId)
    await app.jobQueue.waitUntilIdle()

    expect((await listSegments(app.database, recordingId))[0]?.text).toBe('Great bread')
  })
})

it('resumes after a relaunch without recognising the finished chunks again', async () => {
  const app = await createTestApp()
  app.fakes.transcriber.preferredChunkDurationMs = 20_000
  app.jobQueue.progress.subscribe(({ transcribe }) => {
    if (transcribe && transcribe.fraction > 0.3) app.controls.setState({ transcriber: 'stalled' })
  })
  const recordingId = await importSampleRecording(app)
  await vi.waitUntil(() => app.fakes.transcriber.requests.length === 2, 10_000)

  const relaunchedApp = await relaunchTestApp(app, {
    overrideServices: ({ transcriber }) => ({
      transcriber: Object.assign(transcriber, { preferredChunkDurationMs: 20_000 }),
    }),
  })
  await relaunchedApp.jobQueue.waitUntilIdle()

  expect(relaunchedApp.fakes.transcriber.requests[0]?.offsetMs).toBeGreaterThan(20_000)
  expect(await listSegments(relaunchedApp.database, recordingId)).toEqual(sampleSegments)
})

it('stops when its recording is purged, and leaves no file', async () => {
  const app = await createTestApp({ controls: { transcriber: 'stalled' } })
  const recordingId = await importTestRecording(app)
  await expect.poll(() => app.fakes.transcriber.requests).toHaveLength(1)

  await purgeRecording(app, recordingId)
  await app.jobQueue.waitUntilIdle()

  await expect.poll(() => [...listOriginalFiles(app), ...listCacheFiles(app)]).toEqual([])
})

it('finishes when the system purges the cache while it runs', async () => {
  const app = await createTestApp({ controls: { transcriber: 'unsupported' } })
  const recordingId = await addSampleRecording(app)
  app.controls.setState({ transcriber: 'stalled' })
  await requestTranscription(app, recordingId)
  await vi.waitUntil(() => app.fakes.transcriber.requests.length === 1, 10_000)

  rmSync(app.fileSystem.cacheDirectory, { recursive: true })
  app.controls.setState({ transcriber: 'ready' })
  await app.jobQueue.waitUntilIdle()

  expect(await listSegments(app.database, recordingId)).toEqual(sampleSegments)
})

it('waits for free space instead of failing', async () => {
  const app = await createTestApp()
  const recordingId = await addTestRecording(app)
  app.controls.setState({ freeSpace: 'critical' })

  await transcribeAgain(app, recordingId)

  expect(await readTranscriptionStatus(app.database, recordingId)).toMatchObject({
    isWaitingForSpace: true,
    failure: null,
  })
})
