import { execFileSync, spawnSync } from 'node:child_process'
import { readdirSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it, vi } from 'vitest'
import { encodeWav } from '@dev/fakes/generatedAudio'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { addSampleRecording, saveTestCut } from '@dev/samples/sampleRecording'
import sampleSegments from '@dev/samples/speechTranscript.json'
import { createTestApp } from '@dev/testing/createTestApp'
import { grantPro, refundPro } from '@dev/testing/grantPro'
import { hashOriginal, listOriginalFiles, readOriginalPath } from '@dev/testing/storedFiles'
import { purgeRecording } from '@dev/testing/testRecordings'
import { queryNumber } from '@/database/rows'
import { ProRequiredError } from '@/features/billing/entitlement'
import { deleteAllData } from '@/features/data-deletion/deleteAllData'
import { SYNTHESIZED_COMMENT } from '@/features/export/audioTags'
import { OUTPUT_PROFILES } from '@/features/export/outputProfiles'
import { writeEnhancedFile } from '@/features/export/writeEnhancedFile'
import { readRecording } from '@/features/recordings/recording'
import { listSegments } from '@/features/transcripts/transcript'
import type { TaskOptions } from '@/services/task'
import { readByVoice, type ReadByVoiceRequest } from './readByVoice'

async function createSource() {
  const app = await createTestApp()
  await grantPro(app)
  const sourceId = await addSampleRecording(app)
  const readSource = (request?: Partial<ReadByVoiceRequest>, options?: TaskOptions) =>
    readByVoice(
      app,
      { recordingId: sourceId, voiceId: 'ava', keepsTiming: true, ...request },
      options
    )
  return { app, sourceId, readSource }
}

/** Measured by FFmpeg: the time at which each sound starts after a silence. */
function measureOnsetsMs(path: string) {
  const filter = 'silencedetect=noise=-50dB:duration=0.1'
  const { stderr } = spawnSync('ffmpeg', ['-i', path, '-af', filter, '-f', 'null', '-'])
  return [...String(stderr).matchAll(/silence_end: ([\d.]+)/g)].map(
    (match) => 1000 * Number(match[1])
  )
}

function probeComment(path: string) {
  const query = ['-show_entries', 'format_tags=comment', '-of', 'default=nw=1:nk=1']
  return String(execFileSync('ffprobe', ['-v', 'error', ...query, path])).trim()
}

async function expectNothingLeft(app: HeadlessApp) {
  expect(await queryNumber(app.database, 'SELECT count(*) FROM recordings')).toBe(1)
  expect(listOriginalFiles(app)).toHaveLength(1)
  expect(readdirSync(join(app.fileSystem.cacheDirectory, 'temporary'))).toEqual([])
}

describe('the new recording', () => {
  it('is marked as synthesized and linked to its source', async () => {
    const { app, sourceId, readSource } = await createSource()

    const { recordingId } = await readSource()
    await app.jobQueue.waitUntilIdle()

    expect(await readRecording(app.database, recordingId)).toMatchObject({
      title: 'Sourdough reel, take 3 (Ava)',
      isSynthesized: true,
      sourceRecordingId: sourceId,
      enhanceState: 'ready',
    })
  })

  it('has a transcript of what the edits keep, in edited time', async () => {
    const { app, sourceId, readSource } = await createSource()
    await saveTestCut(app, sourceId, { startMs: 0, endMs: 12_800 })

    const segments = await listSegments(app.database, (await readSource()).recordingId)

    expect(segments.slice(0, 2)).toMatchObject([
      { text: 'add the salt with wet hands.' },
      { text: 'Stretch the dough toward the window.', startMs: 3200 },
    ])
  })

  it('leaves the source unchanged', async () => {
    const { app, sourceId, readSource } = await createSource()
    const readState = async () => [
      await readRecording(app.database, sourceId),
      await listSegments(app.database, sourceId),
      await hashOriginal(app, sourceId),
    ]
    const expectedState = await readState()

    await readSource()

    expect(await readState()).toEqual(expectedState)
  })

  it('carries the mark in its original', async () => {
    const { app, readSource } = await createSource()

    const { recordingId } = await readSource()

    expect(probeComment(await readOriginalPath(app, recordingId))).toBe(SYNTHESIZED_COMMENT)
  })

  it.each(['m4a', 'wav'] as const)('carries the mark in an exported %s', async (format) => {
    const { app, readSource } = await createSource()
    const { recordingId } = await readSource()
    const outputPath = join(app.rootDirectory, `export.${format}`)

    const outputProfile = OUTPUT_PROFILES.message
    await writeEnhancedFile(app, { recordingId, format, outputProfile, outputPath })

    expect(probeComment(outputPath)).toBe(SYNTHESIZED_COMMENT)
  })
})

