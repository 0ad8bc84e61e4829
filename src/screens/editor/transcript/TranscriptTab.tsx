import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { EmptyState, ErrorState, SkeletonRows } from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { useTranscript, useTranscriptionStatus } from '@/features/transcripts/useTranscript'
import { SCREEN_MARGIN } from '@/theme'
import { useEditor } from '../EditorContext'
import { TranscriptEditor } from './TranscriptEditor'

export function TranscriptTab({ onShowWaveform }: { onShowWaveform: () => void }): ReactElement {
  const { t } = useTranslation('editor')
  const { recording } = useEditor()
  const { data: transcript, error, isPending, refetch } = useTranscript(recording.id)
  const isQueued = useTranscriptionStatus(recording.id).data?.isQueued

  if (transcript?.segments.length) return <TranscriptEditor transcript={transcript} />

  function renderState(): ReactElement {
    if (isPending) return <SkeletonRows />
    if (error) return <ErrorState message={describeError(error)} onRetry={refetch} />
    const state = isQueued ? 'pending' : transcript ? 'noSpeech' : 'unavailable'
    return (
      <EmptyState
        icon={isQueued ? 'captions' : 'captions-off'}
        title={t(`transcript.${state}.title`)}
        message={t(`transcript.${state}.message`)}
        actionLabel={t('transcript.showWaveform')}
        onAction={onShowWaveform}
      />
    )
  }

  return <ScrollView contentContainerStyle={styles.state}>{renderState()}</ScrollView>
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, padding: SCREEN_MARGIN },
})
