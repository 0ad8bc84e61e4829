import type { Job } from '@/features/jobs/job'
import { readRecording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import { buildTimeline, mapToSourceTime } from '@/features/timeline/timeline'
import { applyTimeline, findTranscript } from '@/features/transcripts/transcript'
import { ServiceError } from '@/services/serviceError'
import { throwIfAborted, type TaskOptions } from '@/services/task'
import { splitIntoSections } from './sections'
import { buildSaveSuggestionsStatements } from './suggestion'
import { summarizeSections } from './summarizeSections'

type SuggestedValues = Parameters<typeof buildSaveSuggestionsStatements>[1]

/** Describes the edited recording, so that no suggestion mentions what was cut. */
async function suggestValues(
  core: AppCore,
  recordingId: string,
  options: TaskOptions
): Promise<SuggestedValues> {
  const transcript = await findTranscript(core.database, recordingId)
  if (!transcript || !(await core.summarizer.supportsLanguage(transcript.languageTag))) return {}
  const recording = await readRecording(core.database, recordingId)
  const timeline = buildTimeline(recording.durationMs, recording.edits)
  const sections = splitIntoSections(applyTimeline(transcript.segments, timeline)).map(
    ({ startMs, text }) => ({ startMs: mapToSourceTime(timeline, startMs), text })
  )
  if (sections.length === 0) return {}
  return summarizeSections(core.summarizer, sections, transcript.languageTag, options)
}

export async function runSuggestJob(
  core: AppCore,
  { recordingId }: Job,
  options: TaskOptions
): Promise<void> {
  const values = await suggestValues(core, recordingId, options).catch((error: unknown) => {
    if (error instanceof ServiceError) return { failure: error.message }
    throw error
  })
  throwIfAborted(options.signal)
  await core.database.executeBatch(buildSaveSuggestionsStatements(recordingId, values))
}

export function abandonSuggestJob({ database }: AppCore, { recordingId }: Job): Promise<void> {
  const failure = `The process died during every attempt for recordingId (${recordingId})`
  return database.executeBatch(buildSaveSuggestionsStatements(recordingId, { failure }))
}
