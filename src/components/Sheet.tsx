import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppModal, type ModalControlProps } from './AppModal'
import { SheetBody, type SheetContentProps } from './SheetBody'
import { useAnimatedNumber } from './useAnimatedNumber'

/** A bottom sheet over the current screen. */
export function Sheet({
  isVisible,
  onDismissed,
  ...contentProps
}: SheetContentProps & ModalControlProps): ReactElement {
  return (
    <AppModal
      isVisible={isVisible}
      label={contentProps.title}
      onClose={contentProps.onClose}
      onDismissed={onDismissed}
      renderContent={(progress) => <SheetBody {...contentProps} progress={progress} />}
    />
  )
}

/** A bottom sheet as the content of a `transparentModal` route. */
export function SheetScreen(contentProps: SheetContentProps): ReactElement {
  const progress = useAnimatedNumber(1, 0)
  return (
    <View role="dialog" aria-modal aria-label={contentProps.title} style={styles.screen}>
      <SheetBody {...contentProps} progress={progress} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
