import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { buildTestEdit, generateEdits } from '@dev/testing/editArbitraries'
import { UserFacingError } from '@/features/errors/userFacingError'
import type { EditOperation } from '@/features/timeline/editOperation'
import { buildTimeline } from '@/features/timeline/timeline'
import type { TimeRange } from '@/features/timeline/timeRange'
import {
  buildCutEdits,
  buildFadeEdits,
  buildSplitEdits,
  buildTrimEdits,
  listParts,
} from './editTools'

const DURATION_MS = 10_000
const UNEDITED = buildTimeline(DURATION_MS, [])

/** The edits leave at least half of the source, and the selection lies inside what they leave. */
const selections = fc
  .tuple(generateEdits(DURATION_MS / 2), fc.integer({ min: 1, max: 2000 }), fc.nat(2000))
  .map(([edits, startMs, lengthMs]) => ({
    edits,
    selection: { startMs, endMs: startMs + lengthMs },
  }))

function getDurationAfter(
  buildEdits: typeof buildCutEdits,
  { edits, selection }: { edits: EditOperation[]; selection: TimeRange }
) {
  const newEdits = buildEdits(buildTimeline(DURATION_MS, edits), selection)
  const operations = newEdits.map((edit) => buildTestEdit(edit.type, edit.startMs, edit.endMs))
  return buildTimeline(DURATION_MS, [...edits, ...operations]).durationMs
}

describe('Cut and Trim', () => {
  it('Cut removes exactly the selection, across earlier cuts', () => {
    fc.assert(
      fc.property(selections, (input) => {
        const { startMs, endMs } = input.selection
        const { durationMs } = buildTimeline(DURATION_MS, input.edits)

        expect(getDurationAfter(buildCutEdits, input)).toBe(durationMs - (endMs - startMs))
      })
    )
  })

  it('Trim keeps exactly the selection, across earlier cuts', () => {
    fc.assert(
      fc.property(selections, (input) => {
        const { startMs, endMs } = input.selection

        expect(getDurationAfter(buildTrimEdits, input)).toBe(endMs - startMs)
      })
    )
  })

  it('Trim refuses a selection of everything', () => {
    expect(() => buildTrimEdits(UNEDITED, { startMs: 0, endMs: DURATION_MS })).toThrow(
      UserFacingError
    )
  })
})

describe('Split', () => {
  const timeline = buildTimeline(DURATION_MS, [buildTestEdit('split', 4000)])

  it('divides the timeline into parts', () => {
    expect(listParts(timeline)).toEqual([
      { startMs: 0, endMs: 4000 },
      { startMs: 4000, endMs: 10_000 },
    ])
  })

  it.each([0, 4000, DURATION_MS])('refuses the existing boundary at %i ms', (timeMs) => {
    expect(() => buildSplitEdits(timeline, timeMs)).toThrow(UserFacingError)
  })
})

describe('fades', () => {
  it('fades the last second of the edited audio without a selection', () => {
    const timeline = buildTimeline(DURATION_MS, [buildTestEdit('trimEnd', 7000, DURATION_MS)])

    expect(buildFadeEdits(timeline, 'out', null)).toEqual([
      { type: 'fadeOut', startMs: 6000, endMs: 7000 },
    ])
  })

  it('refuses the same fade twice', () => {
    const timeline = buildTimeline(DURATION_MS, [buildTestEdit('fadeIn', 0, 1000)])

    expect(() => buildFadeEdits(timeline, 'in', null)).toThrow(UserFacingError)
  })
})
