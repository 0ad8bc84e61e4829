import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ENCODINGS } from '@/features/recordings/runEncodeJob'
import { formatFileSize } from '@/i18n/format'
import { ChoiceRow } from './ChoiceRow'

const QUALITIES = ['compact', 'standard', 'lossless'] as const
const SECONDS_PER_HOUR = 3600

export function QualityRow(): ReactElement {
  const { t } = useTranslation('settings')
  const options = QUALITIES.map((quality) => ({
    value: quality,
    label: t(`quality.${quality}.label`),
    description: t(`quality.${quality}.description`, {
      size: formatFileSize((ENCODINGS[quality].bitRate / 8) * SECONDS_PER_HOUR),
    }),
  }))

  return (
    <ChoiceRow
      settingName="quality"
      icon="audio-lines"
      label={t('quality.title')}
      message={t('quality.message')}
      options={options}
    />
  )
}
