import { openAutomationHelp } from '../steps/automation'
import { test } from '../support/fixtures'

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
