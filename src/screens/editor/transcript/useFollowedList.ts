import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useEffect, useRef } from 'react'
import { mapToSourceTime } from '@/features/timeline/timeline'
import type { TranscriptSegment } from '@/features/transcripts/transcript'
import { useTheme } from '@/theme'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import { useEditor } from '../EditorContext'

/** Returns a list ref that keeps the playing line in view, unless the user has scrolled away. */
export function useFollowedList(
  segments: TranscriptSegment[]
): RefObject<FlashListRef<TranscriptSegment> | null> {
  const { session, player } = useEditor()
  const isAnimated = useTheme().motionDurationMs > 0
  const listRef = useRef<FlashListRef<TranscriptSegment>>(null)

  useEffect(() => {
    function findLineIndex(positionMs: number): number {
      const sourceTimeMs = mapToSourceTime(session.state.getState().timeline, positionMs)
      return findLastIndexAtOrBefore(segments, sourceTimeMs, (segment) => segment.startMs)
    }
    return player.state.subscribe((state, previousState) => {
      const index = findLineIndex(state.positionMs)
      const previousIndex = findLineIndex(previousState.positionMs)
      if (!state.isPlaying || index <= previousIndex || !listRef.current) return
      const { startIndex, endIndex } = listRef.current.computeVisibleIndices()
      if (previousIndex < startIndex || previousIndex > endIndex || index < endIndex) return
      void listRef.current.scrollToIndex({ index, viewPosition: 0.2, animated: isAnimated })
    })
  }, [segments, session, player, isAnimated])

  return listRef
}
