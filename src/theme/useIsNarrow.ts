import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 375

/** True on narrow phones, where icons and badges give way to text. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH
}
