import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppPressable, AppText, Badge, Icon } from '@/components'
import { useCollections } from '@/features/organization/useCollections'
import type { Recording } from '@/features/recordings/recording'
import { useRecording } from '@/features/recordings/useRecording'
import { useNowMs } from '@/features/runtime/useNowMs'
import { SyncStateLabel } from '@/features/sync/SyncStateLabel'
import { formatDayAndTime, formatDuration } from '@/i18n/format'
import type { ScreenProps } from '@/navigation/routes'
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme'
import { RenameDialog } from './RenameDialog'

/** Shows nothing once the source has been erased. */
function SourceLink({ recordingId }: { recordingId: string }): ReactElement | null {
  const { t } = useTranslation('detail')
  const navigation = useNavigation<ScreenProps<'RecordingDetail'>['navigation']>()
  const { data: source } = useRecording(recordingId)
  if (!source) return null
  return (
    <AppPressable
      role="link"
      onPress={() => navigation.isFocused() && navigation.push('RecordingDetail', { recordingId })}
      style={styles.sourceLink}
    >
      <AppText
        variant="secondary"
        weight="medium"
        color="accentText"
        numberOfLines={2}
        style={styles.sourceTitle}
      >
        {t('openSource', { title: source.title })}
      </AppText>
      <Icon name="chevron-right" size={16} color="accentText" />
    </AppPressable>
  )
}

export function RecordingSummary({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation(['detail', 'library'])
  const collections = useCollections()
  const [isRenaming, setIsRenaming] = useState(false)
  const tags = collections.filter(({ id }) => recording.tagIds.includes(id))
  const locationNames = [recording.projectId, recording.folderId].flatMap(
    (locationId) => collections.find(({ id }) => id === locationId)?.name ?? []
  )
  const facts = [
    formatDayAndTime(recording.createdAt, useNowMs()),
    formatDuration(recording.editedDurationMs),
    ...locationNames,
  ]

  return (
    <View style={styles.container}>
      <AppPressable
        accessibilityHint={t('renameTitle')}
        onPress={() => setIsRenaming(true)}
        style={styles.heading}
      >
        <AppText variant="title" numberOfLines={3} maxScale={1.6}>
          {recording.title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {facts.join(' • ')}
        </AppText>
      </AppPressable>
      {(recording.isSynthesized || tags.length > 0 || recording.syncState !== 'local') && (
        <View style={styles.badges}>
          {recording.isSynthesized && <Badge icon="bot" label={t('library:synthesized')} />}
          {tags.map(({ id, name }) => (
            <Badge key={id} icon="tag" tone="neutral" label={name} style={styles.tag} />
          ))}
          <SyncStateLabel syncState={recording.syncState} />
        </View>
      )}
      {recording.isSynthesized && recording.sourceRecordingId && (
        <SourceLink recordingId={recording.sourceRecordingId} />
      )}
      <RenameDialog
        recording={recording}
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </View>
  )
}

/** Extends a pressed fill past the text, which stays aligned with the screen's margin. */
const pressableText = {
  marginHorizontal: -spacing.sm,
  paddingHorizontal: spacing.sm,
  borderRadius: radii.control,
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.xs },
  heading: { ...pressableText, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.sm },
  tag: { maxWidth: '100%' },
  sourceLink: {
    ...pressableText,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -spacing.sm,
  },
  sourceTitle: { flexShrink: 1 },
})
