import type { WordSpan } from './wordSelection'

interface FillerRules {
  /** Matches a sound that is a filler wherever it stands. */
  hesitationPattern: RegExp
  /** These are fillers only when punctuation sets them off, as in "It was, like, cold". */
  phrases: string[]
}

/** By language, because "um" and "er" are ordinary words in German and Portuguese. */
const FILLER_RULES: Record<string, FillerRules> = {
  en: {
    hesitationPattern: /^(u+h+m*|u+m+|er+m*|a+h+|h+m+|mm+)$/,
    phrases: ['you know', 'i mean', 'like', 'basically', 'sort of', 'kind of'],
  },
  fr: {
    hesitationPattern: /^(h?eu+h+|heu+|hu+m+|h+m+|mm+h*|bah|beh)$/,
    phrases: ['du coup', 'en fait', 'tu vois', 'genre', 'ben', 'hein'],
  },
  de: { hesitationPattern: /^([äö]+h+m*|h+m+)$/, phrases: ['sozusagen'] },
  es: { hesitationPattern: /^(e+h+m*|e+m+|mm+)$/, phrases: ['o sea', 'este'] },
}
const DEFAULT_RULES: FillerRules = { hesitationPattern: /^(h+m+|mmm+)$/, phrases: [] }

const PUNCTUATION_END_PATTERN = /[,.?!…;:]$/

/** `tokens` holds each of `words` in lower case, without punctuation. */
export function findFillerSpans(
  words: { text: string }[],
  tokens: string[],
  languageTag: string
): WordSpan[] {
  const rules = FILLER_RULES[languageTag.split('-')[0] ?? ''] ?? DEFAULT_RULES
  const phrases = rules.phrases.map((phrase) => phrase.split(' '))

  const isSetOff = ({ firstIndex, lastIndex }: WordSpan): boolean =>
    PUNCTUATION_END_PATTERN.test(words[firstIndex - 1]?.text ?? '.') &&
    words[lastIndex]?.text.endsWith(',') === true

  return tokens.flatMap((token, firstIndex) => {
    if (rules.hesitationPattern.test(token)) return { firstIndex, lastIndex: firstIndex }
    const phrase = phrases.find((parts) =>
      parts.every((part, offset) => tokens[firstIndex + offset] === part)
    )
    const span = phrase && { firstIndex, lastIndex: firstIndex + phrase.length - 1 }
    return span && isSetOff(span) ? span : []
  })
}
