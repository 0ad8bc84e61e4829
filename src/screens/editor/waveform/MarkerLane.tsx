import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppPressable, AppText, Badge } from '@/components'
import type { LaneItem, PlacedLaneItem } from '@/features/edits/laneItems'
import { formatSpokenDuration } from '@/i18n/format'
import { createThemedStyles, MAX_BAR_TEXT_SCALE, MIN_TOUCH_SIZE, radii } from '@/theme'
import { useEditor } from '../EditorContext'
import { formatLength } from '../formatLength'
import { TimeAnchor } from './TimeAnchor'
import type { ViewportController } from './useViewport'

const BADGES = {
  marker: { icon: 'bookmark', tone: 'accent' },
  split: { icon: 'flip-horizontal-2', tone: 'warning' },
  cut: { icon: 'scissors', tone: 'neutral' },
} as const

/** How much a tap on a cut plays on each side of the join. */
const JOIN_PREVIEW_MS = 1500
const MAX_BADGE_TEXT_SCALE = 1.5

/** An estimate from the length of the label, so that no chip needs measuring. */
export function estimateChipWidth(item: LaneItem, textScale: number): number {
  const isLongCut = item.kind === 'cut' && item.removedMs >= 10_000
  const otherCount = isLongCut ? 11 : 8
  const characterCount = item.kind === 'marker' ? Math.min(item.name.length + 1, 18) : otherCount
  return 32 + 6.2 * characterCount * Math.min(textScale, MAX_BADGE_TEXT_SCALE)
}

interface MarkerLaneProps {
  controller: ViewportController
  items: PlacedLaneItem[]
  /** True when the whole timeline has no marker, split or cut. */
  isEmpty: boolean
  onEditMarkers: () => void
}

export function MarkerLane({
  controller,
  items,
  isEmpty,
  onEditMarkers,
}: MarkerLaneProps): ReactElement {
  const { t } = useTranslation('editor')
  const styles = useStyles()
  const { player } = useEditor()

  function getLabel(item: LaneItem): string {
    if (item.kind === 'marker') return item.name
    if (item.kind === 'split') return t('lane.split')
    return t('lane.cut', { duration: formatLength(item.removedMs) })
  }

  function handlePress({ kind, timeMs }: LaneItem): void {
    if (kind === 'cut') {
      player.playRange({ startMs: timeMs - JOIN_PREVIEW_MS, endMs: timeMs + JOIN_PREVIEW_MS })
    } else if (kind === 'marker' && player.getPositionMs() === timeMs) {
      onEditMarkers()
    } else {
      player.seek(timeMs)
    }
  }

  return (
    <View style={styles.lane}>
      {isEmpty && (
        <AppText
          variant="caption"
          color="textTertiary"
          align="center"
          maxScale={MAX_BAR_TEXT_SCALE}
        >
          {t('lane.hint')}
        </AppText>
      )}
      {items.map((item) => (
        <TimeAnchor
          key={item.key}
          viewport={controller.viewport}
          timeMs={item.timeMs}
          width={item.width}
          offsetX={item.offsetX}
        >
          <AppPressable
            aria-label={`${getLabel(item)}, ${formatSpokenDuration(item.timeMs)}`}
            onPress={() => handlePress(item)}
            onLongPress={item.kind === 'marker' ? onEditMarkers : undefined}
            style={styles.chip}
          >
            <Badge {...BADGES[item.kind]} label={getLabel(item)} style={styles.badge} />
          </AppPressable>
        </TimeAnchor>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  lane: {
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE + 1,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  chip: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  badge: { maxWidth: '100%' },
}))
