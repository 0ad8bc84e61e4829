import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow, RowGroup, Sheet } from '@/components'
import { getFileExtension } from '@/features/files/originalFiles'
import type { Recording } from '@/features/recordings/recording'
import {
  formatDate,
  formatDuration,
  formatFileSize,
  formatNumber,
  formatTimeOfDay,
} from '@/i18n/format'

interface InfoSheetProps {
  recording: Recording
  isVisible: boolean
  onClose: () => void
}

/** Describes the untouched original. */
export function InfoSheet({ recording, ...modalProps }: InfoSheetProps): ReactElement {
  const { t } = useTranslation(['detail', 'common'])
  const { codec, createdAt, sampleRate, bitDepth, inputDevice } = recording
  const date = { day: formatDate(createdAt), time: formatTimeOfDay(createdAt) }
  const format = t(bitDepth > 0 ? 'info.losslessFormatValue' : 'info.formatValue', {
    // People know uncompressed audio by its file type, such as WAV.
    codec: (codec === 'pcm' ? getFileExtension(recording.originalPath) : codec).toUpperCase(),
    kilohertz: formatNumber(sampleRate / 1000, sampleRate % 1000 === 0 ? 0 : 1),
    bitDepth,
  })

  return (
    <Sheet {...modalProps} title={t('info.title')}>
      <RowGroup>
        <ListRow label={t('info.recorded')} value={t('common:dayAndTime', date)} />
        <ListRow label={t('info.duration')} value={formatDuration(recording.durationMs)} />
        <ListRow label={t('info.format')} value={format} />
        <ListRow label={t('info.size')} value={formatFileSize(recording.originalSizeBytes)} />
        {inputDevice !== '' && <ListRow label={t('info.input')} value={inputDevice} />}
      </RowGroup>
    </Sheet>
  )
}
