import { NitroSQLite, open } from 'react-native-nitro-sqlite'
import type { Database } from '@/services/database'
import { rethrowAsServiceError } from '@/services/translateNativeError'

const DATABASE_NAME = 'tonewell.sqlite'

/** The native connection outlives a reload of the JavaScript, and `open` throws while it exists. */
function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME)
  } catch {
    // A new process has no connection.
  }
}

/** The library keeps the file in the data directory, and runs its asynchronous calls in order. */
export function createDatabase(): Database {
  closeStaleConnection()
  const connection = open({ name: DATABASE_NAME })

  return {
    async executeQuery(sql, parameters) {
      const result = await connection.executeAsync(sql, parameters).catch(rethrowAsServiceError)
      return result.rows._array
    },
    async executeBatch(statements) {
      const commands = statements.map(({ sql, parameters }) => ({
        query: sql,
        // The library can read an empty array as zero sets of parameters, and skip the statement.
        params: parameters?.length ? parameters : undefined,
      }))
      await connection.executeBatchAsync(commands).catch(rethrowAsServiceError)
    },
  }
}
