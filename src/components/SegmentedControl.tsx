import type { ReactElement } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { createThemedStyles, MAX_BAR_TEXT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from '@/theme'
import { AppPressable } from './AppPressable'
import { AppText } from './AppText'
import { ProBadge } from './Badge'
import { Icon, type IconName } from './Icon'

export interface Segment<Value> {
  value: Value
  label: string
  icon?: IconName
  isLocked?: boolean
  isDisabled?: boolean
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string
  options: Segment<Value>[]
  value: Value
  onChange: (value: Value) => unknown
  style?: StyleProp<ViewStyle>
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()

  function renderSegment(option: Segment<Value>): ReactElement {
    const isSelected = option.value === value
    const color = isSelected ? 'text' : 'textSecondary'
    return (
      <AppPressable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        isDisabled={option.isDisabled}
        style={styles.target}
        pressedStyle={null}
      >
        {({ pressed }) => (
          <View style={[styles.segment, pressed && styles.pressed, isSelected && styles.selected]}>
            {option.icon && <Icon name={option.icon} size={15} color={color} />}
            <AppText
              variant="secondary"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              align="center"
              maxScale={MAX_BAR_TEXT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
            {option.isLocked && <ProBadge />}
          </View>
        )}
      </AppPressable>
    )
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map(renderSegment)}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 5 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
  label: { flexShrink: 1 },
}))
