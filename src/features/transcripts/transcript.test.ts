import { describe, expect, it } from 'vitest'
import { addSampleRecording, buildTestSegment } from '@dev/samples/sampleRecording'
import { createTestApp } from '@dev/testing/createTestApp'
import { addTestRecording } from '@dev/testing/testRecordings'
import { buildTimeline } from '@/features/timeline/timeline'
import { correctSegment } from './correctSegment'
import {
  applyTimeline,
  applyTimelineToChapters,
  buildSaveTranscriptStatements,
  listSegments,
} from './transcript'

function buildCutTimeline(startMs: number, endMs: number) {
  return buildTimeline(10_000, [{ type: 'cut', startMs, endMs, params: {}, order: 0 }])
}

describe('applyTimeline', () => {
  const segments = [buildTestSegment('aa bb cc', 0, 3000), buildTestSegment('dd', 5000, 6000)]

  it('drops a cut word', () => {
    expect(applyTimeline(segments, buildCutTimeline(1000, 2000))[0]?.text).toBe('aa cc')
  })

  it('drops a cut segment and moves the next one earlier', () => {
    expect(applyTimeline(segments, buildCutTimeline(0, 4000))).toMatchObject([
      { text: 'dd', startMs: 1000, endMs: 2000 },
    ])
  })
})

it('applyTimelineToChapters drops a chapter that is entirely cut', () => {
  const chapters = [
    { startMs: 0, title: 'Mixing' },
    { startMs: 4000, title: 'Baking' },
  ]

  expect(applyTimelineToChapters(chapters, buildCutTimeline(0, 5000))).toEqual([
    { startMs: 0, title: 'Baking' },
  ])
})

it.each(['123', 'null', '"quoted" \\ {"a": 1}', "'); DROP TABLE x; --", '生地😀'])(
  'stores the text %s unchanged',
  async (text) => {
    const app = await createTestApp()
    const recordingId = await addTestRecording(app)
    const segments = [buildTestSegment(text, 0, 1000)]

    await app.database.executeBatch(
      buildSaveTranscriptStatements(recordingId, { languageTag: 'en-US', segments })
    )

    expect(await listSegments(app.database, recordingId)).toEqual(segments)
  }
)

it('lists the other segments when one row is corrupt', async () => {
  const app = await createTestApp()
  const recordingId = await addSampleRecording(app)

  await app.database.executeBatch([
    { sql: "UPDATE transcript_segments SET words = '[{' WHERE segment_index = 3" },
  ])

  expect(await listSegments(app.database, recordingId)).toHaveLength(11)
})

describe('correctSegment', () => {
  async function createCorrection() {
    const app = await createTestApp()
    app.fakes.transcriber.segments = [buildTestSegment('Add more flower', 200, 1500)]
    const recordingId = await addTestRecording(app)
    const readSegment = async () => (await listSegments(app.database, recordingId))[0]!
    const segment = await readSegment()
    const correctText = (text: string) => correctSegment(app.database, recordingId, segment, text)
    return { correctText, readSegment }
  }

  it('gives the corrected word the time of the misheard one', async () => {
    const { correctText, readSegment } = await createCorrection()

    await correctText(' Add more\nflour ')

    expect(await readSegment()).toMatchObject({
      text: 'Add more flour',
      words: [{}, {}, { text: 'flour', startMs: 900, endMs: 1500 }],
    })
  })

  it.each([' ', 'a'.repeat(1001)])('refuses a blank or overlong line', async (text) => {
    const { correctText } = await createCorrection()

    await expect(correctText(text)).rejects.toMatchObject({
      userMessage: 'A line needs 1 to 1000 characters.',
    })
  })

  it('refuses to overwrite a line that has changed since it was opened', async () => {
    const { correctText } = await createCorrection()
    await correctText('Add more flour')

    await expect(correctText('Add more water')).rejects.toThrow('has been replaced')
  })
})
