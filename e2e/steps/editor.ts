import { join } from 'node:path'
import { expect, type Page } from '@playwright/test'
import { decodeWithFfmpeg } from '@dev/engine/ffmpeg'
import { generateNoise, subtractSignals } from '@dev/engine/signals'
import type { LaunchOptions } from '@dev/preview/previewApi'
import { importSampleRecording } from '@dev/samples/sampleRecording'
import { addTestRecording } from '@dev/testing/testRecordings'
import type { AppDriver } from '../support/AppDriver'
import { chooseMenuItem, getButton } from './controls'
import { openSampleRecording } from './speech'

/** For `receiveSyncedChange`. */
export const SYNCED_EDIT_SQL = `UPDATE recordings
  SET edits = '[{"type":"cut","startMs":20000,"endMs":30000,"params":{},"order":1}]'`

/** From Recording Detail. */
export async function openEditor(page: Page) {
  await getButton(page, 'Edit').click()
  await expect(page.getByRole('slider', { name: 'Playhead' })).toBeVisible()
}

/** Saves, and waits for Recording Detail. */
export async function saveEditor(page: Page) {
  await getButton(page, 'Save').click()
  await expect(page.getByRole('heading', { name: 'Edit', exact: true })).toBeHidden()
}

/** Returns the page coordinates of `timeMs`. The waveform must show the whole timeline. */
export async function getWaveformPoint(page: Page, timeMs: number) {
  const edgeMargin = 24
  const box = (await page.getByTestId('waveform').boundingBox())!
  const playhead = page.getByRole('slider', { name: 'Playhead' })
  const durationMs = Number(await playhead.getAttribute('aria-valuemax'))
  const x = box.x + edgeMargin + (timeMs / durationMs) * (box.width - 2 * edgeMargin)
  return { x, y: box.y + box.height / 2 }
}

export async function showWholeRecording(page: Page) {
  await chooseMenuItem(page, 'More actions', 'Show whole recording')
  await expect(page.getByRole('menu')).toBeHidden()
}

/** Taps the waveform, which must show the whole timeline. Accurate to one point of its width. */
export async function movePlayhead(page: Page, timeMs: number) {
  const { x, y } = await getWaveformPoint(page, timeMs)
  await page.mouse.click(x, y)
  const playhead = page.getByRole('slider', { name: 'Playhead' })
  await expect
    .poll(async () => Math.abs(Number(await playhead.getAttribute('aria-valuenow')) - timeMs))
    .toBeLessThan(300)
}

export async function selectRange(page: Page, startMs: number, endMs: number) {
  await showWholeRecording(page)
  await movePlayhead(page, startMs)
  await getButton(page, 'Select').click()
  await getButton(page, 'Start here').click()
  await movePlayhead(page, endMs)
  await getButton(page, 'End here').click()
}

export async function cutRange(page: Page, startMs: number, endMs: number) {
  await selectRange(page, startMs, endMs)
  await getButton(page, 'Cut').click()
  await expect(page.getByText(/^Cut .* • Length/)).toBeVisible()
}

export async function undoAllEdits(page: Page) {
  const undoButton = getButton(page, 'Undo')
  while (await undoButton.isEnabled()) await undoButton.click()
}

export async function runSmartTrim(page: Page) {
  await getButton(page, 'Smart Trim').click()
  await expect(page.getByText(/^Removed .* of silence/)).toBeVisible()
}

export async function openTranscriptTab(page: Page) {
  await page.getByRole('radio', { name: 'Transcript' }).click()
}

export function getWord(page: Page, text: string) {
  return page.getByRole('checkbox', { name: text, exact: true }).first()
}

/** Reads what is saved for the newest recording. */
export async function readSavedEdits(app: AppDriver) {
  const [row] = await app.executeQuery<{ edits: string; durationMs: number; editedMs: number }>(
    `SELECT edits, duration_ms AS durationMs, edited_duration_ms AS editedMs
     FROM recordings ORDER BY created_at DESC LIMIT 1`
  )
  const edits: { type: string; startMs: number; endMs: number }[] = JSON.parse(row!.edits)
  return { edits, sourceDurationMs: row!.durationMs, editedDurationMs: row!.editedMs }
}

/** Opens Recording Detail of the speech sample, mixed with noise above Smart Trim's threshold. */
export async function openLoudRecording(app: AppDriver) {
  const speech = await decodeWithFfmpeg(join(__dirname, '../../dev/samples/speech.wav'))
  const samples = subtractSignals(generateNoise({ seconds: 12, levelDb: -42 }), speech)
  await openSampleRecording(app, {}, (headlessApp) => addTestRecording(headlessApp, { samples }))
}

/** Opens Recording Detail of the speech sample, whose render stalls until `receiveSyncedChange`. */
export function openSyncingRecording(app: AppDriver, controls: LaunchOptions['controls'] = {}) {
  return openSampleRecording(app, { ...controls, audioProcessor: 'stalled' }, (headlessApp) => {
    headlessApp.jobQueue.pauseJobs()
    return importSampleRecording(headlessApp)
  })
}

/** Writes as sync would. The stalled render then finishes, which makes the app read the row again. */
export async function receiveSyncedChange(app: AppDriver, sql: string) {
  await app.executeQuery(sql)
  await app.setControls({ audioProcessor: 'real' })
}
