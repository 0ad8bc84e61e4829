import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText, SectionTitle } from '@/components'
import { spacing } from '@/theme'

export function SectionHeader({ title, note }: { title: string; note?: string }): ReactElement {
  return (
    <>
      <SectionTitle title={title} />
      {note ? (
        <AppText variant="section" weight="regular" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </>
  )
}

const styles = StyleSheet.create({
  note: { marginTop: -spacing.xs, marginBottom: spacing.md },
})
