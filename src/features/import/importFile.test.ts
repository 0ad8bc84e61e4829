import { execFileSync } from 'node:child_process'
import { linkSync, readFileSync, truncateSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { encodeWav, encodeWavHeader, generateSyllables } from '@dev/fakes/generatedAudio'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import { describeHostFile } from '@dev/host/ScriptedUser'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp, createTestDirectory } from '@dev/testing/createTestApp'
import { purgeCacheOnce } from '@dev/testing/purgeCacheOnce'
import { listCacheFiles, listOriginalFiles } from '@dev/testing/storedFiles'
import { addTestRecording } from '@dev/testing/testRecordings'
import { describeError } from '@/features/errors/userFacingError'
import { OUTPUT_PROFILES } from '@/features/export/outputProfiles'
import { writeEnhancedFile } from '@/features/export/writeEnhancedFile'
import { resolveDataPath } from '@/features/files/originalFiles'
import { readRecording } from '@/features/recordings/recording'
import { convertMsToFrames } from '@/services/pcm'
import { importFile } from './importFile'

const TONE = ['-f', 'lavfi', '-i', 'sine=d=1']
const VIDEO = ['-f', 'lavfi', '-i', 'color=s=16x16:d=1']
const EIGHT_HOURS_MS = 28_800_000
const FOUR_GIB = 4_294_967_296
const UNSUPPORTED_MESSAGE = "This file type can't be opened."

function writeInput(name: string, content: string | Uint8Array) {
  const path = join(createTestDirectory(), name)
  writeFileSync(path, content)
  return path
}

function encodeInput(name: string, ffmpegArguments: string[]) {
  const path = join(createTestDirectory(), name)
  execFileSync('ffmpeg', ['-v', 'error', ...ffmpegArguments, `file:${path}`])
  return path
}

/** Returns a WAV of silence that takes no disk space. */
function writeSparseWav(durationMs: number) {
  const frameCount = convertMsToFrames(durationMs)
  const header = encodeWavHeader(frameCount)
  const path = writeInput('long.wav', header)
  truncateSync(path, header.length + 3 * frameCount)
  return path
}

/** Returns a WAV that a chunk of padding extends to `sizeBytes`. */
function writePaddedWav(sizeBytes: number) {
  const bytes = Buffer.concat([encodeWav(generateSyllables(100)), Buffer.from('JUNK....')])
  bytes.writeUInt32LE(sizeBytes - 8, 4) // Size of the RIFF chunk
  bytes.writeUInt32LE(sizeBytes - bytes.length, bytes.length - 4) // Size of the JUNK chunk
  const path = writeInput('padded.wav', bytes)
  truncateSync(path, sizeBytes)
  return path
}

/** Returns an app that links a picked file instead of copying it, and runs no job on it. */
async function createLinkingApp() {
  const app = await createTestApp({
    overrideServices: ({ documentPicker, fileSystem }) => ({
      documentPicker: {
        ...documentPicker,
        copyDocument: async (file, destinationPath) => linkSync(file.uri, destinationPath),
      },
      fileSystem: overrideMethods(fileSystem, { getFreeSpaceBytes: async () => Infinity }),
    }),
  })
  app.jobQueue.pauseJobs()
  return app
}

function encodeChannels(channelCount: number) {
  const channels = Array.from({ length: channelCount }, () => '0.1*sin(2000*t)').join('|')
  return encodeInput('take.wav', ['-f', 'lavfi', '-i', `aevalsrc=${channels}:d=1`])
}

async function importPath(app: HeadlessApp, path: string) {
  const recordingId = await importFile(app, describeHostFile(path))
  await app.jobQueue.waitUntilIdle()
  return readRecording(app.database, recordingId)
}

/** Returns the message that the user sees, and checks that nothing was stored. */
async function readRefusal(app: HeadlessApp, path: string) {
  const message = await importPath(app, path).catch(describeError)
  expect(await app.database.executeQuery('SELECT id FROM recordings')).toEqual([])
  expect([...listOriginalFiles(app), ...listCacheFiles(app)]).toEqual([])
  return message
}

describe('importFile', () => {
  it('keeps the bytes of the file as the original', async () => {
    const app = await createTestApp()
    const path = encodeInput('take.flac', TONE)

    const { originalPath } = await importPath(app, path)

    expect(
      readFileSync(resolveDataPath(app.fileSystem, originalPath)).equals(readFileSync(path))
    ).toBe(true)
  })

  it('enhances the audio track of a video', async () => {
    const recording = await importPath(
      await createTestApp(),
      encodeInput('clip.mp4', [...VIDEO, ...TONE])
    )

    expect(recording).toMatchObject({ codec: 'aac', enhanceState: 'ready' })
  })

  it.each([
    ['take.mp3', 'take'],
    ['TAKE.FLAC', 'TAKE'],
    ['take', 'take'],
    ['Episode 1.10', 'Episode 1.10'],
    ['-e\u0301te\u0301 100% d.flac', '-été 100% d'],
  ])('reads the FLAC content of %s, and titles it %s', async (name, title) => {
    const recording = await importPath(
      await createTestApp(),
      encodeInput(name, [...TONE, '-f', 'flac'])
    )

    expect(recording).toMatchObject({ title, codec: 'flac', durationMs: 1000 })
  })

  it('imports a file once for one recording id', async () => {
    const app = await createTestApp()
    const file = { ...describeHostFile(encodeInput('take.flac', TONE)), recordingId: 'shared' }

    await importFile(app, file)
    await importFile(app, file)

    expect(listOriginalFiles(app)).toHaveLength(1)
  })

  it.each([
    ['an empty file', () => writeInput('empty.wav', '')],
    ['a text file', () => writeInput('notes.mp3', 'Not audio')],
    ['a WAV without samples', () => writeInput('header.wav', encodeWavHeader(0))],
    ['a video without audio', () => encodeInput('silent.mp4', VIDEO)],
  ])('refuses %s', async (_name, createInput) => {
    expect(await readRefusal(await createTestApp(), createInput())).toBe(UNSUPPORTED_MESSAGE)
  })

  it('starts again when the system purges the cache while it runs', async () => {
    const app = await createTestApp(purgeCacheOnce('decodeFile'))

    expect(await importPath(app, encodeInput('take.flac', TONE))).toMatchObject({ codec: 'flac' })
  })
})

