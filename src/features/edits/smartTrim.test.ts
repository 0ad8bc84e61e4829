import { describe, expect, it } from 'vitest'
import {
  concatenateSignals,
  generateNoise,
  generateSilence,
  generateSine,
  scaleSignal,
  subtractSignals,
} from '@dev/engine/signals'
import { buildTestSegment } from '@dev/samples/sampleRecording'
import { createTestApp } from '@dev/testing/createTestApp'
import { buildTestEdit } from '@dev/testing/editArbitraries'
import { importTestRecording } from '@dev/testing/testRecordings'
import { readRecording } from '@/features/recordings/recording'
import type { EditOperation } from '@/features/timeline/editOperation'
import { buildTimeline } from '@/features/timeline/timeline'
import { saveEdits } from './saveEdits'
import { applySmartTrim, buildWordGapEdits } from './smartTrim'

/** Returns silences of the given lengths, with one second of tone between each two. */
function buildTake(...silenceSeconds: number[]) {
  const tone = generateSine({ seconds: 1 })
  return concatenateSignals(
    ...silenceSeconds.flatMap((seconds) => [tone, generateSilence(seconds)]).slice(1)
  )
}

async function importTake(samples: Float32Array, edits: EditOperation[] = []) {
  const app = await createTestApp()
  app.jobQueue.pauseJobs()
  const recordingId = await importTestRecording(app, { samples })
  await saveEdits(app.database, recordingId, { edits, undoneEdits: [] })
  return {
    runSmartTrim: () => applySmartTrim(app, recordingId),
    readTake: () => readRecording(app.database, recordingId),
  }
}

/** The analysis windows blur each edge of a silence by up to 20 ms. */
const matchNearbyTime = (timeMs: number) => expect.closeTo(timeMs, -2)

const EXPECTED_EDITS = [
  { type: 'trimStart', startMs: 0, endMs: matchNearbyTime(2900) },
  { type: 'pauseShorten', startMs: matchNearbyTime(4300), endMs: matchNearbyTime(7700) },
  { type: 'trimEnd', startMs: matchNearbyTime(9100), endMs: 11_000 },
]

describe('applySmartTrim', () => {
  it('removes the silence at both ends, and shortens a 4 s pause to 0.6 s', async () => {
    const { runSmartTrim } = await importTake(buildTake(3, 4, 2))

    expect(await runSmartTrim()).toEqual({ edits: EXPECTED_EDITS, isRoomTooLoud: false })
  })

  it('saves its operations as one undo step', async () => {
    const { runSmartTrim, readTake } = await importTake(buildTake(3, 4, 2))

    await runSmartTrim()

    expect((await readTake()).edits.map((edit) => edit.order)).toEqual([1, 1, 1])
  })

  it('keeps silences at the limits of 300 ms and 1.2 s', async () => {
    const { runSmartTrim } = await importTake(buildTake(0.3, 1.2, 0.3))

    expect(await runSmartTrim()).toEqual({ edits: [], isRoomTooLoud: false })
  })

  it('treats rumble below 80 Hz as silence', async () => {
    const rumble = generateSine({ seconds: 11, frequencyHz: 20, levelDb: -36 })
    const { runSmartTrim } = await importTake(subtractSignals(buildTake(3, 4, 2), rumble))

    expect((await runSmartTrim()).edits).toEqual(EXPECTED_EDITS)
  })

  it('keeps the speech of a take that lies entirely under −50 dBFS', async () => {
    const { runSmartTrim, readTake } = await importTake(scaleSignal(buildTake(3, 4, 2), -32))

    await runSmartTrim()

    // Two tones, the pause, and a wide margin at each end.
    expect((await readTake()).editedDurationMs).toEqual(matchNearbyTime(2000 + 600 + 560))
  })

  it('leaves under 150 ms before the speech of a take at −27 LUFS', async () => {
    const { runSmartTrim } = await importTake(scaleSignal(buildTake(3, 0), -3.5))

    expect((await runSmartTrim()).edits[0]?.endMs).toBeGreaterThan(2850)
  })

  it('shortens the pause that a cut makes from two short ones', async () => {
    const { runSmartTrim, readTake } = await importTake(buildTake(0, 1, 1, 0), [
      buildTestEdit('cut', 1900, 3100),
    ])

    await runSmartTrim()

    expect((await readTake()).editedDurationMs).toEqual(matchNearbyTime(2600))
  })

  it.each([
    ['an unedited take', []],
    ['a take with cuts', [buildTestEdit('cut', 1000, 1500), buildTestEdit('cut', 3800, 5000)]],
  ])('changes nothing on a second run over %s', async (_, edits) => {
    const { runSmartTrim } = await importTake(buildTake(3, 4, 2), edits)
    await runSmartTrim()

    expect(await runSmartTrim()).toEqual({ edits: [], isRoomTooLoud: false })
  })

  it('reports a room that is too loud', async () => {
    const noise = generateNoise({ seconds: 11, levelDb: -44 })
    const { runSmartTrim } = await importTake(subtractSignals(buildTake(3, 4, 2), noise))

    expect(await runSmartTrim()).toEqual({ edits: [], isRoomTooLoud: true })
  })

  it('refuses a silent take', async () => {
    const { runSmartTrim } = await importTake(generateSilence(3))

    await expect(runSmartTrim()).rejects.toMatchObject({
      userMessage: expect.stringContaining('silent'),
    })
  })
})

describe('buildWordGapEdits', () => {
  it('applies the same rules to the gaps between words', () => {
    const segments = [
      buildTestSegment('First line.', 3000, 4000),
      buildTestSegment('Last.', 8000, 9000),
    ]

    expect(buildWordGapEdits(segments, buildTimeline(9200, []))).toEqual([
      { type: 'trimStart', startMs: 0, endMs: 2720 },
      { type: 'pauseShorten', startMs: 4300, endMs: 7700 },
    ])
  })
})
