import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow, TextPromptDialog, useActionAfterDismissal, useToast } from '@/components'
import { deleteAllData } from '@/features/data-deletion/deleteAllData'
import { describeError } from '@/features/errors/userFacingError'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useSyncStatus } from '@/features/sync/useSyncStatus'

export function DeleteAllDataRow({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const { t } = useTranslation('settings')
  const runtime = useRuntime()
  const { showToast } = useToast()
  const hasCloudCopy = useSyncStatus(({ activeKey }) => activeKey !== null)
  const [isConfirming, setIsConfirming] = useState(false)
  const [isDeleting, setIsDeleting] = useState(false)
  const { closeThenRun, handleDismissed } = useActionAfterDismissal(() => setIsConfirming(false))
  const word = t('deleteAll.word')
  const cloudMessage = t('deleteAll.cloudMessage', { provider: runtime.cloudStore.providerName })

  async function deleteData(): Promise<void> {
    setIsDeleting(true)
    await deleteAllData(runtime).finally(() => setIsDeleting(false))
    closeThenRun(() => {
      onDeleted()
      showToast({ message: t('deleteAll.done') })
    })
  }

  return (
    <>
      <ListRow
        icon="trash-2"
        label={t('deleteAll.label')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <TextPromptDialog
        isVisible={isConfirming}
        title={t('deleteAll.title')}
        message={[t('deleteAll.message'), ...(hasCloudCopy ? [cloudMessage] : [])].join('\n\n')}
        label={t('deleteAll.prompt', { word })}
        confirmLabel={t('deleteAll.confirm')}
        isDestructive
        inputProps={{ autoCapitalize: 'characters', autoCorrect: false }}
        validate={(text) =>
          text.toUpperCase() === word ? null : t('deleteAll.mismatch', { word })
        }
        onSubmit={deleteData}
        describeError={describeError}
        // A deletion that has started cannot be cancelled.
        onClose={() => setIsConfirming(isDeleting)}
        onDismissed={handleDismissed}
      />
    </>
  )
}
