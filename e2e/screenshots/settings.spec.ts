import { readdirSync, truncateSync } from 'node:fs'
import { join } from 'node:path'
import { uploadFromOtherPhone } from '../steps/cloud'
import { getButton, goBack } from '../steps/controls'
import { getSettingsRow, openSettings } from '../steps/settings'
import { expect, test } from '../support/fixtures'

test('settings and its pages', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true })
  await openSettings(page)
  await expect(getSettingsRow(page, 'Storage')).toContainText('MB')
  await captureScreen('settings')

  for (const label of ['Quality', 'Appearance']) {
    await getSettingsRow(page, label).click()
    await expect(page.getByRole('dialog', { name: label })).toBeVisible()
    await captureScreen(`settings-${label.toLowerCase()}`)
    await page.getByRole('radio', { checked: true }).click()
  }
  await page.getByText('Version').scrollIntoViewIfNeeded()
  await captureScreen('settings-end')

  for (const label of ['Storage', 'Privacy']) {
    await getSettingsRow(page, label).click()
    await expect(page.getByRole('heading', { name: label, exact: true })).toBeVisible()
    await captureScreen(`settings-${label.toLowerCase()}`)
    await goBack(page)
  }

  await getSettingsRow(page, 'Open-source licenses').click()
  await expect(getSettingsRow(page, 'AndroidX')).toBeVisible()
  await captureScreen('settings-licenses')
  await getSettingsRow(page, '@babel/runtime').click()
  await expect(page.getByText(/Permission is hereby granted/)).toBeVisible()
  await captureScreen('settings-license-text')
})

test('sync set-up and states', async ({ app, page, captureScreen }) => {
  await app.launch({ controls: { storeOwnership: 'owned', network: 'offline' } })
  await openSettings(page)
  await getSettingsRow(page, 'Encryption').click()
  await expect(page.getByText('Sync is always encrypted')).toBeVisible()
  await captureScreen('encryption-off')

  await page.getByRole('button', { name: 'Turn on sync' }).click()
  await expect(page.getByText('Setting up encryption')).toBeVisible()
  await captureScreen('encryption-preparing')
  await app.setControls({ network: 'online' })
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible()
  await captureScreen('encryption-new-code')
  await page.getByRole('button', { name: 'I’ve saved it' }).click()
  await expect(page.getByText(/^Up to date/)).toBeVisible()
  await captureScreen('settings-synced')

  await getSettingsRow(page, 'Encryption').click()
  await expect(page.getByRole('button', { name: 'Show' })).toBeVisible()
  await captureScreen('encryption-on')
  await goBack(page)

  await app.setControls({ network: 'offline' })
  await expect(page.getByText('Waiting for network').filter({ visible: true })).toBeVisible()
  await captureScreen('settings-offline')
  await app.setControls({ network: 'online', cloud: 'signed-out' })
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible()
  await captureScreen('settings-signed-out')
})

test('a full account, and deleting its copy offline', async ({ app, page, captureScreen }) => {
  await app.launch({ controls: { cloud: 'full' } })
  await openSettings(page)
  await page.getByRole('switch', { name: 'Sync with iCloud' }).click()
  await page.getByRole('button', { name: 'I’ve saved it' }).click()
  await expect(page.getByRole('button', { name: 'Manage storage' })).toBeVisible()
  await captureScreen('settings-cloud-full')

  await app.setControls({ network: 'offline' })
  await getSettingsRow(page, 'Delete all data').click()
  await page.getByRole('textbox').fill('DELETE')
  await captureScreen('settings-delete-all')
  await getButton(page, 'Delete all').click()
  await expect(page.getByText(/will be deleted as soon as/)).toBeVisible()
  await captureScreen('library-cloud-deletion-queued')
})

test('joining, and a damaged item', async ({ app, page, captureScreen }) => {
  const recoveryCode = await uploadFromOtherPhone(app, 'From the other phone')
  const cloudDirectory = join(app.rootDirectory, 'cloud')
  const chunkName = readdirSync(cloudDirectory).find((name) => name.includes('.a.'))!
  truncateSync(join(cloudDirectory, chunkName), 100)
  await app.launch()
  await openSettings(page)
  await page.getByRole('switch', { name: 'Sync with iCloud' }).click()

  await page.getByRole('textbox').fill('7K2M-9QXD-4T1B-H6WZ-83RC-VN5E-0FYA-PJGS')
  await page.getByRole('button', { name: 'Open library' }).click()
  await expect(page.getByText(/This code doesn’t open/)).toBeVisible()
  await captureScreen('encryption-wrong-code')

  await page.getByRole('textbox').fill(recoveryCode)
  await page.getByRole('button', { name: 'Open library' }).click()
  await expect(page.getByRole('button', { name: 'Repair' })).toBeVisible()
  await captureScreen('settings-damaged')
})

test('export and restore', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true })
  await openSettings(page)
  await getSettingsRow(page, 'Export all data').click()
  const { name, mimeType, bytes } = (await app.takeSharedFiles())[0]!

  await app.pickFiles(getSettingsRow(page, 'Restore'), [{ name, mimeType, buffer: bytes }])
  await expect(page.getByText('Library restored')).toBeVisible()
  await captureScreen('settings-restored')
  await page.getByRole('button', { name: 'OK' }).click()

  const buffer = bytes.subarray(0, 1000)
  await app.pickFiles(getSettingsRow(page, 'Restore'), [{ name, mimeType, buffer }])
  await expect(page.getByText(/This isn’t a Tonewell archive/)).toBeVisible()
  await captureScreen('settings-restore-refused')
  await page.getByRole('button', { name: 'OK' }).click()

  // Holds the export at its first check of free space.
  await page.evaluate(() => {
    window.preview!.services.fileSystem.getFreeSpaceBytes = () => new Promise(() => undefined)
  })
  await getSettingsRow(page, 'Export all data').click()
  await expect(page.getByRole('progressbar')).toBeVisible()
  await captureScreen('settings-exporting')
})
