import { useEffect, useId } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import { create } from 'zustand'

/** The height of each mounted bottom bar by id, in mount order. */
const useBottomBarHeights = create<Record<string, number>>(() => ({}))

/** Returns an `onLayout` handler that records a bottom bar's height, so that toasts can clear it. */
export function useBottomBarLayoutHandler(): (event: LayoutChangeEvent) => void {
  const barId = useId()

  useEffect(
    () => () => {
      const otherHeights = { ...useBottomBarHeights.getState() }
      delete otherHeights[barId]
      useBottomBarHeights.setState(otherHeights, true)
    },
    [barId]
  )

  return (event) => useBottomBarHeights.setState({ [barId]: event.nativeEvent.layout.height })
}

/** Returns the height, with its inset, of the bottom bar that was mounted last. */
export function useTopmostBottomBarHeight(): number {
  return useBottomBarHeights((heights) => Object.values(heights).at(-1) ?? 0)
}
