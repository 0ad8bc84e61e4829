import type { UseQueryResult } from '@tanstack/react-query'
import { z } from 'zod'
import { queryValidRows } from '@/database/rows'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'

const recentRecordingSchema = z.object({ id: z.string(), title: z.string() })

/** The recordings whose ids the help screen offers for copying. */
export function useRecentRecordings(): UseQueryResult<z.infer<typeof recentRecordingSchema>[]> {
  return useDatabaseQuery({
    queryKey: ['recentRecordings'],
    tables: ['recordings'],
    queryFn: ({ database }) =>
      queryValidRows(
        database,
        recentRecordingSchema,
        'SELECT id, title FROM recordings WHERE deleted_at IS NULL ORDER BY created_at DESC LIMIT 5'
      ),
  })
}
