import { getButton, goBack } from './steps/controls'
import { getPlayButton, getScrubber, waitForEnhanced } from './steps/playback'
import { pushSpeech, recordTake, startRecording, stopRecording } from './steps/recorder'
import { countRenders, installRenderCounter } from './steps/renderCounts'
import { expect, test } from './support/fixtures'

test('a take is enhanced, shared, and still there after a relaunch', async ({ app, page }) => {
  await app.launch()
  await recordTake(app)
  await waitForEnhanced(app)

  await getButton(page, 'Share').click()
  expect(await app.takeSharedFiles()).toMatchObject([{ name: 'Recording 1.m4a' }])

  await goBack(page)
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible()
  await app.reload()
  await expect(getButton(page, /^Recording 1/)).toBeVisible()
})

test('the timer follows the input in real time', async ({ app, page }) => {
  await app.launch({ controls: { microphonePermission: 'granted' } })

  await getButton(page, 'Record').click()

  await expect(page.getByRole('timer')).toHaveAccessibleName(/\d+ seconds$/)
  await expect(page.getByText('Good level')).toBeVisible()
})

test('a link opens the Recorder with the microphone off', async ({ app, page }) => {
  await app.launch({ link: 'tonewell://record?startsOnEntry=true' })

  await expect(page.getByText('Ready to record')).toBeVisible()
  expect(await app.executeQuery('SELECT id FROM captures')).toEqual([])
})

test('closing asks before it discards', async ({ app, page }) => {
  await app.launch()
  await startRecording(app)
  await pushSpeech(app, 2000)

  await getButton(page, 'Close').click()
  await app.answerAlert('Keep recording')
  await expect(getButton(page, 'Pause')).toBeEnabled()

  await getButton(page, 'Close').click()
  await app.answerAlert('Discard')
  await expect(page.getByText('No recordings yet')).toBeVisible()
})

test('a disconnected input is named, and leaves a marker', async ({ app, page }) => {
  await app.launch()
  await startRecording(app)
  await pushSpeech(app, 2000)

  await app.setControls({ externalInput: 'disconnected' })

  await expect(getButton(page, 'Microphone: Built-in microphone')).toBeVisible()
  await stopRecording(app)
  await expect(getButton(page, '0:02 • Input changed')).toBeVisible()
})

test('the next launch recovers a killed take with its marker', async ({ app, page }) => {
  await app.launch()
  await startRecording(app)
  await pushSpeech(app, 3000)
  await getButton(page, 'Add marker').click()
  await pushSpeech(app, 57_000)

  await app.reload()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Recording 1/ })
    .click()

  await expect(getScrubber(page)).toHaveAttribute('aria-valuemax', '60')
  await expect(getButton(page, '0:03 • Marker 1')).toBeVisible()
})

test('a take that stopped for lack of space can be played', async ({ app, page }) => {
  await app.launch()
  await startRecording(app)

  await app.setControls({ freeSpace: 'critical' })
  await pushSpeech(app, 5000)
  await getButton(page, 'OK').click()
  await getPlayButton(page).click()

  await expect(getScrubber(page)).not.toHaveAttribute('aria-valuenow', '0')
})

test('the waveform and the meter move without rendering', async ({ app, page }) => {
  await installRenderCounter(page)
  await app.launch()
  await startRecording(app)
  await pushSpeech(app, 2000)
  await expect(page.getByText('Good level')).toBeVisible()

  const counts = await countRenders(page, async () => {
    for (let blockIndex = 0; blockIndex < 100; blockIndex++) await pushSpeech(app, 50)
  })

  expect(counts).toMatchObject({ Tenths: 50, ElapsedTime: 5 })
  for (const name of ['RecorderScreen', 'Bars', 'LevelMeter'])
    expect(counts).not.toHaveProperty(name)
})
