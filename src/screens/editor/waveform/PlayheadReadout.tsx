import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, getAdjustableProps } from '@/components'
import { usePlayerState } from '@/features/playback/usePlayer'
import { formatPreciseDuration, formatSeconds, formatSpokenDuration } from '@/i18n/format'
import { MAX_BAR_TEXT_SCALE } from '@/theme'
import { useEditor, useSessionState } from '../EditorContext'
import { useIsCompact } from '../useIsCompact'

/** The time of the playhead, which a screen reader adjusts by `stepMs`. */
export function PlayheadReadout({ stepMs }: { stepMs: number }): ReactElement {
  const { t } = useTranslation(['editor', 'playback'])
  const { player } = useEditor()
  const isCompact = useIsCompact()
  const durationMs = useSessionState((state) => state.timeline.durationMs)
  const positionMs = usePlayerState(player, (state) => Math.floor(state.positionMs / 100) * 100)
  const formatPosition = stepMs < 1000 ? formatSeconds : formatSpokenDuration

  return (
    <View
      {...getAdjustableProps({
        label: t('playhead'),
        minimum: 0,
        maximum: durationMs,
        value: positionMs,
        valueText: t('playback:positionValue', {
          position: formatPosition(positionMs),
          duration: formatSpokenDuration(durationMs),
        }),
        onAdjust: (direction) => player.skip(direction * stepMs),
      })}
    >
      <AppText
        variant={isCompact ? 'title' : 'largeTitle'}
        align="center"
        isTabular
        maxScale={MAX_BAR_TEXT_SCALE}
        style={!isCompact && styles.time}
      >
        {formatPreciseDuration(positionMs)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  time: { fontSize: 34, lineHeight: 40 },
})
