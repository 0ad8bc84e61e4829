import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { announce, Chip } from '@/components'
import { findPartIndex, listParts } from '@/features/edits/editTools'
import { placeSelectionEdge, type SelectionEdge } from '@/features/edits/selection'
import { usePlayerState } from '@/features/playback/usePlayer'
import type { TimeRange } from '@/features/timeline/timeRange'
import { formatSeconds } from '@/i18n/format'
import { spacing } from '@/theme'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import { useEditor, useSessionState } from '../EditorContext'

interface SelectionBarProps {
  onStartSelection: () => void
  onSavePart: () => Promise<void>
}

/** Makes and changes a selection without dragging. */
export function SelectionBar({ onStartSelection, onSavePart }: SelectionBarProps): ReactElement {
  const { t } = useTranslation('editor')
  const { session, player } = useEditor()
  const selection = useSessionState((state) => state.selection)
  const timeline = useSessionState((state) => state.timeline)
  const parts = listParts(timeline)
  const partIndex = usePlayerState(player, ({ positionMs }) =>
    findLastIndexAtOrBefore(parts, positionMs, (part) => part.startMs)
  )

  function selectRange(range: TimeRange | null): void {
    session.setSelection(range)
    const duration = range && formatSeconds(range.endMs - range.startMs)
    announce(duration ? t('selection.selected', { duration }) : t('selection.cleared'))
  }

  if (!selection) {
    return (
      <View style={styles.row}>
        <Chip icon="square-dashed" label={t('selection.create')} onPress={onStartSelection} />
        {parts.length > 1 && (
          <Chip
            icon="flip-horizontal-2"
            label={t('selection.part', { number: partIndex + 1 })}
            onPress={() => selectRange(parts[partIndex] ?? null)}
          />
        )}
      </View>
    )
  }

  const renderEdgeChip = (edge: SelectionEdge): ReactElement => (
    <Chip
      icon={edge === 'start' ? 'arrow-right-from-line' : 'arrow-right-to-line'}
      label={t(`selection.${edge}Here`)}
      accessibilityHint={t('selection.edgeHint')}
      onPress={() => selectRange(placeSelectionEdge(selection, edge, player.getPositionMs()))}
    />
  )
  return (
    <View style={styles.row}>
      {findPartIndex(timeline, selection) >= 0 ? (
        <Chip icon="file-plus" label={t('part.save')} onPress={onSavePart} />
      ) : (
        <>
          {renderEdgeChip('start')}
          {renderEdgeChip('end')}
        </>
      )}
      <Chip icon="x" isIconOnly label={t('selection.clear')} onPress={() => selectRange(null)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
})
