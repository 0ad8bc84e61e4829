import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react'
import type { Player } from '@/features/playback/Player'
import type { EditedSegment } from '@/features/transcripts/transcript'
import { useTheme } from '@/theme'
import { findActiveIndex } from './playbackPosition'

/** The height at the bottom of the list that `PlaybackPill` covers. */
export const PILL_CLEARANCE = 64
/** Where a line is scrolled to, as a fraction of the list's height. */
const READING_POSITION = 0.3

interface FollowPlayback {
  listRef: RefObject<FlashListRef<EditedSegment> | null>
  scrollProps: Partial<FlashListProps<EditedSegment>>
  /** The header has scrolled far enough to hide the player's controls. */
  isPlayerHidden: boolean
  isActiveLineHidden: boolean
  /** Scrolls to the line at `editedTimeMs`, unless all of it is in view. */
  revealTime(editedTimeMs: number, isAnimated?: boolean): void
}

/** `isVisible`: any of the line is in view. `isClear`: all of it is, above the pill. */
function measureLine(
  list: FlashListRef<EditedSegment> | null,
  index: number
): { isVisible: boolean; isClear: boolean } {
  const layout = index >= 0 ? list?.getLayout(index) : undefined
  if (!list || !layout) return { isVisible: false, isClear: false }
  const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset()
  const { height } = list.getWindowSize()
  return {
    isVisible: top + layout.height > 0 && top < height,
    isClear: top >= 0 && top + layout.height <= height - PILL_CLEARANCE,
  }
}

/**
 * Scrolls to the next line only while the user is reading along: the list is scrolled, no finger
 * moves it, and the line that just ended is in view. At the top the player never scrolls away.
 */
export function useFollowPlayback(
  player: Player,
  lines: EditedSegment[],
  playerBottom: number,
  /** In edited time. Its line is revealed once, when the list has laid out its lines. */
  initialTimeMs: number | undefined
): FollowPlayback {
  const { motionDurationMs } = useTheme()
  const listRef = useRef<FlashListRef<EditedSegment>>(null)
  const isUserScrollingRef = useRef(false)
  const hasRevealedInitialTimeRef = useRef(false)
  const [isLoaded, setIsLoaded] = useState(false)
  const [isPlayerHidden, setIsPlayerHidden] = useState(false)
  const [isActiveLineHidden, setIsActiveLineHidden] = useState(false)

  const updateVisibility = useCallback((): void => {
    const list = listRef.current
    const index = findActiveIndex(lines, player.state.getState().positionMs)
    setIsPlayerHidden((list?.getAbsoluteLastScrollOffset() ?? 0) > playerBottom)
    setIsActiveLineHidden(index >= 0 && !measureLine(list, index).isVisible)
  }, [lines, player, playerBottom])

  const revealTime = useCallback(
    (editedTimeMs: number, isAnimated = true): void => {
      const index = findActiveIndex(lines, editedTimeMs)
      if (index < 0 || measureLine(listRef.current, index).isClear) return
      const animated = isAnimated && motionDurationMs > 0
      void listRef.current?.scrollToIndex({ index, animated, viewPosition: READING_POSITION })
    },
    [lines, motionDurationMs]
  )

  useEffect(
    () =>
      player.state.subscribe((state, previousState) => {
        const index = findActiveIndex(lines, state.positionMs)
        const previousIndex = findActiveIndex(lines, previousState.positionMs)
        if (index === previousIndex) return
        const isReadingAlong =
          state.isPlaying &&
          index === previousIndex + 1 &&
          !isUserScrollingRef.current &&
          (listRef.current?.getAbsoluteLastScrollOffset() ?? 0) > 0 &&
          measureLine(listRef.current, previousIndex).isVisible
        if (isReadingAlong) revealTime(state.positionMs)
        else updateVisibility()
      }),
    [lines, player, revealTime, updateVisibility]
  )

  useEffect(() => {
    if (!isLoaded || lines.length === 0 || initialTimeMs === undefined) return
    if (hasRevealedInitialTimeRef.current) return
    hasRevealedInitialTimeRef.current = true
    revealTime(initialTimeMs, false)
  }, [initialTimeMs, isLoaded, lines, revealTime])

  const startUserScroll = (): void => void (isUserScrollingRef.current = true)
  const endUserScroll = (): void => void (isUserScrollingRef.current = false)
  const scrollProps: Partial<FlashListProps<EditedSegment>> = {
    onLoad: () => setIsLoaded(true),
    onScroll: updateVisibility,
    onScrollBeginDrag: startUserScroll,
    onScrollEndDrag: endUserScroll,
    onMomentumScrollBegin: startUserScroll,
    onMomentumScrollEnd: endUserScroll,
  }
  return { listRef, scrollProps, isPlayerHidden, isActiveLineHidden, revealTime }
}
