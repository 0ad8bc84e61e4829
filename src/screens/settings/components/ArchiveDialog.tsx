import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Dialog, ProgressBar } from '@/components'
import { formatPercent } from '@/i18n/format'

export interface DialogText {
  title: string
  message: string
}

interface ArchiveDialogProps {
  /** Null hides the dialog. */
  text: DialogText | null
  /** Null once the work has ended. */
  fraction: number | null
  /** Also cancels running work. */
  onClose: () => void
  onDismissed?: () => void
}

/** One modal for the progress and the outcome, because iOS cannot swap two modals at once. */
export function ArchiveDialog({ text, fraction, ...modalProps }: ArchiveDialogProps): ReactElement {
  const { t } = useTranslation()
  const isRunning = fraction !== null
  const title = text?.title ?? ''

  return (
    <Dialog
      {...modalProps}
      isVisible={text !== null}
      title={title}
      message={text?.message}
      closesOnBackdrop={!isRunning}
      actions={[
        isRunning
          ? { label: t('cancel'), variant: 'neutral', onPress: modalProps.onClose }
          : { label: t('ok'), onPress: modalProps.onClose },
      ]}
    >
      {isRunning && (
        <>
          <ProgressBar label={title} fraction={fraction} />
          <AppText aria-hidden variant="section" color="textSecondary" align="right" isTabular>
            {formatPercent(fraction)}
          </AppText>
        </>
      )}
    </Dialog>
  )
}
