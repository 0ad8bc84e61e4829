import { readSpeechSpectrum } from '@/features/enhancement/derivedAudio'
import { acquireSourceAudio } from '@/features/enhancement/sourceAudio'
import { UserFacingError } from '@/features/errors/userFacingError'
import { runWithLease } from '@/features/files/lease'
import {
  NEWEST_FIRST,
  PAGE_SIZE,
  queryLibraryItems,
  type LibraryItem,
} from '@/features/library/libraryItems'
import type { SoundSettings } from '@/features/presets/soundSettings'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { Database } from '@/services/database'
import { scaleProgress, type TaskOptions } from '@/services/task'

/** A few words describe their vowels more than the voice and the microphone. */
const MIN_SPEECH_DURATION_MS = 3000

/** Returns a page of the recordings that hold the user's own voice. */
export function listReferencePage(database: Database, offset: number): Promise<LibraryItem[]> {
  const clauses = `WHERE deleted_at IS NULL AND NOT is_synthesized ${NEWEST_FIRST} LIMIT ? OFFSET ?`
  return queryLibraryItems(database, clauses, [PAGE_SIZE, offset])
}

/** Returns the recording's long-term speech spectrum, for Match my voice. */
export async function measureReferenceSpectrum(
  core: AppCore,
  recordingId: string,
  options: TaskOptions = {}
): Promise<number[]> {
  const { speechLevelsDb, speechDurationMs } = await runWithLease(
    acquireSourceAudio(core, recordingId, scaleProgress(options, 0, 0.7)),
    (source) => readSpeechSpectrum(core, source, scaleProgress(options, 0.7, 1))
  )
  if (speechDurationMs < MIN_SPEECH_DURATION_MS) {
    throw new UserFacingError(
      `speechDurationMs (${speechDurationMs}) is under ${MIN_SPEECH_DURATION_MS}`,
      i18n.t('profiles:match.tooLittleSpeech', { seconds: MIN_SPEECH_DURATION_MS / 1000 })
    )
  }
  return speechLevelsDb.map((levelDb) => Math.round(levelDb * 100) / 100)
}

/** A reference has no effect at tuning 0, so choosing one turns tuning on. */
export function applyReferenceSpectrum(
  settings: SoundSettings,
  referenceSpectrum: number[] | null
): SoundSettings {
  const tuning = referenceSpectrum && settings.tuning === 0 ? 100 : settings.tuning
  return { ...settings, referenceSpectrum, tuning }
}
