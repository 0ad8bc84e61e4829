import assert from 'node:assert/strict'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { describeLibrary } from '@dev/host/storedLibrary'
import { listCacheFiles, listOriginalFiles } from '@dev/testing/storedFiles'
import { queryStrings } from '@/database/rows'
import { acquireEnhancedAudio } from '@/features/enhancement/enhancedAudio'
import { ensureRenderQueued } from '@/features/enhancement/renderRequests'
import { runWithLease } from '@/features/files/lease'
import { ORIGINALS_DIRECTORY_NAME } from '@/features/files/originalFiles'
import { convertFramesToMs } from '@/services/pcm'

/** The checksum of each recording's original, by recording id. */
export type Checksums = Map<unknown, unknown>

export async function readChecksums(app: HeadlessApp): Promise<Checksums> {
  return new Map((await describeLibrary(app)).recordings.map(({ id, sha256 }) => [id, sha256]))
}

async function checkDatabase({ database }: HeadlessApp): Promise<void> {
  assert.deepEqual(await database.executeQuery('PRAGMA integrity_check'), [
    { integrity_check: 'ok' },
  ])
  assert.deepEqual(await database.executeQuery('PRAGMA foreign_key_check'), [])
  await database.executeQuery(
    "INSERT INTO search_index (search_index, rank) VALUES ('integrity-check', 1)"
  )
  for (const table of ['jobs', 'captures', 'obsolete_files', 'stale_search_documents']) {
    assert.deepEqual(
      await database.executeQuery(`SELECT * FROM ${table}`),
      [],
      `${table} is not empty`
    )
  }
}

async function checkFiles(app: HeadlessApp): Promise<void> {
  const originalPaths = await queryStrings(
    app.database,
    'SELECT original_path AS value FROM recordings'
  )
  const originalFiles = listOriginalFiles(app).map((name) => `${ORIGINALS_DIRECTORY_NAME}/${name}`)
  assert.deepEqual(originalFiles, originalPaths.sort(), 'The originals differ from the rows')

  const cachePaths = await queryStrings(app.database, 'SELECT path AS value FROM cache_entries')
  assert.deepEqual(
    listCacheFiles(app).filter((path) => !cachePaths.includes(path)),
    [],
    'Temporary files remain'
  )
}

/** Opens each recording as the user would; none may need Retry. */
async function checkRenders(app: HeadlessApp): Promise<void> {
  const recordingIds = await queryStrings(
    app.database,
    'SELECT id AS value FROM recordings WHERE deleted_at IS NULL'
  )
  for (const recordingId of recordingIds) {
    await ensureRenderQueued(app, recordingId)
    await runWithLease(acquireEnhancedAudio(app, recordingId), async ({ pcm, timeline }) =>
      assert.equal(convertFramesToMs(pcm.frameCount), timeline.durationMs)
    )
  }
  await app.jobQueue.waitUntilIdle()
  const sql =
    "SELECT enhance_state, enhance_error_code FROM recordings WHERE deleted_at IS NULL AND enhance_state <> 'ready'"
  assert.deepEqual(await app.database.executeQuery(sql), [], 'A render is not ready')
}

/** What must hold after every restart, whatever was interrupted. */
export async function checkInvariants(
  app: HeadlessApp,
  previousChecksums: Checksums,
  allowsDeletion: boolean
): Promise<void> {
  // An interrupted sync resumes at launch, and would add recordings during the checks.
  await app.syncEngine.syncNow()
  await app.jobQueue.waitUntilIdle()
  await app.searchIndexer.waitUntilIdle()
  await app.syncEngine.runPaused(async () => {
    await app.fileCollector.deleteObsoleteFiles()
    await checkDatabase(app)
    await checkFiles(app)
  })

  const checksums = await readChecksums(app)
  for (const [id, checksum] of previousChecksums) {
    if (checksums.has(id) || !allowsDeletion)
      assert.equal(checksums.get(id), checksum, `id (${id}) is lost or changed`)
  }
  await checkRenders(app)
}
