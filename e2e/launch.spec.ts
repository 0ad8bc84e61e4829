import { expect, test } from './support/fixtures'

test('a fresh install creates the default profile', async ({ app }) => {
  await app.launch()

  expect(await app.executeQuery('SELECT name FROM profiles')).toEqual([{ name: 'Natural' }])
})

test('the library survives a relaunch', async ({ app, page }) => {
  await app.launch({ seedsSampleLibrary: true })

  await app.reload()

  await expect(page.getByText('Sourdough reel, take 3')).toBeVisible()
})
