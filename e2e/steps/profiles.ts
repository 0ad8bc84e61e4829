import { expect, type Page } from '@playwright/test'
import type { AppDriver } from '../support/AppDriver'
import { getButton } from './controls'

/** From the Library. */
export async function openProfiles(page: Page) {
  await getButton(page, 'Voice Profiles').click()
  await expect(getButton(page, 'New profile')).toBeVisible()
}

/** A card's name is the profile's name, followed by its details. */
export function getProfileCard(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name} \\D+ •`) })
}

export async function openProfileEditor(page: Page, name: string) {
  await getProfileCard(page, name).click()
  await expect(getButton(page, `Rename ${name}`)).toBeVisible()
}

/** From the Profiles screen, with Pro. The profile is named after its preset. */
export async function createProfile(page: Page, presetName: string) {
  await getButton(page, 'New profile').click()
  await page.getByRole('dialog').getByText(presetName, { exact: true }).click()
  await getButton(page, 'Save').click()
  await expect(getProfileCard(page, presetName)).toBeVisible()
}

/** Taps the slider at `fraction` of its width. */
export async function tapSlider(page: Page, label: string, fraction: number) {
  const slider = page.getByRole('slider', { name: label })
  await slider.scrollIntoViewIfNeeded()
  const { width, height } = (await slider.boundingBox())!
  await slider.click({ position: { x: width * fraction, y: height / 2 } })
}

/** In the Profile Editor, with `microphonePermission: 'granted'`. Ends with the sentence playing. */
export async function recordSentence(page: Page) {
  await getButton(page, 'Record sentence').click()
  await expect(page.getByText(/^0:0[2-9] \/ 0:15$/)).toBeVisible()
  await getButton(page, 'Stop and listen').click()
  await expect(getButton(page, 'Pause')).toBeVisible()
}

export async function expectPaywall(page: Page) {
  await expect(page.getByRole('heading', { name: 'Tonewell Pro' })).toBeVisible()
}

export function getBuyButton(page: Page) {
  return page.getByRole('button', { name: 'Unlock Pro for' })
}

/** On the Paywall. Ends on the screen that opened it. */
export async function buyPro(page: Page) {
  await getBuyButton(page).click()
  await expect(page.getByRole('heading', { name: 'Welcome to Pro' })).toBeVisible()
  await getButton(page, 'Continue').click()
}

/** With recordings selected in the Library, and Pro. Ends on the progress list. */
export async function startBatch(page: Page, profileName: string) {
  await getButton(page, 'Profile').click()
  await page.getByRole('radio', { name: new RegExp(`^${profileName} `) }).click()
  await page.getByRole('button', { name: 'Apply to' }).click()
}

export async function waitForBatch(page: Page, recordingCount: number) {
  const name = `${recordingCount} of ${recordingCount} done`
  await expect(page.getByRole('heading', { name })).toBeVisible()
}

export function importProfileText(app: AppDriver, text: string) {
  const file = {
    name: 'a.tonewell',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  }
  return app.pickFiles(getButton(app.page, 'Import profile'), [file])
}
