import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { generateSyllables } from '@dev/fakes/generatedAudio'
import { addTestRecording } from '@dev/testing/testRecordings'
import { getButton, goBack } from './steps/controls'
import {
  cutRange,
  openEditor,
  readSavedEdits,
  runSmartTrim,
  saveEditor,
  undoAllEdits,
} from './steps/editor'
import { exportFiles, parseSrt } from './steps/export'
import { searchFor, selectRecordings } from './steps/library'
import { getPositionSeconds, measureLoudnessDifference, waitForEnhanced } from './steps/playback'
import {
  expectPaywall,
  openProfileEditor,
  openProfiles,
  recordSentence,
  startBatch,
  waitForBatch,
} from './steps/profiles'
import {
  disableRealTimeInput,
  pushSpeech,
  recordTake,
  SPEECH_SAMPLE_MS,
  stopRecording,
  waitForRecording,
} from './steps/recorder'
import { deleteAllData, expectSyncStates, openSettings, turnSyncOn } from './steps/settings'
import {
  FIRST_LINE,
  measureSentenceOffsetMs,
  openSampleRecording,
  readByAnotherVoice,
  waitForTranscript,
} from './steps/speech'
import type { AppDriver } from './support/AppDriver'
import { expect, test } from './support/fixtures'

const PRO = { storeOwnership: 'owned' } as const

/** Returns the recording's row, with the checksum of its original. */
async function readRecording(app: AppDriver, recordingId: string) {
  const [row] = await app.executeQuery<{ original_path: string; title: string; edits: string }>(
    'SELECT original_path, title, edits FROM recordings WHERE id = ?',
    [recordingId]
  )
  const bytes = readFileSync(join(app.dataDirectory, row!.original_path))
  return { ...row!, checksum: createHash('sha256').update(bytes).digest('hex') }
}

test('1. a first take is enhanced with Natural and transcribed', async ({ app, page }) => {
  await app.launch()
  await disableRealTimeInput(app)

  await getButton(page, 'Record').click()
  await app.answerAlert('Allow')
  await waitForRecording(app)
  await pushSpeech(app, 10_000)
  await stopRecording(app)

  await waitForEnhanced(app)
  await waitForTranscript(app)
  expect(
    await app.executeQuery(
      'SELECT enhance_state, name FROM recordings JOIN profiles ON profiles.id = profile_id'
    )
  ).toEqual([{ enhance_state: 'ready', name: 'Natural' }])
})

test('2. a second profile opens the Paywall on the free tier', async ({ app, page }) => {
  await app.launch()
  await openProfiles(page)

  await getButton(page, 'New profile').click()

  await expectPaywall(page)
})

test('3. an audition sentence does not enter the library', async ({ app, page }) => {
  await app.launch({ controls: { microphonePermission: 'granted' } })
  await openProfiles(page)
  await openProfileEditor(page, 'Natural')

  await recordSentence(page)
  await getButton(page, 'Close').click()
  await goBack(page)

  await expect(page.getByText('No recordings yet')).toBeVisible()
  expect(await app.executeQuery('SELECT id FROM recordings')).toEqual([])
})

test('4. Original and Enhanced reach the output within 0.5 LU', async ({ app }) => {
  await app.launch()
  await recordTake(app, 6500, -18)

  expect(await measureLoudnessDifference(app)).toBeLessThanOrEqual(0.5)
})

test('5. undoing a saved cut restores the duration, and the original never changes', async ({
  app,
  page,
}) => {
  const recordingId = await openSampleRecording(app)
  const { checksum } = await readRecording(app, recordingId)

  await openEditor(page)
  await cutRange(page, 10_000, 12_000)
  await saveEditor(page)
  const { sourceDurationMs, editedDurationMs } = await readSavedEdits(app)
  expect(sourceDurationMs - editedDurationMs).toBeCloseTo(2000, -3)
  expect(await readRecording(app, recordingId)).toMatchObject({ checksum })

  await openEditor(page)
  await undoAllEdits(page)
  await saveEditor(page)
  expect(await readSavedEdits(app)).toMatchObject({ editedDurationMs: sourceDurationMs })
  expect(await readRecording(app, recordingId)).toMatchObject({ checksum })
})

