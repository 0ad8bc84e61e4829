import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { IconButton, Screen, ScreenHeader } from '@/components'
import { queryNumber } from '@/database/rows'
import { EMPTY_FILTER, type LibraryFilter } from '@/features/library/libraryFilter'
import { useCollections } from '@/features/organization/useCollections'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import type { ScreenProps } from '@/navigation/routes'
import { FilterBar } from './components/FilterBar'
import { RecordCard } from './components/RecordCard'
import { RecordingList } from './components/RecordingList'
import { SearchBar } from './components/SearchBar'
import { SearchResults } from './components/SearchResults'
import { SelectionHeader } from './components/SelectionHeader'
import { SelectionToolbar } from './components/SelectionToolbar'
import { useBackAction } from './useBackAction'

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { t, i18n } = useTranslation('library')
  const [chosenFilter, setFilter] = useState(EMPTY_FILTER)
  /** Null outside search mode. */
  const [searchText, setSearchText] = useState<string | null>(null)
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null)

  // A deleted collection leaves the filter.
  const collections = useCollections()
  const filter: LibraryFilter = {
    ...chosenFilter,
    collections: chosenFilter.collections.filter(({ id }) =>
      collections.some((other) => other.id === id)
    ),
  }
  const { data: hasRecordings } = useDatabaseQuery({
    queryKey: ['hasRecordings'],
    tables: ['recordings'],
    queryFn: async ({ database }) =>
      (await queryNumber(database, 'SELECT EXISTS (SELECT 1 FROM recordings)')) === 1,
  })

  const clearFilter = (): void => setFilter(EMPTY_FILTER)

  function leaveMode(): void {
    Keyboard.dismiss()
    setSearchText(null)
    setSelectedIds(null)
  }
  useBackAction(searchText !== null || selectedIds ? leaveMode : null)

  function renderHeader(): ReactElement | null {
    if (selectedIds) {
      return (
        <SelectionHeader
          filter={filter}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
          onClose={leaveMode}
        />
      )
    }
    if (searchText !== null) return null
    return (
      <ScreenHeader
        isLarge
        title={t('title')}
        trailing={
          <>
            <IconButton
              icon="sliders-horizontal"
              label={t('profiles')}
              onPress={() => navigation.navigate('Profiles')}
            />
            <IconButton
              icon="settings"
              label={t('settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
    )
  }

  function renderFooter(): ReactElement | null {
    if (selectedIds)
      return <SelectionToolbar recordingIds={[...selectedIds]} onFinished={leaveMode} />
    // A filter would hide the new recording.
    return searchText === null ? <RecordCard onAdd={clearFilter} /> : null
  }

  return (
    <Screen avoidsKeyboard={searchText !== null} header={renderHeader()} footer={renderFooter()}>
      {hasRecordings && !selectedIds && (
        <>
          <SearchBar searchText={searchText} onChange={setSearchText} onCancel={leaveMode} />
          <FilterBar filter={filter} onChange={setFilter} />
        </>
      )}
      {searchText === null ? (
        <RecordingList
          // The list memoizes its translated date headings.
          key={i18n.language}
          filter={filter}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
          onClearFilter={clearFilter}
        />
      ) : (
        <SearchResults searchText={searchText} filter={filter} onClearFilter={clearFilter} />
      )}
    </Screen>
  )
}
