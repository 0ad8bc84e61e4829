import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import type { HeadlessApp } from '@dev/host/startHeadlessApp'
import { createTestApp } from '@dev/testing/createTestApp'
import { insertRecordingRow, type RecordingRow } from '@dev/testing/insertRecordingRows'
import { EMPTY_FILTER } from '@/features/library/libraryFilter'
import { setAssignment } from '@/features/organization/assignments'
import { deleteCollection, saveCollection } from '@/features/organization/collections'
import { deleteRecordings, purgeRecordings } from '@/features/recordings/recentlyDeleted'
import { renameRecording, setFavorite } from '@/features/recordings/updateRecording'
import { SEARCH_PAGE_SIZE, searchLibrary } from './searchLibrary'

async function createAppWith(row: RecordingRow) {
  const app = await createTestApp()
  return { app, recordingId: await insertRecordingRow(app.database, row) }
}

async function runSearch(app: HeadlessApp, text: string, filter = EMPTY_FILTER, offset = 0) {
  await app.searchIndexer.waitUntilIdle()
  return searchLibrary(app.database, text, filter, offset)
}

async function addTag(app: HeadlessApp, recordingId: string, name: string) {
  const tag = { id: 'tag', kind: 'tag', name, color: '#3E5DE7' } as const
  await saveCollection(app.database, tag)
  await setAssignment(app.database, [recordingId], tag, true)
  return tag
}

describe('transcript search', () => {
  it.each([
    ['FTS5 syntax', 'Type "a* OR (b) here', '"a* OR (', '"a* OR'],
    ['case and accents', 'We met at the cafe today', 'CAFÉ', 'cafe'],
    ['an accent in the transcript', 'Un café, merci', 'cafe', 'café'],
    ['a curly apostrophe', "I think it's ready", 'it’s', "it's"],
    ['an elided article', 'Versez l’eau tiède', 'eau', 'l’eau'],
    ['a ligature', 'Ajoutez un œuf', 'oeuf', 'œuf'],
    ['a sharp s', 'Die Straße ist leer', 'STRASSE', 'Straße'],
    ['Japanese', '今日は東京でパンを焼きます。', '東京でパン', '東京でパン'],
    ['Korean', '오늘 빵을 굽습니다', '빵을', '빵을'],
    ['an incomplete last word', 'Fold the dough gently', 'the dou', 'the dough'],
  ])('finds %s', async (_name, line, searchText, expectedMatch) => {
    const { app } = await createAppWith({ lines: [line] })

    const [result] = await runSearch(app, searchText)

    expect(result?.moments.map((moment) => moment.snippet.match)).toEqual([expectedMatch])
  })

  it('finds a phrase across three segments', async () => {
    const { app } = await createAppWith({ lines: ['Then let', 'it.', 'Rest well.'] })

    const [result] = await runSearch(app, 'let it rest')

    expect(result?.moments[0]?.snippet).toEqual({
      before: 'Then ',
      match: 'let it. Rest',
      after: ' well.',
    })
  })

  it('does not match inside a word', async () => {
    const { app } = await createAppWith({ lines: ['An interesting forest'] })

    expect(await runSearch(app, 'rest')).toEqual([])
  })

  it('gives the time of the first matching word', async () => {
    const { app } = await createAppWith({ lines: ['aa bb', 'cc dd'] })

    const [result] = await runSearch(app, 'dd')

    expect(result?.moments[0]?.sourceTimeMs).toBe(6000)
  })

  it('counts the moments that it does not list', async () => {
    const { app } = await createAppWith({ lines: Array(7).fill('Let it rest.') })

    const [result] = await runSearch(app, 'rest')

    expect([result?.moments.length, result?.momentCount]).toEqual([3, 7])
  })

  it('shortens a long line around the match', async () => {
    const line =
      'First of all fold four times, then let it rest under a warm and slightly damp cloth.'
    const { app } = await createAppWith({ lines: [line] })

    const [result] = await runSearch(app, 'let it rest')

    expect(result?.moments[0]?.snippet).toEqual({
      before: '…four times, then ',
      match: 'let it rest',
      after: ' under a warm and slightly…',
    })
  })

  it('marks a moment inside a cut as removed, at the time of the cut', async () => {
    const { app } = await createAppWith({ lines: ['One.', 'Two three.', 'Four.'] })
    const edits = [{ type: 'cut', startMs: 3000, endMs: 8000, params: {}, order: 0 }]
    await app.database.executeBatch([
      { sql: 'UPDATE recordings SET edits = ?', parameters: [JSON.stringify(edits)] },
    ])

    const [result] = await runSearch(app, 'three')

    expect(result?.moments[0]).toMatchObject({ isRemoved: true, editedTimeMs: 3000 })
  })

  it('accepts any text', async () => {
    const { app } = await createAppWith({ lines: ['Let it rest.'] })
    const syntax = fc.constantFrom(
      '"',
      '*',
      ' OR ',
      'NEAR(',
      '^',
      ':',
      '{',
      '\0',
      "'",
      '-',
      'rest',
      '\ud800'
    )
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: syntax }))

    await fc.assert(
      fc.asyncProperty(text, async (searchText) => Array.isArray(await runSearch(app, searchText)))
    )
  })
})

