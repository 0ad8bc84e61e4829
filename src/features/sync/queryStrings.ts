import { z } from 'zod'
import { queryOneRow } from '@/database/rows'
import type { Database, SqlValue } from '@/services/database'

/** Returns the text column `value` of `sql`, with no work on the JS thread for each row. */
export async function queryStrings(
  database: Database,
  sql: string,
  parameters?: SqlValue[]
): Promise<string[]> {
  const row = await queryOneRow(
    database,
    z.object({ list: z.string() }),
    `SELECT json_group_array(value) AS list FROM (${sql})`,
    parameters
  )
  return JSON.parse(row?.list ?? '[]') as string[]
}
