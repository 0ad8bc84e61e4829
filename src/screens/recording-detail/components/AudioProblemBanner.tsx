import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { describeError, UserFacingError } from '@/features/errors/userFacingError'
import type { Player } from '@/features/playback/Player'
import { usePlayerState } from '@/features/playback/usePlayer'
import type { RecordingAudioState } from '@/features/playback/useRecordingAudio'
import type { Recording } from '@/features/recordings/recording'
import { hasErrorCode } from '@/services/serviceError'

interface AudioProblemBannerProps {
  recording: Recording
  audio: RecordingAudioState
  player: Player
}

/** Names the most serious reason why the original or the enhanced side cannot be heard. */
export function AudioProblemBanner({
  recording,
  audio: { originalError, enhancedError, retryLoading },
  player,
}: AudioProblemBannerProps): ReactElement | null {
  const { t } = useTranslation(['detail', 'common'])
  const showError = useErrorToast()
  const playerError = usePlayerState(player, (state) => state.error)

  function describeProblem(): string | null {
    if (hasErrorCode(originalError, 'file-not-found')) return t('problem.missingFile')
    if (hasErrorCode(originalError, 'disk-full')) return describeError(originalError)
    if (originalError) return t('problem.undecodable')
    if (playerError instanceof UserFacingError) return describeError(playerError)
    if (playerError) return t('problem.playbackStopped')
    if (recording.enhanceErrorCode === 'disk-full' || hasErrorCode(enhancedError, 'disk-full')) {
      return t('problem.waitingForSpace')
    }
    return recording.enhanceState === 'failed' || enhancedError ? t('problem.renderFailed') : null
  }

  const message = describeProblem()
  if (message === null) return null
  return (
    <Banner
      tone={originalError ? 'error' : 'warning'}
      message={message}
      actionLabel={t('common:retry')}
      onAction={() => retryLoading().catch(showError)}
    />
  )
}
