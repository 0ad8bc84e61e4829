import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Screen } from '@/components'
import { mapMarkersToTimeline } from '@/features/playback/timelineMarkers'
import { usePlayer } from '@/features/playback/usePlayer'
import { useRecordingAudio } from '@/features/playback/useRecordingAudio'
import { ProfilePickerRow } from '@/features/profiles/ProfilePickerRow'
import type { Recording } from '@/features/recordings/recording'
import { useMarkers } from '@/features/recordings/useRecording'
import { buildTimeline, mapToEditedTime } from '@/features/timeline/timeline'
import type { RouteParameters } from '@/navigation/routes'
import { spacing } from '@/theme'
import { MarkerStrip } from '../player/MarkerStrip'
import { PlayerCard } from '../player/PlayerCard'
import { TranscriptList } from '../transcript/TranscriptList'
import { ActionBar } from './ActionBar'
import { AudioProblemBanner } from './AudioProblemBanner'
import { DetailHeader } from './DetailHeader'
import { RecordingSummary } from './RecordingSummary'

interface RecordingContentProps {
  recording: Recording
  parameters: RouteParameters['RecordingDetail']
}

export function RecordingContent({ recording, parameters }: RecordingContentProps): ReactElement {
  const { t } = useTranslation('detail')
  const navigation = useNavigation()
  const player = usePlayer()
  const [isPlayerHidden, setIsPlayerHidden] = useState(false)
  const { durationMs, edits } = recording
  const timeline = useMemo(() => buildTimeline(durationMs, edits), [durationMs, edits])
  const audio = useRecordingAudio(recording, timeline, player)
  const markers = mapMarkersToTimeline(useMarkers(recording.id).data ?? [], timeline, t)

  // Runs for each navigation to the screen, but not when a later edit changes the timeline.
  const seekToSourceTime = useEffectEvent((sourceTimeMs: number) =>
    player.seek(mapToEditedTime(timeline, sourceTimeMs))
  )
  useEffect(() => {
    if (parameters.sourceTimeMs !== undefined) seekToSourceTime(parameters.sourceTimeMs)
  }, [parameters])

  useEffect(() => navigation.addListener('blur', () => player.release()), [navigation, player])

  return (
    <Screen
      header={<DetailHeader recording={recording} showsTitle={isPlayerHidden} />}
      footer={<ActionBar recordingId={recording.id} onShare={() => player.pause()} />}
    >
      <TranscriptList
        recording={recording}
        timeline={timeline}
        player={player}
        onPlayerHiddenChange={setIsPlayerHidden}
        header={
          <View style={styles.sections}>
            <RecordingSummary recording={recording} />
            <AudioProblemBanner recording={recording} audio={audio} player={player} />
            <PlayerCard
              recording={recording}
              timeline={timeline}
              audio={audio}
              markers={markers}
              player={player}
            />
            <MarkerStrip recordingId={recording.id} markers={markers} player={player} />
            <ProfilePickerRow recording={recording} />
          </View>
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
})
