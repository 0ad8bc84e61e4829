import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatNumber, formatSignedNumber } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'
import { DISABLED_OPACITY, spacing } from '@/theme'
import { getAdjustableProps } from './adjustable'
import { AppText } from './AppText'
import { ProBadge } from './Badge'
import { SliderTrack } from './SliderTrack'
import { getSliderFraction, getSliderValue, type SliderRange } from './sliderValue'

/** The share of the range that one screen reader adjustment covers. */
const ADJUSTMENT_FRACTION = 0.05

interface SliderProps extends Partial<SliderRange> {
  label: string
  value: number
  /** Called for each step of a drag. The parent must pass the new value back. */
  onChange: (value: number) => void
  /** Called once when a drag, tap or screen reader adjustment ends. */
  onChangeEnd?: (value: number) => void
  /** Defaults to a haptic tick. */
  onCenterReached?: () => void
  valueText?: string
  minimumLabel?: string
  maximumLabel?: string
  isLocked?: boolean
  isDisabled?: boolean
}

export function Slider({
  label,
  value,
  origin = 'start',
  minimum = origin === 'center' ? -100 : 0,
  maximum = 100,
  step = 1,
  onChange,
  onChangeEnd,
  onCenterReached,
  valueText = origin === 'center' ? formatSignedNumber(value) : formatNumber(value),
  minimumLabel,
  maximumLabel,
  isLocked = false,
  isDisabled = false,
}: SliderProps): ReactElement {
  const { haptics } = useServices()
  const range = { minimum, maximum, step, origin }

  function changeValue(nextValue: number): void {
    if (origin === 'center' && nextValue === (minimum + maximum) / 2) {
      if (onCenterReached) onCenterReached()
      else haptics.playHaptic('selection')
    }
    onChange(nextValue)
  }

  function adjustValue(direction: 1 | -1): void {
    if (isDisabled) return
    const increment = Math.max(ADJUSTMENT_FRACTION, step / (maximum - minimum))
    const nextValue = getSliderValue(getSliderFraction(value, range) + direction * increment, range)
    changeValue(nextValue)
    onChangeEnd?.(nextValue)
  }

  return (
    <View aria-disabled={isDisabled} style={isDisabled && styles.disabled}>
      <View style={styles.row}>
        <View style={styles.heading}>
          <AppText aria-hidden weight="medium" style={styles.label}>
            {label}
          </AppText>
          {isLocked && <ProBadge />}
        </View>
        <AppText aria-hidden variant="secondary" color="textSecondary" isTabular>
          {valueText}
        </AppText>
      </View>
      <View
        {...getAdjustableProps({
          label,
          minimum,
          maximum,
          value,
          valueText,
          onAdjust: adjustValue,
        })}
        aria-disabled={isDisabled}
        style={styles.track}
      >
        <SliderTrack
          range={range}
          value={value}
          isDisabled={isDisabled}
          onChange={changeValue}
          onChangeEnd={(finalValue) => onChangeEnd?.(finalValue)}
        />
      </View>
      {(minimumLabel ?? maximumLabel) !== undefined && (
        <View style={styles.row}>
          <AppText variant="caption" color="textTertiary" style={styles.label}>
            {minimumLabel}
          </AppText>
          <AppText variant="caption" color="textTertiary" align="right" style={styles.label}>
            {maximumLabel}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  // The touch target overlaps the labels above and below it.
  track: { zIndex: 1, marginTop: -7, marginBottom: -11 },
  disabled: { opacity: DISABLED_OPACITY },
})
