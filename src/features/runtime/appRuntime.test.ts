import { describe, expect, it } from 'vitest'
import { createTestApp, relaunchTestApp } from '@dev/testing/createTestApp'
import { startTestTake, stopTestTake } from '@dev/testing/testTakes'
import { MAX_ATTEMPT_COUNT } from '@/features/jobs/jobWorker'
import { readRecording } from '@/features/recordings/recording'
import { readTranscriptionStatus } from '@/features/transcripts/transcriptionStatus'

/** Launches the app with a take whose jobs have reached the attempt limit. */
async function launchAfterCrashes() {
  const crashedApp = await createTestApp()
  crashedApp.jobQueue.pauseJobs()
  await startTestTake(crashedApp, 1000)
  const recordingId = await stopTestTake(crashedApp)
  await crashedApp.database.executeBatch([
    { sql: 'UPDATE jobs SET attempt_count = ?', parameters: [MAX_ATTEMPT_COUNT] },
  ])
  const app = await relaunchTestApp(crashedApp)
  await app.jobQueue.waitUntilIdle()
  return { app, recordingId }
}

describe('a launch after repeated crashes', () => {
  it('fails the render', async () => {
    const { app, recordingId } = await launchAfterCrashes()

    expect((await readRecording(app.database, recordingId)).enhanceState).toBe('failed')
  })

  it('fails the transcription', async () => {
    const { app, recordingId } = await launchAfterCrashes()

    const status = await readTranscriptionStatus(app.database, recordingId)
    expect(status).toMatchObject({ isQueued: false, failure: 'failed' })
  })

  it('keeps the capture as the original', async () => {
    const { app, recordingId } = await launchAfterCrashes()

    const recording = await readRecording(app.database, recordingId)
    expect(recording).toMatchObject({ codec: 'pcm', pendingQuality: null })
  })
})