test('6. Smart Trim removes 3 s of leading silence and shortens a 4 s pause to 0.6 s', async ({
  app,
  page,
}) => {
  const speech = generateSyllables(2400)
  const samples = new Float32Array(7 * 48_000 + 2 * speech.length)
  samples.set(speech, 3 * 48_000)
  samples.set(speech, 7 * 48_000 + speech.length)
  await openSampleRecording(app, {}, (headlessApp) => addTestRecording(headlessApp, { samples }))

  await openEditor(page)
  await runSmartTrim(page)
  await saveEditor(page)

  const [leadingEdit, pauseEdit] = (await readSavedEdits(app)).edits
  expect(leadingEdit).toMatchObject({ type: 'trimStart', startMs: 0 })
  expect(Math.abs(leadingEdit!.endMs - 3000)).toBeLessThanOrEqual(150)
  expect(pauseEdit).toMatchObject({ type: 'pauseShorten' })
  expect(4000 - (pauseEdit!.endMs - pauseEdit!.startMs)).toBeCloseTo(600, -2)
})

test('7. a search result opens at the phrase spoken at 0:42', async ({ app, page }) => {
  await app.launch()
  await recordTake(app, SPEECH_SAMPLE_MS)
  await waitForTranscript(app)
  await goBack(page)

  await searchFor(page, 'rest for an hour')
  await page.getByRole('button', { name: /^0:42/ }).click()

  await expect
    .poll(async () => Math.abs((await getPositionSeconds(page)) - 42))
    .toBeLessThanOrEqual(1)
})

test('8. captions follow a cut of the first 5 s', async ({ app, page }) => {
  await openSampleRecording(app, PRO)
  await openEditor(page)
  await cutRange(page, 0, 5000)
  await saveEditor(page)

  const [srtFile] = await exportFiles(app, { audio: 'None', textFormats: ['SRT'] })

  const cues = parseSrt(srtFile!.bytes)
  expect(cues[0]!.startMs).toBeLessThan(500)
  expect(cues[0]!.text).toMatch(/before you bake\.$/)
  expect(cues.map((cue) => cue.text).join(' ')).not.toMatch(new RegExp(`${FIRST_LINE}|Wake your`))
})

test('9. another voice keeps the timing in a new, marked recording', async ({ app, page }) => {
  const recordingId = await openSampleRecording(app, PRO)
  const source = await readRecording(app, recordingId)

  await readByAnotherVoice(app)

  await expect(
    page.getByText('Synthesized', { exact: true }).filter({ visible: true })
  ).toBeVisible()
  expect(await measureSentenceOffsetMs(app)).toBeLessThanOrEqual(150)
  expect(await readRecording(app, recordingId)).toEqual(source)
})

test('10. a batch gives five recordings the Warm profile', async ({ app, page }) => {
  await app.launch({ controls: PRO, seedsSampleLibrary: true })
  const titles = [
    'Episode 42 intro',
    'Chapter one',
    'Interview with a baker',
    'Product demo voice-over',
    'Ideas on the walk home',
  ]
  await selectRecordings(page, titles)

  await startBatch(page, 'Warm')

  await waitForBatch(page, 5)
  await expect(page.getByText('Ready • Warm')).toHaveCount(5)
})

test('11. a take recorded offline syncs after reconnecting', async ({ app, page }) => {
  await app.launch()
  await turnSyncOn(page)
  await app.setControls({ network: 'offline' })

  await recordTake(app, 3000)
  await goBack(page)
  await expectSyncStates(app, ['uploading'])
  await expect(page.getByText('Waiting for network').first()).toBeVisible()

  await app.setControls({ network: 'online' })
  await expectSyncStates(app, ['synced'])
})

test('12. Delete all data leaves only the Natural default', async ({ app, page }) => {
  await app.launch({ seedsSampleLibrary: true })
  await openSettings(page)

  await deleteAllData(page)

  expect(await app.executeQuery('SELECT id FROM recordings')).toEqual([])
  expect(await app.executeQuery('SELECT name, is_default FROM profiles')).toEqual([
    { name: 'Natural', is_default: 1 },
  ])
})
