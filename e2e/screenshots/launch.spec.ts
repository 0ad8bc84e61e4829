import { waitForText } from '../steps/controls'
import { test } from '../support/fixtures'

test('a library from a newer version', async ({ app, page, captureScreen }) => {
  await app.prepareData(({ database }) => database.executeQuery('PRAGMA user_version = 99'))
  await app.launch()
  await waitForText(page, 'Update the app to open it')
  await captureScreen('launch-error')
})
