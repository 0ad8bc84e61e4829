import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { announce, ListRow, useActionAfterDismissal, useToast } from '@/components'
import { exportArchive, type ExportedArchive } from '@/features/archive/exportArchive'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { describeError } from '@/features/errors/userFacingError'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useCancellableTask } from '@/features/runtime/useCancellableTask'
import { hasErrorCode } from '@/services/serviceError'
import { ArchiveDialog, type DialogText } from './ArchiveDialog'

export function ExportAllDataRow(): ReactElement {
  const { t } = useTranslation(['archive', 'settings'])
  const runtime = useRuntime()
  const { showToast } = useToast()
  const showError = useErrorToast()
  const { fraction, runTask, cancelTask } = useCancellableTask()
  const [text, setText] = useState<DialogText | null>(null)
  const { closeThenRun, handleDismissed } = useActionAfterDismissal(() => setText(null))

  async function shareArchive({ path, damagedCount }: ExportedArchive): Promise<void> {
    await runtime.shareSheet.shareFiles([{ path, mimeType: 'application/zip' }])
    if (damagedCount > 0) showToast({ message: t('export.damaged', { count: damagedCount }) })
  }

  async function startExport(): Promise<void> {
    setText({ title: t('export.title'), message: t('export.message') })
    try {
      const archive = await runTask((options) => exportArchive(runtime, options))
      closeThenRun(() => shareArchive(archive).catch(showError))
    } catch (error) {
      if (hasErrorCode(error, 'cancelled')) return
      setText({ title: t('export.failed'), message: describeError(error) })
      announce(describeError(error))
    }
  }

  function closeDialog(): void {
    cancelTask()
    setText(null)
  }

  return (
    <>
      <ListRow icon="archive" label={t('settings:exportAll')} onPress={startExport} />
      <ArchiveDialog
        text={text}
        fraction={fraction}
        onClose={closeDialog}
        onDismissed={handleDismissed}
      />
    </>
  )
}
