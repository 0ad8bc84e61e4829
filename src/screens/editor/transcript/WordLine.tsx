import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppPressable, AppText } from '@/components'
import { usePlayerState } from '@/features/playback/usePlayer'
import { isWordRemoved, mapRangeToEditedTime } from '@/features/timeline/timeline'
import { getMidpointMs, type TimeRange } from '@/features/timeline/timeRange'
import type { TranscriptSegment } from '@/features/transcripts/transcript'
import { formatDuration } from '@/i18n/format'
import { createThemedStyles, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '@/theme'
import { useEditor, useSessionState } from '../EditorContext'

const WORD_HEIGHT = 36
const WORD_HIT_SLOP = (MIN_TOUCH_SIZE - WORD_HEIGHT) / 2

interface WordLineProps {
  /** In source time, with its cut words. */
  segment: TranscriptSegment
  /** Receives the range of the tapped word or line, in edited time. */
  onToggleRange: (range: TimeRange) => void
}

export function WordLine({ segment, onToggleRange }: WordLineProps): ReactElement {
  const { t } = useTranslation('editor')
  const styles = useStyles()
  const { player } = useEditor()
  const timeline = useSessionState((state) => state.timeline)
  const lineRange = mapRangeToEditedTime(timeline, segment)
  // A line outside the selection does not render when the selection changes.
  const selection = useSessionState(({ selection: range }) =>
    range && range.startMs < lineRange.endMs && range.endMs > lineRange.startMs ? range : null
  )
  const words = segment.words.map((word) => ({
    text: word.text,
    isCut: isWordRemoved(timeline, word),
    ...mapRangeToEditedTime(timeline, word),
  }))
  const playingIndex = usePlayerState(player, ({ isPlaying, positionMs }) =>
    isPlaying
      ? words.findIndex((word) => positionMs >= word.startMs && positionMs < word.endMs)
      : -1
  )
  const isLineCut = words.every((word) => word.isCut)

  function isWordSelected(word: (typeof words)[number] | undefined): boolean {
    if (!word || word.isCut || !selection) return false
    const midpointMs = getMidpointMs(word)
    return midpointMs >= selection.startMs && midpointMs < selection.endMs
  }

  function renderWord(word: (typeof words)[number], index: number): ReactElement {
    const midpointMs = getMidpointMs(word)
    if (word.isCut) {
      return (
        <View key={index} style={styles.word}>
          <AppText
            variant="rowTitle"
            weight="regular"
            color="textTertiary"
            aria-label={t('transcript.cutWord', { word: word.text })}
            style={styles.cutText}
          >
            {word.text}
          </AppText>
        </View>
      )
    }
    const isSelected = isWordSelected(word)
    return (
      <AppPressable
        key={index}
        role="checkbox"
        aria-checked={isSelected}
        hitSlop={{ top: WORD_HIT_SLOP, bottom: WORD_HIT_SLOP }}
        onPress={() => onToggleRange({ startMs: midpointMs, endMs: midpointMs + 1 })}
        style={styles.word}
      >
        {isSelected && (
          <View
            style={[
              styles.highlight,
              !isWordSelected(words[index - 1]) && styles.highlightStart,
              !isWordSelected(words[index + 1]) && styles.highlightEnd,
            ]}
          />
        )}
        <AppText
          variant="rowTitle"
          weight="regular"
          color={isSelected || index === playingIndex ? 'accentText' : 'text'}
          style={index === playingIndex && styles.playingText}
        >
          {word.text}
        </AppText>
      </AppPressable>
    )
  }

  return (
    <View style={styles.line}>
      <AppPressable
        aria-label={t('transcript.selectLine', {
          time: formatDuration(lineRange.startMs),
          text: segment.text,
        })}
        isDisabled={isLineCut}
        onPress={() => onToggleRange(lineRange)}
        style={styles.time}
      >
        <AppText variant="section" color="textTertiary" isTabular>
          {formatDuration(lineRange.startMs)}
        </AppText>
      </AppPressable>
      <View style={styles.words}>{words.map(renderWord)}</View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors, hasLargeText, textScale }) => ({
  line: {
    flexDirection: hasLargeText ? 'column' : 'row',
    alignItems: 'flex-start',
    paddingHorizontal: SCREEN_MARGIN - spacing.xs,
  },
  time: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
  },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    paddingVertical: WORD_HIT_SLOP,
  },
  word: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: WORD_HEIGHT,
    paddingHorizontal: 2.5 * textScale,
  },
  highlight: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    backgroundColor: colors.accentTonal,
  },
  highlightStart: { borderTopLeftRadius: radii.badge, borderBottomLeftRadius: radii.badge },
  highlightEnd: { borderTopRightRadius: radii.badge, borderBottomRightRadius: radii.badge },
  cutText: { textDecorationLine: 'line-through' },
  playingText: { textDecorationLine: 'underline' },
}))
