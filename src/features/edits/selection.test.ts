import { describe, expect, it } from 'vitest'
import { chooseDrag } from './drag'
import {
  createSelection,
  normalizeSelection,
  nudgeSelectionEdge,
  placeSelectionEdge,
} from './selection'

const SELECTION = { startMs: 2000, endMs: 4000 }

describe('selection', () => {
  it('is clipped to the timeline', () => {
    expect(normalizeSelection({ startMs: -50, endMs: 6000.4 }, 5000)).toEqual({
      startMs: 0,
      endMs: 5000,
    })
  })

  it('starts before the playhead when the playhead is at the end', () => {
    expect(createSelection(5000, 2000, 5000)).toEqual({ startMs: 3000, endMs: 5000 })
  })

  it('stops a nudged start before the end', () => {
    expect(nudgeSelectionEdge(SELECTION, 'start', 5000)).toEqual({ startMs: 3990, endMs: 4000 })
  })

  it('keeps its length when its start is placed past its end', () => {
    expect(placeSelectionEdge(SELECTION, 'start', 7000)).toEqual({ startMs: 7000, endMs: 9000 })
  })
})

describe('chooseDrag', () => {
  const viewport = { startMs: 0, msPerPoint: 20 }
  const cursors = { selection: SELECTION, playheadMs: 2000 }

  it('prefers a handle to the playhead, and anchors the other edge', () => {
    expect(chooseDrag({ x: 110, isOnRuler: false }, cursors, viewport)).toEqual({
      kind: 'selection',
      anchorMs: 4000,
      offsetX: -10,
    })
  })

  it('scrubs anywhere on the ruler', () => {
    expect(chooseDrag({ x: 200, isOnRuler: true }, cursors, viewport).kind).toBe('playhead')
  })

  it('scrolls away from the handles and the playhead', () => {
    expect(chooseDrag({ x: 300, isOnRuler: false }, cursors, viewport).kind).toBe('scroll')
  })
})
