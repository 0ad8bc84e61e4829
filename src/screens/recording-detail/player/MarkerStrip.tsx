import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { Chip, IconButton } from '@/components'
import { MarkerSheet } from '@/features/playback/MarkerSheet'
import type { Player } from '@/features/playback/Player'
import type { TimelineMarker } from '@/features/playback/timelineMarkers'
import { formatDuration } from '@/i18n/format'
import { SCREEN_MARGIN, spacing } from '@/theme'

interface MarkerStripProps {
  recordingId: string
  markers: TimelineMarker[]
  player: Player
}

/** One chip for each marker, which moves the playhead to it. */
export function MarkerStrip({ recordingId, markers, player }: MarkerStripProps): ReactElement {
  const { t } = useTranslation('detail')
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  return (
    <>
      {markers.length > 0 && (
        <View style={styles.strip}>
          <FlatList
            horizontal
            showsHorizontalScrollIndicator={false}
            data={markers}
            keyExtractor={(marker) => marker.id}
            contentContainerStyle={styles.chips}
            renderItem={({ item }) => (
              <Chip
                icon="bookmark"
                label={`${formatDuration(item.editedTimeMs)} • ${item.name}`}
                onPress={() => player.seek(item.editedTimeMs)}
              />
            )}
          />
          <IconButton
            icon="pencil"
            label={t('markers.editAll')}
            size={34}
            iconSize={15}
            onPress={() => setIsSheetVisible(true)}
          />
        </View>
      )}
      <MarkerSheet
        recordingId={recordingId}
        markers={markers}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SCREEN_MARGIN,
    marginRight: -spacing.xs,
    marginVertical: -spacing.xs,
  },
  chips: { gap: spacing.sm, paddingLeft: SCREEN_MARGIN, paddingRight: spacing.xs },
})
