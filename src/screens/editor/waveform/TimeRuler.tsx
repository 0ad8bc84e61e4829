import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components'
import { getTickIntervalMs, listTickTimesMs, type RenderWindow } from '@/features/edits/viewport'
import { formatDuration, formatPreciseDuration } from '@/i18n/format'
import { MAX_BAR_TEXT_SCALE, useTheme } from '@/theme'
import { TimeAnchor } from './TimeAnchor'
import type { ViewportController } from './useViewport'

export const RULER_HEIGHT = 26
const LABEL_WIDTH = 90
const MIN_LABEL_DISTANCE = 70
const HOUR_MS = 3_600_000

interface TimeRulerProps {
  controller: ViewportController
  window: RenderWindow
}

export function TimeRuler({ controller, window }: TimeRulerProps): ReactElement {
  const { textScale } = useTheme()
  const { durationMs } = controller.bounds
  const labelScale = Math.min(textScale, MAX_BAR_TEXT_SCALE) * (durationMs < HOUR_MS ? 1 : 1.3)
  const intervalMs = getTickIntervalMs(window.msPerPoint, MIN_LABEL_DISTANCE * labelScale)
  const range = { startMs: window.startMs, endMs: Math.min(window.endMs, durationMs) }
  const formatTime = intervalMs < 1000 ? formatPreciseDuration : formatDuration

  return (
    <View aria-hidden style={styles.ruler}>
      {listTickTimesMs(range, intervalMs).map((timeMs) => (
        <TimeAnchor key={timeMs} viewport={controller.viewport} timeMs={timeMs} width={LABEL_WIDTH}>
          <AppText
            variant="caption"
            color="textTertiary"
            align="center"
            isTabular
            maxScale={MAX_BAR_TEXT_SCALE}
          >
            {formatTime(timeMs)}
          </AppText>
        </TimeAnchor>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  ruler: { height: RULER_HEIGHT, pointerEvents: 'none' },
})
