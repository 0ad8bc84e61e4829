import type { FakeControlValues } from '@dev/fakes/fakeControls'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { addSampleRecording, saveTestCut } from '@dev/samples/sampleRecording'
import { addTestRecording } from '@dev/testing/testRecordings'
import { chooseMenuItem, getButton, waitForText } from '../steps/controls'
import {
  FIRST_LINE,
  getTranscriptLine,
  openLineMenu,
  openReadByVoice,
  openSampleRecording,
  waitForTranscript,
} from '../steps/speech'
import type { AppDriver } from '../support/AppDriver'
import { test } from '../support/fixtures'

function openWithTranscriber(app: AppDriver, transcriber: FakeControlValues['transcriber']) {
  return openSampleRecording(app, { transcriber }, (headlessApp: HeadlessApp) => {
    headlessApp.controls.setState({ transcriber })
    return addSampleRecording(headlessApp)
  })
}

test('transcript and its menus', async ({ app, page, captureScreen }) => {
  await openSampleRecording(app)
  await getTranscriptLine(page, 'Wake your starter').click()
  await captureScreen('transcript')

  await getButton(page, 'Transcript actions').click()
  await captureScreen('transcript-menu')
  await page.getByRole('menuitem', { name: 'Change language' }).click()
  await waitForText(page, 'Spoken language')
  await captureScreen('transcript-language')
  await getButton(page, 'Close').click()

  await openLineMenu(page, FIRST_LINE)
  await captureScreen('transcript-line-menu')
  await getButton(page, 'Correct line').click()
  await waitForText(page, 'What was said')
  await captureScreen('transcript-correct')
})

test('suggestions', async ({ app, page, captureScreen }) => {
  await openSampleRecording(app)
  await getButton(page, /^4 suggestions/).click()
  await page.mouse.wheel(0, 400)
  await captureScreen('suggestions')

  for (const kind of ['summary', 'keywords', 'chapters'])
    await getButton(page, `Accept ${kind}`).click()
  await getButton(page, 'Dismiss title').click()
  await getButton(page, /^Overview/).click()
  await page.mouse.wheel(0, 100)
  await captureScreen('suggestions-accepted')

  await app.setControls({ summarizer: 'failing' })
  await getButton(page, /^Overview/).click()
  await chooseMenuItem(page, 'Transcript actions', 'Suggest a summary')
  await waitForText(page, 'Couldn’t suggest')
  await captureScreen('suggestions-failed')
})

test('missing model', async ({ app, page, captureScreen }) => {
  await openWithTranscriber(app, 'needs-model')
  await waitForText(page, 'needs to download English')
  await captureScreen('transcript-needs-model')

  await getButton(page, 'Download').click()
  await app.setControls({ network: 'offline' })
  const downloadButton = page.getByRole('dialog').getByRole('button', { name: 'Download' })
  await downloadButton.click()
  await waitForText(page, 'Connect to the internet')
  await captureScreen('transcript-download-offline')

  await app.setControls({ network: 'online', transcriber: 'stalled' })
  await downloadButton.click()
  await waitForText(page, 'Downloading English')
  await captureScreen('transcript-downloading')

  await app.setControls({ transcriber: 'ready' })
  await waitForTranscript(app)
})

test('transcription states', async ({ app, page, captureScreen }) => {
  await openWithTranscriber(app, 'failing')
  await waitForText(page, 'Transcript unavailable')
  await captureScreen('transcript-failed')

  await app.setControls({ transcriber: 'stalled' })
  await getButton(page, 'Retry').click()
  await waitForText(page, 'Transcribing on this phone')
  await captureScreen('transcript-progress')

  await getButton(page, 'Stop transcribing').click()
  await waitForText(page, 'No transcript yet')
  await captureScreen('transcript-missing')

  await app.setControls({ transcriber: 'unsupported' })
  await getButton(page, 'Transcribe').click()
  await waitForText(page, 'can’t turn speech into text')
  await captureScreen('transcript-unsupported')

  await openReadByVoice(page)
  await waitForText(page, 'Nothing to read yet')
  await captureScreen('read-by-voice-no-transcript')
})

test('no speech', async ({ app, page, captureScreen }) => {
  const samples = new Float32Array(96_000)
  await openSampleRecording(app, {}, (headlessApp) => addTestRecording(headlessApp, { samples }))
  await waitForText(page, 'No speech found')
  await captureScreen('transcript-no-speech')
})

test('every word cut', async ({ app, page, captureScreen }) => {
  await openSampleRecording(app, {}, async (headlessApp) => {
    const recordingId = await addSampleRecording(headlessApp)
    await saveTestCut(headlessApp, recordingId, { startMs: 0, endMs: 48_000 })
    return recordingId
  })
  await waitForText(page, 'No words left')
  await captureScreen('transcript-all-cut')
})

test('read by another voice', async ({ app, page, captureScreen }) => {
  await openSampleRecording(app, { storeOwnership: 'owned', synthesizer: 'failing' })
  await openReadByVoice(page)
  await waitForText(page, 'Rishi')
  await captureScreen('read-by-voice')

  await getButton(page, /^Generate/).click()
  await waitForText(page, 'Something went wrong')
  await captureScreen('read-by-voice-failed')

  await app.setControls({ synthesizer: 'stalled' })
  await getButton(page, /^Generate/).click()
  await waitForText(page, 'Ava is reading')
  await captureScreen('read-by-voice-progress')

  await app.setControls({ synthesizer: 'slow-voice' })
  await waitForText(page, '11 of 12 sentences')
  await captureScreen('read-by-voice-result')
})

test('read by another voice without voices or Pro', async ({ app, page, captureScreen }) => {
  await openSampleRecording(app, { synthesizer: 'no-voices' })
  await openReadByVoice(page)
  await waitForText(page, 'No voices on this phone')
  await captureScreen('read-by-voice-no-voices')

  await app.setControls({ synthesizer: 'stalled' })
  await getButton(page, 'Check again').click()
  await getButton(page, '2 more voices').click()
  await getButton(page, 'Preview Daniel').click()
  await captureScreen('read-by-voice-locked')
})