describe('title and tag search', () => {
  it('finds the words of a title in any order', async () => {
    const { app } = await createAppWith({ title: 'Sourdough reel, take 3' })

    expect(await runSearch(app, 'take sour')).toMatchObject([{ momentCount: 0 }])
  })

  it('forgets the previous title', async () => {
    const { app, recordingId } = await createAppWith({ title: 'Draft' })
    await app.searchIndexer.waitUntilIdle()

    await renameRecording(app.database, recordingId, 'Final')

    expect([
      (await runSearch(app, 'draft')).length,
      (await runSearch(app, 'final')).length,
    ]).toEqual([0, 1])
  })

  it('follows a renamed tag', async () => {
    const { app, recordingId } = await createAppWith({})
    const tag = await addTag(app, recordingId, 'Reels')
    await app.searchIndexer.waitUntilIdle()

    await saveCollection(app.database, { ...tag, name: 'Vidéos' })

    expect(await runSearch(app, 'videos')).toMatchObject([{ id: recordingId }])
  })

  it('forgets a deleted tag', async () => {
    const { app, recordingId } = await createAppWith({})
    const tag = await addTag(app, recordingId, 'Reels')
    await app.searchIndexer.waitUntilIdle()

    await deleteCollection(app.database, tag.id)

    expect(await runSearch(app, 'reels')).toEqual([])
  })
})

describe('search scope', () => {
  it('combines with a filter', async () => {
    const { app, recordingId } = await createAppWith({ title: 'Intro one' })
    await insertRecordingRow(app.database, { title: 'Intro two' })
    await setFavorite(app.database, recordingId, true)

    const results = await runSearch(app, 'intro', { ...EMPTY_FILTER, isFavoriteOnly: true })

    expect(results).toMatchObject([{ id: recordingId }])
  })

  it('leaves out Recently Deleted', async () => {
    const { app, recordingId } = await createAppWith({ title: 'Intro' })

    await deleteRecordings(app, [recordingId])

    expect(await runSearch(app, 'intro')).toEqual([])
  })

  it('removes a purged recording from the index', async () => {
    const { app, recordingId } = await createAppWith({ lines: ['A secret recipe'] })
    await app.searchIndexer.waitUntilIdle()

    await deleteRecordings(app, [recordingId])
    await purgeRecordings(app, [recordingId])

    expect(
      await app.database.executeQuery(
        "SELECT rowid FROM search_index WHERE search_index MATCH 'secret'"
      )
    ).toEqual([])
  })

  it('continues with older recordings on the next page', async () => {
    const app = await createTestApp()
    for (let index = 0; index <= SEARCH_PAGE_SIZE; index++) {
      await insertRecordingRow(app.database, { title: `Intro ${index}`, createdAt: index })
    }

    const results = await runSearch(app, 'intro', EMPTY_FILTER, SEARCH_PAGE_SIZE)

    expect(results.map((result) => result.item.title)).toEqual(['Intro 0'])
  })

  it('searches for 200 characters', async () => {
    const { app } = await createAppWith({ title: 'a'.repeat(200) })

    expect(await runSearch(app, 'a'.repeat(200))).toHaveLength(1)
  })

  it('refuses 201 characters', async () => {
    await expect(runSearch(await createTestApp(), 'a'.repeat(201))).rejects.toThrow('exceeds 200')
  })
})
