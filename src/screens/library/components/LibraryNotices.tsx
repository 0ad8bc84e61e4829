import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Banner } from '@/components'
import { useBatch } from '@/features/batch/useBatch'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { SyncBanner } from '@/features/sync/SyncBanner'
import { SCREEN_MARGIN, spacing } from '@/theme'
import { ImportRow } from './ImportRow'

/** What stands above the recordings: the state of sync, an unfinished batch, and imports. */
export function LibraryNotices(): ReactElement {
  const { t } = useTranslation('library')
  const navigation = useNavigation()
  const importItems = useStore(useRuntime().importQueue.items)
  const { data: batch } = useBatch()

  return (
    <>
      <SyncBanner style={styles.banner} />
      {batch && (batch.isRunning || batch.failedCount > 0) && (
        <Banner
          tone={batch.isRunning ? 'information' : 'warning'}
          icon="layers"
          message={t('batchProgress', { doneCount: batch.doneCount, count: batch.totalCount })}
          actionLabel={t('showBatch')}
          onAction={() => navigation.navigate('BatchApply')}
          style={styles.banner}
        />
      )}
      {importItems.map((item) => (
        <ImportRow key={item.id} item={item} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm, marginHorizontal: SCREEN_MARGIN },
})
