import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useToast } from '@/components'
import { useProGate } from '@/features/billing/useProGate'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { startRequestHandler } from './requestHandler'

/** Connects the request handler to the navigator, which must be ready. */
export function SystemRequestListener(): null {
  const runtime = useRuntime()
  const navigation = useNavigation()
  const { showToast } = useToast()
  const reportError = useEffectEvent(useProGate().reportError)

  useEffect(
    () =>
      startRequestHandler({
        runtime,
        presenter: {
          startRecorder: () =>
            navigation.navigate('Recorder', { startsOnEntry: true }, { pop: true }),
          openRecording: (recordingId) => navigation.navigate('RecordingDetail', { recordingId }),
          openLibrary: () => navigation.dispatch(StackActions.popTo('Library')),
          openProfiles: () => navigation.navigate('Profiles'),
          showMessage: (message) => showToast({ message }),
          reportError: (error) => reportError(error),
        },
      }),
    [navigation, runtime, showToast]
  )

  return null
}
