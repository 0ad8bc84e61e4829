import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card, SegmentedControl } from '@/components'
import { AddMarkerButton } from '@/features/playback/AddMarkerButton'
import type { Player } from '@/features/playback/Player'
import type { TimelineMarker } from '@/features/playback/timelineMarkers'
import { usePlayerState } from '@/features/playback/usePlayer'
import type { RecordingAudioState } from '@/features/playback/useRecordingAudio'
import type { Recording } from '@/features/recordings/recording'
import type { Timeline } from '@/features/timeline/timeline'
import { spacing } from '@/theme'
import { EnhancementStatus } from './EnhancementStatus'
import { Scrubber } from './Scrubber'
import { TransportControls } from './TransportControls'

interface PlayerCardProps {
  recording: Recording
  timeline: Timeline
  audio: RecordingAudioState
  markers: TimelineMarker[]
  player: Player
}

export function PlayerCard({
  recording,
  timeline,
  audio,
  markers,
  player,
}: PlayerCardProps): ReactElement {
  const { t } = useTranslation('playback')
  const hasEnhanced = usePlayerState(player, (state) => state.hasEnhanced)
  const side = usePlayerState(player, (state) => (state.hasEnhanced ? state.side : 'original'))

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('side.label')}
        value={side}
        onChange={(nextSide) => player.setSide(nextSide)}
        options={[
          { value: 'original', label: t('side.original') },
          {
            value: 'enhanced',
            label: t('side.enhanced'),
            icon: 'sparkles',
            isDisabled: !hasEnhanced,
          },
        ]}
      />
      <Scrubber timeline={timeline} audio={audio} markers={markers} player={player}>
        <EnhancementStatus recording={recording} audio={audio} hasEnhanced={hasEnhanced} />
      </Scrubber>
      <TransportControls
        player={player}
        isLoading={!audio.originalError}
        trailing={
          <AddMarkerButton
            recordingId={recording.id}
            timeline={timeline}
            markers={markers}
            player={player}
          />
        }
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: spacing.md, paddingTop: 10, paddingBottom: spacing.md },
})
