import { expect, type Page } from '@playwright/test'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import type { LaunchOptions } from '@dev/preview/previewApi'
import { addSampleRecording } from '@dev/samples/sampleRecording'
import type { AppDriver } from '../support/AppDriver'
import { getButton } from './controls'

/** The first line of the speech sample. */
export const FIRST_LINE = 'Good bread asks for very little from you.'

/** Imports the speech sample, and launches the app on its Recording Detail. Returns its id. */
export async function openSampleRecording(
  app: AppDriver,
  controls: LaunchOptions['controls'] = {},
  prepare: (headlessApp: HeadlessApp) => Promise<string> = addSampleRecording
) {
  const recordingId = await app.prepareData(prepare)
  await app.launch({ controls, link: `tonewell://recording/${recordingId}` })
  await expect(app.page.getByRole('heading', { name: 'Transcript', exact: true })).toBeVisible()
  return recordingId
}

/** A line's name is its time, a comma and its text. `text` can be any part of that. */
export function getTranscriptLine(page: Page, text: string) {
  return getButton(page, /^[\d:]+, /).filter({ hasText: text })
}

/** On Recording Detail, for a recording of at least the first 3 seconds of the speech sample. */
export function waitForTranscript({ page }: AppDriver) {
  return expect(getTranscriptLine(page, FIRST_LINE)).toBeVisible()
}

export async function openLineMenu(page: Page, text: string) {
  await getTranscriptLine(page, text).hover()
  await page.mouse.down()
  await expect(getButton(page, 'Copy line')).toBeVisible()
  await page.mouse.up()
}

export async function openReadByVoice(page: Page) {
  await page.getByRole('button', { name: 'Other voice' }).click()
  await expect(page.getByRole('heading', { name: 'Read by another voice' })).toBeVisible()
}

/** From Recording Detail with Pro: generates with Keep My Timing on, and opens the new recording. */
export async function readByAnotherVoice({ page }: AppDriver) {
  await openReadByVoice(page)
  await expect(page.getByRole('switch', { name: 'Keep My Timing' })).toBeChecked()
  await page.getByRole('button', { name: 'Generate' }).click()
  await page.getByRole('button', { name: 'Open recording' }).click()
  await expect(page.getByRole('link', { name: 'Read from' })).toBeVisible()
}

/** Returns the largest difference between a synthesized sentence's start and its source's. */
export async function measureSentenceOffsetMs(app: AppDriver) {
  const offsets = await app.executeQuery<{ offsetMs: number }>(
    `SELECT abs(spoken.start_ms - source.start_ms) AS offsetMs
     FROM recordings
     JOIN transcript_segments AS spoken ON spoken.recording_id = id
     JOIN transcript_segments AS source
       ON source.recording_id = source_recording_id AND source.segment_index = spoken.segment_index`
  )
  expect(offsets.length, 'synthesized sentence count').toBeGreaterThan(0)
  return Math.max(...offsets.map(({ offsetMs }) => offsetMs))
}
