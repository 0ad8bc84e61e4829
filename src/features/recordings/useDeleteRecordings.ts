import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { deleteRecordings, restoreRecordings } from './recentlyDeleted'

/** Returns a function that moves recordings to Recently Deleted and offers Undo. */
export function useDeleteRecordings(): (recordingIds: string[]) => Promise<void> {
  const { t } = useTranslation(['library', 'common'])
  const runtime = useRuntime()
  const { showToast } = useToast()
  const showError = useErrorToast()

  return useCallback(
    (recordingIds) =>
      deleteRecordings(runtime, recordingIds).then(
        () =>
          showToast({
            message: t('deleted', { count: recordingIds.length }),
            actionLabel: t('common:undo'),
            onAction: () => restoreRecordings(runtime, recordingIds).catch(showError),
          }),
        showError
      ),
    [runtime, showError, showToast, t]
  )
}
