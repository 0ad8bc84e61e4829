import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FloatingCard, ToolbarButton } from '@/components'
import { useIsPro } from '@/features/billing/useIsPro'
import { AssignmentSheet, type AssignmentKind } from '@/features/organization/AssignmentSheet'
import { useDeleteRecordings } from '@/features/recordings/useDeleteRecordings'

interface SelectionToolbarProps {
  recordingIds: string[]
  onFinished: () => void
}

export function SelectionToolbar({
  recordingIds,
  onFinished,
}: SelectionToolbarProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const navigation = useNavigation()
  const isPro = useIsPro()
  const deleteRecordings = useDeleteRecordings()
  const [sheetKind, setSheetKind] = useState<AssignmentKind | null>(null)
  const sharedProps = { isDisabled: recordingIds.length === 0, style: styles.button }

  function openBatchApply(): void {
    // The selection stays, so that it is still there after a purchase.
    if (!isPro) return navigation.navigate('Paywall')
    navigation.navigate('BatchApply', { recordingIds })
    onFinished()
  }

  return (
    <FloatingCard>
      <ToolbarButton
        {...sharedProps}
        icon="sparkles"
        label={t('selection.applyProfile')}
        isLocked={!isPro}
        onPress={openBatchApply}
      />
      <ToolbarButton
        {...sharedProps}
        icon="folder-input"
        label={t('selection.move')}
        onPress={() => setSheetKind('location')}
      />
      <ToolbarButton
        {...sharedProps}
        icon="tag"
        label={t('selection.tag')}
        onPress={() => setSheetKind('tags')}
      />
      <ToolbarButton
        {...sharedProps}
        icon="trash-2"
        label={t('common:delete')}
        color="redText"
        onPress={() => deleteRecordings(recordingIds).then(onFinished)}
      />
      <AssignmentSheet
        recordingIds={recordingIds}
        kind={sheetKind}
        onClose={() => setSheetKind(null)}
        onDismissed={onFinished}
      />
    </FloatingCard>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1 },
})
