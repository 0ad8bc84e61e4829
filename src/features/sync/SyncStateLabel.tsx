import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components'
import type { Recording } from '@/features/recordings/recording'
import { useSyncStatus } from './useSyncStatus'

const BADGES = {
  waiting: { icon: 'wifi-off', tone: 'warning' },
  uploading: { icon: 'cloud-upload', tone: 'neutral' },
  synced: { icon: 'cloud-check', tone: 'neutral' },
  error: { icon: 'cloud-alert', tone: 'red' },
} as const

/** A badge for one recording. Renders nothing while sync is off. */
export function SyncStateLabel({ syncState }: Pick<Recording, 'syncState'>): ReactElement | null {
  const { t } = useTranslation('sync')
  const isOffline = useSyncStatus(({ problem }) => problem === 'offline')
  if (syncState === 'local') return null

  const state = syncState === 'uploading' && isOffline ? 'waiting' : syncState
  return <Badge label={t(`states.${state}`)} {...BADGES[state]} />
}
