import { UserFacingError } from '@/features/errors/userFacingError'
import { assignProfile } from '@/features/profiles/assignProfile'
import { listProfiles, readProfileOrDefault, type VoiceProfile } from '@/features/profiles/profile'
import {
  findLatestRecordingId,
  findRecording,
  type Recording,
} from '@/features/recordings/recording'
import type { AppRuntime } from '@/features/runtime/appRuntime'
import { i18n } from '@/i18n'
import { ServiceError } from '@/services/serviceError'
import type { RequestAnswer } from '@/services/systemIntegration'
import { exportInFormat, parseExportFormat } from './exportInFormat'
import { isRecorderBusy, type RequestContext } from './requestContext'
import type { RequestOfType } from './systemRequest'

type ActionRequest = RequestOfType<'record' | 'enhance' | 'export'>

export async function handleRecord(
  { runtime, presenter }: RequestContext,
  request: RequestOfType<'record'>
): Promise<RequestAnswer> {
  await requireConsent(runtime, request)
  presenter.startRecorder()
  return {}
}

/** Answers once the render is queued: the job queue finishes it, also after a relaunch. */
export async function handleEnhance(
  { runtime, presenter }: RequestContext,
  request: RequestOfType<'enhance'>
): Promise<RequestAnswer> {
  requireIdleRecorder(runtime)
  const { id: recordingId, title } = await resolveRecording(runtime, request.recordingId)
  const profile = await resolveProfile(runtime, request.profileName)
  await requireConsent(runtime, request, { title, profileName: profile.name })
  await assignProfile(runtime, [recordingId], profile.id)
  presenter.openRecording(recordingId)
  return { recordingId }
}

export async function handleExport(
  { runtime, presenter }: RequestContext,
  request: RequestOfType<'export'>
): Promise<RequestAnswer> {
  requireIdleRecorder(runtime)
  const format = parseExportFormat(request.format)
  const { id: recordingId, title } = await resolveRecording(runtime, request.recordingId)
  await requireConsent(runtime, request, { title })
  presenter.showMessage(i18n.t('automation:exporting', { title }))
  const file = await exportInFormat(runtime, recordingId, format)
  if (request.origin === 'system') return { recordingId, filePath: file.path }

  // Another app gets the file only if the user picks that app in the share sheet.
  await runtime.shareSheet.shareFiles([file])
  return {}
}

async function requireConsent(
  { alerts }: AppRuntime,
  { id, type, origin }: ActionRequest,
  { title = '', profileName = '' } = {}
): Promise<void> {
  if (origin === 'system') return
  const isConfirmed = await alerts.requestConfirmation({
    title: i18n.t(`automation:confirm.${type}Title`),
    message: i18n.t(`automation:confirm.${type}Message`, { title, profileName }),
    confirmLabel: i18n.t(`automation:confirm.${type}Action`),
    cancelLabel: i18n.t('cancel'),
    isDestructive: false,
  })
  if (!isConfirmed) throw new ServiceError('cancelled', `The user declined request (${id})`)
}

function requireIdleRecorder(runtime: AppRuntime): void {
  if (!isRecorderBusy(runtime)) return
  throw new UserFacingError('The recorder is busy', i18n.t('automation:errors.busyRecording'))
}

async function resolveRecording(
  { database }: AppRuntime,
  requestedId = 'latest'
): Promise<Recording> {
  const normalizedId = requestedId.toLowerCase()
  const recordingId =
    normalizedId === 'latest' ? await findLatestRecordingId(database) : normalizedId
  if (recordingId === null) {
    throw new UserFacingError('The library is empty', i18n.t('automation:errors.noRecordings'))
  }
  const recording = await findRecording(database, recordingId)
  if (recording?.deletedAt === null) return recording
  throw new UserFacingError(
    `recordingId (${recordingId}) is unknown or deleted`,
    i18n.t('automation:errors.unknownRecording')
  )
}

async function resolveProfile(
  { database }: AppRuntime,
  profileName: string | undefined
): Promise<VoiceProfile> {
  if (profileName === undefined) return readProfileOrDefault(database, null)
  const foldCase = (name: string): string => name.normalize('NFC').toLowerCase()
  const profiles = await listProfiles(database)
  const profile = profiles.find(({ name }) => foldCase(name) === foldCase(profileName))
  if (profile) return profile
  throw new UserFacingError(
    `profileName (${profileName}) is unknown`,
    i18n.t('automation:errors.unknownProfile', { profileName })
  )
}
