import { rmSync } from 'node:fs'
import { join } from 'node:path'
import type { Page } from '@playwright/test'
import { SAMPLE_TITLE } from '@dev/samples/sampleRecording'
import { listFilesRecursively } from '@dev/testing/storedFiles'
import { chooseMenuItem, getButton, goBack } from './steps/controls'
import {
  cutRange,
  getWaveformPoint,
  getWord,
  movePlayhead,
  openEditor,
  openLoudRecording,
  openSyncingRecording,
  openTranscriptTab,
  readSavedEdits,
  receiveSyncedChange,
  runSmartTrim,
  saveEditor,
  selectRange,
  showWholeRecording,
  SYNCED_EDIT_SQL,
  undoAllEdits,
} from './steps/editor'
import { getRecordingRow } from './steps/library'
import { openSampleRecording } from './steps/speech'
import type { AppDriver } from './support/AppDriver'
import { expect, test } from './support/fixtures'

async function editSample(app: AppDriver) {
  await openSampleRecording(app)
  await openEditor(app.page)
}

async function readSliderMs(page: Page, name: string) {
  return Number(await page.getByRole('slider', { name }).getAttribute('aria-valuenow'))
}

/** To within 500 ms, which is a few points of the whole sample. */
function expectSliderNear(page: Page, name: string, expectedMs: number) {
  return expect.poll(() => readSliderMs(page, name)).toBeCloseTo(expectedMs, -3)
}

async function dragWaveform(page: Page, fromMs: number, toMs: number, { holds = false } = {}) {
  const from = await getWaveformPoint(page, fromMs)
  const to = await getWaveformPoint(page, toMs)
  await page.mouse.move(from.x, from.y)
  await page.mouse.down()
  if (holds) await expect(page.getByRole('slider', { name: 'Selection start' })).toBeVisible()
  await page.mouse.move(to.x, to.y, { steps: 6 })
  await page.mouse.up()
}

test('a saved cut can be undone after a relaunch', async ({ app, page }) => {
  await editSample(app)
  await cutRange(page, 10_000, 12_000)
  await saveEditor(page)
  const { sourceDurationMs, editedDurationMs } = await readSavedEdits(app)
  expect(sourceDurationMs - editedDurationMs).toBeCloseTo(2000, -3)

  await app.reload()
  await getRecordingRow(page, SAMPLE_TITLE).click()
  await openEditor(page)
  await undoAllEdits(page)
  await saveEditor(page)

  expect(await readSavedEdits(app)).toMatchObject({ edits: [], editedDurationMs: sourceDurationMs })
})

test('dragging a handle moves that end of the selection', async ({ app, page }) => {
  await editSample(app)
  await selectRange(page, 10_000, 20_000)

  await dragWaveform(page, 20_000, 30_000)

  await expectSliderNear(page, 'Selection end', 30_000)
  await expectSliderNear(page, 'Selection start', 10_000)
})

test('holding the waveform starts a selection', async ({ app, page }) => {
  await editSample(app)
  await showWholeRecording(page)

  await dragWaveform(page, 15_000, 30_000, { holds: true })

  await expectSliderNear(page, 'Selection start', 15_000)
  expect(await readSliderMs(page, 'Selection end')).toBeGreaterThan(30_000)
})

test('dragging the playhead scrubs', async ({ app, page }) => {
  await editSample(app)
  await showWholeRecording(page)
  await movePlayhead(page, 10_000)

  await dragWaveform(page, 10_000, 25_000)

  await expectSliderNear(page, 'Playhead', 25_000)
})

test('dragging elsewhere scrolls the waveform', async ({ app, page }) => {
  await editSample(app)
  const waveform = page.getByTestId('waveform')
  await expect(waveform.getByText('0:12')).not.toBeInViewport()

  await dragWaveform(page, 45_000, 15_000)

  await expect(waveform.getByText('0:12')).toBeInViewport()
})

test('pinching zooms in', async ({ app, page }) => {
  await editSample(app)
  const { x, y } = await getWaveformPoint(page, 25_000)
  const devTools = await page.context().newCDPSession(page)

  for (let distance = 15; distance <= 150; distance += 15) {
    const touchPoints = [-distance, distance].map((offset, id) => ({ x: x + offset, y, id }))
    const type = distance === 15 ? 'touchStart' : 'touchMove'
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints })
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })

  await expect(page.getByTestId('waveform').getByText('0:04.5')).toBeInViewport()
})

test('cutting everything is refused', async ({ app, page }) => {
  await editSample(app)
  await chooseMenuItem(page, 'More actions', 'Select all')
  await expect(getButton(page, 'Clear selection')).toBeVisible()

  await getButton(page, 'Cut').click()

  await expect(page.getByRole('status')).toContainText('That would cut the whole recording')
  await expect(getButton(page, 'Undo')).toBeDisabled()
})

