import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Card, IconButton, ProgressBar } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useJobProgress } from '@/features/jobs/useJobProgress'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { cancelTranscription } from '@/features/transcripts/requestTranscription'
import { spacing } from '@/theme'

interface TranscriptionProgressProps {
  recordingId: string
  isWaitingForSpace: boolean
}

export function TranscriptionProgress({
  recordingId,
  isWaitingForSpace,
}: TranscriptionProgressProps): ReactElement {
  const { t } = useTranslation('transcripts')
  const { database } = useRuntime()
  const showError = useErrorToast()
  const fraction = useJobProgress('transcribe', recordingId)
  const waitingKey = isWaitingForSpace ? 'progress.space' : 'progress.queued'
  const label = t(fraction === null ? waitingKey : 'progress.running')

  return (
    <Card style={styles.card}>
      <View style={styles.progress}>
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
        {!isWaitingForSpace && <ProgressBar label={label} fraction={fraction ?? 0} />}
      </View>
      <IconButton
        icon="x"
        variant="plain"
        iconSize={18}
        color="textSecondary"
        label={t('progress.cancel')}
        onPress={() => cancelTranscription(database, recordingId).catch(showError)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
  },
  progress: { flex: 1, gap: spacing.sm, marginRight: spacing.xs },
})
