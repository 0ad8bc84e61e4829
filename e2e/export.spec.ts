import { getButton } from './steps/controls'
import { exportFiles, openExportSheet, startExport } from './steps/export'
import { openSampleRecording } from './steps/speech'
import { expect, test } from './support/fixtures'

test('audio and text reach the share sheet, and the result is measured', async ({ app, page }) => {
  await openSampleRecording(app)

  const files = await exportFiles(app, { textFormats: ['TXT'] })

  expect(files.map(({ mimeType }) => mimeType)).toEqual(['audio/mp4', 'text/plain'])
  await expect(page.getByText(/^−1(5\.[5-9]|6\.[0-5])\sLUFS$/)).toBeVisible()
})

test('a locked format opens the Paywall, and is chosen once Pro is owned', async ({
  app,
  page,
}) => {
  await openSampleRecording(app)
  await openExportSheet(page)

  await page.getByRole('radio', { name: 'WAV' }).click()
  await expect(getButton(page, /Restore/)).toBeVisible()
  await app.setControls({ storeOwnership: 'owned' })
  await page.getByRole('button', { name: 'Close' }).last().click()

  await expect(page.getByRole('radio', { name: 'WAV' })).toBeChecked()
})

test('only Cancel stops an export', async ({ app, page }) => {
  await openSampleRecording(app, { audioProcessor: 'stalled' })
  await openExportSheet(page)
  await startExport(page)

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()
  await expect(page.getByRole('status')).toContainText('Still exporting')
  await page.getByRole('button', { name: 'Cancel' }).click()

  await expect(page.getByRole('button', { name: 'Export 1 file' })).toBeVisible()
})

test('the sheet reopens with the last output profile', async ({ app, page }) => {
  await openSampleRecording(app)
  await openExportSheet(page)
  await page.getByRole('radio', { name: 'Voice message' }).click()
  await startExport(page)
  await app.takeSharedFiles()
  await page.getByRole('button', { name: 'Done' }).click()

  await openExportSheet(page)

  await expect(page.getByRole('radio', { name: 'Voice message' })).toBeChecked()
})
