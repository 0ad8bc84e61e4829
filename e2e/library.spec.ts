import { insertRecordingRow } from '@dev/testing/insertRecordingRows'
import { chooseMenuItem, getButton, goBack } from './steps/controls'
import {
  createWavFile,
  getRecordingRow,
  openLocationSheet,
  openOrganize,
  openRecentlyDeleted,
  searchFor,
  selectRecordings,
  swipeRowOpen,
} from './steps/library'
import { expect, test } from './support/fixtures'

const WAV_FILE = createWavFile('Sponsor read')

test('an import is enhanced although another file is refused', async ({ app, page }) => {
  await app.launch()
  const textFile = { name: 'Notes.wav', mimeType: 'audio/wav', buffer: Buffer.from('Notes') }

  await app.pickFiles(page.getByRole('button', { name: 'Import audio' }), [textFile, WAV_FILE])

  await expect(page.getByText("This file type can't be opened.", { exact: true })).toBeVisible()
  await expect(getRecordingRow(page, 'Sponsor read')).toContainText('Natural')
})

test('Retry enhances a recording whose render failed', async ({ app, page }) => {
  await app.launch({ controls: { audioProcessor: 'failing' } })
  await app.pickFiles(page.getByRole('button', { name: 'Import audio' }), [WAV_FILE])
  await expect(page.getByText('Couldn’t enhance')).toBeVisible()

  await app.setControls({ audioProcessor: 'real' })
  await page.getByRole('button', { name: 'Retry' }).click()

  await expect(getRecordingRow(page, 'Sponsor read')).toContainText('Natural')
})

test('scrolling loads further pages', async ({ app, page }) => {
  await app.prepareData(async ({ database }) => {
    for (let index = 0; index < 120; index++)
      await insertRecordingRow(database, { title: `Take ${index}`, createdAt: index })
  })
  await app.launch()
  await getRecordingRow(page, 'Take 118').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(getRecordingRow(page, 'Take 0')).toBeVisible({ timeout: 500 })
  }).toPass()
})

test.describe('with the sample library', () => {
  test.beforeEach(({ app }) => app.launch({ seedsSampleLibrary: true }))

  test('Undo brings back a recording that was swiped away', async ({ page }) => {
    await swipeRowOpen(page, 'Chapter one')
    await page.getByRole('button', { name: 'Delete' }).click()
    await expect(getRecordingRow(page, 'Chapter one')).toBeHidden()

    await page.getByRole('button', { name: 'Undo' }).click()

    await expect(getRecordingRow(page, 'Chapter one')).toBeVisible()
  })

  test('a recording is restored from Recently Deleted', async ({ page }) => {
    await selectRecordings(page, ['Chapter one'])
    await page.getByRole('button', { name: 'Delete' }).click()
    await openRecentlyDeleted(page)

    await chooseMenuItem(page, 'Actions for Chapter one', 'Restore')
    await goBack(page)

    await expect(getRecordingRow(page, 'Chapter one')).toBeVisible()
  })

  test('a new tag on a selection becomes a filter', async ({ page }) => {
    await selectRecordings(page, ['Episode 42 intro', 'Chapter one'])
    await getButton(page, 'Tag').click()
    await page.getByRole('button', { name: 'New tag' }).click()
    await page.getByRole('textbox', { name: 'Name' }).fill('Best')
    await page.getByRole('button', { name: 'Save' }).click()
    await page.getByRole('button', { name: 'Done' }).click()

    await page.getByRole('checkbox', { name: 'Best' }).click()

    await expect(getRecordingRow(page, 'Sourdough reel, take 3')).toBeHidden()
    await expect(getRecordingRow(page, 'Chapter one')).toBeVisible()
  })

  test('search combines with a project filter', async ({ page }) => {
    await openLocationSheet(page)
    await page.getByRole('radio', { name: 'Kitchen series' }).click()

    await searchFor(page, 'LET IT REST')

    await expect(page.getByRole('heading', { name: '2 moments in 1 recording' })).toBeVisible()
  })

  test('deleting a project keeps its recordings', async ({ app, page }) => {
    await openOrganize(page)
    await chooseMenuItem(page, 'Actions for Season 2', 'Delete')
    await app.answerAlert('Delete')
    await expect(page.getByRole('button', { name: 'Actions for Season 2' })).toBeHidden()

    await goBack(page)

    await expect(getRecordingRow(page, 'Episode 42 intro')).toBeVisible()
  })
})
