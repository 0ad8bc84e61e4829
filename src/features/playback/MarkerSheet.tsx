import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  announce,
  Banner,
  Button,
  IconButton,
  ListRow,
  RowGroup,
  Sheet,
  TextPromptDialog,
} from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import type { TimelineMarker } from './timelineMarkers'
import {
  addMarker,
  deleteMarker,
  MAX_MARKER_LABEL_LENGTH,
  renameMarker,
} from '@/features/recordings/markers'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { formatDuration } from '@/i18n/format'
import { spacing } from '@/theme'

interface MarkerSheetProps {
  recordingId: string
  markers: TimelineMarker[]
  isVisible: boolean
  onClose: () => void
}

/** Renames and deletes markers. Undo is a banner, because Android hides a toast under a sheet. */
export function MarkerSheet({
  recordingId,
  markers,
  ...modalProps
}: MarkerSheetProps): ReactElement {
  const { t } = useTranslation(['detail', 'common'])
  const { database } = useRuntime()
  const [renamedMarker, setRenamedMarker] = useState<TimelineMarker | null>(null)
  const [deletedMarker, setDeletedMarker] = useState<TimelineMarker | null>(null)
  const [error, setError] = useState<unknown>(null)

  function showOutcome(nextDeletedMarker: TimelineMarker | null): void {
    setDeletedMarker(nextDeletedMarker)
    setError(null)
  }

  async function removeMarker(marker: TimelineMarker): Promise<void> {
    await deleteMarker(database, marker.id)
    showOutcome(marker)
    announce(t('markers.deleted', { label: marker.name }))
  }

  const renderRow = (marker: TimelineMarker): ReactElement => (
    <ListRow
      key={marker.id}
      icon="bookmark"
      label={marker.name}
      description={formatDuration(marker.editedTimeMs)}
      trailing={
        <View style={styles.actions}>
          <IconButton
            icon="pencil"
            variant="plain"
            iconSize={18}
            label={t('markers.rename', { label: marker.name })}
            onPress={() => setRenamedMarker(marker)}
          />
          <IconButton
            icon="trash-2"
            variant="plain"
            color="redText"
            iconSize={18}
            label={t('markers.delete', { label: marker.name })}
            onPress={() => removeMarker(marker).catch(setError)}
          />
        </View>
      }
    />
  )

  return (
    <Sheet
      {...modalProps}
      title={t('markers.title')}
      onDismissed={() => showOutcome(null)}
      footer={
        <>
          {error !== null && <Banner tone="error" message={describeError(error)} />}
          {deletedMarker && (
            <Banner
              tone="information"
              icon="trash-2"
              message={t('markers.deleted', { label: deletedMarker.name })}
              actionLabel={t('common:undo')}
              onAction={() =>
                addMarker(database, recordingId, deletedMarker).then(
                  () => showOutcome(null),
                  setError
                )
              }
            />
          )}
          <Button label={t('common:done')} onPress={modalProps.onClose} />
        </>
      }
    >
      {markers.length > 0 && <RowGroup>{markers.map(renderRow)}</RowGroup>}
      <TextPromptDialog
        isVisible={renamedMarker !== null}
        title={t('markers.renameTitle')}
        label={t('common:name')}
        initialValue={renamedMarker?.label}
        maxLength={MAX_MARKER_LABEL_LENGTH}
        allowsEmpty
        inputProps={{ placeholder: renamedMarker?.name }}
        onSubmit={(label) => renamedMarker && renameMarker(database, renamedMarker.id, label)}
        describeError={describeError}
        onClose={() => setRenamedMarker(null)}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacing.sm, marginVertical: -spacing.xs },
})
