/** Counts code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length
}

/** Never splits a surrogate pair. */
export function truncateText(text: string, maxCharacterCount: number): string {
  return Array.from(text).slice(0, maxCharacterCount).join('')
}

/** Trims `text`, and replaces each run of white space or control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim()
}
