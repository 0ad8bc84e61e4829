import { expect, it } from 'vitest'
import {
  addStoredRecording,
  createSyncingPhone,
  joinNewPhone,
  syncPhones,
  type TestPhone,
} from '@dev/testing/syncedPhones'
import { correctSegment } from '@/features/transcripts/correctSegment'
import {
  buildSaveTranscriptStatements,
  buildSegment,
  findTranscript,
  listSegments,
} from '@/features/transcripts/transcript'

async function createPhonesWithTranscript() {
  const first = await createSyncingPhone()
  const id = await addStoredRecording(first, { sentences: ['one', 'two', 'three'] })
  return { first, second: await joinNewPhone(first), id }
}

/** Versions are in milliseconds, so this orders the changes of two phones. */
function waitForNextVersion() {
  return new Promise((resolve) => setTimeout(resolve, 20))
}

async function correctLine({ database }: TestPhone, id: string, index: number, text: string) {
  await waitForNextVersion()
  await correctSegment(database, id, (await listSegments(database, id))[index]!, text)
}

async function replaceTranscript({ database }: TestPhone, id: string, texts: string[]) {
  await waitForNextVersion()
  const segments = texts.map((text, index) =>
    buildSegment([{ text, startMs: index * 1000, endMs: index * 1000 + 500 }], 1)
  )
  await database.executeBatch(buildSaveTranscriptStatements(id, { languageTag: 'en-US', segments }))
}

async function expectLinesAfterSync(phones: TestPhone[], id: string, expectedTexts: string[]) {
  await syncPhones(phones)
  for (const { database } of phones) {
    expect((await listSegments(database, id)).map(({ text }) => text)).toEqual(expectedTexts)
  }
}

it('keeps the corrections that two phones make to different lines', async () => {
  const { first, second, id } = await createPhonesWithTranscript()

  await correctLine(first, id, 0, 'first')
  await correctLine(second, id, 2, 'third')

  await expectLinesAfterSync([first, second], id, ['first', 'two', 'third'])
})

it('keeps the later of two corrections to one line', async () => {
  const { first, second, id } = await createPhonesWithTranscript()

  await correctLine(first, id, 1, 'older')
  await correctLine(second, id, 1, 'newer')
  await correctLine(first, id, 0, 'first')

  await expectLinesAfterSync([first, second], id, ['first', 'newer', 'three'])
})

it('carries no correction into a later transcription', async () => {
  const { first, second, id } = await createPhonesWithTranscript()

  await correctLine(first, id, 0, 'first')
  await replaceTranscript(second, id, ['a', 'b', 'c'])

  await expectLinesAfterSync([first, second], id, ['a', 'b', 'c'])
  expect(await findTranscript(first.database, id)).toMatchObject({ hasCorrections: false })
})

it('keeps a transcript that was corrected after another phone transcribed again', async () => {
  const { first, second, id } = await createPhonesWithTranscript()

  await replaceTranscript(second, id, ['a', 'b', 'c'])
  await correctLine(first, id, 0, 'first')

  await expectLinesAfterSync([first, second], id, ['first', 'two', 'three'])
})

it('still merges by line after a correction has outlived another transcription', async () => {
  const { first, second, id } = await createPhonesWithTranscript()
  await replaceTranscript(second, id, ['a', 'b', 'c'])
  await correctLine(first, id, 0, 'first')
  await syncPhones([first, second], 1)

  await correctLine(first, id, 1, 'second')
  await correctLine(second, id, 2, 'third')

  await expectLinesAfterSync([first, second], id, ['first', 'second', 'third'])
})
