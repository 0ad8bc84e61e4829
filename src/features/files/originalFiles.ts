import type { Database, SqlStatement } from '@/services/database'
import type { FileSystem } from '@/services/fileSystem'
import { createId } from '@/utils/createId'

interface OriginalStorage {
  database: Database
  fileSystem: FileSystem
}

export const ORIGINALS_DIRECTORY_NAME = 'originals'

/** Returns an unused path for an original, relative to the data directory. */
export function createOriginalPath(extension: string): string {
  return `${ORIGINALS_DIRECTORY_NAME}/${createId()}.${extension}`
}

export function resolveDataPath(fileSystem: FileSystem, relativePath: string): string {
  return `${fileSystem.dataDirectory}/${relativePath}`
}

export function getFileExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1)
}

/**
 * Moves a finished temporary file to `originalPath`, then commits `statements`, which must store
 * that path in a recording. If they fail, or the process dies first, the file is deleted again.
 */
export async function storeOriginal(
  { database, fileSystem }: OriginalStorage,
  request: { temporaryPath: string; originalPath: string; statements: SqlStatement[] }
): Promise<void> {
  const absolutePath = resolveDataPath(fileSystem, request.originalPath)
  await fileSystem.flushFile(request.temporaryPath)
  await database.executeBatch([
    {
      sql: "INSERT INTO obsolete_files (path, directory, is_staged) VALUES (?, 'data', 1)",
      parameters: [request.originalPath],
    },
  ])
  try {
    await fileSystem.createDirectory(resolveDataPath(fileSystem, ORIGINALS_DIRECTORY_NAME))
    await fileSystem.moveFile(request.temporaryPath, absolutePath)
    await database.executeBatch([
      ...request.statements,
      // The path is still listed only if `statements` matched no recording.
      {
        sql: 'UPDATE obsolete_files SET is_staged = 0 WHERE path = ?',
        parameters: [request.originalPath],
      },
    ])
  } catch (error) {
    await fileSystem.deletePath(absolutePath)
    throw error
  }
}

/** Asks sync to download the recording's original. Sync first checks that the file is absent. */
export function reportMissingOriginal(database: Database, recordingId: string): Promise<void> {
  return database.executeBatch([
    {
      sql: 'INSERT OR IGNORE INTO missing_originals (recording_id) SELECT id FROM recordings WHERE id = ?',
      parameters: [recordingId],
    },
  ])
}

/** For launch: marks each original whose row was never written as obsolete. */
export const RELEASE_STAGED_ORIGINALS: SqlStatement = {
  sql: 'UPDATE obsolete_files SET is_staged = 0 WHERE is_staged',
}
