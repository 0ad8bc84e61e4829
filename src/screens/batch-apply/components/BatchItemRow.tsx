import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Icon, ProgressBar, type IconName } from '@/components'
import type { BatchItem } from '@/features/batch/batch'
import { useJobProgress } from '@/features/jobs/useJobProgress'
import { itemRowStyle } from '@/features/library/ItemSummary'
import { ProfileTile } from '@/features/profiles/ProfileTile'
import { spacing, type ColorName } from '@/theme'

const STATUS_MARKS: Partial<Record<BatchItem['status'], { name: IconName; color: ColorName }>> = {
  waiting: { name: 'clock', color: 'textTertiary' },
  done: { name: 'circle-check', color: 'good' },
  failed: { name: 'circle-alert', color: 'red' },
  cancelled: { name: 'circle-minus', color: 'textTertiary' },
}

export function BatchItemRow({ item }: { item: BatchItem }): ReactElement {
  const { t } = useTranslation('batch')
  const { id, title, profileName, presetId, status, errorCode } = item
  const progressFraction = useJobProgress('render', id)
  const mark = STATUS_MARKS[status]

  function renderStatus(): ReactElement {
    if (status === 'rendering') {
      return (
        <View style={styles.progress}>
          <AppText variant="secondary" color="accentText">
            {t('status.rendering')}
          </AppText>
          <ProgressBar label={title} fraction={progressFraction ?? 0} style={styles.fill} />
        </View>
      )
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
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
