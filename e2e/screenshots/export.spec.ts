import { openSyncingRecording } from '../steps/editor'
import { openExportSheet, startExport } from '../steps/export'
import { openSampleRecording } from '../steps/speech'
import { expect, test } from '../support/fixtures'

test('export sheet', async ({ app, page, captureScreen }) => {
  await openSampleRecording(app)
  await openExportSheet(page)
  await page.getByRole('radio', { name: 'Social video' }).click()
  await page.getByRole('checkbox', { name: 'TXT' }).click()
  await captureScreen('export')

  await page.getByRole('radio', { name: 'Untouched original' }).click()
  await captureScreen('export-original')

  await page.getByRole('dialog').getByRole('radio', { name: 'Enhanced' }).click()
  await app.setControls({ audioProcessor: 'stalled' })
  await startExport(page)
  await expect(page.getByRole('progressbar', { name: 'Exporting…' })).toBeVisible()
  await captureScreen('export-progress')

  await app.setControls({ audioProcessor: 'real' })
  await app.takeSharedFiles()
  await captureScreen('export-result')
})

test('no transcript and no space', async ({ app, page, captureScreen }) => {
  await openSyncingRecording(app, { transcriber: 'unsupported', freeSpace: 'critical' })
  await openExportSheet(page)
  await startExport(page)
  await expect(page.getByText('Nothing was exported')).toBeVisible()
  await captureScreen('export-error')
})
