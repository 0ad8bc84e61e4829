import sampleSegments from '@dev/samples/speechTranscript.json'
import type { TranscriptSegment } from '@/features/transcripts/transcript'
import { joinWords } from '@/features/transcripts/words'
import { ServiceError } from '@/services/serviceError'
import type {
  RecognizedPhrase,
  Transcriber,
  TranscriptionLanguage,
  TranscriptionRequest,
} from '@/services/speech'
import type { TaskOptions } from '@/services/task'
import type { FakeEnvironment } from './fakeEnvironment'
import { waitWhileStalled } from './waitWhileStalled'

const LANGUAGES: TranscriptionLanguage[] = [
  { languageTag: 'en-US', name: 'English (United States)', isInstalled: true },
  { languageTag: 'en-GB', name: 'English (United Kingdom)', isInstalled: true },
  { languageTag: 'fr-FR', name: 'French (France)', isInstalled: true },
  { languageTag: 'de-DE', name: 'German (Germany)', isInstalled: false },
  { languageTag: 'ja-JP', name: 'Japanese (Japan)', isInstalled: false },
  { languageTag: 'es-ES', name: 'Spanish (Spain)', isInstalled: false },
]

/** Recognises `segments` in any audio, as far as its duration covers them. */
export class FakeTranscriber implements Transcriber {
  preferredChunkDurationMs = 60_000
  /** Defaults to the transcript of dev/samples/speech.wav. */
  segments: TranscriptSegment[] = sampleSegments
  hasWordTiming = true
  isPermitted = true
  readonly requests: TranscriptionRequest[] = []
  private readonly downloadedLanguageTags = new Set<string>()

  constructor(readonly environment: FakeEnvironment) {}

  async listLanguages(): Promise<TranscriptionLanguage[]> {
    const { transcriber } = this.environment.controls.getState()
    if (transcriber === 'unsupported') return []
    return LANGUAGES.map((language) => ({
      ...language,
      isInstalled:
        this.downloadedLanguageTags.has(language.languageTag) ||
        (language.isInstalled && transcriber !== 'needs-model'),
    }))
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermitted
  }

  async downloadLanguage(languageTag: string, options?: TaskOptions): Promise<void> {
    const { controls } = this.environment
    await waitWhileStalled(controls, 'transcriber', options)
    if (controls.getState().network === 'offline') {
      throw new ServiceError('failed', `The download of languageTag (${languageTag}) failed`)
    }
    this.downloadedLanguageTags.add(languageTag)
  }

  async transcribeFile(
    request: TranscriptionRequest,
    options?: TaskOptions
  ): Promise<RecognizedPhrase[]> {
    const { audioProcessor, controls } = this.environment
    this.requests.push(request)
    await waitWhileStalled(controls, 'transcriber', options)
    if (controls.getState().transcriber === 'failing') {
      throw new ServiceError('failed', 'The transcriber control is set to failing')
    }
    const { declaredDurationMs } = await audioProcessor.probeFile(request.path)
    const endMs = request.offsetMs + Math.round(declaredDurationMs ?? 0)
    return this.segments.flatMap(({ words, confidence }) => {
      const tokens = words.filter(
        (word) => word.startMs >= request.offsetMs && word.startMs < endMs
      )
      if (tokens.length === 0) return []
      return [{ text: joinWords(tokens), confidence, tokens: this.hasWordTiming ? tokens : [] }]
    })
  }
}
