import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Dialog, ProgressBar, useActionAfterDismissal } from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useCancellableTask } from '@/features/runtime/useCancellableTask'
import { hasErrorCode } from '@/services/serviceError'
import type { TranscriptionLanguage } from '@/services/speech'
import { downloadLanguage } from './requestTranscription'
import { useLanguages } from './useLanguages'

interface LanguageDownloadDialogProps {
  /** Null hides the dialog. */
  language: TranscriptionLanguage | null
  onClose: () => void
  onDownloaded: (language: TranscriptionLanguage) => unknown
}

/** Asks for consent to download a language model, then shows its progress. */
export function LanguageDownloadDialog({
  language,
  onClose,
  onDownloaded,
}: LanguageDownloadDialogProps): ReactElement {
  const { t } = useTranslation(['transcripts', 'common'])
  const runtime = useRuntime()
  const { refetch: refetchLanguages } = useLanguages()
  const { fraction, runTask, cancelTask } = useCancellableTask()
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const { closeThenRun, handleDismissed } = useActionAfterDismissal(onClose)
  const name = { language: language?.name ?? '' }

  async function startDownload(): Promise<void> {
    if (!language) return
    setErrorMessage(null)
    try {
      await runTask((options) => downloadLanguage(runtime, language, options))
      void refetchLanguages()
      closeThenRun(() => onDownloaded(language))
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) setErrorMessage(describeError(error))
    }
  }

  function cancelDownload(): void {
    cancelTask()
    setErrorMessage(null)
    onClose()
  }

  return (
    <Dialog
      isVisible={language !== null}
      title={t(fraction === null ? 'download.title' : 'download.running', name)}
      message={t('download.message')}
      closesOnBackdrop={fraction === null}
      onClose={cancelDownload}
      onDismissed={handleDismissed}
      actions={[
        { label: t('common:cancel'), onPress: cancelDownload },
        { label: t('download.action'), onPress: startDownload, isDisabled: fraction !== null },
      ]}
    >
      {fraction !== null && <ProgressBar label={t('download.running', name)} fraction={fraction} />}
      {errorMessage !== null && <Banner message={errorMessage} />}
    </Dialog>
  )
}
