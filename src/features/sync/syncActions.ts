import { queryStrings } from '@/database/rows'
import { UserFacingError } from '@/features/errors/userFacingError'
import type { AppRuntime } from '@/features/runtime/appRuntime'
import { i18n } from '@/i18n'
import { ServiceError } from '@/services/serviceError'
import { deleteCloudObjects, refreshCloudIndex } from './cloud/cloudIndex'
import { parseRecoveryCode, RECOVERY_CODE_LENGTH } from './cloud/recoveryCode'
import { activateKey, findActiveKey, listCloudKeyIds } from './cloud/syncKeys'
import { computeKeyId } from './cloud/vault'

/** Turning sync off keeps the cloud copy and the key. */
export async function setSyncEnabled(runtime: AppRuntime, isSyncEnabled: boolean): Promise<void> {
  if (isSyncEnabled && (await runtime.networkStatus.isOnline())) {
    await runtime.cloudStore.requestAccess()
  }
  await runtime.syncEngine.runPaused(() => runtime.settings.updateSettings({ isSyncEnabled }))
}

export async function markRecoveryCodeSaved({ database, syncEngine }: AppRuntime): Promise<void> {
  const sql = 'UPDATE sync_keys SET is_code_saved = 1 WHERE NOT is_retired'
  await database.executeBatch([{ sql }])
  // A first upload can run for hours, and the engine reads the key only between passes.
  syncEngine.status.setState({ activeKey: await findActiveKey(database) })
}

export async function openCloudAccount(
  runtime: AppRuntime,
  purpose: 'sign-in' | 'manage-storage'
): Promise<void> {
  await runtime.cloudStore.openAccount(purpose)
  await runtime.syncEngine.syncNow()
}

async function listCurrentKeyIds(runtime: AppRuntime): Promise<string[]> {
  if (!(await runtime.networkStatus.isOnline())) {
    throw new UserFacingError('The cloud cannot be listed offline', i18n.t('sync:errors.offline'))
  }
  await refreshCloudIndex(runtime)
  return listCloudKeyIds(runtime.database)
}

/** Tells whether this phone holds everything that the cloud has under the active key. */
async function hasMergedCloudCopy({ syncEngine }: AppRuntime): Promise<boolean> {
  await syncEngine.syncNow()
  const { problem, incompleteCount, damagedCount, unreadableCount } = syncEngine.status.getState()
  return problem === null && incompleteCount + damagedCount + unreadableCount === 0
}

/**
 * Syncs with the data that `typedCode` opens. A cloud copy under this phone's previous key is
 * deleted only if the phone holds all of it, and so uploads it under the new key.
 */
export async function joinWithRecoveryCode(runtime: AppRuntime, typedCode: string): Promise<void> {
  const { syncEngine, cloudStore } = runtime
  const recoveryCode = parseRecoveryCode(typedCode)
  if (!recoveryCode) {
    throw new UserFacingError(
      `typedCode does not hold ${RECOVERY_CODE_LENGTH} base 32 characters`,
      i18n.t('sync:errors.malformedCode', { length: RECOVERY_CODE_LENGTH })
    )
  }
  const keyId = await computeKeyId(runtime.cipher, recoveryCode)
  if (!(await syncEngine.runPaused(() => listCurrentKeyIds(runtime))).includes(keyId)) {
    throw new UserFacingError(
      `The cloud has no object of keyId (${keyId})`,
      i18n.t('sync:errors.wrongCode', { provider: cloudStore.providerName })
    )
  }

  const previousKey = await findActiveKey(runtime.database)
  const retiresPreviousKey =
    previousKey !== null &&
    previousKey.keyId !== keyId &&
    runtime.settings.state.getState().isSyncEnabled &&
    (await hasMergedCloudCopy(runtime))
  await syncEngine.runPaused(async () => {
    await activateKey(runtime, recoveryCode, { isCodeSaved: true, retiresPreviousKey })
    await runtime.settings.updateSettings({ isSyncEnabled: true })
    syncEngine.status.setState({ problem: null })
  })
}

/** For a lost recovery code: once the user confirms, erases the cloud data that no key here opens. */
export async function eraseUnreadableCloudData(runtime: AppRuntime): Promise<void> {
  const provider = runtime.cloudStore.providerName
  const isConfirmed = await runtime.alerts.requestConfirmation({
    title: i18n.t('sync:erase.title', { provider }),
    message: i18n.t('sync:erase.message', { provider }),
    confirmLabel: i18n.t('sync:erase.confirm'),
    cancelLabel: i18n.t('common:cancel'),
    isDestructive: true,
  })
  if (!isConfirmed) return

  await runtime.syncEngine.runPaused(async () => {
    const statements = []
    for (const keyId of await listCurrentKeyIds(runtime)) {
      if (await runtime.keyStore.readKey(keyId)) continue
      const sql = 'INSERT OR REPLACE INTO sync_keys (key_id, is_retired) VALUES (?, 1)'
      statements.push({ sql, parameters: [keyId] })
    }
    await runtime.database.executeBatch(statements)
    runtime.syncEngine.status.setState({ problem: null })
  })
}

/**
 * Downloads the damaged objects again. If they still fail and the user confirms, it deletes them,
 * so that any phone that holds the items uploads them again.
 */
export async function repairDamagedObjects(runtime: AppRuntime): Promise<void> {
  const { syncEngine, database, cloudStore } = runtime
  await syncEngine.syncNow()
  const { damagedCount, problem } = syncEngine.status.getState()
  if (problem === 'offline') throw new ServiceError('offline', 'The cloud cannot be read offline')
  if (damagedCount === 0) return

  const isConfirmed = await runtime.alerts.requestConfirmation({
    title: i18n.t('sync:repair.title'),
    message: i18n.t('sync:repair.message', { provider: cloudStore.providerName }),
    confirmLabel: i18n.t('sync:repair.confirm'),
    cancelLabel: i18n.t('common:cancel'),
    isDestructive: true,
  })
  if (!isConfirmed) return
  await syncEngine.runPaused(async () => {
    const sql = 'SELECT damaged_name AS value FROM cloud_objects WHERE damaged_name IS NOT NULL'
    await deleteCloudObjects(runtime, await queryStrings(database, sql), {})
  })
  await syncEngine.syncNow()
}
