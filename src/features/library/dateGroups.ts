import { startOfDay, startOfMonth, subDays } from 'date-fns'
import { i18n } from '@/i18n'
import { formatMonth } from '@/i18n/format'
import type { LibraryItem } from './libraryItems'

export type LibraryEntry =
  | { type: 'heading'; key: string; title: string }
  /** `isGroupOneDay` holds when the heading already names the item's day. */
  | {
      type: 'item'
      key: string
      item: LibraryItem
      isGroupOneDay: boolean
      isFirstInGroup: boolean
    }

interface DateGroup {
  startMs: number
  title: string
  isOneDay: boolean
}

function findDateGroup(timeMs: number, nowMs: number): DateGroup {
  const getDayStartMs = (daysAgo: number): number => startOfDay(subDays(nowMs, daysAgo)).getTime()
  const recentGroups: DateGroup[] = [
    { startMs: getDayStartMs(0), title: i18n.t('today'), isOneDay: true },
    { startMs: getDayStartMs(1), title: i18n.t('yesterday'), isOneDay: true },
    { startMs: getDayStartMs(6), title: i18n.t('library:thisWeek'), isOneDay: false },
  ]
  return (
    recentGroups.find((group) => timeMs >= group.startMs) ?? {
      startMs: startOfMonth(timeMs).getTime(),
      title: formatMonth(timeMs),
      isOneDay: false,
    }
  )
}

/** Inserts a heading before each date group. `items` must be sorted newest first. */
export function groupItemsByDate(items: LibraryItem[], nowMs: number): LibraryEntry[] {
  const entries: LibraryEntry[] = []
  let group: DateGroup | undefined
  for (const item of items) {
    const isFirstInGroup = !group || item.createdAt < group.startMs
    if (!group || isFirstInGroup) {
      group = findDateGroup(item.createdAt, nowMs)
      entries.push({ type: 'heading', key: group.title, title: group.title })
    }
    entries.push({
      type: 'item',
      key: item.id,
      item,
      isGroupOneDay: group.isOneDay,
      isFirstInGroup,
    })
  }
  return entries
}
