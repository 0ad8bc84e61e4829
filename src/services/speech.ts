import type { TaskOptions } from './task'

/** A word, or several, with the times that the recogniser reports. */
export interface RecognizedToken {
  text: string
  startMs: number
  /** Android reports start times only. */
  endMs?: number
  /** From 0 to 1. */
  confidence?: number
}

export interface RecognizedPhrase {
  /** With the recogniser's punctuation and capitals, which `tokens` may lack. */
  text: string
  /** From 0 to 1. */
  confidence?: number
  /** Empty when the recogniser gives no word timing. */
  tokens: RecognizedToken[]
}

export interface TranscriptionLanguage {
  /** BCP 47. */
  languageTag: string
  /** In the language of the phone, such as "English (United States)". */
  name: string
  isInstalled: boolean
}

export interface TranscriptionRequest {
  /** A 16 kHz mono 16-bit WAV. */
  path: string
  /** One of the tags that `listLanguages` returns. */
  languageTag: string
  /** The time in the recording at which the file starts. It is added to each returned time. */
  offsetMs: number
}

/** The system's speech recogniser. It runs on the device only. */
export interface Transcriber {
  /** The duration of file that suits the recogniser: short where word timing can be missing. */
  readonly preferredChunkDurationMs: number
  /** Empty when the device has no on-device recogniser that reads files. */
  listLanguages(): Promise<TranscriptionLanguage[]>
  /** Android requires the microphone permission, even to recognise a file. */
  hasPermission(): Promise<boolean>
  /** Asks the system for the model. Android can resolve while its download is still scheduled. */
  downloadLanguage(languageTag: string, options?: TaskOptions): Promise<void>
  /** Resolves to an empty list for audio without speech. */
  transcribeFile(request: TranscriptionRequest, options?: TaskOptions): Promise<RecognizedPhrase[]>
}

export interface SystemVoice {
  id: string
  /** Android gives its voices no names. */
  name?: string
  languageTag: string
  /** In the language of the phone. */
  languageName: string
  /** Higher is better. Comparable within one device only. */
  quality: number
  isInstalled: boolean
  requiresNetwork: boolean
  /** A copy of a person's own voice. */
  isPersonal: boolean
  /** A sound effect, such as "Bubbles". */
  isNovelty: boolean
}

export interface SpeechRequest {
  /** Plain text of fewer than 4,000 UTF-16 code units, the limit of Android. */
  text: string
  voiceId: string
}

/** The system's text-to-speech engine. */
export interface Synthesizer {
  listVoices(): Promise<SystemVoice[]>
  /** Writes a WAV at the sample rate of the voice. */
  speakToFile(request: SpeechRequest & { outputPath: string }, options?: TaskOptions): Promise<void>
  /** Plays through the speaker, and resolves when the speech ends. */
  speakAloud(request: SpeechRequest, options?: TaskOptions): Promise<void>
}

export interface TextSummary {
  title: string
  summary: string
  keywords: string[]
}

/** The system's on-device language model. */
export interface Summarizer {
  supportsLanguage(languageTag: string): Promise<boolean>
  /** `instructions`, `text` and the reply share a context of 4,096 tokens. */
  summarizeText(
    request: { instructions: string; text: string },
    options?: TaskOptions
  ): Promise<TextSummary>
}
