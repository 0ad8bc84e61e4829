import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog, ProgressBar, useToast } from '@/components'
import { buildPartTitle, savePartAsRecording } from '@/features/edits/savePart'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useCancellableTask } from '@/features/runtime/useCancellableTask'
import { useEditor } from '../EditorContext'

interface PartSaver {
  /** Saves the selection as a new recording. */
  savePart: () => Promise<void>
  progressDialog: ReactElement
}

export function useSavePart(): PartSaver {
  const { t } = useTranslation(['editor', 'common'])
  const runtime = useRuntime()
  const { recording, session } = useEditor()
  const { showToast } = useToast()
  const showError = useErrorToast()
  const { fraction, runTask, cancelTask } = useCancellableTask()

  async function savePart(): Promise<void> {
    const { selection: range, history, timeline } = session.state.getState()
    if (!range) return
    const title = buildPartTitle(recording.title, timeline, range)
    const request = { recordingId: recording.id, edits: history.edits, range, title }
    await runTask((options) => savePartAsRecording(runtime, request, options))
    session.setSelection(null)
    showToast({ message: t('part.saved', { title }) })
  }

  return {
    savePart: () => savePart().catch(showError),
    progressDialog: (
      <Dialog
        isVisible={fraction !== null}
        title={t('part.saving')}
        closesOnBackdrop={false}
        onClose={cancelTask}
        actions={[{ label: t('common:cancel'), variant: 'neutral', onPress: cancelTask }]}
      >
        <ProgressBar label={t('part.saving')} fraction={fraction ?? 1} />
      </Dialog>
    ),
  }
}
