import { type ReactElement, type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppPressable, AppText, Card, Icon, type IconName } from '@/components'
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme'

interface CollapsibleCardProps {
  icon: IconName
  title: string
  /** Shown beside the title while the card is collapsed. */
  preview: string
  isHighlighted?: boolean
  children: ReactNode
}

/** One row until it is opened, so that the transcript stays in view. */
export function CollapsibleCard({
  icon,
  title,
  preview,
  isHighlighted = false,
  children,
}: CollapsibleCardProps): ReactElement {
  const { hasLargeText } = useTheme()
  const [isExpanded, setIsExpanded] = useState(false)
  const color = isHighlighted ? 'accentText' : 'text'

  return (
    <Card style={styles.card}>
      <AppPressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name={icon} size={16} color={color} />
        <AppText variant="secondary" weight="semibold" color={color} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.preview}>
          {isExpanded || hasLargeText ? '' : preview}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
      </AppPressable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, marginTop: spacing.sm, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
  preview: { flex: 1 },
  content: { paddingHorizontal: spacing.md },
})
