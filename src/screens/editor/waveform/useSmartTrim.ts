import { useTranslation } from 'react-i18next'
import { useToast } from '@/components'
import { buildWordGapEdits, planSmartTrim } from '@/features/edits/smartTrim'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { listSegments } from '@/features/transcripts/transcript'
import type { AudioAnalysis } from '@/services/audioProcessor'
import { useEditor } from '../EditorContext'
import { useApplyEdits } from '../useApplyEdits'

export function useSmartTrim(analysis: AudioAnalysis): () => Promise<void> {
  const { t } = useTranslation(['editor', 'common'])
  const { audioProcessor, database, alerts } = useRuntime()
  const { recording, session } = useEditor()
  const { showToast } = useToast()
  const showError = useErrorToast()
  const applyEdits = useApplyEdits()

  async function offerWordGaps(): Promise<void> {
    const segments = await listSegments(database, recording.id)
    if (segments.length === 0) return showToast({ message: t('loudRoom.noTranscript') })
    if (buildWordGapEdits(segments, session.state.getState().timeline).length === 0) {
      return showToast({ message: t('nothingToTrim') })
    }
    const isAccepted = await alerts.requestConfirmation({
      title: t('loudRoom.title'),
      message: t('loudRoom.message'),
      confirmLabel: t('loudRoom.confirm'),
      cancelLabel: t('common:cancel'),
      isDestructive: false,
    })
    if (isAccepted) applyEdits('smartTrimmed', (timeline) => buildWordGapEdits(segments, timeline))
  }

  async function runSmartTrim(): Promise<void> {
    const { timeline } = session.state.getState()
    const { edits, isRoomTooLoud } = await planSmartTrim(audioProcessor, analysis, timeline)
    if (edits.length > 0) applyEdits('smartTrimmed', () => edits)
    if (isRoomTooLoud) await offerWordGaps()
    else if (edits.length === 0) showToast({ message: t('nothingToTrim') })
  }

  return () => runSmartTrim().catch(showError)
}
