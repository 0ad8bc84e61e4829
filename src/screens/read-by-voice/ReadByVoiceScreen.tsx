import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, ErrorState, Screen, ScreenHeader, SkeletonRows } from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { useRecording } from '@/features/recordings/useRecording'
import type { ReadByVoiceResult } from '@/features/speech-synthesis/readByVoice'
import { buildScript } from '@/features/speech-synthesis/script'
import { useTranscript, useTranscriptionStatus } from '@/features/transcripts/useTranscript'
import type { ScreenProps } from '@/navigation/routes'
import { NarrationForm } from './components/NarrationForm'
import { NarrationResult } from './components/NarrationResult'

export function ReadByVoiceScreen({ navigation, route }: ScreenProps<'ReadByVoice'>): ReactElement {
  const { t } = useTranslation(['synthesis', 'errors'])
  const { recordingId } = route.params
  const recordingQuery = useRecording(recordingId)
  const transcriptQuery = useTranscript(recordingId)
  const { data: status } = useTranscriptionStatus(recordingId)
  const [result, setResult] = useState<ReadByVoiceResult | null>(null)
  const { data: recording } = recordingQuery
  const { data: transcript } = transcriptQuery
  const script = useMemo(
    () => (recording && transcript ? buildScript(recording, transcript) : []),
    [recording, transcript]
  )
  const header = <ScreenHeader title={t('title')} onBack={navigation.goBack} />

  if (result) {
    return (
      <NarrationResult
        {...result}
        header={header}
        onOpen={() => navigation.replace('RecordingDetail', { recordingId: result.recordingId })}
      />
    )
  }
  if (recording && transcript && script.length > 0) {
    return (
      <NarrationForm
        header={header}
        recording={recording}
        languageTag={transcript.languageTag}
        script={script}
        onGenerated={setResult}
      />
    )
  }

  function renderState(): ReactElement {
    const failedQuery = [recordingQuery, transcriptQuery].find((query) => query.isError)
    if (failedQuery) {
      return <ErrorState message={describeError(failedQuery.error)} onRetry={failedQuery.refetch} />
    }
    if (recording === undefined || transcript === undefined || !status) return <SkeletonRows />
    const state = status.isQueued ? 'transcribing' : 'noTranscript'
    return (
      <EmptyState
        icon={status.isQueued ? 'captions' : 'captions-off'}
        title={t(`${state}.title`)}
        message={recording ? t(`${state}.message`) : t('errors:recordingMissing')}
        actionLabel={t('backToRecording')}
        onAction={navigation.goBack}
      />
    )
  }

  return (
    <Screen header={header} isScrollable>
      {renderState()}
    </Screen>
  )
}
