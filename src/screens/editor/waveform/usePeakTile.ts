import { useEffect } from 'react'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { EMPTY_TILE, readPeakTile, type PeakTile } from '@/features/edits/peakTiles'
import type { RenderWindow } from '@/features/edits/viewport'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { EditPlan } from '@/services/pcm'

/** Holds the peaks of `window`, or the previous ones while they load. Loading causes no render. */
export function usePeakTile(
  analysisPath: string,
  edits: EditPlan,
  { startMs, endMs, msPerPoint }: RenderWindow
): SharedValue<PeakTile> {
  const { audioProcessor } = useRuntime()
  const showError = useErrorToast()
  const tile = useSharedValue(EMPTY_TILE)

  useEffect(() => {
    let isCurrent = true
    readPeakTile(audioProcessor, { analysisPath, edits }, { startMs, endMs, msPerPoint }).then(
      (nextTile) => isCurrent && tile.set(nextTile),
      (error: unknown) => isCurrent && showError(error)
    )
    return () => {
      isCurrent = false
    }
  }, [audioProcessor, analysisPath, edits, startMs, endMs, msPerPoint, tile, showError])

  return tile
}
