import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme'
import { AppPressable, type PressHandler } from './AppPressable'
import { Icon, type IconName } from './Icon'
import { RowContent, type RowContentProps, rowStyle } from './RowContent'

type SelectionKind = 'radio' | 'checkbox'

const markIcons: Record<SelectionKind, { on: IconName; off: IconName }> = {
  radio: { on: 'circle-check', off: 'circle' },
  checkbox: { on: 'square-check', off: 'square' },
}

interface SelectionMarkProps {
  isSelected: boolean
  kind?: SelectionKind
}

export function SelectionMark({ isSelected, kind = 'radio' }: SelectionMarkProps): ReactElement {
  const { on, off } = markIcons[kind]
  return <Icon name={isSelected ? on : off} size={22} color={isSelected ? 'accent' : 'control'} />
}

interface OptionRowProps extends RowContentProps, SelectionMarkProps {
  onPress: PressHandler
  /** A separate control before the row, such as a preview button. */
  leadingControl?: ReactNode
  isDisabled?: boolean
}

export function OptionRow({
  isSelected,
  kind = 'radio',
  onPress,
  leadingControl,
  isDisabled,

  ...contentProps
}: OptionRowProps): ReactElement {
  return (
    <View style={styles.container}>
      {leadingControl && <View style={styles.leadingControl}>{leadingControl}</View>}
      <AppPressable
        role={kind}
        aria-checked={isSelected}
        onPress={onPress}
        isDisabled={isDisabled}
        style={[rowStyle, styles.option]}
      >
        <RowContent {...contentProps} />
        <SelectionMark isSelected={isSelected} kind={kind} />
      </AppPressable>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  leadingControl: { paddingLeft: spacing.md - 2 },
  option: { flex: 1 },
})
