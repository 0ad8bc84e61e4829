import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Icon, type IconName } from '@/components'
import type { BatchItem } from '@/features/batch/batch'
import { useJobProgress } from '@/features/jobs/useJobProgress'
import { itemRowStyle } from '@/features/library/ItemSummary'
import { ProgressLine } from '@/features/library/ProgressLine'
import { ProfileTile } from '@/features/profiles/ProfileTile'
import { type ColorName } from '@/theme'

const STATUS_MARKS: Partial<Record<BatchItem['status'], { name: IconName; color: ColorName }>> = {
  waiting: { name: 'clock', color: 'textTertiary' },
  done: { name: 'circle-check', color: 'good' },
  failed: { name: 'circle-alert', color: 'red' },
  cancelled: { name: 'circle-minus', color: 'textTertiary' },
}

export function BatchItemRow({ item }: { item: BatchItem }): ReactElement {
  const { t } = useTranslation(['batch', 'playback'])
  const { id, title, profileName, presetId, status, errorCode } = item
  const progressFraction = useJobProgress('render', id)
  const mark = STATUS_MARKS[status]

  function renderStatus(): ReactElement {
    if (status === 'rendering') {
      return <ProgressLine label={t('playback:enhancing')} fraction={progressFraction ?? 0} />
    }
    if (status === 'failed') {
      return (
        <AppText variant="secondary" color="redText">
          {t(`causes.${errorCode ?? 'failed'}`)}
        </AppText>
      )
    }
    return (
      <AppText variant="secondary" color="textSecondary">
        {[t(`status.${status}`), profileName].filter(Boolean).join(' • ')}
      </AppText>
    )
  }

  return (
    <View accessible style={itemRowStyle}>
      <ProfileTile presetId={presetId} />
      <View style={styles.fill}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {renderStatus()}
      </View>
      {mark && <Icon {...mark} size={22} />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
