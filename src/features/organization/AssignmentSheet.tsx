import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Banner, Button, OptionRow, Sheet } from '@/components'
import { describeError } from '@/features/errors/userFacingError'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { spacing } from '@/theme'
import { listSharedCollectionIds, setAssignment } from './assignments'
import { CollectionDialog, type CollectionDraft } from './CollectionDialog'
import { CollectionGroup } from './CollectionGroup'
import type { Collection } from './collections'
import { CollectionTile } from './CollectionTile'

const COLLECTION_KINDS_BY_SHEET = { location: ['project', 'folder'], tags: ['tag'] } as const

export type AssignmentKind = keyof typeof COLLECTION_KINDS_BY_SHEET

interface AssignmentSheetProps {
  recordingIds: string[]
  /** Null hides the sheet. */
  kind: AssignmentKind | null
  onClose: () => void
  onDismissed?: () => void
}

/** Puts recordings in a project and a folder, or tags them. Each tap takes effect at once. */
export function AssignmentSheet({
  recordingIds,
  kind,
  onClose,
  onDismissed,
}: AssignmentSheetProps): ReactElement {
  const { t } = useTranslation(['organization', 'common'])
  const { database } = useRuntime()
  const [draft, setDraft] = useState<CollectionDraft | null>(null)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const { data: assignedIds = [] } = useDatabaseQuery({
    queryKey: ['sharedCollections', recordingIds],
    tables: ['recordings', 'recording_tags', 'collections'],
    queryFn: (core) => listSharedCollectionIds(core.database, recordingIds),
    enabled: kind !== null,
  })

  async function toggleAssignment(collection: Pick<Collection, 'id' | 'kind'>): Promise<void> {
    try {
      await setAssignment(database, recordingIds, collection, !assignedIds.includes(collection.id))
      setErrorMessage(null)
    } catch (error) {
      setErrorMessage(describeError(error))
    }
  }

  return (
    <Sheet
      isVisible={kind !== null}
      title={t(kind === 'tags' ? 'assign.tags' : 'assign.location', { count: recordingIds.length })}
      footer={
        <>
          {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
          <Button label={t('common:done')} onPress={onClose} />
        </>
      }
      contentStyle={styles.content}
      onClose={onClose}
      onDismissed={onDismissed}
    >
      {COLLECTION_KINDS_BY_SHEET[kind ?? 'tags'].map((collectionKind) => (
        <CollectionGroup
          key={collectionKind}
          kind={collectionKind}
          onCreate={() => setDraft({ kind: collectionKind })}
          renderRow={(collection) => (
            <OptionRow
              kind="checkbox"
              label={collection.name}
              leading={<CollectionTile collection={collection} />}
              isSelected={assignedIds.includes(collection.id)}
              onPress={() => toggleAssignment(collection)}
            />
          )}
        />
      ))}
      <CollectionDialog draft={draft} onSaved={toggleAssignment} onClose={() => setDraft(null)} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // The first section title brings its own top padding.
  content: { marginTop: -spacing.lg },
})
