import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { announce, Button, FloatingCard, IconButton } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'

export function RecordCard({ onImportStarted }: { onImportStarted: () => void }): ReactElement {
  const { t } = useTranslation(['library', 'import'])
  const navigation = useNavigation()
  const { documentPicker, importQueue } = useRuntime()
  const showError = useErrorToast()

  async function pickAndImportFiles(): Promise<void> {
    const files = await documentPicker.pickDocuments('audio')
    if (files.length === 0) return
    onImportStarted()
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
        onPress={() => navigation.navigate('Recorder', { startsOnEntry: true })}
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
