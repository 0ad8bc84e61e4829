import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceRow } from './ChoiceRow'

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation('settings')
  return (
    <ChoiceRow
      settingName="appearance"
      icon="sun-moon"
      label={t('appearance.title')}
      options={[
        { value: 'system', icon: 'smartphone', label: t('appearance.system') },
        { value: 'light', icon: 'sun', label: t('appearance.light') },
        { value: 'dark', icon: 'moon', label: t('appearance.dark') },
      ]}
    />
  )
}
