import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { announce, IconButton } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import type { Player } from './Player'
import { hasMarkerNear, type TimelineMarker } from './timelineMarkers'
import { addMarker } from '@/features/recordings/markers'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { mapToSourceTime, type Timeline } from '@/features/timeline/timeline'
import { formatSpokenDuration } from '@/i18n/format'

interface AddMarkerButtonProps {
  recordingId: string
  timeline: Timeline
  markers: TimelineMarker[]
  player: Player
}

export function AddMarkerButton({
  recordingId,
  timeline,
  markers,
  player,
}: AddMarkerButtonProps): ReactElement {
  const { t } = useTranslation('recorder')
  const { database, haptics } = useRuntime()
  const showError = useErrorToast()

  async function addMarkerAtPlayhead(): Promise<void> {
    const positionMs = player.getPositionMs()
    haptics.playHaptic('light')
    if (hasMarkerNear(markers, positionMs)) return
    const atMs = mapToSourceTime(timeline, positionMs)
    await addMarker(database, recordingId, { atMs, label: '' })
    announce(t('markerAdded', { time: formatSpokenDuration(positionMs) }))
  }

  return (
    <IconButton
      icon="bookmark-plus"
      label={t('addMarker')}
      variant="plain"
      color="textSecondary"
      onPress={() => addMarkerAtPlayhead().catch(showError)}
    />
  )
}
