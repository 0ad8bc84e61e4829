/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Kana marks stay. */
const DIACRITIC_PATTERN = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u0652]/g

/** Letters that Unicode does not decompose, and that people type without their stroke or ligature. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
}
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g')

/** Scripts written without spaces (Thai, Lao, kana, Han), and symbols such as emoji. */
const SINGLE_CHARACTER_TOKEN_PATTERN = /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\p{So}]/gu
const SEPARATOR_PATTERN = /(?:[^\p{L}\p{N}\p{M}\p{So}]|\ufe0f)+/gu

/**
 * Returns the tokens of `text`, each preceded by a space, without case, diacritics or punctuation.
 * A phrase then matches at a token boundary exactly when its own result is a substring.
 */
export function normalizeSearchText(text: string): string {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .normalize('NFC')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter)
  return ` ${foldedText}`
    .replace(SINGLE_CHARACTER_TOKEN_PATTERN, ' $& ')
    .replace(SEPARATOR_PATTERN, ' ')
    .trimEnd()
}

export function splitTokens(normalizedText: string): string[] {
  return normalizedText.split(' ').slice(1)
}
