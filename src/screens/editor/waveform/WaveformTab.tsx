import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnUI } from 'react-native-worklets'
import { announce } from '@/components'
import { createSelection } from '@/features/edits/selection'
import { getTickIntervalMs } from '@/features/edits/viewport'
import { AddMarkerButton } from '@/features/playback/AddMarkerButton'
import { MarkerSheet } from '@/features/playback/MarkerSheet'
import { mapMarkersToTimeline } from '@/features/playback/timelineMarkers'
import { useMarkers } from '@/features/recordings/useRecording'
import { formatSeconds } from '@/i18n/format'
import type { AudioAnalysis } from '@/services/audioProcessor'
import { SCREEN_MARGIN, spacing } from '@/theme'
import { StatusLine } from '../components/StatusLine'
import { Transport } from '../components/Transport'
import { useEditor, useSessionState } from '../EditorContext'
import { useIsCompact } from '../useIsCompact'
import { EditorMenu } from './EditorMenu'
import { PlayheadReadout } from './PlayheadReadout'
import { SelectionBar } from './SelectionBar'
import { Toolbar } from './Toolbar'
import { useSavePart } from './useSavePart'
import { useViewport } from './useViewport'
import { WaveformPanel } from './WaveformPanel'

// These distances are in points, so zooming sets the precision of each action.
const NEW_SELECTION_WIDTH = 60
const PLAYHEAD_STEP_WIDTH = 30
const HANDLE_STEP_WIDTH = 3

export function WaveformTab({ analysis }: { analysis: AudioAnalysis }): ReactElement {
  const { t } = useTranslation('editor')
  const { t: translateDetail } = useTranslation('detail')
  const { recording, session, player } = useEditor()
  const isCompact = useIsCompact()
  const insets = useSafeAreaInsets()
  const width = useSafeAreaFrame().width - insets.left - insets.right
  const timeline = useSessionState((state) => state.timeline)
  const { durationMs } = timeline
  const [controller, window] = useViewport({ width, durationMs }, player.getPositionMs())
  const { savePart, progressDialog } = useSavePart()

  const storedMarkers = useMarkers(recording.id).data
  const markers = useMemo(
    () => mapMarkersToTimeline(storedMarkers ?? [], timeline, translateDetail),
    [storedMarkers, timeline, translateDetail]
  )
  const [isMarkerSheetVisible, setIsMarkerSheetVisible] = useState(false)
  const showMarkerSheet = (): void => setIsMarkerSheetVisible(true)

  function startSelection(): void {
    const lengthMs = getTickIntervalMs(window.msPerPoint, NEW_SELECTION_WIDTH)
    const selection = createSelection(player.getPositionMs(), lengthMs, durationMs)
    player.pause()
    session.setSelection(selection)
    announce(t('selection.selected', { duration: formatSeconds(Math.min(lengthMs, durationMs)) }))
    scheduleOnUI(controller.revealRange, selection)
  }

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !isCompact && styles.regularContent]}
      >
        <View style={[styles.readout, !isCompact && styles.regularReadout]}>
          <PlayheadReadout stepMs={getTickIntervalMs(window.msPerPoint, PLAYHEAD_STEP_WIDTH)} />
          <StatusLine />
        </View>
        <WaveformPanel
          analysis={analysis}
          controller={controller}
          window={window}
          markers={markers}
          handleStepMs={getTickIntervalMs(window.msPerPoint, HANDLE_STEP_WIDTH)}
          onEditMarkers={showMarkerSheet}
        />
        <SelectionBar onStartSelection={startSelection} onSavePart={savePart} />
      </ScrollView>
      <Transport
        leading={
          <AddMarkerButton
            recordingId={recording.id}
            timeline={timeline}
            markers={markers}
            player={player}
          />
        }
        trailing={
          <EditorMenu
            controller={controller}
            onEditMarkers={markers.length > 0 ? showMarkerSheet : null}
            onSavePart={savePart}
          />
        }
      />
      <Toolbar analysis={analysis} onStartSelection={startSelection} />
      <MarkerSheet
        recordingId={recording.id}
        markers={markers}
        isVisible={isMarkerSheetVisible}
        onClose={() => setIsMarkerSheetVisible(false)}
      />
      {progressDialog}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  regularContent: { gap: spacing.xs },
  readout: { paddingVertical: 2, paddingHorizontal: SCREEN_MARGIN },
  regularReadout: { paddingTop: spacing.md, paddingBottom: spacing.sm },
})
