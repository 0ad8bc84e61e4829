import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describeHostFile } from '@dev/host/ScriptedUser'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { encodeWav, generateSyllables } from '@dev/fakes/generatedAudio'
import { importFile } from '@/features/import/importFile'
import { deleteRecordings, purgeRecordings } from '@/features/recordings/recentlyDeleted'
import { createId } from '@/utils/createId'

interface TestRecordingOptions {
  title?: string
  durationMs?: number
  /** Mono 48 kHz. Defaults to `durationMs` of speech-like syllables. */
  samples?: Float32Array
}

/** Imports a generated WAV and returns its recording id, without waiting for its jobs. */
export function importTestRecording(
  app: HeadlessApp,
  options: TestRecordingOptions = {}
): Promise<string> {
  const {
    title = 'Test take',
    durationMs = 2000,
    samples = generateSyllables(durationMs),
  } = options
  const inputDirectory = join(app.rootDirectory, 'inputs')
  const path = join(inputDirectory, `${createId()}.wav`)
  mkdirSync(inputDirectory, { recursive: true })
  writeFileSync(path, encodeWav(samples))
  return importFile(app, { ...describeHostFile(path), name: `${title}.wav` })
}

/** Like `importTestRecording`, and also waits for the render and the transcript. */
export async function addTestRecording(
  app: HeadlessApp,
  options?: TestRecordingOptions
): Promise<string> {
  const recordingId = await importTestRecording(app, options)
  await app.jobQueue.waitUntilIdle()
  return recordingId
}

/** Deletes the recording, and then erases it from Recently Deleted. */
export async function purgeRecording(app: HeadlessApp, recordingId: string): Promise<void> {
  await deleteRecordings(app, [recordingId])
  await purgeRecordings(app, [recordingId])
}
