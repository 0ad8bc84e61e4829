import { buildTestDraft } from '@dev/testing/testProfiles'
import { formatProfileFile } from '@/features/profiles/profileFile'
import { chooseMenuItem, getButton } from './steps/controls'
import { getRecordingRow, selectRecordings } from './steps/library'
import {
  buyPro,
  createProfile,
  expectPaywall,
  getBuyButton,
  getProfileCard,
  importProfileText,
  openProfileEditor,
  openProfiles,
  recordSentence,
  startBatch,
  tapSlider,
  waitForBatch,
} from './steps/profiles'
import { expect, test } from './support/fixtures'

const PROFILES_LINK = 'tonewell://profiles'
const PRO_CONTROLS = { storeOwnership: 'owned' } as const

test('buying Pro unlocks a second profile', async ({ app, page }) => {
  await app.launch()
  await openProfiles(page)
  await expect(page.getByText('1 of 1 used')).toBeVisible()

  await getButton(page, 'New profile').click()
  await buyPro(page)
  await createProfile(page, 'Podcast')

  await app.reload()
  await openProfiles(page)
  await expect(getProfileCard(page, 'Podcast')).toBeVisible()
  await expect(page.getByText('1 of 1 used')).toBeHidden()
})

test('cancelling a slow purchase offers it again', async ({ app, page }) => {
  await app.launch({ link: 'tonewell://pro' })
  await expect(getBuyButton(page)).toBeVisible()
  await app.setControls({ purchaseResult: 'slow' })
  await getBuyButton(page).click()

  await getButton(page, 'Cancel').click()

  await expect(getBuyButton(page)).toBeVisible()
})

test('saving says how many recordings it updates', async ({ app, page }) => {
  await app.launch({ seedsSampleLibrary: true, link: PROFILES_LINK })
  await openProfileEditor(page, 'Natural')

  await tapSlider(page, 'Warmth', 0.9)
  await getButton(page, 'Save').click()

  await expect(page.getByRole('status')).toHaveText('Profile saved. Updating 2 recordings.')
  await expect(getButton(page, 'New profile')).toBeVisible()
})

test('closing with unsaved changes asks first', async ({ app, page }) => {
  await app.launch({ link: PROFILES_LINK })
  await openProfileEditor(page, 'Natural')
  await page.getByRole('radio', { name: 'Crisp' }).click()

  await getButton(page, 'Close').click()
  await app.answerAlert('Keep editing')
  await getButton(page, 'Close').click()
  await app.answerAlert('Discard')

  await expect(getProfileCard(page, 'Natural')).toBeVisible()
})

test('a locked preset is auditioned, and saved only after a purchase', async ({ app, page }) => {
  await app.launch({ link: PROFILES_LINK, controls: { microphonePermission: 'granted' } })
  await openProfileEditor(page, 'Natural')
  await page.getByRole('radio', { name: 'Podcast' }).click()
  await recordSentence(page)

  await getButton(page, 'Save with Pro').click()
  await buyPro(page)
  await getButton(page, 'Save').click()

  await expect(getProfileCard(page, 'Podcast')).toBeVisible()
})

test('Match my voice is stored in the profile', async ({ app, page }) => {
  await app.launch({ seedsSampleLibrary: true, link: PROFILES_LINK, controls: PRO_CONTROLS })
  await openProfileEditor(page, 'Warm')

  await page.getByRole('button', { name: 'Match my voice' }).click()
  await page.getByRole('button', { name: 'Sourdough reel' }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await getButton(page, 'Save').click()

  await expect
    .poll(() =>
      app.executeQuery('SELECT name, tuning FROM profiles WHERE reference_spectrum NOTNULL')
    )
    .toEqual([{ name: 'Warm', tuning: 100 }])
})

test('a shared profile imports again', async ({ app, page }) => {
  await app.launch({ link: PROFILES_LINK, controls: PRO_CONTROLS })
  await chooseMenuItem(page, 'Actions for Natural', 'Share')
  const [file] = await app.takeSharedFiles()

  await importProfileText(app, file!.bytes.toString())

  await expect(getProfileCard(page, 'Natural 2')).toBeVisible()
})

test('declining the replacement on import opens the Paywall', async ({ app, page }) => {
  await app.launch({ link: PROFILES_LINK })

  await importProfileText(app, formatProfileFile(buildTestDraft('warm')))
  await app.answerAlert('Keep both with Pro')

  await expectPaywall(page)
})

test('deleting the starred profile stars another', async ({ app, page }) => {
  await app.launch({ link: PROFILES_LINK, controls: PRO_CONTROLS })
  await createProfile(page, 'Velvet')
  await getButton(page, 'Make Velvet the default').click()
  await expect(getButton(page, 'Velvet is the default')).toBeVisible()

  await chooseMenuItem(page, 'Actions for Velvet', 'Delete')
  await app.answerAlert('Delete')

  await expect(getButton(page, 'Natural is the default')).toBeVisible()
})

test('a batch continues after a restart', async ({ app, page }) => {
  await app.launch({
    seedsSampleLibrary: true,
    controls: { ...PRO_CONTROLS, audioProcessor: 'stalled' },
  })
  await selectRecordings(page, ['Episode 42 intro', 'Chapter one'])
  await startBatch(page, 'Warm')
  await expect(page.getByRole('heading', { name: '0 of 2 done' })).toBeVisible()

  await app.reload()
  await getButton(page, 'View').click()
  await app.setControls({ audioProcessor: 'real' })

  await waitForBatch(page, 2)
  await expect(page.getByText('Ready • Warm')).toHaveCount(2)
})

test('the picker changes the profile of one recording', async ({ app, page }) => {
  await app.launch({ seedsSampleLibrary: true })
  await getRecordingRow(page, 'Sponsor read').click()

  await getButton(page, 'Voice Profile: Warm').click()
  await page.getByRole('radio', { name: 'Product demos' }).click()

  await expect(getButton(page, 'Voice Profile: Product demos')).toBeVisible()
})
