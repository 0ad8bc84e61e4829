import { type ReactElement, useMemo, useState } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { listLaneItems, listLineTimesMs, placeLaneItems } from '@/features/edits/laneItems'
import type { RenderWindow } from '@/features/edits/viewport'
import type { TimelineMarker } from '@/features/playback/timelineMarkers'
import { buildEditPlan } from '@/features/timeline/timeline'
import type { AudioAnalysis } from '@/services/audioProcessor'
import { createThemedStyles, useTheme } from '@/theme'
import { useSessionState } from '../EditorContext'
import { estimateChipWidth, MarkerLane } from './MarkerLane'
import { OverviewStrip } from './OverviewStrip'
import { SelectionHandle } from './SelectionHandle'
import { RULER_HEIGHT, TimeRuler } from './TimeRuler'
import { useCursors } from './useCursors'
import { usePeakTile } from './usePeakTile'
import type { ViewportController } from './useViewport'
import { useWaveformGestures } from './useWaveformGestures'
import { WaveformCanvas } from './WaveformCanvas'

/** The loudest sample fills the height, unless that would only magnify noise. */
const MAX_GAIN_DB = 40

interface WaveformPanelProps {
  analysis: AudioAnalysis
  controller: ViewportController
  window: RenderWindow
  markers: TimelineMarker[]
  handleStepMs: number
  onEditMarkers: () => void
}

/** The ruler, the waveform, the markers lane and the overview, which share one viewport. */
export function WaveformPanel({
  analysis,
  controller,
  window,
  markers,
  handleStepMs,
  onEditMarkers,
}: WaveformPanelProps): ReactElement {
  const styles = useStyles()
  const { textScale } = useTheme()
  const timeline = useSessionState((state) => state.timeline)
  const [height, setHeight] = useState(0)
  const cursors = useCursors(controller)
  const gesture = useWaveformGestures(controller, cursors, RULER_HEIGHT)

  const { width, durationMs } = controller.bounds
  const gain = 10 ** (Math.min(-analysis.peakDb, MAX_GAIN_DB) / 20)
  const edits = useMemo(() => buildEditPlan(timeline), [timeline])
  const detailTile = usePeakTile(analysis.path, edits, window)
  const overviewWindow = { startMs: 0, endMs: durationMs, msPerPoint: durationMs / width }
  const overviewTile = usePeakTile(analysis.path, edits, overviewWindow)

  const allLaneItems = useMemo(() => listLaneItems(timeline, markers), [timeline, markers])
  const laneItems = useMemo(
    () =>
      placeLaneItems(allLaneItems, window, {
        durationMs,
        getChipWidth: (item) => estimateChipWidth(item, textScale),
      }),
    [allLaneItems, window, durationMs, textScale]
  )
  const overlays = useMemo(
    () => ({
      lineTimesMs: listLineTimesMs(allLaneItems, window),
      fades: timeline.fades.filter(
        (fade) => fade.endMs > window.startMs && fade.startMs < window.endMs
      ),
      splitTimesMs: timeline.splitTimesMs.filter(
        (timeMs) => timeMs > window.startMs && timeMs < window.endMs
      ),
    }),
    [allLaneItems, timeline, window]
  )

  return (
    <>
      <View style={styles.panel}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} testID="waveform" style={styles.fill}>
            <TimeRuler controller={controller} window={window} />
            <View
              style={styles.waveform}
              onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
            >
              <View aria-hidden style={styles.canvas}>
                {height > 0 && (
                  <WaveformCanvas
                    {...overlays}
                    controller={controller}
                    cursors={cursors}
                    detailTile={detailTile}
                    overviewTile={overviewTile}
                    gain={gain}
                    height={height}
                  />
                )}
              </View>
              <SelectionHandle edge="start" controller={controller} stepMs={handleStepMs} />
              <SelectionHandle edge="end" controller={controller} stepMs={handleStepMs} />
            </View>
          </View>
        </GestureDetector>
        <MarkerLane
          controller={controller}
          items={laneItems}
          isEmpty={allLaneItems.length === 0}
          onEditMarkers={onEditMarkers}
        />
      </View>
      <OverviewStrip controller={controller} cursors={cursors} tile={overviewTile} gain={gain} />
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fill: { flexGrow: 1 },
  waveform: { flexGrow: 1, minHeight: 84 },
  canvas: { position: 'absolute', pointerEvents: 'none' },
}))
