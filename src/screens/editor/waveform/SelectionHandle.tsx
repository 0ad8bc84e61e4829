import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'
import { getAdjustableProps } from '@/components'
import { nudgeSelectionEdge, type SelectionEdge } from '@/features/edits/selection'
import { convertTimeToX } from '@/features/edits/viewport'
import { formatSeconds } from '@/i18n/format'
import { MIN_TOUCH_SIZE } from '@/theme'
import { clamp } from '@/utils/clamp'
import { useEditor, useSessionState } from '../EditorContext'
import type { ViewportController } from './useViewport'

interface SelectionHandleProps {
  edge: SelectionEdge
  controller: ViewportController
  stepMs: number
}

/**
 * The screen reader's control over a handle that the canvas draws. It stays inside the waveform,
 * because a screen reader skips a view that is clipped.
 */
export function SelectionHandle({
  edge,
  controller: { viewport, bounds, revealTime },
  stepMs,
}: SelectionHandleProps): ReactElement | null {
  const { t } = useTranslation('editor')
  const { session } = useEditor()
  const selection = useSessionState((state) => state.selection)
  const timeMs = (edge === 'start' ? selection?.startMs : selection?.endMs) ?? 0
  const positionStyle = useAnimatedStyle(() => {
    const x = convertTimeToX(timeMs, viewport.get()) - MIN_TOUCH_SIZE / 2
    return { transform: [{ translateX: clamp(x, 0, bounds.width - MIN_TOUCH_SIZE) }] }
  })
  if (!selection) return null

  const adjustableProps = getAdjustableProps({
    label: t(`selection.${edge}`),
    minimum: 0,
    maximum: bounds.durationMs,
    value: timeMs,
    valueText: formatSeconds(timeMs),
    onAdjust(direction) {
      session.setSelection(nudgeSelectionEdge(selection, edge, direction * stepMs))
      scheduleOnUI(revealTime, timeMs + direction * stepMs)
    },
  })
  return <Animated.View {...adjustableProps} style={[styles.handle, positionStyle]} />
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: 0, bottom: 0, left: 0, width: MIN_TOUCH_SIZE },
})
