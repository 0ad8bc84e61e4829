import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Card, ProBadge, RowGroup, SectionTitle } from '@/components'
import { useIsPro } from '@/features/billing/useIsPro'
import type { SoundSettings } from '@/features/presets/soundSettings'
import { ADVANCED_SETTING_NAMES } from '@/features/profiles/freeTier'
import { applyReferenceSpectrum } from '@/features/profiles/referenceSpectrum'
import { ToneCurve } from '@/features/profiles/ToneCurve'
import { spacing } from '@/theme'
import { MatchVoiceRow } from './MatchVoiceRow'
import { SettingSlider } from './SettingSlider'

const TONE_SETTING_NAMES = ['warmth', 'clarity', 'presence', 'body', 'room'] as const
const FREQUENCY_LABEL_KEYS = ['editor.low', 'editor.mid', 'editor.high'] as const

type OffsetName = (typeof TONE_SETTING_NAMES)[number] | (typeof ADVANCED_SETTING_NAMES)[number]

interface SoundControlsProps {
  settings: SoundSettings
  onChange: (changes: Partial<SoundSettings>) => void
}

export function SoundControls({ settings, onChange }: SoundControlsProps): ReactElement {
  const { t } = useTranslation(['profiles', 'common'])
  const isPro = useIsPro()

  function renderOffsetSlider(name: OffsetName): ReactElement {
    return (
      <SettingSlider
        key={name}
        name={name}
        origin="center"
        value={settings[name]}
        minimumLabel={t(`sliderEnds.${name}.minimum`)}
        maximumLabel={t(`sliderEnds.${name}.maximum`)}
        onChange={onChange}
      />
    )
  }

  function renderCleanUpSlider(name: 'noiseRemoval' | 'tuning'): ReactElement {
    return (
      <View style={styles.cleanUpSlider}>
        <SettingSlider
          name={name}
          value={settings[name]}
          valueText={settings[name] === 0 ? t('common:off') : undefined}
          isLocked={!isPro}
          onChange={onChange}
        />
        <AppText variant="section" weight="regular" color="textSecondary">
          {t(`editor.${name}Description`)}
        </AppText>
      </View>
    )
  }

  return (
    <>
      <Card style={styles.curveCard}>
        <ToneCurve settings={settings} height={64} />
        <View aria-hidden style={styles.frequencyLabels}>
          {FREQUENCY_LABEL_KEYS.map((key) => (
            <AppText key={key} variant="caption" color="textTertiary" maxScale={1.5}>
              {t(key)}
            </AppText>
          ))}
        </View>
        <SettingSlider name="intensity" value={settings.intensity} onChange={onChange} />
      </Card>
      <Card style={styles.card}>{TONE_SETTING_NAMES.map(renderOffsetSlider)}</Card>

      <SectionTitle title={t('editor.cleanUp')} style={styles.title} />
      <RowGroup>
        {renderCleanUpSlider('noiseRemoval')}
        {renderCleanUpSlider('tuning')}
        <MatchVoiceRow
          hasReference={settings.referenceSpectrum !== null}
          onChange={(spectrum) => onChange(applyReferenceSpectrum(settings, spectrum))}
        />
      </RowGroup>

      <SectionTitle
        title={t('editor.advanced')}
        trailing={!isPro && <ProBadge />}
        style={styles.title}
      />
      <Card style={styles.card}>{ADVANCED_SETTING_NAMES.map(renderOffsetSlider)}</Card>
    </>
  )
}

const styles = StyleSheet.create({
  curveCard: { gap: 6, paddingBottom: spacing.lg },
  frequencyLabels: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 6 },
  card: { gap: spacing.md },
  title: { paddingTop: 10, paddingBottom: 0 },
  cleanUpSlider: { gap: 6, padding: spacing.md },
})
