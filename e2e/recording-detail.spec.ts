import { addTestRecording } from '@dev/testing/testRecordings'
import { rmSync } from 'node:fs'
import { join } from 'node:path'
import { measureRmsDb } from '@dev/engine/signals'
import { chooseMenuItem, getButton } from './steps/controls'
import {
  getPauseButton,
  getPlayButton,
  getPositionSeconds,
  getScrubber,
  getSideButton,
  measureLoudnessDifference,
  playToEnd,
  waitForEnhanced,
} from './steps/playback'
import { recordTake } from './steps/recorder'
import { countRenders, installRenderCounter } from './steps/renderCounts'
import { expect, test } from './support/fixtures'

test('both sides of a loud take reach the output within 0.5 LU', async ({ app }) => {
  await app.launch()
  await recordTake(app, 4000, 9)

  expect(await measureLoudnessDifference(app)).toBeLessThanOrEqual(0.5)
})

test('Original plays while the render is running', async ({ app, page }) => {
  await app.launch({ controls: { audioProcessor: 'stalled' } })
  await recordTake(app, 3000)

  expect(measureRmsDb(await playToEnd(app))).toBeGreaterThan(-40)
  await expect(getSideButton(page, 'Enhanced')).toBeDisabled()
})

test('Retry renders again after a failure', async ({ app, page }) => {
  await app.launch({ controls: { audioProcessor: 'failing' } })
  await recordTake(app, 2000)
  await expect(page.getByText('Original only')).toBeVisible()

  await app.setControls({ audioProcessor: 'real' })
  await getButton(page, 'Retry').click()

  await expect(getSideButton(page, 'Enhanced')).toBeChecked()
})

test('another profile withdraws Enhanced, and playback continues', async ({ app, page }) => {
  await app.launch({ seedsSampleLibrary: true, controls: { storeOwnership: 'owned' } })
  await getButton(page, /^Sourdough reel, take 3/).click()
  await waitForEnhanced(app)
  await getPlayButton(page).click()
  await app.setControls({ audioProcessor: 'stalled' })

  await getButton(page, /^Voice Profile/).click()
  await page.getByRole('radio', { name: /^Natural/ }).click()

  await expect(getSideButton(page, 'Enhanced')).toBeDisabled()
  await expect(getPauseButton(page)).toBeVisible()
})

test('a cache that is purged while the recording is open is rebuilt', async ({ app, page }) => {
  await app.launch()
  await recordTake(app, 3000)
  await waitForEnhanced(app)
  await expect.poll(() => app.executeQuery('SELECT id FROM jobs')).toEqual([])
  await app.setControls({ audioProcessor: 'stalled' })

  rmSync(join(app.rootDirectory, 'cache/audio'), { recursive: true })
  await getPlayButton(page).click()
  await expect(page.getByRole('progressbar', { name: 'Enhancing…' })).toBeVisible()
  await app.setControls({ audioProcessor: 'real' })
  await waitForEnhanced(app)

  expect(measureRmsDb(await playToEnd(app))).toBeGreaterThan(-40)
})

test('dragging the waveform moves the playhead', async ({ app, page }) => {
  await app.launch()
  await recordTake(app, 20_000)
  const { x, y, width } = (await getScrubber(page).boundingBox())!

  await page.mouse.move(x + 20, y + 40)
  await page.mouse.down()
  await page.mouse.move(x + width * 0.775, y + 40, { steps: 5 })
  await page.mouse.up()
  await getButton(page, 'Add marker').click()

  await expect(getButton(page, '0:15 • Marker 1')).toBeVisible()
})

