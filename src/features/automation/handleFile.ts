import { UserFacingError } from '@/features/errors/userFacingError'
import { PROFILE_FILE_EXTENSION } from '@/features/profiles/profileFile'
import { importProfileFile } from '@/features/profiles/profileTransfer'
import { i18n } from '@/i18n'
import type { SettingsStorage } from '@/services/environment'
import type { RequestAnswer } from '@/services/systemIntegration'
import type { RequestContext } from './requestContext'
import type { RequestOfType } from './systemRequest'

const MAX_ATTEMPT_COUNT = 3
const PROFILE_NAME_PATTERN = new RegExp(`\\.(${PROFILE_FILE_EXTENSION}|json)$`, 'i')

export function isProfileFile({ fileName, mimeType }: RequestOfType<'file'>): boolean {
  return PROFILE_NAME_PATTERN.test(fileName) || mimeType === 'application/json'
}

export async function handleFile(
  { runtime, presenter }: RequestContext,
  request: RequestOfType<'file'>
): Promise<RequestAnswer> {
  const { id, fileName, sizeBytes = null, attachmentUri } = request
  if (request.isUnreadable) {
    throw new UserFacingError(
      `Native code could not copy the file of request (${id})`,
      i18n.t('automation:errors.unreadableFile', { fileName })
    )
  }
  const file = { name: fileName, sizeBytes, uri: attachmentUri }

  if (isProfileFile(request)) {
    const { name } = await importProfileFile(runtime, file)
    presenter.openProfiles()
    presenter.showMessage(i18n.t('profiles:imported', { name }))
    return {}
  }

  // The Library shows the import's progress, and the reason for a refusal.
  presenter.openLibrary()
  // With the request's id as its own, a recording that was saved just before a kill is not added twice.
  await runWithAttemptLimit(runtime.settingsStorage, id, () =>
    runtime.importQueue.importFiles([{ ...file, recordingId: id.toLowerCase() }])
  )
  return {}
}

/** A request stays queued when the process dies, so a file that crashes it would do so at every launch. */
async function runWithAttemptLimit(
  storage: SettingsStorage,
  requestId: string,
  work: () => Promise<unknown>
): Promise<void> {
  const key = `requestAttempts.${requestId}`
  const attemptCount = Number(await storage.getItem(key))
  try {
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      throw new UserFacingError(
        `attemptCount (${attemptCount}) of request (${requestId}) has reached the limit`,
        i18n.t('automation:errors.interrupted')
      )
    }
    await storage.setItem(key, String(attemptCount + 1))
    await work()
  } finally {
    await storage.removeItem(key)
  }
}
