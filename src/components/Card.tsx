import { Children, Fragment, isValidElement, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { createThemedStyles, radii, SCREEN_MARGIN, spacing } from '@/theme'

interface CardProps extends ViewProps {
  isHighlighted?: boolean
}

export function Card({ isHighlighted = false, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles()
  return <View {...viewProps} style={[styles.card, isHighlighted && styles.highlighted, style]} />
}

export function Separator({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const styles = useStyles()
  return <View style={[styles.separator, style]} />
}

/** The separator of a list that is as wide as the screen. */
export function ListSeparator(): ReactElement {
  return <Separator style={useStyles().listSeparator} />
}

/** A card of rows, with a separator between each two children. */
export function RowGroup({ style, children, ...cardProps }: CardProps): ReactElement {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <Card {...cardProps} style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator style={styles.groupSeparator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.accentBorder, backgroundColor: colors.accentHighlight },
  separator: { height: 1, backgroundColor: colors.border },
  group: { padding: 0, overflow: 'hidden' },
  listSeparator: { marginHorizontal: SCREEN_MARGIN },
  groupSeparator: { marginHorizontal: spacing.md },
}))
