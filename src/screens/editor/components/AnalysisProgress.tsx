import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, ProgressBar, Skeleton } from '@/components'
import { radii, SCREEN_MARGIN, spacing } from '@/theme'

export function AnalysisProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation('editor')
  return (
    <View style={styles.container}>
      <Skeleton width={120} height={32} />
      <Skeleton width={200} height={14} />
      <Skeleton width="100%" height={200} radius={radii.card} />
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('analyzing')}
      </AppText>
      <View style={styles.progress}>
        <ProgressBar label={t('analyzing')} fraction={fraction} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: SCREEN_MARGIN,
  },
  progress: { width: 200 },
})
