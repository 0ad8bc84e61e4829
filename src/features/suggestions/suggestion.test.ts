import { expect, it } from 'vitest'
import type { FakeControlValues } from '@dev/fakes/fakeControls'
import { addSampleRecording, SAMPLE_TITLE, saveTestCut } from '@dev/samples/sampleRecording'
import { createTestApp } from '@dev/testing/createTestApp'
import { readRecording } from '@/features/recordings/recording'
import { renameRecording } from '@/features/recordings/updateRecording'
import { listChapters } from '@/features/transcripts/transcript'
import {
  acceptSuggestion,
  dismissSuggestion,
  listSuggestions,
  removeAcceptedSuggestion,
  requestSuggestions,
} from './suggestion'

async function createSuggestions(controls?: Partial<FakeControlValues>) {
  const app = await createTestApp({ controls })
  const id = await addSampleRecording(app)
  const suggestions = await listSuggestions(app.database, id)
  return {
    app,
    id,
    listKinds: async () => (await listSuggestions(app.database, id)).map(({ kind }) => kind),
    acceptAll: async () => {
      for (const suggestion of suggestions) await acceptSuggestion(app.database, id, suggestion)
    },
  }
}

it('offers a title, summary, keywords and chapters after a transcription', async () => {
  const { listKinds } = await createSuggestions()

  expect(await listKinds()).toEqual(['title', 'summary', 'keywords', 'chapters'])
})

it('changes nothing until a suggestion is accepted', async () => {
  const { app, id } = await createSuggestions()

  expect(await readRecording(app.database, id)).toMatchObject({
    title: SAMPLE_TITLE,
    summary: null,
  })
  expect(await listChapters(app.database, id)).toEqual([])
})

it('stores the accepted suggestions', async () => {
  const { app, id, acceptAll } = await createSuggestions()

  await acceptAll()

  expect(await readRecording(app.database, id)).toMatchObject({
    title: 'Sourdough, from starter to first slice',
    summary: expect.stringMatching(/^How to mix/),
    keywords: ['sourdough', 'baking', 'starter'],
  })
  expect(await listChapters(app.database, id)).toEqual([
    { startMs: 600, title: 'Mixing the dough' },
    { startMs: 25_600, title: 'Shaping and baking' },
  ])
})

it('dismisses one suggestion and keeps the others', async () => {
  const { app, id, listKinds } = await createSuggestions()

  await dismissSuggestion(app.database, id, 'summary')

  expect(await listKinds()).toEqual(['title', 'keywords', 'chapters'])
})

it('offers no title once the user has typed one', async () => {
  const { app, id, listKinds } = await createSuggestions()

  await renameRecording(app.database, id, 'My title')

  expect(await listKinds()).not.toContain('title')
})

it('keeps a title that the user typed just before accepting', async () => {
  const { app, id, acceptAll } = await createSuggestions()
  await renameRecording(app.database, id, 'My title')

  await acceptAll()

  expect((await readRecording(app.database, id)).title).toBe('My title')
})

it('removes an accepted summary', async () => {
  const { app, id, acceptAll } = await createSuggestions()
  await acceptAll()

  await removeAcceptedSuggestion(app.database, id, 'summary')

  expect((await readRecording(app.database, id)).summary).toBeNull()
})

it('does not show cut words to the model', async () => {
  const { app, id } = await createSuggestions()
  await saveTestCut(app, id, { startMs: 0, endMs: 3500 })

  await requestSuggestions(app.database, id)
  await app.jobQueue.waitUntilIdle()

  expect(app.fakes.summarizer.requestedTexts.at(-1)).toMatch(/^Wake your starter/)
})

it.each(['unsupported', 'failing'] as const)(
  'offers nothing when the model is %s',
  async (summarizer) => {
    const { listKinds } = await createSuggestions({ summarizer })

    expect(await listKinds()).toEqual([])
  }
)