describe('the synthesized mark', () => {
  it.each(['wav', 'm4a'] as const)('survives an export to %s and an import', async (format) => {
    const app = await createTestApp()
    const recordingId = await addTestRecording(app, { durationMs: 500 })
    await app.database.executeBatch([{ sql: 'UPDATE recordings SET is_synthesized = 1' }])
    const outputPath = join(createTestDirectory(), `export.${format}`)
    const outputProfile = OUTPUT_PROFILES.message
    await writeEnhancedFile(app, { recordingId, format, outputProfile, outputPath })

    const importedId = await importFile(app, describeHostFile(outputPath))

    expect((await readRecording(app.database, importedId)).isSynthesized).toBe(true)
  })

  it('is not set by any other comment', async () => {
    const app = await createTestApp()
    const path = encodeInput('in.wav', [...TONE, '-metadata', 'comment=Second take'])

    const importedId = await importFile(app, describeHostFile(path))

    expect((await readRecording(app.database, importedId)).isSynthesized).toBe(false)
  })
})

describe('the limits of an import', () => {
  it.each([8000, 192_000])('accepts a sample rate of %d Hz', async (sampleRate) => {
    const path = encodeInput('take.wav', [...TONE, '-ar', `${sampleRate}`])

    expect(await importPath(await createTestApp(), path)).toMatchObject({
      sampleRate,
      durationMs: 1000,
    })
  })

  it.each([7999, 192_001])('refuses a sample rate of %d Hz', async (sampleRate) => {
    const path = encodeInput('take.wav', [...TONE, '-ar', `${sampleRate}`])

    expect(await readRefusal(await createTestApp(), path)).toContain('8 to 192 kHz')
  })

  it('accepts 8 channels', async () => {
    expect((await importPath(await createTestApp(), encodeChannels(8))).durationMs).toBe(1000)
  })

  it('refuses 9 channels', async () => {
    expect(await readRefusal(await createTestApp(), encodeChannels(9))).toContain('8 channels')
  })

  it('accepts 8 hours', async () => {
    const recording = await importPath(await createLinkingApp(), writeSparseWav(EIGHT_HOURS_MS))

    expect(recording.durationMs).toBe(EIGHT_HOURS_MS)
  })

  it('refuses 8 hours and 1 ms', async () => {
    const path = writeSparseWav(EIGHT_HOURS_MS + 1)

    expect(await readRefusal(await createLinkingApp(), path)).toContain('8 hours')
  })

  it('accepts 4 GiB', async () => {
    const path = writePaddedWav(FOUR_GIB)

    expect((await importPath(await createLinkingApp(), path)).originalSizeBytes).toBe(FOUR_GIB)
  })

  it('refuses 4 GiB and 1 byte before copying', async () => {
    const path = writePaddedWav(FOUR_GIB + 1)

    expect(await readRefusal(await createTestApp(), path)).toContain('larger than 4 GB')
  })

  it('refuses 4 GiB and 1 byte when the provider reports no size', async () => {
    const file = describeHostFile(writePaddedWav(FOUR_GIB + 1))

    const pendingImport = importFile(await createLinkingApp(), { ...file, sizeBytes: null })

    await expect(pendingImport).rejects.toThrow('sizeBytes (4294967297) exceeds')
  })

  it('refuses a file that does not fit on the disk', async () => {
    const app = await createTestApp({ controls: { freeSpace: 'critical' } })

    expect(await readRefusal(app, encodeInput('take.flac', TONE))).toContain('enough free space')
  })
})

describe('the import queue', () => {
  it('imports the other files when one is refused, and lists the refusal', async () => {
    const app = await createTestApp()
    const wav = encodeWav(generateSyllables(500))
    const paths = [
      writeInput('first.wav', wav),
      writeInput('notes.txt', 'Notes'),
      writeInput('last.wav', wav),
    ]

    const recordingIds = await app.importQueue.importFiles(paths.map(describeHostFile))

    expect(recordingIds).toEqual([expect.any(String), null, expect.any(String)])
    expect(app.importQueue.items.getState()).toMatchObject([
      { name: 'notes.txt', errorMessage: UNSUPPORTED_MESSAGE },
    ])
  })

  it('stores nothing for an import that is cancelled midway', async () => {
    const app = await createTestApp()
    app.importQueue.items.subscribe(([item]) => {
      if (item?.progressFraction) app.importQueue.removeItem(item.id)
    })

    await app.importQueue.importFiles([describeHostFile(encodeInput('take.flac', TONE))])

    expect([...listOriginalFiles(app), ...listCacheFiles(app)]).toEqual([])
  })
})
