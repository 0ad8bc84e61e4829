import { usePreventRemove } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Button, ProgressBar, useToast } from '@/components'
import { spacing } from '@/theme'

interface ExportProgressProps {
  fraction: number
  onCancel: () => void
}

/** While it is mounted the sheet stays open, so that a stray tap or swipe loses no work. */
export function ExportProgress({ fraction, onCancel }: ExportProgressProps): ReactElement {
  const { t } = useTranslation(['export', 'common'])
  const { showToast } = useToast()
  usePreventRemove(true, () => showToast({ message: t('stillExporting') }))

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="secondary" weight="medium" maxScale={1.5}>
          {t('progress')}
        </AppText>
        <ProgressBar label={t('progress')} fraction={fraction} />
      </View>
      <Button variant="neutral" label={t('common:cancel')} onPress={onCancel} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
})
