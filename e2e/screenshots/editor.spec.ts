import { getButton, getWord, openEditor, openTranscriptTab, runSmartTrim } from '../steps/editor'
import { getRecordingRow } from '../steps/library'
import { expect, test } from '../support/fixtures'

test('waveform', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true })
  await getRecordingRow(page, 'Sourdough reel, take 3').click()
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
})

test('transcript', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true })
  await getRecordingRow(page, 'Sourdough reel, take 3').click()
  await openEditor(page)
  await openTranscriptTab(page)
  await getWord(page, 'very').click()
  await getButton(page, 'Cut 1 word').click()
  await getWord(page, 'the').click()
  await getWord(page, 'before').click()
  await captureScreen('editor-transcript')

  await getButton(page, 'Clear selection').click()
  await page.getByRole('button', { name: /^Review/ }).click()
  await expect(page.getByRole('dialog', { name: 'Suggested cuts' })).toBeVisible()
  await captureScreen('editor-suggestions')
})
