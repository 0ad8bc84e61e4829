import { useTranslation } from 'react-i18next'
import type { NewEdit } from '@/features/edits/editHistory'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { Timeline } from '@/features/timeline/timeline'
import { useEditor } from './EditorContext'
import { formatLength } from './formatLength'

type EditNotice = 'cut' | 'trimmed' | 'split' | 'fadeIn' | 'fadeOut' | 'smartTrimmed'
type ApplyEdits = (notice: EditNotice, buildEdits: (timeline: Timeline) => NewEdit[]) => void

/** Returns a function that adds one undo step and reports it, or shows why it was refused. */
export function useApplyEdits(): ApplyEdits {
  const { t } = useTranslation('editor')
  const { haptics } = useRuntime()
  const { session } = useEditor()
  const showError = useErrorToast()

  return (notice, buildEdits) => {
    const { timeline } = session.state.getState()
    try {
      session.applyEdits(buildEdits(timeline))
    } catch (error) {
      haptics.playHaptic('warning')
      return showError(error)
    }
    const removedMs = timeline.durationMs - session.state.getState().timeline.durationMs
    haptics.playHaptic('light')
    session.setNotice(t(`notices.${notice}`, { duration: formatLength(removedMs) }))
  }
}
