import { UserFacingError } from '@/features/errors/userFacingError'
import { MAX_DURATION_MS } from '@/features/recordings/limits'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { AudioProcessor, Clip } from '@/services/audioProcessor'
import type { FrameRange, PcmSource } from '@/services/pcm'
import { hasErrorCode } from '@/services/serviceError'
import type { SpeechRequest } from '@/services/speech'
import { truncateText } from '@/utils/text'

export type SpokenSentence = Omit<Clip, 'outputStartFrame'>

/** Low enough to keep a soft "f" or "h" at the start of a sentence. */
const SILENCE_BELOW_PEAK_DB = 55
const QUOTED_TEXT_LENGTH = 40

/** Returns the frames between the leading and the trailing silence, or null when all are silent. */
async function findSpeechRange(
  audioProcessor: AudioProcessor,
  source: PcmSource,
  analysisPath: string
): Promise<FrameRange | null> {
  const { peakDb } = await audioProcessor.analyzeSource({ source, outputPath: analysisPath })
  const quietRanges = await audioProcessor.findQuietRanges({
    analysisPath,
    thresholdDb: Math.max(peakDb - SILENCE_BELOW_PEAK_DB, -90),
    minFrameCount: 1,
  })
  const startFrame = quietRanges.find((range) => range.startFrame === 0)?.endFrame ?? 0
  const endFrame =
    quietRanges.find((range) => range.endFrame >= source.frameCount)?.startFrame ??
    source.frameCount
  return startFrame < endFrame ? { startFrame, endFrame } : null
}

/** Speaks one sentence to PCM at `pathPrefix`.pcm, and finds the part of it that is speech. */
export async function speakSentence(
  { audioProcessor, fileSystem, synthesizer }: AppCore,
  request: SpeechRequest & { pathPrefix: string },
  signal: AbortSignal | undefined
): Promise<SpokenSentence> {
  const { text, voiceId, pathPrefix } = request
  const wavPath = `${pathPrefix}.wav`
  await synthesizer.speakToFile({ text, voiceId, outputPath: wavPath }, { signal })
  const source = await audioProcessor
    .decodeFile(
      { inputPath: wavPath, outputPath: `${pathPrefix}.pcm`, maxDurationMs: MAX_DURATION_MS },
      { signal }
    )
    .catch((error: unknown) => {
      // For a script that a voice cannot read, iOS writes no file and Android an empty one.
      if (hasErrorCode(error, 'file-not-found') || hasErrorCode(error, 'unsupported-format')) {
        return null
      }
      throw error
    })
  await fileSystem.deletePath(wavPath)

  const sourceRange =
    source && (await findSpeechRange(audioProcessor, source, `${pathPrefix}.analysis`))
  if (source && sourceRange) return { source, sourceRange }
  throw new UserFacingError(
    `voiceId (${voiceId}) produced no speech for a text of length ${text.length}`,
    i18n.t('synthesis:errors.unreadable', { text: truncateText(text, QUOTED_TEXT_LENGTH) })
  )
}
