import { readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { concatenateSignals, measureRmsDb, scaleSignal } from '@dev/engine/signals'
import { createTestApp } from '@dev/testing/createTestApp'
import { importTestRecording } from '@dev/testing/testRecordings'
import { applySmartTrim } from '@/features/edits/smartTrim'
import { readRecording } from '@/features/recordings/recording'
import { buildTimeline, mapRangeToEditedTime } from '@/features/timeline/timeline'
import { getRangeDurationMs, type TimeRange } from '@/features/timeline/timeRange'
import { FRAMES_PER_MS } from '@/services/pcm'
import { getCorpusPath, listCorpusFiles, readCorpusAudio, readCorpusTable } from './corpus'

interface Sentence {
  start_ms: number
  end_ms: number
}

const LEADING_MS = 3000
const PAUSE_MS = 4000
/** The corpus gives speech onsets and offsets to within this. */
const ANNOTATION_ERROR_MS = 150

/** Returns `durationMs` of the reading's own rumble and hiss, by mirroring a stretch of one pause. */
function buildRoomTone(tone: Float32Array, durationMs: number): Float32Array {
  const cycle = concatenateSignals(tone, tone.toReversed())
  return new Float32Array(durationMs * FRAMES_PER_MS).map(
    (_, frame) => cycle[frame % cycle.length]!
  )
}

/** Builds 3 s of room tone, one sentence, a 4 s pause, the next sentence, and 3 s of room tone. */
async function buildTake(annotationPath: string, loudnessLufs: number | null) {
  const audioPath = annotationPath.replace('.json', '.flac')
  const samples = await readCorpusAudio(audioPath)
  const sentences: Sentence[] = JSON.parse(
    readFileSync(getCorpusPath(annotationPath), 'utf8')
  ).sentences
  const slice = (startMs: number, endMs: number) =>
    samples.subarray(startMs * FRAMES_PER_MS, endMs * FRAMES_PER_MS)

  const stretches = Array.from({ length: samples.length / FRAMES_PER_MS / 300 }, (_, index) =>
    slice(index * 300, index * 300 + 300)
  )
  const [tone] = stretches
    .filter((stretch) => measureRmsDb(stretch) > -90)
    .sort((a, b) => measureRmsDb(a) - measureRmsDb(b))
  const [first, second] = sentences.map((sentence) => slice(sentence.start_ms, sentence.end_ms))
  const take = concatenateSignals(
    buildRoomTone(tone!, LEADING_MS),
    first!,
    buildRoomTone(tone!, PAUSE_MS),
    second!,
    buildRoomTone(tone!, LEADING_MS)
  )

  const row = readCorpusTable('speech/measurements.tsv').find(({ file }) =>
    audioPath.endsWith(file!)
  )
  const gainDb = loudnessLufs === null ? 0 : loudnessLufs - Number(row!.integrated_lufs)
  const firstEndMs = LEADING_MS + first!.length / FRAMES_PER_MS
  const secondStartMs = firstEndMs + PAUSE_MS
  const speechRanges: TimeRange[] = [
    { startMs: LEADING_MS, endMs: firstEndMs },
    { startMs: secondStartMs, endMs: secondStartMs + second!.length / FRAMES_PER_MS },
  ]
  return { samples: scaleSignal(take, gainDb), speechRanges }
}

async function trimTake(samples: Float32Array) {
  const app = await createTestApp()
  app.jobQueue.pauseJobs()
  const recordingId = await importTestRecording(app, { samples })
  const result = await applySmartTrim(app, recordingId)
  const secondResult = await applySmartTrim(app, recordingId)
  const { durationMs, edits } = await readRecording(app.database, recordingId)
  return { result, secondResult, timeline: buildTimeline(durationMs, edits) }
}

describe.each(listCorpusFiles('speech', '.json'))('Smart Trim on %s', (annotationPath) => {
  describe.each([null, -30, -50])('at %s LUFS (null: as recorded)', (loudnessLufs) => {
    async function trimReading() {
      const { samples, speechRanges } = await buildTake(annotationPath, loudnessLufs)
      const { timeline, secondResult } = await trimTake(samples)
      const editedRanges = speechRanges.map((range) => mapRangeToEditedTime(timeline, range))
      return { speechRanges, editedRanges, secondResult }
    }

    it('removes the leading silence, and shortens the pause to 0.6 s', async () => {
      const [first, second] = (await trimReading()).editedRanges

      expect(first!.startMs).toBeLessThanOrEqual(300)
      expect(Math.abs(second!.startMs - first!.endMs - 600)).toBeLessThanOrEqual(
        2 * ANNOTATION_ERROR_MS
      )
    })

    it('removes no speech', async () => {
      const { speechRanges, editedRanges } = await trimReading()

      expect(editedRanges.map(getRangeDurationMs)).toEqual(speechRanges.map(getRangeDurationMs))
    })

    it('changes nothing on a second run', async () => {
      expect((await trimReading()).secondResult).toEqual({ edits: [], isRoomTooLoud: false })
    })
  })

  it('reports a room with rain at −42 dBFS as too loud', async () => {
    const { samples } = await buildTake(annotationPath, null)
    const rain = await readCorpusAudio('noise/rain.flac')
    const noise = scaleSignal(rain, -42 - measureRmsDb(rain))

    const { result } = await trimTake(
      samples.map((sample, frame) => sample + noise[frame % noise.length]!)
    )

    expect(result.isRoomTooLoud).toBe(true)
  })
})
