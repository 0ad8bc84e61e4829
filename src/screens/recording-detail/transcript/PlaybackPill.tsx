import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppPressable, AppText, Icon } from '@/components'
import type { Player } from '@/features/playback/Player'
import { usePlayerState } from '@/features/playback/usePlayer'
import { formatDuration } from '@/i18n/format'
import {
  createThemedStyles,
  MAX_BAR_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  mixColors,
  radii,
  spacing,
} from '@/theme'

interface PlaybackPillProps {
  player: Player
  isPlayerHidden: boolean
  isActiveLineHidden: boolean
  onFollow: () => void
}

function PlayToggle({ player }: Pick<PlaybackPillProps, 'player'>): ReactElement {
  const { t } = useTranslation('transcripts')
  const styles = useStyles()
  const isPlaying = usePlayerState(player, (state) => state.isPlaying)
  const time = usePlayerState(player, (state) => formatDuration(state.positionMs))
  return (
    <AppPressable
      aria-label={t(isPlaying ? 'pauseAt' : 'playAt', { time })}
      onPress={() => player.togglePlayback()}
      style={styles.action}
      pressedStyle={styles.pressedAction}
    >
      <Icon name={isPlaying ? 'pause-filled' : 'play-filled'} size={16} color="onInverse" />
      <AppText
        variant="secondary"
        weight="semibold"
        color="onInverse"
        maxScale={MAX_BAR_TEXT_SCALE}
        isTabular
      >
        {time}
      </AppText>
    </AppPressable>
  )
}

/** Floats over the transcript with whichever is out of view: the play button, the active line. */
export function PlaybackPill({
  player,
  isPlayerHidden,
  isActiveLineHidden,
  onFollow,
}: PlaybackPillProps): ReactElement | null {
  const { t } = useTranslation('transcripts')
  const styles = useStyles()
  const isPlaying = usePlayerState(player, (state) => state.isPlaying)
  const canFollow = isPlaying && isActiveLineHidden
  if (!isPlayerHidden && !canFollow) return null

  return (
    <View style={styles.pill}>
      {isPlayerHidden && <PlayToggle player={player} />}
      {isPlayerHidden && canFollow && <View style={styles.divider} />}
      {canFollow && (
        <AppPressable onPress={onFollow} style={styles.action} pressedStyle={styles.pressedAction}>
          <Icon name="locate-fixed" size={16} color="onInverse" />
          <AppText
            variant="secondary"
            weight="semibold"
            color="onInverse"
            maxScale={MAX_BAR_TEXT_SCALE}
          >
            {t('follow')}
          </AppText>
        </AppPressable>
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.inverse,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
  pressedAction: { backgroundColor: mixColors(colors.onInverse, colors.inverse, 0.2) },
  divider: { width: 1, height: 20, backgroundColor: colors.onInverse, opacity: 0.25 },
}))
