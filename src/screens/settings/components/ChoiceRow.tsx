import { type ReactElement, useState } from 'react'
import { type IconName, ListRow, OptionSheet } from '@/components'
import { useErrorToast } from '@/features/errors/useErrorToast'
import { useRuntime } from '@/features/runtime/RuntimeContext'
import type { Settings } from '@/features/settings/settingsStore'
import { useSetting } from '@/features/settings/useSetting'

interface ChoiceRowProps<Name extends 'quality' | 'appearance'> {
  settingName: Name
  icon: IconName
  label: string
  message?: string
  options: { value: Settings[Name]; label: string; description?: string; icon?: IconName }[]
}

/** A row that shows a setting's value, and opens a sheet of its options. */
export function ChoiceRow<Name extends 'quality' | 'appearance'>({
  settingName,
  icon,
  label,
  message,
  options,
}: ChoiceRowProps<Name>): ReactElement {
  const { settings } = useRuntime()
  const showError = useErrorToast()
  const value = useSetting(settingName)
  const [isChoosing, setIsChoosing] = useState(false)

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={label}
        message={message}
        options={options}
        value={value}
        onSelect={(choice) => settings.updateSettings({ [settingName]: choice }).catch(showError)}
        onClose={() => setIsChoosing(false)}
      />
    </>
  )
}
