import { scoreLanguageMatch } from '@/features/transcripts/languages'
import { i18n } from '@/i18n'
import type { Synthesizer, SystemVoice } from '@/services/speech'

export interface Voice {
  id: string
  name: string
  languageName: string
  /** The voice speaks the language that `listVoices` was given. */
  matchesLanguage: boolean
}

/** Nothing is uploaded and no voice is cloned, so network and personal voices are never offered. */
function isUsable(voice: SystemVoice): boolean {
  return voice.isInstalled && !voice.requiresNetwork && !voice.isPersonal && !voice.isNovelty
}

/** Returns the usable voices: those of `languageTag` first, its own region leading, the best first. */
export async function listVoices(synthesizer: Synthesizer, languageTag: string): Promise<Voice[]> {
  const voices = (await synthesizer.listVoices())
    .filter(isUsable)
    .map((voice) => ({ ...voice, score: scoreLanguageMatch(voice.languageTag, languageTag) }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        (first.score === 0 ? first.languageTag.localeCompare(second.languageTag) : 0) ||
        second.quality - first.quality ||
        (first.name ?? first.id).localeCompare(second.name ?? second.id)
    )
  return voices.map((voice, index) => ({
    id: voice.id,
    name: voice.name ?? i18n.t('synthesis:numberedVoice', { number: index + 1 }),
    languageName: voice.languageName,
    matchesLanguage: voice.score > 0,
  }))
}

/** The voice used last if it speaks the language, or else the first that does. */
export function findDefaultVoice(voices: Voice[], lastVoiceId: string | null): Voice | undefined {
  const matchingVoices = voices.filter((voice) => voice.matchesLanguage)
  return matchingVoices.find((voice) => voice.id === lastVoiceId) ?? matchingVoices[0]
}
