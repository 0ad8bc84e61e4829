import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppPressable, AppText, Badge, Separator } from '@/components'
import type { Suggestion } from '@/features/suggestions/suggestion'
import type { Timeline } from '@/features/timeline/timeline'
import { applyTimelineToChapters } from '@/features/transcripts/transcript'
import { formatDuration } from '@/i18n/format'
import { MIN_TOUCH_SIZE, spacing } from '@/theme'

interface SuggestionValueProps {
  suggestion: Suggestion
  timeline: Timeline
  onSeek: (editedTimeMs: number) => void
}

function SuggestionValue({ suggestion, timeline, onSeek }: SuggestionValueProps): ReactNode {
  const { t } = useTranslation('suggestions')
  switch (suggestion.kind) {
    case 'title':
      return <AppText weight="semibold">{suggestion.value}</AppText>
    case 'summary':
      return <AppText selectable>{suggestion.value}</AppText>
    case 'keywords':
      return (
        <View style={styles.keywords}>
          {suggestion.value.map((keyword) => (
            <Badge key={keyword} label={keyword} tone="neutral" />
          ))}
        </View>
      )
    case 'chapters':
      return applyTimelineToChapters(suggestion.value, timeline).map(({ startMs, title }) => (
        <AppPressable
          key={startMs}
          aria-label={t('chapterLabel', { title, time: formatDuration(startMs) })}
          onPress={() => onSeek(startMs)}
          style={styles.chapter}
        >
          <AppText variant="section" color="accentText" isTabular>
            {formatDuration(startMs)}
          </AppText>
          <AppText style={styles.fill}>{title}</AppText>
        </AppPressable>
      ))
  }
}

/** A suggested or accepted value under its name, with `children` as its actions. */
export function SuggestionRow({
  children,
  ...valueProps
}: SuggestionValueProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation('suggestions')
  return (
    <View style={styles.row}>
      <Separator />
      <View style={styles.header}>
        <AppText variant="section" color="textTertiary" style={styles.name}>
          {t(`${valueProps.suggestion.kind}.name`)}
        </AppText>
        <View style={styles.actions}>{children}</View>
      </View>
      <SuggestionValue {...valueProps} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  fill: { flex: 1 },
  keywords: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chapter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
  },
})
