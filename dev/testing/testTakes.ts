import type { HeadlessApp } from '@dev/host/startHeadlessApp'

/** Starts a take and delivers `durationMs` of speech-like syllables. The take stays open. */
export async function startTestTake(app: HeadlessApp, durationMs: number): Promise<void> {
  await app.recorder.startRecording()
  await app.fakes.audioCapture.pushAudio(durationMs)
  await app.recorder.waitUntilIdle()
}

/** Stops the take and returns its recording id, without waiting for its jobs. */
export async function stopTestTake(app: HeadlessApp): Promise<string> {
  const recordingId = await app.recorder.stopRecording()
  if (recordingId) return recordingId
  throw new Error('The take was not saved', { cause: app.recorder.state.getState().error })
}
