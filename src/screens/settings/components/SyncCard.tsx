import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ListRow, RowGroup, Spinner, SwitchRow } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useSetting } from '@/features/settings/useSetting'
import { setSyncEnabled } from '@/features/sync/syncActions'
import { SyncBanner } from '@/features/sync/SyncBanner'
import { selectEncryptionState } from '@/features/sync/syncNotice'
import { useSyncStatus } from '@/features/sync/useSyncStatus'
import { formatDayAndTime, formatPercent } from '@/i18n/format'
import { spacing } from '@/theme'

function SyncNowRow(): ReactElement {
  const { t } = useTranslation('sync')
  const { syncEngine, clock } = useRuntime()
  const { progressFraction, queuedCount, incompleteCount, activeKey } = useSyncStatus(
    (status) => status
  )

  function describeStatus(): string {
    if (queuedCount > 0 && progressFraction === null)
      return t('status.queued', { count: queuedCount })
    if (progressFraction !== null || !activeKey?.lastSyncedAt) {
      return t('status.syncing', { percent: formatPercent(progressFraction ?? 0) })
    }
    if (incompleteCount > 0) return t('status.incomplete', { count: incompleteCount })
    return t('status.upToDate', {
      time: formatDayAndTime(activeKey.lastSyncedAt, clock.getTimeMs()),
    })
  }

  return (
    <ListRow
      icon="refresh-cw"
      label={t('status.syncNow')}
      description={describeStatus()}
      trailing={progressFraction === null ? null : <Spinner isDecorative />}
      onPress={syncEngine.syncNow}
    />
  )
}

export function SyncCard({ onOpenEncryption }: { onOpenEncryption: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'sync'])
  const runtime = useRuntime()
  const showError = useErrorToast()
  const isSyncEnabled = useSetting('isSyncEnabled')
  const hasProblem = useSyncStatus(({ problem }) => problem !== null)
  const encryptionState = useSyncStatus((status) => selectEncryptionState(status, isSyncEnabled))
  const isCodeSaved = useSyncStatus(({ activeKey }) => activeKey?.isCodeSaved === true)

  async function toggleSync(isOn: boolean): Promise<void> {
    await setSyncEnabled(runtime, isOn)
    // Set-up continues there: it shows a new recovery code, or asks for the existing one.
    if (isOn && !isCodeSaved) onOpenEncryption()
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="cloud"
        label={t('syncWith', { provider: runtime.cloudStore.providerName })}
        isOn={isSyncEnabled}
        onChange={(isOn) => toggleSync(isOn).catch(showError)}
      />
      {isSyncEnabled && !hasProblem && <SyncNowRow />}
      <View>
        <ListRow
          icon="shield-check"
          label={t('sync:encryption.title')}
          value={t(`sync:encryption.values.${encryptionState}`)}
          onPress={onOpenEncryption}
        />
        <SyncBanner style={styles.banner} />
      </View>
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.md },
})
