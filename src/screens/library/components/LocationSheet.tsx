import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  IconTile,
  ListRow,
  OptionRow,
  RowGroup,
  Sheet,
  useActionAfterDismissal,
} from '@/components'
import {
  isCollectionInFilter,
  toggleFilterCollection,
  type LibraryFilter,
} from '@/features/library/libraryFilter'
import { CollectionGroup } from '@/features/organization/CollectionGroup'
import { CollectionTile } from '@/features/organization/CollectionTile'
import { spacing } from '@/theme'

interface LocationSheetProps {
  isVisible: boolean
  filter: LibraryFilter
  onChange: (filter: LibraryFilter) => void
  onClose: () => void
}

/** Chooses the project and the folder that the Library shows. */
export function LocationSheet({
  isVisible,
  filter,
  onChange,
  onClose,
}: LocationSheetProps): ReactElement {
  const { t } = useTranslation(['library', 'organization'])
  const navigation = useNavigation()
  const { closeThenRun, handleDismissed } = useActionAfterDismissal(onClose)
  const tags = filter.collections.filter(({ kind }) => kind === 'tag')

  function applyFilter(nextFilter: LibraryFilter): void {
    onChange(nextFilter)
    onClose()
  }

  return (
    <Sheet isVisible={isVisible} title={t('show')} onClose={onClose} onDismissed={handleDismissed}>
      <RowGroup>
        <OptionRow
          label={t('allRecordings')}
          leading={<IconTile icon="audio-lines" size={30} />}
          isSelected={tags.length === filter.collections.length}
          onPress={() => applyFilter({ ...filter, collections: tags })}
        />
      </RowGroup>
      {(['project', 'folder'] as const).map((kind) => (
        <CollectionGroup
          key={kind}
          kind={kind}
          renderRow={(collection) => (
            <OptionRow
              label={collection.name}
              leading={<CollectionTile collection={collection} />}
              isSelected={isCollectionInFilter(filter, collection.id)}
              onPress={() => applyFilter(toggleFilterCollection(filter, collection))}
            />
          )}
        />
      ))}
      <View style={styles.links}>
        <RowGroup>
          <ListRow
            icon="folder-cog"
            label={t('organization:manage')}
            onPress={() => closeThenRun(() => navigation.navigate('Organize'))}
          />
          <ListRow
            icon="history"
            label={t('recentlyDeleted.title')}
            onPress={() => closeThenRun(() => navigation.navigate('RecentlyDeleted'))}
          />
        </RowGroup>
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  links: { marginTop: spacing.xl },
})
