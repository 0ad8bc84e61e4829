import { randomBytes } from 'node:crypto'
import { buildRecordingRowStatements } from '@dev/testing/insertRecordingRows'
import { createOriginalPath, resolveDataPath, storeOriginal } from '@/features/files/originalFiles'
import { runInTemporaryDirectory } from '@/features/files/temporaryFiles'
import type { AppCore } from '@/features/runtime/appCore'
import { createId } from '@/utils/createId'

const BLOCK_SIZE_BYTES = 1024 ** 2

interface StoredRecordingOptions {
  title?: string
  sizeBytes?: number
  /** One transcript segment each. */
  sentences?: string[]
}

/** Adds a recording whose original is random bytes, and runs no job on it. Returns its id. */
export async function addStoredRecording(
  core: AppCore,
  { title = 'Stored take', sizeBytes = 1000, sentences }: StoredRecordingOptions = {}
): Promise<string> {
  const id = createId()
  const originalPath = createOriginalPath('m4a')
  const statements = buildRecordingRowStatements({
    id,
    title,
    createdAt: core.clock.getTimeMs(),
    durationMs: 60_000,
    originalPath,
    originalSizeBytes: sizeBytes,
    bitDepth: 0,
    codec: 'aac',
    lines: sentences,
  })

  await runInTemporaryDirectory(core.fileSystem, async (directory) => {
    const temporaryPath = `${directory}/original`
    const block = randomBytes(Math.min(sizeBytes, BLOCK_SIZE_BYTES))
    for (let offsetBytes = 0; offsetBytes < sizeBytes; offsetBytes += block.length) {
      // The index makes each block, and so each chunk, distinct.
      block.writeUInt32LE(offsetBytes / block.length)
      await core.fileSystem.appendBytes(temporaryPath, block.subarray(0, sizeBytes - offsetBytes))
    }
    await storeOriginal(core, { temporaryPath, originalPath, statements })
  })
  return id
}

const LIBRARY_TABLES = [
  'recordings',
  'recording_tags',
  'markers',
  'transcripts',
  'transcript_segments',
  'chapters',
  'profiles',
  'collections',
] as const

/** The columns that describe one phone's copy of a recording. */
const DEVICE_COLUMNS = ['original_path', 'enhance_state', 'enhance_error_code', 'sync_state']

type LibraryDescription = Record<(typeof LIBRARY_TABLES)[number], Record<string, unknown>[]>

/**
 * Reads the tables directly, with the checksum of each original, so that comparing two libraries
 * does not rely on the serialization under test.
 */
export async function describeLibrary({
  database,
  fileSystem,
}: AppCore): Promise<LibraryDescription> {
  const description = {} as LibraryDescription
  for (const table of LIBRARY_TABLES) {
    const rows = await database.executeQuery(`SELECT * FROM ${table} ORDER BY 1, 2`)
    description[table] = rows as Record<string, unknown>[]
  }
  for (const row of description.recordings) {
    row.sha256 = await fileSystem.hashFile(resolveDataPath(fileSystem, String(row.original_path)))
    DEVICE_COLUMNS.forEach((column) => delete row[column])
  }
  return description
}
