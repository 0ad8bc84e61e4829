import { i18n } from '@/i18n'
import { formatDuration } from '@/i18n/format'
import type { LibraryItem } from './libraryItems'

/** Returns what a screen reader says for a recording's row: its visible text, then its icons. */
export function describeItem(item: LibraryItem, detailText: string): string {
  return [
    item.title,
    item.isSynthesized && i18n.t('library:synthesized'),
    detailText,
    formatDuration(item.durationMs),
    item.isFavorite && i18n.t('library:favorite'),
    item.syncState === 'error' && i18n.t('library:notSynced'),
  ]
    .filter(Boolean)
    .join(', ')
}

/** Returns the state that replaces a row's usual detail line, or null when there is none to show. */
export function getItemStatus(
  item: LibraryItem
): 'damaged' | 'failed' | 'waitingForSpace' | 'enhancing' | null {
  if (item.isDamaged) return 'damaged'
  if (item.enhanceState === 'failed') return 'failed'
  if (item.enhanceErrorCode === 'disk-full') return 'waitingForSpace'
  // A stale render that is not queued runs when the recording is opened, and needs no notice.
  return item.enhanceState !== 'ready' && item.isRenderQueued ? 'enhancing' : null
}
