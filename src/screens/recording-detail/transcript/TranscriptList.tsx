import { type RouteProp, useRoute } from '@react-navigation/native'
import { FlashList, type ListRenderItem } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { announce, AppText, ErrorState } from '@/components'
import type { Player } from '@/features/playback/Player'
import type { Recording } from '@/features/recordings/recording'
import { useCanSuggest } from '@/features/suggestions/useSuggestions'
import { mapToEditedTime, type Timeline } from '@/features/timeline/timeline'
import {
  applyTimeline,
  applyTimelineToChapters,
  type Chapter,
  type EditedSegment,
} from '@/features/transcripts/transcript'
import {
  useChapters,
  useTranscript,
  useTranscriptionStatus,
} from '@/features/transcripts/useTranscript'
import type { RouteParameters } from '@/navigation/routes'
import { SCREEN_MARGIN, spacing } from '@/theme'
import { Overview } from '../suggestions/Overview'
import { PendingSuggestions } from '../suggestions/PendingSuggestions'
import { LineDialogs } from './LineDialogs'
import { PlaybackPill } from './PlaybackPill'
import { findActiveIndex } from './playbackPosition'
import { TranscriptHeader } from './TranscriptHeader'
import { TranscriptLine } from './TranscriptLine'
import { PILL_CLEARANCE, useFollowPlayback } from './useFollowPlayback'
import { useLineActions } from './useLineActions'

interface TranscriptListProps {
  recording: Recording
  timeline: Timeline
  player: Player
  /** Everything above the transcript. The list gives it the screen's margins. */
  header: ReactNode
  onPlayerHiddenChange: (isPlayerHidden: boolean) => void
}

/** The share of `header` that lies above the player's play button. */
const PLAY_BUTTON_POSITION = 0.72

function mapChaptersToLines(chapters: Chapter[], lines: EditedSegment[]): Map<number, string> {
  return new Map(
    chapters.map(({ startMs, title }) => {
      const index = findActiveIndex(lines, startMs)
      // A chapter whose first line is cut starts in the pause after the previous line.
      return [startMs >= (lines[index]?.endMs ?? 0) ? index + 1 : index, title]
    })
  )
}

/** The one scroll view of Recording Detail. */
export function TranscriptList({
  recording,
  timeline,
  player,
  header,
  onPlayerHiddenChange,
}: TranscriptListProps): ReactElement {
  const { t } = useTranslation('transcripts')
  const { sourceTimeMs } = useRoute<RouteProp<RouteParameters, 'RecordingDetail'>>().params
  const { data: transcript, isError, refetch } = useTranscript(recording.id)
  const { data: status } = useTranscriptionStatus(recording.id)
  const { data: chapters } = useChapters(recording.id)
  const lines = useMemo(
    () => applyTimeline(transcript?.segments ?? [], timeline),
    [transcript, timeline]
  )
  const chapterTitles = useMemo(
    () => mapChaptersToLines(applyTimelineToChapters(chapters ?? [], timeline), lines),
    [chapters, timeline, lines]
  )
  const hasLines = lines.length > 0
  const canSuggest = useCanSuggest(transcript?.languageTag) && hasLines
  const lineActions = useLineActions(player, status?.isQueued ?? false)
  const { runLineAction } = lineActions
  const [headerHeight, setHeaderHeight] = useState(Infinity)
  const { listRef, scrollProps, revealTime, ...visibility } = useFollowPlayback(
    player,
    lines,
    headerHeight * PLAY_BUTTON_POSITION,
    sourceTimeMs && mapToEditedTime(timeline, sourceTimeMs)
  )

  const { isPlayerHidden } = visibility
  useEffect(() => onPlayerHiddenChange(isPlayerHidden), [isPlayerHidden, onPlayerHiddenChange])

  const isReady = hasLines && status?.isQueued === false && !status.failure
  const [hasSeenJob, setHasSeenJob] = useState(false)
  if (status?.isQueued && !hasSeenJob) setHasSeenJob(true)
  useEffect(() => {
    if (hasSeenJob && isReady) announce(t('ready'))
  }, [hasSeenJob, isReady, t])

  const renderLine = useCallback<ListRenderItem<EditedSegment>>(
    ({ index }) => (
      <TranscriptLine
        lines={lines}
        index={index}
        chapterTitle={chapterTitles.get(index)}
        player={player}
        onAction={runLineAction}
      />
    ),
    [lines, chapterTitles, player, runLineAction]
  )

  function seekToChapter(editedTimeMs: number): void {
    player.seek(editedTimeMs)
    revealTime(editedTimeMs)
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        {...scrollProps}
        data={lines}
        renderItem={renderLine}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: hasLines ? PILL_CLEARANCE : 0 }}
        ListHeaderComponent={
          <View style={styles.margins}>
            <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
              {header}
            </View>
            {canSuggest && (
              <PendingSuggestions
                recordingId={recording.id}
                timeline={timeline}
                onSeek={seekToChapter}
              />
            )}
            <Overview recording={recording} timeline={timeline} onSeek={seekToChapter} />
            {isError ? (
              <ErrorState title={t('unavailable.title')} onRetry={refetch} />
            ) : (
              <TranscriptHeader
                recordingId={recording.id}
                transcript={transcript}
                status={status}
                lines={lines}
                player={player}
                lineActions={lineActions}
                canSuggest={canSuggest}
              />
            )}
          </View>
        }
        ListFooterComponent={
          hasLines ? (
            <AppText variant="caption" color="textTertiary" align="center" style={styles.tip}>
              {t('line.tip')}
            </AppText>
          ) : null
        }
      />
      <PlaybackPill
        {...visibility}
        player={player}

        onFollow={() => revealTime(player.getPositionMs())}
      />
      <LineDialogs
        recordingId={recording.id}
        dialog={lineActions.dialog}
        onAction={runLineAction}
        onClose={lineActions.closeDialog}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  margins: { paddingHorizontal: SCREEN_MARGIN },
  tip: { paddingTop: spacing.md, paddingHorizontal: SCREEN_MARGIN },
})
