import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { buildTestEdit, generateEdits } from '@dev/testing/editArbitraries'
import { buildTimeline } from '@/features/timeline/timeline'
import { addEditStep, redoEditStep, undoEditStep, type EditHistory } from './editHistory'

const DURATION_MS = 10_000
const EMPTY_HISTORY: EditHistory = { edits: [], undoneEdits: [] }
const CUT = buildTestEdit('cut', 1000, 2000)

/** The edits cover only the first half of the source, so no step is refused. */
const histories = fc
  .array(generateEdits(DURATION_MS / 2), { maxLength: 6 })
  .map((steps) =>
    steps.reduce((history, step) => addEditStep(history, step, DURATION_MS), EMPTY_HISTORY)
  )

function undoAll(history: EditHistory): EditHistory {
  return history.edits.length > 0 ? undoAll(undoEditStep(history)) : history
}

function redoAll(history: EditHistory): EditHistory {
  return history.undoneEdits.length > 0 ? redoAll(redoEditStep(history)) : history
}

describe('edit history', () => {
  it('undoes all the operations of a step together', () => {
    const oneStep = addEditStep(EMPTY_HISTORY, [CUT], DURATION_MS)
    const trims = [buildTestEdit('trimStart', 0, 500), buildTestEdit('trimEnd', 9000, 10_000)]

    expect(undoEditStep(addEditStep(oneStep, trims, DURATION_MS)).edits).toEqual([CUT])
  })

  it('discards the undone steps when a step is added', () => {
    const undone = undoEditStep(addEditStep(EMPTY_HISTORY, [CUT], DURATION_MS))

    expect(addEditStep(undone, [buildTestEdit('split', 500)], DURATION_MS).undoneEdits).toEqual([])
  })

  it('refuses the step that would cut the rest of the audio', () => {
    const history = addEditStep(EMPTY_HISTORY, [buildTestEdit('cut', 0, 6000)], DURATION_MS)

    expect(() => addEditStep(history, [buildTestEdit('cut', 6000, 10_000)], DURATION_MS)).toThrow(
      expect.objectContaining({ userMessage: expect.stringContaining('cut the whole recording') })
    )
  })

  it('restores the original timeline when every step is undone', () => {
    fc.assert(
      fc.property(histories, (history) => {
        expect(buildTimeline(DURATION_MS, undoAll(history).edits)).toEqual(
          buildTimeline(DURATION_MS, [])
        )
      })
    )
  })

  it('restores the history when every undone step is redone', () => {
    fc.assert(
      fc.property(histories, (history) => {
        expect(redoAll(undoAll(history))).toEqual(history)
      })
    )
  })
})
