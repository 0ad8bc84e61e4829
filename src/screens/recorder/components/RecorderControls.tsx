import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { announce, AppText, BottomBar, Button, IconButton } from '@/components'
import { ProfileTile } from '@/features/profiles/ProfileTile'
import { useDefaultProfile } from '@/features/profiles/useProfiles'
import { isMicrophoneOpen } from '@/features/recorder/recorderState'
import { useRecorderState } from '@/features/recorder/useRecorder'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { formatSpokenDuration } from '@/i18n/format'
import { MAX_BAR_TEXT_SCALE, spacing, useIsNarrow } from '@/theme'

const BUTTON_HEIGHT = 56
const MAX_BUTTON_TEXT_SCALE = 1.15

function DefaultProfileLabel(): ReactElement {
  const { t } = useTranslation('recorder')
  const { data: profile } = useDefaultProfile()
  const textProps = { variant: 'secondary', maxScale: MAX_BAR_TEXT_SCALE } as const
  return (
    <View style={styles.profile}>
      {profile && (
        <>
          <ProfileTile presetId={profile.settings.presetId} size={24} />
          <AppText
            {...textProps}
            color="textSecondary"
            numberOfLines={1}
            style={styles.profileName}
          >
            {t('willSoundLike')}{' '}
            <AppText {...textProps} weight="semibold">
              {profile.name}
            </AppText>
          </AppText>
        </>
      )}
    </View>
  )
}

function TakeButtons(): ReactElement {
  const { t } = useTranslation(['recorder', 'common'])
  const { recorder } = useRuntime()
  const status = useRecorderState((state) => state.status)
  const isPaused = status === 'paused'
  const isDisabled = !isMicrophoneOpen(status)
  const isWide = !useIsNarrow()
  const pauseIcon = isPaused ? 'record' : 'pause-filled'
  const buttonStyle = [styles.button, isWide && styles.equalButton]

  function addMarker(): void {
    void recorder.addMarker()
    announce(t('markerAdded', { time: formatSpokenDuration(recorder.meter.getState().elapsedMs) }))
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon="bookmark-plus"
        label={t('addMarker')}
        variant="tonal"
        shape="square"
        size={BUTTON_HEIGHT}
        iconSize={22}
        isDisabled={isDisabled}
        onPress={addMarker}
      />
      <Button
        label={isPaused ? t('resume') : t('common:pause')}
        icon={isWide ? pauseIcon : undefined}
        variant={isPaused ? 'redTonal' : 'neutral'}
        maxTextScale={MAX_BUTTON_TEXT_SCALE}
        isDisabled={isDisabled}
        onPress={() => (isPaused ? recorder.resumeRecording() : recorder.pauseRecording())}
        style={buttonStyle}
      />
      <Button
        label={t('common:stop')}
        icon={isWide ? 'stop-filled' : undefined}
        variant="red"
        maxTextScale={MAX_BUTTON_TEXT_SCALE}
        isLoading={status === 'saving'}
        onPress={() => recorder.stopRecording()}
        style={buttonStyle}
      />
    </View>
  )
}

export function RecorderControls(): ReactElement {
  const { t } = useTranslation('recorder')
  const { recorder } = useRuntime()
  const status = useRecorderState((state) => state.status)

  function renderButtons(): ReactElement {
    if (status === 'unsaved') {
      return <Button label={t('saveAgain')} onPress={() => recorder.stopRecording()} />
    }
    if (status !== 'idle' && status !== 'starting') return <TakeButtons />
    return (
      <Button
        label={t('record')}
        icon="record"
        variant="redTonal"
        isLoading={status === 'starting'}
        onPress={() => recorder.startRecording()}
        style={styles.recordButton}
      />
    )
  }

  return (
    <BottomBar style={styles.bar}>
      <DefaultProfileLabel />
      {renderButtons()}
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  bar: { gap: spacing.lg },
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 24,
  },
  profileName: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: 10 },
  // A longer label widens its button instead of wrapping.
  button: { flexGrow: 1, flexShrink: 1 },
  equalButton: { minWidth: '36%' },
  recordButton: { minHeight: BUTTON_HEIGHT },
})
