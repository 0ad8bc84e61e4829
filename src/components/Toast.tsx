import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react'
import { AccessibilityInfo, Platform, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { FullWindowOverlay } from 'react-native-screens'
import { createThemedStyles, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '@/theme'
import { announce } from './announce'
import { AppText } from './AppText'
import { useTopmostBottomBarHeight } from './bottomBarHeights'
import { Button } from './Button'
import { useAnimatedNumber } from './useAnimatedNumber'
import { useBottomInset } from './useBottomInset'

export interface ToastRequest {
  message: string
  actionLabel?: string
  onAction?: () => unknown
}

interface Toasts {
  /** Replaces the current toast, and announces the message. */
  showToast: (request: ToastRequest) => void
}

const MESSAGE_DURATION_MS = 4000
const ACTION_DURATION_MS = 8000
const SCREEN_READER_ACTION_DURATION_MS = 20_000

async function getDurationMs({ onAction }: ToastRequest): Promise<number> {
  if (!onAction) return MESSAGE_DURATION_MS
  const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled()
  return hasScreenReader ? SCREEN_READER_ACTION_DURATION_MS : ACTION_DURATION_MS
}

function Toast({ request, onHide }: { request: ToastRequest; onHide: () => void }): ReactElement {
  const styles = useStyles()
  const bottom = Math.max(useTopmostBottomBarHeight(), useBottomInset()) + spacing.sm
  const progress = useAnimatedNumber(1, 0)
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }))
  const { message, actionLabel, onAction } = request

  return (
    <View style={[styles.container, { bottom }]}>
      <Animated.View role="status" style={[styles.toast, !onAction && styles.passive, entryStyle]}>
        <AppText
          variant="secondary"
          weight="medium"
          color="onInverse"
          maxScale={1.5}
          style={styles.message}
        >
          {message}
        </AppText>
        {actionLabel && onAction ? (
          <Button
            label={actionLabel}
            variant="text"
            size="small"
            color="onInverseAccent"
            style={styles.action}
            onPress={() => {
              onHide()
              return onAction()
            }}
          />
        ) : null}
      </Animated.View>
    </View>
  )
}

/** iOS presents modal screens above the root view, so a toast needs a layer above the window. */
function ToastLayer({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== 'ios') return children
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  )
}

const ToastContext = createContext<Toasts | null>(null)

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ToastRequest | null>(null)
  const toasts = useMemo(() => ({ showToast: setRequest }), [])

  useEffect(() => {
    if (!request) return
    announce(request.message)
    const hideRequest = (): void => setRequest((current) => (current === request ? null : current))
    const timeout = getDurationMs(request).then((durationMs) => setTimeout(hideRequest, durationMs))
    return () => void timeout.then(clearTimeout)
  }, [request])

  return (
    <ToastContext value={toasts}>
      {children}
      {request && (
        <ToastLayer key={request.message}>
          <Toast request={request} onHide={() => setRequest(null)} />
        </ToastLayer>
      )}
    </ToastContext>
  )
}

export function useToast(): Toasts {
  const toasts = use(ToastContext)
  if (!toasts) throw new Error('useToast was called outside ToastProvider')
  return toasts
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.inverse,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { marginRight: spacing.sm },
}))
