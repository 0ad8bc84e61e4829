import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react'
import { type AccessibilityProps, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useServices } from '@/services/ServicesContext'
import { createThemedStyles, radii, spacing, useTheme } from '@/theme'
import { AppPressable } from './AppPressable'
import { AppText } from './AppText'
import { type ButtonVariant, getContentColor, getSurfaceStyle } from './buttonVariants'
import { Icon, type IconName } from './Icon'

const ACTION_WIDTH = 80
const THRESHOLD_PER_ACTION = 60

export interface SwipeAction {
  label: string
  icon: IconName
  variant?: ButtonVariant
  onPress: () => unknown
}

/** The row that is open, which closes when another one starts to open. */
const openRows = new Set<SwipeableMethods>()

function closeOtherRows(row: SwipeableMethods): void {
  for (const openRow of openRows) if (openRow !== row) openRow.close()
  openRows.clear()
  openRows.add(row)
}

interface ActionButtonsProps {
  actions: SwipeAction[]
  translation: SharedValue<number>
  onSelect: (action: SwipeAction) => unknown
  onThresholdCrossed: (isPastThreshold: boolean) => void
}

function ActionButtons({
  actions,
  translation,
  onSelect,
  onThresholdCrossed,
}: ActionButtonsProps): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  const threshold = actions.length * THRESHOLD_PER_ACTION

  useAnimatedReaction(
    () => -translation.get() > threshold,
    (isPastThreshold, wasPastThreshold) => {
      if (wasPastThreshold !== null && isPastThreshold !== wasPastThreshold) {
        scheduleOnRN(onThresholdCrossed, isPastThreshold)
      }
    }
  )

  return actions.map((action) => {
    const { label, icon, variant = 'tonal' } = action
    const color = getContentColor(variant)
    return (
      <AppPressable
        key={label}
        onPress={() => onSelect(action)}
        style={[styles.action, getSurfaceStyle(variant, colors, false)]}
        pressedStyle={getSurfaceStyle(variant, colors, true)}
      >
        <Icon name={icon} size={18} color={color} />
        <AppText variant="label" weight="semibold" color={color} maxScale={1.2} numberOfLines={1}>
          {label}
        </AppText>
      </AppPressable>
    )
  })
}

interface SwipeRowProps {
  /** Identifies the item, so that a row that a list recycles is closed. */
  itemId: string
  actions: SwipeAction[]
  /** Spread the argument on the row's pressable, which then offers the actions to screen readers. */
  children: (accessibilityProps: AccessibilityProps) => ReactNode
}

/** Reveals `actions` when the row is swiped to the left. */
export function SwipeRow({ itemId, actions, children }: SwipeRowProps): ReactElement {
  const styles = useStyles()
  const { haptics } = useServices()
  const rowRef = useRef<SwipeableMethods>(null)
  const [revealedItemId, setRevealedItemId] = useState<string | null>(null)

  useEffect(() => rowRef.current?.reset(), [itemId])

  function playThresholdHaptic(isPastThreshold: boolean): void {
    haptics.playHaptic(isPastThreshold ? 'medium' : 'light')
  }

  return (
    <Swipeable
      ref={rowRef}
      friction={1.5}
      overshootRight={false}
      rightThreshold={actions.length * THRESHOLD_PER_ACTION}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => {
        setRevealedItemId(itemId)
        if (rowRef.current) closeOtherRows(rowRef.current)
      }}
      onSwipeableClose={() => setRevealedItemId(null)}
      renderRightActions={(_progress, translation, row) => (
        // The width is fixed because it is measured before the buttons mount.
        <View
          style={[
            styles.actions,
            { width: actions.length * (ACTION_WIDTH + spacing.sm) + spacing.sm },
          ]}
        >
          {revealedItemId === itemId && (
            <ActionButtons
              actions={actions}
              translation={translation}
              onThresholdCrossed={playThresholdHaptic}
              onSelect={(action) => {
                row.close()
                return action.onPress()
              }}
            />
          )}
        </View>
      )}
    >
      {children({
        accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
        onAccessibilityAction: ({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
      })}
    </Swipeable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.background },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.sm },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    width: ACTION_WIDTH,
    height: 52,
    borderRadius: radii.control,
  },
}))
