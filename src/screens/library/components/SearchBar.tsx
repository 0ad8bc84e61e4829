import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, SearchField } from '@/components'
import { MAX_SEARCH_LENGTH } from '@/features/search/searchLibrary'
import { MAX_BAR_TEXT_SCALE, SCREEN_MARGIN, spacing } from '@/theme'

interface SearchBarProps {
  /** Null outside search mode. */
  searchText: string | null
  onChange: (searchText: string) => void
  onCancel: () => void
}

export function SearchBar({ searchText, onChange, onCancel }: SearchBarProps): ReactElement {
  const { t } = useTranslation(['search', 'common'])
  const isSearching = searchText !== null
  return (
    <View style={[styles.bar, isSearching && styles.searchingBar]}>
      <View style={styles.field}>
        <SearchField
          value={searchText ?? ''}
          placeholder={t('placeholder')}
          maxLength={MAX_SEARCH_LENGTH}
          onFocus={() => onChange(searchText ?? '')}
          onChangeText={onChange}
        />
      </View>
      {isSearching && (
        <Button
          label={t('common:cancel')}
          variant="text"
          size="small"
          maxTextScale={MAX_BAR_TEXT_SCALE}
          onPress={onCancel}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SCREEN_MARGIN },
  searchingBar: { paddingTop: 6, paddingRight: spacing.sm },
  field: { flex: 1 },
})
