import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { encodeWav, generateSyllables } from '@dev/fakes/generatedAudio'
import { addTestRecording } from '@dev/testing/testRecordings'
import { createDefaultSettings } from '@/features/presets/soundSettings'
import { formatProfileFile } from '@/features/profiles/profileFile'
import { openAutomationHelp, sendSystemRequest } from './steps/automation'
import { getButton } from './steps/controls'
import { disableRealTimeInput, pushSpeech, stopRecording, waitForRecording } from './steps/recorder'
import type { AppDriver } from './support/AppDriver'
import { expect, test } from './support/fixtures'

function shareFile(app: AppDriver, fileName: string, content: string | Uint8Array) {
  const attachmentPath = join(app.dataDirectory, 'attachment')
  writeFileSync(attachmentPath, content)
  const payload = { type: 'file', origin: 'other-app', fileName }
  return sendSystemRequest(app.page, payload, attachmentPath)
}

test('quick record starts a take, and a second tap keeps it', async ({ app, page }) => {
  await app.launch({ controls: { microphonePermission: 'granted' } })
  await disableRealTimeInput(app)

  await sendSystemRequest(page, { type: 'record' })
  await waitForRecording(app)
  await pushSpeech(app, 2000)
  await sendSystemRequest(page, { type: 'record' })
  await pushSpeech(app, 1000)
  await stopRecording(app)

  expect(await app.executeQuery('SELECT duration_ms FROM recordings')).toEqual([
    { duration_ms: 3000 },
  ])
})

test('quick record starts a Recorder that a link has opened idle', async ({ app, page }) => {
  await app.launch({ controls: { microphonePermission: 'granted' }, link: 'tonewell://record' })

  await sendSystemRequest(page, { type: 'record' })

  await waitForRecording(app)
})

test("declining another app's record request stays in the Library", async ({ app, page }) => {
  await app.launch()

  await sendSystemRequest(page, { type: 'record', origin: 'other-app' })
  await app.answerAlert('Cancel')

  await expect(page.getByText('No recordings yet')).toBeVisible()
})

test('shared audio appears in the Library, from any screen', async ({ app, page }) => {
  await app.launch({ link: 'tonewell://profiles' })

  await shareFile(app, 'Voice note.wav', encodeWav(generateSyllables(2000)))

  await expect(getButton(page, /^Voice note/)).toBeVisible()
})

test('an opened profile file appears in Voice Profiles', async ({ app, page }) => {
  await app.launch()
  const profile = { name: 'Bedtime', settings: createDefaultSettings('warm') }

  await shareFile(app, 'Bedtime.tonewell', formatProfileFile(profile))
  await app.answerAlert('Replace')

  await expect(page.getByRole('heading', { name: 'Voice Profiles' })).toBeVisible()
  await expect(page.getByText('Bedtime', { exact: true })).toBeVisible()
})

test("another app's export opens the share sheet once confirmed", async ({ app, page }) => {
  await app.prepareData((headless) => addTestRecording(headless, { title: 'Intro' }))
  await app.launch()

  await sendSystemRequest(page, { type: 'export', origin: 'other-app' })
  await app.answerAlert('Export')

  expect(await app.takeSharedFiles()).toMatchObject([{ name: 'Intro.m4a' }])
})

test('a WAV export opens the Paywall on the free tier', async ({ app, page }) => {
  await app.prepareData(addTestRecording)
  await app.launch()

  await sendSystemRequest(page, { type: 'export', format: 'wav' })

  await expect(page.getByRole('heading', { name: 'Tonewell Pro' })).toBeVisible()
})

test('an id copied from the help screen selects the recording to enhance', async ({
  app,
  page,
}) => {
  await app.prepareData(async (headless) => {
    await addTestRecording(headless, { title: 'Older take' })
    await addTestRecording(headless, { title: 'Newer take' })
  })
  await app.launch()
  await openAutomationHelp(app, page)

  await getButton(page, 'Older take').click()
  const [recordingId] = await app.getCopiedTexts()
  await sendSystemRequest(page, { type: 'enhance', recordingId })

  await expect(page.getByRole('slider', { name: 'Playback position' })).toBeVisible()
  await expect(page.getByText('Older take').filter({ visible: true })).toBeVisible()
})

test('quick record is not covered by a sheet that was open', async ({ app, page }) => {
  await app.launch({ controls: { microphonePermission: 'granted' }, link: 'tonewell://settings' })
  await getButton(page, /^Quality/).click()
  await expect(page.getByRole('dialog')).toBeVisible()

  await sendSystemRequest(page, { type: 'record' })

  await waitForRecording(app)
  await expect(page.getByRole('dialog')).toBeHidden()
})
