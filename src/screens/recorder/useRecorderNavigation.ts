import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useRecorderState } from '@/features/recorder/useRecorder'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { ScreenProps } from '@/navigation/routes'

/** Starts the take on entry, opens the saved recording, and guards every way of leaving. */
export function useRecorderNavigation({ navigation, route }: ScreenProps<'Recorder'>): void {
  const { recorder } = useRuntime()

  // Each request to record passes new parameters, also when the screen is already open.
  useEffect(() => {
    if (route.params?.startsOnEntry) void recorder.startRecording()
    void recorder.refreshInputs()
  }, [recorder, route.params])

  useEffect(
    () =>
      recorder.state.subscribe(({ savedRecordingId }, previousState) => {
        const isNew = savedRecordingId && savedRecordingId !== previousState.savedRecordingId
        if (!isNew || !navigation.isFocused()) return
        navigation.replace('RecordingDetail', { recordingId: savedRecordingId })
      }),
    [navigation, recorder]
  )

  useEffect(() => () => recorder.dismissError(), [recorder])

  const hasTake = useRecorderState((state) => state.status !== 'idle')
  const isConfirming = useRef(false)
  usePreventRemove(hasTake, async ({ data: { action } }) => {
    // `hasTake` is one render behind when a saved take replaces the screen.
    const { status } = recorder.state.getState()
    if (status === 'idle') return navigation.dispatch(action)
    if (isConfirming.current || status === 'saving') return
    isConfirming.current = true
    const isDiscarded = await recorder.discardRecording()
    isConfirming.current = false
    if (isDiscarded && navigation.isFocused()) navigation.dispatch(action)
  })
}
