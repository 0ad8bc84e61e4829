import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, ProgressBar } from '@/components'
import { spacing } from '@/theme'

export function ProgressLine({
  label,
  fraction,
}: {
  label: string
  fraction: number
}): ReactElement {
  return (
    <View style={styles.line}>
      <AppText aria-hidden variant="secondary" color="accentText" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar label={label} fraction={fraction} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexShrink: 1 },
  bar: { flexGrow: 1, minWidth: 48 },
})
