import { rmSync } from 'node:fs'
import { join } from 'node:path'
import { getButton } from '../steps/controls'
import { getScrubber, waitForEnhanced } from '../steps/playback'
import { recordTake } from '../steps/recorder'
import { expect, test } from '../support/fixtures'

test('a recording and its sheets', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true, controls: { summarizer: 'unsupported' } })
  await getButton(page, /^Sourdough reel, take 3/).click()
  await waitForEnhanced(app)
  await page.getByRole('button', { name: 'Forward 15 seconds' }).click()
  await captureScreen('detail')

  await page.getByRole('button', { name: 'Add marker' }).click()
  await getScrubber(page).click({ position: { x: 250, y: 40 } })
  await page.getByRole('button', { name: 'Add marker' }).click()
  await getButton(page, /^Playback speed/).click()
  await expect(page.getByRole('menuitem', { name: '1.5×' })).toBeVisible()
  await captureScreen('detail-speed')
  await page.getByRole('menuitem', { name: '1.25×' }).click()
  await captureScreen('detail-markers')

  await page.getByRole('button', { name: 'Edit markers' }).click()
  await getButton(page, /^Delete Marker/)
    .last()
    .click()
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible()
  await captureScreen('detail-marker-sheet')
  await getButton(page, /^Rename Marker/)
    .first()
    .click()
  await expect(page.getByRole('textbox')).toBeVisible()
  await captureScreen('detail-marker-rename')
  await page.getByRole('button', { name: 'Cancel' }).click()
  await page.getByRole('button', { name: 'Done' }).click()

  await page.getByRole('button', { name: 'More actions' }).click()
  await expect(page.getByRole('menuitem', { name: 'Details' })).toBeVisible()
  await captureScreen('detail-menu')
  await page.getByRole('menuitem', { name: 'Details' }).click()
  await expect(page.getByText('Original length')).toBeVisible()
  await captureScreen('detail-info')
  await page.keyboard.press('Escape')

  await getButton(page, /^Sourdough reel, take 3/).click()
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible()
  await captureScreen('detail-rename')
})

test('rendering and its failures', async ({ app, page, captureScreen }) => {
  await app.launch({ controls: { audioProcessor: 'stalled', summarizer: 'unsupported' } })
  await recordTake(app)
  await expect(page.getByRole('progressbar', { name: 'Enhancing…' })).toBeVisible()
  await captureScreen('detail-enhancing')

  await page.getByRole('button', { name: 'Share' }).click()
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible()
  await captureScreen('detail-sharing')
  await page.getByRole('button', { name: 'Cancel' }).click()

  await app.setControls({ audioProcessor: 'failing' })
  await expect(page.getByText('Original only')).toBeVisible()
  await captureScreen('detail-render-failed')

  await app.setControls({ audioProcessor: 'real', freeSpace: 'critical' })
  await page.getByRole('button', { name: 'Retry' }).click()
  await expect(page.getByText(/Free up some space to hear it/).first()).toBeVisible()
  await captureScreen('detail-waiting-for-space')
})

test('a synthesized recording with a long title', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true })
  const [{ id }] = await app.executeQuery<{ id: string }>(
    `UPDATE recordings SET title = ?, sync_state = 'error',
       source_recording_id = (SELECT id FROM recordings WHERE NOT is_synthesized)
     WHERE is_synthesized RETURNING id`,
    [
      'Chapter one, in which the beekeeper explains why the hives face south, and what happened next',
    ]
  )
  await app.launch({ link: `tonewell://recording/${id}` })
  await waitForEnhanced(app)
  await expect(page.getByRole('link', { name: /^Read from/ })).toBeVisible()
  await captureScreen('detail-synthesized')
})

test('recordings that cannot be played', async ({ app, page, captureScreen }) => {
  await app.launch({ seedsSampleLibrary: true, link: 'tonewell://recording/unknown' })
  await expect(page.getByText('Recording not found')).toBeVisible()
  await captureScreen('detail-not-found')

  const [first, second, third] = await app.executeQuery<{ id: string; path: string }>(
    'SELECT id, original_path AS path FROM recordings WHERE deleted_at IS NULL'
  )
  rmSync(join(app.dataDirectory, first.path))
  await app.openLink(`tonewell://recording/${first.id}`)
  await expect(page.getByText(/audio file is missing/).first()).toBeVisible()
  await captureScreen('detail-missing-file')

  await app.executeQuery("UPDATE recordings SET edits = '{' WHERE id = ?", [second.id])
  await app.openLink(`tonewell://recording/${second.id}`)
  await expect(page.getByText('This recording can’t be opened')).toBeVisible()
  await captureScreen('detail-damaged')

  await app.executeQuery('UPDATE recordings SET deleted_at = ? WHERE id = ?', [
    Date.now(),
    third.id,
  ])
  await app.openLink(`tonewell://recording/${third.id}`)
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible()
  await captureScreen('detail-deleted')
})
