import { QueryObserver } from '@tanstack/react-query'
import { describe, expect, it, onTestFinished } from 'vitest'
import { createTestApp } from '@dev/testing/createTestApp'
import { insertRecordingRow } from '@dev/testing/insertRecordingRows'
import { queryNumber } from '@/database/rows'
import { createQueryClient } from './queryClient'

describe('createQueryClient', () => {
  it('refetches a query whose first fetch was overtaken by a write', async () => {
    const { database } = await createTestApp()
    let write: Promise<unknown> | undefined
    async function countRecordings() {
      const count = await queryNumber(database, 'SELECT count(*) FROM recordings')
      await (write ??= insertRecordingRow(database))
      return count
    }
    const observer = new QueryObserver(createQueryClient(database), {
      queryKey: ['count'],
      queryFn: countRecordings,
      meta: { tables: ['recordings'] },
    })

    onTestFinished(observer.subscribe(() => {}))

    await expect.poll(() => observer.getCurrentResult().data).toBe(1)
  })
})
