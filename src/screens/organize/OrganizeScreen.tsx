import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Introduction, ListRow, MenuButton, Screen, ScreenHeader } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { CollectionDialog, type CollectionDraft } from '@/features/organization/CollectionDialog'
import { CollectionGroup } from '@/features/organization/CollectionGroup'
import {
  COLLECTION_KINDS,
  countRecordingsByCollection,
  deleteCollection,
  type Collection,
} from '@/features/organization/collections'
import { CollectionTile } from '@/features/organization/CollectionTile'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import type { ScreenProps } from '@/navigation/routes'

export function OrganizeScreen({ navigation }: ScreenProps<'Organize'>): ReactElement {
  const { t } = useTranslation(['organization', 'common'])
  const { alerts, database } = useRuntime()
  const showError = useErrorToast()
  const [draft, setDraft] = useState<CollectionDraft | null>(null)
  const { data: recordingCounts } = useDatabaseQuery({
    queryKey: ['collectionCounts'],
    tables: ['recordings', 'recording_tags'],
    queryFn: (core) => countRecordingsByCollection(core.database),
  })

  async function confirmDeletion({ id, name }: Collection): Promise<void> {
    const isConfirmed = await alerts.requestConfirmation({
      title: t('deletion.title', { name }),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    })
    if (isConfirmed) await deleteCollection(database, id).catch(showError)
  }

  function renderRow(collection: Collection): ReactElement {
    return (
      <ListRow
        label={collection.name}
        description={t('recordingCount', { count: recordingCounts?.get(collection.id) ?? 0 })}
        leading={<CollectionTile collection={collection} />}
        trailing={
          <MenuButton
            variant="plain"
            color="textSecondary"
            label={t('actionsFor', { name: collection.name })}
            items={[
              { label: t('common:edit'), icon: 'pencil', onPress: () => setDraft(collection) },
              {
                label: t('common:delete'),
                icon: 'trash-2',
                isDestructive: true,
                onPress: () => confirmDeletion(collection),
              },
            ]}
          />
        }
      />
    )
  }

  return (
    <Screen isScrollable header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      <Introduction>{t('introduction')}</Introduction>
      {COLLECTION_KINDS.map((kind) => (
        <CollectionGroup
          key={kind}
          kind={kind}
          renderRow={renderRow}
          onCreate={() => setDraft({ kind })}
        />
      ))}
      <CollectionDialog draft={draft} onClose={() => setDraft(null)} />
    </Screen>
  )
}
