import { type ReactElement, useEffect } from 'react'
import { View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '@/theme'
import { getSliderFraction, getSliderValue, type SliderRange } from './sliderValue'

const THUMB_SIZE = 24
const TRACK_HEIGHT = 4

interface SliderTrackProps {
  range: SliderRange
  value: number
  onChange: (value: number) => void
}

/** Moves the thumb on the UI thread, so that it follows the finger while React renders. */
export function SliderTrack({ range, value, onChange }: SliderTrackProps): ReactElement {
  const styles = useStyles()
  const width = useSharedValue(0)
  const thumbValue = useSharedValue(value)
  const isDragging = useSharedValue(false)

  useEffect(() => {
    if (!isDragging.get()) thumbValue.set(value)
  }, [value, thumbValue, isDragging])

  function moveThumb(x: number): void {
    'worklet'
    const nextValue = getSliderValue((x - THUMB_SIZE / 2) / (width.get() - THUMB_SIZE), range)
    if (nextValue === thumbValue.get()) return
    thumbValue.set(nextValue)
    scheduleOnRN(onChange, nextValue)
  }

  const panGesture = usePanGesture({
    // A vertical drag is left to the enclosing ScrollView.
    activeOffsetX: [-4, 4],
    failOffsetY: [-10, 10],
    onActivate: (event) => {
      'worklet'
      isDragging.set(true)
      moveThumb(event.x)
    },
    onUpdate: (event) => {
      'worklet'
      moveThumb(event.x)
    },
    onDeactivate: () => {
      'worklet'
      isDragging.set(false)
    },
  })
  const tapGesture = useTapGesture({
    maxDistance: 10,
    onActivate: (event) => {
      'worklet'
      moveThumb(event.x)
    },
  })
  const gesture = useCompetingGestures(panGesture, tapGesture)

  const thumbStyle = useAnimatedStyle(() => ({
    left: `${getSliderFraction(thumbValue.get(), range) * 100}%`,
  }))
  const fillStyle = useAnimatedStyle(() => {
    const fraction = getSliderFraction(thumbValue.get(), range)
    const originFraction = range.origin === 'center' ? 0.5 : 0
    return {
      left: `${Math.min(fraction, originFraction) * 100}%`,
      width: `${Math.abs(fraction - originFraction) * 100}%`,
    }
  })

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.target}
        onLayout={(event) => width.set(event.nativeEvent.layout.width)}
      >
        <View style={styles.track}>
          {range.origin === 'start' && <View style={styles.startCap} />}
          <View style={styles.travel}>
            <Animated.View style={[styles.fill, fillStyle]} />
            {range.origin === 'center' && <View style={styles.centerTick} />}
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        </View>
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', height: MIN_TOUCH_SIZE },
  track: { height: TRACK_HEIGHT, borderRadius: radii.full, backgroundColor: colors.border },
  travel: { height: TRACK_HEIGHT, marginHorizontal: THUMB_SIZE / 2 },
  startCap: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: TRACK_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  fill: { position: 'absolute', height: TRACK_HEIGHT, backgroundColor: colors.accent },
  centerTick: {
    position: 'absolute',
    top: -4,
    left: '50%',
    width: 2,
    height: TRACK_HEIGHT + 8,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.waveformUnplayed,
  },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: colors.onFill,
    boxShadow: '0 1px 4px rgba(15, 23, 42, 0.35)',
  },
}))
