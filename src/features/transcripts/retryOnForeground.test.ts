import { expect, it, vi } from 'vitest'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { addTestRecording } from '@dev/testing/testRecordings'
import { listSuggestions } from '@/features/suggestions/suggestion'
import { findTranscript } from './transcript'

async function returnToForeground(app: HeadlessApp, recordingId: string) {
  app.controls.setState({ transcriber: 'ready', summarizer: 'supported' })
  app.user.setForeground(true)
  await vi.waitUntil(() => findTranscript(app.database, recordingId), 10_000)
  await app.jobQueue.waitUntilIdle()
}

it('retries only the transcription that failed in the background', async () => {
  const app = await createTestApp({ controls: { transcriber: 'failing' } })
  const foregroundId = await addTestRecording(app)
  app.user.setForeground(false)
  const backgroundId = await addTestRecording(app)

  await returnToForeground(app, backgroundId)

  expect(await findTranscript(app.database, foregroundId)).toBeNull()
})

it('retries suggestions that failed in the background', async () => {
  const app = await createTestApp({ controls: { summarizer: 'failing' } })
  app.user.setForeground(false)
  const recordingId = await addTestRecording(app)

  await returnToForeground(app, recordingId)

  await expect
    .poll(() => listSuggestions(app.database, recordingId), { timeout: 10_000 })
    .toHaveLength(3)
})

it('transcribes once the system has installed the missing model', async () => {
  const app = await createTestApp({ controls: { transcriber: 'needs-model' } })
  const recordingId = await addTestRecording(app)

  await returnToForeground(app, recordingId)

  expect((await findTranscript(app.database, recordingId))?.segments).toHaveLength(1)
})

it('transcribes once the user has granted the permission', async () => {
  const app = await createTestApp()
  app.fakes.transcriber.isPermitted = false
  const recordingId = await addTestRecording(app)
  app.fakes.transcriber.isPermitted = true

  await returnToForeground(app, recordingId)

  expect((await findTranscript(app.database, recordingId))?.segments).toHaveLength(1)
})

it('transcribes at launch when the permission was granted while the app was closed', async () => {
  const app = await createTestApp()
  app.fakes.transcriber.isPermitted = false
  const recordingId = await addTestRecording(app)

  const { database } = await relaunchTestApp(app)

  await expect.poll(() => findTranscript(database, recordingId), { timeout: 10_000 }).not.toBeNull()
})
