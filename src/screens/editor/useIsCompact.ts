import { useSafeAreaFrame } from 'react-native-safe-area-context'

const MIN_REGULAR_HEIGHT = 700

/** True on a short screen, where the controls shrink to leave room for the waveform. */
export function useIsCompact(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT
}
