import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppPressable, AppText, IconButton, Menu } from '@/components'
import { SKIP_MS, SPEEDS, type Player } from '@/features/playback/Player'
import { usePlayerState } from '@/features/playback/usePlayer'
import { formatNumber } from '@/i18n/format'
import { MIN_TOUCH_SIZE, radii } from '@/theme'

function formatSpeed(speed: number): string {
  const fractionDigitCount = String(speed).split('.')[1]?.length ?? 0
  return `${formatNumber(speed, fractionDigitCount)}×`
}

function SpeedMenu({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation('playback')
  const speed = usePlayerState(player, (state) => state.speed)
  return (
    <Menu
      label={t('speed')}
      items={SPEEDS.map((option) => ({
        label: formatSpeed(option),
        isSelected: option === speed,
        onPress: () => player.setSpeed(option),
      }))}
      renderAnchor={(openMenu) => (
        <AppPressable
          aria-label={t('speedLabel', { speed: formatSpeed(speed) })}
          onPress={openMenu}
          style={styles.speed}
        >
          <AppText
            variant="secondary"
            weight="semibold"
            color={speed === 1 ? 'textSecondary' : 'accentText'}
            maxScale={1.15}
          >
            {formatSpeed(speed)}
          </AppText>
        </AppPressable>
      )}
    />
  )
}

interface TransportControlsProps {
  player: Player
  /** Whether a player without a source is about to get one. */
  isLoading: boolean
  trailing: ReactElement
}

export function TransportControls({
  player,
  isLoading,
  trailing,
}: TransportControlsProps): ReactElement {
  const { t } = useTranslation(['playback', 'common'])
  const hasSource = usePlayerState(player, (state) => state.hasSource)
  const isPlaying = usePlayerState(player, (state) => state.isPlaying)
  const seconds = SKIP_MS / 1000
  const skipProps = { variant: 'plain', size: 44, iconSize: 26, isDisabled: !hasSource } as const

  return (
    <View style={styles.row}>
      <SpeedMenu player={player} />
      <IconButton
        {...skipProps}
        icon="rotate-ccw"
        label={t('skipBack', { seconds })}
        onPress={() => player.skip(-SKIP_MS)}
      />
      <IconButton
        icon={isPlaying ? 'pause-filled' : 'play-filled'}
        label={t(isPlaying ? 'common:pause' : 'common:play')}
        variant="primary"
        size={60}
        isLoading={!hasSource && isLoading}
        isDisabled={!hasSource}
        onPress={() => player.togglePlayback()}
      />
      <IconButton
        {...skipProps}
        icon="rotate-cw"
        label={t('skipForward', { seconds })}
        onPress={() => player.skip(SKIP_MS)}
      />
      <View style={styles.trailing}>{trailing}</View>
    </View>
  )
}

/** Both ends have one width, which centers the play button. */
const END_WIDTH = 52

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -10,
  },
  speed: {
    alignItems: 'center',
    justifyContent: 'center',
    width: END_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.full,
  },
  trailing: { alignItems: 'center', width: END_WIDTH },
})
