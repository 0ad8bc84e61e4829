import { test } from '../support/fixtures'

test('first launch', async ({ app, page, captureScreen }) => {
  await app.launch()
  await page.getByText('No recordings yet').waitFor()

  await captureScreen('first-launch')
})
