import { getButton } from '../steps/controls'
import { pushSpeech, startRecording } from '../steps/recorder'
import { expect, test } from '../support/fixtures'

test('a take', async ({ app, page, captureScreen }) => {
  await app.launch({ link: 'tonewell://record' })
  await expect(page.getByText('Ready to record')).toBeVisible()
  await captureScreen('recorder-idle')

  await startRecording(app)
  await pushSpeech(app, 84_000)
  await page.getByRole('button', { name: 'Add marker' }).click()
  await pushSpeech(app, 1600)
  await expect(page.getByText('Good level')).toBeVisible()
  await captureScreen('recorder-recording')

  await getButton(page, /^Microphone/).click()
  await expect(page.getByRole('radio', { name: 'Built-in microphone' })).toBeVisible()
  await captureScreen('recorder-inputs')
  await page.getByRole('radio', { name: 'Speech sample' }).click()

  await page.getByRole('button', { name: 'Pause' }).click()
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible()
  await captureScreen('recorder-paused')

  await app.reload()
  await expect(page.getByText('Recording recovered')).toBeVisible()
  await captureScreen('recorder-recovered')
})

test('warnings during a take', async ({ app, page, captureScreen }) => {
  await app.launch({ controls: { inputSignal: 'clipping' } })
  await startRecording(app)
  await pushSpeech(app, 5000)
  await expect(page.getByText(/Too loud/).first()).toBeVisible()
  await captureScreen('recorder-clipping')

  await app.setControls({ inputSignal: 'silence' })
  await pushSpeech(app, 3200)
  await expect(page.getByText('No sound', { exact: true })).toBeVisible()
  await captureScreen('recorder-silent')

  await app.setControls({ inputSignal: 'speech', phoneCall: 'active' })
  await expect(page.getByText('Interrupted', { exact: true })).toBeVisible()
  await captureScreen('recorder-call')

  await app.setControls({ phoneCall: 'none', freeSpace: 'critical' })
  await page.getByRole('button', { name: 'Resume' }).click()
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible()
  await pushSpeech(app, 5000)
  await expect(page.getByText('Recording stopped and saved')).toBeVisible()
  await captureScreen('recorder-stopped-for-storage')
})

test('refusals and advice', async ({ app, page, captureScreen }) => {
  await app.launch({ controls: { microphonePermission: 'denied' } })
  await getButton(page, 'Record').click()
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible()
  await captureScreen('recorder-permission-denied')

  await app.setControls({ microphonePermission: 'granted', freeSpace: 'critical' })
  await page.getByRole('button', { name: 'Retry' }).click()
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible()
  await captureScreen('recorder-storage-full')

  await page.getByRole('button', { name: 'Close' }).click()
  await app.setControls({ freeSpace: 'real' })
  await page.evaluate(() => (window.preview!.services.audioCapture.hasBatteryOptimization = true))
  await startRecording(app)
  await pushSpeech(app, 2000)
  await expect(page.getByText('For long recordings')).toBeVisible()
  await captureScreen('recorder-battery-advice')

  await page.evaluate(() => {
    window.preview!.services.fileSystem.flushFile = () => Promise.reject(new Error('I/O error'))
  })
  await page.getByRole('button', { name: 'Stop' }).click()
  await expect(page.getByRole('button', { name: 'Try saving again' })).toBeVisible()
  await captureScreen('recorder-unsaved')
})
