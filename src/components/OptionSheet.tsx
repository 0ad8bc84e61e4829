import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/theme'
import type { ModalControlProps } from './AppModal'
import { AppText } from './AppText'
import { RowGroup } from './Card'
import { OptionRow } from './OptionRow'
import type { RowContentProps } from './RowContent'
import { Sheet } from './Sheet'
import { useActionAfterDismissal } from './useActionAfterDismissal'

export interface SheetOption<Value> extends Omit<RowContentProps, 'value'> {
  value: Value
  isDisabled?: boolean
}

interface OptionSheetProps<Value> extends ModalControlProps {
  title: string
  message?: string
  options: SheetOption<Value>[]
  value: Value | undefined
  /** Called after the sheet has closed itself and left the screen. */
  onSelect: (value: Value) => unknown
  footer?: ReactNode
}

export function OptionSheet<Value extends string | number | null>({
  message,
  options,
  value: selectedValue,
  onSelect,
  onDismissed,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { closeThenRun, handleDismissed } = useActionAfterDismissal(sheetProps.onClose)

  return (
    <Sheet
      {...sheetProps}
      onDismissed={() => {
        handleDismissed()
        onDismissed?.()
      }}
    >
      {message ? (
        <AppText variant="secondary" color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      <RowGroup role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value, ...rowProps }) => (
          <OptionRow
            key={String(value)}
            {...rowProps}
            isSelected={value === selectedValue}
            onPress={() => closeThenRun(() => onSelect(value))}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.md },
})
