import { useIsFocused } from '@react-navigation/native'
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react'
import { Modal, Platform, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import type { SharedValue } from 'react-native-reanimated'
import { useTheme } from '@/theme'
import { useAnimatedNumber } from './useAnimatedNumber'

export interface ModalControlProps {
  isVisible: boolean
  /** Asks the parent to set `isVisible` to false: on the backdrop, Close or Android's back button. */
  onClose: () => void
  /**
   * Called once the modal has left the screen. iOS presents one view controller at a time, so
   * another modal, an alert, a share sheet or a modal screen must not open before this. A modal that
   * closes while another screen is in front calls it when its own screen returns.
   */
  onDismissed?: () => void
}

interface AppModalProps extends ModalControlProps {
  label: string
  /** Called once the entry transition has ended. */
  onPresented?: () => void
  /** `progress` goes from 0 to 1 on entry, and back on exit. */
  renderContent: (progress: SharedValue<number>) => ReactNode
}

/** A transparent `Modal` that stays presented, with its last content, during the exit transition. */
export function AppModal({
  isVisible: isRequested,
  label,
  onClose,
  onPresented,
  onDismissed,
  renderContent,
}: AppModalProps): ReactElement {
  const { motionDurationMs } = useTheme()
  // A link or a system control can open a screen at any time, and a modal would cover that screen.
  const isFocused = useIsFocused()
  const isVisible = isFocused && isRequested
  const progress = useAnimatedNumber(isVisible ? 1 : 0, 0)
  const [presented, setPresented] = useState<Pick<AppModalProps, 'renderContent'> | null>(null)
  if (isVisible && presented?.renderContent !== renderContent) setPresented({ renderContent })
  const isPresented = presented !== null

  const isDismissalDeferredRef = useRef(false)

  function handleDismiss(): void {
    isDismissalDeferredRef.current = isRequested && !isFocused
    if (!isDismissalDeferredRef.current) onDismissed?.()
  }

  const finishDeferredDismissal = useEffectEvent(() => {
    if (isDismissalDeferredRef.current && !isRequested) onDismissed?.()
    isDismissalDeferredRef.current = false
  })

  useEffect(() => {
    if (isFocused) finishDeferredDismissal()
  }, [isFocused])

  const finishTransition = useEffectEvent(() => {
    if (isVisible) return onPresented?.()
    setPresented(null)
    // Android has no dismiss event, and can present the next window at once.
    if (Platform.OS === 'android') handleDismiss()
  })

  useEffect(() => {
    if (!isPresented) return
    const timeoutId = setTimeout(() => finishTransition(), motionDurationMs)
    return () => clearTimeout(timeoutId)
  }, [isVisible, isPresented, motionDurationMs])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      visible={isPresented}
      onRequestClose={onClose}
      onDismiss={handleDismiss}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView
        aria-hidden={!isVisible}
        style={[styles.root, !isVisible && styles.exiting]}
      >
        {presented?.renderContent(progress)}
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  exiting: { pointerEvents: 'none' },
})
