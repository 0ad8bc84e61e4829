import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, type Page } from '@playwright/test'
import { measureWithFfmpeg } from '@dev/engine/ffmpeg'
import { encodeWav } from '@dev/fakes/generatedAudio'
import type { AppDriver } from '../support/AppDriver'
import { getButton } from './controls'

export type SideName = 'Original' | 'Enhanced'

export function getScrubber(page: Page) {
  return page.getByRole('slider', { name: 'Playback position' })
}

export function getSideButton(page: Page, side: SideName) {
  return page.getByRole('radio', { name: side })
}

export function getPlayButton(page: Page) {
  return getButton(page, 'Play')
}

export function getPauseButton(page: Page) {
  return getButton(page, 'Pause')
}

/** In whole seconds, as Recording Detail shows it. */
export async function getPositionSeconds(page: Page) {
  return Number(await getScrubber(page).getAttribute('aria-valuenow'))
}

export function waitForEnhanced({ page }: AppDriver) {
  return expect(getSideButton(page, 'Enhanced')).toBeEnabled()
}

/** Plays to the end in real time, and returns the samples that reached the audio output. */
export async function playToEnd({ page }: AppDriver) {
  const takeBlocks = await page.evaluateHandle(() =>
    window.preview!.services.audioOutput.collectSamples()
  )
  await getPlayButton(page).click()
  // The press has already turned the button into Pause, so Play means that playback has ended.
  await expect(getPlayButton(page)).toBeVisible()
  const blocks = await takeBlocks.evaluate((take) => take())
  return Float32Array.from(blocks.flatMap((block) => [...block]))
}

/** Plays one side from the start, and measures the audio output with FFmpeg. */
export async function measureSide(app: AppDriver, side: SideName) {
  await getSideButton(app.page, side).click()
  const path = join(app.rootDirectory, `${side}.wav`)
  writeFileSync(path, encodeWav(await playToEnd(app)))
  return measureWithFfmpeg(path)
}

/** On Recording Detail: plays both sides, and returns their difference in LU. */
export async function measureLoudnessDifference(app: AppDriver) {
  await waitForEnhanced(app)
  const original = await measureSide(app, 'Original')
  const enhanced = await measureSide(app, 'Enhanced')
  expect(original.loudnessLufs, 'loudness of the audio output').toBeGreaterThan(-40)
  return Math.abs(original.loudnessLufs - enhanced.loudnessLufs)
}
