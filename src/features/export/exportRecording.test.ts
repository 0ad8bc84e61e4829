import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { decodeWithFfmpeg, measureWithFfmpeg, probeWithFfmpeg } from '@dev/engine/ffmpeg'
import { concatenateSignals, generateSilence, generateSine } from '@dev/engine/signals'
import { overrideMethods } from '@dev/fakes/overrideMethods'
import type { HeadlessAppOptions } from '@dev/host/startHeadlessApp'
import { buildTestSegment } from '@dev/samples/sampleRecording'
import { createTestApp } from '@dev/testing/createTestApp'
import { buildTestEdit } from '@dev/testing/editArbitraries'
import { grantPro } from '@dev/testing/grantPro'
import { listFilesRecursively } from '@dev/testing/storedFiles'
import { addTestRecording } from '@dev/testing/testRecordings'
import { ProRequiredError } from '@/features/billing/entitlement'
import { saveEdits } from '@/features/edits/saveEdits'
import { resolveDataPath } from '@/features/files/originalFiles'
import { readRecording } from '@/features/recordings/recording'
import { renameRecording } from '@/features/recordings/updateRecording'
import { ServiceError } from '@/services/serviceError'
import type { TaskOptions } from '@/services/task'
import { SYNTHESIZED_COMMENT } from './audioTags'
import { exportRecording, type RecordingExportRequest } from './exportRecording'
import { shareRecording } from './shareRecording'

const SEGMENTS = [
  buildTestSegment('Cut this.', 200, 1800),
  buildTestSegment('Keep this.', 2000, 3500),
]
const ORIGINAL = { source: 'original', audioFormat: 'original' } as const

interface TestOptions {
  isPro?: boolean
  segments?: typeof SEGMENTS
  samples?: Float32Array
  appOptions?: Partial<HeadlessAppOptions>
}

/** Starts with a 4 s recording whose first 2 s are cut. */
async function startWithRecording({
  isPro = true,
  segments = SEGMENTS,
  samples,
  appOptions,
}: TestOptions = {}) {
  const app = await createTestApp(appOptions)
  if (isPro) await grantPro(app)
  app.fakes.transcriber.segments = segments
  const recordingId = await addTestRecording(app, { durationMs: 4000, samples })
  await saveEdits(app.database, recordingId, {
    edits: [buildTestEdit('cut', 0, 2000)],
    undoneEdits: [],
  })

  function runExport(changes: Partial<RecordingExportRequest> = {}, options?: TaskOptions) {
    const request = {
      recordingId,
      source: 'enhanced',
      audioFormat: 'm4a',
      textFormats: [],
      ...changes,
    }
    return exportRecording(app, request as RecordingExportRequest, options)
  }
  const listTemporaryFiles = () =>
    listFilesRecursively(join(app.fileSystem.cacheDirectory, 'temporary'))
  return { app, recordingId, runExport, listTemporaryFiles }
}

describe('audio', () => {
  it.each([
    ['social', -14, 48_000, 2],
    ['voiceover', -16, 48_000, 2],
    ['podcast', -16, 48_000, 1],
    ['message', -18, 24_000, 1],
  ] as const)(
    'meets the %s output profile',
    async (outputProfileId, expectedLufs, sampleRate, channelCount) => {
      const { runExport } = await startWithRecording({ isPro: false })

      const { path } = (await runExport({ outputProfileId })).files[0]!

      expect(await probeWithFfmpeg(path)).toMatchObject({ codec: 'aac', sampleRate, channelCount })
      expect((await measureWithFfmpeg(path)).loudnessLufs).toBeCloseTo(expectedLufs, 0)
    }
  )

  it('reports the measurement of the exported file', async () => {
    const { runExport } = await startWithRecording()

    const { files, measurement } = await runExport({ audioFormat: 'wav' })

    const { loudnessLufs, truePeakDbtp } = await measureWithFfmpeg(files[0]!.path)
    expect(measurement).toEqual({
      loudnessLufs: expect.closeTo(loudnessLufs, 0),
      truePeakDbtp: expect.closeTo(truePeakDbtp, 0),
      durationMs: 2000,
    })
  })

  it('marks a synthesized recording in the file', async () => {
    const { app, runExport } = await startWithRecording()
    await app.database.executeBatch([{ sql: 'UPDATE recordings SET is_synthesized = 1' }])

    const { files } = await runExport()

    expect((await probeWithFfmpeg(files[0]!.path)).tags.comment).toBe(SYNTHESIZED_COMMENT)
  })

  it('exports a WAV original byte for byte on the free tier', async () => {
    const { app, recordingId, runExport } = await startWithRecording({ isPro: false })
    const { originalPath } = await readRecording(app.database, recordingId)

    const { files } = await runExport(ORIGINAL)

    const originalBytes = readFileSync(resolveDataPath(app.fileSystem, originalPath))
    expect(readFileSync(files[0]!.path).equals(originalBytes)).toBe(true)
  })

  it('shares in the last output profile used', async () => {
    const { app, recordingId, runExport } = await startWithRecording()
    await runExport({ outputProfileId: 'message' })

    await shareRecording(app, recordingId)

    expect((await probeWithFfmpeg(app.user.sharedFiles[0]!.path)).sampleRate).toBe(24_000)
  })

  it('gives “Q/A: 1?” a valid name each time, and keeps the earlier file', async () => {
    const { app, recordingId, runExport, listTemporaryFiles } = await startWithRecording()
    await renameRecording(app.database, recordingId, 'Q/A: 1?')

    await runExport()
    await runExport()

    const expectedPath = expect.stringMatching(/^retained\/[\w-]+\/Q-A 1\.m4a$/)
    expect(listTemporaryFiles()).toEqual([expectedPath, expectedPath])
  })
})

