import { expect, test } from './support/fixtures'

test('a fresh install creates the default profile', async ({ app }) => {
  await app.launch()

  expect(await app.executeQuery('SELECT name FROM profiles')).toEqual([{ name: 'Natural' }])
})
