import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { announce, AppText, Banner, Button, Card, IconButton, Spinner } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import {
  acceptSuggestion,
  dismissSuggestion,
  requestSuggestions,
  type Suggestion,
} from '@/features/suggestions/suggestion'
import { useSuggestions } from '@/features/suggestions/useSuggestions'
import type { Timeline } from '@/features/timeline/timeline'
import { MIN_TOUCH_SIZE, spacing } from '@/theme'
import { CollapsibleCard } from './CollapsibleCard'
import { SuggestionRow } from './SuggestionRow'

interface PendingSuggestionsProps {
  recordingId: string
  timeline: Timeline
  onSeek: (editedTimeMs: number) => void
}

export function PendingSuggestions({
  recordingId,
  ...rowProps
}: PendingSuggestionsProps): ReactElement | null {
  const { t } = useTranslation(['suggestions', 'common'])
  const { database } = useRuntime()
  const showError = useErrorToast()
  const { suggestions, isQueued, hasFailed } = useSuggestions(recordingId)

  async function applySuggestion(suggestion: Suggestion): Promise<void> {
    await acceptSuggestion(database, recordingId, suggestion)
    announce(t(`${suggestion.kind}.accepted`))
  }

  if (isQueued) {
    return (
      <Card style={[styles.section, styles.progress]}>
        <Spinner isDecorative />
        <AppText variant="secondary" color="textSecondary" style={styles.progressText}>
          {t('running')}
        </AppText>
      </Card>
    )
  }
  if (hasFailed) {
    return (
      <Banner
        tone="information"
        icon="sparkles"
        message={t('failed')}
        actionLabel={t('common:retry')}
        onAction={() => requestSuggestions(database, recordingId).catch(showError)}
        onDismiss={() => dismissSuggestion(database, recordingId, 'failure').catch(showError)}
        style={styles.section}
      />
    )
  }
  const [firstSuggestion] = suggestions
  if (!firstSuggestion) return null

  const { kind: firstKind, value: firstValue } = firstSuggestion
  return (
    <CollapsibleCard
      icon="sparkles"
      title={t('count', { count: suggestions.length })}
      preview={typeof firstValue === 'string' ? firstValue : t(`${firstKind}.name`)}
      isHighlighted
    >
      {suggestions.map((suggestion) => (
        <SuggestionRow key={suggestion.kind} suggestion={suggestion} {...rowProps}>
          <Button
            variant="text"
            size="small"
            label={t('accept')}
            aria-label={t(`${suggestion.kind}.accept`)}
            onPress={() => applySuggestion(suggestion).catch(showError)}
          />
          <IconButton
            icon="x"
            variant="plain"
            iconSize={16}
            color="textSecondary"
            label={t(`${suggestion.kind}.dismiss`)}
            onPress={() =>
              dismissSuggestion(database, recordingId, suggestion.kind).catch(showError)
            }
          />
        </SuggestionRow>
      ))}
      <AppText variant="caption" color="textTertiary" style={styles.note}>
        {t('note')}
      </AppText>
    </CollapsibleCard>
  )
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + 2,
  },
  progressText: { flex: 1 },
  note: { paddingBottom: spacing.md },
})
