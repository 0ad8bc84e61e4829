import type { TFunction } from 'i18next'
import type { Marker } from '@/features/recordings/markers'
import { mapToEditedTime, type Timeline } from '@/features/timeline/timeline'
import { i18n } from '@/i18n'

export interface TimelineMarker extends Marker {
  editedTimeMs: number
  /** The label, or "Marker" and its number. */
  name: string
}

/** A marker inside a cut appears at the join. */
export function mapMarkersToTimeline(
  markers: Marker[],
  timeline: Timeline,
  t: TFunction<'detail'> = i18n.getFixedT(null, 'detail')
): TimelineMarker[] {
  return markers.map((marker, index) => ({
    ...marker,
    editedTimeMs: mapToEditedTime(timeline, marker.atMs),
    name: marker.label || t('markers.defaultLabel', { number: index + 1 }),
  }))
}

/** A double tap, or a repeated system event, adds one marker. */
export const MIN_MARKER_INTERVAL_MS = 300

export function hasMarkerNear(markers: TimelineMarker[], editedTimeMs: number): boolean {
  return markers.some(
    (marker) => Math.abs(marker.editedTimeMs - editedTimeMs) < MIN_MARKER_INTERVAL_MS
  )
}
