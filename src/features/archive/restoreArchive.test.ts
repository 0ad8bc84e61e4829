import { createHash } from 'node:crypto'
import { readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import { describeHostFile } from '@dev/host/ScriptedUser'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { describeLibrary } from '@dev/host/storedLibrary'
import { createTestApp, createTestDirectory } from '@dev/testing/createTestApp'
import { jsonMutationArbitrary } from '@dev/testing/jsonMutations'
import { listCacheFiles } from '@dev/testing/storedFiles'
import { exportTestLibrary, extractTestArchive } from '@dev/testing/testArchives'
import { purgeRecording } from '@dev/testing/testRecordings'
import { UserFacingError } from '@/features/errors/userFacingError'
import { findRecording, readRecording } from '@/features/recordings/recording'
import { renameRecording } from '@/features/recordings/updateRecording'
import { restoreArchive } from './restoreArchive'

const restoreFile = (app: HeadlessApp, path: string) => restoreArchive(app, describeHostFile(path))

/** Returns the path of a copy of the archive in which `change` has altered the files. */
async function alterArchive(app: HeadlessApp, path: string, change: (directory: string) => void) {
  const directory = await extractTestArchive(app, path)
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

describe('restoreArchive', () => {
  it('restores the whole library on a new phone, with equal checksums', async () => {
    const { source, path } = await exportTestLibrary()
    const app = await createTestApp()

    const outcome = await restoreFile(app, path)

    expect(outcome).toEqual({ addedRecordingCount: 2, repairedRecordingCount: 0, skippedCount: 0 })
    expect(await describeLibrary(app)).toEqual(await describeLibrary(source))
  })

  it('adds no duplicates the second time', async () => {
    const { source, path } = await exportTestLibrary()
    const app = await createTestApp()
    await restoreFile(app, path)

    expect((await restoreFile(app, path)).addedRecordingCount).toBe(0)
    expect(await describeLibrary(app)).toEqual(await describeLibrary(source))
  })

  it('keeps a change that is newer than the archive', async () => {
    const { source, id, path } = await exportTestLibrary()
    await renameRecording(source.database, id, 'Newer')

    await restoreFile(source, path)

    expect((await readRecording(source.database, id)).title).toBe('Newer')
  })

  it('brings back a recording that was purged since', async () => {
    const { source, id, path } = await exportTestLibrary()
    await purgeRecording(source, id)

    await restoreFile(source, path)

    expect(await findRecording(source.database, id)).toMatchObject({ deletedAt: null })
  })

  it('takes no path from an item', async () => {
    const { source, id, path } = await exportTestLibrary()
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
    const { source, path } = await exportTestLibrary()

    await expectRefusal(await alterArchive(source, path, change), message)
  })

  it('changes nothing when the file is cut short', async () => {
    const { path } = await exportTestLibrary()
    truncateSync(path, statSync(path).size >> 1)

    await expectRefusal(path, /isn’t a Tonewell archive/)
  })

  it('unpacks nothing when an entry leaves its directory', async () => {
    const { path } = await exportTestLibrary()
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
      const { source, path } = await exportTestLibrary()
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
    const { source, path } = await exportTestLibrary()
    const app = await createTestApp()

    const property = fc.asyncProperty(jsonMutationArbitrary, async (mutate) => {
      const change = (directory: string) => changeText(join(directory, 'manifest.json'), mutate)
      await expectRestoreOrRefusal(app, await alterArchive(source, path, change))
    })

    await fc.assert(property, { numRuns: 25 })
  })

  it('restores or refuses any mutation of a recording', async () => {
    const { source, id, path } = await exportTestLibrary()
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
