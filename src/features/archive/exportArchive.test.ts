import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import { addStoredRecording } from '@dev/host/storedLibrary'
import { createTestApp } from '@dev/testing/createTestApp'
import { listCacheFiles } from '@dev/testing/storedFiles'
import { exportTestLibrary, extractTestArchive } from '@dev/testing/testArchives'
import { ServiceError } from '@/services/serviceError'
import { exportArchive } from './exportArchive'

describe('exportArchive', () => {
  it('holds originals and readable transcripts under their titles', async () => {
    const { source, path } = await exportTestLibrary()

    const directory = await extractTestArchive(source, path)

    expect(readdirSync(join(directory, 'Recordings')).sort()).toEqual([
      'False start.m4a',
      'Sourdough “take” 3 🍞.m4a',
    ])
    expect(
      readFileSync(join(directory, 'Transcripts', 'Sourdough “take” 3 🍞.txt'), 'utf8')
    ).toContain('Fold the dough gently\n')
  })

  it('gives clashing and unsafe titles distinct names inside the archive', async () => {
    const app = await createTestApp()
    for (const title of ['Take', 'TAKE', 'Take (2)', '../Q/A: 1?'])
      await addStoredRecording(app, { title })

    const directory = await extractTestArchive(app, (await exportArchive(app)).path)

    const names = readdirSync(join(directory, 'Recordings')).map((name) => name.toLowerCase())
    expect(names.sort()).toEqual(['q-a 1.m4a', 'take (2) (2).m4a', 'take (2).m4a', 'take.m4a'])
  })

  it('includes the audio of a corrupt row, and reports the row', async () => {
    const app = await createTestApp()
    await addStoredRecording(app, { title: 'Corrupt' })
    await app.database.executeBatch([{ sql: "UPDATE recordings SET edits = '{'" }])

    const { path, damagedCount } = await exportArchive(app)

    expect(damagedCount).toBe(1)
    expect(readdirSync(join(await extractTestArchive(app, path), 'Recordings'))).toEqual([
      'Corrupt.m4a',
    ])
  })

  it('leaves no file when the disk fills while the ZIP is written', async () => {
    const app = await createTestApp({
      overrideServices: ({ zipArchiver }) => ({
        zipArchiver: overrideMethods(zipArchiver, {
          async createArchive(_directory, archivePath) {
            writeFileSync(archivePath, 'partial')
            throw new ServiceError('disk-full', 'Injected')
          },
        }),
      }),
    })
    await addStoredRecording(app)

    await expect(exportArchive(app)).rejects.toMatchObject({ code: 'disk-full' })
    expect(listCacheFiles(app)).toEqual([])
  })

  it('starts again when the system purges a staged original', async () => {
    let isPurged = false
    const app = await createTestApp({
      overrideServices: ({ zipArchiver }) => ({
        zipArchiver: overrideMethods(zipArchiver, {
          createArchive(directory, archivePath) {
            if (!isPurged) rmSync(join(directory, 'Recordings', 'Take.m4a'))
            isPurged = true
            return zipArchiver.createArchive(directory, archivePath)
          },
        }),
      }),
    })
    await addStoredRecording(app, { title: 'Take' })

    const directory = await extractTestArchive(app, (await exportArchive(app)).path)

    expect(readdirSync(join(directory, 'Recordings'))).toEqual(['Take.m4a'])
  })

  it('replaces the previous archive', async () => {
    const { source } = await exportTestLibrary()

    await exportArchive(source)

    expect(listCacheFiles(source)).toHaveLength(1)
  })

  it('leaves no file when it is cancelled', async () => {
    const app = await createTestApp()
    await addStoredRecording(app)
    const controller = new AbortController()

    const result = exportArchive(app, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    })

    await expect(result).rejects.toMatchObject({ code: 'cancelled' })
    expect(listCacheFiles(app)).toEqual([])
  })
})
