import { getButton, waitForText } from '../steps/controls'
import { receiveSyncedChange } from '../steps/editor'
import { getRecordingRow, selectRecordings } from '../steps/library'
import {
  getBuyButton,
  getProfileCard,
  importProfileText,
  openProfileEditor,
  startBatch,
  tapSlider,
  waitForBatch,
} from '../steps/profiles'
import { expect, test } from '../support/fixtures'

const PROFILES_LINK = 'tonewell://profiles'
const PRO_CONTROLS = { storeOwnership: 'owned' } as const
const LONG_NAME = 'Late-night storytelling for the weekends'

test('profiles on the free tier', async ({ app, page, captureScreen }) => {
  await app.launch({ link: PROFILES_LINK })
  await expect(page.getByText('1 of 1 used')).toBeVisible()
  await captureScreen('profiles-free')

  await importProfileText(app, '{"format":"tonewell-profile","version":2}')
  await expect(page.getByText('This profile wasn’t imported')).toBeVisible()
  await getButton(page, 'Actions for Natural').click()
  await captureScreen('profiles-menu-and-import-error')
})

test('profiles with Pro', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true, link: PROFILES_LINK, controls: PRO_CONTROLS })
  await expect(getProfileCard(page, 'My podcast')).toBeVisible()
  await captureScreen('profiles')

  await getButton(page, 'New profile').click()
  await expect(page.getByText('Essentials')).toBeVisible()
  await captureScreen('profiles-new')
})

test('locked and damaged profiles', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true })
  await app.executeQuery("UPDATE profiles SET name = ? WHERE id = 'podcast' RETURNING id", [
    LONG_NAME,
  ])
  await app.executeQuery("UPDATE profiles SET warmth = 999 WHERE id = 'velvet' RETURNING id")
  await app.launch({ link: PROFILES_LINK })
  await expect(page.getByText('Its settings can’t be read')).toBeVisible()
  await captureScreen('profiles-locked')

  await openProfileEditor(page, LONG_NAME)
  await captureScreen('profile-editor-locked')
})

test('profile editor', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true, link: PROFILES_LINK, controls: PRO_CONTROLS })
  await openProfileEditor(page, 'Warm')
  await tapSlider(page, 'Warmth', 0.67)
  await tapSlider(page, 'Presence', 0.4)
  await getButton(page, 'Use latest recording').click()
  await expect(getButton(page, 'Pause')).toBeVisible()
  await captureScreen('profile-editor')

  await getButton(page, 'Pause').click()
  await page.getByRole('button', { name: 'Match my voice' }).click()
  await expect(page.getByRole('button', { name: 'Sourdough reel' })).toBeVisible()
  await captureScreen('profile-editor-match')
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()

  await getButton(page, 'Reset sliders').scrollIntoViewIfNeeded()
  await captureScreen('profile-editor-advanced')

  await getButton(page, 'Rename Warm').click()
  await page.getByRole('textbox', { name: 'Name' }).fill(`${LONG_NAME}!`)
  await getButton(page, 'Rename').click()
  await captureScreen('profile-editor-rename')
})

test('profile editor on the free tier', async ({ app, page, captureScreen }) => {
  await app.launch({ link: PROFILES_LINK, controls: { microphonePermission: 'denied' } })
  await openProfileEditor(page, 'Natural')
  await captureScreen('profile-editor-free')

  await page.getByRole('button', { name: 'Match my voice' }).click()
  await expect(page.getByRole('dialog').getByText('No recordings yet')).toBeVisible()
  await captureScreen('profile-editor-match-empty')
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()

  await getButton(page, 'Record sentence').click()
  await expect(getButton(page, 'Open Settings')).toBeVisible()
  await captureScreen('profile-editor-microphone-denied')
  await getButton(page, 'Dismiss').click()

  await getButton(page, 'See all 22').click()
  await captureScreen('profile-editor-presets')
  await page.getByRole('dialog').getByRole('radio', { name: 'Velvet' }).click()

  await app.setControls({ microphonePermission: 'granted' })
  await getButton(page, 'Record sentence').click()
  await expect(getButton(page, 'Stop and listen')).toBeVisible()
  await captureScreen('profile-editor-recording')
})