it('starts again when the system purges the cache midway', async () => {
  const { app, readSource } = await createSource()
  const onProgress = () => {
    if (app.fakes.synthesizer.requests.length !== 2) return
    rmSync(app.fileSystem.cacheDirectory, { recursive: true })
  }

  expect(await readSource({}, { onProgress })).toMatchObject({ sentenceCount: 12 })
})

describe('a change midway', () => {
  async function startStalledReading() {
    const { app, sourceId, readSource } = await createSource()
    app.controls.setState({ synthesizer: 'stalled' })
    const pendingResult = readSource()
    await expect.poll(() => app.fakes.synthesizer.requests).toHaveLength(1)

    function finishReading() {
      app.controls.setState({ synthesizer: 'ready' })
      return pendingResult
    }
    return { app, sourceId, finishReading }
  }

  it('finishes when the source is purged', async () => {
    const { app, sourceId, finishReading } = await startStalledReading()

    await purgeRecording(app, sourceId)

    expect(await finishReading()).toMatchObject({ sentenceCount: 12 })
  })

  it('adds no recording after Delete all data', async () => {
    const { app, finishReading } = await startStalledReading()

    await deleteAllData(app)

    await expect(finishReading()).rejects.toThrow('is unknown')
    expect(listOriginalFiles(app)).toEqual([])
  })
})

describe('timing', () => {
  it('starts each sentence when the speaker did, despite the voice’s leading silence', async () => {
    const { app, readSource } = await createSource()

    const { recordingId, delayedCount } = await readSource()

    const onsetsMs = measureOnsetsMs(await readOriginalPath(app, recordingId))
    const errorsMs = sampleSegments.map(({ startMs }, index) =>
      Math.abs(onsetsMs[index]! - startMs)
    )
    expect(Math.max(...errorsMs)).toBeLessThan(30)
    expect(delayedCount).toBe(0)
  })

  it('delays the sentences of a slower voice until the previous one ends, and counts them', async () => {
    const { app, readSource } = await createSource()
    app.controls.setState({ synthesizer: 'slow-voice' })

    const { recordingId, delayedCount } = await readSource()

    const segments = await listSegments(app.database, recordingId)
    expect(segments.slice(1).map(({ startMs }) => startMs)).toEqual(
      segments.slice(0, -1).map(({ endMs }) => endMs)
    )
    expect(delayedCount).toBe(11)
  })

  it('leaves an even pause between sentences without Keep My Timing', async () => {
    const { app, readSource } = await createSource()

    const { recordingId } = await readSource({ keepsTiming: false })

    const [first, second] = await listSegments(app.database, recordingId)
    expect([first!.startMs, second!.startMs - first!.endMs]).toEqual([0, 400])
  })
})

describe('a refusal', () => {
  it('requires Pro', async () => {
    const { app, readSource } = await createSource()
    await refundPro(app)

    await expect(readSource()).rejects.toBeInstanceOf(ProRequiredError)
  })

  it('never sends text to a voice that needs the network', async () => {
    const { app, readSource } = await createSource()
    for (const voice of app.fakes.synthesizer.voices) voice.requiresNetwork = true

    await expect(readSource()).rejects.toThrow('not a usable voice')
    expect(app.fakes.synthesizer.requests).toEqual([])
  })

  it('says that a recording without words has nothing to read', async () => {
    const { app, sourceId, readSource } = await createSource()
    await saveTestCut(app, sourceId, { startMs: 0, endMs: 49_000 })

    await expect(readSource()).rejects.toThrow('no transcribed words')
  })

  it.each([
    ['no file', null],
    ['an empty file', 0],
    ['silence', 24_000],
  ])('names the sentence for which a voice writes %s', async (_, frameCount) => {
    const { app, readSource } = await createSource()
    app.fakes.synthesizer.speakToFile = async ({ outputPath }) => {
      if (frameCount === null) return
      await app.fileSystem.appendBytes(outputPath, encodeWav(new Float32Array(frameCount)))
    }

    await expect(readSource()).rejects.toMatchObject({
      userMessage: expect.stringContaining('can’t read “Good bread'),
    })
  })

  it.each([
    [{ synthesizer: 'failing' }, 'failed'],
    [{ freeSpace: 'critical' }, 'disk-full'],
  ] as const)('leaves nothing behind with %o', async (controls, code) => {
    const { app, readSource } = await createSource()
    app.controls.setState(controls)

    await expect(readSource()).rejects.toMatchObject({ code })
    await expectNothingLeft(app)
  })

  it('leaves nothing behind when it is cancelled midway', async () => {
    const { app, readSource } = await createSource()
    const controller = new AbortController()
    const onProgress = () => app.controls.setState({ synthesizer: 'stalled' })
    const pendingResult = readSource({}, { signal: controller.signal, onProgress })
    await vi.waitUntil(() => app.fakes.synthesizer.requests.length === 2, 10_000)

    controller.abort()

    await expect(pendingResult).rejects.toMatchObject({ code: 'cancelled' })
    await expectNothingLeft(app)
  })
})
