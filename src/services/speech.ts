export interface Transcriber {
  listLanguages(): Promise<string[]>
}

export interface Synthesizer {
  listVoices(): Promise<unknown[]>
}

export interface Summarizer {
  isSupported(): Promise<boolean>
}
