import { Canvas, DashPathEffect, Group, Path, Rect } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import { BAR_PITCH, buildBarsPath } from '@/components'
import { getVisibleBars, type PeakTile } from '@/features/edits/peakTiles'
import type { TimelineFade } from '@/features/timeline/timeline'
import { useTheme } from '@/theme'
import type { Cursors } from './useCursors'
import type { ViewportController } from './useViewport'
import {
  buildFadesPath,
  buildKnobsPath,
  buildLinesPath,
  buildPlayheadPath,
  getRangeRect,
} from './waveformPaths'

const MARGIN = 6

interface WaveformCanvasProps {
  controller: ViewportController
  cursors: Cursors
  detailTile: SharedValue<PeakTile>
  /** Stands in wherever a fling is ahead of `detailTile`. */
  overviewTile: SharedValue<PeakTile>
  gain: number
  height: number
  /** Only those in the render window. */
  fades: TimelineFade[]
  splitTimesMs: number[]
  lineTimesMs: number[]
}

/** Every path is built on the UI thread, from the visible range only. */
export function WaveformCanvas({
  controller: { viewport, bounds },
  cursors: { selection, playheadMs },
  detailTile,
  overviewTile,
  gain,
  height,
  fades,
  splitTimesMs,
  lineTimesMs,
}: WaveformCanvasProps): ReactElement {
  const { colors } = useTheme()
  const barHeight = height - 2 * MARGIN
  const area = useDerivedValue(() => ({ viewport: viewport.get(), top: MARGIN, height: barHeight }))

  const barsPath = useDerivedValue(() => {
    const tiles = [detailTile.get(), overviewTile.get()]
    const bars = getVisibleBars(tiles, viewport.get(), { ...bounds, barPitch: BAR_PITCH })
    return buildBarsPath(bars.peaks, { height: barHeight, offsetX: bars.offsetX, gain })
  })
  const itemsPath = useDerivedValue(() => buildLinesPath(lineTimesMs, area.get()))
  const splitsPath = useDerivedValue(() => buildLinesPath(splitTimesMs, area.get()))
  const fadesPath = useDerivedValue(() => buildFadesPath(fades, area.get()))
  const selectionRect = useDerivedValue(() => getRangeRect(selection.get(), area.get()))
  const edgesPath = useDerivedValue(() => {
    const range = selection.get()
    return buildLinesPath(range ? [range.startMs, range.endMs] : [], area.get())
  })
  const knobsPath = useDerivedValue(() => buildKnobsPath(selection.get(), area.get()))
  const playheadPath = useDerivedValue(() => buildPlayheadPath(playheadMs.get(), area.get()))

  return (
    <Canvas style={{ width: bounds.width, height }}>
      <Path path={fadesPath} color={colors.accent} opacity={0.1} />
      <Path path={fadesPath} color={colors.accent} style="stroke" strokeWidth={1.5} opacity={0.7} />
      <Path path={itemsPath} color={colors.waveformEditor} style="stroke" strokeWidth={1}>
        <DashPathEffect intervals={[3, 4]} />
      </Path>
      <Rect rect={selectionRect} color={colors.accent} opacity={0.15} />
      <Group transform={[{ translateY: MARGIN }]}>
        <Path path={barsPath} color={colors.waveformEditor} />
      </Group>
      <Group clip={selectionRect}>
        <Group transform={[{ translateY: MARGIN }]}>
          <Path path={barsPath} color={colors.accent} />
        </Group>
      </Group>
      <Path path={splitsPath} color={colors.star} style="stroke" strokeWidth={2} />
      <Path path={edgesPath} color={colors.accent} style="stroke" strokeWidth={2} />
      <Path path={playheadPath} color={colors.text} />
      <Path path={knobsPath} color={colors.card} style="stroke" strokeWidth={4} />
      <Path path={knobsPath} color={colors.accent} />
    </Canvas>
  )
}
