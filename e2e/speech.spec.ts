import type { Page } from '@playwright/test'
import { buildTestSegment, SAMPLE_TITLE } from '@dev/samples/sampleRecording'
import { addTestRecording } from '@dev/testing/testRecordings'
import { chooseMenuItem, getButton, goBack } from './steps/controls'
import { searchFor } from './steps/library'
import { getPlayButton, getPositionSeconds } from './steps/playback'
import {
  FIRST_LINE,
  getTranscriptLine,
  openLineMenu,
  openReadByVoice,
  openSampleRecording,
  waitForTranscript,
} from './steps/speech'
import type { AppDriver } from './support/AppDriver'
import { expect, test } from './support/fixtures'

/** Opens a minute with one numbered line every 600 ms. */
function openManyLines(app: AppDriver) {
  return openSampleRecording(app, { summarizer: 'unsupported' }, (headlessApp) => {
    headlessApp.fakes.transcriber.segments = Array.from({ length: 100 }, (_, index) =>
      buildTestSegment(`Line ${index} ends.`, index * 600, index * 600 + 500)
    )
    return addTestRecording(headlessApp, { durationMs: 60_000 })
  })
}

async function correctFirstLine(page: Page) {
  await chooseMenuItem(page, 'Transcript actions', 'Correct current line')
  await page.getByRole('textbox', { name: 'What was said' }).fill('Great bread asks for little.')
  await getButton(page, 'Save').click()
}

test.describe('transcript', () => {
  test('tapping a line seeks to it', async ({ app, page }) => {
    await openSampleRecording(app)

    await getTranscriptLine(page, 'Wake your starter').click()

    await expect.poll(() => getPositionSeconds(page)).toBe(4)
    await expect(page.getByTestId('active-word')).toHaveText('Wake')
  })

  test('playback moves the highlight from word to word', async ({ app, page }) => {
    await openManyLines(app)
    const seenWords = await page.evaluateHandle(() => {
      const words = new Set<string | undefined>()
      const addWord = () =>
        words.add(document.querySelector('[data-testid=active-word]')?.innerHTML)
      new MutationObserver(addWord).observe(document, { subtree: true, characterData: true })
      return words
    })

    await getPlayButton(page).click()

    await expect
      .poll(() => seenWords.evaluate((words) => [...words]))
      .toEqual(expect.arrayContaining(['Line', 'ends.']))
  })

  test('the list stays at the player until the user asks to follow', async ({ app, page }) => {
    await openManyLines(app)
    await getPlayButton(page).click()

    await expect(getButton(page, 'Follow along')).toBeVisible()
    await expect(page.getByRole('slider', { name: 'Playback position' })).toBeInViewport()
    await getButton(page, 'Follow along').click()

    await expect(getTranscriptLine(page, 'Line 20 ends')).toBeInViewport()
  })

  test('the list stays where the user scrolled it during playback', async ({ app, page }) => {
    await openManyLines(app)
    await getPlayButton(page).click()

    await page.mouse.wheel(0, 10_000)
    await expect(getButton(page, /^Pause at 0:(?!0[0-2])/)).toBeVisible()

    await expect(getTranscriptLine(page, 'Line 99 ends')).toBeInViewport()
  })

  test('a search hit opens scrolled to its line', async ({ app, page }) => {
    await openManyLines(app)
    await goBack(page)
    await searchFor(page, 'line 70')

    await getButton(page, /0:42|42 seconds/).click()

    await expect(getTranscriptLine(page, 'Line 70 ends')).toBeInViewport({ ratio: 1 })
    await expect(getButton(page, 'Play from 0:42')).toBeVisible()
  })

  test('a line can be copied', async ({ app, page }) => {
    await openSampleRecording(app)

    await openLineMenu(page, FIRST_LINE)
    await getButton(page, 'Copy line').click()

    await expect.poll(() => app.getCopiedTexts()).toEqual([FIRST_LINE])
  })

  test('transcribing again asks before it replaces a correction', async ({ app, page }) => {
    await openSampleRecording(app)
    await correctFirstLine(page)
    await expect(getTranscriptLine(page, 'Great bread')).toBeVisible()

    await chooseMenuItem(page, 'Transcript actions', 'Transcribe again')
    await app.answerAlert('Replace')

    await waitForTranscript(app)
  })

  test('a missing model is downloaded with consent', async ({ app, page }) => {
    await openSampleRecording(app)

    await chooseMenuItem(page, 'Transcript actions', 'Change language')
    await page.getByRole('radio', { name: 'German' }).click()
    await getButton(page, 'Download').click()

    await expect
      .poll(() => app.executeQuery('SELECT language_tag FROM transcripts'))
      .toEqual([{ language_tag: 'de-DE' }])
  })
})

test.describe('suggestions', () => {
  test('accepting the title renames the recording', async ({ app, page }) => {
    await openSampleRecording(app)

    await getButton(page, /^4 suggestions/).click()
    await getButton(page, 'Accept title').click()

    await expect(getButton(page, /^3 suggestions/)).toBeVisible()
    await expect(page.getByText('Sourdough, from starter to first slice').last()).toBeVisible()
    await expect(page.getByText(SAMPLE_TITLE)).toHaveCount(0)
  })

  test('an accepted chapter seeks', async ({ app, page }) => {
    await openSampleRecording(app)
    await getButton(page, /^4 suggestions/).click()
    await getButton(page, 'Accept chapters').click()
    await getButton(page, /^Overview/).click()

    await getButton(page, '0:25 Shaping and baking').click()

    await expect(page.getByTestId('active-word')).toHaveText('When')
    await expect(page.getByTestId('active-word')).toBeInViewport()
  })

  test('they are hidden where the phone has no model', async ({ app, page }) => {
    await openSampleRecording(app, { summarizer: 'unsupported' })

    await getButton(page, 'Transcript actions').click()

    await expect(page.getByRole('menuitem', { name: 'Copy transcript' })).toBeVisible()
    await expect(page.getByText(/suggest/i)).toHaveCount(0)
  })
})

test.describe('Read by Another Voice', () => {
  test('opens the Paywall on the free tier', async ({ app, page }) => {
    await openSampleRecording(app)
    await openReadByVoice(page)

    await getButton(page, /^Generate/).click()

    await expect(getButton(page, 'Restore')).toBeVisible()
  })

  test('previews one voice at a time', async ({ app, page }) => {
    await openSampleRecording(app, { synthesizer: 'stalled' })
    await openReadByVoice(page)

    await getButton(page, 'Preview Ava').click()
    await getButton(page, 'Preview Daniel').click()

    await expect(getButton(page, /^Stop previewing/)).toHaveAccessibleName('Stop previewing Daniel')
  })

  test('can be cancelled', async ({ app, page }) => {
    await openSampleRecording(app, { storeOwnership: 'owned', synthesizer: 'stalled' })
    await openReadByVoice(page)
    await getButton(page, /^Generate/).click()

    await getButton(page, 'Cancel').click()

    await expect(getButton(page, /^Generate/)).toBeEnabled()
    expect(await app.executeQuery('SELECT id FROM recordings')).toHaveLength(1)
  })

  test('asks before leaving unfinished work', async ({ app, page }) => {
    await openSampleRecording(app, { storeOwnership: 'owned', synthesizer: 'stalled' })
    await openReadByVoice(page)
    await getButton(page, /^Generate/).click()

    await goBack(page)
    await app.answerAlert('Stop')

    await waitForTranscript(app)
  })
})
