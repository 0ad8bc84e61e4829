import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { generateSyllables } from '@dev/fakes/generatedAudio'
import { describeHostFile } from '@dev/host/ScriptedUser'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { describeLibrary } from '@dev/host/storedLibrary'
import { queryNumber } from '@/database/rows'
import { exportArchive } from '@/features/archive/exportArchive'
import { restoreArchive } from '@/features/archive/restoreArchive'
import { deleteAllData } from '@/features/data-deletion/deleteAllData'
import { exportRecording } from '@/features/export/exportRecording'
import { importFile } from '@/features/import/importFile'
import { EMPTY_FILTER } from '@/features/library/libraryFilter'
import { listFilteredIds } from '@/features/library/libraryItems'
import { NATURAL_PROFILE_ID, readProfile } from '@/features/profiles/profile'
import { saveProfile } from '@/features/profiles/updateProfile'
import { deleteRecordings, purgeRecordings } from '@/features/recordings/recentlyDeleted'
import { readRecoveryCode } from '@/features/sync/cloud/syncKeys'
import { joinWithRecoveryCode, setSyncEnabled } from '@/features/sync/syncActions'

export interface ScenarioContext {
  app: HeadlessApp
  /** Holds the scenario's input files. It is outside the volume that fills up. */
  inputDirectory: string
}

export interface Scenario {
  /** Runs once, on a second phone that has recordings of its own and shares the cloud. */
  prepareInputs?(context: ScenarioContext): Promise<void>
  /** Runs in the process that is disturbed. `reportProgress` states what may no longer be lost. */
  runOperation(context: ScenarioContext, reportProgress: (value: number) => void): Promise<unknown>
  /** Runs after the restart, with the last reported value. */
  checkOutcome?(context: ScenarioContext, progress: number): Promise<void>
  deletesRecordings?: boolean
}

const TAKE_DURATION_MS = 20_000
const SECOND_OF_SPEECH = generateSyllables(1000)

function listRecordingIds({ database }: HeadlessApp): Promise<string[]> {
  return listFilteredIds(database, EMPTY_FILTER)
}

async function listChecksums(app: HeadlessApp): Promise<unknown[]> {
  return (await describeLibrary(app)).recordings.map((recording) => recording.sha256)
}

async function saveExpectedChecksums({ app, inputDirectory }: ScenarioContext): Promise<void> {
  writeFileSync(join(inputDirectory, 'checksums.json'), JSON.stringify(await listChecksums(app)))
}

/** Each original of the second phone must be here exactly once. */
async function checkReceivedOriginals({ app, inputDirectory }: ScenarioContext): Promise<void> {
  const expectedChecksums: string[] = JSON.parse(
    readFileSync(join(inputDirectory, 'checksums.json'), 'utf8')
  )
  const checksums = (await listChecksums(app)).filter((checksum) =>
    expectedChecksums.includes(String(checksum))
  )
  assert.deepEqual(checksums.sort(), expectedChecksums.sort())
}

async function joinAndSync({ app, inputDirectory }: ScenarioContext): Promise<void> {
  await joinWithRecoveryCode(app, readFileSync(join(inputDirectory, 'code.txt'), 'utf8'))
  await app.syncEngine.syncNow()
}

function restoreInputArchive({ app, inputDirectory }: ScenarioContext): Promise<unknown> {
  return restoreArchive(app, describeHostFile(join(inputDirectory, 'archive.zip')))
}

export const SCENARIOS: Record<string, Scenario> = {
  record: {
    async runOperation({ app }, reportProgress) {
      await app.recorder.startRecording()
      for (let durationMs = 1000; durationMs <= TAKE_DURATION_MS; durationMs += 1000) {
        await app.fakes.audioCapture.pushSamples(SECOND_OF_SPEECH)
        if (app.recorder.state.getState().status !== 'recording') break
        reportProgress(durationMs)
      }
      await app.recorder.stopRecording()
    },
    async checkOutcome({ app }, capturedMs) {
      const sql = "SELECT sum(duration_ms) FROM recordings WHERE title LIKE 'Recording %'"
      const durationMs = await queryNumber(app.database, sql)
      assert(
        durationMs >= capturedMs - 1000,
        `durationMs (${durationMs}) is under capturedMs (${capturedMs})`
      )
    },
  },
  import: {
    async prepareInputs({ inputDirectory }) {
      const source = ['-stream_loop', '1', '-i', join(__dirname, '../samples/speech.wav')]
      execFileSync('ffmpeg', ['-v', 'error', ...source, join(inputDirectory, 'Interview.flac')])
    },
    async runOperation({ app, inputDirectory }, reportProgress) {
      await importFile(app, describeHostFile(join(inputDirectory, 'Interview.flac')))
      reportProgress(1)
    },
    async checkOutcome({ app, inputDirectory }, importedCount) {
      const checksum = await app.fileSystem.hashFile(join(inputDirectory, 'Interview.flac'))
      if (importedCount === 1)
        assert((await listChecksums(app)).includes(checksum), 'The import is lost')
    },
  },
  render: {
    async runOperation({ app }) {
      const { name, settings } = await readProfile(app.database, NATURAL_PROFILE_ID)
      await saveProfile(app, NATURAL_PROFILE_ID, { name, settings: { ...settings, warmth: 50 } })
    },
  },
  export: {
    async runOperation({ app }) {
      const [recordingId = ''] = await listRecordingIds(app)
      await exportRecording(app, {
        recordingId,
        source: 'enhanced',
        audioFormat: 'm4a',
        textFormats: ['txt'],
      })
    },
  },
  sync: {
    async prepareInputs(context) {
      await setSyncEnabled(context.app, true)
      await context.app.syncEngine.syncNow()
      writeFileSync(
        join(context.inputDirectory, 'code.txt'),
        (await readRecoveryCode(context.app)) ?? ''
      )
      await saveExpectedChecksums(context)
    },
    runOperation: joinAndSync,
    async checkOutcome(context) {
      await joinAndSync(context)
      await checkReceivedOriginals(context)
      const sql = "SELECT count(*) FROM recordings WHERE sync_state <> 'synced'"
      assert.equal(await queryNumber(context.app.database, sql), 0, 'A recording is not synced')
    },
  },
  restore: {
    async prepareInputs(context) {
      copyFileSync(
        (await exportArchive(context.app)).path,
        join(context.inputDirectory, 'archive.zip')
      )
      await saveExpectedChecksums(context)
    },
    runOperation: restoreInputArchive,
    async checkOutcome(context) {
      await restoreInputArchive(context)
      await checkReceivedOriginals(context)
    },
  },
  delete: {
    deletesRecordings: true,
    async runOperation({ app }, reportProgress) {
      const recordingIds = (await listRecordingIds(app)).slice(0, 1)
      await deleteRecordings(app, recordingIds)
      await purgeRecordings(app, recordingIds)
      reportProgress(1)
      await deleteAllData(app)
      reportProgress(2)
    },
    async checkOutcome({ app }, finishedStepCount) {
      // Of three recordings, the first step deletes one and the second the others.
      const possibleCounts = [[3, 2], [2, 0], [0]][finishedStepCount]
      const count = await queryNumber(app.database, 'SELECT count(*) FROM recordings')
      assert(possibleCounts?.includes(count), `count (${count}) after step ${finishedStepCount}`)
    },
  },
}
