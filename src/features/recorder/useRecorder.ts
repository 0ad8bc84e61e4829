import { useEffect } from 'react'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { useStore } from 'zustand'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { MeterState, RecorderState } from './recorderState'

export function useRecorderState<Value>(select: (state: RecorderState) => Value): Value {
  return useStore(useRuntime().recorder.state, select)
}

/** Renders whenever the selected value changes, so select a coarse one. */
export function useMeterState<Value>(select: (meter: MeterState) => Value): Value {
  return useStore(useRuntime().recorder.meter, select)
}

/** Passes every change of the meter to the UI thread, without rendering. */
export function useSharedMeter(): SharedValue<MeterState> {
  const { meter } = useRuntime().recorder
  const sharedMeter = useSharedValue(meter.getState())
  useEffect(() => meter.subscribe((state) => sharedMeter.set(state)), [meter, sharedMeter])
  return sharedMeter
}
