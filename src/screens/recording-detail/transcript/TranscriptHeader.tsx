import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, SectionTitle, Skeleton } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import type { Player } from '@/features/playback/Player'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { requestSuggestions } from '@/features/suggestions/suggestion'
import { LanguagePicker } from '@/features/transcripts/LanguagePicker'
import { findClosestLanguage, getDefaultLanguageTag } from '@/features/transcripts/languages'
import { requestTranscription } from '@/features/transcripts/requestTranscription'
import type { EditedSegment, Transcript } from '@/features/transcripts/transcript'
import type { TranscriptionStatus } from '@/features/transcripts/transcriptionStatus'
import { useLanguages } from '@/features/transcripts/useLanguages'
import { MIN_TOUCH_SIZE, spacing } from '@/theme'
import { NoticeCard } from './NoticeCard'
import { TranscriptionFailureNotice } from './TranscriptionFailureNotice'
import { TranscriptionProgress } from './TranscriptionProgress'
import { TranscriptMenu } from './TranscriptMenu'
import type { LineActions } from './useLineActions'

interface TranscriptHeaderProps {
  recordingId: string
  /** Undefined while loading, as is `status`. */
  transcript: Transcript | null | undefined
  status: TranscriptionStatus | undefined
  lines: EditedSegment[]
  player: Player
  lineActions: LineActions
  canSuggest: boolean
}

/** The section's title and menu, and the state of the transcript unless it is simply ready. */
export function TranscriptHeader({
  recordingId,
  transcript,
  status,
  canSuggest,
  ...menuProps
}: TranscriptHeaderProps): ReactElement {
  const { t } = useTranslation('transcripts')
  const runtime = useRuntime()
  const showError = useErrorToast()
  const { data: languages = [] } = useLanguages()
  const [isPicking, setIsPicking] = useState(false)
  const hasLines = menuProps.lines.length > 0
  const canTranscribe = languages.length > 0 && !status?.isQueued
  const language = findClosestLanguage(
    languages,
    status?.languageTag ?? transcript?.languageTag ?? getDefaultLanguageTag(runtime)
  )

  const openPicker = (): void => setIsPicking(true)
  const transcribeIn = (languageTag: string | null | undefined): Promise<void> =>
    requestTranscription(runtime, recordingId, languageTag ?? undefined).catch(showError)
  const transcribe = (): Promise<void> =>
    transcribeIn(status?.languageTag ?? transcript?.languageTag)
  const suggest = (): Promise<void> =>
    requestSuggestions(runtime.database, recordingId).catch(showError)

  function renderState(): ReactElement | null {
    if (transcript === undefined || !status) {
      return (
        <View style={styles.skeleton}>
          <Skeleton width="92%" />
          <Skeleton width="78%" />
          <Skeleton width="85%" />
        </View>
      )
    }
    if (status.isQueued) {
      const { isWaitingForSpace } = status
      return (
        <TranscriptionProgress recordingId={recordingId} isWaitingForSpace={isWaitingForSpace} />
      )
    }
    if (status.failure) {
      return (
        <TranscriptionFailureNotice
          recordingId={recordingId}
          failure={status.failure}
          language={language}
          hasTranscript={hasLines}
          onRetry={transcribe}
          onChangeLanguage={openPicker}
        />
      )
    }
    if (!transcript) {
      return (
        <NoticeCard icon="captions" title={t('missing.title')} message={t('missing.message')}>
          <Button variant="tonal" size="small" label={t('missing.action')} onPress={transcribe} />
        </NoticeCard>
      )
    }
    if (transcript.segments.length === 0) {
      return (
        <NoticeCard icon="ear" title={t('noSpeech.title')} message={t('noSpeech.message')}>
          {canTranscribe && (
            <Button variant="tonal" size="small" label={t('changeLanguage')} onPress={openPicker} />
          )}
        </NoticeCard>
      )
    }
    if (hasLines) return null
    return <NoticeCard icon="scissors" title={t('allCut.title')} message={t('allCut.message')} />
  }

  return (
    <>
      <SectionTitle
        title={t('title')}
        style={styles.title}
        trailing={
          hasLines && (
            <TranscriptMenu
              {...menuProps}
              onSuggest={canSuggest ? suggest : undefined}
              onChangeLanguage={canTranscribe ? openPicker : undefined}
              onTranscribe={canTranscribe ? transcribe : undefined}
            />
          )
        }
      />
      {renderState()}
      <LanguagePicker
        isVisible={isPicking}
        title={t('language.title')}
        message={t('language.recordingMessage')}
        languageTag={language?.languageTag}
        onSelect={transcribeIn}
        onClose={() => setIsPicking(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TOUCH_SIZE, paddingTop: 0, paddingBottom: 0 },
  skeleton: { gap: spacing.lg, paddingVertical: spacing.md },
})
