import { encodeWav, generateSyllables } from '@dev/fakes/generatedAudio'
import { expect, type Page } from '@playwright/test'
import { getButton } from './controls'

/** A row's name starts with the recording's title. */
export function getRecordingRow(page: Page, title: string) {
  return page.getByRole('button', { name: `${title},` })
}

/** A file for the document picker, with two seconds of audio. */
export function createWavFile(title: string) {
  const buffer = Buffer.from(encodeWav(generateSyllables(2000)))
  return { name: `${title}.wav`, mimeType: 'audio/wav', buffer }
}

export async function searchFor(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text)
}

export async function selectRecordings(page: Page, titles: string[]) {
  await getButton(page, 'Select').click()
  for (const title of titles) await page.getByRole('checkbox', { name: `${title},` }).click()
  await expect(page.getByRole('heading', { name: `${titles.length} selected` })).toBeVisible()
}

export async function swipeRowOpen(page: Page, title: string) {
  const box = (await getRecordingRow(page, title).boundingBox())!
  const y = box.y + box.height / 2
  await page.mouse.move(box.x + box.width - 20, y)
  await page.mouse.down()
  await page.mouse.move(box.x + 20, y, { steps: 12 })
  await page.mouse.up()
}

export async function openLocationSheet(page: Page) {
  await page.getByRole('button', { name: 'All recordings' }).click()
}

export async function openRecentlyDeleted(page: Page) {
  await openLocationSheet(page)
  await page.getByRole('button', { name: 'Recently Deleted' }).click()
}

export async function openOrganize(page: Page) {
  await openLocationSheet(page)
  await page.getByRole('button', { name: 'Projects, folders and tags' }).click()
}
