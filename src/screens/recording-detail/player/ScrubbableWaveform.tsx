import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import { useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { getBarCount, Icon, Skeleton, Waveform } from '@/components'
import type { Player } from '@/features/playback/Player'
import type { TimelineMarker } from '@/features/playback/timelineMarkers'
import { usePeaks } from '@/features/playback/usePeaks'
import { usePlayhead } from '@/features/playback/usePlayhead'
import type { RecordingAudioState } from '@/features/playback/useRecordingAudio'
import type { Timeline } from '@/features/timeline/timeline'
import { radii, spacing } from '@/theme'
import { clamp } from '@/utils/clamp'

const HEIGHT = 80
const MARKER_SIZE = 12
/** A quiet take fills the height, but the noise of a silent one does not. */
const MIN_FULL_HEIGHT_PEAK = 0.01

export interface WaveformSourceProps {
  timeline: Timeline
  audio: RecordingAudioState
  markers: TimelineMarker[]
  player: Player
}

interface ScrubbableWaveformProps extends WaveformSourceProps {
  /** Receives the dragged position in whole seconds, and null when the drag ends. */
  onScrub: (positionMs: number | null) => void
}

export function ScrubbableWaveform({
  timeline,
  audio,
  markers,
  player,
  onScrub,
}: ScrubbableWaveformProps): ReactElement {
  const [width, setWidth] = useState(0)
  const barCount = getBarCount(width)
  const peaks = usePeaks(audio.analysisPath, timeline, barCount) ?? new Float32Array(barCount)
  const durationMs = Math.max(1, timeline.durationMs)

  const playheadMs = usePlayhead(player)
  const scrubbedMs = useSharedValue<number | null>(null)
  const playedFraction = useDerivedValue(() => (scrubbedMs.get() ?? playheadMs.get()) / durationMs)

  function finishScrub(positionMs: number): void {
    player.seek(positionMs)
    scrubbedMs.set(null)
    onScrub(null)
  }

  function movePlayhead({ x }: { x: number }): number {
    'worklet'
    const positionMs = clamp(x / width, 0, 1) * durationMs
    scrubbedMs.set(positionMs)
    scheduleOnRN(onScrub, Math.floor(positionMs / 1000) * 1000)
    return positionMs
  }

  function seekToTouch(event: { x: number }): void {
    'worklet'
    scheduleOnRN(finishScrub, movePlayhead(event))
  }

  const panGesture = usePanGesture({
    // A vertical drag is left to the list.
    activeOffsetX: [-4, 4],
    failOffsetY: [-10, 10],
    onActivate: movePlayhead,
    onUpdate: movePlayhead,
    onDeactivate: seekToTouch,
  })
  const tapGesture = useTapGesture({ maxDistance: 10, onActivate: seekToTouch })
  const gesture = useCompetingGestures(panGesture, tapGesture)

  const markerOffsets = new Set(
    markers.map(({ editedTimeMs }) => Math.round((editedTimeMs / durationMs) * width))
  )
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.container}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {audio.isAnalyzing || width === 0 ? (
          <Skeleton width="100%" height={HEIGHT / 2} radius={radii.control} />
        ) : (
          <Waveform
            peaks={peaks}
            width={width}
            height={HEIGHT}
            gain={1 / Math.max(MIN_FULL_HEIGHT_PEAK, ...peaks)}
            playedFraction={playedFraction}
          />
        )}
        {[...markerOffsets].map((x) => (
          <View key={x} style={[styles.marker, { left: x - MARKER_SIZE / 2 }]}>
            <Icon name="bookmark-filled" size={MARKER_SIZE} color="accent" />
          </View>
        ))}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', height: HEIGHT, marginTop: spacing.xs },
  marker: { position: 'absolute', top: -MARKER_SIZE / 2, pointerEvents: 'none' },
})
