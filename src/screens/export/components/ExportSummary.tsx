import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText, Button, Card, IconTile, ListRow, RowGroup } from '@/components'
import type { ExportResult } from '@/features/export/exportRecording'
import { formatFileSize, formatNumber, formatPreciseDuration } from '@/i18n/format'
import { createThemedStyles, spacing } from '@/theme'

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles()
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="title" isTabular maxScale={1.6}>
        {value}
      </AppText>
    </View>
  )
}

interface ExportSummaryProps {
  result: ExportResult
  onChangeOptions: () => void
}

export function ExportSummary({ result, onChangeOptions }: ExportSummaryProps): ReactElement {
  const { t } = useTranslation('export')
  const styles = useStyles()
  const { files, measurement } = result

  function formatLevel(unit: 'lufs' | 'dbtp', level: number | null): string {
    if (level === null || measurement?.loudnessLufs === null) return t('result.silent')
    return t(`units.${unit}`, { value: formatNumber(level, 1) })
  }

  return (
    <View style={styles.summary}>
      {measurement && (
        <Card isHighlighted style={styles.figures}>
          <Figure
            label={t('result.loudness')}
            value={formatLevel('lufs', measurement.loudnessLufs)}
          />
          <Figure
            label={t('result.truePeak')}
            value={formatLevel('dbtp', measurement.truePeakDbtp)}
          />
          <Figure
            label={t('result.duration')}
            value={formatPreciseDuration(measurement.durationMs)}
          />
          <Figure label={t('result.size')} value={formatFileSize(files[0]?.sizeBytes ?? 0)} />
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('result.measured')}
          </AppText>
        </Card>
      )}
      <RowGroup>
        {files.map(({ name, mimeType, sizeBytes }) => (
          <ListRow
            key={name}
            leading={
              <IconTile
                icon={mimeType.startsWith('audio/') ? 'audio-lines' : 'file-text'}
                size={36}
              />
            }
            label={name}
            description={formatFileSize(sizeBytes)}
          />
        ))}
      </RowGroup>
      <Button
        variant="text"
        size="small"
        label={t('result.changeOptions')}
        onPress={onChangeOptions}
      />
    </View>
  )
}

const useStyles = createThemedStyles(({ hasLargeText }) => ({
  summary: { gap: spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, padding: spacing.lg },
  figure: { width: hasLargeText ? '100%' : '50%' },
  note: { width: '100%' },
}))
