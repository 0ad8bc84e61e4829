import { expect, type Page } from '@playwright/test'
import type { AppDriver } from '../support/AppDriver'
import { getButton, goBack } from './controls'

/** A row's name is its label, followed by its value. */
export function getSettingsRow(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label}`) })
}

/** From the Library. */
export async function openSettings(page: Page) {
  await getButton(page, 'Settings').click()
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()
}

/** From the Library, turns sync on, confirms the recovery code, and returns to the Library. */
export async function turnSyncOn(page: Page) {
  await openSettings(page)
  await page.getByRole('switch', { name: 'Sync with iCloud' }).click()
  await page.getByRole('button', { name: 'I’ve saved it' }).click()
  await expect(page.getByText(/^Up to date/)).toBeVisible()
  await goBack(page)
}

/** Waits until the stored `syncState` of the recordings, oldest first, is `expectedStates`. */
export function expectSyncStates(app: AppDriver, expectedStates: string[]) {
  const listStates = async () => {
    const rows = await app.executeQuery('SELECT sync_state FROM recordings ORDER BY created_at')
    return rows.map((row) => row.sync_state)
  }
  return expect.poll(listStates).toEqual(expectedStates)
}

/** From Settings, types the confirmation, and ends on the empty Library. */
export async function deleteAllData(page: Page) {
  await getSettingsRow(page, 'Delete all data').click()
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE')
  await getButton(page, 'Delete all').click()
  await expect(page.getByText('No recordings yet')).toBeVisible()
}
