import { memo, type ComponentProps, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Slider } from '@/components'
import type { SoundSettings } from '@/features/presets/soundSettings'

interface SettingSliderProps extends Omit<ComponentProps<typeof Slider>, 'label' | 'onChange'> {
  name: Exclude<keyof SoundSettings, 'presetId' | 'referenceSpectrum'>
  onChange: (changes: Partial<SoundSettings>) => void
}

/** Memoized, so that a drag renders only its own slider. */
export const SettingSlider = memo(function SettingSlider({
  name,
  onChange,
  ...sliderProps
}: SettingSliderProps): ReactElement {
  const { t } = useTranslation('profiles')
  return (
    <Slider
      {...sliderProps}
      label={t(`settings.${name}`)}
      onChange={(value) => onChange({ [name]: value })}
    />
  )
})
