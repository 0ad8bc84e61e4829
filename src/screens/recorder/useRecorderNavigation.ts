import { useEffect } from 'react'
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

  useEffect(() => {
    let isConfirming = false
    return navigation.addListener('beforeRemove', (event) => {
      const { status } = recorder.state.getState()
      if (status === 'idle') return recorder.dismissError()
      event.preventDefault()
      if (isConfirming || status === 'saving') return
      isConfirming = true
      void recorder.discardRecording().then((isDiscarded) => {
        isConfirming = false
        if (isDiscarded && navigation.isFocused()) navigation.dispatch(event.data.action)
      })
    })
  }, [navigation, recorder])
}
