import { describe, expect, it } from 'vitest'
import { createTestApp } from '@dev/testing/createTestApp'
import { insertRecordingRow } from '@dev/testing/insertRecordingRows'
import { readRecording } from './recording'
import { renameRecording } from './updateRecording'

describe('renameRecording', () => {
  it.each(['a'.repeat(200), `'); DROP TABLE recordings; --`, 'Q/A: 1?'])(
    'stores %s as typed',
    async (title) => {
      const { database } = await createTestApp()
      const recordingId = await insertRecordingRow(database)

      await renameRecording(database, recordingId, title)

      expect(await readRecording(database, recordingId)).toMatchObject({
        title,
        hasCustomTitle: true,
      })
    }
  )

  it.each([' \n', 'a'.repeat(201)])('refuses %j', async (title) => {
    const { database } = await createTestApp()
    const recordingId = await insertRecordingRow(database)

    await expect(renameRecording(database, recordingId, title)).rejects.toThrow('outside 1 to 200')
  })
})
