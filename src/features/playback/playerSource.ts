import type { AudioProcessor, Levels } from '@/services/audioProcessor'
import type { EditPlan, FrameRange, PcmSource } from '@/services/pcm'

export type PlayerSide = 'original' | 'enhanced'

export interface Track {
  /** May return fewer samples than `range` holds at the end of the track. */
  readSamples(range: FrameRange): Promise<Float32Array>
  levels: Levels
}

/** One track, or two versions of the same timeline to compare. */
export interface PlayerSource {
  durationMs: number
  original: Track
  enhanced?: Track | null
  /** Shown with the lock-screen controls. A source without a title has none. */
  title?: string
  /** Starts again at the end, instead of pausing. */
  isLooping?: boolean
  /** The tracks are read without delay, so a change of source is heard sooner. */
  isInMemory?: boolean
}

/** The caller keeps a lease on `source` for as long as a player holds the track. */
export function createFileTrack(
  audioProcessor: AudioProcessor,
  { source, edits, levels }: { source: PcmSource; edits: EditPlan | null; levels: Levels }
): Track {
  return { levels, readSamples: (range) => audioProcessor.readSamples({ source, edits, range }) }
}

export function createMemoryTrack(samples: Float32Array, levels: Levels): Track {
  return {
    levels,
    readSamples: async (range) => samples.subarray(range.startFrame, range.endFrame),
  }
}

export function listTracks({ original, enhanced }: PlayerSource): Track[] {
  return enhanced ? [original, enhanced] : [original]
}
