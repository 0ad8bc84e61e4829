import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, getAdjustableProps } from '@/components'
import type { Player } from '@/features/playback/Player'
import { usePlayerState } from '@/features/playback/usePlayer'
import { formatDuration, formatSpokenDuration } from '@/i18n/format'
import { MAX_BAR_TEXT_SCALE, spacing } from '@/theme'
import { ScrubbableWaveform, type WaveformSourceProps } from './ScrubbableWaveform'

/** One screen reader adjustment moves by this share of the recording, and by at least a second. */
const ADJUSTMENT_FRACTION = 0.05

interface PositionProps {
  player: Player
  durationMs: number
  /** The position under the user's finger, in whole seconds; null when not scrubbing. */
  scrubbedMs: number | null
  waveform: ReactElement
  status: ReactNode
}

/** Renders once a second. `waveform` and `status` are elements, so they do not render with it. */
function Position({
  player,
  durationMs,
  scrubbedMs,
  waveform,
  status,
}: PositionProps): ReactElement {
  const { t } = useTranslation('playback')
  const playedMs = usePlayerState(player, (state) => Math.floor(state.positionMs / 1000) * 1000)
  const positionMs = scrubbedMs ?? playedMs
  const timeProps = {
    'aria-hidden': true,
    variant: 'caption',
    color: scrubbedMs === null ? 'textSecondary' : 'accentText',
    isTabular: true,
    maxScale: MAX_BAR_TEXT_SCALE,
    style: styles.time,
  } as const

  return (
    <>
      <View
        {...getAdjustableProps({
          label: t('position'),
          minimum: 0,
          maximum: durationMs / 1000,
          value: positionMs / 1000,
          valueText: t('positionValue', {
            position: formatSpokenDuration(positionMs),
            duration: formatSpokenDuration(durationMs),
          }),
          onAdjust: (direction) =>
            player.skip(direction * Math.max(1000, durationMs * ADJUSTMENT_FRACTION)),
        })}
      >
        {waveform}
      </View>
      <View style={styles.times}>
        <AppText {...timeProps}>{formatDuration(positionMs)}</AppText>
        <View style={styles.status}>{status}</View>
        <AppText {...timeProps} align="right">
          {`−${formatDuration(durationMs - positionMs)}`}
        </AppText>
      </View>
    </>
  )
}

/** The waveform and its times. `children` go between the times. */
export function Scrubber({
  children,
  ...sourceProps
}: WaveformSourceProps & { children: ReactNode }): ReactElement {
  const [scrubbedMs, setScrubbedMs] = useState<number | null>(null)
  return (
    <Position
      player={sourceProps.player}
      durationMs={sourceProps.timeline.durationMs}
      scrubbedMs={scrubbedMs}
      waveform={<ScrubbableWaveform {...sourceProps} onScrub={setScrubbedMs} />}
      status={children}
    />
  )
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { minWidth: 38 },
  status: { flex: 1, alignItems: 'center' },
})
