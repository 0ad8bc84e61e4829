import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Line, Path } from 'react-native-svg'
import { getPreset } from '@/features/presets/presets'
import type { SoundSettings } from '@/features/presets/soundSettings'
import { computeToneCurve } from '@/features/presets/toneCurve'
import { createTint, useTheme } from '@/theme'

const POINT_COUNT = 64
const STROKE_WIDTH = 2.5
/** Gains are compressed toward the edges, so that 2 dB is visible and 20 dB still fits. */
const KNEE_DB = 4

function buildCurvePath(gainsDb: number[], width: number, height: number): string {
  const amplitude = (height - STROKE_WIDTH) / 2
  const points = gainsDb.map((gainDb, index) => {
    const x = (index / (gainsDb.length - 1)) * width
    const y = height / 2 - (gainDb / Math.hypot(gainDb, KNEE_DB)) * amplitude
    return `${x.toFixed(1)} ${y.toFixed(2)}`
  })
  return `M${points.join('L')}`
}

interface ToneCurveProps {
  settings: SoundSettings
  height: number
}

/** The frequency response of a profile's filters, in its preset's color. */
export function ToneCurve({ settings, height }: ToneCurveProps): ReactElement {
  const { colors, isDark } = useTheme()
  const [width, setWidth] = useState(0)
  const color = createTint(getPreset(settings.presetId).color, isDark).foreground
  const path = buildCurvePath(computeToneCurve(settings, POINT_COUNT), width, height)

  return (
    <View
      aria-hidden
      style={{ height, pointerEvents: 'none' }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        <Line
          x2={width}
          y1={height / 2}
          y2={height / 2}
          stroke={colors.waveformUnplayed}
          strokeDasharray="3 4"
        />
        <Path d={`${path}V${height}H0Z`} fill={color} fillOpacity={0.13} />
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}
