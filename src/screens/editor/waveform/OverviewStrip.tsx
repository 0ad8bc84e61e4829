import { Canvas, Path, Rect, RoundedRect } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'
import { buildBarsPath, IconButton } from '@/components'
import { getVisibleBars, type PeakTile } from '@/features/edits/peakTiles'
import { convertXToTime } from '@/features/edits/viewport'
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme'
import { clamp } from '@/utils/clamp'
import { useEditor } from '../EditorContext'
import type { Cursors } from './useCursors'
import type { ViewportController } from './useViewport'
import { getRangeRect } from './waveformPaths'

const HEIGHT = MIN_TOUCH_SIZE
const BAR_HEIGHT = 26
const BAR_PITCH = 3.5
const FRAME_INSET = 4
const FRAME_STROKE_WIDTH = 2
const MIN_FRAME_WIDTH = 8
const ZOOM_STEP = 2

interface OverviewStripProps {
  controller: ViewportController
  cursors: Cursors
  tile: SharedValue<PeakTile>
  gain: number
}

/** The whole timeline, with a frame around the visible part, between the two zoom buttons. */
export function OverviewStrip({
  controller: { viewport, bounds, moveViewport, zoomViewport },
  cursors: { selection, playheadMs },
  tile,
  gain,
}: OverviewStripProps): ReactElement {
  const { t } = useTranslation('editor')
  const { colors } = useTheme()
  const { player } = useEditor()
  const { durationMs } = bounds
  const width = bounds.width - 2 * (MIN_TOUCH_SIZE + spacing.xs)
  const msPerPoint = durationMs / width

  const barsPath = useDerivedValue(() => {
    const layout = { width, durationMs, barPitch: BAR_PITCH }
    const { peaks } = getVisibleBars([tile.get()], { startMs: 0, msPerPoint }, layout)
    return buildBarsPath(peaks, { height: BAR_HEIGHT, gain, barWidth: 2, barPitch: BAR_PITCH })
  })
  const selectionRect = useDerivedValue(() =>
    getRangeRect(selection.get(), {
      viewport: { startMs: 0, msPerPoint },
      top: FRAME_INSET,
      height: HEIGHT - 2 * FRAME_INSET,
    })
  )
  const playheadX = useDerivedValue(() => clamp(playheadMs.get() / msPerPoint, 1, width - 2))
  const frame = useDerivedValue(() => {
    const maxX = width - FRAME_STROKE_WIDTH / 2
    const getX = (x: number): number => convertXToTime(x, viewport.get()) / msPerPoint
    const left = clamp(getX(0), FRAME_STROKE_WIDTH / 2, maxX - MIN_FRAME_WIDTH)
    const right = clamp(getX(bounds.width), left + MIN_FRAME_WIDTH, maxX)
    const rect = { x: left, y: FRAME_INSET, width: right - left, height: HEIGHT - 2 * FRAME_INSET }
    return { rect, rx: 7, ry: 7 }
  })

  function centerViewport({ x }: { x: number }): void {
    'worklet'
    moveViewport(x * msPerPoint, bounds.width / 2, 1)
  }
  const gesture = usePanGesture({
    activeOffsetX: [-2, 2],
    onBegin: centerViewport,
    onUpdate: centerViewport,
  })

  const renderZoomButton = (direction: 'in' | 'out'): ReactElement => (
    <IconButton
      icon={`zoom-${direction}`}
      label={t(`zoom.${direction}`)}
      variant="plain"
      color="textSecondary"
      onPress={() => {
        const zoomFactor = direction === 'in' ? ZOOM_STEP : 1 / ZOOM_STEP
        scheduleOnUI(zoomViewport, player.getPositionMs(), zoomFactor)
      }}
    />
  )

  return (
    <View style={styles.row}>
      {renderZoomButton('out')}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View aria-hidden collapsable={false}>
          <Canvas style={{ width, height: HEIGHT }}>
            <Rect rect={selectionRect} color={colors.accent} opacity={0.2} />
            <Path
              path={barsPath}
              color={colors.waveformUnplayed}
              transform={[{ translateY: (HEIGHT - BAR_HEIGHT) / 2 }]}
            />
            <Rect
              x={playheadX}
              y={FRAME_INSET}
              width={1}
              height={HEIGHT - 2 * FRAME_INSET}
              color={colors.text}
            />
            <RoundedRect
              rect={frame}
              color={colors.accent}
              style="stroke"
              strokeWidth={FRAME_STROKE_WIDTH}
            />
          </Canvas>
        </View>
      </GestureDetector>
      {renderZoomButton('in')}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
})
