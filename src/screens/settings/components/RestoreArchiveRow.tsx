import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { announce, ListRow } from '@/components'
import { restoreArchive, type RestoreOutcome } from '@/features/archive/restoreArchive'
import { describeError } from '@/features/errors/userFacingError'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useCancellableTask } from '@/features/runtime/useCancellableTask'
import { hasErrorCode } from '@/services/serviceError'
import { ArchiveDialog, type DialogText } from './ArchiveDialog'

export function RestoreArchiveRow(): ReactElement {
  const { t } = useTranslation(['archive', 'settings'])
  const runtime = useRuntime()
  const { fraction, runTask, cancelTask } = useCancellableTask()
  const [text, setText] = useState<DialogText | null>(null)

  function describeOutcome(outcome: RestoreOutcome): string {
    const { addedRecordingCount, repairedRecordingCount, skippedCount } = outcome
    return [
      addedRecordingCount + repairedRecordingCount === 0 && t('restore.nothingAdded'),
      addedRecordingCount > 0 && t('restore.added', { count: addedRecordingCount }),
      repairedRecordingCount > 0 && t('restore.repaired', { count: repairedRecordingCount }),
      skippedCount > 0 && t('restore.skipped', { count: skippedCount }),
    ]
      .filter(Boolean)
      .join(' ')
  }

  function showResult(title: string, message: string): void {
    setText({ title, message })
    announce(message)
  }

  async function startRestore(): Promise<void> {
    try {
      const [file] = await runtime.documentPicker.pickDocuments('archive')
      if (!file) return
      setText({ title: t('restore.title'), message: t('restore.message') })
      const outcome = await runTask((options) => restoreArchive(runtime, file, options))
      showResult(t('restore.done'), describeOutcome(outcome))
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) showResult(t('restore.failed'), describeError(error))
    }
  }

  function closeDialog(): void {
    cancelTask()
    setText(null)
  }

  return (
    <>
      <ListRow icon="archive-restore" label={t('settings:restore')} onPress={startRestore} />
      <ArchiveDialog text={text} fraction={fraction} onClose={closeDialog} />
    </>
  )
}
