import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import { describeHostFile } from '@dev/host/ScriptedUser'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { addStoredRecording, describeLibrary } from '@dev/host/storedLibrary'
import { createTestApp, createTestDirectory } from '@dev/testing/createTestApp'
import { jsonMutationArbitrary } from '@dev/testing/jsonMutations'
import { listCacheFiles } from '@dev/testing/storedFiles'
import { addEveryKindOfItem } from '@dev/testing/testLibrary'
import { UserFacingError } from '@/features/errors/userFacingError'
import { deleteRecordings, purgeRecordings } from '@/features/recordings/recentlyDeleted'
import { findRecording, readRecording } from '@/features/recordings/recording'
import { renameRecording } from '@/features/recordings/updateRecording'
import { ServiceError } from '@/services/serviceError'
import { exportArchive } from './exportArchive'
import { restoreArchive } from './restoreArchive'

const restoreFile = (app: HeadlessApp, path: string) => restoreArchive(app, describeHostFile(path))

async function exportLibrary() {
  const source = await createTestApp()
  const id = await addEveryKindOfItem(source)
  return { source, id, path: (await exportArchive(source)).path }
}

async function unpack(app: HeadlessApp, path: string) {
  const directory = createTestDirectory()
  await app.zipArchiver.extractArchive(path, directory)
  return directory
}

/** Returns the path of a copy of the archive in which `change` has altered the files. */
async function alterArchive(app: HeadlessApp, path: string, change: (directory: string) => void) {
  const directory = await unpack(app, path)
  change(directory)
  const alteredPath = join(createTestDirectory(), 'altered.zip')
  await app.zipArchiver.createArchive(directory, alteredPath)
  return alteredPath
}

function changeText(path: string, change: (text: string) => string) {
  writeFileSync(path, change(readFileSync(path, 'utf8')))
}

/** Changes an item's file together with its checksum, so that the item reaches the parser. */
function changeItem(directory: string, id: string, change: (text: string) => string) {
  const path = join(directory, 'Library', `${id}.json`)
  const hashItem = () => createHash('sha256').update(readFileSync(path)).digest('hex')
  const previousChecksum = hashItem()
  changeText(path, change)
  changeText(join(directory, 'manifest.json'), (text) => text.replace(previousChecksum, hashItem()))
}

