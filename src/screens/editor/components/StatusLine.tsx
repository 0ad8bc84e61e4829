import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components'
import { getRangeDurationMs } from '@/features/timeline/timeRange'
import { formatPreciseDuration } from '@/i18n/format'
import { MAX_BAR_TEXT_SCALE } from '@/theme'
import { useSessionState } from '../EditorContext'
import { formatLength } from '../formatLength'

/** Shows the selection, or else the outcome of the last action, or else the length. */
export function StatusLine(): ReactElement {
  const { t } = useTranslation('editor')
  const selection = useSessionState((state) => state.selection)
  const notice = useSessionState((state) => state.notice)
  const durationMs = useSessionState((state) => state.timeline.durationMs)

  const length = t('status.length', { duration: formatPreciseDuration(durationMs) })
  const selectionText =
    selection &&
    t('status.selection', {
      duration: formatLength(getRangeDurationMs(selection)),
      start: formatPreciseDuration(selection.startMs),
      end: formatPreciseDuration(selection.endMs),
    })

  return (
    <AppText
      variant="secondary"
      color="textSecondary"
      align="center"
      isTabular
      maxScale={MAX_BAR_TEXT_SCALE}
    >
      {selectionText ?? (notice ? `${notice} • ${length}` : length)}
    </AppText>
  )
}
