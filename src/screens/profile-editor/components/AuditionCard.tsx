import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import {
  AppText,
  Banner,
  Button,
  FloatingCard,
  IconButton,
  SegmentedControl,
  Spinner,
} from '@/components'
import type { Audition } from '@/features/audition/Audition'
import { describeError } from '@/features/errors/userFacingError'
import type { Player } from '@/features/playback/Player'
import { usePlayerState } from '@/features/playback/usePlayer'
import { MicrophoneDeniedError } from '@/features/recorder/openMicrophone'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { MAX_BAR_TEXT_SCALE, MIN_TOUCH_SIZE, spacing, useIsNarrow, useTheme } from '@/theme'
import { SentenceRecorder } from './SentenceRecorder'

function PlaybackControls({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation(['profiles', 'common'])
  const isPlaying = usePlayerState(player, (state) => state.isPlaying)
  const side = usePlayerState(player, (state) => state.side)
  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause-filled' : 'play-filled'}
        label={t(isPlaying ? 'common:pause' : 'common:play')}
        variant="primary"
        size={44}
        onPress={() => player.togglePlayback()}
      />
      <SegmentedControl
        label={t('audition.label')}
        options={[
          { value: 'original', label: t('audition.without') },
          { value: 'enhanced', label: t('audition.withProfile') },
        ]}
        value={side}
        onChange={(nextSide) => player.setSide(nextSide)}
        style={styles.fill}
      />
    </View>
  )
}

function StatusText({ text }: { text: string }): ReactElement {
  return (
    <AppText
      variant="section"
      weight="regular"
      color="textSecondary"
      maxScale={MAX_BAR_TEXT_SCALE}
      style={styles.status}
    >
      {text}
    </AppText>
  )
}

interface AuditionCardProps {
  audition: Audition
  /** Shown above the controls. */
  children?: ReactNode
}

export function AuditionCard({ audition, children }: AuditionCardProps): ReactElement {
  const { t } = useTranslation(['profiles', 'common'])
  const { links } = useRuntime()
  const { hasLargeText } = useTheme()
  const isNarrow = useIsNarrow()
  const phase = useStore(audition.state, (state) => state.phase)
  const sampleError = useStore(audition.state, (state) => state.error)
  const playbackError = usePlayerState(audition.player, (state) => state.error)
  const isWithoutSample = phase === 'empty' || phase === 'starting'
  const isBusy = phase === 'starting' || phase === 'preparing'
  const error = phase === 'ready' ? playbackError : sampleError

  return (
    <FloatingCard direction="column" style={styles.card}>
      {error === null ? (
        children
      ) : (
        <Banner
          message={describeError(error)}
          actionLabel={t('common:openSettings')}
          onAction={error instanceof MicrophoneDeniedError ? links.openAppSettings : undefined}
          onDismiss={() => audition.discardSample()}
          style={styles.banner}
        />
      )}
      {isWithoutSample && error === null && !children && <StatusText text={t('audition.hint')} />}
      {phase === 'ready' && <PlaybackControls player={audition.player} />}
      {phase === 'preparing' && (
        <View style={[styles.row, styles.preparing]}>
          <Spinner isDecorative />
          <StatusText text={t('audition.preparing')} />
          <Button
            label={t('common:cancel')}
            variant="text"
            size="small"
            maxTextScale={MAX_BAR_TEXT_SCALE}
            onPress={() => audition.discardSample()}
          />
        </View>
      )}
      {phase === 'recording' ? (
        <SentenceRecorder audition={audition} />
      ) : (
        <View style={styles.buttons}>
          <Button
            label={t('audition.recordSentence')}
            icon={isNarrow || hasLargeText ? undefined : 'mic'}
            variant="redTonal"
            size="compact"
            maxTextScale={MAX_BAR_TEXT_SCALE}
            isDisabled={isBusy}
            onPress={() => void audition.recordSentence()}
            style={styles.button}
          />
          <Button
            label={t('audition.useLatest')}
            variant="neutral"
            size="compact"
            maxTextScale={MAX_BAR_TEXT_SCALE}
            isDisabled={isBusy}
            onPress={() => void audition.loadLatestRecording()}
            style={styles.button}
          />
        </View>
      )}
    </FloatingCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: 6 },
  banner: { marginVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TOUCH_SIZE + 4 },
  preparing: { gap: spacing.xs, paddingLeft: spacing.sm },
  fill: { flex: 1 },
  status: { flexGrow: 1, flexShrink: 1, padding: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
})
