import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  AppText,
  Chip,
  IconTile,
  ListRow,
  RowGroup,
  SectionTitle,
  SegmentedControl,
} from '@/components'
import { useProGate } from '@/features/billing/useProGate'
import type { ExportChoices } from '@/features/export/exportChoices'
import { TEXT_FORMAT_IDS, TEXT_FORMATS, type TextFormatId } from '@/features/export/textFormats'
import type { TextAvailability } from '@/features/export/useTextAvailability'
import { getFileExtension } from '@/features/files/originalFiles'
import type { Recording } from '@/features/recordings/recording'
import { formatDuration, formatFileSize } from '@/i18n/format'
import { spacing } from '@/theme'
import { OutputProfileGrid } from './OutputProfileGrid'

interface ExportOptionsProps {
  recording: Recording
  choices: ExportChoices
  textAvailability: TextAvailability
  isDisabled: boolean
  onChange: (changes: Partial<ExportChoices>) => void
}

export function ExportOptions({
  recording,
  choices,
  textAvailability,
  isDisabled,
  onChange,
}: ExportOptionsProps): ReactElement {
  const { t } = useTranslation('export')
  const { isPro, openPaywall } = useProGate()
  const isEnhanced = choices.source === 'enhanced'

  function chooseEnhancedFormat(enhancedFormat: ExportChoices['enhancedFormat']): void {
    onChange({ enhancedFormat })
    if (enhancedFormat === 'wav' && !isPro) openPaywall()
  }

  function toggleTextFormat(id: TextFormatId): void {
    const otherIds = choices.textFormats.filter((otherId) => otherId !== id)
    onChange({ textFormats: choices.textFormats.includes(id) ? otherIds : [...otherIds, id] })
    if (TEXT_FORMATS[id].requiresPro && !isPro) openPaywall()
  }

  return (
    <View>
      <SegmentedControl
        label={t('source.label')}
        options={[
          { value: 'enhanced', label: t('source.enhanced'), isDisabled },
          { value: 'original', label: t('source.original'), isDisabled },
        ]}
        value={choices.source}
        onChange={(source) => onChange({ source })}
      />

      {isEnhanced ? (
        <>
          <SectionTitle title={t('outputProfiles.label')} style={styles.sectionTitle} />
          <OutputProfileGrid
            value={choices.outputProfileId}
            isDisabled={isDisabled || choices.enhancedFormat === 'none'}
            onChange={(outputProfileId) => onChange({ outputProfileId })}
          />
        </>
      ) : (
        <RowGroup style={styles.original}>
          <ListRow
            leading={<IconTile icon="file-audio" />}
            label={t('source.originalTitle')}
            description={t('source.originalDetails', {
              format: getFileExtension(recording.originalPath).toUpperCase(),
              duration: formatDuration(recording.durationMs),
              size: formatFileSize(recording.originalSizeBytes),
            })}
          />
        </RowGroup>
      )}
      <AppText variant="caption" color="textTertiary" style={styles.hint}>
        {t(isEnhanced ? 'outputProfiles.hint' : 'source.originalHint')}
      </AppText>

      <SectionTitle title={t('audio.label')} style={styles.sectionTitle} />
      {isEnhanced ? (
        <SegmentedControl
          label={t('audio.label')}
          options={[
            { value: 'm4a', label: 'M4A', isDisabled },
            { value: 'wav', label: 'WAV', isLocked: !isPro, isDisabled },
            { value: 'none', label: t('audio.none'), isDisabled },
          ]}
          value={choices.enhancedFormat}
          onChange={chooseEnhancedFormat}
        />
      ) : (
        <SegmentedControl
          label={t('audio.label')}
          options={[
            { value: 'original', label: t('audio.original'), isDisabled },
            { value: 'none', label: t('audio.none'), isDisabled },
          ]}
          value={choices.originalFormat}
          onChange={(originalFormat) => onChange({ originalFormat })}
        />
      )}

      <SectionTitle title={t('text.label')} style={[styles.sectionTitle, styles.textTitle]} />
      {textAvailability === 'available' ? (
        <View style={styles.chips}>
          {TEXT_FORMAT_IDS.map((id) => (
            <Chip
              key={id}
              label={t(`text.${id}`)}
              isSelected={choices.textFormats.includes(id)}
              isLocked={TEXT_FORMATS[id].requiresPro && !isPro}
              isDisabled={isDisabled}
              onPress={() => toggleTextFormat(id)}
            />
          ))}
        </View>
      ) : (
        <AppText variant="secondary" color="textSecondary" style={styles.noText}>
          {t(`text.${textAvailability}`)}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: spacing.lg },
  textTitle: { paddingBottom: 2 },
  original: { marginTop: spacing.lg },
  hint: { marginTop: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  noText: { marginTop: spacing.xs },
})
