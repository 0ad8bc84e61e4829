import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { createThemedStyles, radii, SCREEN_MARGIN, spacing, useTheme } from '@/theme'
import { AppText } from './AppText'
import { Backdrop } from './Backdrop'
import { BottomBar } from './FloatingCard'
import { IconButton } from './IconButton'
import { useBottomInset } from './useBottomInset'

const DISMISS_DISTANCE = 90
/** Points per second. */
const DISMISS_VELOCITY = 900

export interface SheetContentProps {
  title: string
  onClose: () => void
  /** Pinned under the content. */
  footer?: ReactNode
  /** False for content that scrolls by itself, such as a list. The sheet then has full height. */
  isScrollable?: boolean
  contentStyle?: StyleProp<ViewStyle>
  children: ReactNode
}

export function SheetBody({
  title,
  onClose,
  footer,
  isScrollable = true,
  contentStyle,
  progress,
  children,
}: SheetContentProps & { progress: SharedValue<number> }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { motionDurationMs } = useTheme()
  const paddingTop = useSafeAreaInsets().top + spacing.md
  const bottomInset = useBottomInset()
  const height = useSharedValue(useWindowDimensions().height)
  const dragOffset = useSharedValue(0)

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => {
      'worklet'
      dragOffset.set(Math.max(event.translationY, 0))
    },
    onDeactivate: (event) => {
      'worklet'
      const isPastThreshold =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY
      if (isPastThreshold && !event.canceled) scheduleOnRN(onClose)
      // The sheet returns even then, because `onClose` may refuse to close it.
      dragOffset.set(withTiming(0, { duration: motionDurationMs * (isPastThreshold ? 2 : 1) }))
    },
  })
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height.get() + dragOffset.get() }],
  }))

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop }]}>
      <Backdrop progress={progress} onPress={onClose} />
      <Animated.View
        onAccessibilityEscape={onClose}
        onLayout={(event) => height.set(event.nativeEvent.layout.height)}
        style={[styles.sheet, !isScrollable && styles.fill, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="title"
                maxScale={1.4}
                numberOfLines={2}
                style={styles.fill}
              >
                {title}
              </AppText>
              <IconButton icon="x" label={t('close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: footer ? spacing.xs : bottomInset + spacing.md },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <BottomBar>{footer}</BottomBar>}
      </Animated.View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 600,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: isDark ? colors.card : colors.floating,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: 10,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - 2,
  },
  scrollContent: { paddingHorizontal: SCREEN_MARGIN },
}))
