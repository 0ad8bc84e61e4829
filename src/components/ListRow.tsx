import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { AppPressable, type PressHandler } from './AppPressable'
import { Icon } from './Icon'
import { RowContent, type RowContentProps, rowStyle } from './RowContent'

interface ListRowProps extends RowContentProps {
  onPress?: PressHandler
  /** Replaces the chevron; null removes it. It can be a control only without `onPress`. */
  trailing?: ReactNode

  style?: StyleProp<ViewStyle>
}

export function ListRow({
  onPress,
  trailing,

  style,
  ...contentProps
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={[rowStyle, style]}>
        <RowContent {...contentProps} />
        {trailing}
      </View>
    )
  }

  const hasChevron = trailing === undefined && !contentProps.isDestructive
  return (
    <AppPressable onPress={onPress} style={[rowStyle, style]}>
      <RowContent {...contentProps} />
      {hasChevron ? <Icon name="chevron-right" size={16} color="textSecondary" /> : trailing}
    </AppPressable>
  )
}
