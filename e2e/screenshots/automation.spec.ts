import { addTestRecording } from '@dev/testing/testRecordings'
import { openAutomationHelp, sendSystemRequest } from '../steps/automation'
import { expect, test } from '../support/fixtures'

test('the help screen', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true })
  await openAutomationHelp(app, page)
  await captureScreen('automation-help')

  await page.getByText('No app or web page').scrollIntoViewIfNeeded()
  await captureScreen('automation-help-recording-ids')
})

test('the help screen without recordings', async ({ app, page, captureScreen }) => {
  await app.launch()
  await openAutomationHelp(app, page)
  await page.getByText('No app or web page').scrollIntoViewIfNeeded()
  await captureScreen('automation-help-empty')
})

test("another app's request", async ({ app, page, captureScreen }) => {
  await app.prepareData((headless) => addTestRecording(headless, { title: 'Episode 12 intro' }))
  await app.launch()
  await sendSystemRequest(page, { type: 'export', origin: 'other-app' })
  await expect(page.getByRole('alertdialog')).toBeVisible()
  await captureScreen('automation-confirmation')
})
