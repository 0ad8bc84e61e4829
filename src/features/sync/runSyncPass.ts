import type { AppCore } from '@/features/runtime/appCore'
import { hasErrorCode, ServiceError } from '@/services/serviceError'
import { scaleProgress, type TaskOptions } from '@/services/task'
import { logError } from '@/utils/logError'
import { NewerCloudFormatError, refreshCloudIndex } from './cloud/cloudIndex'
import {
  deleteRetiredCopies,
  isActiveKeyReset,
  RETIRE_ACTIVE_KEY,
  selectRecoveryCode,
} from './cloud/syncKeys'
import { openVault, type Vault } from './cloud/vault'
import type { DownloadDirectory } from './downloadDirectory'
import { pullItems } from './pullItems'
import { deleteObsoleteObjects, pushItems, queueMissingItems } from './pushItems'

const SERVICE_PROBLEMS = ['offline', 'cloud-full', 'cloud-signed-out', 'disk-full'] as const

/** Why a pass did not finish. `reset` means that another phone deleted the cloud copy. */
export type SyncProblem =
  (typeof SERVICE_PROBLEMS)[number] | 'needs-code' | 'needs-update' | 'reset' | 'failed'

interface PassOptions extends TaskOptions {
  downloadDirectory: DownloadDirectory
  /** Called once the key is chosen, before any item is transferred. */
  onKeySelected(): Promise<void>
}

async function pushWithinQuota(core: AppCore, vault: Vault, options: TaskOptions): Promise<void> {
  try {
    await pushItems(core, vault, options)
  } catch (error) {
    if (!hasErrorCode(error, 'cloud-full')) throw error
    // Deleted recordings may hold the space that the queue needs.
    await deleteObsoleteObjects(core, { signal: options.signal })
    await pushItems(core, vault, options)
  }
}

async function exchangeItems(core: AppCore, options: PassOptions): Promise<SyncProblem | null> {
  const { signal, downloadDirectory } = options
  if (!(await core.networkStatus.isOnline())) return 'offline'
  await refreshCloudIndex(core)

  const isReset = await isActiveKeyReset(core.database)
  if (isReset) {
    await core.settings.updateSettings({ isSyncEnabled: false })
    await core.database.executeBatch(RETIRE_ACTIVE_KEY)
  }
  await deleteRetiredCopies(core, scaleProgress(options, 0, 0.01))
  if (!core.settings.state.getState().isSyncEnabled) return isReset ? 'reset' : null

  const recoveryCode = await selectRecoveryCode(core)
  if (!recoveryCode) return 'needs-code'
  await options.onKeySelected()
  const vault = await openVault(core, recoveryCode, signal)

  const pullProblem = await pullItems(
    { core, vault, downloadDirectory },
    scaleProgress(options, 0.01, 0.5)
  ).catch((error: unknown) => {
    // An object that never downloads must not keep this phone's recordings out of the cloud.
    if (hasErrorCode(error, 'failed')) return 'failed' as const
    throw error
  })
  await queueMissingItems(core)
  await pushWithinQuota(core, vault, scaleProgress(options, 0.5, 1))
  await deleteObsoleteObjects(core, { signal })
  if (pullProblem) return pullProblem
  await core.database.executeBatch([
    {
      sql: 'UPDATE sync_keys SET last_synced_at = ? WHERE NOT is_retired',
      parameters: [core.clock.getTimeMs()],
    },
  ])
  return null
}

/** Lists the cloud, merges what is new there, and uploads what it lacks. Safe to stop anywhere. */
export async function runSyncPass(
  core: AppCore,
  options: PassOptions
): Promise<SyncProblem | null> {
  try {
    return await exchangeItems(core, options)
  } catch (error) {
    if (error instanceof NewerCloudFormatError) return 'needs-update'
    // A service's refusal is expected, and shown; anything else is a defect.
    if (!(error instanceof ServiceError)) logError(error)
    return SERVICE_PROBLEMS.find((code) => hasErrorCode(error, code)) ?? 'failed'
  }
}
