import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Button,
  EmptyState,
  FloatingCard,
  type IconName,
  Introduction,
  Screen,
  ScreenHeader,
  Spinner,
} from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useSetting } from '@/features/settings/useSetting'
import { markRecoveryCodeSaved, setSyncEnabled } from '@/features/sync/syncActions'
import { SyncBanner } from '@/features/sync/SyncBanner'
import { type EncryptionState, selectEncryptionState } from '@/features/sync/syncNotice'
import { useSyncStatus } from '@/features/sync/useSyncStatus'
import type { ScreenProps } from '@/navigation/routes'
import { spacing } from '@/theme'
import { JoinForm } from './components/JoinForm'
import { RecoveryCodeCard } from './components/RecoveryCodeCard'

const ICONS: Record<EncryptionState, IconName> = {
  off: 'shield',
  preparing: 'shield-ellipsis',
  locked: 'key-round',
  on: 'shield-check',
}

export function EncryptionScreen({ navigation }: ScreenProps<'Encryption'>): ReactElement {
  const { t } = useTranslation('sync')
  const runtime = useRuntime()
  const showError = useErrorToast()
  const isSyncEnabled = useSetting('isSyncEnabled')
  const state = useSyncStatus((status) => selectEncryptionState(status, isSyncEnabled))
  const keyId = useSyncStatus(({ activeKey }) => activeKey?.keyId)
  const isCodeSaved = useSyncStatus(({ activeKey }) => activeKey?.isCodeSaved === true)
  const hasProblem = useSyncStatus(({ problem }) => problem !== null)

  const [hasFocusedCode, setHasFocusedCode] = useState(false)
  const message = t(`encryption.${state}.message`, { provider: runtime.cloudStore.providerName })

  /** The user may have left while the work ran. */
  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack()
  }

  async function confirmCodeSaved(): Promise<void> {
    await markRecoveryCodeSaved(runtime).then(closeScreen, showError)
  }

  function renderFooter(): ReactElement | undefined {
    if (state === 'off') {
      const turnSyncOn = (): Promise<void> => setSyncEnabled(runtime, true).catch(showError)
      return (
        <FloatingCard direction="column">
          <Button label={t('encryption.turnOn')} onPress={turnSyncOn} />
        </FloatingCard>
      )
    }
    if (state !== 'on' || isCodeSaved) return undefined
    return (
      <FloatingCard direction="column">
        <Button icon="check" label={t('encryption.saved')} onPress={confirmCodeSaved} />
      </FloatingCard>
    )
  }

  return (
    <Screen
      isScrollable
      avoidsKeyboard
      header={<ScreenHeader title={t('encryption.title')} onBack={() => navigation.goBack()} />}
      footer={renderFooter()}
    >
      {/* The short form keeps the code's field above the keyboard. */}
      {state === 'locked' && hasFocusedCode ? (
        <Introduction style={styles.shortIntroduction}>{message}</Introduction>
      ) : (
        <EmptyState
          icon={ICONS[state]}
          title={t(`encryption.${state}.title`)}
          message={message}
          style={styles.introduction}
        />
      )}
      {state === 'preparing' && (hasProblem ? <SyncBanner /> : <Spinner />)}
      {state === 'locked' && (
        <JoinForm onFocus={() => setHasFocusedCode(true)} onJoined={closeScreen} />
      )}
      {state !== 'preparing' && keyId && (
        <RecoveryCodeCard
          key={keyId}
          keyId={keyId}
          isInitiallyShown={!isCodeSaved && state === 'on'}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  shortIntroduction: { marginBottom: spacing.lg },
  introduction: { flexGrow: 0, paddingHorizontal: spacing.sm },
})
