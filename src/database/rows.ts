import { z } from 'zod'
import type { Database, SqlValue } from '@/services/database'

export const booleanColumn = z.number().transform((value) => value !== 0)

export const idRowSchema = z.object({ id: z.string() })

export function jsonColumn<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> {
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text)
      } catch {
        context.addIssue({ code: 'custom', message: 'The column does not hold valid JSON' })
        return z.NEVER
      }
    })
    .pipe(schema)
}

/** Rejects when any row fails `schema`. */
export async function queryRows<Schema extends z.ZodType>(
  database: Database,
  schema: Schema,
  sql: string,
  parameters?: SqlValue[]
): Promise<z.output<Schema>[]> {
  const rows = await database.executeQuery(sql, parameters)
  return rows.map((row) => schema.parse(row))
}

/** Leaves out each row that fails `schema`, so that one corrupt row does not hide the others. */
export async function queryValidRows<Schema extends z.ZodType>(
  database: Database,
  schema: Schema,
  sql: string,
  parameters?: SqlValue[]
): Promise<z.output<Schema>[]> {
  const rows = await database.executeQuery(sql, parameters)
  return rows.flatMap((row) => {
    const result = schema.safeParse(row)
    return result.success ? [result.data] : []
  })
}

/** Returns the first row, or null when there is none. */
export async function queryOneRow<Schema extends z.ZodType>(
  database: Database,
  schema: Schema,
  sql: string,
  parameters?: SqlValue[]
): Promise<z.output<Schema> | null> {
  const [row] = await queryRows(database, schema, sql, parameters)
  return row ?? null
}

const numberRowSchema = z.record(z.string(), z.number().nullable())

/** Returns the first column of the first row, such as a count or a sum; 0 for null or no row. */
export async function queryNumber(
  database: Database,
  sql: string,
  parameters?: SqlValue[]
): Promise<number> {
  const row = await queryOneRow(database, numberRowSchema, sql, parameters)
  return Object.values(row ?? {})[0] ?? 0
}

const listRowSchema = z.object({ list: z.string() })

/** Returns the text column `value` of `sql`, with no work on the JS thread for each row. */
export async function queryStrings(
  database: Database,
  sql: string,
  parameters?: SqlValue[]
): Promise<string[]> {
  const row = await queryOneRow(
    database,
    listRowSchema,
    `SELECT json_group_array(value) AS list FROM (${sql})`,
    parameters
  )
  return JSON.parse(row?.list ?? '[]') as string[]
}

/** For `WHERE id IN ${JSON_LIST}`: takes one `JSON.stringify(ids)` parameter, for any number of ids. */
export const JSON_LIST = '(SELECT value FROM json_each(?))'
