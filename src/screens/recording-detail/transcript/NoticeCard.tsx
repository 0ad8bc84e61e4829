import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Card, Icon, type IconName } from '@/components'
import { spacing } from '@/theme'

interface NoticeCardProps {
  icon: IconName
  title: string
  message: string
  /** Small buttons. */
  children?: ReactNode
}

export function NoticeCard({ icon, title, message, children }: NoticeCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={18} color="textSecondary" />
        <AppText weight="semibold" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="secondary" color="textSecondary">
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
})
