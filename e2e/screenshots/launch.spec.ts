import { test } from '../support/fixtures'

test('first launch', async ({ app, captureScreen }) => {
  await app.launch()

  await captureScreen('first-launch')
})
