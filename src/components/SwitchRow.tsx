import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { createThemedStyles, radii } from '@/theme'
import { AppPressable } from './AppPressable'
import { RowContent, type RowContentProps, rowStyle } from './RowContent'
import { useAnimatedNumber } from './useAnimatedNumber'

const THUMB_SIZE = 26
const THUMB_TRAVEL = 20
const TRACK_PADDING = 2

interface SwitchRowProps extends RowContentProps {
  isOn: boolean
  onChange: (isOn: boolean) => unknown
  isDisabled?: boolean
}

function SwitchTrack({ isOn }: Pick<SwitchRowProps, 'isOn'>): ReactElement {
  const styles = useStyles()
  const offset = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0)
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  )
}

/** A list row that toggles when pressed anywhere. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...contentProps
}: SwitchRowProps): ReactElement {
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
