import type { Recording } from '@/features/recordings/recording'
import type { AudioTags } from '@/services/audioProcessor'

/** Not translated and never reworded: an import, and other software, recognize this exact text. */
export const SYNTHESIZED_COMMENT = 'Synthesized speech: read by a system voice in Tonewell'

export function buildAudioTags({
  title,
  isSynthesized,
}: Pick<Recording, 'title' | 'isSynthesized'>): AudioTags {
  return isSynthesized ? { title, comment: SYNTHESIZED_COMMENT } : { title }
}
