import { requirePro } from '@/features/billing/entitlement'
import { ensureFreeSpace } from '@/features/cache/cacheSpace'
import { retryAfterPurge } from '@/features/cache/retryAfterPurge'
import { estimatePcmSizeBytes } from '@/features/enhancement/sourceAudio'
import { UserFacingError } from '@/features/errors/userFacingError'
import { buildAudioTags } from '@/features/export/audioTags'
import { createOriginalPath, storeOriginal } from '@/features/files/originalFiles'
import { MAX_DURATION_MS, MAX_TITLE_LENGTH } from '@/features/recordings/limits'
import { buildInsertRecordingStatements } from '@/features/recordings/newRecording'
import { readRecording, type Recording } from '@/features/recordings/recording'
import type { AppCore } from '@/features/runtime/appCore'
import { runInSpeechDirectory } from '@/features/transcripts/runInSpeechDirectory'
import {
  buildSaveTranscriptStatements,
  buildSegment,
  findTranscript,
  type TranscriptSegment,
} from '@/features/transcripts/transcript'
import { interpolateWords } from '@/features/transcripts/words'
import { i18n } from '@/i18n'
import type { Clip } from '@/services/audioProcessor'
import { convertFramesToMs, convertMsToFrames, SAMPLE_RATE } from '@/services/pcm'
import {
  addProgressListener,
  scaleProgress,
  throwIfAborted,
  type TaskOptions,
} from '@/services/task'
import { createId } from '@/utils/createId'
import { countCharacters, truncateText } from '@/utils/text'
import { buildScript } from './script'
import { speakSentence } from './speakSentence'
import { listVoices, type Voice } from './voices'

export interface ReadByVoiceRequest {
  recordingId: string
  voiceId: string
  keepsTiming: boolean
}

export interface ReadByVoiceResult {
  recordingId: string
  title: string
  sentenceCount: number
  /** The sentences that started late because the previous one overran; null without `keepsTiming`. */
  delayedCount: number | null
}

interface Narration {
  clips: Clip[]
  segments: TranscriptSegment[]
  delayedCount: number
}

/** The pause between sentences without Keep My Timing. */
const SENTENCE_GAP_MS = 400
const SPEAKING_FRACTION = 0.9

async function speakScript(
  core: AppCore,
  script: TranscriptSegment[],
  { voiceId, keepsTiming, directory }: ReadByVoiceRequest & { directory: string },
  options: TaskOptions
): Promise<Narration> {
  const narration: Narration = { clips: [], segments: [], delayedCount: 0 }
  let previousEndMs = 0
  for (const [index, sentence] of script.entries()) {
    const request = { text: sentence.text, voiceId, pathPrefix: `${directory}/${index}` }
    const spoken = await speakSentence(core, request, options.signal)
    const startMs = keepsTiming
      ? Math.max(sentence.startMs, previousEndMs)
      : previousEndMs + (index > 0 ? SENTENCE_GAP_MS : 0)
    const { startFrame, endFrame } = spoken.sourceRange
    const endMs = startMs + convertFramesToMs(endFrame - startFrame)
    if (endMs > MAX_DURATION_MS) {
      throw new UserFacingError(
        `endMs (${endMs}) exceeds the limit (${MAX_DURATION_MS})`,
        i18n.t('synthesis:errors.tooLong')
      )
    }
    const texts = sentence.words.map((word) => word.text)
    narration.clips.push({ ...spoken, outputStartFrame: convertMsToFrames(startMs) })
    narration.segments.push(buildSegment(interpolateWords(texts, { startMs, endMs }), 1))
    if (startMs > sentence.startMs) narration.delayedCount += 1
    previousEndMs = endMs
    options.onProgress?.((index + 1) / script.length)
  }
  return narration
}

function buildTitle(source: Recording, voice: Voice): string {
  const suffix = ` (${voice.name})`
  return truncateText(source.title, MAX_TITLE_LENGTH - countCharacters(suffix)) + suffix
}

async function createNarration(
  core: AppCore,
  request: ReadByVoiceRequest,
  options: TaskOptions
): Promise<ReadByVoiceResult> {
  const source = await readRecording(core.database, request.recordingId)
  const transcript = await findTranscript(core.database, source.id)
  const script = buildScript(source, transcript)
  if (!transcript || script.length === 0) {
    throw new UserFacingError(
      `recordingId (${source.id}) has no transcribed words`,
      i18n.t('synthesis:noTranscript.message')
    )
  }
  const { languageTag } = transcript
  const voices = await listVoices(core.synthesizer, languageTag)
  const voice = voices.find(({ id }) => id === request.voiceId)
  if (!voice) {
    throw new UserFacingError(
      `voiceId (${request.voiceId}) is not a usable voice`,
      i18n.t('synthesis:errors.voiceMissing')
    )
  }
  // The sentences and the assembled file exist at the same time.
  await ensureFreeSpace(core, 2 * estimatePcmSizeBytes(source.editedDurationMs))

  return runInSpeechDirectory(core.fileSystem, async (directory) => {
    const { clips, segments, delayedCount } = await speakScript(
      core,
      script,
      { ...request, directory },
      scaleProgress(options, 0, SPEAKING_FRACTION)
    )
    const title = buildTitle(source, voice)
    const temporaryPath = `${directory}/narration.wav`
    const pcm = await core.audioProcessor.assembleClips(
      { clips, outputPath: temporaryPath, tags: buildAudioTags({ title, isSynthesized: true }) },
      scaleProgress(options, SPEAKING_FRACTION, 1)
    )
    const id = createId()
    const originalPath = createOriginalPath('wav')
    const statements = [
      ...buildInsertRecordingStatements({
        id,
        title,
        hasCustomTitle: true,
        createdAt: core.clock.getTimeMs(),
        durationMs: convertFramesToMs(pcm.frameCount),
        originalPath,
        originalSizeBytes: await core.fileSystem.getFileSize(temporaryPath),
        sampleRate: SAMPLE_RATE,
        bitDepth: 24,
        codec: 'pcm',
        folderId: source.folderId,
        projectId: source.projectId,
        isSynthesized: true,
        sourceRecordingId: source.id,
      }),
      ...buildSaveTranscriptStatements(id, { languageTag, segments }),
    ]
    throwIfAborted(options.signal)
    await storeOriginal(core, { temporaryPath, originalPath, statements })
    return {
      recordingId: id,
      title,
      sentenceCount: segments.length,
      delayedCount: request.keepsTiming ? delayedCount : null,
    }
  })
}

/**
 * Has a system voice read the edited transcript, and saves that as a new, synthesized recording.
 * The source is not changed. A failure or cancellation leaves no row and no file.
 */
export async function readByVoice(
  core: AppCore,
  request: ReadByVoiceRequest,
  options: TaskOptions = {}
): Promise<ReadByVoiceResult> {
  await requirePro(core.database, 'read-by-voice')
  await core.settings.updateSettings({ voiceId: request.voiceId })
  return core.backgroundWork.runInBackground('processing', (reportProgress) =>
    retryAfterPurge(() =>
      createNarration(core, request, addProgressListener(options, reportProgress))
    )
  )
}
