import { i18n } from '@/i18n'
import { MAX_TITLE_LENGTH } from '@/features/recordings/limits'
import { truncateText } from '@/utils/text'
import {
  areValuesEqual,
  DamagedItemError,
  sortKeys,
  type LibraryItem,
  type LiveItem,
  type RecordingItem,
} from './libraryItem'
import { mergeFields } from './mergeFields'
import { mergeTranscripts } from './mergeTranscripts'

/** Leaves room in a copy's title for the words that mark it. */
const MAX_COPIED_TITLE_LENGTH = MAX_TITLE_LENGTH - 40

function mergeLiveItems<Item extends LiveItem>(local: Item, remote: Item): Item {
  const versions = { ...local.versions }
  for (const [name, version] of Object.entries(remote.versions)) {
    versions[name] = Math.max(version, versions[name] ?? 0)
  }
  return {
    ...remote,
    revision: Math.max(local.revision, remote.revision),
    versions: sortKeys(versions),
    values: mergeFields(local, remote, (item) => item.values),
  }
}

/**
 * Returns the item that holds the changes of both. A tombstone wins unless the item was revised
 * after the deleting phone last saw it.
 */
export function mergeItems(local: LibraryItem, remote: LibraryItem): LibraryItem {
  if (local.kind === 'tombstone') return remote.revision > local.revision ? remote : local
  if (remote.kind === 'tombstone') return local.revision > remote.revision ? local : remote
  if (local.kind !== remote.kind) {
    throw new DamagedItemError(`id (${local.id}) names a ${local.kind} and a ${remote.kind}`)
  }
  if (local.kind !== 'recording' || remote.kind !== 'recording')
    return mergeLiveItems(local, remote)
  return {
    ...mergeTranscripts(local, remote, mergeLiveItems(local, remote)),
    tags: sortKeys(mergeFields(local, remote, (item) => item.tags, 'tag:')),
    markers: sortKeys(mergeFields(local, remote, (item) => item.markers, 'marker:')),
  }
}

/**
 * Returns a new recording with the edit list that `merged` dropped, or null when the kept list
 * descends from it. Its id derives from that list, so phones that find the same conflict make the
 * same copy.
 */
export function buildConflictCopy(
  local: RecordingItem,
  remote: RecordingItem,
  merged: RecordingItem
): RecordingItem | null {
  const keptEdits = merged.values.edits
  const droppedEdits = keptEdits === local.values.edits ? remote.values.edits : local.values.edits
  const token = droppedEdits.history.at(-1)
  if (!token || keptEdits.history.includes(token)) return null
  if (droppedEdits.applied.length === 0) return null
  if (areValuesEqual(droppedEdits.applied, keptEdits.applied)) return null

  const id = `${merged.id.slice(0, 24)}${token}`
  const title = truncateText(merged.values.title, MAX_COPIED_TITLE_LENGTH)
  const markers = Object.values(merged.markers).map((marker, index) => [`${id}-${index}`, marker])
  return {
    ...merged,
    id,
    revision: 0,
    versions: {},
    values: {
      ...merged.values,
      title: i18n.t('sync:conflictCopyTitle', { title }),
      has_custom_title: 1,
      edits: droppedEdits,
    },
    original: local.original,
    markers: sortKeys(Object.fromEntries(markers)),
  }
}
