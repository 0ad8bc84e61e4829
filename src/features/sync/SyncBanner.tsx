import { useNavigation } from '@react-navigation/native'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'
import { Banner } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useSetting } from '@/features/settings/useSetting'
import { openCloudAccount, repairDamagedObjects } from './syncActions'
import { selectSyncNotice, type SyncNotice } from './syncNotice'
import { useSyncStatus } from './useSyncStatus'

type NoticeProps = Omit<ComponentProps<typeof Banner>, 'message'>

interface SyncBannerProps {
  style?: StyleProp<ViewStyle>
}

/** Shows what keeps sync from finishing, with a way forward. Renders nothing when all is well. */
export function SyncBanner({ style }: SyncBannerProps): ReactElement | null {
  const { t } = useTranslation(['sync', 'common'])
  const runtime = useRuntime()
  const navigation = useNavigation()
  const showError = useErrorToast()
  const isSyncEnabled = useSetting('isSyncEnabled')
  const notice = useSyncStatus((status) => selectSyncNotice(status, isSyncEnabled))
  const count = useSyncStatus((status) => status.damagedCount || status.unreadableCount)
  if (!notice) return null

  const retryProps = { actionLabel: t('common:retry'), onAction: runtime.syncEngine.syncNow }
  const enterCodeProps: NoticeProps = {
    icon: 'key-round',
    actionLabel: t('actions.enterCode'),
    onAction: () => navigation.navigate('Encryption'),
  }
  const propsByNotice: Record<SyncNotice, NoticeProps> = {
    offline: { icon: 'wifi-off' },
    'cloud-full': {
      icon: 'cloud-alert',
      actionLabel: t('actions.manageStorage'),
      onAction: () => openCloudAccount(runtime, 'manage-storage').catch(showError),
    },
    'cloud-signed-out': {
      icon: 'cloud-off',
      actionLabel: t('actions.signIn'),
      onAction: () => openCloudAccount(runtime, 'sign-in').catch(showError),
    },
    'disk-full': {
      icon: 'hard-drive',
      actionLabel: t('actions.freeSpace'),
      onAction: () => navigation.navigate('Storage'),
    },
    'needs-code': enterCodeProps,
    'other-key': enterCodeProps,
    'unsaved-code': { ...enterCodeProps, tone: 'information', actionLabel: t('actions.showCode') },
    'needs-update': { icon: 'circle-arrow-up' },
    reset: {
      tone: 'information',
      onDismiss: () => runtime.syncEngine.status.setState({ problem: null }),
    },
    'deletion-queued': { tone: 'information', icon: 'clock', ...retryProps },
    damaged: {
      tone: 'error',
      actionLabel: t('actions.repair'),
      onAction: () => repairDamagedObjects(runtime).catch(showError),
    },
    unreadable: { tone: 'error', ...retryProps },
    failed: retryProps,
  }

  const message = t(`notices.${notice}`, { provider: runtime.cloudStore.providerName, count })
  return <Banner message={message} style={style} {...propsByNotice[notice]} />
}