test('leaving with unsaved edits asks first', async ({ app, page }) => {
  await editSample(app)
  await runSmartTrim(page)

  await getButton(page, 'Close').click()
  await app.answerAlert('Keep editing')
  await getButton(page, 'Close').click()
  await app.answerAlert('Discard')

  await expect(getButton(page, 'Export')).toBeVisible()
  expect((await readSavedEdits(app)).edits).toEqual([])
})

test('a second Smart Trim says that there is nothing to trim', async ({ app, page }) => {
  await editSample(app)
  await runSmartTrim(page)

  await getButton(page, 'Smart Trim').click()

  await expect(page.getByRole('status')).toContainText('No long silences to trim')
})

test('Smart Trim offers the gaps between words in a loud room', async ({ app, page }) => {
  await openLoudRecording(app)
  await openEditor(page)

  await getButton(page, 'Smart Trim').click()
  await app.answerAlert('Use word gaps')

  await expect(page.getByText(/^Removed .* of silence/)).toBeVisible()
})

test('a part is saved as a recording of its own', async ({ app, page }) => {
  await editSample(app)
  await showWholeRecording(page)
  await movePlayhead(page, 40_000)
  await getButton(page, 'Split').click()
  await getButton(page, 'Select part 2').click()

  await getButton(page, 'Save as new recording').click()

  await expect(page.getByRole('status')).toContainText('(part 2)” is in your library')
  expect((await readSavedEdits(app)).sourceDurationMs).toBeLessThan(11_000)
})

test('a marker is added and renamed from the lane', async ({ app, page }) => {
  await editSample(app)
  await getButton(page, 'Add marker').click()

  await page.getByRole('button', { name: 'Marker 1,' }).last().click()
  await getButton(page, 'Rename Marker 1').click()
  await page.getByRole('textbox').fill('Good take')
  await page.getByRole('textbox').press('Enter')
  await getButton(page, 'Done').click()

  await expect(page.getByRole('button', { name: 'Good take,' })).toBeVisible()
})

test('words that are cut in the transcript leave the recording', async ({ app, page }) => {
  await editSample(app)
  await openTranscriptTab(page)

  await getWord(page, 'very').click()
  await getWord(page, 'from').click()
  await getButton(page, 'Cut 3 words').click()
  await saveEditor(page)

  await expect(page.getByRole('button', { name: 'Good bread asks for you.' })).toBeVisible()
})

test('only the suggestions that stay checked are cut', async ({ app, page }) => {
  await editSample(app)
  await openTranscriptTab(page)
  await getButton(page, 'Review 3 suggested cuts').click()

  await page.getByRole('dialog').getByRole('checkbox', { name: '“Uh,”' }).click()
  await getButton(page, 'Make 2 cuts').click()

  await expect(getButton(page, 'Review 1 suggested cut')).toBeVisible()
  await expect(page.getByLabel('Um, (cut)')).toBeVisible()
})

test('saving over edits from another phone asks first', async ({ app, page }) => {
  await openSyncingRecording(app)
  await openEditor(page)
  await getButton(page, 'Fade in').click()
  await receiveSyncedChange(app, SYNCED_EDIT_SQL)
  await expect(page.getByText('edited on another phone').first()).toBeVisible()

  await getButton(page, 'Save').click()
  await app.answerAlert('Replace')

  await expect
    .poll(async () => (await readSavedEdits(app)).edits)
    .toMatchObject([{ type: 'fadeIn' }])
})

test('unsaved edits survive a deletion that is restored', async ({ app, page }) => {
  await openSyncingRecording(app)
  await openEditor(page)
  await getButton(page, 'Fade in').click()

  await receiveSyncedChange(app, 'UPDATE recordings SET deleted_at = unixepoch() * 1000')
  await getButton(page, 'Restore').click()

  await expect(getButton(page, 'Undo')).toBeEnabled()
})

test('the transcript follows playback', async ({ app, page }) => {
  await editSample(app)
  await page.setViewportSize({ width: 390, height: 500 })
  await openTranscriptTab(page)
  await getWord(page, 'bake.').click()
  await getButton(page, 'Clear selection').click()
  await expect(getWord(page, 'hands.')).not.toBeInViewport()

  await getButton(page, 'Play').click()

  await expect(getWord(page, 'hands.')).toBeInViewport()
})

test('editing continues after the cache is purged in the background', async ({ app, page }) => {
  await editSample(app)
  const cacheDirectory = join(app.rootDirectory, 'cache')

  await app.setControls({ appState: 'background' })
  rmSync(cacheDirectory, { recursive: true })
  await app.setControls({ appState: 'foreground' })

  await expect.poll(() => listFilesRecursively(cacheDirectory).join()).toContain('.analysis')
  await runSmartTrim(page)
})

test('playback stops when a link opens another screen', async ({ app, page }) => {
  await editSample(app)
  await getButton(page, 'Play').click()

  await app.openLink('tonewell://settings')
  await goBack(page)

  await expect(getButton(page, 'Play')).toBeVisible()
  expect(await readSliderMs(page, 'Playhead')).toBeLessThan(20_000)
})
