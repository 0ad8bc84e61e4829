import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import {
  announce,
  Banner,
  Button,
  ErrorState,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '@/components'
import { hasUnsavedEdits } from '@/features/edits/EditSession'
import { saveEdits } from '@/features/edits/saveEdits'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { describeError } from '@/features/errors/userFacingError'
import { usePlayerState } from '@/features/playback/usePlayer'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useLeaveConfirmation } from '@/navigation/useLeaveConfirmation'
import { MAX_BAR_TEXT_SCALE, SCREEN_MARGIN, spacing } from '@/theme'
import { useEditor, useSessionState } from '../EditorContext'
import { TranscriptTab } from '../transcript/TranscriptTab'
import { useEditorAudio } from '../useEditorAudio'
import { WaveformTab } from '../waveform/WaveformTab'
import { AnalysisProgress } from './AnalysisProgress'

export function EditorContent(): ReactElement {
  const { t } = useTranslation(['editor', 'common'])
  const { database, alerts } = useRuntime()
  const navigation = useNavigation()
  const showError = useErrorToast()
  const { recording, session, player } = useEditor()
  const audio = useEditorAudio()
  const [tab, setTab] = useState<'waveform' | 'transcript'>('waveform')
  const hasConflict = useSessionState((state) => state.hasConflict)
  const hasChanges = useSessionState(hasUnsavedEdits)
  const leaveScreen = useLeaveConfirmation(hasChanges, { message: t('discardMessage') })

  // A render would miss a notice that is cleared and set again in one tick, as by two Undos.
  useEffect(
    () =>
      session.state.subscribe(({ notice }, previousState) => {
        if (notice && notice !== previousState.notice) announce(notice)
      }),
    [session]
  )

  const playbackError = usePlayerState(player, (state) => state.error)
  useEffect(() => {
    if (playbackError) showError(playbackError)
  }, [playbackError, showError])

  async function saveAndLeave(): Promise<void> {
    const isConfirmed =
      !hasConflict ||
      (await alerts.requestConfirmation({
        title: t('conflict.replaceTitle'),
        message: t('conflict.replaceMessage'),
        confirmLabel: t('conflict.replace'),
        cancelLabel: t('common:cancel'),
        isDestructive: true,
      }))
    if (!isConfirmed) return
    await saveEdits(database, recording.id, session.state.getState().history)
    announce(t('saved'))
    leaveScreen()
  }

  function renderBody(): ReactElement {
    if (audio.error) {
      return (
        <ScrollView contentContainerStyle={styles.state}>
          <ErrorState
            title={t('loadFailed')}
            message={describeError(audio.error)}
            onRetry={audio.retryLoading}
          />
        </ScrollView>
      )
    }
    if (!audio.analysis) return <AnalysisProgress fraction={audio.fraction} />
    if (tab === 'waveform') return <WaveformTab analysis={audio.analysis} />
    return <TranscriptTab onShowWaveform={() => setTab('waveform')} />
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common:edit')}
          onClose={() => navigation.isFocused() && navigation.goBack()}
          trailing={
            <Button
              size="small"
              label={t('common:save')}
              maxTextScale={MAX_BAR_TEXT_SCALE}
              isDisabled={!audio.analysis && !hasChanges}
              onPress={() => saveAndLeave().catch(showError)}
            />
          }
        />
      }
    >
      <View style={styles.top}>
        <SegmentedControl
          label={t('tabs.label')}
          options={[
            { value: 'waveform', label: t('tabs.waveform') },
            { value: 'transcript', label: t('tabs.transcript') },
          ]}
          value={tab}
          onChange={setTab}
        />
        {hasConflict && (
          <Banner
            message={t('conflict.message')}
            actionLabel={t('conflict.load')}
            onAction={() => session.discardUnsavedEdits()}
          />
        )}
      </View>
      {renderBody()}
    </Screen>
  )
}

const styles = StyleSheet.create({
  top: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  state: { flexGrow: 1 },
})
