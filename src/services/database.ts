export type SqlValue = string | number | null

export interface SqlStatement {
  sql: string
  parameters?: SqlValue[]
}

/** One SQLite connection, with foreign keys enforced. Calls run in the order they were made. */
export interface Database {
  /** Runs one statement outside a transaction and returns its rows. For reads and pragmas. */
  executeQuery(sql: string, parameters?: SqlValue[]): Promise<unknown[]>
  /** Runs all `statements` in one transaction. Every write goes through this call. */
  executeBatch(statements: SqlStatement[]): Promise<void>
}
