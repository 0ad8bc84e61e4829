import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton, useToast } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import type { Recording } from '@/features/recordings/recording'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import {
  acceptSuggestion,
  removeAcceptedSuggestion,
  type Suggestion,
} from '@/features/suggestions/suggestion'
import type { Timeline } from '@/features/timeline/timeline'
import { useChapters } from '@/features/transcripts/useTranscript'
import { CollapsibleCard } from './CollapsibleCard'
import { SuggestionRow } from './SuggestionRow'

type AcceptedValue = Exclude<Suggestion, { kind: 'title' }>

interface OverviewProps {
  recording: Recording
  timeline: Timeline
  onSeek: (editedTimeMs: number) => void
}

/** The accepted summary, keywords and chapters. They sync, so a phone without a model shows them too. */
export function Overview({ recording, ...rowProps }: OverviewProps): ReactElement | null {
  const { t } = useTranslation(['suggestions', 'common'])
  const { database } = useRuntime()
  const { showToast } = useToast()
  const showError = useErrorToast()
  const { data: chapters = [] } = useChapters(recording.id)
  const allValues: AcceptedValue[] = [
    { kind: 'summary', value: recording.summary ?? '' },
    { kind: 'keywords', value: recording.keywords },
    { kind: 'chapters', value: chapters },
  ]
  const values = allValues.filter(({ value }) => value.length > 0)

  async function removeValue(value: AcceptedValue): Promise<void> {
    await removeAcceptedSuggestion(database, recording.id, value.kind)
    showToast({
      message: t(`${value.kind}.removed`),
      actionLabel: t('common:undo'),
      onAction: () => acceptSuggestion(database, recording.id, value).catch(showError),
    })
  }

  if (values.length === 0) return null
  return (
    <CollapsibleCard
      icon="list"
      title={t('overview')}
      preview={
        recording.summary ||
        recording.keywords.join(', ') ||
        t('chapterCount', { count: chapters.length })
      }
    >
      {values.map((value) => (
        <SuggestionRow key={value.kind} suggestion={value} {...rowProps}>
          <IconButton
            icon="trash-2"
            variant="plain"
            iconSize={16}
            color="textSecondary"
            label={t(`${value.kind}.remove`)}
            onPress={() => removeValue(value).catch(showError)}
          />
        </SuggestionRow>
      ))}
    </CollapsibleCard>
  )
}
