import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles, radii, spacing } from '@/theme'
import { AppModal, type ModalControlProps } from './AppModal'
import { AppText } from './AppText'
import { Backdrop } from './Backdrop'
import { Button, type ButtonProps } from './Button'

export type DialogAction = Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'isLoading' | 'isDisabled' | 'isLocked'
>

export interface DialogContentProps {
  title: string
  message?: string
  /** The last action is primary and the others neutral, unless they name a variant. */
  actions: DialogAction[]
  onClose: () => void
  /** False where a stray tap would lose input or cancel work. */
  closesOnBackdrop?: boolean
  children?: ReactNode
}

export function DialogBody({
  title,
  message,
  actions,
  onClose,
  closesOnBackdrop = true,
  progress,
  children,
}: DialogContentProps & { progress: SharedValue<number> }): ReactElement {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.96 + 0.04 * progress.get() }],
  }))

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Backdrop progress={progress} onPress={closesOnBackdrop ? onClose : undefined} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.dialog,
          { marginTop: top + spacing.sm, marginBottom: bottom + spacing.sm },
          entryStyle,
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title" maxScale={1.5}>
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              size="small"
              variant={index === actions.length - 1 ? 'primary' : 'neutral'}
              {...action}
              style={styles.action}
            />
          ))}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  )
}

export function Dialog({
  isVisible,
  onDismissed,
  ...contentProps
}: DialogContentProps & ModalControlProps): ReactElement {
  return (
    <AppModal
      isVisible={isVisible}
      label={contentProps.title}
      onClose={contentProps.onClose}
      onDismissed={onDismissed}
      renderContent={(progress) => <DialogBody {...contentProps} progress={progress} />}
    />
  )
}

const PADDING = 20

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.sheet,
    backgroundColor: colors.floating,
  },
  content: { gap: spacing.md, padding: PADDING, paddingBottom: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    padding: PADDING,
    paddingTop: spacing.lg,
  },
  action: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
}))