describe('text', () => {
  it('follows the edits with the enhanced audio', async () => {
    const { runExport } = await startWithRecording()

    const { files } = await runExport({ audioFormat: null, textFormats: ['srt'] })

    expect(readFileSync(files[0]!.path, 'utf8')).toBe(
      '1\n00:00:00,000 --> 00:00:01,500\nKeep this.\n\n'
    )
  })

  it('is in source time with the original', async () => {
    const { runExport } = await startWithRecording()

    const { files } = await runExport({ ...ORIGINAL, textFormats: ['vtt'] })

    expect(readFileSync(files[1]!.path, 'utf8')).toBe(
      'WEBVTT\n\n00:00:00.200 --> 00:00:01.800\nCut this.\n\n00:00:02.000 --> 00:00:03.500\nKeep this.\n'
    )
  })

  it('starts the last cue within 50 ms of its audio after 200 cuts', async () => {
    const samples = concatenateSignals(generateSilence(21), generateSine({ seconds: 1 }))
    const segments = [buildTestSegment('Last.', 21_000, 22_000)]
    const { app, recordingId, runExport } = await startWithRecording({ samples, segments })
    const edits = Array.from({ length: 200 }, (_, index) =>
      buildTestEdit('cut', index * 100, index * 100 + 37)
    )
    await saveEdits(app.database, recordingId, { edits, undoneEdits: [] })

    const [audioFile, captionFile] = (await runExport({ audioFormat: 'wav', textFormats: ['srt'] }))
      .files

    const onsetMs =
      (await decodeWithFfmpeg(audioFile!.path)).findIndex((sample) => sample > 0.01) / 48
    const [, cueTime] = /00:00:(\S+) -->/.exec(readFileSync(captionFile!.path, 'utf8'))!
    expect(Math.abs(Number(cueTime!.replace(',', '')) - onsetMs)).toBeLessThan(50)
  })

  it('is refused without transcribed words', async () => {
    const { runExport } = await startWithRecording({ segments: [] })

    await expect(runExport({ textFormats: ['txt'] })).rejects.toMatchObject({
      userMessage: expect.stringContaining('no transcribed words'),
    })
  })
})

describe('free tier', () => {
  it('exports TXT and Markdown', async () => {
    const { runExport } = await startWithRecording({ isPro: false })

    const { files } = await runExport({ textFormats: ['txt', 'markdown'] })

    expect(files.map(({ name }) => name)).toEqual([
      'Test take.m4a',
      'Test take.txt',
      'Test take.md',
    ])
  })

  it.each<Partial<RecordingExportRequest>>([
    { audioFormat: 'wav' },
    { textFormats: ['srt'] },
    { ...ORIGINAL, textFormats: ['vtt'] },
  ])('refuses %o', async (changes) => {
    const { runExport } = await startWithRecording({ isPro: false })

    await expect(runExport(changes)).rejects.toBeInstanceOf(ProRequiredError)
  })
})

describe('failure', () => {
  it('leaves no file when it is cancelled', async () => {
    const { app, runExport, listTemporaryFiles } = await startWithRecording()
    await app.jobQueue.waitUntilIdle()
    app.controls.setState({ audioProcessor: 'stalled' })
    const controller = new AbortController()

    const exporting = runExport(
      { textFormats: ['txt'] },
      { signal: controller.signal, onProgress: () => setImmediate(() => controller.abort()) }
    )

    await expect(exporting).rejects.toMatchObject({ code: 'cancelled' })
    expect(listTemporaryFiles()).toEqual([])
  })

  it('leaves no file when the disk fills during a write', async () => {
    const overrideServices: HeadlessAppOptions['overrideServices'] = ({ fileSystem }) => ({
      fileSystem: overrideMethods(fileSystem, {
        async copyFile(_, destinationPath) {
          writeFileSync(destinationPath, 'RIFF')
          throw new ServiceError('disk-full', 'No space left on device')
        },
      }),
    })
    const { runExport, listTemporaryFiles } = await startWithRecording({
      appOptions: { overrideServices },
    })

    await expect(runExport({ ...ORIGINAL, textFormats: ['txt'] })).rejects.toMatchObject({
      code: 'disk-full',
    })
    expect(listTemporaryFiles()).toEqual([])
  })
})
