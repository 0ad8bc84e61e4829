import type { AppCore } from '@/features/runtime/appCore'

/** Android's recogniser names Mandarin `cmn`, where the system locale names it `zh`. */
function parseLanguageTag(languageTag: string): { language: string; region: string | undefined } {
  const [language = '', ...subtags] = languageTag.toLowerCase().split(/[-_]/)
  return {
    language: language === 'cmn' ? 'zh' : language,
    region: subtags.find((subtag) => /^([a-z]{2}|\d{3})$/.test(subtag)),
  }
}

/** Returns 0 for different languages, 1 for the same language, and 2 for the same region too. */
export function scoreLanguageMatch(firstTag: string, secondTag: string): number {
  const first = parseLanguageTag(firstTag)
  const second = parseLanguageTag(secondTag)
  if (first.language !== second.language) return 0
  return first.region === second.region ? 2 : 1
}

function isMainRegion(languageTag: string): boolean {
  const { language, region } = parseLanguageTag(languageTag)
  return region === (language === 'en' ? 'us' : language)
}

/** Prefers the same region, then an installed model, then the language's main region. */
export function findClosestLanguage<Language extends { languageTag: string; isInstalled: boolean }>(
  languages: Language[],
  languageTag: string
): Language | undefined {
  const getScore = (language: Language): number =>
    4 * scoreLanguageMatch(language.languageTag, languageTag) +
    2 * Number(language.isInstalled) +
    Number(isMainRegion(language.languageTag))
  return languages
    .filter((language) => scoreLanguageMatch(language.languageTag, languageTag) > 0)
    .sort((first, second) => getScore(second) - getScore(first))[0]
}

/** The language of each recording for which the user has chosen none. */
export function getDefaultLanguageTag(core: Pick<AppCore, 'locale' | 'settings'>): string {
  return (
    core.settings.state.getState().transcriptLanguageTag ??
    core.locale.getLanguageTags()[0] ??
    'en-US'
  )
}
