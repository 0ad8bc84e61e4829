import { UserFacingError } from '@/features/errors/userFacingError'
import { i18n } from '@/i18n'
import type { AudioOutput } from '@/services/audioOutput'

/** A player yields to whatever comes next. A capture never yields. */
export type FocusOwner = { kind: 'player'; onFocusLost(): void } | { kind: 'capture' }

const ownersByOutput = new WeakMap<AudioOutput, FocusOwner>()

/** Makes `owner` the only user of the audio session. Throws while another capture runs. */
export function claimAudioFocus(output: AudioOutput, owner: FocusOwner): void {
  const previousOwner = ownersByOutput.get(output)
  if (previousOwner === owner) return
  if (previousOwner?.kind === 'capture') {
    throw new UserFacingError('A capture holds the audio focus', i18n.t('playback:microphoneInUse'))
  }
  previousOwner?.onFocusLost()
  ownersByOutput.set(output, owner)
}

export function releaseAudioFocus(output: AudioOutput, owner: FocusOwner): void {
  if (hasAudioFocus(output, owner)) ownersByOutput.delete(output)
}

export function hasAudioFocus(output: AudioOutput, owner: FocusOwner): boolean {
  return ownersByOutput.get(output) === owner
}
