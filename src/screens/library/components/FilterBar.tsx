import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Chip } from '@/components'
import {
  isCollectionInFilter,
  toggleFilterCollection,
  type LibraryFilter,
} from '@/features/library/libraryFilter'
import { useCollections } from '@/features/organization/useCollections'
import { SCREEN_MARGIN, spacing } from '@/theme'
import { LocationSheet } from './LocationSheet'

interface FilterBarProps {
  filter: LibraryFilter
  onChange: (filter: LibraryFilter) => void
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation('library')
  const collections = useCollections()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const tags = collections.filter(({ kind }) => kind === 'tag')
  const locationNames = collections
    .filter(({ id, kind }) => kind !== 'tag' && isCollectionInFilter(filter, id))
    .map(({ name }) => name)

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={locationNames.join(' • ') || t('allRecordings')}
          icon="folder"
          hasChevron
          isSelected={locationNames.length > 0}
          onPress={() => setIsSheetVisible(true)}
        />
        <Chip
          label={t('favorites')}
          icon={filter.isFavoriteOnly ? 'star-filled' : 'star'}
          isIconOnly
          isSelected={filter.isFavoriteOnly}
          onPress={() => onChange({ ...filter, isFavoriteOnly: !filter.isFavoriteOnly })}
        />
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name}
            dotColor={tag.color}
            isSelected={isCollectionInFilter(filter, tag.id)}
            onPress={() => onChange(toggleFilterCollection(filter, tag))}
          />
        ))}
      </ScrollView>
      <LocationSheet
        isVisible={isSheetVisible}
        filter={filter}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginTop: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
})