test('2× plays in half the time', async ({ app, page }) => {
  await app.launch()
  await recordTake(app, 7000)
  await waitForEnhanced(app)

  await getButton(page, /^Playback speed/).click()
  await page.getByRole('menuitem', { name: '2×' }).click()
  // On a busy machine, buffer underruns add digital silence.
  const samples = (await playToEnd(app)).filter((sample) => sample !== 0)

  // Without its silent pause, the sample's speech lasts about 4.6 s.
  const isAudible = (sample: number) => Math.abs(sample) > 0.03
  const speechFrameCount = samples.findLastIndex(isAudible) - samples.findIndex(isAudible)
  expect(speechFrameCount / 48_000).toBeCloseTo(2.3, 0)
})

test('a renamed marker moves the playhead', async ({ app, page }) => {
  await app.launch()
  await recordTake(app, 20_000)
  await getButton(page, 'Forward 15 seconds').click()
  await getButton(page, 'Add marker').click()
  await getButton(page, 'Back 15 seconds').click()

  await getButton(page, 'Edit markers').click()
  await getButton(page, 'Rename Marker 1').click()
  await page.getByRole('textbox').fill('Best line')
  await getButton(page, 'Save').click()
  await getButton(page, 'Done').click()
  await getButton(page, '0:15 • Best line').click()

  await expect.poll(() => getPositionSeconds(page)).toBe(15)
})

test('a rename during the render stays', async ({ app, page }) => {
  await app.launch({ controls: { audioProcessor: 'stalled' } })
  await recordTake(app, 2000)

  await chooseMenuItem(page, 'More actions', 'Rename')
  await page.getByRole('textbox', { name: 'Title' }).fill('Q/A: 1?')
  await getButton(page, 'Save').click()
  await app.setControls({ audioProcessor: 'real' })
  await waitForEnhanced(app)

  await expect(getButton(page, /^Q\/A: 1\?/)).toBeVisible()
})

test('Delete can be undone, also during playback', async ({ app, page }) => {
  await app.launch()
  await recordTake(app)
  await getPlayButton(page).click()

  await chooseMenuItem(page, 'More actions', 'Delete')
  await expect(page.getByText('No recordings yet')).toBeVisible()
  await getButton(page, 'Undo').click()

  await expect(getButton(page, /^Recording 1/)).toBeVisible()
})

test('Cancel stops sharing', async ({ app, page }) => {
  await app.launch({ controls: { audioProcessor: 'stalled' } })
  await recordTake(app, 2000)

  await getButton(page, 'Share').click()
  await getButton(page, 'Cancel').click()
  await app.setControls({ audioProcessor: 'real' })
  await waitForEnhanced(app)

  expect(await page.evaluate(() => window.preview!.sharedFiles)).toEqual([])
})

test('the playhead moves without rendering the waveform', async ({ app, page }) => {
  await installRenderCounter(page)
  await app.launch()
  await recordTake(app, 50_000)
  await waitForEnhanced(app)
  await expect.poll(() => app.executeQuery('SELECT id FROM jobs')).toEqual([])
  await getPlayButton(page).click()
  await expect.poll(() => getPositionSeconds(page), { intervals: [50] }).toBeGreaterThanOrEqual(2)

  const counts = await countRenders(page, () =>
    expect.poll(() => getPositionSeconds(page), { intervals: [50] }).toBeGreaterThanOrEqual(7)
  )

  expect(counts.Position).toBeGreaterThan(0)
  for (const name of ['RecordingContent', 'PlayerCard', 'ScrubbableWaveform']) {
    expect(counts).not.toHaveProperty(name)
  }
})

test('a link to another recording does not keep the playback position', async ({ app, page }) => {
  const [firstId, secondId] = await app.prepareData(async (headlessApp) => [
    await addTestRecording(headlessApp, { title: 'First', durationMs: 20_000 }),
    await addTestRecording(headlessApp, { title: 'Second', durationMs: 20_000 }),
  ])
  await app.launch({ link: `tonewell://recording/${firstId}` })
  await getButton(page, 'Forward 15 seconds').click()

  await app.openLink(`tonewell://recording/${secondId}`)

  await expect(getButton(page, /^Second/)).toBeVisible()
  expect(await getPositionSeconds(page)).toBe(0)
})
