import { expect, it } from 'vitest'
import type { SyncStatus } from './syncEngine'
import { selectEncryptionState, selectSyncNotice } from './syncNotice'
import { EMPTY_SYNC_SUMMARY } from './syncSummary'

const activeKey = { keyId: 'key', isCodeSaved: true, lastSyncedAt: 1 }
const HEALTHY_STATUS = { ...EMPTY_SYNC_SUMMARY, activeKey, progressFraction: null, problem: null }

it.each<[Partial<SyncStatus>, boolean, string | null]>([
  [{ queuedCount: 3 }, true, null],
  [{ problem: 'offline', damagedCount: 1 }, true, 'offline'],
  [{ activeKey: { ...activeKey, isCodeSaved: false } }, true, 'unsaved-code'],
  [{ damagedCount: 1 }, false, null],
  [{ problem: 'reset' }, false, 'reset'],
  [{ problem: 'offline', isCloudDeletionQueued: true }, false, 'deletion-queued'],
  [{ problem: 'cloud-signed-out', isCloudDeletionQueued: true }, false, 'cloud-signed-out'],
])('for %j and isSyncEnabled %s, the notice is %s', (changes, isSyncEnabled, expectedNotice) => {
  expect(selectSyncNotice({ ...HEALTHY_STATUS, ...changes }, isSyncEnabled)).toBe(expectedNotice)
})

it.each<[Partial<SyncStatus>, string]>([
  [{}, 'on'],
  [{ activeKey: null, problem: 'offline' }, 'preparing'],
  [{ activeKey: null, problem: 'needs-code' }, 'locked'],
  [{ hasOtherKey: true }, 'locked'],
])('for %j, the encryption state is %s', (changes, expectedState) => {
  expect(selectEncryptionState({ ...HEALTHY_STATUS, ...changes }, true)).toBe(expectedState)
})
