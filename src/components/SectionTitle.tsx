import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { spacing } from '@/theme'
import { AppText } from './AppText'

interface SectionTitleProps {
  title: string
  trailing?: ReactNode
  style?: StyleProp<ViewStyle>
}

export function SectionTitle({ title, trailing, style }: SectionTitleProps): ReactElement {
  return (
    <View style={[styles.row, !trailing && styles.padded, style]}>
      <AppText role="heading" variant="section" color="textTertiary" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  padded: { paddingTop: 20, paddingBottom: spacing.sm },
  title: { flex: 1 },
})
