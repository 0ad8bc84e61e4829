import { join } from 'node:path'
import { describeHostFile } from '@dev/host/ScriptedUser'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { buildTestEdit } from '@dev/testing/editArbitraries'
import { saveEdits } from '@/features/edits/saveEdits'
import { importFile } from '@/features/import/importFile'
import type { TimeRange } from '@/features/timeline/timeRange'
import { buildSegment, type TranscriptSegment } from '@/features/transcripts/transcript'
import { interpolateWords, splitWords } from '@/features/transcripts/words'

export const SAMPLE_TITLE = 'Sourdough reel, take 3'

/** Imports speech.wav and returns its recording id, without waiting for its jobs. */
export function importSampleRecording(app: HeadlessApp, title = SAMPLE_TITLE): Promise<string> {
  const file = describeHostFile(join(__dirname, 'speech.wav'))
  return importFile(app, { ...file, name: `${title}.wav` })
}

/** Like `importSampleRecording`, and also waits for the render, the transcript and suggestions. */
export async function addSampleRecording(app: HeadlessApp, title?: string): Promise<string> {
  const recordingId = await importSampleRecording(app, title)
  await app.jobQueue.waitUntilIdle()
  return recordingId
}

/** Returns a segment whose words are spread over `startMs` to `endMs`. */
export function buildTestSegment(text: string, startMs: number, endMs: number): TranscriptSegment {
  return buildSegment(interpolateWords(splitWords(text), { startMs, endMs }), 1)
}

/** Replaces the recording's edits with one cut, as the Editor saves it. */
export function saveTestCut(
  { database }: HeadlessApp,
  recordingId: string,
  { startMs, endMs }: TimeRange
): Promise<void> {
  const edits = [buildTestEdit('cut', startMs, endMs)]
  return saveEdits(database, recordingId, { edits, undoneEdits: [] })
}
