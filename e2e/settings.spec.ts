import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { uploadFromOtherPhone } from './steps/cloud'
import { getButton, goBack } from './steps/controls'
import { getRecordingRow } from './steps/library'
import { recordTake } from './steps/recorder'
import {
  deleteAllData,
  expectSyncStates,
  getSettingsRow,
  openSettings,
  turnSyncOn,
} from './steps/settings'
import type { AppDriver } from './support/AppDriver'
import { expect, test } from './support/fixtures'

/** An export deletes its staging directory, which holds the manifest, when it ends. */
function hasStagedManifest(app: AppDriver) {
  const paths = readdirSync(join(app.rootDirectory, 'cache'), { recursive: true, encoding: 'utf8' })
  return paths.some((path) => path.endsWith('manifest.json'))
}

test('keeps the chosen quality after a relaunch', async ({ app, page }) => {
  await app.launch()
  await openSettings(page)

  await getSettingsRow(page, 'Quality').click()
  await page.getByRole('radio', { name: /^Lossless/ }).click()
  await expect(getSettingsRow(page, 'Quality')).toContainText('Lossless')
  await app.reload()

  await openSettings(page)
  await expect(getSettingsRow(page, 'Quality')).toContainText('Lossless')
})

test('syncs again after the user signs in from the banner', async ({ app, page }) => {
  await app.launch()
  await turnSyncOn(page)
  await app.setControls({ cloud: 'signed-out' })
  await recordTake(app, 2000)
  await goBack(page)
  await expectSyncStates(app, ['error'])

  await page.getByRole('button', { name: 'Sign in' }).click()

  await expectSyncStates(app, ['synced'])
})

test('opens another phone’s library with its recovery code', async ({ app, page }) => {
  const recoveryCode = await uploadFromOtherPhone(app, 'From the other phone')
  await app.launch()
  await openSettings(page)
  await page.getByRole('switch', { name: 'Sync with iCloud' }).click()
  const codeField = page.getByRole('textbox', { name: 'Recovery code' })

  await codeField.fill('0'.repeat(32))
  await page.getByRole('button', { name: 'Open library' }).click()
  await expect(page.getByText(/This code doesn’t open your library/)).toBeVisible()
  await codeField.fill(recoveryCode)
  await page.getByRole('button', { name: 'Open library' }).click()
  await expect(page.getByText(/^Up to date/)).toBeVisible()
  await goBack(page)

  await expect(getRecordingRow(page, 'From the other phone')).toBeVisible()
})

test('deletes nothing without the confirmation word', async ({ app, page }) => {
  await app.launch({ seedsSampleLibrary: true })
  await openSettings(page)

  await getSettingsRow(page, 'Delete all data').click()
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('yes')
  await getButton(page, 'Delete all').click()

  await expect(page.getByText('That isn’t the word DELETE.')).toBeVisible()
  expect(await app.executeQuery('SELECT id FROM recordings')).not.toEqual([])
})

test('restores the exported archive after deleting all data', async ({ app, page }) => {
  await app.launch({ seedsSampleLibrary: true })
  const listRecordings = () => app.executeQuery('SELECT id, title FROM recordings ORDER BY id')
  const recordings = await listRecordings()
  await openSettings(page)
  await getSettingsRow(page, 'Export all data').click()
  const { name, mimeType, bytes } = (await app.takeSharedFiles())[0]!

  await deleteAllData(page)
  expect(await app.executeQuery('SELECT name, is_default FROM profiles')).toEqual([
    { name: 'Natural', is_default: 1 },
  ])
  await openSettings(page)
  await app.pickFiles(getSettingsRow(page, 'Restore'), [{ name, mimeType, buffer: bytes }])

  await expect(page.getByText(`${recordings.length} recordings were added.`)).toBeVisible()
  expect(await listRecordings()).toEqual(recordings)
})

test('shares an archive that finishes behind another screen, on return', async ({ app, page }) => {
  const resumeCall = await app.holdHostCall('createArchive')
  await app.launch({ seedsSampleLibrary: true })
  await openSettings(page)
  await getSettingsRow(page, 'Export all data').click()
  await expect(() => expect(hasStagedManifest(app)).toBe(true)).toPass()
  await app.openLink('tonewell://profiles')
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0)

  resumeCall()
  await expect(() => expect(hasStagedManifest(app)).toBe(false)).toPass()
  await goBack(page)

  expect(await app.takeSharedFiles()).toMatchObject([{ mimeType: 'application/zip' }])
})

test('keeps the text of a prompt that another screen covers', async ({ app, page }) => {
  await app.launch()
  await openSettings(page)
  await getSettingsRow(page, 'Delete all data').click()
  await page.getByRole('textbox').fill('DEL')

  await app.openLink('tonewell://profiles')
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0)
  await goBack(page)

  await expect(page.getByRole('textbox')).toHaveValue('DEL')
})

test('empties a prompt that is cancelled and opened again', async ({ app, page }) => {
  await app.launch()
  await openSettings(page)
  await getSettingsRow(page, 'Delete all data').click()
  await page.getByRole('textbox').fill('DEL')

  await getButton(page, 'Cancel').click()
  await getSettingsRow(page, 'Delete all data').click()

  await expect(page.getByRole('textbox')).toHaveValue('')
})

test('clears the cache', async ({ app, page }) => {
  await app.launch()
  await recordTake(app, 2000)
  await expect.poll(() => app.executeQuery('SELECT id FROM jobs')).toEqual([])
  await goBack(page)
  await openSettings(page)
  await getSettingsRow(page, 'Storage').click()

  await page.getByRole('button', { name: 'Clear cache' }).click()

  await expect(page.getByRole('button', { name: 'Clear cache' })).toBeDisabled()
  expect(await app.executeQuery('SELECT path FROM cache_entries')).toEqual([])
})
