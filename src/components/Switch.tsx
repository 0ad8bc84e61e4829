import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '@/theme'
import { AppPressable } from './AppPressable'
import { RowContent, type RowContentProps, rowStyle } from './RowContent'
import { useAnimatedNumber } from './useAnimatedNumber'

const THUMB_SIZE = 26
const THUMB_TRAVEL = 20
const TRACK_PADDING = 2

interface SwitchProps {
  label: string
  isOn: boolean
  onChange: (isOn: boolean) => unknown
  isDisabled?: boolean
}

function SwitchTrack({ isOn }: Pick<SwitchProps, 'isOn'>): ReactElement {
  const styles = useStyles()
  const offset = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0)
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  )
}

/** A switch on its own. `label` is read by screen readers. */
export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps): ReactElement {
  const styles = useStyles()
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      isDisabled={isDisabled}
      style={styles.target}
    >
      <SwitchTrack isOn={isOn} />
    </AppPressable>
  )
}

/** A list row that toggles when pressed anywhere. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...contentProps
}: SwitchProps & RowContentProps): ReactElement {
  return (
    <AppPressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      isDisabled={isDisabled}
      style={rowStyle}
    >
      <RowContent {...contentProps} />
      <SwitchTrack isOn={isOn} />
    </AppPressable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, borderRadius: radii.full },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  trackOn: { backgroundColor: colors.accentButton },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.onFill,
  },
}))