describe('exportArchive', () => {
  it('holds originals and readable transcripts under their titles', async () => {
    const { source, path } = await exportLibrary()

    const directory = await unpack(source, path)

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

    const directory = await unpack(app, (await exportArchive(app)).path)

    const names = readdirSync(join(directory, 'Recordings')).map((name) => name.toLowerCase())
    expect(names.sort()).toEqual(['q-a 1.m4a', 'take (2) (2).m4a', 'take (2).m4a', 'take.m4a'])
  })

  it('includes the audio of a corrupt row, and reports the row', async () => {
    const app = await createTestApp()
    await addStoredRecording(app, { title: 'Corrupt' })
    await app.database.executeBatch([{ sql: "UPDATE recordings SET edits = '{'" }])

    const { path, damagedCount } = await exportArchive(app)

    expect(damagedCount).toBe(1)
    expect(readdirSync(join(await unpack(app, path), 'Recordings'))).toEqual(['Corrupt.m4a'])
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

    const directory = await unpack(app, (await exportArchive(app)).path)

    expect(readdirSync(join(directory, 'Recordings'))).toEqual(['Take.m4a'])
  })

  it('replaces the previous archive', async () => {
    const { source } = await exportLibrary()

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

describe('restoreArchive', () => {
  it('restores the whole library on a new phone, with equal checksums', async () => {
    const { source, path } = await exportLibrary()
    const app = await createTestApp()

    const outcome = await restoreFile(app, path)

    expect(outcome).toEqual({ addedRecordingCount: 2, skippedCount: 0 })
    expect(await describeLibrary(app)).toEqual(await describeLibrary(source))
  })

  it('adds no duplicates the second time', async () => {
    const { source, path } = await exportLibrary()
    const app = await createTestApp()
    await restoreFile(app, path)

    expect((await restoreFile(app, path)).addedRecordingCount).toBe(0)
    expect(await describeLibrary(app)).toEqual(await describeLibrary(source))
  })

  it('keeps a change that is newer than the archive', async () => {
    const { source, id, path } = await exportLibrary()
    await renameRecording(source.database, id, 'Newer')

    await restoreFile(source, path)

    expect((await readRecording(source.database, id)).title).toBe('Newer')
  })

  it('brings back a recording that was purged since', async () => {
    const { source, id, path } = await exportLibrary()
    await deleteRecordings(source, [id])
    await purgeRecordings(source, [id])

    await restoreFile(source, path)

    expect(await findRecording(source.database, id)).toMatchObject({ deletedAt: null })
  })

  it('takes no path from an item', async () => {
    const { source, id, path } = await exportLibrary()
    const app = await createTestApp()
    const alteredPath = await alterArchive(source, path, (directory) =>
      changeItem(directory, id, (text) => text.replace('"m4a"', '"/../../escaped"'))
    )

    await restoreFile(app, alteredPath)

    expect((await readRecording(app.database, id)).originalPath).toMatch(
      /^originals\/[\w-]+\.audio$/
    )
  })
})

describe('a refused archive', () => {
  async function expectRefusal(path: string, message: RegExp) {
    const app = await createTestApp()
    const library = await describeLibrary(app)

    await expect(restoreFile(app, path)).rejects.toMatchObject({
      userMessage: expect.stringMatching(message),
    })
    expect(await describeLibrary(app)).toEqual(library)
    expect(listCacheFiles(app)).toEqual([])
  }

  it.each<[string, RegExp, (directory: string) => void]>([
    [
      'a modified original',
      /damaged/,
      (directory) => truncateSync(join(directory, 'Recordings/False start.m4a'), 9),
    ],
    ['a missing item', /damaged/, (directory) => rmSync(join(directory, 'Library/defaults.json'))],
    [
      'no manifest',
      /isn’t a Tonewell archive/,
      (directory) => rmSync(join(directory, 'manifest.json')),
    ],
    [
      'a newer version',
      /newer Tonewell/,
      (directory) =>
        changeText(join(directory, 'manifest.json'), (text) =>
          text.replace('"version": 1', '"version": 2')
        ),
    ],
  ])('changes nothing when it has %s', async (_description, message, change) => {
    const { source, path } = await exportLibrary()

    await expectRefusal(await alterArchive(source, path, change), message)
  })

  it('changes nothing when the file is cut short', async () => {
    const { path } = await exportLibrary()
    truncateSync(path, statSync(path).size >> 1)

    await expectRefusal(path, /isn’t a Tonewell archive/)
  })

  it('unpacks nothing when an entry leaves its directory', async () => {
    const { path } = await exportLibrary()
    const content = readFileSync(path, 'latin1').replaceAll('Transcripts/', '../../../xx/')
    writeFileSync(path, content, 'latin1')

    await expectRefusal(path, /damaged/)
  })

  it.each([
    ['just under', 0, 2],
    ['just over', -1, 0],
  ])(
    'applies the limit when the content is %s the free space',
    async (_description, slackBytes, recordingCount) => {
      const { source, path } = await exportLibrary()
      const entries = await source.zipArchiver.listEntries(path)
      const requiredBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 50_000_000)
      const app = await createTestApp({
        overrideServices: ({ fileSystem }) => ({
          fileSystem: overrideMethods(fileSystem, {
            getFreeSpaceBytes: async () => requiredBytes + slackBytes,
          }),
        }),
      })

      await restoreArchive(app, { ...describeHostFile(path), sizeBytes: null }).catch((error) =>
        expect(error.code).toBe('disk-full')
      )

      expect((await describeLibrary(app)).recordings).toHaveLength(recordingCount)
      expect(listCacheFiles(app)).toEqual([])
    }
  )
})

describe('fuzzing', () => {
  async function expectRestoreOrRefusal(app: HeadlessApp, path: string) {
    const library = await describeLibrary(app)
    try {
      await restoreFile(app, path)
    } catch (error) {
      expect(error).toBeInstanceOf(UserFacingError)
      expect(await describeLibrary(app)).toEqual(library)
    }
  }

  it('restores or refuses any mutation of the manifest', async () => {
    const { source, path } = await exportLibrary()
    const app = await createTestApp()

    const property = fc.asyncProperty(jsonMutationArbitrary, async (mutate) => {
      const change = (directory: string) => changeText(join(directory, 'manifest.json'), mutate)
      await expectRestoreOrRefusal(app, await alterArchive(source, path, change))
    })

    await fc.assert(property, { numRuns: 25 })
  })

  it('restores or refuses any mutation of a recording', async () => {
    const { source, id, path } = await exportLibrary()
    const app = await createTestApp()

    const property = fc.asyncProperty(jsonMutationArbitrary, async (mutate) => {
      await app.database.executeBatch([{ sql: 'DELETE FROM recordings' }])
      const change = (directory: string) => changeItem(directory, id, mutate)
      await expectRestoreOrRefusal(app, await alterArchive(source, path, change))
      // Whatever was restored opens.
      await findRecording(app.database, id)
    })

    await fc.assert(property, { numRuns: 40 })
  })
})
