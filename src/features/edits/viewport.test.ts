import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { buildTestEdit } from '@dev/testing/editArbitraries'
import { buildTimeline } from '@/features/timeline/timeline'
import { listLaneItems, listLineTimesMs, placeLaneItems } from './laneItems'
import { getVisibleBars } from './peakTiles'
import { anchorViewport, convertTimeToX, convertXToTime, getRenderWindow } from './viewport'

const BOUNDS = { width: 348, durationMs: 60_000 }

describe('viewport', () => {
  it('keeps the anchored time under the finger', () => {
    const viewport = anchorViewport({ timeMs: 30_000, x: 100, msPerPoint: 7 }, BOUNDS)

    expect(convertTimeToX(30_000, viewport)).toBeCloseTo(100)
  })

  it('zooms out no further than the whole timeline between its margins', () => {
    const viewport = anchorViewport({ timeMs: 30_000, x: 0, msPerPoint: 1e9 }, BOUNDS)

    expect([0, 60_000].map((timeMs) => convertTimeToX(timeMs, viewport))).toEqual([24, 324])
  })

  it('has a render window that covers the visible audio', () => {
    const anchors = fc.record({
      timeMs: fc.nat(60_000),
      x: fc.nat(348),
      msPerPoint: fc.integer({ min: 1, max: 200 }),
    })
    fc.assert(
      fc.property(anchors, (anchor) => {
        const viewport = anchorViewport(anchor, BOUNDS)
        const window = getRenderWindow(viewport, BOUNDS.width)

        expect(window.startMs).toBeLessThanOrEqual(Math.max(viewport.startMs, 0))
        expect(window.endMs).toBeGreaterThan(convertXToTime(BOUNDS.width, viewport))
      })
    )
  })
})

describe('getVisibleBars', () => {
  const detailTile = { startMs: 0, endMs: 100, peaks: [0.1, 0.4, 0.3, 0.2] }
  const overviewTile = { startMs: 0, endMs: 1000, peaks: [0.9] }
  const layout = { width: 15, durationMs: 1000, barPitch: 5 }

  it('takes the largest peak of each bar, and the overview past the detail', () => {
    const bars = getVisibleBars([detailTile, overviewTile], { startMs: 0, msPerPoint: 10 }, layout)

    expect(bars.peaks).toEqual([0.4, 0.3, 0.9])
  })

  it('shifts the bars, and keeps their heights, while scrolling', () => {
    const bars = getVisibleBars([detailTile], { startMs: 20, msPerPoint: 10 }, layout)

    expect(bars).toEqual({ peaks: [0.4, 0.3, 0, 0], offsetX: -2 })
  })
})

describe('lane items', () => {
  it('lists each join with the duration that it replaces', () => {
    const edits = [
      buildTestEdit('trimStart', 0, 500),
      buildTestEdit('cut', 1000, 2400),
      buildTestEdit('trimEnd', 4000, 5000),
    ]

    expect(listLaneItems(buildTimeline(5000, edits), [])).toMatchObject([
      { timeMs: 0, removedMs: 500 },
      { timeMs: 500, removedMs: 1400 },
      { timeMs: 2100, removedMs: 1000 },
    ])
  })

  it('thins the lines of 2,000 cuts to what the width can show', () => {
    const cuts = Array.from({ length: 2000 }, (_, index) =>
      buildTestEdit('cut', index * 20, index * 20 + 10)
    )
    const items = listLaneItems(buildTimeline(40_000, cuts), [])

    expect(listLineTimesMs(items, { startMs: 0, endMs: 20_000, msPerPoint: 50 })).toHaveLength(17)
  })

  it('shows a marker rather than the cuts that its chip would overlap', () => {
    const cuts = [1000, 1200, 1400].map((timeMs) => buildTestEdit('cut', timeMs, timeMs + 10))
    const marker = { id: 'marker', atMs: 1300, editedTimeMs: 1280, label: '', name: 'Marker 1' }
    const items = listLaneItems(buildTimeline(5000, cuts), [marker])

    const placedItems = placeLaneItems(
      items,
      { startMs: 0, endMs: 5000, msPerPoint: 10 },
      { durationMs: 4970, getChipWidth: () => 80 }
    )

    expect(placedItems.map((item) => item.kind)).toEqual(['marker'])
  })
})
