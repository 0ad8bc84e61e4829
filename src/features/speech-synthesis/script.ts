import type { Recording } from '@/features/recordings/recording'
import { buildTimeline } from '@/features/timeline/timeline'
import { groupIntoSentences } from '@/features/transcripts/sentences'
import {
  applyTimeline,
  buildSegment,
  type Transcript,
  type TranscriptSegment,
} from '@/features/transcripts/transcript'
import { hasSpokenText } from '@/features/transcripts/words'

/** Returns the sentences that the edits keep, in edited time. A corrected line can hold several. */
export function buildScript(
  recording: Pick<Recording, 'durationMs' | 'edits'>,
  transcript: Transcript | null
): TranscriptSegment[] {
  const timeline = buildTimeline(recording.durationMs, recording.edits)
  return applyTimeline(transcript?.segments ?? [], timeline)
    .flatMap((segment) => groupIntoSentences(segment.words))
    .map((words) => buildSegment(words, 1))
    .filter((sentence) => hasSpokenText(sentence.text))
}
