import { collapseWhitespace, truncateText } from '@/utils/text'

/** At 4 bytes a character, the name stays within the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 60

/**
 * Returns a file name that resembles `title` and is valid on every file system. `%` and `#` are
 * replaced too, because the share sheets pass a path as a URL.
 */
export function buildFileName(title: string, extension: string): string {
  const portableTitle = collapseWhitespace(
    title.replace(/[/\\|]/g, '-').replace(/[:*?"<>%#]/g, ' ')
  )
  const baseName = truncateText(portableTitle, MAX_BASE_NAME_LENGTH).replace(/^[-. ]+|[. ]+$/g, '')
  return `${baseName || 'Tonewell'}.${extension}`
}
