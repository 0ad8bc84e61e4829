import { describe, expect, it } from 'vitest'
import { mergeRanges, subtractRanges } from './timeRange'

const range = (startMs: number, endMs: number) => ({ startMs, endMs })

describe('subtractRanges', () => {
  it('accepts overlapping ranges in any order', () => {
    const removedRanges = [range(6000, 7000), range(2000, 5000), range(1000, 3000)]

    expect(subtractRanges(8000, removedRanges)).toEqual([
      range(0, 1000),
      range(5000, 6000),
      range(7000, 8000),
    ])
  })

  it('ignores empty ranges and ranges past the end', () => {
    expect(subtractRanges(1000, [range(500, 500), range(1000, 2000)])).toEqual([range(0, 1000)])
  })
})

describe('mergeRanges', () => {
  it('joins ranges that touch or overlap', () => {
    const ranges = [range(0, 10), range(10, 30), range(15, 20), range(40, 50)]

    expect(mergeRanges(ranges)).toEqual([range(0, 30), range(40, 50)])
  })

  it('drops empty ranges', () => {
    expect(mergeRanges([range(5, 5)])).toEqual([])
  })
})
