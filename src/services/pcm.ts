/** The sample rate of all PCM that the engine reads and writes, except exports. */
export const SAMPLE_RATE = 48_000
export const FRAMES_PER_MS = SAMPLE_RATE / 1000

/** Mono 48 kHz little-endian samples in a file: a headerless cache file or a WAV's data chunk. */
export interface PcmSource {
  path: string
  dataOffsetBytes: number
  frameCount: number
  sampleFormat: 'int16' | 'int24' | 'float32'
}

/** A half-open range of frames. */
export interface FrameRange {
  startFrame: number
  endFrame: number
}

export interface Fade extends FrameRange {
  direction: 'in' | 'out'
}

/** The edits of a recording, as the engine applies them. */
export interface EditPlan {
  /**
   * Source ranges in playing order. Frames past the end of the source are silent. Each join gets
   * a short crossfade that leaves the duration exact.
   */
  ranges: FrameRange[]
  /** Ranges of edited frames. Overlapping fades multiply. */
  fades: Fade[]
}

/** Rounds up, so that a duration in milliseconds covers every frame. */
export function convertFramesToMs(frameCount: number): number {
  return Math.ceil(frameCount / FRAMES_PER_MS)
}

export function convertMsToFrames(durationMs: number): number {
  return Math.round(durationMs * FRAMES_PER_MS)
}