test('profile editor at work', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true, link: PROFILES_LINK, controls: PRO_CONTROLS })
  await openProfileEditor(page, 'Warm')
  await page.evaluate(() => {
    const { audioProcessor } = window.preview!.services
    audioProcessor.renderSamples = audioProcessor.analyzeSource = () =>
      new Promise<never>(() => undefined)
  })

  await getButton(page, 'Use latest recording').click()
  await waitForText(page, 'Getting your sample ready…')
  await captureScreen('profile-editor-preparing')

  await getButton(page, /^Match my voice/).click()
  await getButton(page, /^Sourdough reel/).click()
  await expect(page.getByRole('progressbar', { name: 'Listening to your voice…' })).toBeVisible()
  await captureScreen('profile-editor-match-progress')
})

test('a restored purchase', async ({ app, page, captureScreen }) => {
  await app.launch({ link: 'tonewell://pro' })
  await expect(getBuyButton(page)).toBeVisible()
  await page.evaluate(() => window.preview!.services.billing.rememberPurchase())
  await getButton(page, 'Restore').click()
  await waitForText(page, 'Pro is restored')
  await captureScreen('paywall-restored')
})

test('paywall', async ({ app, page, captureScreen }) => {
  async function captureOutcome(text: string, name: string) {
    await expect(page.getByText(text, { exact: true }).first()).toBeVisible()
    await captureScreen(name)
  }

  await app.launch({ link: 'tonewell://pro', controls: { purchaseResult: 'slow' } })
  await captureOutcome('Getting the price…', 'paywall-loading')
  await app.setControls({ purchaseResult: 'unavailable' })
  await captureOutcome('Purchase unavailable', 'paywall-unavailable')
  await app.setControls({ purchaseResult: 'cancelled' })
  await getButton(page, 'Retry').click()
  await captureOutcome('Unlock Pro for $19.99', 'paywall')
  await getButton(page, 'Restore').click()
  await captureOutcome('Nothing to restore', 'paywall-nothing-to-restore')
  await getBuyButton(page).click()
  await captureOutcome('Purchase cancelled', 'paywall-cancelled')
  await app.setControls({ purchaseResult: 'slow' })
  await getBuyButton(page).click()
  await captureOutcome('Waiting for the store…', 'paywall-slow')
  await app.setControls({ purchaseResult: 'pending' })
  await captureOutcome('Waiting for your payment', 'paywall-pending')
  await app.setControls({ purchaseResult: 'purchased' })
  await captureOutcome('Welcome to Pro', 'paywall-purchased')
  await app.launch({ link: 'tonewell://pro' })
  await captureOutcome('You have Pro', 'paywall-owned')
})

test('batch apply', async ({ app, page, captureScreen }) => {
  const titles = ['Episode 42 intro', 'Chapter one', 'Product demo voice-over']
  await app.launch({
    seedsSampleLibrary: true,
    controls: { ...PRO_CONTROLS, audioProcessor: 'stalled' },
  })
  await selectRecordings(page, titles)
  await getButton(page, 'Profile').click()
  await expect(page.getByRole('radio', { name: 'My podcast' })).toBeVisible()
  await captureScreen('batch-setup')

  await getButton(page, 'Apply to 3 recordings').click()
  await expect(page.getByText('Waiting • Natural')).toHaveCount(2)
  await captureScreen('batch-running')
  await getButton(page, 'Cancel the rest').click()
  await expect(page.getByText('Unchanged • My podcast')).toBeVisible()
  await captureScreen('batch-cancelled')
  await getButton(page, 'Done').click()

  await app.setControls({ audioProcessor: 'failing' })
  await selectRecordings(page, titles)
  await startBatch(page, 'Warm')
  await expect(getButton(page, 'Retry 3 failed')).toBeVisible()
  await captureScreen('batch-failed')
  await app.setControls({ audioProcessor: 'real' })
  await getButton(page, 'Retry 3 failed').click()
  await waitForBatch(page, 3)
  await captureScreen('batch-done')
})

test('profile picker', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true })
  await getRecordingRow(page, 'Sponsor read').click()
  await getButton(page, 'Voice Profile: Warm').click()
  await expect(getButton(page, 'Manage profiles')).toBeVisible()
  await captureScreen('profile-picker')
})

test('a batch whose recordings are gone', async ({ app, page, captureScreen }) => {
  await app.launch({
    seedsSampleLibrary: true,
    controls: { ...PRO_CONTROLS, audioProcessor: 'stalled' },
  })
  await selectRecordings(page, ['Episode 42 intro'])
  await startBatch(page, 'Warm')
  await waitForText(page, '0 of 1 done')

  await receiveSyncedChange(app, 'DELETE FROM batch_items')
  await waitForText(page, 'No batch in progress')
  await captureScreen('batch-empty')
})
