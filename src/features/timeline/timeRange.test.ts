import { describe, expect, it } from 'vitest'
import { mergeRanges, subtractRanges } from './timeRange'

const buildRange = (startMs: number, endMs: number) => ({ startMs, endMs })

describe('subtractRanges', () => {
  it('accepts overlapping ranges in any order', () => {
    const removedRanges = [buildRange(6000, 7000), buildRange(2000, 5000), buildRange(1000, 3000)]

    expect(subtractRanges(8000, removedRanges)).toEqual([
      buildRange(0, 1000),
      buildRange(5000, 6000),
      buildRange(7000, 8000),
    ])
  })

  it('ignores empty ranges and ranges past the end', () => {
    expect(subtractRanges(1000, [buildRange(500, 500), buildRange(1000, 2000)])).toEqual([
      buildRange(0, 1000),
    ])
  })
})

describe('mergeRanges', () => {
  it('joins ranges that touch or overlap', () => {
    const ranges = [buildRange(0, 10), buildRange(10, 30), buildRange(15, 20), buildRange(40, 50)]

    expect(mergeRanges(ranges)).toEqual([buildRange(0, 30), buildRange(40, 50)])
  })

  it('drops empty ranges', () => {
    expect(mergeRanges([buildRange(5, 5)])).toEqual([])
  })
})
