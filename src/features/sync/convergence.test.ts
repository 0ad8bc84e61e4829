import fc from 'fast-check'
import { expect, it } from 'vitest'
import {
  addStoredRecording,
  createSyncingPhone,
  describeLibrary,
  joinNewPhone,
  syncPhones,
  type TestPhone,
} from '@dev/testing/syncedPhones'
import { addEveryKindOfItem, storeCut } from '@dev/testing/testLibrary'
import { queryStrings } from '@/database/rows'
import { deleteCollection, saveCollection } from '@/features/organization/collections'
import { deleteProfile } from '@/features/profiles/deleteProfile'
import { addMarker } from '@/features/recordings/markers'
import {
  deleteRecordings,
  purgeRecordings,
  restoreRecordings,
} from '@/features/recordings/recentlyDeleted'
import { renameRecording } from '@/features/recordings/updateRecording'
import { buildSaveTranscriptStatements, buildSegment } from '@/features/transcripts/transcript'
import { ServiceError } from '@/services/serviceError'
import { createId } from '@/utils/createId'

interface Step {
  phone: TestPhone
  /** A random number, from which the step takes its arguments. */
  seed: number
  recordingId: string
  collectionId: string
  profileId: string
  addedIds: Set<string>
  purgedIds: Set<string>
}

function runSql({ phone }: Step, sql: string, ...parameters: (string | number)[]) {
  return phone.database.executeBatch([{ sql, parameters }])
}

/** Fails one store call: before it takes effect, or after, as when a response is lost. */
async function syncWithFailure({ phone, seed }: Step) {
  let callCount = 0
  phone.interceptor.intercept = async (_call, proceed) => {
    if (callCount++ !== seed % 8) return proceed()
    if (seed & 8) await proceed()
    throw new ServiceError('failed', 'Injected')
  }
  await phone.syncEngine.syncNow()
  phone.interceptor.intercept = (_call, proceed) => proceed()
}

const ACTIONS: Record<string, (step: Step) => Promise<unknown>> = {
  add: async ({ phone, addedIds }) => addedIds.add(await addStoredRecording(phone)),
  rename: ({ phone, recordingId, seed }) =>
    renameRecording(phone.database, recordingId, `Title ${seed}`),
  cut: ({ phone, recordingId, seed }) => storeCut(phone, recordingId, 100 + seed),
  mark: ({ phone, recordingId, seed }) =>
    addMarker(phone.database, recordingId, { atMs: seed, label: '' }),
  unmark: (step) => runSql(step, 'DELETE FROM markers WHERE recording_id = ?', step.recordingId),
  correct: (step) =>
    runSql(
      step,
      'UPDATE transcript_segments SET text = ? WHERE segment_index = ?',
      `Text ${step.seed}`,
      step.seed % 2
    ),
  transcribe({ phone, recordingId, seed }) {
    const segment = buildSegment([{ text: `Word${seed}`, startMs: 0, endMs: 500 }], 1)
    const segments = Array.from({ length: seed % 3 }, () => segment)
    return phone.database.executeBatch(
      buildSaveTranscriptStatements(recordingId, { languageTag: 'en-US', segments })
    )
  },
  delete: ({ phone, recordingId }) => deleteRecordings(phone, [recordingId]),
  restore: ({ phone, recordingId }) => restoreRecordings(phone, [recordingId]),
  async purge({ phone, recordingId, purgedIds }) {
    purgedIds.add(recordingId)
    await deleteRecordings(phone, [recordingId])
    await purgeRecordings(phone, [recordingId])
  },
  addCollection: ({ phone }) =>
    saveCollection(phone.database, { kind: 'tag', name: createId(), color: '#000000' }),
  renameCollection: (step) =>
    runSql(step, 'UPDATE collections SET name = ? WHERE id = ?', createId(), step.collectionId),
  deleteCollection: ({ phone, collectionId }) => deleteCollection(phone.database, collectionId),
  tag: (step) =>
    runSql(
      step,
      'INSERT OR IGNORE INTO recording_tags SELECT ?, id FROM collections WHERE id = ?',
      step.recordingId,
      step.collectionId
    ),
  file: (step) =>
    runSql(
      step,
      'UPDATE recordings SET folder_id = (SELECT id FROM collections WHERE id = ?) WHERE id = ?',
      step.collectionId,
      step.recordingId
    ),
  changeProfile: (step) =>
    runSql(step, 'UPDATE profiles SET warmth = ? WHERE id = ?', step.seed % 100, step.profileId),
  chooseDefault: (step) => runSql(step, 'UPDATE profiles SET is_default = id = ?', step.profileId),
  deleteProfile: ({ phone, profileId }) => deleteProfile(phone, profileId),
  sync: ({ phone }) => phone.syncEngine.syncNow(),
  syncWithFailure,
  async syncWithLateListing({ phone }) {
    phone.controls.setState({ cloud: 'late-listing' })
    await phone.syncEngine.syncNow()
    phone.controls.setState({ cloud: 'normal' })
  },
}

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    { weight: 1, arbitrary: fc.constantFrom('sync', 'syncWithFailure', 'syncWithFailure') }
  ),
  phoneIndex: fc.nat(1),
  seed: fc.noBias(fc.nat(999)),
})

/** Orders by `rowid`, because ids are random and a failing run must repeat. */
async function pickId(phone: TestPhone, table: string, seed: number) {
  const ids = await queryStrings(phone.database, `SELECT id AS value FROM ${table} ORDER BY rowid`)
  return ids[seed % ids.length] ?? ''
}

it('converges after random changes and failures, and loses no recording', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 40 })
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const first = await createSyncingPhone()
    const addedIds = new Set([await addEveryKindOfItem(first)])
    const purgedIds = new Set<string>()
    const phones = [first, await joinNewPhone(first)]

    for (const { action, phoneIndex, seed } of steps) {
      const phone = phones[phoneIndex]!
      const recordingId = await pickId(phone, 'recordings', seed)
      const collectionId = await pickId(phone, 'collections', seed)
      const profileId = await pickId(phone, 'profiles', seed)
      const step = { phone, seed, recordingId, collectionId, profileId, addedIds, purgedIds }
      await ACTIONS[recordingId ? action : 'add']!(step)
    }
    await syncPhones(phones, 3)

    const library = await describeLibrary(first)
    const keptIds = [...addedIds].filter((id) => !purgedIds.has(id))
    expect(await describeLibrary(phones[1]!)).toEqual(library)
    expect(library.recordings.map((row) => row.id)).toEqual(expect.arrayContaining(keptIds))
    for (const phone of phones) {
      const settledStatus = { problem: null, queuedCount: 0, incompleteCount: 0, damagedCount: 0 }
      expect(phone.syncEngine.status.getState()).toMatchObject(settledStatus)
      await phone.stop()
    }
  })

  await fc.assert(property, { numRuns: 12, endOnFailure: true })
}, 180_000)
