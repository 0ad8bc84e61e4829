import type { ReactElement, ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles, SCREEN_MARGIN, spacing } from '@/theme'
import { useBottomInset } from './useBottomInset'

interface ScreenProps {
  header?: ReactNode
  /** Pinned under the content: a `FloatingCard` or a `BottomBar`. */
  footer?: ReactNode
  /** Wraps the content in a ScrollView with the screen margins. Otherwise it has no padding. */
  isScrollable?: boolean
  /** Without it, the screen stays still under the keyboard of a dialog. */
  avoidsKeyboard?: boolean

  contentStyle?: StyleProp<ViewStyle>
  children: ReactNode
}

export function Screen({
  header,
  footer,
  isScrollable = false,
  avoidsKeyboard = false,

  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles()
  const { top, left, right } = useSafeAreaInsets()
  const bottomInset = useBottomInset()

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.content}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, contentStyle]}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
}))
