import { addSampleRecording, saveTestCut } from '@dev/samples/sampleRecording'
import { insertRecordingRow } from '@dev/testing/insertRecordingRows'
import { goBack, waitForText } from '../steps/controls'
import {
  createWavFile,
  getRecordingRow,
  openLocationSheet,
  openOrganize,
  openRecentlyDeleted,
  searchFor,
  selectRecordings,
  swipeRowOpen,
} from '../steps/library'
import { expect, test } from '../support/fixtures'

const LONG_TITLE = 'A much longer title, as an imported interview from a field recorder often has'

test('empty library', async ({ app, page, captureScreen }) => {
  await app.launch()
  await expect(page.getByText('No recordings yet')).toBeVisible()
  await captureScreen('library-empty')
})

test('library and filters', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true })
  await expect(getRecordingRow(page, 'Episode 42 intro')).toBeVisible()
  await captureScreen('library')

  await swipeRowOpen(page, 'Episode 42 intro')
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible()
  await captureScreen('library-swipe')

  await openLocationSheet(page)
  await captureScreen('library-location')
  await page.getByRole('radio', { name: 'Drafts' }).click()
  await page.getByRole('checkbox', { name: 'Favorites' }).click()
  await expect(page.getByText('No matches')).toBeVisible()
  await captureScreen('library-no-matches')
})

test('processing states', async ({ app, page, captureScreen }) => {
  await app.launch({ controls: { audioProcessor: 'failing' } })
  const importButton = page.getByRole('button', { name: 'Import audio' })
  await app.pickFiles(importButton, [createWavFile('Sponsor read')])
  await expect(page.getByText('Couldn’t enhance')).toBeVisible()
  await app.setControls({ audioProcessor: 'stalled' })
  const textFile = { name: 'Notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes') }
  await app.pickFiles(importButton, [textFile, createWavFile(LONG_TITLE)])
  await expect(page.getByText('Enhancing…')).toBeVisible()
  await captureScreen('library-processing')
})

test('search', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true })
  await page.getByRole('searchbox').click()
  await expect(page.getByText('Find any moment')).toBeVisible()
  await captureScreen('search-hint')
  await searchFor(page, 'let it rest')
  await expect(page.getByText('5 moments in 4 recordings')).toBeVisible()
  await captureScreen('search-results')
  await searchFor(page, 'beekeeper')
  await expect(page.getByText('Check the spelling')).toBeVisible()
  await captureScreen('search-no-results')
})

test('selection and Recently Deleted', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true })
  await openRecentlyDeleted(page)
  await expect(page.getByText('Nothing deleted lately')).toBeVisible()
  await captureScreen('recently-deleted-empty')
  await goBack(page)

  await selectRecordings(page, ['Episode 42 intro', 'Interview with a baker'])
  await captureScreen('library-selection')
  await page.getByRole('button', { name: 'Move' }).click()
  await expect(page.getByRole('checkbox', { name: 'Season 2' })).toBeChecked()
  await captureScreen('library-move')
  await page.getByRole('button', { name: 'Done' }).click()

  await selectRecordings(page, ['Episode 42 intro', 'Chapter one'])
  await page.getByRole('button', { name: 'Delete' }).click()
  await openRecentlyDeleted(page)
  await page.getByRole('button', { name: 'Actions for Chapter one' }).click()
  await captureScreen('recently-deleted')
})

test('projects, folders and tags', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true })
  await openOrganize(page)
  await expect(page.getByText('2 recordings').first()).toBeVisible()
  await captureScreen('organize')
  await page.getByRole('button', { name: 'New tag' }).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('reels')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('dialog').getByText('You already use this name.')).toBeVisible()
  await captureScreen('organize-new-tag')
})

test('a damaged row, and a search hit inside a cut', async ({ app, page, captureScreen }) => {
  await app.prepareData(async (headlessApp) => {
    const recordingId = await addSampleRecording(headlessApp, LONG_TITLE)
    await saveTestCut(headlessApp, recordingId, { startMs: 7000, endMs: 12_000 })
    await insertRecordingRow(headlessApp.database, { title: 'Sponsor read' })
  })
  await app.executeQuery("UPDATE recordings SET edits = '{' WHERE title = 'Sponsor read'")
  await app.launch()
  await waitForText(page, 'Damaged')
  await captureScreen('library-damaged')

  await searchFor(page, 'let it rest')
  await waitForText(page, 'Removed')
  await captureScreen('search-removed')
})
