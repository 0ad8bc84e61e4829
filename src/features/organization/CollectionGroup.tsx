import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconTile, ListRow, RowGroup, SectionTitle } from '@/components'
import type { Collection, CollectionKind } from './collections'
import { useCollections } from './useCollections'

interface CollectionGroupProps {
  kind: CollectionKind
  renderRow: (collection: Collection) => ReactElement
  /** Adds a row that creates a collection. Without it, an empty group is hidden. */
  onCreate?: () => void
}

/** The titled list of all projects, all folders or all tags. */
export function CollectionGroup({
  kind,
  renderRow,
  onCreate,
}: CollectionGroupProps): ReactElement | null {
  const { t } = useTranslation('organization')
  const collections = useCollections().filter((collection) => collection.kind === kind)
  if (collections.length === 0 && !onCreate) return null

  return (
    <>
      <SectionTitle title={t(`${kind}.title`)} />
      <RowGroup>
        {collections.map((collection) => (
          <Fragment key={collection.id}>{renderRow(collection)}</Fragment>
        ))}
        {onCreate && (
          <ListRow
            label={t(`${kind}.create`)}
            leading={<IconTile icon="plus" size={30} />}
            trailing={null}
            onPress={onCreate}
          />
        )}
      </RowGroup>
    </>
  )
}
