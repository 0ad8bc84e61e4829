import { UserFacingError } from '@/features/errors/userFacingError'
import type { Recording } from '@/features/recordings/recording'
import type { EditOperation } from '@/features/timeline/editOperation'
import { buildTimeline } from '@/features/timeline/timeline'
import { i18n } from '@/i18n'

export type EditHistory = Pick<Recording, 'edits' | 'undoneEdits'>

/** An operation that is not yet part of an undo step. In source time. */
export type NewEdit = Pick<EditOperation, 'type' | 'startMs' | 'endMs'>

/** Anything shorter counts as cutting everything. */
const MIN_EDITED_DURATION_MS = 100

function getLastOrder(edits: EditOperation[]): number {
  return edits.reduce((order, edit) => Math.max(order, edit.order), 0)
}

/**
 * Appends `newEdits` as one undo step, and discards the undone steps. Throws a `UserFacingError`
 * when the step leaves no audio.
 */
export function addEditStep(
  history: EditHistory,
  newEdits: NewEdit[],
  sourceDurationMs: number
): EditHistory {
  if (newEdits.length === 0) return history
  const order = getLastOrder(history.edits) + 1
  const edits = [...history.edits, ...newEdits.map((edit) => ({ ...edit, params: {}, order }))]
  const { durationMs } = buildTimeline(sourceDurationMs, edits)
  if (durationMs < Math.min(MIN_EDITED_DURATION_MS, sourceDurationMs)) {
    throw new UserFacingError(
      `The edited durationMs (${durationMs}) is less than ${MIN_EDITED_DURATION_MS}`,
      i18n.t('editor:refusals.everything')
    )
  }
  return { edits, undoneEdits: [] }
}

export function undoEditStep({ edits, undoneEdits }: EditHistory): EditHistory {
  const order = getLastOrder(edits)
  return {
    edits: edits.filter((edit) => edit.order !== order),
    undoneEdits: [...edits.filter((edit) => edit.order === order), ...undoneEdits],
  }
}

/** `undoneEdits` starts with the step that was undone last. */
export function redoEditStep({ edits, undoneEdits }: EditHistory): EditHistory {
  const order = undoneEdits[0]?.order
  return {
    edits: [...edits, ...undoneEdits.filter((edit) => edit.order === order)],
    undoneEdits: undoneEdits.filter((edit) => edit.order !== order),
  }
}

export function areEditsEqual(first: EditOperation[], second: EditOperation[]): boolean {
  return (
    first.length === second.length &&
    first.every((edit, index) => {
      const other = second[index]
      return (
        edit.type === other?.type &&
        edit.startMs === other.startMs &&
        edit.endMs === other.endMs &&
        edit.order === other.order
      )
    })
  )
}
