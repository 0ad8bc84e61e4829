import { sortKeys, type RecordingItem } from './libraryItem'
import { compareVersions, mergeFields } from './mergeFields'

const SEGMENT_PREFIX = 'segment:'

/** True for a key of `versions` that applies only to the transcription that the item holds. */
function isTranscriptionKey(name: string): boolean {
  return name === 'transcription' || name.startsWith(SEGMENT_PREFIX)
}

/** Is 0 when both items hold the same transcription, and otherwise orders the two. */
function compareTranscriptions(local: RecordingItem, remote: RecordingItem): number {
  const countSegments = ({ values }: RecordingItem): number =>
    values.transcript?.segments.length ?? -1
  return (
    compareVersions(local, remote, 'transcription') || countSegments(local) - countSegments(remote)
  )
}

/** Replaces the transcript of `merged` with the one that changed last, and keeps its versions. */
function keepLaterTranscript(
  local: RecordingItem,
  remote: RecordingItem,
  merged: RecordingItem
): RecordingItem {
  const lead = compareVersions(local, remote, 'transcript') || compareTranscriptions(local, remote)
  const later = lead > 0 ? local : remote
  const versionEntries = [
    ...Object.entries(merged.versions).filter(([name]) => !isTranscriptionKey(name)),
    ...Object.entries(later.versions).filter(([name]) => isTranscriptionKey(name)),
  ]
  return {
    ...merged,
    versions: sortKeys(Object.fromEntries(versionEntries)),
    values: { ...merged.values, transcript: later.values.transcript },
  }
}

/**
 * Returns `merged` with the corrections of both items, segment by segment. Two transcriptions divide
 * the speech differently, so their segments never mix.
 */
export function mergeTranscripts(
  local: RecordingItem,
  remote: RecordingItem,
  merged: RecordingItem
): RecordingItem {
  if (compareTranscriptions(local, remote) !== 0) return keepLaterTranscript(local, remote, merged)
  const { transcript } = merged.values
  if (!transcript) return merged

  const getSegments = (item: RecordingItem): typeof transcript.segments =>
    item.values.transcript?.segments ?? []
  const segments = Object.values(mergeFields(local, remote, getSegments, SEGMENT_PREFIX))
  return { ...merged, values: { ...merged.values, transcript: { ...transcript, segments } } }
}
