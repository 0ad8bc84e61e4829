import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Card, ListRow, RowGroup } from '@/components'
import {
  STORAGE_CATEGORIES,
  type StorageCategory,
  type StorageUse,
} from '@/features/storage/storageUse'
import { formatFileSize } from '@/i18n/format'
import { type ColorName, radii, spacing, useTheme } from '@/theme'

const CATEGORY_COLORS: Record<StorageCategory, ColorName> = {
  recordings: 'accent',
  recentlyDeleted: 'red',
  cache: 'star',
  database: 'good',
}

interface StorageBreakdownProps {
  storageUse: StorageUse
  onOpenRecentlyDeleted: () => void
}

export function StorageBreakdown({
  storageUse: { bytesByCategory, totalBytes, freeBytes },
  onOpenRecentlyDeleted,
}: StorageBreakdownProps): ReactElement {
  const { t } = useTranslation('settings')
  const { colors } = useTheme()
  const getFill = (category: StorageCategory): { backgroundColor: string } => ({
    backgroundColor: colors[CATEGORY_COLORS[category]],
  })

  return (
    <>
      <Card accessible style={styles.summary}>
        <View style={styles.total}>
          <AppText variant="largeTitle" maxScale={1.6} isTabular>
            {formatFileSize(totalBytes)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('storage.used')}
          </AppText>
        </View>
        <View style={styles.bar}>
          {STORAGE_CATEGORIES.filter((category) => bytesByCategory[category] > 0).map(
            (category) => (
              <View
                key={category}
                style={[styles.part, getFill(category), { flexGrow: bytesByCategory[category] }]}
              />
            )
          )}
        </View>
        <AppText variant="section" weight="regular" color="textSecondary">
          {t('storage.free', { size: formatFileSize(freeBytes) })}
        </AppText>
      </Card>
      <RowGroup>
        {STORAGE_CATEGORIES.map((category) => (
          <ListRow
            key={category}
            leading={<View style={[styles.dot, getFill(category)]} />}
            label={t(`storage.categories.${category}`)}
            value={formatFileSize(bytesByCategory[category])}
            {...(category === 'recentlyDeleted'
              ? { onPress: onOpenRecentlyDeleted }
              : { trailing: <View style={styles.chevronSpace} /> })}
          />
        ))}
      </RowGroup>
    </>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.md, padding: spacing.lg },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: radii.full, overflow: 'hidden' },
  chevronSpace: { width: 16 },
  part: { flexBasis: 4 },
  dot: { width: 10, height: 10, marginHorizontal: spacing.xs, borderRadius: radii.full },
})
