import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { buildTestEdit, generateEdits } from '@dev/testing/editArbitraries'
import {
  buildTimeline,
  isTimeRemoved,
  isWordRemoved,
  mapToEditedTime,
  mapToSourceTime,
} from './timeline'

const CUT = buildTestEdit('cut', 2000, 5000)

describe('buildTimeline', () => {
  it('counts overlapping cuts once', () => {
    const timeline = buildTimeline(10_000, [CUT, buildTestEdit('pauseShorten', 4000, 6000)])

    expect(timeline.durationMs).toBe(6000)
  })

  it('shortens a fade by the cut inside it', () => {
    const timeline = buildTimeline(10_000, [buildTestEdit('fadeOut', 1000, 6000), CUT])

    expect(timeline.fades).toEqual([{ startMs: 1000, endMs: 3000, direction: 'out' }])
  })

  it('drops a fade that is entirely cut', () => {
    expect(buildTimeline(10_000, [buildTestEdit('fadeIn', 2500, 3500), CUT]).fades).toEqual([])
  })

  it('merges the splits at both ends of a cut', () => {
    const splits = [buildTestEdit('split', 2000), buildTestEdit('split', 5000)]

    expect(buildTimeline(10_000, [...splits, CUT]).splitTimesMs).toEqual([2000])
  })

  it('keeps exactly the milliseconds that no edit removes', () => {
    fc.assert(
      fc.property(generateEdits(200), (edits) => {
        const removals = edits.filter(({ type }) => !['split', 'fadeIn', 'fadeOut'].includes(type))
        const timesMs = Array.from({ length: 200 }, (_, timeMs) => timeMs)
        const expectedTimesMs = timesMs.filter(
          (timeMs) => !removals.some(({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs)
        )
        const timeline = buildTimeline(200, edits)

        expect(timesMs.filter((timeMs) => !isTimeRemoved(timeline, timeMs))).toEqual(
          expectedTimesMs
        )
        expect(timeline.durationMs).toBe(expectedTimesMs.length)
      })
    )
  })
})

describe('time mapping', () => {
  const timeline = buildTimeline(10_000, [CUT])

  it('maps a removed time to the join', () => {
    expect(mapToEditedTime(timeline, 3500)).toBe(2000)
  })

  it('maps a join to the audio after it', () => {
    expect(mapToSourceTime(timeline, 2000)).toBe(5000)
  })

  it('keeps a word whose edge is cut', () => {
    expect(isWordRemoved(timeline, { startMs: 1700, endMs: 2100 })).toBe(false)
  })

  it('returns every edited time from its source time', () => {
    fc.assert(
      fc.property(generateEdits(1000), fc.nat(1000), (edits, timeMs) => {
        const edited = buildTimeline(1000, edits)
        const editedTimeMs = Math.min(timeMs, edited.durationMs)

        expect(mapToEditedTime(edited, mapToSourceTime(edited, editedTimeMs))).toBe(editedTimeMs)
      })
    )
  })
})
