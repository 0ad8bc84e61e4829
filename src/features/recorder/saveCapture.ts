import { queryNumber } from '@/database/rows'
import { resolveDataPath } from '@/features/files/originalFiles'
import { buildEnqueueStatement } from '@/features/jobs/job'
import { buildInsertMarkerStatement } from '@/features/recordings/markers'
import { buildInsertRecordingStatements } from '@/features/recordings/newRecording'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { Database } from '@/services/database'
import { convertFramesToMs, SAMPLE_RATE } from '@/services/pcm'
import { hasErrorCode } from '@/services/serviceError'
import { logError } from '@/utils/logError'
import { buildDeleteCaptureStatement, discardCapture, listCaptures, type Capture } from './captures'
import { CAPTURE_BYTES_PER_FRAME } from './storageLimits'

/** iOS pads its WAV header to this size. */
const MAX_HEADER_SIZE_BYTES = 4096
/** A longer number is a date in the name of an imported file, such as "Recording 20260314". */
const MAX_TITLE_DIGIT_COUNT = 5

export interface SavedCapture {
  recordingId: string
  title: string
  durationMs: number
}

/** Numbers the title after the highest default title, so that no two recordings share it. */
async function createDefaultTitle(database: Database): Promise<string> {
  const prefix = i18n.t('recorder:defaultTitle', { number: '' })
  const highestNumber = await queryNumber(
    database,
    `SELECT max(CAST(substr(title, ?) AS INTEGER)) FROM recordings
     WHERE NOT has_custom_title AND substr(title, 1, ?) = ? AND length(title) <= ?`,
    [prefix.length + 1, prefix.length, prefix, prefix.length + MAX_TITLE_DIGIT_COUNT]
  )
  return i18n.t('recorder:defaultTitle', { number: highestNumber + 1 })
}

/** Completes the file's header, and returns its frame count. */
async function repairCaptureFile(core: AppCore, path: string): Promise<number> {
  if (!(await core.fileSystem.hasFile(path))) return 0
  try {
    return (await core.audioProcessor.repairWav(path)).frameCount
  } catch (error) {
    if (!hasErrorCode(error, 'unsupported-format')) throw error
    // Audio behind a damaged header is kept, so that the user can export the original.
    const dataSizeBytes = (await core.fileSystem.getFileSize(path)) - MAX_HEADER_SIZE_BYTES
    return Math.max(0, Math.floor(dataSizeBytes / CAPTURE_BYTES_PER_FRAME))
  }
}

/**
 * Turns a closed capture into a recording, in one transaction. A capture without audio is deleted,
 * and gives null. After a rejection the capture is intact, and can be saved again.
 */
export async function saveCapture(core: AppCore, capture: Capture): Promise<SavedCapture | null> {
  const { database, fileSystem } = core
  const path = resolveDataPath(fileSystem, capture.path)
  const durationMs = convertFramesToMs(await repairCaptureFile(core, path))
  if (durationMs === 0) {
    await discardCapture(core, capture)
    return null
  }

  await fileSystem.flushFile(path)
  const title = await createDefaultTitle(database)
  await database.executeBatch([
    ...buildInsertRecordingStatements({
      id: capture.id,
      title,
      createdAt: capture.createdAt,
      durationMs,
      originalPath: capture.path,
      originalSizeBytes: await fileSystem.getFileSize(path),
      pendingQuality: core.settings.state.getState().quality,
      sampleRate: SAMPLE_RATE,
      bitDepth: 24,
      codec: 'pcm',
      inputDevice: capture.inputDevice,
    }),
    ...capture.markers.map(({ atMs, label }) =>
      buildInsertMarkerStatement(capture.id, { atMs: Math.min(atMs, durationMs), label })
    ),
    buildEnqueueStatement('transcribe', capture.id),
    buildDeleteCaptureStatement(capture.id),
  ])
  return { recordingId: capture.id, title, durationMs }
}

/** For launch: saves the captures that a killed process left. One that fails waits for the next. */
export async function recoverCaptures(core: AppCore): Promise<SavedCapture[]> {
  const savedCaptures: SavedCapture[] = []
  for (const capture of await listCaptures(core.database)) {
    const savedCapture = await saveCapture(core, capture).catch(logError)
    if (savedCapture) savedCaptures.push(savedCapture)
  }
  return savedCaptures
}
