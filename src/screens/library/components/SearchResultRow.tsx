import { useNavigation } from '@react-navigation/native'
import { useRecyclingState } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { AppPressable, Button } from '@/components'
import { describeItem } from '@/features/library/describeItem'
import { ITEM_TEXT_INSET, itemRowStyle, ItemSummary } from '@/features/library/ItemSummary'
import { useDatabaseQuery } from '@/features/runtime/useDatabaseQuery'
import { findMoments } from '@/features/search/findMoments'
import type { SearchResult } from '@/features/search/searchLibrary'
import { formatRelativeDay } from '@/i18n/format'
import { spacing } from '@/theme'
import { MomentRow } from './MomentRow'

const MOMENT_PAGE_SIZE = 20

interface SearchResultRowProps {
  result: SearchResult
  searchText: string
  nowMs: number
}

export function SearchResultRow({ result, searchText, nowMs }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation('search')
  const navigation = useNavigation()
  const { item } = result
  /** Null until the user asks for more moments than the result holds. */
  const [maxMomentCount, setMaxMomentCount] = useRecyclingState<number | null>(null, [
    item.id,
    searchText,
  ])
  const { data: expandedResult } = useDatabaseQuery({
    queryKey: ['moments', item.id, searchText, maxMomentCount],
    tables: ['search_documents', 'recordings'],
    queryFn: ({ database }) => findMoments(database, item.id, searchText, maxMomentCount ?? 0),
    enabled: maxMomentCount !== null,
  })
  const { moments, momentCount } = expandedResult ?? result
  const hiddenCount = momentCount - moments.length
  const detailText = `${formatRelativeDay(item.createdAt, nowMs)} • ${item.profileName}`

  function openRecording(sourceTimeMs: number | undefined): void {
    Keyboard.dismiss()
    navigation.navigate('RecordingDetail', { recordingId: item.id, sourceTimeMs })
  }

  return (
    <View style={styles.result}>
      <AppPressable
        aria-label={describeItem(item, detailText)}
        onPress={() => openRecording(moments[0]?.sourceTimeMs)}
        style={[itemRowStyle, moments.length > 0 && styles.rowAboveMoments]}
      >
        <ItemSummary item={item} detail={detailText} />
      </AppPressable>
      {moments.map((moment, index) => (
        <MomentRow key={index} moment={moment} onPress={() => openRecording(moment.sourceTimeMs)} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t('showMore', { count: hiddenCount })}
          variant="text"
          size="small"
          onPress={() => setMaxMomentCount(moments.length + MOMENT_PAGE_SIZE)}
          style={styles.moreButton}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  result: { paddingBottom: spacing.xs },
  rowAboveMoments: { minHeight: 56, paddingBottom: 2 },
  moreButton: { alignSelf: 'flex-start', marginLeft: ITEM_TEXT_INSET - spacing.md },
})
