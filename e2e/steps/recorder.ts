import { expect } from '@playwright/test'
import type { AppDriver } from '../support/AppDriver'
import { getButton } from './controls'

/** The length of the speech sample. */
export const SPEECH_SAMPLE_MS = 50_000

/** From now until the page reloads, a take holds only what `pushSpeech` delivers. */
export function disableRealTimeInput(app: AppDriver) {
  return app.page.evaluate(() => void (window.preview!.services.audioCapture.isRealTime = false))
}

/** Taps Record, allows the microphone if it asks, and waits until the take runs. */
export async function startRecording(app: AppDriver) {
  await disableRealTimeInput(app)
  const { microphonePermission } = await app.page.evaluate(() => window.preview!.getControls())
  await getButton(app.page, 'Record').click()
  if (microphonePermission === 'ask') await app.answerAlert('Allow')
  await waitForRecording(app)
}

export function waitForRecording({ page }: AppDriver) {
  return expect(getButton(page, 'Pause')).toBeEnabled()
}

/** Delivers the next `durationMs` of the speech sample at once. */
export function pushSpeech(app: AppDriver, durationMs: number, gainDb = 0) {
  return app.page.evaluate(
    (speech) => window.preview!.services.audioCapture.pushSpeech(speech.durationMs, speech.gainDb),
    { durationMs, gainDb }
  )
}

/** Taps Stop, and waits for Recording Detail. */
export async function stopRecording({ page }: AppDriver) {
  await getButton(page, 'Stop').click()
  await expect(page.getByRole('slider', { name: 'Playback position' })).toBeVisible()
}

/** From the Library, records the start of the speech sample, and ends on Recording Detail. */
export async function recordTake(app: AppDriver, durationMs = 10_000, gainDb = 0) {
  await startRecording(app)
  await pushSpeech(app, durationMs, gainDb)
  await stopRecording(app)
}
