import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme'
import { AppModal } from './AppModal'
import { AppPressable } from './AppPressable'
import { Backdrop } from './Backdrop'
import { Icon } from './Icon'
import { IconButton, type IconButtonProps } from './IconButton'
import { getMenuPosition, type Rectangle } from './menuPosition'
import { RowContent, type RowContentProps, rowStyle } from './RowContent'
import { useActionAfterDismissal } from './useActionAfterDismissal'

export interface MenuItem extends Omit<RowContentProps, 'value' | 'description'> {
  /** Called after the menu has left the screen, so it can open another modal. */
  onPress: () => unknown
  /** When defined, the item is one of a set of options. */
  isSelected?: boolean
  isDisabled?: boolean
}

interface PopoverProps {
  items: MenuItem[]
  anchor: Rectangle
  progress: SharedValue<number>
  onSelect: (action: () => unknown) => void
  onClose: () => void
}

function Popover({ items, anchor, progress, onSelect, onClose }: PopoverProps): ReactElement {
  const styles = useStyles()
  const position = getMenuPosition(anchor, useSafeAreaFrame(), useSafeAreaInsets())
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  const sortedItems = [
    ...items.filter((item) => !item.isDestructive),
    ...items.filter((item) => item.isDestructive),
  ]

  return (
    <>
      <Backdrop onPress={onClose} />
      <Animated.View onAccessibilityEscape={onClose} style={[styles.popover, position, fadeStyle]}>
        <ScrollView role="menu" alwaysBounceVertical={false} contentContainerStyle={styles.items}>
          {sortedItems.map(({ onPress, isSelected, isDisabled, ...contentProps }, index) => (
            <AppPressable
              key={index}
              role="menuitem"
              accessibilityState={{ selected: isSelected }}
              onPress={() => onSelect(onPress)}
              isDisabled={isDisabled}
              style={[rowStyle, styles.item]}
            >
              <RowContent {...contentProps} />
              {isSelected && <Icon name="check" size={18} color="accentText" />}
            </AppPressable>
          ))}
        </ScrollView>
      </Animated.View>
    </>
  )
}

interface MenuProps {
  label: string
  items: MenuItem[]
  renderAnchor: (openMenu: () => void) => ReactElement
}

/** A popover of actions beside the element that opens it. Destructive items come last. */
export function Menu({ label, items, renderAnchor }: MenuProps): ReactElement {
  const [anchorView, setAnchorView] = useState<View | null>(null)
  const [anchor, setAnchor] = useState<Rectangle | null>(null)
  const [isOpen, setIsOpen] = useState(false)
  const frame = useSafeAreaFrame()
  function closeMenu(): void {
    setIsOpen(false)
    setAnchor(null)
  }
  const { closeThenRun, handleDismissed } = useActionAfterDismissal(closeMenu)

  // A change of `frame`, as in split screen, moves the anchor.
  useEffect(() => {
    if (!isOpen) return
    anchorView?.measure((_x, _y, width, height, x, y) => setAnchor({ x, y, width, height }))
  }, [isOpen, anchorView, frame])

  return (
    <View ref={setAnchorView} collapsable={false}>
      {renderAnchor(() => setIsOpen(true))}
      <AppModal
        isVisible={isOpen && anchor !== null}
        label={label}
        onClose={closeMenu}
        onDismissed={handleDismissed}
        renderContent={(progress) =>
          anchor && (
            <Popover
              items={items}
              anchor={anchor}
              progress={progress}
              onSelect={closeThenRun}
              onClose={closeMenu}
            />
          )
        }
      />
    </View>
  )
}

interface MenuButtonProps extends Partial<Omit<IconButtonProps, 'onPress'>> {
  items: MenuItem[]
}

/** A round "more" button with its menu. */
export function MenuButton({ items, label, ...buttonProps }: MenuButtonProps): ReactElement {
  const { t } = useTranslation()
  const menuLabel = label ?? t('more')
  return (
    <Menu
      label={menuLabel}
      items={items}
      renderAnchor={(openMenu) => (
        <IconButton icon="ellipsis" {...buttonProps} label={menuLabel} onPress={openMenu} />
      )}
    />
  )
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  popover: {
    position: 'absolute',
    width: 240 * textScale,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.floating,
    boxShadow: `0 8px 28px 2px ${colors.shadow}`,
  },
  items: { padding: spacing.xs },
  item: { minHeight: MIN_TOUCH_SIZE, borderRadius: spacing.sm },
}))
