import { FlashList, type ListRenderItem } from '@shopify/flash-list'
import { type ReactElement, useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText, Button, FloatingCard, IconButton } from '@/components'
import { findCutCandidates, listCutSuggestions } from '@/features/edits/cutSuggestions'
import { buildCutEdits } from '@/features/edits/editTools'
import { findWordSpan, getWordCutRange, toggleWords } from '@/features/edits/wordSelection'
import { mapToSourceTime } from '@/features/timeline/timeline'
import type { TimeRange } from '@/features/timeline/timeRange'
import {
  applyTimeline,
  type Transcript,
  type TranscriptSegment,
} from '@/features/transcripts/transcript'
import { createThemedStyles, SCREEN_MARGIN, spacing } from '@/theme'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import { StatusLine } from '../components/StatusLine'
import { Transport } from '../components/Transport'
import { useEditor, useSessionState } from '../EditorContext'
import { useApplyEdits } from '../useApplyEdits'
import { SuggestionSheet } from './SuggestionSheet'
import { useFollowedList } from './useFollowedList'
import { WordLine } from './WordLine'

/** The selected words are those inside the session's selection, so both tabs show the same one. */
export function TranscriptEditor({ transcript }: { transcript: Transcript }): ReactElement {
  const { t } = useTranslation('editor')
  const styles = useStyles()
  const { session, player } = useEditor()
  const applyEdits = useApplyEdits()
  const timeline = useSessionState((state) => state.timeline)
  const selection = useSessionState((state) => state.selection)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { segments } = transcript
  const listRef = useFollowedList(segments)
  const [initialIndex] = useState(() => {
    const sourceTimeMs = mapToSourceTime(timeline, selection?.startMs ?? player.getPositionMs())
    return findLastIndexAtOrBefore(segments, sourceTimeMs, (segment) => segment.startMs)
  })

  const keptWords = useMemo(
    () => applyTimeline(segments, timeline).flatMap((segment) => segment.words),
    [segments, timeline]
  )
  const candidates = useMemo(() => findCutCandidates(transcript), [transcript])
  const suggestions = useMemo(
    () => listCutSuggestions(candidates, timeline, keptWords),
    [candidates, timeline, keptWords]
  )
  const selectedSpan = selection && findWordSpan(keptWords, selection)

  const renderLine = useCallback<ListRenderItem<TranscriptSegment>>(
    ({ item }) => {
      function toggleRange(range: TimeRange): void {
        const tappedSpan = findWordSpan(keptWords, range)
        if (!tappedSpan) return
        const currentRange = session.state.getState().selection
        const span = toggleWords(currentRange && findWordSpan(keptWords, currentRange), tappedSpan)
        const nextRange = span && getWordCutRange(keptWords, span)
        player.pause()
        if (nextRange) player.seek(nextRange.startMs)
        session.setSelection(nextRange)
      }
      return <WordLine segment={item} onToggleRange={toggleRange} />
    },
    [keptWords, session, player]
  )

  return (
    <>
      <FlashList
        ref={listRef}
        data={segments}
        renderItem={renderLine}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText variant="secondary" color="textSecondary" style={styles.hint}>
            {t('transcript.hint')}
          </AppText>
        }
      />
      <View style={styles.status}>
        <StatusLine />
      </View>
      <Transport />
      <FloatingCard>
        {selection && selectedSpan ? (
          <>
            <IconButton
              icon="x"
              shape="square"
              size={52}
              label={t('selection.clear')}
              onPress={() => session.setSelection(null)}
            />
            <Button
              icon="scissors"
              label={t('transcript.cutWords', {
                count: selectedSpan.lastIndex - selectedSpan.firstIndex + 1,
              })}
              onPress={() => applyEdits('cut', () => buildCutEdits(timeline, selection))}
              style={styles.action}
            />
          </>
        ) : (
          <Button
            variant="tonal"
            icon="wand-sparkles"
            label={
              suggestions.length > 0
                ? t('suggestions.review', { count: suggestions.length })
                : t('suggestions.none')
            }
            isDisabled={suggestions.length === 0}
            onPress={() => setIsSheetVisible(true)}
            style={styles.action}
          />
        )}
      </FloatingCard>
      <SuggestionSheet
        suggestions={suggestions}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { paddingBottom: spacing.md },
  hint: { paddingTop: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  status: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  action: { flex: 1 },
}))
