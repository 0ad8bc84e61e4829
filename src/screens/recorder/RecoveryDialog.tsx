import { useNavigation } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog, IconTile, ListRow, RowGroup, useActionAfterDismissal } from '@/components'
import { isMicrophoneOpen } from '@/features/recorder/recorderState'
import { useRecorderState } from '@/features/recorder/useRecorder'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { formatDuration } from '@/i18n/format'

const ALERT_INTERVAL_MS = 900

/** Tells the user, on any screen, that a take was recovered or stopped by itself. */
export function RecoveryDialog(): ReactElement {
  const { t } = useTranslation(['recorder', 'common'])
  const { recorder, haptics } = useRuntime()
  const navigation = useNavigation()
  const notice = useRecorderState((state) => state.notice)
  const dismissNotice = (): void => recorder.dismissNotice()
  const { closeThenRun, handleDismissed } = useActionAfterDismissal(dismissNotice)
  const stopReason = notice?.type === 'stopped' ? notice.reason : null
  const recordings = notice?.type === 'recovered' ? notice.recordings : []

  // Android can recreate the screens while a take continues.
  useEffect(() => {
    if (isMicrophoneOpen(recorder.state.getState().status)) navigation.navigate('Recorder')
  }, [navigation, recorder])

  // The user may still be speaking, and not looking at the screen.
  useEffect(() => {
    if (!stopReason) return
    const timer = setInterval(() => haptics.playHaptic('heavy'), ALERT_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [stopReason, haptics])

  const count = recordings.length
  return (
    <Dialog
      isVisible={notice !== null}
      title={stopReason ? t('automaticStop.title') : t('recovery.title', { count })}
      message={stopReason ? t(`automaticStop.${stopReason}`) : t('recovery.message')}
      actions={[{ label: t('common:ok'), onPress: dismissNotice }]}
      closesOnBackdrop={false}
      onClose={dismissNotice}
      onDismissed={handleDismissed}
    >
      {count > 0 && (
        <RowGroup>
          {recordings.map(({ recordingId, title, durationMs }) => (
            <ListRow
              key={recordingId}
              leading={<IconTile icon="audio-lines" size={36} />}
              label={title}
              description={formatDuration(durationMs)}
              onPress={() =>
                closeThenRun(() => navigation.navigate('RecordingDetail', { recordingId }))
              }
            />
          ))}
        </RowGroup>
      )}
    </Dialog>
  )
}
