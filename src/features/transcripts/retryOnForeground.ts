import { JSON_LIST, queryNumber, queryStrings } from '@/database/rows'
import type { AppCore } from '@/features/runtime/appCore'
import type { Unsubscribe } from '@/services/task'
import { logError } from '@/utils/logError'
import { findClosestLanguage, getDefaultLanguageTag } from './languages'
import { retryMissingTranscripts } from './requestTranscription'
import type { TranscriptionFailure } from './transcriptionStatus'

const FAILED_JOBS = `
  SELECT 'transcribe' AS kind, recording_id FROM transcription_requests WHERE failure = 'failed'
  UNION ALL SELECT 'suggest', recording_id FROM suggestions WHERE kind = 'failure'`

function listFailedJobKeys({ database }: AppCore): Promise<string[]> {
  return queryStrings(database, `SELECT kind || recording_id AS value FROM (${FAILED_JOBS})`)
}

async function retryNewFailures(core: AppCore, earlierKeys: string[]): Promise<void> {
  await core.database.executeBatch([
    {
      sql: `INSERT OR IGNORE INTO jobs (kind, recording_id)
            SELECT kind, recording_id FROM (${FAILED_JOBS})
            WHERE kind || recording_id NOT IN ${JSON_LIST}`,
      parameters: [JSON.stringify(earlierKeys)],
    },
  ])
}

async function retryResolvedFailures(core: AppCore): Promise<void> {
  const { database, transcriber } = core
  const hasFailure = async (failure: TranscriptionFailure): Promise<boolean> => {
    const sql = 'SELECT count(*) FROM transcription_requests WHERE failure = ?'
    return (await queryNumber(database, sql, [failure])) > 0
  }
  if ((await hasFailure('permission-denied')) && (await transcriber.hasPermission())) {
    await retryMissingTranscripts(database, 'permission-denied')
  }
  if (await hasFailure('model-missing')) {
    const languages = await transcriber.listLanguages()
    const language = findClosestLanguage(languages, getDefaultLanguageTag(core))
    if (language?.isInstalled) await retryMissingTranscripts(database, 'model-missing')
  }
}

/**
 * When the app returns to the foreground, queues the transcriptions and suggestions that failed in
 * the background, where the system can refuse its models, and the transcriptions whose permission
 * or model has arrived since, which it also does at launch. A job that failed in the foreground
 * waits for the user's retry.
 */
export function retrySpeechJobsOnForeground(core: AppCore): Unsubscribe {
  let pendingEarlierKeys: Promise<string[]> | null = null

  async function handleChange(isInForeground: boolean): Promise<void> {
    if (!isInForeground) {
      await (pendingEarlierKeys ??= listFailedJobKeys(core))
      return
    }
    const earlierKeys = pendingEarlierKeys
    pendingEarlierKeys = null
    if (earlierKeys) await retryNewFailures(core, await earlierKeys)
    await retryResolvedFailures(core)
  }

  retryResolvedFailures(core).catch(logError)
  return core.appLifecycle.subscribeToForeground((isInForeground) => {
    handleChange(isInForeground).catch(logError)
  })
}
