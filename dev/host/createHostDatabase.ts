import Libsql from 'libsql'
import type { Database, SqlValue } from '@/services/database'
import { translateNativeError } from '@/services/translateNativeError'

export interface HostDatabase extends Database {
  close(): void
}

export function createHostDatabase(path: string): HostDatabase {
  const connection = new Libsql(path)
  connection.exec('PRAGMA busy_timeout = 10000')

  function runStatement(sql: string, parameters: SqlValue[] = []): unknown[] {
    // libsql binds every number as REAL; SQLite on the phones receives whole numbers as INTEGER.
    const values = parameters.map((value) =>
      Number.isSafeInteger(value) ? BigInt(value as number) : value
    )
    const statement = connection.prepare(sql)
    if (statement.columns().length > 0) return statement.all(values)
    statement.run(values)
    return []
  }

  return {
    async executeQuery(sql, parameters) {
      try {
        return runStatement(sql, parameters)
      } catch (error) {
        throw translateNativeError(error)
      }
    },
    async executeBatch(statements) {
      connection.exec('BEGIN IMMEDIATE')
      try {
        for (const { sql, parameters } of statements) runStatement(sql, parameters)
        connection.exec('COMMIT')
      } catch (error) {
        if (connection.inTransaction) connection.exec('ROLLBACK')
        throw translateNativeError(error)
      }
    },
    close: () => connection.close(),
  }
}
