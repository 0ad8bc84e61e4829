import { memo, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppPressable, AppText } from '@/components'
import type { Player } from '@/features/playback/Player'
import { usePlayerState } from '@/features/playback/usePlayer'
import type { EditedSegment } from '@/features/transcripts/transcript'
import { joinWords } from '@/features/transcripts/words'
import { formatDuration } from '@/i18n/format'
import { createThemedStyles, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing, useTheme } from '@/theme'
import { findActiveIndex } from './playbackPosition'

export type LineAction = 'seek' | 'play' | 'menu' | 'copy' | 'correct'

interface TranscriptLineProps {
  lines: EditedSegment[]
  index: number
  /** The title of the chapter that starts at this line. */
  chapterTitle: string | undefined
  player: Player
  onAction: (action: LineAction, line: EditedSegment) => void
}

const DIGIT_WIDTH = 8

function renderActiveText({ text, words }: EditedSegment, wordIndex: number): ReactNode {
  const endOffset = joinWords(words.slice(0, wordIndex + 1)).length
  const startOffset = endOffset - (words[wordIndex]?.text.trimEnd().length ?? 0)
  return (
    <>
      {text.slice(0, startOffset)}
      <AppText testID="active-word" color="accentText" weight="semibold">
        {text.slice(startOffset, endOffset)}
      </AppText>
      {text.slice(endOffset)}
    </>
  )
}

/** Subscribes to the player itself, so that playback renders the active line only. */
export const TranscriptLine = memo(function TranscriptLine({
  lines,
  index,
  chapterTitle,
  player,
  onAction,
}: TranscriptLineProps): ReactElement {
  const { t } = useTranslation('transcripts')
  const styles = useStyles()
  const { hasLargeText, textScale } = useTheme()
  const line = lines[index] as EditedSegment
  const wordIndex = usePlayerState(player, ({ positionMs }) =>
    findActiveIndex(lines, positionMs) === index ? findActiveIndex(line.words, positionMs) : -1
  )
  const isActive = wordIndex >= 0
  const time = formatDuration(line.startMs)
  const timeWidth = formatDuration(lines.at(-1)?.startMs ?? 0).length * DIGIT_WIDTH * textScale

  return (
    <View style={styles.container}>
      {chapterTitle !== undefined && (
        <AppText role="heading" weight="semibold" style={styles.chapter}>
          {chapterTitle}
        </AppText>
      )}
      <AppPressable
        aria-label={t('line.label', { time, text: line.text })}
        accessibilityState={{ selected: isActive }}
        accessibilityHint={t('line.hint')}
        accessibilityActions={[
          { name: 'copy', label: t('line.copy') },
          { name: 'correct', label: t('line.correct') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onAction(nativeEvent.actionName as LineAction, line)
        }
        onPress={() => onAction('seek', line)}
        onLongPress={() => onAction('menu', line)}
        style={[styles.line, isActive && styles.activeLine]}
      >
        <View style={!hasLargeText && styles.row}>
          <AppText
            variant="section"
            color="textSecondary"
            isTabular
            style={[styles.time, { minWidth: timeWidth }]}
          >
            {time}
          </AppText>
          <AppText color={isActive ? 'text' : 'textSecondary'} style={!hasLargeText && styles.text}>
            {isActive ? renderActiveText(line, wordIndex) : line.text}
          </AppText>
        </View>
      </AppPressable>
    </View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingHorizontal: SCREEN_MARGIN - spacing.sm },
  chapter: { paddingHorizontal: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  line: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: 10,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  activeLine: { backgroundColor: colors.accentHighlight },
  time: { lineHeight: 20 },
  text: { flex: 1 },
}))
