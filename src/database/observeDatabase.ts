import type { Database, SqlStatement } from '@/services/database'
import type { Unsubscribe } from '@/services/task'

export interface ObservedDatabase extends Database {
  /**
   * Calls `listener` after each committed batch with the tables that its statements name as their
   * target. Tables that change only through a trigger or a foreign key are not reported.
   */
  subscribeToWrites(listener: (tables: ReadonlySet<string>) => void): Unsubscribe
}

const TARGET_TABLE_PATTERN = /\b(?:INTO|UPDATE(?:\s+OR\s+\w+)?|DELETE\s+FROM)\s+(\w+)/

function listTargetTables(statements: SqlStatement[]): Set<string> {
  return new Set(statements.flatMap(({ sql }) => TARGET_TABLE_PATTERN.exec(sql)?.[1] ?? []))
}

export function observeDatabase(database: Database): ObservedDatabase {
  const listeners = new Set<(tables: ReadonlySet<string>) => void>()

  return {
    executeQuery: (sql, parameters) => database.executeQuery(sql, parameters),
    async executeBatch(statements) {
      if (statements.length === 0) return
      await database.executeBatch(statements)
      const tables = listTargetTables(statements)
      listeners.forEach((listener) => listener(tables))
    },
    subscribeToWrites(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

/** Calls `listener` after each batch that writes one of `tables`. */
export function subscribeToTables(
  database: ObservedDatabase,
  tables: string[],
  listener: () => void
): Unsubscribe {
  return database.subscribeToWrites((writtenTables) => {
    if (tables.some((table) => writtenTables.has(table))) listener()
  })
}
