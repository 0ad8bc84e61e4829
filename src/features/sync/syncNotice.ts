import type { SyncProblem } from './runSyncPass'
import type { SyncStatus } from './syncEngine'

export type SyncNotice =
  SyncProblem | 'deletion-queued' | 'other-key' | 'damaged' | 'unreadable' | 'unsaved-code'

/** Returns the one thing about sync that the user most needs to know, or null when all is well. */
export function selectSyncNotice(status: SyncStatus, isSyncEnabled: boolean): SyncNotice | null {
  const { problem } = status
  if (!isSyncEnabled) {
    if (problem === null || problem === 'reset') return problem
    if (!status.isCloudDeletionQueued) return null
    return problem === 'cloud-signed-out' ? problem : 'deletion-queued'
  }
  if (problem) return problem
  if (status.hasOtherKey && status.activeKey) return 'other-key'
  if (status.damagedCount > 0) return 'damaged'
  if (status.unreadableCount > 0) return 'unreadable'
  return status.activeKey?.isCodeSaved === false ? 'unsaved-code' : null
}

export type EncryptionState = 'off' | 'preparing' | 'locked' | 'on'

/** `locked` means that the cloud holds data that needs a recovery code. */
export function selectEncryptionState(status: SyncStatus, isSyncEnabled: boolean): EncryptionState {
  if (!isSyncEnabled) return 'off'
  if (status.problem === 'needs-code' || (status.hasOtherKey && status.activeKey)) return 'locked'
  return status.activeKey ? 'on' : 'preparing'
}
