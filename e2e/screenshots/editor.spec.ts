import { getButton } from '../steps/controls'
import {
  getWord,
  openEditor,
  openSyncingRecording,
  openTranscriptTab,
  receiveSyncedChange,
  runSmartTrim,
  SYNCED_EDIT_SQL,
} from '../steps/editor'
import { openSampleRecording } from '../steps/speech'
import { expect, test } from '../support/fixtures'

test('waveform', async ({ app, page, captureScreen }) => {
  await openSampleRecording(app)
  await openEditor(page)
  await captureScreen('editor')

  await runSmartTrim(page)
  await getButton(page, 'Fade in').click()
  const waveform = page.getByTestId('waveform')
  await waveform.click({ position: { x: 330, y: 100 } })
  await getButton(page, 'Add marker').click()
  await waveform.click({ position: { x: 160, y: 100 } })
  await getButton(page, 'Select').click()
  await waveform.click({ position: { x: 205, y: 100 } })
  await captureScreen('editor-selection')

  await getButton(page, 'Split').click()
  await getButton(page, 'Select part 2').click()
  await captureScreen('editor-part')

  await getButton(page, 'More actions').click()
  await captureScreen('editor-menu')
})

test('transcript', async ({ app, page, captureScreen }) => {
  await openSampleRecording(app)
  await openEditor(page)
  await openTranscriptTab(page)
  await getWord(page, 'very').click()
  await getButton(page, 'Cut 1 word').click()
  await getWord(page, 'the').click()
  await getWord(page, 'before').click()
  await captureScreen('editor-transcript')

  await getButton(page, 'Clear selection').click()
  await getButton(page, /^Review/).click()
  await expect(page.getByRole('dialog', { name: 'Suggested cuts' })).toBeVisible()
  await captureScreen('editor-suggestions')
})

test('no transcript, and edits from another phone', async ({ app, page, captureScreen }) => {
  await openSyncingRecording(app, { transcriber: 'unsupported' })
  await openEditor(page)
  await getButton(page, 'Fade in').click()
  await receiveSyncedChange(app, SYNCED_EDIT_SQL)
  await expect(getButton(page, 'Use those edits instead')).toBeVisible()
  await captureScreen('editor-conflict')

  await getButton(page, 'Use those edits instead').click()
  await openTranscriptTab(page)
  await expect(getButton(page, 'Edit the waveform')).toBeVisible()
  await captureScreen('editor-no-transcript')
})

test('analysis', async ({ app, page, captureScreen }) => {
  await openSyncingRecording(app, { freeSpace: 'critical' })
  await getButton(page, 'Edit').click()
  await expect(page.getByText('Can’t edit right now')).toBeVisible()
  await captureScreen('editor-error')

  await app.setControls({ freeSpace: 'real' })
  await page.evaluate(() => {
    window.preview!.services.audioProcessor.analyzeSource = () => new Promise(() => undefined)
  })
  await getButton(page, 'Retry').click()
  await expect(page.getByText('Preparing the waveform…')).toBeVisible()
  await captureScreen('editor-analyzing')
})
