import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { announce, Button, FloatingCard, IconButton } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'

interface RecordCardProps {
  /** Called when a recording or an import starts. */
  onAdd: () => void
}

export function RecordCard({ onAdd }: RecordCardProps): ReactElement {
  const { t } = useTranslation(['library', 'import'])
  const navigation = useNavigation()
  const { documentPicker, importQueue } = useRuntime()
  const showError = useErrorToast()

  function openRecorder(): void {
    onAdd()
    navigation.navigate('Recorder', { startsOnEntry: true })
  }

  async function pickAndImportFiles(): Promise<void> {
    const files = await documentPicker.pickDocuments('audio')
    if (files.length === 0) return
    onAdd()
    void importQueue.importFiles(files).then((recordingIds) => {
      const count = recordingIds.filter(Boolean).length
      if (count > 0) announce(t('import:finished', { count }))
    })
  }

  return (
    <FloatingCard>
      <Button
        label={t('record')}
        icon="record"
        variant="redTonal"
        onPress={openRecorder}
        style={styles.recordButton}
      />
      <IconButton
        icon="file-up"
        label={t('import:action')}
        variant="outlined"
        shape="square"
        size={52}
        onPress={() => pickAndImportFiles().catch(showError)}
      />
    </FloatingCard>
  )
}

const styles = StyleSheet.create({
  recordButton: { flex: 1 },
})
