import type { EnhancedAudio } from '@/features/enhancement/enhancedAudio'
import { buildEditPlan, type Timeline } from '@/features/timeline/timeline'
import type { AudioProcessor, Levels } from '@/services/audioProcessor'
import type { PcmSource } from '@/services/pcm'
import { createFileTrack, type PlayerSource } from './playerSource'

/** Plays a lone track at its own level, so that it needs no analysis first. */
const UNMEASURED_LEVELS: Levels = { loudnessLufs: null, peakDb: -Infinity }

interface RecordingAudio {
  title: string
  timeline: Timeline
  originalPcm: PcmSource
  /** Must be the render of `timeline`. */
  enhancedAudio: EnhancedAudio | null
}

/** Original plays the edited timeline without the profile, so both sides share one position. */
export function createRecordingSource(
  audioProcessor: AudioProcessor,
  { title, timeline, originalPcm, enhancedAudio }: RecordingAudio
): PlayerSource {
  return {
    title,
    durationMs: timeline.durationMs,
    original: createFileTrack(audioProcessor, {
      source: originalPcm,
      edits: buildEditPlan(timeline),
      levels: enhancedAudio?.originalLevels ?? UNMEASURED_LEVELS,
    }),
    enhanced:
      enhancedAudio &&
      createFileTrack(audioProcessor, {
        source: enhancedAudio.pcm,
        edits: null,
        levels: enhancedAudio.enhancedLevels,
      }),
  }
}
