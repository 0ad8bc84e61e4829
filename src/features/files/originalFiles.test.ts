import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { createTestApp, createTestDirectory, relaunchTestApp } from '@dev/testing/createTestApp'
import { listOriginalFiles } from '@dev/testing/storedFiles'
import { addTestRecording } from '@dev/testing/testRecordings'
import { createOriginalPath, storeOriginal } from './originalFiles'

describe('originals', () => {
  it('deletes a new file whose row cannot be written', async () => {
    const app = await createTestApp()
    const temporaryPath = join(createTestDirectory(), 'take.wav')
    writeFileSync(temporaryPath, 'audio')
    const statements = [{ sql: 'INSERT INTO recordings (id) VALUES (1)' }]

    await expect(
      storeOriginal(app, { temporaryPath, originalPath: createOriginalPath('wav'), statements })
    ).rejects.toThrow('NOT NULL')

    expect(listOriginalFiles(app)).toEqual([])
  })

  it('keeps a file that a damaged database no longer mentions', async () => {
    const app = await createTestApp()
    await addTestRecording(app)
    await app.database.executeBatch([
      { sql: 'DELETE FROM recordings' },
      { sql: 'DELETE FROM obsolete_files' },
    ])

    expect(listOriginalFiles(await relaunchTestApp(app))).toHaveLength(1)
  })
})
