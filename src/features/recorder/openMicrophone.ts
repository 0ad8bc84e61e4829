import { UserFacingError } from '@/features/errors/userFacingError'
import { claimAudioFocus, releaseAudioFocus, type FocusOwner } from '@/features/playback/audioFocus'
import type { AppCore } from '@/features/runtime/appCore'
import { i18n } from '@/i18n'
import type { CaptureRequest, CaptureSession } from '@/services/audioCapture'

export class MicrophoneDeniedError extends UserFacingError {
  constructor() {
    super('The microphone permission is denied', i18n.t('recorder:permission.message'))
  }
}

export async function requireMicrophonePermission({ audioCapture }: AppCore): Promise<void> {
  if (!(await audioCapture.requestPermission())) throw new MicrophoneDeniedError()
}

/** Starts a capture. Playback and jobs are held until its session stops. */
export async function openMicrophone(
  core: AppCore,
  request: CaptureRequest
): Promise<CaptureSession> {
  const focusOwner: FocusOwner = { kind: 'capture' }
  claimAudioFocus(core.audioOutput, focusOwner)
  const resumeJobs = core.jobQueue.pauseJobs()
  function releaseHolds(): void {
    releaseAudioFocus(core.audioOutput, focusOwner)
    resumeJobs()
  }

  try {
    const session = await core.audioCapture.startCapture(request)
    return { ...session, stop: () => session.stop().finally(releaseHolds) }
  } catch (error) {
    releaseHolds()
    throw new UserFacingError(
      `startCapture failed: ${String(error)}`,
      i18n.t('recorder:microphoneUnavailable')
    )
  }
}
