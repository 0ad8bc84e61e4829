import { addStoredRecording } from '@dev/host/storedLibrary'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { saveCollection } from '@/features/organization/collections'
import { createDefaultSettings } from '@/features/presets/soundSettings'
import { createProfile, setDefaultProfile } from '@/features/profiles/updateProfile'
import { addMarker } from '@/features/recordings/markers'
import { deleteRecordings } from '@/features/recordings/recentlyDeleted'
import { buildSaveChaptersStatements } from '@/features/transcripts/transcript'
import { SPECTRUM_BAND_CENTERS_HZ } from '@/services/dspChain'
import { grantPro } from './grantPro'

/** Stores one cut of a 60 s recording, as the Editor does. */
export function storeCut(app: HeadlessApp, recordingId: string, endMs: number): Promise<void> {
  const edits = [{ type: 'cut', startMs: 0, endMs, params: {}, order: 0 }]
  return app.database.executeBatch([
    {
      sql: 'UPDATE recordings SET edits = ?, edited_duration_ms = duration_ms - ? WHERE id = ?',
      parameters: [JSON.stringify(edits), endMs, recordingId],
    },
  ])
}

/** Puts a row in every table that sync and the archive carry. Returns the main recording's id. */
export async function addEveryKindOfItem(app: HeadlessApp): Promise<string> {
  const { database } = app
  await grantPro(app)
  const referenceSpectrum = SPECTRUM_BAND_CENTERS_HZ.map((_frequency, index) => -20.25 - index / 3)
  const settings = { ...createDefaultSettings('warm'), warmth: 35, referenceSpectrum }
  await setDefaultProfile(app, await createProfile(app, { name: 'Bedtime voice', settings }))

  const addCollection = (kind: 'folder' | 'project' | 'tag', name: string): Promise<string> =>
    saveCollection(database, { kind, name, color: '#3E5DE7' })
  const folderId = await addCollection('folder', 'Kitchen series')
  const projectId = await addCollection('project', 'Season two')
  const tagId = await addCollection('tag', 'Client work')

  const id = await addStoredRecording(app, {
    title: 'Sourdough “take” 3 🍞',
    sentences: ['Fold the dough gently', 'Zanzibar marmalade waits'],
  })
  await addMarker(database, id, { atMs: 1200, label: 'Good laugh' })
  await storeCut(app, id, 500)
  await database.executeBatch([
    {
      sql: `UPDATE recordings SET folder_id = ?, project_id = ?, is_favorite = 1, summary = 'On bread',
              keywords = '["bread"]' WHERE id = ?`,
      parameters: [folderId, projectId, id],
    },
    { sql: 'INSERT INTO recording_tags VALUES (?, ?)', parameters: [id, tagId] },
    ...buildSaveChaptersStatements(id, [{ startMs: 0, title: 'Opening' }]),
  ])
  await deleteRecordings(app, [await addStoredRecording(app, { title: 'False start' })])
  return id
}
