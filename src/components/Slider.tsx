import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatNumber, formatSignedNumber } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'
import { spacing } from '@/theme'
import { getAdjustableProps } from './adjustable'
import { AppText } from './AppText'
import { ProBadge } from './Badge'
import { SliderTrack } from './SliderTrack'
import { getSliderFraction, getSliderValue, type SliderRange } from './sliderValue'

/** The share of the range that one screen reader adjustment covers. */
const ADJUSTMENT_FRACTION = 0.05

interface SliderProps {
  label: string
  value: number
  /** `start` runs from 0 to 100, and `center` from −100 to 100. */
  origin?: SliderRange['origin']
  /** Called for each step of a drag. The parent must pass the new value back. */
  onChange: (value: number) => void
  valueText?: string
  minimumLabel?: string
  maximumLabel?: string
  isLocked?: boolean
}

export function Slider({
  label,
  value,
  origin = 'start',
  onChange,
  valueText = origin === 'center' ? formatSignedNumber(value) : formatNumber(value),
  minimumLabel,
  maximumLabel,
  isLocked = false,
}: SliderProps): ReactElement {
  const { haptics } = useServices()
  const minimum = origin === 'center' ? -100 : 0
  const maximum = 100
  const range = { minimum, maximum, step: 1, origin }

  function changeValue(nextValue: number): void {
    if (origin === 'center' && nextValue === 0) haptics.playHaptic('selection')
    onChange(nextValue)
  }

  function adjustValue(direction: 1 | -1): void {
    const fraction = getSliderFraction(value, range) + direction * ADJUSTMENT_FRACTION
    changeValue(getSliderValue(fraction, range))
  }

  return (
    <View>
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

        style={styles.track}
      >
        <SliderTrack
          range={range}
          value={value}

          onChange={changeValue}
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
})
