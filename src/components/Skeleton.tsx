import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { radii, spacing, useTheme } from '@/theme'

interface SkeletonProps {
  width?: DimensionValue
  height?: number
  radius?: number
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.badge,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme()
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.inset }} />
}

interface SkeletonRowsProps {
  rowCount?: number
  style?: StyleProp<ViewStyle>
}

/** The loading state of a list whose rows have a tile and two lines of text. */
export function SkeletonRows({ rowCount = 4, style }: SkeletonRowsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} radius={radii.control} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? 170 : 140} />
            <Skeleton width={100} height={12} />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 11 },
  lines: { gap: spacing.sm },
})
