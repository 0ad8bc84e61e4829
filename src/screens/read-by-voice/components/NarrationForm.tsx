import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  ErrorState,
  FloatingCard,
  Icon,
  RowGroup,
  Screen,
  SectionTitle,
  SkeletonRows,
  SwitchRow,
  TaskProgress,
} from '@/components'
import { useIsPro } from '@/features/billing/useIsPro'
import { describeError } from '@/features/errors/userFacingError'
import type { Recording } from '@/features/recordings/recording'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useCancellableTask } from '@/features/runtime/useCancellableTask'
import { useSetting } from '@/features/settings/useSetting'
import { readByVoice, type ReadByVoiceResult } from '@/features/speech-synthesis/readByVoice'
import { useVoicePreview, useVoices } from '@/features/speech-synthesis/useVoices'
import { findDefaultVoice } from '@/features/speech-synthesis/voices'
import type { TranscriptSegment } from '@/features/transcripts/transcript'
import { useLeaveConfirmation } from '@/navigation/useLeaveConfirmation'
import { hasErrorCode } from '@/services/serviceError'
import { spacing } from '@/theme'

import { ScriptCard } from './ScriptCard'
import { VoiceList } from './VoiceList'

interface NarrationFormProps {
  header: ReactElement
  recording: Recording
  languageTag: string
  script: TranscriptSegment[]
  onGenerated: (result: ReadByVoiceResult) => void
}

export function NarrationForm({
  header,
  recording,
  languageTag,
  script,
  onGenerated,
}: NarrationFormProps): ReactElement {
  const { t } = useTranslation(['synthesis', 'common'])
  const navigation = useNavigation()
  const runtime = useRuntime()
  const isPro = useIsPro()
  const { data: voices, isError, refetch } = useVoices(languageTag)
  const preview = useVoicePreview(script[0]?.text ?? '')
  const { fraction, runTask, cancelTask } = useCancellableTask()
  const lastVoiceId = useSetting('voiceId')
  const [chosenVoiceId, setChosenVoiceId] = useState<string | null>(null)
  const [keepsTiming, setKeepsTiming] = useState(true)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const voice =
    voices?.find(({ id }) => id === chosenVoiceId) ?? findDefaultVoice(voices ?? [], lastVoiceId)

  useLeaveConfirmation(fraction !== null, {
    title: t('leave.title'),
    message: t('leave.message'),
    confirmLabel: t('common:stop'),
    cancelLabel: t('common:continue'),
  })

  async function generateRecording(): Promise<void> {
    if (!voice) return
    preview.stopPreview()
    if (!isPro) return navigation.navigate('Paywall')
    setErrorMessage(null)
    const request = { recordingId: recording.id, voiceId: voice.id, keepsTiming }
    try {
      onGenerated(await runTask((options) => readByVoice(runtime, request, options)))
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) setErrorMessage(describeError(error))
    }
  }

  if (isError || voices?.length === 0) {
    return (
      <Screen header={header} isScrollable>
        {isError ? (
          <ErrorState message={t('errors.voices')} onRetry={refetch} />
        ) : (
          <EmptyState
            icon="speech"
            title={t('noVoices.title')}
            message={t('noVoices.message')}
            actionLabel={t('noVoices.action')}
            onAction={refetch}
          />
        )}
      </Screen>
    )
  }

  const progressTitle = t('progress.title', { name: voice?.name })
  const footer = (
    <FloatingCard direction="column">
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      {fraction === null ? (
        <Button
          label={t('generate')}
          isLocked={!isPro}
          isDisabled={!voice}
          onPress={generateRecording}
        />
      ) : (
        <TaskProgress label={progressTitle} fraction={fraction} onCancel={cancelTask} />
      )}
    </FloatingCard>
  )

  return (
    <Screen header={header} footer={footer} isScrollable>
      <ScriptCard title={recording.title} script={script} />
      <SectionTitle title={t('voices')} />
      {voices ? (
        <VoiceList
          voices={voices}
          selectedVoice={voice}
          preview={preview}
          isDisabled={fraction !== null}
          onSelect={({ id }) => setChosenVoiceId(id)}
        />
      ) : (
        <SkeletonRows rowCount={4} />
      )}
      <RowGroup style={styles.timing}>
        <SwitchRow
          label={t('keepTiming.label')}
          description={t('keepTiming.description')}
          isOn={keepsTiming}
          isDisabled={fraction !== null}
          onChange={setKeepsTiming}
        />
      </RowGroup>
      <View style={styles.note}>
        <Icon name="shield-check" size={16} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.noteText}>
          {t('privacy')}
        </AppText>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  timing: { marginTop: spacing.md },
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  noteText: { flex: 1 },
})
