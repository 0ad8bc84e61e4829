import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, FloatingCard, TaskProgress, ToolbarButton } from '@/components'
import { useIsPro } from '@/features/billing/useIsPro'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { shareRecording } from '@/features/export/shareRecording'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useCancellableTask } from '@/features/runtime/useCancellableTask'
import { spacing } from '@/theme'

interface ActionBarProps {
  recordingId: string
  onShare: () => void
}

export function ActionBar({ recordingId, onShare }: ActionBarProps): ReactElement {
  const { t } = useTranslation(['detail', 'common'])
  const runtime = useRuntime()
  const navigation = useNavigation()
  const showError = useErrorToast()
  const isPro = useIsPro()
  const { fraction, runTask, cancelTask } = useCancellableTask()

  function startSharing(): Promise<void> {
    onShare()
    return runTask((options) => shareRecording(runtime, recordingId, options)).catch(showError)
  }

  // The progress replaces the buttons: iOS cannot present the share sheet over a closing dialog.
  if (fraction !== null) {
    return (
      <FloatingCard direction="column">
        <TaskProgress label={t('preparingShare')} fraction={fraction} onCancel={cancelTask} />
      </FloatingCard>
    )
  }

  return (
    <FloatingCard style={styles.buttons}>
      <Button
        label={t('common:share')}
        icon="share"
        maxTextScale={1.15}
        onPress={startSharing}
        style={styles.share}
      />
      <ToolbarButton
        icon="download"
        label={t('export')}
        onPress={() => navigation.navigate('Export', { recordingId })}
        style={styles.tool}
      />
      <ToolbarButton
        icon="scissors"
        label={t('common:edit')}
        onPress={() => navigation.navigate('Editor', { recordingId })}
        style={styles.tool}
      />
      <ToolbarButton
        icon="speech"
        label={t('otherVoice')}
        isLocked={!isPro}
        onPress={() => navigation.navigate('ReadByVoice', { recordingId })}
        style={styles.tool}
      />
    </FloatingCard>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: 2 },
  share: { flexGrow: 3, marginRight: spacing.xs },
  tool: { flexGrow: 1 },
})
