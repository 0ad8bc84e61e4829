import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components'
import type { Player } from '@/features/playback/Player'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { EditedSegment } from '@/features/transcripts/transcript'
import type { OpenLineDialog } from './LineDialogs'
import type { LineAction } from './TranscriptLine'

export interface LineActions {
  dialog: OpenLineDialog | null
  closeDialog(): void
  copyLines(lines: EditedSegment[]): void
  /** Stable between renders, so that it does not render the lines again. */
  runLineAction(action: LineAction, line: EditedSegment): void
}

/** While `isTranscribing`, a correction is refused, because the new transcript would replace it. */
export function useLineActions(player: Player, isTranscribing: boolean): LineActions {
  const { t } = useTranslation('transcripts')
  const { clipboard, haptics } = useRuntime()
  const { showToast } = useToast()
  const [dialog, setDialog] = useState<OpenLineDialog | null>(null)

  const copyLines = useCallback(
    (lines: EditedSegment[]): void => {
      clipboard.copyText(lines.map((line) => line.text).join('\n'))
      showToast({ message: t('copied') })
    },
    [clipboard, showToast, t]
  )

  const runLineAction = useCallback(
    (action: LineAction, line: EditedSegment): void => {
      switch (action) {
        case 'seek':
          return player.seek(line.startMs)
        case 'play':
          return player.playRange({ startMs: line.startMs, endMs: Infinity })
        case 'copy':
          return copyLines([line])
        case 'menu':
          haptics.playHaptic('light')
          return setDialog({ kind: 'menu', line })
        case 'correct':
          if (isTranscribing) return showToast({ message: t('correct.transcribing') })
          return setDialog({ kind: 'correct', line })
      }
    },
    [copyLines, haptics, isTranscribing, player, showToast, t]
  )

  return { dialog, closeDialog: () => setDialog(null), copyLines, runLineAction }
}
