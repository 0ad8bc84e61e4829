import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText, IconTile, ListRow, RowGroup } from '@/components'
import { getFileExtension } from '@/features/files/originalFiles'
import type { Recording } from '@/features/recordings/recording'
import { formatDuration, formatFileSize } from '@/i18n/format'
import { spacing } from '@/theme'

export function OriginalCard({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation('export')
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="file-audio" />}
        label={t('source.originalTitle')}
        description={t('source.originalDetails', {
          format: getFileExtension(recording.originalPath).toUpperCase(),
          duration: formatDuration(recording.durationMs),
          size: formatFileSize(recording.originalSizeBytes),
        })}
      />
      <AppText variant="secondary" color="textSecondary" style={styles.hint}>
        {t('source.originalHint')}
      </AppText>
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  hint: { padding: spacing.md },
})
