import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText, Chip, SectionTitle, SegmentedControl } from '@/components'
import { useProGate } from '@/features/billing/useProGate'
import type { ExportChoices } from '@/features/export/exportChoices'
import { TEXT_FORMAT_IDS, TEXT_FORMATS, type TextFormatId } from '@/features/export/textFormats'
import type { TextAvailability } from '@/features/export/useTextAvailability'
import type { Recording } from '@/features/recordings/recording'
import { SCREEN_MARGIN, spacing } from '@/theme'
import { OriginalCard } from './OriginalCard'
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
  const { t } = useTranslation(['export', 'common'])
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

      <View style={styles.sourceSection}>
        <SectionTitle
          title={t(isEnhanced ? 'outputProfiles.label' : 'source.originalLabel')}
          style={styles.sectionTitle}
        />
        {isEnhanced ? (
          <>
            <OutputProfileGrid
              value={choices.outputProfileId}
              isDisabled={isDisabled || choices.enhancedFormat === 'none'}
              onChange={(outputProfileId) => onChange({ outputProfileId })}
            />
            <AppText variant="caption" color="textTertiary" style={styles.hint}>
              {t('outputProfiles.hint')}
            </AppText>
          </>
        ) : (
          <OriginalCard recording={recording} />
        )}
      </View>

      <SectionTitle title={t('audio.label')} style={styles.sectionTitle} />
      {isEnhanced ? (
        <SegmentedControl
          label={t('audio.label')}
          options={[
            { value: 'm4a', label: 'M4A', isDisabled },
            { value: 'wav', label: 'WAV', isLocked: !isPro, isDisabled },
            { value: 'none', label: t('common:none'), isDisabled },
          ]}
          value={choices.enhancedFormat}
          onChange={chooseEnhancedFormat}
        />
      ) : (
        <SegmentedControl
          label={t('audio.label')}
          options={[
            { value: 'original', label: t('audio.original'), isDisabled },
            { value: 'none', label: t('common:none'), isDisabled },
          ]}
          value={choices.originalFormat}
          onChange={(originalFormat) => onChange({ originalFormat })}
        />
      )}

      <SectionTitle title={t('text.label')} style={[styles.sectionTitle, styles.textTitle]} />
      {textAvailability === 'available' ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          alwaysBounceHorizontal={false}
          style={styles.chipRow}
          contentContainerStyle={styles.chips}
        >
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
        </ScrollView>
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
  // One height for both sources keeps the control above from moving under the finger.
  sourceSection: { minHeight: 194 },
  hint: { marginTop: spacing.sm },
  chipRow: { marginHorizontal: -SCREEN_MARGIN },
  chips: { gap: spacing.xs, paddingHorizontal: SCREEN_MARGIN },
  noText: { marginTop: spacing.xs },
})
