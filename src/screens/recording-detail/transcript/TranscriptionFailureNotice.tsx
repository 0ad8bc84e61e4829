import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { announce, Button } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { LanguageDownloadDialog } from '@/features/transcripts/LanguageDownloadDialog'
import { cancelTranscription } from '@/features/transcripts/requestTranscription'
import type { TranscriptionFailure } from '@/features/transcripts/transcriptionStatus'
import type { TranscriptionLanguage } from '@/services/speech'
import { NoticeCard } from './NoticeCard'

interface TranscriptionFailureNoticeProps {
  recordingId: string
  failure: TranscriptionFailure
  /** The language that the transcription asked for, if the device knows it. */
  language: TranscriptionLanguage | undefined
  hasTranscript: boolean
  onRetry: () => Promise<void>
  onChangeLanguage: () => void
}

export function TranscriptionFailureNotice({
  recordingId,
  failure,
  language,
  hasTranscript,
  onRetry,
  onChangeLanguage,
}: TranscriptionFailureNoticeProps): ReactElement {
  const { t } = useTranslation(['transcripts', 'common'])
  const { audioCapture, database, links } = useRuntime()
  const showError = useErrorToast()
  const [missingLanguage, setMissingLanguage] = useState<TranscriptionLanguage | null>(null)
  const title = t(hasTranscript ? 'unavailable.keptTitle' : 'unavailable.title')
  useEffect(() => announce(title), [title])

  async function requestPermission(): Promise<void> {
    await ((await audioCapture.requestPermission()) ? onRetry() : links.openAppSettings())
  }

  function getMainAction(): { label: string; onPress: () => unknown } {
    if (failure === 'permission-denied') {
      return { label: t('unavailable.allow'), onPress: () => requestPermission().catch(showError) }
    }
    if (failure === 'model-missing' && language && !language.isInstalled) {
      return { label: t('download.action'), onPress: () => setMissingLanguage(language) }
    }
    return { label: t('common:retry'), onPress: onRetry }
  }

  const languageName = language?.name ?? t('unavailable.thisLanguage')
  return (
    <NoticeCard
      icon={failure === 'model-missing' ? 'download' : 'captions-off'}
      title={title}
      message={t(`unavailable.${failure}`, { language: languageName })}
    >
      <Button variant="tonal" size="small" {...getMainAction()} />
      {hasTranscript && (
        <Button
          variant="text"
          size="small"
          label={t('common:dismiss')}
          onPress={() => cancelTranscription(database, recordingId).catch(showError)}
        />
      )}
      {!hasTranscript && (failure === 'model-missing' || failure === 'unsupported-language') && (
        <Button
          variant="text"
          size="small"
          label={t('changeLanguage')}
          onPress={onChangeLanguage}
        />
      )}
      <LanguageDownloadDialog
        language={missingLanguage}
        onClose={() => setMissingLanguage(null)}
        // The download queues the recordings that have no transcript by itself.
        onDownloaded={() => hasTranscript && onRetry()}
      />
    </NoticeCard>
  )
}
