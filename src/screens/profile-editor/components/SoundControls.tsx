import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText, Card, ProBadge, SectionTitle, Separator, Slider } from '@/components'
import { useIsPro } from '@/features/billing/useIsPro'
import type { SoundSettings } from '@/features/presets/soundSettings'
import { ADVANCED_SETTING_NAMES } from '@/features/profiles/freeTier'
import { applyReferenceSpectrum } from '@/features/profiles/referenceSpectrum'
import { ToneCurve } from '@/features/profiles/ToneCurve'
import { spacing } from '@/theme'
import { MatchVoiceRow } from './MatchVoiceRow'

const TONE_SETTING_NAMES = ['warmth', 'clarity', 'presence', 'body', 'room'] as const
const FREQUENCY_LABEL_KEYS = ['editor.low', 'editor.mid', 'editor.high'] as const

type SliderName = Exclude<keyof SoundSettings, 'presetId' | 'intensity' | 'referenceSpectrum'>

interface SoundControlsProps {
  settings: SoundSettings
  onChange: (changes: Partial<SoundSettings>) => void
}

export function SoundControls({ settings, onChange }: SoundControlsProps): ReactElement {
  const { t } = useTranslation('profiles')
  const isPro = useIsPro()

  function renderSlider(name: SliderName, origin: 'start' | 'center'): ReactElement {
    return (
      <Slider
        key={name}
        label={t(`settings.${name}`)}
        origin={origin}
        value={settings[name]}
        minimumLabel={t(`sliderEnds.${name}.minimum`)}
        maximumLabel={t(`sliderEnds.${name}.maximum`)}
        onChange={(value) => onChange({ [name]: value })}
      />
    )
  }

  function renderProTitle(title: string): ReactElement {
    return <SectionTitle title={title} trailing={!isPro && <ProBadge />} style={styles.title} />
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
        <Slider
          label={t('settings.intensity')}
          value={settings.intensity}
          onChange={(intensity) => onChange({ intensity })}
        />
      </Card>
      <Card style={styles.card}>
        {TONE_SETTING_NAMES.map((name) => renderSlider(name, 'center'))}
      </Card>

      {renderProTitle(t('editor.cleanUp'))}
      <Card style={styles.card}>
        {renderSlider('noiseRemoval', 'start')}
        <AppText variant="section" weight="regular" color="textSecondary">
          {t('editor.noiseRemovalDescription')}
        </AppText>
      </Card>
      <Card style={styles.tuningCard}>
        <View style={[styles.card, styles.tuningSlider]}>
          {renderSlider('tuning', 'start')}
          <AppText variant="section" weight="regular" color="textSecondary">
            {t('editor.tuningDescription')}
          </AppText>
        </View>
        <Separator style={styles.separator} />
        <MatchVoiceRow
          hasReference={settings.referenceSpectrum !== null}
          onChange={(spectrum) => onChange(applyReferenceSpectrum(settings, spectrum))}
        />
      </Card>

      {renderProTitle(t('editor.advanced'))}
      <Card style={styles.card}>
        {ADVANCED_SETTING_NAMES.map((name) => renderSlider(name, 'center'))}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  curveCard: { gap: 6, paddingBottom: spacing.lg },
  frequencyLabels: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 6 },
  card: { gap: spacing.md },
  title: { paddingTop: 10, paddingBottom: 0 },
  tuningCard: { padding: 0, overflow: 'hidden' },
  tuningSlider: { padding: spacing.md },
  separator: { marginHorizontal: spacing.md },
})
