import type { DspChain } from './dspChain'
import type { EditPlan, FrameRange, PcmSource } from './pcm'
import type { TaskOptions } from './task'

export interface AudioFileInfo {
  /** The usual file extension of the container that the content has, such as `wav` or `m4a`. */
  extension: string
  /** A lower-case codec name, such as `pcm`, `aac`, `alac`, `flac`, `mp3` or `opus`. */
  codec: string
  sampleRate: number
  channelCount: number
  /** 0 for lossy codecs. */
  bitDepth: number
  /** The duration that the header declares, if any. Only decoding gives the exact duration. */
  declaredDurationMs: number | null
  /** The first 1024 bytes of the comment in `AudioTags`, for a WAV or M4A; otherwise empty. */
  comment: string
  /** Set for a mono 48 kHz WAV, which is read in place without decoding. */
  pcm: PcmSource | null
}

export interface Levels {
  /** BS.1770 integrated loudness; null when every block is below the −70 LUFS gate. */
  loudnessLufs: number | null
  /** The largest sample in dBFS; −200 for digital silence. */
  peakDb: number
}

/** The summary of an analysis. The file at `path` holds its peaks and levels over time. */
export interface AudioAnalysis extends Levels {
  path: string
}

/** The long-term spectrum of the frames that hold speech, in third-octave bands. */
export interface SpeechSpectrum {
  speechLevelsDb: number[]
  noiseLevelsDb: number[]
  speechDurationMs: number
}

export interface RenderPlan {
  source: PcmSource
  analysisPath: string
  /** Required when `chain.denoiseAmount` is above 0. */
  denoisedSource: PcmSource | null
  edits: EditPlan
  chain: DspChain
}

export interface RenderResult {
  pcm: PcmSource
  enhancedLevels: Levels
  /** The levels of the edited source without processing, for level matching. */
  originalLevels: Levels
}

export interface SampleRenderResult {
  samples: Float32Array
  enhancedLevels: Levels
  originalLevels: Levels
}

export interface AudioTags {
  title?: string
  comment?: string
}

export interface ExportRequest {
  source: PcmSource
  /** The loudness of `source`, as its render reported it. */
  sourceLoudnessLufs: number | null
  outputPath: string
  format: 'wav' | 'm4a'
  sampleRate: number
  channelCount: 1 | 2
  /** Null keeps the level of `source`. */
  targetLufs: number | null
  ceilingDbtp: number
  /** Bits per second; used for M4A only. */
  bitRate: number
  tags: AudioTags
}

/** Measured on the decoded file, with all its channels. */
export interface LoudnessMeasurement {
  loudnessLufs: number | null
  truePeakDbtp: number
  durationMs: number
}

export interface EncodeRequest {
  source: PcmSource
  outputPath: string
  codec: 'aac' | 'alac'
  /** Bits per second; used for AAC only. */
  bitRate: number
  tags: AudioTags
}

export interface Clip {
  source: PcmSource
  sourceRange: FrameRange
  outputStartFrame: number
}

/**
 * The C++ engine. Paths are absolute. Every call runs off the JS thread, in memory that does not
 * grow with duration, and rejects with a `ServiceError`. A call that fails or is cancelled leaves
 * no file at `outputPath`; one that resolves has flushed it, unless it is headerless PCM.
 */
export interface AudioProcessor {
  /** Identifies a file by its content, without decoding all of it. */
  probeFile(path: string): Promise<AudioFileInfo>
  /** Decodes to headerless mono 48 kHz PCM. A silent channel does not lower the mix. */
  decodeFile(
    request: { inputPath: string; outputPath: string; maxDurationMs: number },
    options?: TaskOptions
  ): Promise<PcmSource>
  /**
   * Rewrites the sizes in the header of a WAV whose writer was killed, and returns its samples.
   * A complete file is left unchanged.
   */
  repairWav(path: string): Promise<PcmSource>
  /** Writes an M4A, and rejects unless `decodeFile` returns the timeline of `source` from it. */
  encodeOriginal(request: EncodeRequest, options?: TaskOptions): Promise<void>

  analyzeSource(
    request: { source: PcmSource; outputPath: string },
    options?: TaskOptions
  ): Promise<AudioAnalysis>
  /**
   * Returns the peak amplitude, from 0 to 1, in each of `bucketCount` equal parts of `range`, which
   * is in edited frames. Fades are applied. The cost does not grow with the length of `range`.
   */
  readPeaks(request: {
    analysisPath: string
    edits: EditPlan
    range: FrameRange
    bucketCount: number
  }): Promise<Float32Array>
  /** Returns the source ranges whose windowed RMS, after an 80 Hz high-pass, stays under `thresholdDb`. */
  findQuietRanges(request: {
    analysisPath: string
    thresholdDb: number
    minFrameCount: number
  }): Promise<FrameRange[]>
  /** Returns the samples of `range`, which is in edited frames. Null `edits` reads `source` as it is. */
  readSamples(request: {
    source: PcmSource
    edits: EditPlan | null
    range: FrameRange
  }): Promise<Float32Array>

  measureSpectrum(
    request: { source: PcmSource; analysisPath: string },
    options?: TaskOptions
  ): Promise<SpeechSpectrum>
  denoiseSource(
    request: { source: PcmSource; analysisPath: string; outputPath: string },
    options?: TaskOptions
  ): Promise<PcmSource>
  /** Writes headerless PCM at −18 LUFS. Output frame N is edited frame N. */
  renderAudio(
    request: { plan: RenderPlan; outputPath: string },
    options?: TaskOptions
  ): Promise<RenderResult>

  /** The next three calls do the same for an audition sample in memory, and write no file. */
  measureSampleSpectrum(samples: Float32Array): Promise<SpeechSpectrum>
  denoiseSamples(samples: Float32Array, options?: TaskOptions): Promise<Float32Array>
  renderSamples(
    request: { samples: Float32Array; denoisedSamples: Float32Array | null; chain: DspChain },
    options?: TaskOptions
  ): Promise<SampleRenderResult>

  /** The decoded file meets `targetLufs` and `ceilingDbtp`. WAV is 24-bit, and RF64 past 4 GiB. */
  exportAudio(request: ExportRequest, options?: TaskOptions): Promise<LoudnessMeasurement>
  measureLoudness(path: string, options?: TaskOptions): Promise<LoudnessMeasurement>
  /** Writes `range` of `source` as a 16 kHz mono 16-bit WAV, for speech recognition. */
  writeRecognitionWav(
    request: { source: PcmSource; range: FrameRange; outputPath: string },
    options?: TaskOptions
  ): Promise<void>
  /** Writes a mono 48 kHz 24-bit WAV of sorted, non-overlapping `clips`, with silence between them. */
  assembleClips(
    request: { clips: Clip[]; outputPath: string; tags: AudioTags },
    options?: TaskOptions
  ): Promise<PcmSource>
}
